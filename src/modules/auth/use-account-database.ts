import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { findRecord } from '@/src/lib/database/record-rows';
import { openAccountDatabase, type AccountDatabase } from '@/src/modules/auth/account-database';
import type { StoredAccount } from '@/src/modules/auth/stored-account';
import { useServices, type Services } from '@/src/shared/services/services';

async function openWithProfile(
  services: Services,
  { uid, signUpProfile }: StoredAccount,
): Promise<AccountDatabase> {
  const accountDatabase = await openAccountDatabase(services, uid);
  const { store } = accountDatabase;
  if (signUpProfile && findRecord(store.database, 'clinician', uid) === null) {
    store.runTransaction((writer) => writer.saveRecord('clinician', signUpProfile));
  }
  return accountDatabase;
}

/** Opens the database of account, and closes it when the calling component unmounts. */
export function useAccountDatabase(account: StoredAccount): UseQueryResult<AccountDatabase> {
  const services = useServices();
  const query = useQuery({
    queryKey: ['accountDatabase', account.uid],
    queryFn: () => openWithProfile(services, account),
    staleTime: Infinity,
    structuralSharing: false,
  });

  const accountDatabase = query.data;
  useEffect(() => () => void accountDatabase?.close(), [accountDatabase]);

  return query;
}
