import { useEffect, useState } from 'react';

import type { LocalStore } from '@/src/lib/database/local-store';
import { logError } from '@/src/lib/error-log/error-log';
import type { DatabaseOwner } from '@/src/modules/auth/database-owner';
import type { StoredAccount } from '@/src/modules/auth/stored-account';

/** Both are undefined while the database is opening. */
type OpenOutcome = { store?: LocalStore; error?: unknown };

/** Keeps the database of account open while the calling component is mounted. */
export function useAccountDatabase(
  owner: DatabaseOwner,
  account: StoredAccount,
): OpenOutcome & { retryOpen: () => void } {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [outcome, setOutcome] = useState<OpenOutcome>({});

  useEffect(() => {
    let isCurrent = true;
    owner.openStore(account).then(
      (store) => isCurrent && setOutcome({ store }),
      (error) => {
        logError('database.open', error);
        if (isCurrent) setOutcome({ error });
      },
    );
    return () => {
      isCurrent = false;
      setOutcome({});
      // Closing is asynchronous, so it follows the cleanups of the child screens, which may write.
      owner.closeStore().catch((error) => logError('database.close', error));
    };
  }, [owner, account, attemptIndex]);

  return { ...outcome, retryOpen: () => setAttemptIndex(attemptIndex + 1) };
}
