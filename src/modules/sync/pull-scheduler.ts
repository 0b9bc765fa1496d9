import { SYNCED_RECORD_TYPES, type SyncedRecordType } from '@/src/lib/database/record-types';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { logError } from '@/src/lib/error-log/error-log';
import { getBackoffDelayMs } from '@/src/modules/sync/backoff';
import { eraseDeletedPatients } from '@/src/modules/sync/orphans-repository';
import { listenForChanges, pullChanges } from '@/src/modules/sync/pull-changes';
import { isRestoredPreference, lastSyncedAtPreference } from '@/src/modules/sync/pull-cursor';
import { throwIfAborted, type SyncClient } from '@/src/modules/sync/sync-client';

export type PullState = 'pulling' | 'listening' | 'failed';

function saveSyncTime(writer: RecordWriter): void {
  writer.savePreference(isRestoredPreference, true);
  writer.savePreference(lastSyncedAtPreference, new Date().toISOString());
}

/** A listener reports no error for a lost connection. It falls back to the cache and reconnects. */
async function pullAndListen(
  client: SyncClient,
  onStateChange: (state: PullState) => void,
  onError: (error: unknown) => void,
): Promise<void> {
  const connectedTypes = new Set<SyncedRecordType>();

  function updateConnection(recordType: SyncedRecordType, isConnected: boolean): void {
    throwIfAborted(client);
    if (isConnected) connectedTypes.add(recordType);
    else if (connectedTypes.delete(recordType)) onStateChange('failed');
    if (connectedTypes.size < SYNCED_RECORD_TYPES.length) return;
    client.store.runTransaction(saveSyncTime);
    onStateChange('listening');
  }

  for (const recordType of SYNCED_RECORD_TYPES) {
    await pullChanges(client, recordType);
    listenForChanges(client, recordType, {
      onApplied: (isConnected) => updateConnection(recordType, isConnected),
      onError,
    });
  }
  client.store.runSilentTransaction((writer) => eraseDeletedPatients(writer.database));
}

/** Pulls each record type and then listens to it. After any error it starts again with backoff. */
export function startPulls(client: SyncClient, onStateChange: (state: PullState) => void): void {
  let currentAttempt: AbortController;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function reportState(state: PullState): void {
    if (state === 'listening') failureCount = 0;
    onStateChange(state);
  }

  function runAttempt(): void {
    const attempt = new AbortController();
    currentAttempt = attempt;

    function failAttempt(error: unknown): void {
      if (attempt.signal.aborted) return;
      logError('sync.pull', error);
      attempt.abort();
      failureCount += 1;
      timer = setTimeout(runAttempt, getBackoffDelayMs(failureCount));
      reportState('failed');
    }

    pullAndListen({ ...client, signal: attempt.signal }, reportState, failAttempt).catch(
      failAttempt,
    );
  }

  client.signal.addEventListener('abort', () => {
    currentAttempt.abort();
    clearTimeout(timer);
  });
  runAttempt();
}
