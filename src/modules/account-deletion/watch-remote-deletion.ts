import { onAuthStateChanged, type User } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';

import { logError } from '@/src/lib/error-log/error-log';
import { isAccountDeleted } from '@/src/lib/firebase/account-status';
import { addPendingDeletion } from '@/src/modules/account-deletion/pending-deletions';
import {
  listSignedOutAccounts,
  type AccountIdentity,
} from '@/src/modules/auth/signed-out-accounts';
import { getBackoffDelayMs } from '@/src/modules/sync/backoff';
import { getDocumentPath } from '@/src/records/server-documents';
import type { Services } from '@/src/shared/services/services';

type WatchServices = Pick<Services, 'firebase' | 'secureStorage'>;
type DeletionWatch = { checkAccounts: () => Promise<void>; stopWatch: () => void };

/** Stores a confirmed deletion for the first deleted account, and resolves with whether there is one. */
async function storeRemoteDeletion(
  { firebase, secureStorage }: WatchServices,
  account: AccountIdentity | null,
): Promise<boolean> {
  for (const { uid, email } of account ? [account] : await listSignedOutAccounts(secureStorage)) {
    if (!(await isAccountDeleted(firebase.functions, uid))) continue;
    const createdAt = new Date().toISOString();
    await addPendingDeletion(secureStorage, { uid, email, createdAt, isRemote: true });
    return true;
  }
  return false;
}

/**
 * Calls onDeleted when another device has deleted account or, if account is null, a signed-out
 * account. Auth reports a deleted user and an expired token alike, so its events only start a check.
 */
export function watchRemoteDeletion(
  services: WatchServices,
  account: AccountIdentity | null,
  onDeleted: () => void,
): DeletionWatch {
  const { auth, firestore } = services.firebase;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeRequest: (() => void) | undefined;

  async function checkAccounts(): Promise<void> {
    try {
      if (await storeRemoteDeletion(services, account)) onDeleted();
      failureCount = 0;
    } catch (error) {
      logError('account.checkDeletion', error);
      failureCount += 1;
      clearTimeout(retryTimer);
      if (!isStopped) retryTimer = setTimeout(checkAccounts, getBackoffDelayMs(failureCount));
    }
  }

  function handleUserChange(user: User | null): void {
    void checkAccounts();
    unsubscribeRequest?.();
    if (user === null || user.uid !== account?.uid) return;
    unsubscribeRequest = onSnapshot(
      doc(firestore, getDocumentPath('deletionRequest', user.uid)),
      (request) => request.exists() && void checkAccounts(),
      (error) => logError('account.watchDeletion', error),
    );
  }

  const unsubscribeAuth = onAuthStateChanged(auth, handleUserChange);
  return {
    checkAccounts,
    stopWatch() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribeAuth();
      unsubscribeRequest?.();
    },
  };
}
