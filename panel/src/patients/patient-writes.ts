import { doc, getDocsFromServer, runTransaction, where } from 'firebase/firestore';

import { buildOwnedQuery, type Account } from '@/panel/src/data/account';
import { addServerTimestamp } from '@/src/lib/firebase/server-timestamp';
import { patientSchema, type Patient } from '@/src/records/patient';
import { toPatientDocument } from '@/src/records/patient-document';
import { getPatientIdKey } from '@/src/records/patient-keys';
import { COLLECTIONS, getDocumentPath, isTombstone } from '@/src/records/server-documents';

export type SaveOutcome = 'saved' | 'duplicateId' | 'deleted';

/** Offline, a transaction fails after its attempts, whereas setDoc would never settle. */
const TRANSACTION_OPTIONS = { maxAttempts: 2 };

async function isPatientIdTaken(
  account: Account,
  { id, patientIdNo }: Pick<Patient, 'id' | 'patientIdNo'>,
): Promise<boolean> {
  const idConstraint = where('patientIdKey', '==', getPatientIdKey(patientIdNo));
  const { docs } = await getDocsFromServer(
    buildOwnedQuery(account, COLLECTIONS.patient, idConstraint),
  );
  return docs.some((document) => document.id !== id);
}

function buildDocument(patient: Patient): Record<string, unknown> {
  return addServerTimestamp(toPatientDocument(patient));
}

/** A retry with the same patient.id creates no second patient. */
export async function insertPatient(account: Account, patient: Patient): Promise<SaveOutcome> {
  if (await isPatientIdTaken(account, patient)) return 'duplicateId';

  const reference = doc(account.firestore, getDocumentPath('patient', patient.id));
  await runTransaction(
    account.firestore,
    async (transaction) => transaction.set(reference, buildDocument(patient)),
    TRANSACTION_OPTIONS,
  );
  return 'saved';
}

/** Applies changes to the server's current copy, so that concurrent edits to other fields remain. */
export async function savePatientChanges(
  account: Account,
  id: string,
  changes: Partial<Patient>,
): Promise<SaveOutcome> {
  const { patientIdNo } = changes;
  if (patientIdNo && (await isPatientIdTaken(account, { id, patientIdNo }))) return 'duplicateId';

  const reference = doc(account.firestore, getDocumentPath('patient', id));
  return runTransaction(
    account.firestore,
    async (transaction) => {
      const currentData = (await transaction.get(reference)).data();
      if (!currentData || isTombstone(currentData)) return 'deleted';
      const patient = { ...patientSchema.parse(currentData), ...changes };
      transaction.set(reference, buildDocument(patient), { merge: true });
      return 'saved';
    },
    TRANSACTION_OPTIONS,
  );
}
