import { httpsCallable, type Functions } from 'firebase/functions';

import type { AccountStatus } from '@/src/records/deletion-request';

const TIMEOUT_MS = 20_000;

/** True only when the server confirms the deletion of uid. Rejects if it cannot be reached. */
export async function isAccountDeleted(functions: Functions, uid: string): Promise<boolean> {
  const getAccountStatus = httpsCallable<{ uid: string }, AccountStatus | null>(
    functions,
    'getAccountStatus',
    { timeout: TIMEOUT_MS },
  );
  const { data } = await getAccountStatus({ uid });
  return data?.uid === uid && data.isDeleted === true;
}
