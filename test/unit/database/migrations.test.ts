import { readFileSync } from 'node:fs';

import { drizzle } from 'drizzle-orm/sql-js';

import type { Database } from '@/src/lib/database/database-driver';
import { migrateDatabase } from '@/src/lib/database/migrate-database';
import { getRecord } from '@/src/lib/database/record-rows';
import { sessions } from '@/src/lib/database/tables';
import { findSessionDetails } from '@/src/modules/sessions/sessions-repository';
import { listDueEntries } from '@/src/modules/sync/outbox-repository';
import { RECORD_SCHEMAS } from '@/src/modules/sync/record-schemas';
import { openSqlJsDatabase } from '@/test/fakes/sql-js';

// The fixture holds one unsynced record of each type. Never regenerate it: add a migration instead.
describe('a database written by version 1.0.0', () => {
  let database: Database;

  beforeAll(async () => {
    database = drizzle(
      await openSqlJsDatabase(readFileSync('test/fixtures/database-1.0.0.sqlite')),
    );
    await migrateDatabase(database);
  });

  it('keeps its session readable', () => {
    const [{ id }] = database.select().from(sessions).all();

    expect(findSessionDetails(database, id)?.trials).toMatchObject([{ fev1L: 2.8, fvcL: 3.5 }]);
  });

  it('keeps its nine queued records valid for upload', () => {
    const validEntries = listDueEntries(database, Date.now(), 20).filter(
      ({ recordType, recordId }) =>
        RECORD_SCHEMAS[recordType].safeParse(getRecord(database, recordType, recordId)).success,
    );

    expect(validEntries).toHaveLength(9);
  });
});
