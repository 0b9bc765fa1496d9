import { getCountFromServer } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import { buildOwnedQuery, type Account } from '@/panel/src/data/account';
import type {
  ExportFilter,
  ExportPage,
  ExportRequest,
  ExportTable,
  ExportTables,
} from '@/src/records/export';
import { COLLECTIONS } from '@/src/records/server-documents';

type FetchOptions = { signal: AbortSignal; onProgress: (fraction: number) => void };

/** The sort is stable, so the trials of a session stay together and in order. */
function joinTables(tables: ExportTable[]): ExportTable {
  const [{ columns }] = tables;
  const timeIndex = columns.indexOf('started_at');
  const rows = tables
    .flatMap((table) => table.rows)
    .map((row) => ({ row, startedAtMs: Date.parse(String(row[timeIndex])) }))
    .sort((left, right) => left.startedAtMs - right.startedAtMs)
    .map(({ row }) => row);
  return { columns, rows };
}

/** Resolves only with every page. Rejects if a page fails or signal is aborted. */
export async function fetchExport(
  account: Account,
  filter: ExportFilter,
  { signal, onProgress }: FetchOptions,
): Promise<ExportTables> {
  const fetchPage = httpsCallable<ExportRequest, ExportPage>(account.functions, 'exportSessions');
  const sessionQuery = buildOwnedQuery(account, COLLECTIONS.session);
  const totalCount = (await getCountFromServer(sessionQuery)).data().count;
  const pages: ExportPage[] = [];
  let scannedCount = 0;
  let cursor: ExportRequest['cursor'] = null;
  do {
    signal.throwIfAborted();
    const page: ExportPage = (await fetchPage({ ...filter, cursor })).data;
    pages.push(page);
    scannedCount += page.scannedCount;
    onProgress(scannedCount / Math.max(scannedCount, totalCount, 1));
    cursor = page.nextCursor;
  } while (cursor !== null);
  return {
    sessions: joinTables(pages.map((page) => page.sessions)),
    trials: joinTables(pages.map((page) => page.trials)),
    malformedCount: pages.reduce((sum, page) => sum + page.malformedCount, 0),
  };
}
