import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sql-js';

import { createLocalStore, type LocalStore } from '@/src/lib/database/local-store';
import { migrateDatabase } from '@/src/lib/database/migrate-database';
import { statementLogger } from '@/src/lib/database/table-tracker';
import { OWNER_ID } from '@/test/builders/patient-builder';
import { openSqlJsDatabase } from '@/test/fakes/sql-js';

/** The production schema and migrations on an in-memory SQLite database. */
export async function createMemoryStore(ownerId = OWNER_ID): Promise<LocalStore> {
  const database = drizzle(await openSqlJsDatabase(), { logger: statementLogger });
  await migrateDatabase(database);
  return createLocalStore({ database, ownerId, createId: randomUUID });
}

/** Makes every write fail, as a full disk does. */
export function setStoreReadOnly(store: LocalStore, isReadOnly: boolean): void {
  store.database.run(sql.raw(`PRAGMA query_only = ${isReadOnly}`));
}
