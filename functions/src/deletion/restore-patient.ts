import type { DocumentData } from 'firebase-admin/firestore';

import { firestore } from '@/functions/src/firebase-admin';
import { addServerTimestamp } from '@/functions/src/server-writes';
import {
  COLLECTIONS,
  getDocumentPath,
  getMessagesPath,
  PATIENT_RECORD_TYPES,
  type Tombstone,
} from '@/src/records/server-documents';

/** No record can be added to a deleted patient, so a false result cannot become true. */
export async function hasLiveRecords({ id, ownerId }: Tombstone): Promise<boolean> {
  const snapshots = await Promise.all(
    PATIENT_RECORD_TYPES.map((recordType) =>
      firestore
        .collection(COLLECTIONS[recordType])
        .where('ownerId', '==', ownerId)
        .where('patientId', '==', id)
        .select()
        .limit(1)
        .get(),
    ),
  );
  return snapshots.some((snapshot) => !snapshot.empty);
}

/**
 * A phone deletes each record that it holds before their patient. Any other record, or a message
 * beyond messageCount, is therefore one that the clinician could not see.
 */
export async function hasUnseenData(tombstone: Tombstone): Promise<boolean> {
  const { id, messageCount = Infinity } = tombstone;
  const messages = await firestore.collection(getMessagesPath(id)).count().get();
  return messages.data().count > messageCount || hasLiveRecords(tombstone);
}

/** Replaces the unswept tombstone of patientId with patientData. */
export async function restorePatient(patientId: string, patientData: DocumentData): Promise<void> {
  // A new server timestamp makes the deleting phone pull the conversation again.
  const messages = await firestore.collection(getMessagesPath(patientId)).select().get();
  await Promise.all(messages.docs.map(({ ref }) => ref.update(addServerTimestamp({}))));
  await firestore.runTransaction(async (transaction) => {
    const current = await transaction.get(firestore.doc(getDocumentPath('patient', patientId)));
    if (current.get('isSwept') === false)
      transaction.set(current.ref, addServerTimestamp(patientData));
  });
}
