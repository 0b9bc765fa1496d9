import { count, eq, gt } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/src/lib/database/database-driver';
import type { Preference } from '@/src/lib/database/preferences';
import type { SyncNotice } from '@/src/lib/database/sync-notices';
import { patients, syncNotices } from '@/src/lib/database/tables';
import type { Patient } from '@/src/records/patient';

const MAX_LISTED_COUNT = 25;

/** The server documents that failed their schema and were skipped. */
export const malformedPathsPreference: Preference<string[]> = {
  key: 'malformedPaths',
  schema: z.array(z.string()),
  defaultValue: [],
};

export function listSyncNotices(database: Database): SyncNotice[] {
  return database.select().from(syncNotices).orderBy(syncNotices.id).limit(MAX_LISTED_COUNT).all();
}

/** Each pair shares an ID number, which two offline devices can both have registered. */
export function listDuplicatePairs(database: Database): [Patient, Patient][] {
  const duplicateKeys = database
    .select({ patientIdKey: patients.patientIdKey })
    .from(patients)
    .groupBy(patients.patientIdKey)
    .having(gt(count(), 1))
    .limit(MAX_LISTED_COUNT)
    .all();
  return duplicateKeys.map(({ patientIdKey }) => {
    const [first, second] = listPatientsByIdKey(database, patientIdKey);
    return [first, second];
  });
}

export function listPatientsByIdKey(database: Database, patientIdKey: string): Patient[] {
  return database
    .select({ record: patients.record })
    .from(patients)
    .where(eq(patients.patientIdKey, patientIdKey))
    .orderBy(patients.id)
    .all()
    .map((row) => row.record);
}
