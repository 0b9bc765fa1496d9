import type { SyncedRecordType } from '@/src/lib/database/record-types';
import { getSyncState, type SyncState } from '@/src/modules/sync/outbox-repository';
import { useLocalQuery } from '@/src/shared/store/use-local-query';

/** A record is `synced` once the server has acknowledged its latest change. */
export function useSyncState(recordType: SyncedRecordType, recordId: string): SyncState {
  return useLocalQuery(getSyncState, { recordType, recordId });
}
