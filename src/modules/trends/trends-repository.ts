import { and, eq, gte, sql } from 'drizzle-orm';

import {
  compareWithEarlierTests,
  type ParameterChange,
  type TestHistory,
} from '@/src/clinical/trend/compare-tests';
import type { Database } from '@/src/lib/database/database-driver';
import { definePreparedQuery } from '@/src/lib/database/prepared-query';
import { findRecord } from '@/src/lib/database/record-rows';
import { sessions } from '@/src/lib/database/tables';
import type { Session } from '@/src/records/session';
import { getRefSet } from '@/src/shared/store/account-settings';

const getCompletedSessionsQuery = definePreparedQuery((database) =>
  database
    .select({ record: sessions.record })
    .from(sessions)
    .where(
      and(
        eq(sessions.status, 'completed'),
        eq(sessions.patientId, sql.placeholder('patientId')),
        eq(sessions.isSupervised, sql.placeholder('isSupervised')),
        gte(sessions.startedAt, sql.placeholder('since')),
      ),
    )
    .prepare(),
);

export function listHomeSessions(
  database: Database,
  patientId: string,
  periodStart: string,
): Session[] {
  return getCompletedSessionsQuery(database)
    .all({ patientId, isSupervised: 0, since: periodStart })
    .map((row) => row.record);
}

/** Omits home tests, which are numerous and never compared. */
export function readTestHistory(database: Database, patientId: string): TestHistory {
  return {
    sessions: getCompletedSessionsQuery(database)
      .all({ patientId, isSupervised: 1, since: '' })
      .map((row) => row.record),
    diagnoses: findRecord(database, 'patient', patientId)?.diagnoses ?? [],
    refSet: getRefSet(database),
  };
}

/** testSessions are those of one test: a single session, or a pre and a post session. */
export function readChanges(
  database: Database,
  testSessions: readonly Session[],
): ParameterChange[] {
  return compareWithEarlierTests(
    testSessions,
    readTestHistory(database, testSessions[0].patientId),
  );
}
