import { useQuery } from '@tanstack/react-query';

import { eraseLocalData } from '@/src/modules/account-deletion/erase-local-data';
import type { PendingDeletion } from '@/src/modules/account-deletion/pending-deletions';
import { sendDeletionRequest } from '@/src/modules/account-deletion/send-deletion-request';
import { useServices } from '@/src/shared/services/services';
import { useIsOnline } from '@/src/shared/services/use-is-online';

export type DeletionStatus =
  'erasing' | 'eraseFailed' | 'offline' | 'sending' | 'sendFailed' | 'needsSignIn' | 'sent';

type DeletionProgress = { status: DeletionStatus; retryErase: () => void };

/** Erases the account's local data, then sends its request until the server acknowledges it. */
export function useDeletionProgress(deletion: PendingDeletion): DeletionProgress {
  const services = useServices();
  const isOnline = useIsOnline();
  const erase = useQuery({
    queryKey: ['eraseLocalData', deletion.uid],
    queryFn: () => eraseLocalData(services, deletion.uid).then(() => null),
    // The database starts to close as this hook mounts, and an open one cannot be deleted.
    retry: 2,
    staleTime: Infinity,
  });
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
