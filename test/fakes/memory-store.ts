import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/sql-js';

import { createLocalStore, type LocalStore } from '@/src/lib/database/local-store';
import { migrateDatabase } from '@/src/lib/database/migrate-database';
import { statementLogger } from '@/src/lib/database/table-tracker';
import { OWNER_ID } from '@/test/builders/patient-builder';
import { openSqlJsDatabase } from '@/test/fakes/sql-js';

let migratedFile: Promise<Uint8Array> | undefined;

async function createMigratedFile(): Promise<Uint8Array> {
  const client = await openSqlJsDatabase();
  await migrateDatabase(drizzle(client));
  return client.export();
}

/** An in-memory SQLite database. The production migrations run once, and each store is a copy. */
export async function createMemoryStore(ownerId = OWNER_ID): Promise<LocalStore> {
  migratedFile ??= createMigratedFile();
  const client = await openSqlJsDatabase(await migratedFile);
  const database = drizzle(client, { logger: statementLogger });
  return createLocalStore({ database, ownerId, createId: randomUUID });
}

/** Makes every write fail, as a full disk does. */
export function setStoreReadOnly(store: LocalStore, isReadOnly: boolean): void {
  store.database.run(sql.raw(`PRAGMA query_only = ${isReadOnly}`));
}
