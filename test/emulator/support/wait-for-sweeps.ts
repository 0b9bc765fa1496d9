import { firestore } from '@/functions/src/firebase-admin';
import { COLLECTIONS } from '@/src/records/server-documents';
import { waitUntil } from '@/test/emulator/support/wait-until';

/**
 * Call this between a deletion and a pull. The emulator can corrupt a Node client's listen stream
 * during concurrent writes: https://github.com/firebase/firebase-tools/issues/8654
 */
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
