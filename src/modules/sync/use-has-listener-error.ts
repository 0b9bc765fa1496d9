import { useSyncEngine } from '@/src/modules/sync/SyncProvider';

/** True from a failed pull or listener until every listener has been subscribed again. */
export function useHasListenerError(): boolean {
  return useSyncEngine().pullState === 'failed';
}
