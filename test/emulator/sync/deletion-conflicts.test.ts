import { randomUUID } from 'node:crypto';

import { setLogLevel } from 'firebase/firestore';

import { firestore } from '@/functions/src/firebase-admin';
import { addServerTimestamp } from '@/functions/src/server-writes';
import { findSessionDetails } from '@/src/modules/sessions/sessions-repository';
import { downloadSession } from '@/src/modules/sync/download-session';
import { listOrphanGroups, listPatientRecords } from '@/src/modules/sync/orphans-repository';
import { getOutboxSummary } from '@/src/modules/sync/outbox-repository';
import { listDuplicatePairs, listSyncNotices } from '@/src/modules/sync/problems-repository';
import { mergePatients, registerPatientAgain } from '@/src/modules/sync-problems/merge-patients';
import type { Patient } from '@/src/records/patient';
import { buildMessage } from '@/test/builders/message-builder';
import { buildReminder } from '@/test/builders/reminder-builder';
import { buildEqualTrials } from '@/test/builders/session-details-builder';
import { storeBdTest } from '@/test/builders/stored-bd-test';
import { buildSymptom } from '@/test/builders/symptom-builder';
import { closeConnections, createTestAccount } from '@/test/emulator/support/accounts';
import { setUpCompanionService } from '@/test/emulator/support/companion-lifecycle';
import { createPhone, type Phone } from '@/test/emulator/support/phone';
import {
  deleteRecord,
  editRecord,
  moveSession,
  recordSession,
  registerPatient,
  syncPhones,
} from '@/test/emulator/support/phone-actions';
import { readServerDocument, writeServerDocument } from '@/test/emulator/support/server-data';
import { waitForSweeps } from '@/test/emulator/support/wait-for-sweeps';

let deleting: Phone;
let other: Phone;
let patient: Patient;
let secondPatient: Patient;

setUpCompanionService();

// The SDK logs a warning for each refused write.
beforeAll(() => setLogLevel('error'));

async function shareRecords() {
  await other.upload();
  await deleting.pull();
}

beforeEach(async () => {
  const account = await createTestAccount();
  [deleting, other] = await Promise.all([createPhone(account), createPhone(account)]);
  patient = registerPatient(other);
  secondPatient = registerPatient(other);
  await shareRecords();
});

afterEach(closeConnections);

function recordSessions(sessionCount: number) {
  return Array.from({ length: sessionCount }, () => recordSession(other, patient));
}

function createChildIds() {
  return { id: randomUUID(), ownerId: patient.ownerId, patientId: patient.id };
}

function logSymptom() {
  other.store.runTransaction((writer) =>
    writer.saveRecord('symptom', buildSymptom(createChildIds())),
  );
}

/** The count on each phone, or null if that phone lacks the patient. */
function countSessions({ id }: Pick<Patient, 'id'>) {
  return [deleting, other].map(
    (phone) =>
      phone.findRecord('patient', id) &&
      listPatientRecords(phone.store.database, id).session.length,
  );
}

describe.each(['first', 'last'])('when the deleting phone reconnects %s', (order) => {
  const syncInOrder = () =>
    order === 'first' ? syncPhones(deleting, other) : syncPhones(other, deleting);

  it('keeps tests that the other phone moved off the patient, with their trials', async () => {
    const sessionIds = recordSessions(3);
    await shareRecords();
    sessionIds.forEach((id) => moveSession(other, id, secondPatient.id));
    deleteRecord(deleting, 'patient', patient.id);

    await syncInOrder();

    expect([countSessions(patient), countSessions(secondPatient)]).toEqual([
      [null, null],
      [3, 3],
    ]);
    await downloadSession(deleting.client, sessionIds[0]);
    expect(findSessionDetails(deleting.store.database, sessionIds[0])?.trials).toHaveLength(3);
  });

  it('keeps the records that the other phone merged into another patient', async () => {
    recordSessions(1);
    logSymptom();
    other.store.runTransaction((writer) =>
      writer.saveRecord('reminder', buildReminder(createChildIds())),
    );
    await shareRecords();
    other.store.runTransaction((writer) => mergePatients(writer, secondPatient.id, patient.id));
    deleteRecord(deleting, 'patient', patient.id);

    await syncInOrder();

    expect(listPatientRecords(deleting.store.database, secondPatient.id)).toMatchObject({
      session: [{}],
      symptom: [{}],
      reminder: [{}],
    });
  });

  it('deletes a test that it showed, although the other phone commented on it', async () => {
    const [sessionId] = recordSessions(1);
    await shareRecords();
    editRecord(other, 'session', sessionId, { comment: 'Tired' });
    editRecord(other, 'patient', patient.id, { weightKg: 80 });
    deleteRecord(deleting, 'patient', patient.id);

    await syncInOrder();

    expect(countSessions(patient)).toEqual([null, null]);
    expect(other.findRecord('session', sessionId)).toBeNull();
  });
});

