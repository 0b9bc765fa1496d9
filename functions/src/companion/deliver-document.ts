import { millisecondsInWeek } from 'date-fns/constants';
import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { error as logError, warn as logWarning } from 'firebase-functions/logger';
import { ZodError } from 'zod';

import {
  CompanionStatusError,
  sendCompanionRequest,
} from '@/functions/src/companion/companion-client';
import { getDeliveryType } from '@/functions/src/companion/delivery-types';
import { firestore } from '@/functions/src/firebase-admin';
import { addServerTimestamp } from '@/functions/src/server-writes';
import type { DeliveryState } from '@/src/records/companion';

const RETRY_BATCH_SIZE = 200;
const RETRY_PERIOD_MS = millisecondsInWeek;
/** These refuse the content of a request, so a retry would get the same response. */
const PERMANENT_HTTP_STATUSES = [400, 413, 422];

/** One entry, without personal data, for each document whose latest delivery failed. */
const retryQueue = firestore.collection('companionRetries');

function isPermanentFailure(error: unknown): boolean {
  return (
    error instanceof ZodError ||
    (error instanceof CompanionStatusError && PERMANENT_HTTP_STATUSES.includes(error.httpStatus))
  );
}

async function attemptDelivery(
  snapshot: DocumentSnapshot,
  expiresAtMs: number,
): Promise<DeliveryState> {
  try {
    await sendCompanionRequest(await getDeliveryType(snapshot).buildRequest(snapshot));
    return 'delivered';
  } catch (error) {
    const state = isPermanentFailure(error) || Date.now() > expiresAtMs ? 'abandoned' : 'failed';
    logWarning(`Companion delivery ${state}`, { path: snapshot.ref.path, cause: String(error) });
    return state;
  }
}

/**
 * Sends the current content of a reminder, a clinician's message or a revoked link code to the
 * companion service. A failure is queued for retry until expiresAtMs.
 */
export async function deliverDocument(
  reference: DocumentReference,
  expiresAtMs = Date.now() + RETRY_PERIOD_MS,
): Promise<void> {
  const retryEntry = retryQueue.doc(encodeURIComponent(reference.path));
  const snapshot = await reference.get();
  if (!snapshot.exists) {
    // deleteCompanionData has already cancelled it, with its patient or account.
    await retryEntry.delete();
    return;
  }

  const state = await attemptDelivery(snapshot, expiresAtMs);
  const outcome = getDeliveryType(snapshot).buildOutcome?.(state, snapshot) ?? {};

  await firestore.runTransaction(async (transaction) => {
    const current = await transaction.get(reference);
    // An edit during the request triggers another delivery, which records its own outcome.
    if (!current.exists || current.get('updatedAt') !== snapshot.get('updatedAt')) return;

    const attemptedAt = FieldValue.serverTimestamp();
    if (state === 'failed') transaction.set(retryEntry, { reference, attemptedAt, expiresAtMs });
    else transaction.delete(retryEntry);

    if (Object.entries(outcome).some(([field, value]) => current.get(field) !== value)) {
      transaction.update(reference, addServerTimestamp(outcome));
    }
  });
}

/** Orders by attemptedAt, so that entries which fail repeatedly cannot starve the others. */
export async function retryFailedDeliveries(): Promise<void> {
  const { docs } = await retryQueue.orderBy('attemptedAt').limit(RETRY_BATCH_SIZE).get();
  await Promise.all(
    docs.map((entry) =>
      deliverDocument(entry.get('reference'), entry.get('expiresAtMs')).catch((error) =>
        logError(`Retry of ${entry.id} failed`, error),
      ),
    ),
  );
}
