import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import {
  addTimestamp,
  commitDocuments,
  createDocument,
  DOCUMENTS,
  RECORDS,
  serverFirestore,
  setUpRulesEnvironment,
  updateOnServer,
  writeDocument,
  type Kind,
} from '@/test/emulator/support/rules-environment';

const INSTANT = '2026-06-02T10:00:00.000Z';

setUpRulesEnvironment();

describe('a home test', () => {
  beforeEach(() => updateOnServer('session', { isSupervised: false }));

  function writeHomeTest(sessionChanges: object, trialChanges: object = {}) {
    const { session, trial } = DOCUMENTS;
    const sessionData = { ...session.data, isSupervised: false, ...sessionChanges };
    return commitDocuments('owner', [
      addTimestamp({ ...session, data: sessionData }),
      { ...trial, data: { ...trial.data, ...trialChanges } },
    ]);
  }

  it('accepts a new decision on a trial', () =>
    assertSucceeds(writeHomeTest({ grade: 'F' }, { accepted: false })));

  it.each([{ flowSamples: [1] }, { volumeSamples: [1] }, { fev1L: 1 }])(
    'refuses the trial change %j',
    (changes) => assertFails(writeHomeTest({}, changes)),
  );

  it.each([{ isSupervised: true }, { type: 'bd_pre' }, { calibrationState: 'checked_today' }])(
    'refuses the session change %j',
    (changes) => assertFails(writeHomeTest(changes)),
  );
});

describe('a bronchodilator test', () => {
  it('can be created open', () =>
    assertSucceeds(createDocument('owner', 'bdTest', { closedAt: null })));

  it('cannot be reopened', () => assertFails(writeDocument('owner', 'bdTest', { closedAt: null })));
});

describe('a report', () => {
  it('is queued again after a failure only with a later requestedAt', async () => {
    await updateOnServer('report', { sendState: 'failed' });

    await assertFails(writeDocument('owner', 'report'));
    await assertSucceeds(writeDocument('owner', 'report', { requestedAt: INSTANT }));
  });

  it('is never queued again once sent', async () => {
    await updateOnServer('report', { sendState: 'sent' });

    await assertFails(writeDocument('owner', 'report', { requestedAt: INSTANT }));
  });
});

describe("a patient's message", () => {
  const readMark = { sender: 'patient', isRead: true };

  beforeEach(() => updateOnServer('message', { sender: 'patient', isRead: false }));

  it('can be marked read by its owner', () =>
    assertSucceeds(writeDocument('owner', 'message', readMark)));

  it('cannot be marked read by another clinician', () =>
    assertFails(writeDocument('other', 'message', readMark)));

  it('refuses a change to its text', () =>
    assertFails(writeDocument('owner', 'message', { ...readMark, text: 'I feel well' })));
});

describe.each<Kind>(['session', 'bdTest', 'symptom'])('the tombstone of a %s', (kind) => {
  function storeTombstone(formerPatientId: string) {
    const { id, ownerId } = DOCUMENTS[kind].data;
    const tombstone = { id, ownerId, isDeleted: true, isSwept: true, formerPatientId };
    return serverFirestore.doc(DOCUMENTS[kind].path).set(tombstone);
  }

  it('accepts the record under another patient', async () => {
    await storeTombstone('duplicate-patient');

    await assertSucceeds(writeDocument('owner', kind));
  });

  it('refuses the record under formerPatientId', async () => {
    await storeTombstone(RECORDS.patient.id);

    await assertFails(writeDocument('owner', kind));
  });

  it('refuses the record from another clinician', async () => {
    await storeTombstone('duplicate-patient');

    await assertFails(writeDocument('other', kind));
  });
});
