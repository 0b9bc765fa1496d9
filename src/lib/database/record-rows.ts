import { eq, type SQL } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { RECORD_TABLES } from '@/src/lib/database/record-tables';
import type { RecordType, StoredRecords } from '@/src/lib/database/record-types';

export type RecordKey = { recordType: RecordType; recordId: string };

export function findRecord<Type extends RecordType>(
  database: Database,
  recordType: Type,
  recordId: string,
): StoredRecords[Type] | null {
  const { table } = RECORD_TABLES[recordType];
  const row = database
    .select({ record: table.record })
    .from(table)
    .where(eq(table.id, recordId))
    .get();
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
  const columns = { ...getColumns?.(record), record };
  database
    .insert(table)
    .values({ id: record.id, ...columns })
    .onConflictDoUpdate({ target: table.id, set: columns })
    .run();
}

function listRecordIds(database: Database, recordType: RecordType, condition: SQL): string[] {
  const { table } = RECORD_TABLES[recordType];
  const rows = database.select({ id: table.id }).from(table).where(condition).all();
  return rows.map((row) => row.id as string);
}

export function listChildKeys(database: Database, key: RecordKey): RecordKey[] {
  const { children = [] } = RECORD_TABLES[key.recordType];
  return children.flatMap(({ recordType, parentColumn }) => {
    const recordIds = listRecordIds(database, recordType, eq(parentColumn, key.recordId));
    return recordIds.map((recordId) => ({ recordType, recordId }));
  });
}

/** Returns key and the keys of all its descendants. */
export function listRecordTree(database: Database, key: RecordKey): RecordKey[] {
  const childKeys = listChildKeys(database, key);
  return [key, ...childKeys.flatMap((childKey) => listRecordTree(database, childKey))];
}

export function deleteRecordRow(database: Database, { recordType, recordId }: RecordKey): void {
  const { table } = RECORD_TABLES[recordType];
  database.delete(table).where(eq(table.id, recordId)).run();
}
