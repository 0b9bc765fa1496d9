import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { info } from 'firebase-functions/logger';

import {
  sendCompanionRequest,
  type CompanionRequest,
} from '@/functions/src/companion/companion-client';
import { buildDeliveryRequest, isLiveReminder } from '@/functions/src/companion/delivery-requests';
import { firestore } from '@/functions/src/firebase-admin';
import { addServerTimestamp } from '@/functions/src/server-writes';

const RETRY_BATCH_SIZE = 200;

/** One entry, without personal data, for each document whose latest delivery failed. */
const retryQueue = firestore.collection('companionRetries');

async function trySendRequest(request: CompanionRequest): Promise<boolean> {
  try {
    await sendCompanionRequest(request);
    return true;
  } catch (error) {
    info('Companion delivery queued for retry', { path: request.path, cause: String(error) });
    return false;
  }
}

/** Sends the current content of a reminder or message to the companion service. */
export async function deliverDocument(reference: DocumentReference): Promise<void> {
  const retryEntry = retryQueue.doc(encodeURIComponent(reference.path));
  const snapshot = await reference.get();
  if (!snapshot.exists) {
    // deleteCompanionData has already cancelled it, with its patient or account.
    await retryEntry.delete();
    return;
  }

  const request = buildDeliveryRequest(snapshot);
  const isDelivered = await trySendRequest(request);

  await firestore.runTransaction(async (transaction) => {
    const { updateTime } = await transaction.get(reference);
    // A write during the request has a delivery of its own, which records its own outcome.
    if (!updateTime?.isEqual(snapshot.updateTime!)) return;

    if (isDelivered) transaction.delete(retryEntry);
    else transaction.set(retryEntry, { reference, attemptedAt: FieldValue.serverTimestamp() });

    if (isLiveReminder(snapshot)) {
      const outcome = {
        deliveryState: isDelivered ? 'delivered' : 'failed',
        deliveryUpdatedAt: snapshot.get('updatedAt'),
        deliveryRevision: request.revision,
      };
      transaction.update(reference, addServerTimestamp(outcome));
    }
  });
}

/** The least recently attempted go first, so that permanent failures cannot starve the others. */
export async function retryFailedDeliveries(): Promise<void> {
  const { docs } = await retryQueue.orderBy('attemptedAt').limit(RETRY_BATCH_SIZE).get();
  await Promise.all(docs.map((entry) => deliverDocument(entry.get('reference'))));
}
