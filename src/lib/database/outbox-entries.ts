import { and, eq, type SQL } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import type { RecordKey } from '@/src/lib/database/record-rows';
import type { OutboxKey, SyncedRecordType } from '@/src/lib/database/record-types';
import { outbox } from '@/src/lib/database/tables';
import { omitFields, type FieldValues } from '@/src/records/field-values';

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

/** Stores entry as a new revision, which the acknowledgement of an earlier upload does not remove. */
export function replaceOutboxEntry(database: Database, entry: typeof outbox.$inferInsert): void {
  deleteOutboxEntry(database, entry);
  database
    .insert(outbox)
    .values({ ...entry, revision: undefined })
    .run();
}

/** previousValues has the value of each edited field before this edit. */
export function queueSave(database: Database, key: OutboxKey, previousValues: FieldValues): void {
  const { changedFields = [], baseFields, sentFields } = findOutboxEntry(database, key) ?? {};
  const addedBaseFields = omitFields(previousValues, changedFields);
  replaceOutboxEntry(database, {
    ...key,
    operation: 'save',
    changedFields: [...changedFields, ...Object.keys(addedBaseFields)],
    baseFields: { ...baseFields, ...addedBaseFields },
    sentFields,
  });
}
