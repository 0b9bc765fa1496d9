import { eq } from 'drizzle-orm';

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
