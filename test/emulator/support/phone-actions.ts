import { match } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import type { StoredRecords, SyncedRecordType } from '@/src/lib/database/record-types';
import { saveCorrection } from '@/src/modules/results/corrections-repository';
import { moveTest } from '@/src/modules/results/move-test';
import { listTrials } from '@/src/modules/sessions/sessions-repository';
import { findNextAttemptMs } from '@/src/modules/sync/outbox-repository';
import type { Patient, PatientDetails } from '@/src/records/patient';
import { buildPatient } from '@/test/builders/patient-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import type { Phone } from '@/test/emulator/support/phone';
import { buildUniqueSession } from '@/test/emulator/support/server-data';
import { waitForSweeps } from '@/test/emulator/support/wait-for-sweeps';

export function registerPatient({ store }: Phone, overrides: Partial<Patient> = {}): Patient {
  const patient = buildPatient({ id: randomUUID(), ownerId: store.ownerId, ...overrides });
  store.runTransaction((writer) => writer.saveRecord('patient', patient));
  return patient;
}

export function recordSession({ store }: Phone, patient: Patient, sessionId?: string): string {
  const details = buildUniqueSession(patient, sessionId);
  store.runTransaction((writer) => storeSessionDetails(writer, details));
  return details.session.id;
}

export function editRecord<Type extends SyncedRecordType>(
  { store }: Phone,
  recordType: Type,
  recordId: string,
  changes: Partial<StoredRecords[Type]>,
): void {
  store.runTransaction((writer) => writer.updateRecord(recordType, recordId, changes));
}

export function deleteRecord(
  { store }: Phone,
  recordType: SyncedRecordType,
  recordId: string,
): void {
  store.runTransaction((writer) => writer.deleteRecord(recordType, recordId));
}

export function correctDetails(
  { store }: Phone,
  sessionId: string,
  details: Partial<PatientDetails>,
): void {
  store.runTransaction((writer) => saveCorrection(writer, sessionId, { kind: 'details', details }));
}

export function moveSession({ store }: Phone, sessionId: string, patientId: string): void {
  store.runTransaction((writer) => moveTest(writer, sessionId, patientId));
}

export function rejectTrial({ store }: Phone, sessionId: string, trialIndex: number): void {
  const trials = [{ ...listTrials(store.database, sessionId)[trialIndex - 1], accepted: false }];
  const reviews = [{ sessionId, trials, isPlateauWaived: false }];
  store.runTransaction((writer) =>
    saveCorrection(writer, sessionId, { kind: 'review', reason: `Trial ${trialIndex}`, reviews }),
  );
}

/** The server commits the first batch, but the phone cannot store the acknowledgement. */
export async function uploadWithoutAcknowledgement({ store, upload }: Phone): Promise<void> {
  const { runTransaction } = store;
  store.runTransaction = () => {
    throw new Error('database or disk is full');
  };
  await upload().catch((error) => match(error.message, /disk is full/));
  store.runTransaction = runTransaction;
}

/** Each phone uploads in turn without having pulled. Then all of them pull, upload and pull. */
export async function syncPhones(...phones: Phone[]): Promise<void> {
  for (let roundIndex = 0; roundIndex < 2; roundIndex += 1) {
    for (const phone of phones) {
      await phone.upload();
      await waitForSweeps(phone.store.ownerId);
    }
    await Promise.all(phones.map((phone) => phone.pull()));
    if (phones.every(({ store }) => findNextAttemptMs(store.database) === null)) return;
  }
}
