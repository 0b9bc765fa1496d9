import { differenceInDays } from 'date-fns/differenceInDays';
import type { Query } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import {
  COMPANION_DEADLINE_DAYS,
  type DeletionOptions,
} from '@/functions/src/deletion/companion-deadline';
import { DELETION_OPTIONS } from '@/functions/src/deletion/deletion-settings';
import { deleteAccount } from '@/functions/src/deletion/process-deletion';
import { PARENT_TYPES, sweepTombstone } from '@/functions/src/deletion/sweep-tombstone';
import { firestore } from '@/functions/src/firebase-admin';
import { COLLECTIONS } from '@/src/records/server-documents';

/** Even if every request to the companion service times out, one run attempts 2,500 of a queue. */
const CONCURRENT_DELETION_COUNT = 50;

type Queue = { query: Query; runDeletion: (id: string, options: DeletionOptions) => Promise<void> };

function listQueues(): Queue[] {
  const requests = firestore
    .collection(COLLECTIONS.deletionRequest)
    .where('state', '==', 'pending');
  const sweepQueues = PARENT_TYPES.map((parentType): Queue => ({
    query: firestore.collection(COLLECTIONS[parentType]).where('isSwept', '==', false),
    runDeletion: (id, options) => sweepTombstone(parentType, id, options),
  }));
  return [{ query: requests, runDeletion: deleteAccount }, ...sweepQueues];
}

/** Resolves with the errors of the failed deletions. */
async function runQueue({ query, runDeletion }: Queue, now: string): Promise<unknown[]> {
  const { docs } = await query.select().get();
  const errors: unknown[] = [];
  for (let offset = 0; offset < docs.length; offset += CONCURRENT_DELETION_COUNT) {
    const deletions = docs.slice(offset, offset + CONCURRENT_DELETION_COUNT).map((document) => {
      const isOverdue =
        differenceInDays(now, document.updateTime.toDate()) >= COMPANION_DEADLINE_DAYS;
      return runDeletion(document.id, { isOverdue }).catch((error) => errors.push(error));
    });
    await Promise.all(deletions);
  }
  return errors;
}

export const retryDeletions = onSchedule(
  { ...DELETION_OPTIONS, schedule: 'every 60 minutes' },
  async ({ scheduleTime }) => {
    const errors = (
      await Promise.all(listQueues().map((queue) => runQueue(queue, scheduleTime)))
    ).flat();
    if (errors.length > 0) throw new AggregateError(errors, `${errors.length} deletions failed`);
  },
);
