import { randomUUID } from 'node:crypto';

import { firestore } from '@/functions/src/firebase-admin';
import { addServerTimestamp, writeSessionDetails } from '@/functions/src/server-writes';
import type { Patient } from '@/src/records/patient';
import { toPatientDocument } from '@/src/records/patient-document';
import { getDocumentPath } from '@/src/records/server-documents';
import type { SessionDetails } from '@/src/records/session-details';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildEqualTrials, buildForcedDetails } from '@/test/builders/session-details-builder';

// These functions use the Admin SDK, to which the security rules do not apply.

export async function readServerDocument(path: string) {
  return (await firestore.doc(path).get()).data();
}

export async function writeServerDocument(path: string, data: object): Promise<void> {
  await firestore.doc(path).set(addServerTimestamp(data));
}

export async function createServerPatient(
  ownerId: string,
  overrides: Partial<Patient> = {},
): Promise<Patient> {
  const patient = buildPatient({ id: randomUUID(), ownerId, ...overrides });
  await writeServerDocument(getDocumentPath('patient', patient.id), toPatientDocument(patient));
  return patient;
}

/** A forced session with a unique id. Its trials have no samples, which keeps tests fast. */
export function buildUniqueSession(patient: Patient, id: string = randomUUID()): SessionDetails {
  return buildForcedDetails({ patient, session: { id }, trials: buildEqualTrials() });
}

export async function createServerSession(patient: Patient): Promise<SessionDetails> {
  const details = buildUniqueSession(patient);
  const batch = firestore.batch();
  writeSessionDetails(batch, details);
  await batch.commit();
  return details;
}
