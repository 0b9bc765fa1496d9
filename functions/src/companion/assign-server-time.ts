import type { CollectionReference, Timestamp } from 'firebase-admin/firestore';

import { firestore } from '@/functions/src/firebase-admin';
import { addServerTimestamp } from '@/functions/src/server-writes';
import { SERVER_UPDATED_AT } from '@/src/records/server-documents';

/**
 * Sets sentAt to commitTime in the messages that a phone added to thread in that commit, 1 ms apart
 * in the phone's order, and moves the phone's time to writtenAt. Idempotent.
 */
export async function assignServerTime(
  thread: CollectionReference,
  commitTime: Timestamp,
): Promise<void> {
  const { docs } = await thread.where(SERVER_UPDATED_AT, '==', commitTime).get();
  const messages = docs
    .filter((message) => message.get('writtenAt') === undefined)
    .sort((left, right) => left.get('sentAt').localeCompare(right.get('sentAt')));

  const batch = firestore.batch();
  messages.forEach((message, index) => {
    const sentAt = new Date(commitTime.toMillis() + index).toISOString();
    batch.update(message.ref, addServerTimestamp({ sentAt, writtenAt: message.get('sentAt') }));
  });
  await batch.commit();
}
