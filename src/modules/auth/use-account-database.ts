import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { LocalStore } from '@/src/lib/database/local-store';
import { findRecord } from '@/src/lib/database/record-rows';
import { openAccountDatabase, type AccountDatabase } from '@/src/modules/auth/account-database';
import type { StoredAccount } from '@/src/modules/auth/stored-account';
import { useServices, type Services } from '@/src/shared/services/services';

function saveSignUpProfile(store: LocalStore, { uid, signUpProfile }: StoredAccount): void {
  if (signUpProfile && findRecord(store.database, 'clinician', uid) === null) {
    store.runTransaction((writer) => writer.saveRecord('clinician', signUpProfile));
  }
}

async function openWithProfile(
  services: Services,
  account: StoredAccount,
): Promise<AccountDatabase> {
  const accountDatabase = await openAccountDatabase(services, account.uid);
  try {
    saveSignUpProfile(accountDatabase.store, account);
  } catch (error) {
    await accountDatabase.close();
    throw error;
  }
  return accountDatabase;
}

/**
 * An effect cleanup would close too early: it runs before the cleanups of the screens below, which
 * may write, and on each Fast Refresh.
 */
function closeOnQueryRemoval(queryClient: QueryClient, accountDatabase: AccountDatabase): void {
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== 'removed' || query.state.data !== accountDatabase) return;
    unsubscribe();
    void accountDatabase.close();
  });
}

/** Opens the database of account, and closes it after the calling component has unmounted. */
export function useAccountDatabase(account: StoredAccount): UseQueryResult<AccountDatabase> {
  const services = useServices();
  return useQuery({
    queryKey: ['accountDatabase', account.uid],
    async queryFn({ client }) {
      const accountDatabase = await openWithProfile(services, account);
      closeOnQueryRemoval(client, accountDatabase);
      return accountDatabase;
    },
    staleTime: Infinity,
    structuralSharing: false,
  });
}
