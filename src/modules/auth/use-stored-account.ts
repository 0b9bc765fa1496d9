import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { signOut } from 'firebase/auth';

import { isReinstalled } from '@/src/modules/auth/account-database';
import { addSignedOutAccount } from '@/src/modules/auth/signed-out-accounts';
import {
  readStoredAccount,
  removeStoredAccount,
  saveStoredAccount,
  type StoredAccount,
} from '@/src/modules/auth/stored-account';
import { useServices, type Services } from '@/src/shared/services/services';

const QUERY_KEY = ['storedAccount'];

type AccountActions = {
  openAccount: (account: StoredAccount) => Promise<void>;
  /** Keeps the account's database, with any unsynced tests, on the phone. */
  signOutAccount: () => Promise<void>;
};

/** Ignores the account of an earlier installation, which would restore patients without a password. */
async function readSignedInAccount(services: Services): Promise<StoredAccount | null> {
  const account = await readStoredAccount(services.secureStorage);
  if (account === null || (await isReinstalled(services, account.uid))) return null;
  return account;
}

export function useStoredAccount(): UseQueryResult<StoredAccount | null> {
  const services = useServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readSignedInAccount(services),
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
      const account = await readStoredAccount(secureStorage);
      if (account) await addSignedOutAccount(secureStorage, account);
      await removeStoredAccount(secureStorage);
      queryClient.setQueryData(QUERY_KEY, null);
      // Runs last, because it waits for Firebase Auth to initialise, which a stalled network delays.
      await signOut(firebase.auth);
    },
  };
}
