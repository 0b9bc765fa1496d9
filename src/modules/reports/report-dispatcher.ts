import type { LocalStore } from '@/src/lib/database/local-store';
import { logError } from '@/src/lib/error-log/error-log';
import type { NetworkMonitor } from '@/src/lib/network/network-monitor';
import { listUploadedQueuedReports } from '@/src/modules/reports/reports-repository';

const REPEAT_DELAY_MS = 30_000;

type DispatcherOptions = {
  store: LocalStore;
  network: NetworkMonitor;
  sendReport: (request: { reportId: string }) => Promise<unknown>;
};

/**
 * Calls sendReport for each queued report once it is uploaded, and again for as long as it stays
 * queued. The call is idempotent, and its outcome arrives through sync. Returns the stop function.
 */
export function startReportDispatcher({
  store,
  network,
  sendReport,
}: DispatcherOptions): () => void {
  const repeatTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function dispatchReports(): void {
    if (!network.isOnline()) return;
    for (const { id: reportId, requestedAt } of listUploadedQueuedReports(store.database)) {
      const requestKey = `${reportId} ${requestedAt}`;
      if (repeatTimers.has(requestKey)) continue;
      const timer = setTimeout(() => {
        repeatTimers.delete(requestKey);
        dispatchReports();
      }, REPEAT_DELAY_MS);
      repeatTimers.set(requestKey, timer);
      // After a failed call the report is still queued, so the timer repeats the call.
      sendReport({ reportId }).catch((error) => logError('reports.send', error));
    }
  }

  const unsubscribeNetwork = network.subscribe(dispatchReports);
  const unsubscribeStore = store.subscribe((changedTables) => {
    if (changedTables.has('outbox') || changedTables.has('reports')) dispatchReports();
  });
  dispatchReports();

  return () => {
    unsubscribeNetwork();
    unsubscribeStore();
    repeatTimers.forEach((timer) => clearTimeout(timer));
  };
}
