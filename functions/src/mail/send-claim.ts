import type { UserRecord } from 'firebase-admin/auth';
import {
  FieldValue,
  type DocumentData,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';

import { auth, firestore } from '@/functions/src/firebase-admin';
import { MAIL_FUNCTION_OPTIONS } from '@/functions/src/mail/mail-settings';
import { addServerTimestamp } from '@/functions/src/server-writes';

/** Longer than a function can run, so an expired lease means that its holder has crashed. */
const LEASE_DURATION_MS = 2 * MAIL_FUNCTION_OPTIONS.timeoutSeconds * 1000;

type Quota = { ownerId: string; collection: string; utcDate: string; dailyLimit: number };

type SendClaim =
  /** The owner's Auth user has been deleted. */
  | { status: 'unverified_sender' }
  | {
      /** `interrupted`: an earlier holder crashed, before or after its message was accepted. */
      status: 'granted' | 'interrupted' | 'daily_limit';
      data: DocumentData;
      sender: UserRecord;
    };

/** The count is in a server-only document, so deleting records cannot reset it. */
async function consumeQuota(transaction: Transaction, quota: Quota): Promise<boolean> {
  const { ownerId, collection, utcDate, dailyLimit } = quota;
  const reference = firestore.doc(`mailQuotas/${ownerId}-${collection}`);
  const stored = (await transaction.get(reference)).data();
  const sendCount = stored?.utcDate === utcDate ? stored.sendCount : 0;
  if (sendCount >= dailyLimit) return false;
  transaction.set(reference, { ownerId, utcDate, sendCount: sendCount + 1 });
  return true;
}

/**
 * Leases a queued document to the caller, which must then call releaseSend. Returns null if it is
 * not queued or is leased already. Retries on the same day count once against dailyLimit.
 */
export function claimSend(
  reference: DocumentReference,
  dailyLimit: number,
): Promise<SendClaim | null> {
  return firestore.runTransaction(async (transaction) => {
    const data = (await transaction.get(reference)).data();
    if (data?.sendState !== 'queued' || data.leaseExpiresAtMs > Date.now()) return null;
    const [sender] = (await auth.getUsers([{ uid: data.ownerId }])).users;
    if (!sender) return { status: 'unverified_sender' };

    const utcDate = new Date().toISOString().slice(0, 10);
    const quota = { ownerId: data.ownerId, collection: reference.parent.id, utcDate, dailyLimit };
    const isWithinLimit = data.countedOn === utcDate || (await consumeQuota(transaction, quota));
    transaction.update(reference, {
      leaseExpiresAtMs: Date.now() + LEASE_DURATION_MS,
      countedOn: isWithinLimit ? utcDate : null,
    });
    if (data.leaseExpiresAtMs !== undefined) return { data, sender, status: 'interrupted' };
    return { data, sender, status: isWithinLimit ? 'granted' : 'daily_limit' };
  });
}

/** Ends the lease and writes changes, unless the document has been deleted during the send. */
export function releaseSend(reference: DocumentReference, changes: object): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).get('sendState') !== 'queued') return;
    transaction.update(
      reference,
      addServerTimestamp({ ...changes, leaseExpiresAtMs: FieldValue.delete() }),
    );
  });
}
