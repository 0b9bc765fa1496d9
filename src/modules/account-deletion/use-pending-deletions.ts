import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import {
  addPendingDeletion,
  listPendingDeletions,
  type PendingDeletion,
} from '@/src/modules/account-deletion/pending-deletions';
import { useAccount } from '@/src/modules/auth/account-context';
import { useServices } from '@/src/shared/services/services';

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
