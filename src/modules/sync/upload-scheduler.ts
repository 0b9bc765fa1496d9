import { logError } from '@/src/lib/error-log/error-log';
import { getBackoffDelayMs } from '@/src/modules/sync/backoff';
import { findNextAttemptMs, resetBackoff } from '@/src/modules/sync/outbox-repository';
import type { SyncClient } from '@/src/modules/sync/sync-client';
import { uploadOutbox } from '@/src/modules/sync/upload-outbox';

/** Uploads now, after each save and when a backoff ends, until the client is aborted. */
export function startUploads(client: SyncClient): void {
  const { store, signal } = client;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isUploading = false;
  let isFirstRun = true;
  let storeFailureCount = 0;

  function scheduleUpload(delayMs: number): void {
    clearTimeout(timer);
    if (!signal.aborted) timer = setTimeout(runUpload, Math.max(0, delayMs));
  }

  async function runUpload(): Promise<void> {
    isUploading = true;
    try {
      if (isFirstRun) store.runSilentTransaction(resetBackoff);
      isFirstRun = false;
      const nextAttemptMs = findNextAttemptMs(store.database);
      if (nextAttemptMs !== null) {
        if (nextAttemptMs <= Date.now()) await uploadOutbox(client);
        scheduleUpload(nextAttemptMs - Date.now());
      }
      storeFailureCount = 0;
    } catch (error) {
      if (!signal.aborted) logError('sync.outbox', error);
      // The store could not record the outcome, as on a full disk, so the entries are still queued.
      storeFailureCount += 1;
      scheduleUpload(getBackoffDelayMs(storeFailureCount));
    }
    isUploading = false;
  }

  const unsubscribe = store.subscribe((changedTables) => {
    // Restoring a deleted patient releases the entries of their records.
    const mayHaveDueEntry = changedTables.has('outbox') || changedTables.has('deleted_patients');
    if (mayHaveDueEntry && !isUploading) scheduleUpload(0);
  });
  signal.addEventListener('abort', () => {
    unsubscribe();
    clearTimeout(timer);
  });
  scheduleUpload(0);
}
