import { readFileSync } from 'node:fs';

import { drizzle } from 'drizzle-orm/sql-js';
import { z } from 'zod';

import type { Database } from '@/src/lib/database/database-driver';
import { migrateDatabase } from '@/src/lib/database/migrate-database';
import { getPreference } from '@/src/lib/database/preferences';
import { RECORD_TABLES } from '@/src/lib/database/record-tables';
import { type RecordType, SYNCED_RECORD_TYPES } from '@/src/lib/database/record-types';
import { tombstones } from '@/src/lib/database/tables';
import { listInProgressSessions, listTrials } from '@/src/modules/sessions/sessions-repository';
import { listDueEntries } from '@/src/modules/sync/outbox-repository';
import { RECORD_SCHEMAS } from '@/src/modules/sync/record-schemas';
import { reportChunkSchema } from '@/src/records/report';
import { resultSchema } from '@/src/records/result';
import { trialSchema } from '@/src/records/trial';
import { refSetPreference } from '@/src/shared/store/clinic-preferences';
import { openSqlJsDatabase } from '@/test/fakes/sql-js';

const STORED_RECORD_SCHEMAS: Record<RecordType, z.ZodType> = {
  ...RECORD_SCHEMAS,
  trial: trialSchema,
  sessionResults: z.object({ id: z.string(), results: z.array(resultSchema) }),
  reportChunk: reportChunkSchema,
};

// scripts/database-fixture wrote each file. Never regenerate one: add a migration instead.
describe.each(['1.0.0'])('a database written by version %s', (version) => {
  let database: Database;

  beforeAll(async () => {
    database = drizzle(
      await openSqlJsDatabase(readFileSync(`test/fixtures/database-${version}.sqlite`)),
    );
    await migrateDatabase(database);
  });

  it.each(Object.keys(STORED_RECORD_SCHEMAS) as RecordType[])(
    'keeps its %s records valid',
    (recordType) => {
      const rows = database.select().from(RECORD_TABLES[recordType].table).all();
      const rowsSchema = z.array(z.object({ record: STORED_RECORD_SCHEMAS[recordType] })).min(1);

      expect(rowsSchema.safeParse(rows).error).toBeUndefined();
    },
  );

  it('keeps a record of each synced type queued for upload', () => {
    const entries = listDueEntries(database, Date.now(), 100);

    expect(new Set(entries.map(({ recordType }) => recordType))).toEqual(
      new Set(SYNCED_RECORD_TYPES),
    );
  });

  it('keeps its in-progress session with the undecided trial', () => {
    const [{ id }] = listInProgressSessions(database);

    expect(listTrials(database, id)).toMatchObject([
      { accepted: null, fev1L: expect.closeTo(2.8), fvcL: expect.closeTo(3.5) },
    ]);
  });

  it('keeps the tombstone of a deleted patient', () => {
    expect(database.select().from(tombstones).all()).toEqual([
      { recordType: 'patient', recordId: 'deleted-patient' },
    ]);
  });

  it('keeps its reference set preference', () => {
    expect(getPreference(database, refSetPreference)).toBe('ERS');
  });
});
