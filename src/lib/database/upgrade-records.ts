import { gt, sql } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import type { Database } from '@/src/lib/database/database-driver';
import { upsertRecordRow } from '@/src/lib/database/record-rows';
import { RECORD_SCHEMAS } from '@/src/lib/database/record-schemas';
import { RECORD_TABLES } from '@/src/lib/database/record-tables';
import type { RecordType } from '@/src/lib/database/record-types';

/** Increase this in each release that changes a record schema or the value of a derived column. */
export const RECORD_FORMAT_VERSION = 2;

const PAGE_SIZE = 100;

type RecordRow = { id: string; record: unknown } & Record<string, unknown>;

/** A record that fails its schema stays as it is, so that it cannot keep the database closed. */
function upgradeRow<Type extends RecordType>(
  database: Database,
  recordType: Type,
  row: RecordRow,
): void {
  const record = RECORD_SCHEMAS[recordType].safeParse(row.record).data;
  if (record === undefined) return;
  const upgradedRow = { ...row, ...RECORD_TABLES[recordType].getColumns?.(record), record };
  if (!isEqual(upgradedRow, row)) upsertRecordRow(database, recordType, record);
}

async function upgradeTable(database: Database, recordType: RecordType): Promise<void> {
  const { table } = RECORD_TABLES[recordType];
  let lastId = '';
  for (;;) {
    const pageQuery = database.select().from(table).where(gt(table.id, lastId)).orderBy(table.id);
    const rows = pageQuery.limit(PAGE_SIZE).all() as RecordRow[];
    database.transaction(() => rows.forEach((row) => upgradeRow(database, recordType, row)));
    if (rows.length < PAGE_SIZE) return;
    lastId = rows[PAGE_SIZE - 1].id;
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

/**
 * Parses every record with its current schema and rebuilds the derived columns, once for each
 * RECORD_FORMAT_VERSION. It queues no upload. An interrupted run repeats at the next launch.
 */
export async function upgradeRecords(database: Database): Promise<void> {
  const [[storedVersion]] = database.values<[number]>(sql`PRAGMA user_version`);
  if (storedVersion >= RECORD_FORMAT_VERSION) return;
  for (const recordType of Object.keys(RECORD_TABLES) as RecordType[]) {
    await upgradeTable(database, recordType);
  }
  database.run(sql.raw(`PRAGMA user_version = ${RECORD_FORMAT_VERSION}`));
}
