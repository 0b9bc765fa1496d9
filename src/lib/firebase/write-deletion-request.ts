import { doc, type Firestore } from 'firebase/firestore';

import { commitTransaction } from '@/src/lib/firebase/commit-transaction';
import { addServerTimestamp } from '@/src/lib/firebase/server-timestamp';
import { createDeletionRequest } from '@/src/records/deletion-request';
import { getDocumentPath } from '@/src/records/server-documents';

const TIMEOUT_MS = 20_000;

/** Idempotent. uid must be signed in. */
export function writeDeletionRequest(
  firestore: Firestore,
  uid: string,
  createdAt: string,
): Promise<void> {
  const reference = doc(firestore, getDocumentPath('deletionRequest', uid));
  return commitTransaction(firestore, TIMEOUT_MS, async (transaction) => {
    if ((await transaction.get(reference)).exists()) return;
    transaction.set(reference, addServerTimestamp(createDeletionRequest(uid, createdAt)));
  });
}
