import { randomUUID } from 'node:crypto';

import { correctTest } from '@/src/clinical/session/correct-test';
import { findSessionDetails } from '@/src/modules/sessions/sessions-repository';
import type { Patient } from '@/src/records/patient';
import { buildPatient } from '@/test/builders/patient-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import type { Phone } from '@/test/emulator/support/phone';
import { buildUniqueSession } from '@/test/emulator/support/server-data';
import { setStoreReadOnly } from '@/test/fakes/memory-store';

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

/** Recalculates the session with the demographics of patient, who may be another one. */
export function applyCorrection({ store }: Phone, sessionId: string, patient: Patient): void {
  const details = findSessionDetails(store.database, sessionId)!;
  const kind = details.session.patientId === patient.id ? 'details' : 'move';
  const [corrected] = correctTest(
    { bdTest: null, sessions: [details] },
    { kind, patientId: patient.id, details: patient },
    new Date().toISOString(),
  ).sessions;
  store.runTransaction((writer) => storeSessionDetails(writer, corrected));
}

/** The server commits the first batch, but the phone never records that. */
export async function uploadWithoutAcknowledgement(phone: Phone): Promise<void> {
  const upload = phone.upload();
  setStoreReadOnly(phone.store, true);
  await expect(upload).rejects.toThrow();
  setStoreReadOnly(phone.store, false);
}
