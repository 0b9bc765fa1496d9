import { getTableName, sql } from 'drizzle-orm';
import type { ZodType } from 'zod';

import type { Database } from '@/src/lib/database/database-driver';
import { migrateDatabase } from '@/src/lib/database/migrate-database';
import { findRecord } from '@/src/lib/database/record-rows';
import { RECORD_SCHEMAS } from '@/src/lib/database/record-schemas';
import { RECORD_TABLES } from '@/src/lib/database/record-tables';
import { SYNCED_RECORD_TYPES, type RecordType } from '@/src/lib/database/record-types';
import { bdTests, outbox, patients } from '@/src/lib/database/tables';
import { listInProgressSessions, listTrials } from '@/src/modules/sessions/sessions-repository';
import { getPullStartMs } from '@/src/modules/sync/pull-cursor';
import { resultSchema } from '@/src/records/result';
import { COLLECTIONS, isTombstone, SUBCOLLECTIONS } from '@/src/records/server-documents';
import {
  openFixtureDatabase,
  openFixtureStore,
  readServerFixture,
  RELEASED_VERSIONS,
} from '@/test/fixtures/release-fixtures';

const RECORD_TYPES = Object.keys(RECORD_TABLES) as RecordType[];

/** The values that are calculated from other fields of their document. */
const DERIVED_VALUE_PATH =
  /^\.(sortKey|patientIdKey|searchPrefix|syncState)|previousDemographics\.ageYears$/;

function getDocumentSchema(path: string): ZodType {
  const collections = Object.entries({ ...COLLECTIONS, ...SUBCOLLECTIONS });
  const [recordType] = collections.find(([, id]) => id === path.split('/').at(-2))!;
  return recordType === 'result' ? resultSchema : RECORD_SCHEMAS[recordType as RecordType];
}

function listLeaves(value: unknown, path = ''): [string, unknown][] {
  if (typeof value !== 'object' || value === null) return [[path, value]];
  return Object.entries(value).flatMap(([key, child]) => listLeaves(child, `${path}.${key}`));
}

/** A value must stay at its path or, when a transform has removed that path, move to a new one. */
function listLostValues(stored: unknown, upgraded: unknown) {
  const storedLeaves = new Map(listLeaves(stored));
  const upgradedLeaves = new Map(listLeaves(upgraded));
  const movedValues = [...upgradedLeaves]
    .filter(([path]) => !storedLeaves.has(path))
    .map(([, value]) => value);
  return [...storedLeaves].filter(([path, value]) => {
    if (upgradedLeaves.has(path)) return upgradedLeaves.get(path) !== value;
    return value !== null && !movedValues.includes(value) && !DERIVED_VALUE_PATH.test(path);
  });
}

/** Also reads a database that lacks the current tables and columns. */
function listRecords(database: Database, recordType: RecordType) {
  const { table } = RECORD_TABLES[recordType];
  const tableRows = database.all(
    sql`select 1 from sqlite_master where name = ${getTableName(table)}`,
  );
  if (tableRows.length === 0) return [];
  const rows = database.select({ record: table.record }).from(table).orderBy(table.id).all();
  return rows.map(({ record }) => record);
}

function listOutboxKeys(database: Database) {
  const { recordType, recordId, operation } = outbox;
  return database.select({ recordType, recordId, operation }).from(outbox).all();
}

describe.each(RELEASED_VERSIONS)('the server documents of version %s', (version) => {
  const documents = readServerFixture(version).filter(({ data }) => !isTombstone(data));

  it('parse without losing a value', () => {
    for (const { path, data } of documents) {
      const { data: upgraded, error } = getDocumentSchema(path).safeParse(data);

      expect([path, error?.issues ?? listLostValues(data, upgraded)]).toEqual([path, []]);
    }
  });

  it('are unchanged by a second parse', () => {
    for (const { path, data } of documents) {
      const schema = getDocumentSchema(path);
      const upgraded = schema.parse(data);

      expect(schema.parse(upgraded)).toEqual(upgraded);
    }
  });
});

