import { setLogLevel } from 'firebase/firestore';

import { auth, firestore } from '@/functions/src/firebase-admin';
import { getPreference } from '@/src/lib/database/preferences';
import { outbox } from '@/src/lib/database/tables';
import { findSessionDetails } from '@/src/modules/sessions/sessions-repository';
import { downloadPatientSessions } from '@/src/modules/sync/download-patient-sessions';
import { listPatientRecords } from '@/src/modules/sync/orphans-repository';
import { listSyncNotices, malformedPathsPreference } from '@/src/modules/sync/problems-repository';
import { COLLECTIONS, SUBCOLLECTIONS } from '@/src/records/server-documents';
import { OWNER_ID } from '@/test/builders/patient-builder';
import { closeConnections, createTestAccount } from '@/test/emulator/support/accounts';
import { setUpCompanionService } from '@/test/emulator/support/companion-lifecycle';
import { createPhone, type Phone } from '@/test/emulator/support/phone';
import { rejectTrial, syncPhones } from '@/test/emulator/support/phone-actions';
import {
  openFixtureStore,
  readServerFixture,
  RELEASED_VERSIONS,
} from '@/test/fixtures/release-fixtures';

/** Earlier than the pull cursors of every fixture. */
const FIXTURE_TIMESTAMP = new Date('2026-06-03T00:00:00.000Z');
const DETAIL_PATH = /\/(trials|results|chunks)\//;

setUpCompanionService();

// The SDK logs a warning for each refused write.
beforeAll(() => setLogLevel('error'));

/** Every fixture uses the same ids. */
async function deleteFixtureAccount() {
  await closeConnections();
  await auth.deleteUser(OWNER_ID);
  for (const collectionId of Object.values({ ...COLLECTIONS, ...SUBCOLLECTIONS })) {
    const { docs } = await firestore
      .collectionGroup(collectionId)
      .where('ownerId', '==', OWNER_ID)
      .get();
    await Promise.all(docs.map(({ ref }) => ref.delete()));
  }
}

async function writeServerFixture(version: string) {
  const batch = firestore.batch();
  for (const { path, data } of readServerFixture(version)) {
    const timestamp = DETAIL_PATH.test(path) ? {} : { serverUpdatedAt: FIXTURE_TIMESTAMP };
    batch.set(firestore.doc(path), { ...data, ...timestamp });
  }
  await batch.commit();
}

function listEntries({ store }: Phone) {
  return store.database
    .select({ recordId: outbox.recordId, errorCode: outbox.errorCode })
    .from(outbox)
    .all();
}

describe.each(RELEASED_VERSIONS)(
  'a server and a phone with queued edits of version %s',
  (version) => {
    let upgraded: Phone;
    let newPhone: Phone;

    beforeAll(async () => {
      const account = await createTestAccount({ uid: OWNER_ID, clinician: null });
      await writeServerFixture(version);
      upgraded = await createPhone(account, await openFixtureStore(version, 'synced-phone'));
      newPhone = await createPhone(account);
      await syncPhones(upgraded, newPhone);
      await downloadPatientSessions(newPhone.client, 'patient-1');
    });

    afterAll(deleteFixtureAccount);

    it('upload every queued entry', () => {
      expect(listEntries(upgraded)).toEqual([]);
    });

    it('pull no document as malformed', () => {
      for (const { store } of [upgraded, newPhone]) {
        expect(getPreference(store.database, malformedPathsPreference)).toEqual([]);
      }
    });

    it.each([
      ['clinician', OWNER_ID, { refSet: 'ERS', clinicianName: 'Dr Ewa Lis' }],
      ['patient', 'patient-1', { diagnoses: ['asthma', 'copd'], weightKg: 68 }],
      ['session', 'slow', { comment: 'Tired today.' }],
    ] as const)('deliver the queued %s edit to a new phone', (recordType, recordId, expected) => {
      expect(newPhone.findRecord(recordType, recordId)).toMatchObject(expected);
    });

    it('deliver the queued correction with its history and results', () => {
      const details = findSessionDetails(newPhone.store.database, 'corrected');

      expect(details?.session).toMatchObject({
        demographics: { heightCm: 168 },
        corrections: [{}, {}, {}],
      });
      expect(details).toEqual(findSessionDetails(upgraded.store.database, 'corrected'));
    });

    it('accept a review of the home test', async () => {
      const { session } = listPatientRecords(newPhone.store.database, 'patient-1');
      rejectTrial(newPhone, session.find(({ isSupervised }) => !isSupervised)!.id, 1);

      await newPhone.upload();

      expect(listEntries(newPhone)).toEqual([]);
    });

    if (version !== '1.0.0') return;

    it('pull the document that the phone had skipped', () => {
      expect(upgraded.findRecord('symptom', 'symptom-1')).toMatchObject({
        note: 'Worse at night.',
      });
    });

    it('restore a patient with a test, because the queued deletion names no tests', () => {
      expect(upgraded.findRecord('session', 'abandoned')).toMatchObject({ patientId: 'patient-2' });
      expect(listSyncNotices(upgraded.store.database)).toMatchObject([
        { kind: 'restored', recordId: 'patient-2' },
      ]);
    });
  },
);

describe.each(RELEASED_VERSIONS)('a phone of version %s that has never synced', (version) => {
  afterAll(deleteFixtureAccount);

  it('uploads every record but its session in progress', async () => {
    const account = await createTestAccount({ uid: OWNER_ID, clinician: null });
    const phone = await createPhone(account, await openFixtureStore(version, 'offline-phone'));

    await phone.upload();

    expect(listEntries(phone)).toEqual([{ recordId: 'in-progress', errorCode: null }]);
  });
});
