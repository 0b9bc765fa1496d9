import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import {
  addPendingDeletion,
  listPendingDeletions,
  type PendingDeletion,
} from '@/src/modules/account-deletion/pending-deletions';
import { watchRemoteDeletion } from '@/src/modules/account-deletion/watch-remote-deletion';
import { useAccount } from '@/src/modules/auth/account-context';
import type { StoredAccount } from '@/src/modules/auth/stored-account';
import { useServices } from '@/src/shared/services/services';
import { useIsOnline } from '@/src/shared/services/use-is-online';

const QUERY_KEY = ['pendingDeletions'];

export function usePendingDeletions(): UseQueryResult<PendingDeletion[]> {
  const { secureStorage } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => listPendingDeletions(secureStorage),
    staleTime: Infinity,
  });
}

/** The returned function only stores the request. AccountGate then closes the database. */
export function useRequestDeletion(): () => Promise<void> {
  const { secureStorage } = useServices();
  const { uid, email } = useAccount();
  const queryClient = useQueryClient();
  return async () => {
    await addPendingDeletion(secureStorage, { uid, email, createdAt: new Date().toISOString() });
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  };
}

/** Adds a deletion by another device to usePendingDeletions. An undefined account disables it. */
export function useRemoteDeletionWatch(account: StoredAccount | null | undefined): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (account === undefined || !isOnline) return;
    const { checkAccounts, stopWatch } = watchRemoteDeletion(services, account, () =>
      queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void checkAccounts();
    });
    return () => {
      subscription.remove();
      stopWatch();
    };
  }, [services, account, isOnline, queryClient]);
}
