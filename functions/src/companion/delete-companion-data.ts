import { EVENT_RECEIPTS_COLLECTION } from '@/functions/src/companion/apply-event';
import { sendCompanionRequest } from '@/functions/src/companion/companion-client';
import { linkCodes } from '@/functions/src/companion/link-codes';
import { firestore } from '@/functions/src/firebase-admin';
import { COLLECTIONS, getMessagesPath, SUBCOLLECTIONS } from '@/src/records/server-documents';

/** One patient or, without patientId, the whole account. */
type DeletionScope = { ownerId: string; patientId?: string };

async function hasCompanionData({ ownerId, patientId }: DeletionScope): Promise<boolean> {
  const [field, value] = patientId ? ['patientId', patientId] : ['ownerId', ownerId];
  const queries = [
    firestore.collection(COLLECTIONS.reminder).where(field, '==', value),
    firestore.collection(EVENT_RECEIPTS_COLLECTION).where(field, '==', value),
    patientId
      ? firestore.collection(getMessagesPath(patientId))
      : firestore.collectionGroup(SUBCOLLECTIONS.message).where('ownerId', '==', ownerId),
  ];
  const snapshots = await Promise.all(queries.map((query) => query.select().limit(1).get()));
  return snapshots.some((snapshot) => !snapshot.empty);
}

async function deleteLinkCodes(ownerId: string, patientId: string): Promise<void> {
  const { docs } = await linkCodes.where('patientId', '==', patientId).get();
  for (const { id, ref } of docs) {
    await sendCompanionRequest({ method: 'DELETE', ownerId, path: `/patients/${id}` });
    await ref.delete();
  }
}

/**
 * Cancels the reminders in scope at the companion service, and erases its messages and links.
 * Call it before deleting the documents that hasCompanionData reads. Rejects if the service does
 * not confirm.
 */
export async function deleteCompanionData(scope: DeletionScope): Promise<void> {
  const { ownerId, patientId } = scope;
  if (patientId) await deleteLinkCodes(ownerId, patientId);
  if (!(await hasCompanionData(scope))) return;
  const path = patientId ? `/patients/${patientId}` : '';
  await sendCompanionRequest({ method: 'DELETE', ownerId, path });
}
