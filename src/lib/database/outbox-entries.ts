import { and, eq } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import type { RecordKey } from '@/src/lib/database/record-rows';
import type { OutboxKey, SyncedRecordType } from '@/src/lib/database/record-types';
import { outbox } from '@/src/lib/database/tables';

export type OutboxEntry = typeof outbox.$inferSelect;

export function deleteOutboxEntry(database: Database, { recordType, recordId }: RecordKey): void {
  database
    .delete(outbox)
    .where(
      and(eq(outbox.recordType, recordType as SyncedRecordType), eq(outbox.recordId, recordId)),
    )
    .run();
}

/** Replaces any earlier entry of the record with a new revision. */
export function addOutboxEntry(
  database: Database,
  key: OutboxKey,
  operation: OutboxEntry['operation'],
): void {
  deleteOutboxEntry(database, key);
  database
    .insert(outbox)
    .values({ ...key, operation })
    .run();
}
