import { SYNCED_RECORD_TYPES } from '@/src/lib/database/record-types';
import { getBackoffDelayMs } from '@/src/modules/sync/backoff';
import { listenForChanges, pullChanges } from '@/src/modules/sync/pull-changes';
import { isRestoredPreference } from '@/src/modules/sync/pull-cursor';
import type { SyncClient } from '@/src/modules/sync/sync-client';

export type PullState = 'pulling' | 'listening' | 'failed';

/** Pulls each record type and then listens to it. After any error it starts again with backoff. */
export function startPulls(client: SyncClient, onStateChange: (state: PullState) => void): void {
  let currentAttempt: AbortController;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function failAttempt(attempt: AbortController): void {
    if (attempt.signal.aborted) return;
    attempt.abort();
    failureCount += 1;
    timer = setTimeout(runAttempt, getBackoffDelayMs(failureCount));
    onStateChange('failed');
  }

  async function runAttempt(): Promise<void> {
    const attempt = new AbortController();
    const attemptClient = { ...client, signal: attempt.signal };
    currentAttempt = attempt;
    try {
      for (const recordType of SYNCED_RECORD_TYPES) {
        await pullChanges(attemptClient, recordType);
        listenForChanges(attemptClient, recordType, () => failAttempt(attempt));
      }
      client.store.runTransaction((writer) => writer.savePreference(isRestoredPreference, true));
      failureCount = 0;
      onStateChange('listening');
    } catch {
      failAttempt(attempt);
    }
  }

  client.signal.addEventListener('abort', () => {
    currentAttempt.abort();
    clearTimeout(timer);
  });
  void runAttempt();
}
