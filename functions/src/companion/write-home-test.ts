import type { Transaction } from 'firebase-admin/firestore';

import type { HomeTestEvent } from '@/functions/src/companion/companion-event';
import { gradeHomeTest } from '@/functions/src/companion/grade-home-test';
import { firestore } from '@/functions/src/firebase-admin';
import { writeSessionDetails } from '@/functions/src/server-writes';
import { findPriorDose } from '@/src/clinical/bronchodilator/withholding';
import { bdTestSchema, type BdTest } from '@/src/records/bd-test';
import { clinicianSchema } from '@/src/records/clinician';
import type { Patient } from '@/src/records/patient';
import { COLLECTIONS, getDocumentPath } from '@/src/records/server-documents';
import type { RefSet } from '@/src/records/session';

/** Returns the default set when the clinician document is missing. */
async function readRefSet(transaction: Transaction, ownerId: string): Promise<RefSet> {
  const clinician = await transaction.get(firestore.doc(getDocumentPath('clinician', ownerId)));
  return clinicianSchema.shape.refSet.parse(clinician.get('refSet'));
}

async function readBdTests(transaction: Transaction, patientId: string): Promise<BdTest[]> {
  const { docs } = await transaction.get(
    firestore.collection(COLLECTIONS.bdTest).where('patientId', '==', patientId),
  );
  return docs.flatMap((snapshot) => bdTestSchema.safeParse(snapshot.data()).data ?? []);
}

export async function writeHomeTest(
  transaction: Transaction,
  event: HomeTestEvent,
  patient: Patient,
): Promise<void> {
  const refSet = await readRefSet(transaction, patient.ownerId);
  const details = gradeHomeTest(event, patient, new Date(), refSet);
  const priorDose = findPriorDose(await readBdTests(transaction, patient.id), details.session);
  writeSessionDetails(transaction, { ...details, session: { ...details.session, priorDose } });
}
