import { signOut } from 'firebase/auth';
import { doc } from 'firebase/firestore';

import { commitTransaction } from '@/src/lib/firebase/commit-transaction';
import { addServerTimestamp } from '@/src/lib/firebase/server-timestamp';
import {
  removePendingDeletion,
  type PendingDeletion,
} from '@/src/modules/account-deletion/pending-deletions';
import { createDeletionRequest } from '@/src/records/deletion-request';
import { getDocumentPath } from '@/src/records/server-documents';
import type { Services } from '@/src/shared/services/services';

const TIMEOUT_MS = 20_000;

/** Idempotent. The request stays on the phone unless the result is `sent`. */
export async function sendDeletionRequest(
  { firebase, secureStorage }: Pick<Services, 'firebase' | 'secureStorage'>,
  { uid, createdAt }: PendingDeletion,
): Promise<'sent' | 'needsSignIn'> {
  const { auth, firestore } = firebase;
  await auth.authStateReady();
  if (auth.currentUser?.uid !== uid) return 'needsSignIn';

  const reference = doc(firestore, getDocumentPath('deletionRequest', uid));
  await commitTransaction(firestore, TIMEOUT_MS, async (transaction) => {
    if ((await transaction.get(reference)).exists()) return;
    transaction.set(reference, addServerTimestamp(createDeletionRequest(uid, createdAt)));
  });
  await removePendingDeletion(secureStorage, uid);
  await signOut(auth);
  return 'sent';
}
