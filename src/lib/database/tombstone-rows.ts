import { and, eq } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import type { OutboxKey } from '@/src/lib/database/record-types';
import { tombstones } from '@/src/lib/database/tables';

export function insertTombstone(database: Database, key: OutboxKey): void {
  database.insert(tombstones).values(key).onConflictDoNothing().run();
}

export function hasTombstone(database: Database, { recordType, recordId }: OutboxKey): boolean {
  const row = database
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.recordType, recordType), eq(tombstones.recordId, recordId)))
    .get();
  return row !== undefined;
}
