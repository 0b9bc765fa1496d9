import { and, count, eq, gt, inArray } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/src/lib/database/database-driver';
import type { Preference } from '@/src/lib/database/preferences';
import { outbox, patients, sessions, tombstones } from '@/src/lib/database/tables';
import type { Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';

const MAX_LISTED_DUPLICATE_COUNT = 50;

/** The server documents that failed their schema and were skipped. */
export const malformedPathsPreference: Preference<string[]> = {
  key: 'malformedPaths',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** The unsynced sessions whose patient was deleted on another device. */
export function listOrphanedSessions(database: Database): Session[] {
  const deletedPatientIds = database
    .select({ id: tombstones.recordId })
    .from(tombstones)
    .where(eq(tombstones.recordType, 'patient'));
  return database
    .select({ record: sessions.record })
    .from(outbox)
    .innerJoin(sessions, eq(sessions.id, outbox.recordId))
    .where(and(eq(outbox.recordType, 'session'), inArray(sessions.patientId, deletedPatientIds)))
    .orderBy(sessions.startedAt)
    .all()
    .map((row) => row.record);
}

/** The patients who share an ID number, which two offline devices can both have registered. */
export function listDuplicatePatients(database: Database): Patient[] {
  const duplicateKeys = database
    .select({ patientIdKey: patients.patientIdKey })
    .from(patients)
    .groupBy(patients.patientIdKey)
    .having(gt(count(), 1));
  return database
    .select({ record: patients.record })
    .from(patients)
    .where(inArray(patients.patientIdKey, duplicateKeys))
    .orderBy(patients.patientIdKey)
    .limit(MAX_LISTED_DUPLICATE_COUNT)
    .all()
    .map((row) => row.record);
}
