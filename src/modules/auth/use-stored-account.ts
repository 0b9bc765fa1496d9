import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';

import {
  readStoredAccount,
  removeStoredAccount,
  saveStoredAccount,
  type StoredAccount,
} from '@/src/modules/auth/stored-account';
import { useServices } from '@/src/shared/services/services';

const QUERY_KEY = ['storedAccount'];

type AccountActions = {
  openAccount: (account: StoredAccount) => Promise<void>;
  /** Keeps the account's database, with any unsynced tests, on the phone. */
  signOutAccount: () => Promise<void>;
};

export function useStoredAccount(): UseQueryResult<StoredAccount | null> {
  const { secureStorage } = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readStoredAccount(secureStorage),
    staleTime: Infinity,
  });
}

export function useAccountActions(): AccountActions {
  const { firebase, secureStorage } = useServices();
  const queryClient = useQueryClient();

  return {
    async openAccount(account) {
      await saveStoredAccount(secureStorage, account);
      queryClient.setQueryData(QUERY_KEY, account);
    },
    async signOutAccount() {
      await removeStoredAccount(secureStorage);
      queryClient.setQueryData(QUERY_KEY, null);
      // Last, because it waits for Firebase Auth to initialise, which a stalled network delays.
      await signOut(firebase.auth);
    },
  };
}
