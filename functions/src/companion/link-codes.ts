import { firestore } from '@/functions/src/firebase-admin';
import { getDocumentPath } from '@/src/records/server-documents';

/**
 * The companion service identifies a patient by link code, which is the patient's id until the
 * first unlinkCompanion. From then on, each of their codes has an `{ ownerId, patientId }` here.
 */
export const linkCodes = firestore.collection('linkCodes');

export async function readLinkCode(patientId: string): Promise<string> {
  const patient = await firestore.doc(getDocumentPath('patient', patientId)).get();
  return patient.get('linkCode') ?? patientId;
}
