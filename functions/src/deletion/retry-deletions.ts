import { onSchedule } from 'firebase-functions/scheduler';

import { DELETION_OPTIONS } from '@/functions/src/deletion/deletion-settings';
import { deleteAccount } from '@/functions/src/deletion/process-deletion';
import { PARENT_TYPES, sweepTombstone } from '@/functions/src/deletion/sweep-tombstone';
import { firestore } from '@/functions/src/firebase-admin';
import { COLLECTIONS } from '@/src/records/server-documents';

type Deletion = () => Promise<void>;

async function listUnfinishedDeletions(): Promise<Deletion[]> {
  const requests = await firestore
    .collection(COLLECTIONS.deletionRequest)
    .where('state', '==', 'pending')
    .get();
  const deletions = requests.docs.map((request) => () => deleteAccount(request.id));
  for (const parentType of PARENT_TYPES) {
    const tombstones = await firestore
      .collection(COLLECTIONS[parentType])
      .where('isSwept', '==', false)
      .get();
    for (const tombstone of tombstones.docs) {
      const parent = { id: tombstone.id, ownerId: tombstone.get('ownerId') };
      deletions.push(() => sweepTombstone(parentType, parent));
    }
  }
  return deletions;
}

export const retryDeletions = onSchedule(
  { ...DELETION_OPTIONS, schedule: 'every 60 minutes' },
  async () => {
    const errors: unknown[] = [];
    for (const runDeletion of await listUnfinishedDeletions()) {
      await runDeletion().catch((error) => errors.push(error));
    }
    if (errors.length > 0) throw new AggregateError(errors, `${errors.length} deletions failed`);
  },
);
