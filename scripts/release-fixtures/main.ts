// Freezes the stored formats of this version in test/fixtures/<version>/. Run it once for each
// release: npx tsx scripts/release-fixtures/main.ts
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';

import { drizzle } from 'drizzle-orm/sql-js';
import { migrate } from 'drizzle-orm/sql-js/migrator';

import { version } from '@/package.json';
import { storeOfflineRecords } from '@/scripts/release-fixtures/offline-phone';
import { listServerDocuments } from '@/scripts/release-fixtures/server-documents';
import { buildServerRecords } from '@/scripts/release-fixtures/server-records';
import { storeSyncedRecords } from '@/scripts/release-fixtures/synced-phone';
import { createLocalStore, type LocalStore } from '@/src/lib/database/local-store';
import { OWNER_ID } from '@/test/builders/patient-builder';
import { openSqlJsDatabase } from '@/test/fakes/sql-js';

async function buildDatabaseFile(fillStore: (store: LocalStore) => void): Promise<Uint8Array> {
  const sqlJsDatabase = await openSqlJsDatabase();
  const database = drizzle(sqlJsDatabase);
  migrate(database, { migrationsFolder: 'src/lib/database/migrations' });
  fillStore(createLocalStore({ database, ownerId: OWNER_ID, createId: randomUUID }));
  return sqlJsDatabase.export();
}

async function writeFixtures(): Promise<void> {
  const serverRecords = buildServerRecords();
  const files = {
    'server.jsonl': listServerDocuments(serverRecords)
      .map((document) => `${JSON.stringify(document)}\n`)
      .join(''),
    'synced-phone.sqlite': await buildDatabaseFile((store) =>
      storeSyncedRecords(store, serverRecords),
    ),
    'offline-phone.sqlite': await buildDatabaseFile((store) =>
      store.runTransaction(storeOfflineRecords),
    ),
  };
  const outputDirectory = `test/fixtures/${version}`;
  // Throws if outputDirectory exists: the fixtures of a released version must never change.
  mkdirSync(outputDirectory);
  for (const [fileName, content] of Object.entries(files)) {
    writeFileSync(`${outputDirectory}/${fileName}`, content);
  }
}

void writeFixtures();
