import type { PropsWithChildren, ReactElement } from 'react';

import { AuthNavigator } from '@/app/AuthNavigator';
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
  const { data: account, status, refetch } = useStoredAccount();

  if (status === 'pending') return <LoadingState />;
  if (status === 'error') return <StorageErrorScreen onRetry={refetch} />;
  if (account === null) return <AuthNavigator />;
  return <DatabaseGate account={account}>{children}</DatabaseGate>;
}
