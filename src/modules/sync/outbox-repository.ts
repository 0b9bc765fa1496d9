import { and, count, eq, gt, inArray, lte, min, not, type SQL } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { findOutboxEntry, type OutboxEntry } from '@/src/lib/database/outbox-entries';
import { findRecord } from '@/src/lib/database/record-rows';
import {
  SYNCED_RECORD_TYPES,
  type OutboxKey,
  type SyncedRecordType,
} from '@/src/lib/database/record-types';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { outbox } from '@/src/lib/database/tables';
import { listPairedSessionIds } from '@/src/modules/sessions/session-pairs';
import { getBackoffDelayMs } from '@/src/modules/sync/backoff';
import {
  buildUploadableCondition,
  isEntryHeld,
  LOCAL_ONLY_CODE,
} from '@/src/modules/sync/outbox-conditions';

export type SyncState = 'local' | 'synced' | 'error';

export type OutboxSummary = {
  /** The changes that upload as soon as the server accepts them, failed ones included. */
  waitingCount: number;
  failedCount: number;
  /** The sessions that the server lacks or holds an older copy of, unfinished ones included. */
  unsyncedSessionCount: number;
};

/** The upload conditions are slow to compile and run after every save, so only these are queried. */
function listQueuedTypes(database: Database): SyncedRecordType[] {
  const rows = database.selectDistinct({ recordType: outbox.recordType }).from(outbox).all();
  return SYNCED_RECORD_TYPES.filter((recordType) =>
    rows.some((row) => row.recordType === recordType),
  );
}

/** Returns at most maxCount entries, parents before their children. */
export function listDueEntries(database: Database, nowMs: number, maxCount: number): OutboxEntry[] {
  return listQueuedTypes(database)
    .flatMap((recordType) =>
      database
        .select()
        .from(outbox)
        .where(and(lte(outbox.nextAttemptAtMs, nowMs), buildUploadableCondition(recordType)))
        .orderBy(outbox.revision)
        .limit(maxCount)
        .all(),
    )
    .slice(0, maxCount);
}

/** Returns null when there is nothing to upload. */
export function findNextAttemptMs(database: Database): number | null {
  const attemptTimesMs = listQueuedTypes(database).flatMap((recordType) => {
    const query = database.select({ nextAttemptMs: min(outbox.nextAttemptAtMs) }).from(outbox);
    return query.where(buildUploadableCondition(recordType)).get()?.nextAttemptMs ?? [];
  });
  return attemptTimesMs.length > 0 ? Math.min(...attemptTimesMs) : null;
}

/** False once the record has been edited again, deleted or acknowledged. */
export function isCurrentEntry(database: Database, entry: OutboxEntry): boolean {
  return findOutboxEntry(database, entry)?.revision === entry.revision;
}

export function deleteEntries(writer: RecordWriter, entries: OutboxEntry[]): void {
  const revisions = entries.map(({ revision }) => revision);
  writer.database.delete(outbox).where(inArray(outbox.revision, revisions)).run();
}

export function updateEntryValues(writer: RecordWriter, entry: OutboxEntry): void {
  const { revision, baseFields, sentFields } = entry;
  writer.database
    .update(outbox)
    .set({ baseFields, sentFields })
    .where(eq(outbox.revision, revision))
    .run();
}

export function markEntryFailed(writer: RecordWriter, entry: OutboxEntry, errorCode: string): void {
  const attemptCount = entry.attemptCount + 1;
  writer.database
    .update(outbox)
    .set({ attemptCount, errorCode, nextAttemptAtMs: Date.now() + getBackoffDelayMs(attemptCount) })
    .where(eq(outbox.revision, entry.revision))
    .run();
}

export function resetBackoff(writer: RecordWriter): void {
  writer.database
    .update(outbox)
    .set({ nextAttemptAtMs: 0 })
    .where(gt(outbox.nextAttemptAtMs, 0))
    .run();
}

/** For a session of a bronchodilator test, returns the keys of the test and both sessions. */
function listLinkedKeys(database: Database, key: OutboxKey): OutboxKey[] {
  const session =
    key.recordType === 'session' ? findRecord(database, 'session', key.recordId) : null;
  if (!session?.bdPairId) return [key];
  const sessionKeys = listPairedSessionIds(database, session).map((recordId) => ({
    ...key,
    recordId,
  }));
  return [...sessionKeys, { recordType: 'bdTest', recordId: session.bdPairId }];
}

export function getSyncState(database: Database, key: OutboxKey): SyncState {
  const entries = listLinkedKeys(database, key).flatMap(
    (linkedKey) => findOutboxEntry(database, linkedKey) ?? [],
  );
  if (entries.length === 0) return 'synced';
  const hasFailed = entries.some(({ errorCode }) => errorCode && errorCode !== LOCAL_ONLY_CODE);
  return hasFailed ? 'error' : 'local';
}

function countEntries(database: Database, ...conditions: SQL[]): number {
  const [{ entryCount }] = database
    .select({ entryCount: count() })
    .from(outbox)
    .where(and(...conditions))
    .all();
  return entryCount;
}

export function getOutboxSummary(database: Database): OutboxSummary {
  return {
    waitingCount: countEntries(database, not(isEntryHeld)),
    failedCount: countEntries(database, gt(outbox.attemptCount, 0), not(isEntryHeld)),
    unsyncedSessionCount: countEntries(
      database,
      eq(outbox.recordType, 'session'),
      eq(outbox.operation, 'save'),
    ),
  };
}
