import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';

import { createTombstone } from '@/src/records/server-documents';
import { OWNER_ID } from '@/test/builders/patient-builder';
import {
  addTimestamp,
  clients,
  commitDocuments,
  createDocument,
  DOCUMENTS,
  KINDS,
  OTHER_ID,
  serverFirestore,
  setUpRulesEnvironment,
  writeDocument,
  type Caller,
  type Kind,
} from '@/test/emulator/support/rules-environment';

const EDITS: Partial<Record<Kind, object>> = {
  clinician: { clinicName: 'Riverside' },
  patient: { heightCm: 170 },
  session: { comment: 'Good effort' },
  trial: { accepted: false },
  result: { predicted: 3 },
  bdTest: { comment: 'Spacer used' },
  symptom: { cough: 3 },
  reminder: { active: false },
  report: { requestedAt: '2026-06-02T10:00:00.000Z' },
};
const EDITABLE_KINDS = KINDS.filter((kind) => kind in EDITS);
const DELETABLE_KINDS: Kind[] = ['patient', 'session', 'bdTest', 'symptom', 'reminder', 'report'];
const PATIENT_CHILD_KINDS: Kind[] = ['session', 'bdTest', 'symptom', 'reminder', 'message'];

setUpRulesEnvironment();

function getReference(caller: Caller, kind: Kind) {
  return doc(clients[caller], DOCUMENTS[kind].path);
}

function listDocuments(caller: Caller, kind: Kind) {
  return getDocsFromServer(
    query(getReference(caller, kind).parent, where('ownerId', '==', OWNER_ID)),
  );
}

function storeOnServer(kind: Kind) {
  return serverFirestore.doc(DOCUMENTS[kind].path).set(DOCUMENTS[kind].data);
}

function writeTombstone(caller: Caller, kind: Kind, changes: object = {}) {
  const { id, path } = getReference(caller, kind);
  const data = { ...createTombstone({ id, ownerId: OWNER_ID }), ...changes };
  return commitDocuments(caller, [addTimestamp({ path, data })]);
}

describe.each(KINDS)('%s', (kind) => {
  it('can be created by its owner', () => assertSucceeds(createDocument('owner', kind)));

  it.each(['other', 'signedOut'] as const)('cannot be created by caller %s', (caller) =>
    assertFails(createDocument(caller, kind)),
  );

  describe('once stored', () => {
    beforeEach(() => storeOnServer(kind));

    it('can be read by its owner', () =>
      assertSucceeds(getDocFromServer(getReference('owner', kind))));

    it('can be listed by its owner', () => assertSucceeds(listDocuments('owner', kind)));

    it('cannot be hard-deleted by its owner', () =>
      assertFails(deleteDoc(getReference('owner', kind))));

    it.each(['other', 'signedOut'] as const)(
      'refuses every operation of caller %s',
      async (caller) => {
        await assertFails(getDocFromServer(getReference(caller, kind)));
        await assertFails(listDocuments(caller, kind));
        await assertFails(writeDocument(caller, kind, EDITS[kind]));
        await assertFails(writeTombstone(caller, kind));
        await assertFails(deleteDoc(getReference(caller, kind)));
      },
    );
  });
});

describe.each(EDITABLE_KINDS)('an edit of a %s', (kind) => {
  const transfer = { ...EDITS[kind], ownerId: OTHER_ID };

  it('is allowed for the owner', () => assertSucceeds(writeDocument('owner', kind, EDITS[kind])));

  it.each(['owner', 'other'] as const)('cannot change ownerId for caller %s', (caller) =>
    assertFails(writeDocument(caller, kind, transfer)),
  );
});

it.each(KINDS.filter((kind) => !(kind in EDITS)))('refuses to rewrite a %s', async (kind) => {
  await storeOnServer(kind);

  await assertFails(writeDocument('owner', kind));
});

it.each<Kind>([...PATIENT_CHILD_KINDS, 'trial', 'result', 'report', 'chunk'])(
  "refuses a %s under another clinician's parent",
  (kind) => assertFails(createDocument('other', kind, { ownerId: OTHER_ID })),
);

it("refuses a query over every clinician's messages", () =>
  assertFails(getDocsFromServer(collectionGroup(clients.other, 'messages'))));

it.each(['mailQuotas', 'companionEvents', 'entitlements'])(
  'refuses any write to %s',
  (collectionId) =>
    assertFails(
      commitDocuments('owner', [
        { path: `${collectionId}/${OWNER_ID}`, data: { ownerId: OWNER_ID } },
      ]),
    ),
);

it.each(['clinician', 'deletionRequest'] as const)(
  "refuses a %s under another clinician's uid",
  (kind) => assertFails(createDocument('other', kind, { ownerId: OTHER_ID })),
);

describe('a tombstone', () => {
  it.each(DELETABLE_KINDS)('permanently replaces a %s', async (kind) => {
    await assertSucceeds(writeTombstone('owner', kind));

    await assertFails(writeDocument('owner', kind, EDITS[kind]));
  });

  it.each(DELETABLE_KINDS)("cannot overwrite another clinician's %s", (kind) =>
    assertFails(writeTombstone('other', kind, { ownerId: OTHER_ID })),
  );

  it('cannot hold personal data', () =>
    assertFails(writeTombstone('owner', 'patient', { lastName: 'Nowak' })));

  it('cannot set isSwept', () =>
    assertFails(writeTombstone('owner', 'patient', { isSwept: true })));

  it.each(PATIENT_CHILD_KINDS)('cannot be the parent of a %s', async (kind) => {
    await writeTombstone('owner', 'patient');

    await assertFails(createDocument('owner', kind));
  });
});

it.each(KINDS.filter((kind) => kind !== 'deletionRequest'))(
  'refuses a new %s after a deletion request',
  async (kind) => {
    await storeOnServer('deletionRequest');

    await assertFails(createDocument('owner', kind));
  },
);
