import { setLogLevel } from 'firebase/firestore';

import { findSessionDetails, saveSessionChanges } from '@/src/modules/sessions/sessions-repository';
import { downloadSession } from '@/src/modules/sync/download-session';
import {
  listDuplicatePatients,
  listOrphanedSessions,
} from '@/src/modules/sync/problems-repository';
import type { Patient } from '@/src/records/patient';
import { findResult } from '@/src/records/result';
import { buildForcedDetails } from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { closeConnections, createTestAccount } from '@/test/emulator/support/accounts';
import { createPhone, type Phone } from '@/test/emulator/support/phone';
import {
  applyCorrection,
  recordSession,
  registerPatient,
  uploadWithoutAcknowledgement,
} from '@/test/emulator/support/phone-actions';
import { readServerDocument } from '@/test/emulator/support/server-data';
import { waitForSweeps } from '@/test/emulator/support/wait-for-sweeps';

let first: Phone;
let second: Phone;
let patient: Patient;
let sessionId: string;

// The SDK logs a warning for each refused write.
beforeAll(() => setLogLevel('error'));

beforeEach(async () => {
  const account = await createTestAccount();
  [first, second] = await Promise.all([createPhone(account), createPhone(account)]);
  patient = registerPatient(first);
  sessionId = recordSession(first, patient);
  await first.upload();
  await second.pull();
  await downloadSession(second.client, sessionId);
});

afterEach(closeConnections);

/** The second phone uploads last, without having seen the first one's changes. */
async function syncBothPhones() {
  await first.upload();
  await second.upload();
  await waitForSweeps(first.store.ownerId);
  await Promise.all([first.pull(), second.pull()]);
}

function editPatient({ store }: Phone, changes: Partial<Patient>) {
  store.runTransaction((writer) => writer.updateRecord('patient', patient.id, changes));
}

function deletePatient({ store }: Phone, patientId = patient.id) {
  store.runTransaction((writer) => writer.deleteRecord('patient', patientId));
}

function getDetails({ store }: Phone) {
  return findSessionDetails(store.database, sessionId)!;
}

it('keeps edits of different fields from both phones', async () => {
  editPatient(first, { heightCm: 170 });
  editPatient(second, { weightKg: 80 });

  await syncBothPhones();

  for (const phone of [first, second]) {
    expect(phone.findRecord('patient', patient.id)).toMatchObject({ heightCm: 170, weightKg: 80 });
  }
});

it('applies a server copy underneath a pending edit', async () => {
  editPatient(first, { heightCm: 170, weightKg: 60 });
  await first.upload();
  editPatient(second, { weightKg: 80 });

  await second.pull();

  expect(second.findRecord('patient', patient.id)).toMatchObject({ heightCm: 170, weightKg: 80 });
});

it("keeps a correction when a stale phone edits the session's comment", async () => {
  applyCorrection(first, sessionId, { ...patient, heightCm: 180 });
  const { results } = getDetails(first);
  second.store.runTransaction((writer) =>
    saveSessionChanges(writer, sessionId, { comment: 'Tired' }),
  );

  await syncBothPhones();

  for (const phone of [first, second]) {
    expect(getDetails(phone)).toMatchObject({
      session: { comment: 'Tired', demographics: { heightCm: 180 } },
      results,
    });
  }
});

it('takes the later of two corrections whole, with its results', async () => {
  applyCorrection(first, sessionId, { ...patient, heightCm: 180 });
  applyCorrection(second, sessionId, { ...patient, sex: 'M' });
  const { results } = getDetails(second);

  await syncBothPhones();

  expect(getDetails(first)).toMatchObject({
    session: { demographics: { sex: 'M', heightCm: 166 } },
    results,
  });
});

it('removes a result that a correction drops', async () => {
  // A change of age group reassesses the trials, which needs their samples.
  const details = buildForcedDetails({ patient, session: { id: sessionId } });
  first.store.runTransaction((writer) => storeSessionDetails(writer, details));
  applyCorrection(first, sessionId, { ...patient, dob: '2021-01-01', heightCm: 110 });
  await syncBothPhones();
  expect(findResult(getDetails(second).results, 'FEV075')).toBeDefined();

  applyCorrection(first, sessionId, patient);
  await syncBothPhones();

  expect(findResult(getDetails(second).results, 'FEV075')).toBeUndefined();
});

it('does not undo a correction by repeating the first upload', async () => {
  sessionId = recordSession(second, patient);
  await uploadWithoutAcknowledgement(second);
  await first.pull();
  await downloadSession(first.client, sessionId);
  applyCorrection(first, sessionId, { ...patient, heightCm: 180 });

  await syncBothPhones();

  expect(getDetails(second).session.demographics.heightCm).toBe(180);
});

it('lets a deletion win over a later edit', async () => {
  deletePatient(first);
  editPatient(second, { weightKg: 80 });

  await syncBothPhones();

  expect(second.findRecord('patient', patient.id)).toBeNull();
  expect(await readServerDocument(`patients/${patient.id}`)).toMatchObject({ isDeleted: true });
});

it('does not bring back the records of a patient whose deletion is still queued', async () => {
  deletePatient(first);

  await first.pull();

  expect(first.findRecord('patient', patient.id)).toBeNull();
  expect(first.findRecord('session', sessionId)).toBeNull();
});

it('deletes a session that was moved to a patient who is deleted before the upload', async () => {
  const otherPatient = registerPatient(first);
  applyCorrection(first, sessionId, otherPatient);
  deletePatient(first, otherPatient.id);

  await syncBothPhones();

  expect(second.findRecord('session', sessionId)).toBeNull();
});

it('keeps several batches of sessions that were moved off a patient before the deletion', async () => {
  const sessionIds = Array.from({ length: 20 }, () => recordSession(first, patient));
  await first.upload();
  const otherPatient = registerPatient(first);
  sessionIds.forEach((id) => applyCorrection(first, id, otherPatient));
  deletePatient(first);

  await syncBothPhones();

  expect(second.findRecord('patient', patient.id)).toBeNull();
  expect(sessionIds.filter((id) => !second.findRecord('session', id))).toEqual([]);
});

describe('an unsynced session whose patient was deleted elsewhere', () => {
  let orphanId: string;

  beforeEach(async () => {
    orphanId = recordSession(second, patient);
    deletePatient(first);
    await syncBothPhones();
  });

  it('stays on its phone', () => {
    expect(listOrphanedSessions(second.store.database)).toMatchObject([{ id: orphanId }]);
    expect(findSessionDetails(second.store.database, orphanId)?.trials).toHaveLength(3);
  });

  it('uploads once it is moved to another patient', async () => {
    const otherPatient = registerPatient(second);
    applyCorrection(second, orphanId, otherPatient);

    await syncBothPhones();

    expect(first.findRecord('session', orphanId)?.patientId).toBe(otherPatient.id);
  });
});

it('flags an ID number that two offline phones registered, and keeps both tests', async () => {
  const sessionIds = [
    recordSession(first, registerPatient(first, { patientIdNo: 'AB-12' })),
    recordSession(second, registerPatient(second, { patientIdNo: 'ab-12' })),
  ];

  await syncBothPhones();

  for (const phone of [first, second]) {
    expect(listDuplicatePatients(phone.store.database)).toHaveLength(2);
    expect(sessionIds.map((id) => phone.findRecord('session', id)?.id)).toEqual(sessionIds);
  }
});
