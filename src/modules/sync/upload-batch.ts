import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import type { OutboxEntry } from '@/src/lib/database/outbox-entries';
import { reportChunks, trials } from '@/src/lib/database/tables';
import { listDueEntries } from '@/src/modules/sync/outbox-repository';

/** The rules allow 20 look-ups in a commit: two for each entry and two for the account. */
export const MAX_BATCH_ENTRY_COUNT = 9;

/** Encoding a batch blocks the JavaScript thread for a time that grows with its size. */
const MAX_BATCH_BYTE_COUNT = 200_000;
const BASE_TIMEOUT_MS = 20_000;
/** Allows for a weak mobile signal and for Firestore's encoding, which triples an array's size. */
const SLOWEST_UPLOAD_BYTES_PER_MS = 10;

export type UploadBatch = { entries: OutboxEntry[]; timeoutMs: number };

/** The stored size of the trials or PDF chunks that are uploaded with entry. */
function getPayloadByteCount(database: Database, { recordType, recordId }: OutboxEntry): number {
  if (recordType !== 'session' && recordType !== 'report') return 0;
  const parentColumn = recordType === 'session' ? trials.sessionId : reportChunks.reportId;
  const [{ byteCount }] = database
    .select({ byteCount: sql<number>`total(length(record))` })
    .from(parentColumn.table)
    .where(eq(parentColumn, recordId))
    .all();
  return byteCount;
}

/** Returns null when no entry is due. An entry above MAX_BATCH_BYTE_COUNT forms its own batch. */
export function findNextBatch(
  database: Database,
  nowMs: number,
  maxEntryCount: number,
): UploadBatch | null {
  const entries: OutboxEntry[] = [];
  let byteCount = 0;
  for (const entry of listDueEntries(database, nowMs, maxEntryCount)) {
    const entryByteCount = getPayloadByteCount(database, entry);
    if (entries.length > 0 && byteCount + entryByteCount > MAX_BATCH_BYTE_COUNT) break;
    entries.push(entry);
    byteCount += entryByteCount;
  }
  if (entries.length === 0) return null;
  return { entries, timeoutMs: BASE_TIMEOUT_MS + byteCount / SLOWEST_UPLOAD_BYTES_PER_MS };
}
