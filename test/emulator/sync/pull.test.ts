import { randomUUID } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { firestore } from '@/functions/src/firebase-admin';
import { addServerTimestamp } from '@/functions/src/server-writes';
import { getPreference } from '@/src/lib/database/preferences';
import { patients } from '@/src/lib/database/tables';
import { findSessionDetails, listTrials } from '@/src/modules/sessions/sessions-repository';
import { downloadPatientSessions } from '@/src/modules/sync/download-patient-sessions';
import { downloadSession } from '@/src/modules/sync/download-session';
import { malformedPathsPreference } from '@/src/modules/sync/problems-repository';
import { PULL_PAGE_SIZE } from '@/src/modules/sync/pull-changes';
import { OVERLAP_MS } from '@/src/modules/sync/pull-cursor';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildEqualTrials, buildForcedDetails } from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import {
  closeConnections,
  createTestAccount,
  type TestAccount,
} from '@/test/emulator/support/accounts';
import { createPhone, type Phone } from '@/test/emulator/support/phone';
import { deleteRecord, registerPatient } from '@/test/emulator/support/phone-actions';
import {
  createServerPatient,
  createServerSession,
  readServerDocument,
} from '@/test/emulator/support/server-data';

let account: TestAccount;
let phone: Phone;

beforeEach(async () => {
  account = await createTestAccount();
  phone = await createPhone(account);
});

afterEach(closeConnections);

function buildUniquePatient() {
  return buildPatient({ id: randomUUID(), ownerId: account.uid });
}

it('loads the samples of a session only when it is downloaded', async () => {
  const sessionId = randomUUID();
  const details = buildForcedDetails({
    patient: registerPatient(phone),
    session: { id: sessionId },
  });
  phone.store.runTransaction((writer) => storeSessionDetails(writer, details));
  await phone.upload();
  const { client, store, pull } = await createPhone(account);
  await pull();
  expect(findSessionDetails(store.database, sessionId)).toBeNull();

  await downloadSession(client, sessionId);

  expect(findSessionDetails(store.database, sessionId)).toEqual(
    findSessionDetails(phone.store.database, sessionId),
  );
});

it('downloads only the latestCount newest sessions of a patient', async () => {
  const patient = registerPatient(phone);
  const sessionIds = ['01', '02', '03'].map((day) => {
    const session = { id: randomUUID(), startedAt: `2026-06-${day}T09:00:00.000Z` };
    const details = buildForcedDetails({ patient, session, trials: buildEqualTrials() });
    phone.store.runTransaction((writer) => storeSessionDetails(writer, details));
    return session.id;
  });
  await phone.upload();
  const { client, findRecord, pull } = await createPhone(account);
  await pull();

  await downloadPatientSessions(client, patient.id, 2);

  expect(sessionIds.filter((id) => findRecord('sessionResults', id))).toEqual(sessionIds.slice(1));
});

it('stores nothing of a session whose patient is deleted during its download', async () => {
  const { session } = await createServerSession(await createServerPatient(account.uid));
  await phone.pull();

  const download = downloadSession(phone.client, session.id);
  deleteRecord(phone, 'patient', session.patientId);
  await download;

  expect(phone.findRecord('session', session.id)).toBeNull();
  expect(listTrials(phone.store.database, session.id)).toEqual([]);
});

it('reads documents with equal timestamps across a page boundary', async () => {
  const batch = firestore.batch();
  for (const patient of Array.from({ length: PULL_PAGE_SIZE + 1 }, buildUniquePatient)) {
    batch.set(firestore.doc(`patients/${patient.id}`), addServerTimestamp(patient));
  }
  await batch.commit();

  await phone.pull();

  expect(phone.store.database.select().from(patients).all()).toHaveLength(PULL_PAGE_SIZE + 1);
});

it.each([0, 5000])('receives a late commit stamped %d ms before the cursor', async (offsetMs) => {
  const { id } = await createServerPatient(account.uid);
  await phone.pull();
  const cursorMs = (await readServerDocument(`patients/${id}`))!.serverUpdatedAt.toMillis();
  const latePatient = buildUniquePatient();
  await firestore
    .doc(`patients/${latePatient.id}`)
    .set({ ...latePatient, serverUpdatedAt: Timestamp.fromMillis(cursorMs - offsetMs) });

  await phone.pull();

  expect(phone.findRecord('patient', latePatient.id)).toEqual(latePatient);
});

it('reads no documents when nothing has changed', async () => {
  await createServerSession(await createServerPatient(account.uid));
  await phone.pull();
  await phone.pull(Date.now() + OVERLAP_MS);

  expect(await phone.pull()).toBe(0);
});

it('deletes nothing when a document is missing from the server', async () => {
  const patient = await createServerPatient(account.uid);
  await phone.pull();
  await firestore.doc(`patients/${patient.id}`).delete();

  await phone.pull();

  expect(phone.findRecord('patient', patient.id)).toEqual(patient);
});

it('skips and reports a malformed document, and applies the next one', async () => {
  const malformed = await createServerPatient(account.uid, { dob: 'unknown' });
  const valid = await createServerPatient(account.uid);

  await phone.pull();

  expect(phone.findRecord('patient', malformed.id)).toBeNull();
  expect(getPreference(phone.store.database, malformedPathsPreference)).toEqual([
    `patients/${malformed.id}`,
  ]);
  expect(phone.findRecord('patient', valid.id)).toEqual(valid);
});

it('stops reporting a malformed document once it is repaired', async () => {
  const { id } = await createServerPatient(account.uid, { dob: 'unknown' });
  await phone.pull();
  await createServerPatient(account.uid, { id });

  await phone.pull();

  expect(getPreference(phone.store.database, malformedPathsPreference)).toEqual([]);
});
