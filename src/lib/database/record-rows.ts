import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { definePreparedQuery } from '@/src/lib/database/prepared-query';
import { RECORD_TABLES } from '@/src/lib/database/record-tables';
import type { RecordType, StoredRecords } from '@/src/lib/database/record-types';

export type RecordKey = { recordType: RecordType; recordId: string };

const getRecordQueries = definePreparedQuery((database) =>
  Object.fromEntries(
    Object.entries(RECORD_TABLES).map(([recordType, { table }]) => [
      recordType,
      database
        .select({ record: table.record })
        .from(table)
        .where(eq(table.id, sql.placeholder('recordId')))
        .prepare(),
    ]),
  ),
);

export function findRecord<Type extends RecordType>(
  database: Database,
  recordType: Type,
  recordId: string,
): StoredRecords[Type] | null {
  const row = getRecordQueries(database)[recordType].get({ recordId });
  return row ? (row.record as StoredRecords[Type]) : null;
}

export function getRecord<Type extends RecordType>(
  database: Database,
  recordType: Type,
  recordId: string,
): StoredRecords[Type] {
  const record = findRecord(database, recordType, recordId);
  if (record === null) throw new Error(`No ${recordType} record has recordId "${recordId}"`);
  return record;
}

export function upsertRecordRow<Type extends RecordType>(
  database: Database,
  recordType: Type,
  record: StoredRecords[Type],
): void {
  const { table, getColumns } = RECORD_TABLES[recordType];
  const columns = getColumns?.(record);
  database
    .insert(table)
    .values({ id: record.id, ...columns, record })
    // Referring to the inserted value serialises record only once.
    .onConflictDoUpdate({ target: table.id, set: { ...columns, record: sql`excluded.record` } })
    .run();
}
