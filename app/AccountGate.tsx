import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { AuthNavigator } from '@/app/AuthNavigator';
import { DeletionProgressScreen } from '@/src/modules/account-deletion/screens/DeletionProgressScreen';
import { usePendingDeletions } from '@/src/modules/account-deletion/use-pending-deletions';
import { AccountContext } from '@/src/modules/auth/account-context';
import { MissingDatabaseKeyError } from '@/src/modules/auth/account-database';
import { DatabaseRecoveryActions } from '@/src/modules/auth/components/DatabaseRecoveryActions';
import { StorageErrorScreen } from '@/src/modules/auth/screens/StorageErrorScreen';
import type { StoredAccount } from '@/src/modules/auth/stored-account';
import { useAccountDatabase } from '@/src/modules/auth/use-account-database';
import { useStoredAccount } from '@/src/modules/auth/use-stored-account';
import { StoreContext } from '@/src/shared/store/store-context';
import { LoadingState } from '@/src/shared/ui/LoadingState';

function DatabaseGate({
  account,
  children,
}: PropsWithChildren<{ account: StoredAccount }>): ReactElement {
  const { data, status, error, refetch } = useAccountDatabase(account);

  if (status === 'pending') return <LoadingState />;
  if (status === 'error') {
    return (
      <StorageErrorScreen isKeyMissing={error instanceof MissingDatabaseKeyError} onRetry={refetch}>
        <DatabaseRecoveryActions uid={account.uid} onReset={refetch} />
      </StorageErrorScreen>
    );
  }
  return (
    <AccountContext value={account}>
      <StoreContext value={data.store}>{children}</StoreContext>
    </AccountContext>
  );
}

/** Renders children once a clinician is signed in and their database is open. */
export function AccountGate({ children }: PropsWithChildren): ReactElement {
  const accountQuery = useStoredAccount();
  const deletionsQuery = usePendingDeletions();
  const [isDeletionDismissed, setIsDeletionDismissed] = useState(false);

  async function reloadStorage(): Promise<void> {
    // In this order, or an erased account would open again without its deletion request.
    await accountQuery.refetch();
    await deletionsQuery.refetch();
  }

  function dismissDeletion(): void {
    setIsDeletionDismissed(true);
    void reloadStorage();
  }

  if (accountQuery.isError || deletionsQuery.isError)
    return <StorageErrorScreen onRetry={reloadStorage} />;
  if (accountQuery.isPending || deletionsQuery.isPending) return <LoadingState />;

  const account = accountQuery.data;
  const deletion = deletionsQuery.data.find(({ uid }) =>
    account ? uid === account.uid : !isDeletionDismissed,
  );
  if (deletion) return <DeletionProgressScreen deletion={deletion} onContinue={dismissDeletion} />;
  if (account === null) return <AuthNavigator />;
  return <DatabaseGate account={account}>{children}</DatabaseGate>;
}
