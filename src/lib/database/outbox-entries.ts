import { and, eq, type SQL } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import type { RecordKey } from '@/src/lib/database/record-rows';
import type { OutboxKey, SyncedRecordType } from '@/src/lib/database/record-types';
import { outbox } from '@/src/lib/database/tables';

export type OutboxEntry = typeof outbox.$inferSelect;

function matchKey({ recordType, recordId }: RecordKey): SQL | undefined {
  return and(eq(outbox.recordType, recordType as SyncedRecordType), eq(outbox.recordId, recordId));
}

export function findOutboxEntry(database: Database, key: RecordKey): OutboxEntry | null {
  return database.select().from(outbox).where(matchKey(key)).get() ?? null;
}

export function deleteOutboxEntry(database: Database, key: RecordKey): void {
  database.delete(outbox).where(matchKey(key)).run();
}

/** Replaces any earlier entry of the record with a new revision, which keeps its changedFields. */
export function addOutboxEntry(
  database: Database,
  key: OutboxKey,
  operation: OutboxEntry['operation'],
  changedFields: readonly string[] = [],
): void {
  const earlierFields = findOutboxEntry(database, key)?.changedFields ?? [];
  deleteOutboxEntry(database, key);
  database
    .insert(outbox)
    .values({
      ...key,
      operation,
      changedFields: [...new Set([...earlierFields, ...changedFields])],
    })
    .run();
}