describe('deleting a patient whose synced tests the phone has not received', () => {
  beforeEach(async () => {
    deleteRecord(deleting, 'patient', patient.id);
    recordSessions(5);
    await other.upload();
  });

  it('keeps the patient and the tests on both phones', async () => {
    await syncPhones(deleting, other);

    expect(countSessions(patient)).toEqual([5, 5]);
  });

  it('lists the restored patient, also when the pull precedes the upload', async () => {
    await deleting.pull();

    await syncPhones(deleting, other);

    expect(countSessions(patient)).toEqual([5, 5]);
    expect(listSyncNotices(deleting.store.database)).toMatchObject([
      { kind: 'restored', recordId: patient.id },
    ]);
  });
});

it('keeps a moved test when a stale phone comments on it and deletes its former patient', async () => {
  const [sessionId] = recordSessions(1);
  await shareRecords();
  moveSession(other, sessionId, secondPatient.id);
  editRecord(deleting, 'session', sessionId, { comment: 'Tired' });
  deleteRecord(deleting, 'patient', patient.id);

  await syncPhones(other, deleting);

  expect(countSessions(secondPatient)).toEqual([1, 1]);
});

it('restores a patient with the whole conversation after a message that the phone had not received', async () => {
  const [seen, unseen] = [1, 2].map(() => buildMessage({ ...createChildIds(), sender: 'patient' }));
  await writeServerDocument(`conversations/${patient.id}/messages/${seen.id}`, seen);
  await deleting.pull();
  await writeServerDocument(`conversations/${patient.id}/messages/${unseen.id}`, unseen);
  deleteRecord(deleting, 'patient', patient.id);

  await syncPhones(deleting);

  expect([seen, unseen].map(({ id }) => deleting.findRecord('message', id))).toEqual([
    seen,
    unseen,
  ]);
});

it('restores a patient with tests whom a phone on release 1.0.0 deletes', async () => {
  recordSessions(1);
  await other.upload();
  const { id, ownerId } = patient;

  await writeServerDocument(`patients/${id}`, { id, ownerId, isDeleted: true, isSwept: false });
  await waitForSweeps(ownerId);
  await syncPhones(deleting, other);

  expect(countSessions(patient)).toEqual([1, 1]);
});

it('deletes a test that was moved to a patient who is deleted before the upload', async () => {
  const [sessionId] = recordSessions(1);
  await shareRecords();
  moveSession(other, sessionId, secondPatient.id);
  deleteRecord(other, 'patient', secondPatient.id);

  await syncPhones(other, deleting);

  expect(deleting.findRecord('session', sessionId)).toBeNull();
});

it('merges a duplicate with several batches of tests on both phones', async () => {
  recordSessions(20);
  await shareRecords();
  expect(listDuplicatePairs(deleting.store.database)).toHaveLength(1);
  other.store.runTransaction((writer) => mergePatients(writer, secondPatient.id, patient.id));

  await syncPhones(other, deleting);

  expect([countSessions(patient), countSessions(secondPatient)]).toEqual([
    [null, null],
    [20, 20],
  ]);
});

it('keeps a moved home test on its phone when the server has deleted it, and stops retrying', async () => {
  const [sessionId] = recordSessions(1);
  await other.upload();
  await firestore.doc(`sessions/${sessionId}`).update(addServerTimestamp({ isSupervised: false }));
  await Promise.all([deleting.pull(), other.pull()]);
  moveSession(other, sessionId, secondPatient.id);
  deleteRecord(deleting, 'patient', patient.id);

  await syncPhones(deleting, other);

  expect(countSessions(secondPatient)).toEqual([0, 1]);
  expect(listSyncNotices(other.store.database)).toMatchObject([{ kind: 'localOnly' }]);
  expect(getOutboxSummary(other.store.database)).toMatchObject({ waitingCount: 0 });
});

describe('unsynced records of a patient whom another phone deleted', () => {
  beforeEach(async () => {
    const trials = buildEqualTrials();
    logSymptom();
    other.store.runTransaction((writer) =>
      storeBdTest(writer, {
        patient,
        bdTest: { id: randomUUID() },
        preTrials: trials,
        postTrials: trials,
      }),
    );
    deleteRecord(deleting, 'patient', patient.id);
    await syncPhones(deleting, other);
  });

  it("are listed with the patient's name and ID number", () => {
    const { database } = other.store;

    expect(listOrphanGroups(database)).toMatchObject([
      { patient: { lastName: 'Nowak', patientIdNo: '40217' } },
    ]);
    expect(listPatientRecords(database, patient.id)).toMatchObject({
      session: [{}, {}],
      bdTest: [{}],
      symptom: [{}],
    });
  });

  it('do not block the deletion of another patient', async () => {
    deleteRecord(other, 'patient', secondPatient.id);

    await other.upload();

    expect(await readServerDocument(`patients/${secondPatient.id}`)).toMatchObject({
      isDeleted: true,
    });
  });

  it('upload once the patient is registered again', async () => {
    const id = randomUUID();
    other.store.runTransaction((writer) => registerPatientAgain(writer, patient, id));

    await syncPhones(other, deleting);

    expect(listPatientRecords(deleting.store.database, id)).toMatchObject({
      session: [{}, {}],
      bdTest: [{}],
      symptom: [{}],
    });
  });
});
