import { skipToken, useQuery } from '@tanstack/react-query';

import { downloadSession } from '@/src/modules/sync/download-session';
import { useSyncEngine } from '@/src/modules/sync/SyncProvider';
import { useServices } from '@/src/shared/services/services';
import { useIsOnline } from '@/src/shared/services/use-is-online';
import { useStore } from '@/src/shared/store/store-context';
import { useRecord } from '@/src/shared/store/use-local-query';

type SessionDownload = { status: 'ready' | 'loading' | 'offline' | 'error'; retry: () => void };

/** Downloads the trials and results of an ended session if this phone lacks them. */
export function useSessionDownload(sessionId: string | null | undefined): SessionDownload {
  const store = useStore();
  const { firestore } = useServices().firebase;
  const isOnline = useIsOnline();
  const { authState } = useSyncEngine();
  const session = useRecord('session', sessionId);
  const results = useRecord('sessionResults', sessionId);
  const lacksDetails = session !== null && session.status !== 'in_progress' && results === null;
  const canDownload = lacksDetails && isOnline && authState === 'signedIn';

  const download = useQuery({
    queryKey: ['sessionDownload', sessionId, canDownload],
    queryFn: canDownload
      ? ({ signal }) => downloadSession({ store, firestore, signal }, session.id).then(() => null)
      : skipToken,
  });

  function getStatus(): SessionDownload['status'] {
    if (!lacksDetails) return 'ready';
    if (!isOnline) return 'offline';
    return download.isError || authState === 'signedOut' ? 'error' : 'loading';
  }

  function retry(): void {
    if (canDownload) void download.refetch();
  }

  return { status: getStatus(), retry };
}
