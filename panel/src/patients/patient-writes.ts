import {
  doc,
  getDocsFromServer,
  runTransaction,
  where,
  type DocumentData,
} from 'firebase/firestore';

import { buildOwnedQuery, type Account } from '@/panel/src/data/account';
import { addServerTimestamp } from '@/src/lib/firebase/server-timestamp';
import { mergeEdits, type OverwrittenValue } from '@/src/records/merge-edits';
import { patientSchema, type Patient } from '@/src/records/patient';
import { toPatientDocument } from '@/src/records/patient-document';
import { getPatientIdKey } from '@/src/records/patient-keys';
import { COLLECTIONS, getDocumentPath, isTombstone } from '@/src/records/server-documents';
import { getChangedFields } from '@/src/shared/forms/changed-fields';

export type SaveOutcome =
  | { status: 'saved'; overwrittenValues: OverwrittenValue[] }
  | { status: 'duplicateId' | 'deleted' };

const TIMESTAMP_FIELDS = ['updatedAt', 'heightConfirmedOn'];

/** Offline, a transaction fails after its attempts, whereas setDoc would never settle. */
export const TRANSACTION_OPTIONS = { maxAttempts: 2 };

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

function buildDocument(patient: Patient): DocumentData {
  return addServerTimestamp(toPatientDocument(patient));
}

/** A retry with the same patient.id creates no second patient. */
export async function insertPatient(account: Account, patient: Patient): Promise<SaveOutcome> {
  if (await isPatientIdTaken(account, patient)) return { status: 'duplicateId' };

  const reference = doc(account.firestore, getDocumentPath('patient', patient.id));
  await runTransaction(
    account.firestore,
    async (transaction) => transaction.set(reference, buildDocument(patient)),
    TRANSACTION_OPTIONS,
  );
  return { status: 'saved', overwrittenValues: [] };
}

/** Merges changes, which were made to base, with the server's current copy. */
export async function savePatientChanges(
  account: Account,
  base: Patient,
  changes: Partial<Patient>,
): Promise<SaveOutcome> {
  const { id } = base;
  const { patientIdNo } = changes;
  if (patientIdNo && (await isPatientIdTaken(account, { id, patientIdNo })))
    return { status: 'duplicateId' };

  const reference = doc(account.firestore, getDocumentPath('patient', id));
  return runTransaction(
    account.firestore,
    async (transaction): Promise<SaveOutcome> => {
      const currentData = (await transaction.get(reference)).data();
      if (!currentData || isTombstone(currentData)) return { status: 'deleted' };
      const current = patientSchema.parse(currentData);
      const { merged, overwrittenValues } = mergeEdits({ base, edited: changes, current });
      // The search keys are always written. The rules refuse a default added to a server-only field.
      transaction.update(reference, getChangedFields(current, buildDocument(merged)));
      return {
        status: 'saved',
        overwrittenValues: overwrittenValues.filter(
          ({ field }) => !TIMESTAMP_FIELDS.includes(field),
        ),
      };
    },
    TRANSACTION_OPTIONS,
  );
}
