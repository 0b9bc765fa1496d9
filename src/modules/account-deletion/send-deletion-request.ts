import { signOut } from 'firebase/auth';

import { writeDeletionRequest } from '@/src/lib/firebase/write-deletion-request';
import {
  removePendingDeletion,
  type PendingDeletion,
} from '@/src/modules/account-deletion/pending-deletions';
import type { Services } from '@/src/shared/services/services';

/** Idempotent. The request stays on the phone unless the result is `sent`. */
export async function sendDeletionRequest(
  { firebase, secureStorage }: Pick<Services, 'firebase' | 'secureStorage'>,
  { uid, createdAt }: PendingDeletion,
): Promise<'sent' | 'needsSignIn'> {
  const { auth, firestore } = firebase;
  await auth.authStateReady();
  if (auth.currentUser?.uid !== uid) return 'needsSignIn';

  await writeDeletionRequest(firestore, uid, createdAt);
  await removePendingDeletion(secureStorage, uid);
  await signOut(auth);
  return 'sent';
}