describe.each(
  RELEASED_VERSIONS.flatMap((version) =>
    (['offline-phone', 'synced-phone'] as const).map((name) => ({ version, name })),
  ),
)('the $name database of version $version', ({ version, name }) => {
  let original: Database;
  let upgraded: Database;

  beforeAll(async () => {
    original = await openFixtureDatabase(version, name);
    upgraded = (await openFixtureStore(version, name)).database;
  });

  it('stores every record in the current format', () => {
    for (const recordType of RECORD_TYPES) {
      const records = listRecords(upgraded, recordType);

      expect(records).toEqual(RECORD_SCHEMAS[recordType].array().parse(records));
    }
  });

  it('keeps every stored value', () => {
    const lostValues = RECORD_TYPES.flatMap((recordType) =>
      listLostValues(listRecords(original, recordType), listRecords(upgraded, recordType)),
    );

    expect(lostValues).toEqual([]);
  });

  it('has the current derived columns', () => {
    for (const { table, getColumns } of Object.values(RECORD_TABLES)) {
      for (const row of upgraded.select().from(table).all()) {
        const columns = Object.entries(getColumns?.(row.record as never) ?? {});

        expect(row).toMatchObject(
          Object.fromEntries(columns.filter(([, value]) => value !== undefined)),
        );
      }
    }
  });

  it('keeps its outbox entries', () => {
    expect(listOutboxKeys(upgraded)).toEqual(expect.arrayContaining(listOutboxKeys(original)));
  });
});

describe('upgrading a database of version 1.0.0', () => {
  it('keeps an in-progress session with its undecided trial', async () => {
    const { database } = await openFixtureStore('1.0.0', 'offline-phone');

    const [{ id }] = listInProgressSessions(database);

    expect(listTrials(database, id)).toMatchObject([
      { accepted: null, fev1L: expect.closeTo(2.8), fvcL: expect.closeTo(3.5) },
    ]);
  });

  it('moves the reference set and the PDF header to the clinician record', async () => {
    const { database, ownerId } = await openFixtureStore('1.0.0', 'synced-phone');

    expect(findRecord(database, 'clinician', ownerId)).toMatchObject({
      refSet: 'ERS',
      clinicianName: 'Dr Ewa Lis',
      logoUri: 'data:image/png;base64,iVBORw0KGgo=',
    });
  });

  it('marks an open bronchodilator test as started on this phone', async () => {
    const database = await openFixtureDatabase('1.0.0', 'synced-phone');
    database.run(
      sql`update bd_tests set closedAt = null, record = json_set(record, '$.closedAt', null)`,
    );

    await migrateDatabase(database);

    expect(database.select().from(bdTests).all()).toMatchObject([{ isStartedHere: true }]);
  });

  it('restarts the pull of every record type from timestamp 0', async () => {
    const store = await openFixtureStore('1.0.0', 'synced-phone');

    const startTimesMs = SYNCED_RECORD_TYPES.map((recordType) => getPullStartMs(store, recordType));

    expect(new Set(startTimesMs)).toEqual(new Set([0]));
  });

  it('rebuilds the derived columns of more rows than one page holds', async () => {
    const database = await openFixtureDatabase('1.0.0', 'synced-phone');
    for (let index = 0; index < 250; index += 1) {
      const id = `copy-${index}`;
      database.run(sql`insert into patients select ${id}, 'stale', 'stale', 'stale', null,
        json_set(record, '$.id', ${id}) from patients where id = 'patient-1'`);
    }

    await migrateDatabase(database);

    expect(database.selectDistinct({ key: patients.patientIdKey }).from(patients).all()).toEqual([
      { key: '40217' },
    ]);
  });

  it('leaves a record that fails its schema unchanged', async () => {
    const database = await openFixtureDatabase('1.0.0', 'synced-phone');
    database.run(sql`update patients set record = json_set(record, '$.heightCm', 999)`);

    await migrateDatabase(database);

    expect(findRecord(database, 'patient', 'patient-1')).toMatchObject({ heightCm: 999 });
  });
});
