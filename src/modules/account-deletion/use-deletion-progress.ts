import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { eraseLocalData } from '@/src/modules/account-deletion/erase-local-data';
import type { PendingDeletion } from '@/src/modules/account-deletion/pending-deletions';
import { sendDeletionRequest } from '@/src/modules/account-deletion/send-deletion-request';
import type { DatabaseOwner } from '@/src/modules/auth/database-owner';
import { useServices } from '@/src/shared/services/services';
import { useIsOnline } from '@/src/shared/services/use-is-online';

export type DeletionStatus =
  'erasing' | 'eraseFailed' | 'offline' | 'sending' | 'sendFailed' | 'needsSignIn' | 'sent';

type DeletionProgress = { status: DeletionStatus; retryErase: () => void };

export type DeletionScreenProps = {
  deletion: PendingDeletion;
  databaseOwner: DatabaseOwner;
  onContinue: () => void;
};

export function useLocalErasure(uid: string, databaseOwner: DatabaseOwner): UseQueryResult<null> {
  const services = useServices();
  return useQuery({
    queryKey: ['eraseLocalData', uid],
    async queryFn() {
      await databaseOwner.closeStore();
      await eraseLocalData(services, uid);
      return null;
    },
    staleTime: Infinity,
  });
}

/** Erases the account's local data, then sends its request until the server acknowledges it. */
export function useDeletionProgress(
  deletion: PendingDeletion,
  databaseOwner: DatabaseOwner,
): DeletionProgress {
  const services = useServices();
  const isOnline = useIsOnline();
  const erase = useLocalErasure(deletion.uid, databaseOwner);
  const send = useQuery({
    queryKey: ['sendDeletionRequest', deletion.uid],
    queryFn: () => sendDeletionRequest(services, deletion),
    enabled: erase.isSuccess && isOnline,
    retry: true,
    staleTime: Infinity,
  });

  function getStatus(): DeletionStatus {
    if (!erase.isSuccess) return erase.isError ? 'eraseFailed' : 'erasing';
    if (send.isSuccess) return send.data;
    if (!isOnline) return 'offline';
    return send.failureCount > 0 ? 'sendFailed' : 'sending';
  }

  return { status: getStatus(), retryErase: () => void erase.refetch() };
}
