import { signOut } from 'firebase/auth';
import type { Functions } from 'firebase/functions';

import { logError } from '@/src/lib/error-log/error-log';
import { isAccountDeleted } from '@/src/lib/firebase/account-status';
import { writeDeletionRequest } from '@/src/lib/firebase/write-deletion-request';
import {
  removePendingDeletion,
  type PendingDeletion,
} from '@/src/modules/account-deletion/pending-deletions';
import type { Services } from '@/src/shared/services/services';

/** A failed check counts as unconfirmed, so that the clinician can still sign in. */
function isDeletionConfirmed(functions: Functions, uid: string): Promise<boolean> {
  return isAccountDeleted(functions, uid).catch((error) => {
    logError('account.checkDeletion', error);
    return false;
  });
}

/** Idempotent. The request stays on the phone unless the result is `sent`. */
export async function sendDeletionRequest(
  { firebase, secureStorage }: Pick<Services, 'firebase' | 'secureStorage'>,
  { uid, createdAt }: PendingDeletion,
): Promise<'sent' | 'needsSignIn'> {
  const { auth, firestore, functions } = firebase;
  await auth.authStateReady();
  if (auth.currentUser?.uid === uid) await writeDeletionRequest(firestore, uid, createdAt);
  else if (!(await isDeletionConfirmed(functions, uid))) return 'needsSignIn';

  await removePendingDeletion(secureStorage, uid);
  await signOut(auth);
  return 'sent';
}
