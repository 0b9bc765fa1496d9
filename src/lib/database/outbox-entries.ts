import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { definePreparedQuery } from '@/src/lib/database/prepared-query';
import type { RecordKey } from '@/src/lib/database/record-rows';
import type { OutboxKey } from '@/src/lib/database/record-types';
import { outbox } from '@/src/lib/database/tables';
import { omitFields, type FieldValues } from '@/src/records/field-values';

export type OutboxEntry = typeof outbox.$inferSelect;

const getEntryQueries = definePreparedQuery((database) => {
  const hasKey = and(
    eq(outbox.recordType, sql.placeholder('recordType')),
    eq(outbox.recordId, sql.placeholder('recordId')),
  );
  return {
    select: database.select().from(outbox).where(hasKey).prepare(),
    delete: database.delete(outbox).where(hasKey).prepare(),
  };
});

export function findOutboxEntry(database: Database, key: RecordKey): OutboxEntry | null {
  return getEntryQueries(database).select.get(key) ?? null;
}

export function deleteOutboxEntry(database: Database, key: RecordKey): void {
  getEntryQueries(database).delete.run(key);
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
