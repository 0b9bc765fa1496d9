import { and, desc, eq, gte, sql } from 'drizzle-orm';

import { isBdTestInProgress } from '@/src/clinical/bronchodilator/wait';
import type { Database } from '@/src/lib/database/database-driver';
import { definePreparedQuery } from '@/src/lib/database/prepared-query';
import { bdTests, sessions } from '@/src/lib/database/tables';
import type { BdTest } from '@/src/records/bd-test';
import type { Session } from '@/src/records/session';

/** Newest first. since is the earliest startedAt to include. */
export function listPatientSessions(database: Database, patientId: string, since = ''): Session[] {
  return database
    .select({ record: sessions.record })
    .from(sessions)
    .where(and(eq(sessions.patientId, patientId), gte(sessions.startedAt, since)))
    .orderBy(desc(sessions.startedAt))
    .all()
    .map((row) => row.record);
}

const getPatientBdTestsQuery = definePreparedQuery((database) =>
  database
    .select({ record: bdTests.record })
    .from(bdTests)
    .where(eq(bdTests.patientId, sql.placeholder('patientId')))
    .prepare(),
);

export function listPatientBdTests(database: Database, patientId: string): BdTest[] {
  return getPatientBdTestsQuery(database)
    .all({ patientId })
    .map((row) => row.record);
}

/** The patient's open, unexpired bronchodilator test, on whichever phone it was started. */
export function findBdTestInProgress(
  database: Database,
  patientId: string,
  now: Date,
): BdTest | null {
  return (
    listPatientBdTests(database, patientId).find((bdTest) => isBdTestInProgress(bdTest, now)) ??
    null
  );
}
