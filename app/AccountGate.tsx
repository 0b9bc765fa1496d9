import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { AuthNavigator } from '@/app/AuthNavigator';
import { DeletionProgressScreen } from '@/src/modules/account-deletion/screens/DeletionProgressScreen';
import { RemoteDeletionScreen } from '@/src/modules/account-deletion/screens/RemoteDeletionScreen';
import {
  usePendingDeletions,
  useRemoteDeletionWatch,
} from '@/src/modules/account-deletion/use-pending-deletions';
import { AccountContext } from '@/src/modules/auth/account-context';
import { MissingDatabaseKeyError } from '@/src/modules/auth/account-database';
import { DatabaseRecoveryActions } from '@/src/modules/auth/components/DatabaseRecoveryActions';
import { createDatabaseOwner, type DatabaseOwner } from '@/src/modules/auth/database-owner';
import { StorageErrorScreen } from '@/src/modules/auth/screens/StorageErrorScreen';
import type { StoredAccount } from '@/src/modules/auth/stored-account';
import { useAccountDatabase } from '@/src/modules/auth/use-account-database';
import { useStoredAccount } from '@/src/modules/auth/use-stored-account';
import { useServices } from '@/src/shared/services/services';
import { StoreContext } from '@/src/shared/store/store-context';
import { LoadingState } from '@/src/shared/ui/LoadingState';

function DatabaseGate({
  account,
  databaseOwner,
  children,
}: PropsWithChildren<{ account: StoredAccount; databaseOwner: DatabaseOwner }>): ReactElement {
  const { store, error, retryOpen } = useAccountDatabase(databaseOwner, account);

  if (error) {
    return (
      <StorageErrorScreen
        isKeyMissing={error instanceof MissingDatabaseKeyError}
        onRetry={retryOpen}
      >
        <DatabaseRecoveryActions uid={account.uid} onReset={retryOpen} />
      </StorageErrorScreen>
    );
  }
  if (!store) return <LoadingState />;
  return (
    <AccountContext value={account}>
      <StoreContext value={store}>{children}</StoreContext>
    </AccountContext>
  );
}

/** Renders children once a clinician is signed in and their database is open. */
export function AccountGate({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [databaseOwner] = useState(() => createDatabaseOwner(services));
  const accountQuery = useStoredAccount();
  const deletionsQuery = usePendingDeletions();
  const [isDeletionDismissed, setIsDeletionDismissed] = useState(false);
  const account = accountQuery.data;
  const deletion = deletionsQuery.data?.find(({ uid, isRemote }) =>
    account ? uid === account.uid : isRemote || !isDeletionDismissed,
  );
  useRemoteDeletionWatch(deletionsQuery.isSuccess && !deletion ? account : undefined);

  async function reloadStorage(): Promise<void> {
    // accountQuery is refetched first, so that an erased account cannot open a new database.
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

  if (deletion) {
    const DeletionScreen = deletion.isRemote ? RemoteDeletionScreen : DeletionProgressScreen;
    return (
      <DeletionScreen
        deletion={deletion}
        databaseOwner={databaseOwner}
        onContinue={dismissDeletion}
      />
    );
  }
  if (!account) return <AuthNavigator />;
  return (
    <DatabaseGate key={account.uid} account={account} databaseOwner={databaseOwner}>
      {children}
    </DatabaseGate>
  );
}
