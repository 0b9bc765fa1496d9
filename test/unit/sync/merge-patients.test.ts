import type { LocalStore } from '@/src/lib/database/local-store';
import { findRecord } from '@/src/lib/database/record-rows';
import { listPatientRecords } from '@/src/modules/sync/orphans-repository';
import { mergePatients, orderMergePair } from '@/src/modules/sync-problems/merge-patients';
import { buildBdTest } from '@/test/builders/bd-test-builder';
import { buildMessage } from '@/test/builders/message-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildReminder } from '@/test/builders/reminder-builder';
import { buildSession } from '@/test/builders/session-builder';
import { buildSymptom } from '@/test/builders/symptom-builder';
import { createMemoryStore } from '@/test/fakes/memory-store';

const duplicate = buildPatient({
  diagnoses: ['copd'],
  email: 'marta@home.example',
  heightCm: 165,
  weightKg: 60,
});
const kept = buildPatient({
  id: 'patient-2',
  diagnoses: ['asthma'],
  heightConfirmedOn: '2020-01-01',
});

let store: LocalStore;

beforeEach(async () => {
  store = await createMemoryStore();
  store.runTransaction((writer) => {
    [duplicate, kept].forEach((patient) => writer.saveLocalCopy('patient', patient));
    writer.saveLocalCopy('session', buildSession());
    writer.saveLocalCopy('bdTest', buildBdTest());
    writer.saveLocalCopy('symptom', buildSymptom());
    writer.saveLocalCopy('reminder', buildReminder());
    writer.saveRecord('message', buildMessage());
  });
});

function mergeDuplicate() {
  store.runTransaction((writer) => mergePatients(writer, kept.id, duplicate.id));
}

it('keeps the patient with more sessions when neither is linked', () => {
  expect(orderMergePair(store.database, [kept, duplicate]).kept.id).toBe(duplicate.id);
});

it('keeps the linked patient, even with fewer sessions', () => {
  const linked = { ...kept, companionLinked: true };

  expect(orderMergePair(store.database, [duplicate, linked]).kept.id).toBe(linked.id);
});

it('moves tests, symptoms, reminders and unsent messages', () => {
  mergeDuplicate();

  expect(listPatientRecords(store.database, kept.id)).toMatchObject({
    session: [{ id: 'session-1' }],
    bdTest: [{ id: 'bd-test-1' }],
    symptom: [{ id: 'symptom-1' }],
    reminder: [{ timeLocal: '08:00' }],
    message: [{ sender: 'clinician' }],
  });
});

it('adds the diagnoses, the more recent height and missing details to the kept patient', () => {
  mergeDuplicate();

  expect(findRecord(store.database, 'patient', kept.id)).toMatchObject({
    diagnoses: ['asthma', 'copd'],
    heightCm: 165,
    email: 'marta@home.example',
    weightKg: 71,
  });
});
