import { getOutboxSummary, type OutboxSummary } from '@/src/modules/sync/outbox-repository';
import { useSyncEngine } from '@/src/modules/sync/SyncProvider';
import { useIsOnline } from '@/src/shared/services/use-is-online';
import { useLocalQuery } from '@/src/shared/store/use-local-query';

export type OverallStatus =
  | 'offline'
  | 'signedOut'
  | 'uploadFailed'
  | 'pullFailed'
  | 'waiting'
  | 'pulling'
  | 'unfinished'
  | 'synced';

/** The state of the whole account. status is the most urgent condition that applies. */
export function useSyncSummary(): OutboxSummary & { status: OverallStatus } {
  const isOnline = useIsOnline();
  const { authState, pullState } = useSyncEngine();
  const summary = useLocalQuery(getOutboxSummary);

  function getStatus(): OverallStatus {
    if (!isOnline) return 'offline';
    if (authState === 'signedOut') return 'signedOut';
    if (summary.failedCount > 0) return 'uploadFailed';
    if (pullState === 'failed') return 'pullFailed';
    if (summary.waitingCount > 0) return 'waiting';
    if (pullState !== 'listening') return 'pulling';
    return summary.unsyncedSessionCount > 0 ? 'unfinished' : 'synced';
  }

  return { ...summary, status: getStatus() };
}
