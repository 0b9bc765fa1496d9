import { firestore } from '@/functions/src/firebase-admin';
import { COLLECTIONS } from '@/src/records/server-documents';
import { waitUntil } from '@/test/emulator/support/wait-until';

/** Resolves once the functions have removed the children of every deleted patient and session. */
export async function waitForSweeps(ownerId: string): Promise<void> {
  for (const collectionId of [COLLECTIONS.patient, COLLECTIONS.session]) {
    const query = firestore
      .collection(collectionId)
      .where('ownerId', '==', ownerId)
      .where('isSwept', '==', false);
    // The tombstone of a record that was never uploaded triggers no sweep.
    await waitUntil(async () =>
      (await query.get()).docs.every(({ createTime, updateTime }) =>
        createTime.isEqual(updateTime),
      ),
    );
  }
}
