import { getCountFromServer, orderBy, where } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import { buildOwnedQuery, type Account } from '@/panel/src/data/account';
import type { ExportFilter, ExportPage, ExportRequest, ExportTables } from '@/src/records/export';
import { COLLECTIONS } from '@/src/records/server-documents';

export type ExportProgress = { scannedCount: number; totalCount: number };

type FetchOptions = { signal: AbortSignal; onProgress: (progress: ExportProgress) => void };

async function countSessionsInRange(
  account: Account,
  { startedFrom, startedUntil }: ExportFilter,
): Promise<number> {
  const query = buildOwnedQuery(
    account,
    COLLECTIONS.session,
    ...(startedFrom ? [where('startedAt', '>=', startedFrom)] : []),
    ...(startedUntil ? [where('startedAt', '<=', startedUntil)] : []),
    orderBy('startedAt', 'desc'),
  );
  return (await getCountFromServer(query)).data().count;
}

function joinPages(pages: ExportPage[]): ExportTables {
  const [{ sessions, trials }] = pages;
  return {
    sessions: { ...sessions, rows: pages.flatMap((page) => page.sessions.rows) },
    trials: { ...trials, rows: pages.flatMap((page) => page.trials.rows) },
    malformedCount: pages.reduce((sum, page) => sum + page.malformedCount, 0),
  };
}

/** Resolves only with every page. Rejects if a page fails or signal is aborted. */
export async function fetchExport(
  account: Account,
  filter: ExportFilter,
  { signal, onProgress }: FetchOptions,
): Promise<ExportTables> {
  const fetchPage = httpsCallable<ExportRequest, ExportPage>(account.functions, 'exportSessions');
  const totalCount = await countSessionsInRange(account, filter);
  const pages: ExportPage[] = [];
  let scannedCount = 0;
  let cursor: ExportRequest['cursor'] = null;
  do {
    signal.throwIfAborted();
    onProgress({ scannedCount, totalCount });
    const page: ExportPage = (await fetchPage({ ...filter, cursor })).data;
    pages.push(page);
    scannedCount += page.scannedCount;
    cursor = page.nextCursor;
  } while (cursor !== null);
  return joinPages(pages);
}
