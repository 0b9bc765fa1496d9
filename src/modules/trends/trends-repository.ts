import { and, eq, gte, not, type SQL } from 'drizzle-orm';

import {
  compareWithEarlierTests,
  type ParameterChange,
  type TestHistory,
} from '@/src/clinical/trend/compare-tests';
import type { Database } from '@/src/lib/database/database-driver';
import { findRecord } from '@/src/lib/database/record-rows';
import { sessions } from '@/src/lib/database/tables';
import type { Session } from '@/src/records/session';
import { getRefSet } from '@/src/shared/store/account-settings';

const isSupervised = eq(sessions.isSupervised, true);

function listCompletedSessions(
  database: Database,
  patientId: string,
  ...conditions: SQL[]
): Session[] {
  return database
    .select({ record: sessions.record })
    .from(sessions)
    .where(and(eq(sessions.status, 'completed'), eq(sessions.patientId, patientId), ...conditions))
    .all()
    .map((row) => row.record);
}

export function listHomeSessions(
  database: Database,
  patientId: string,
  periodStart: string,
): Session[] {
  return listCompletedSessions(
    database,
    patientId,
    not(isSupervised),
    gte(sessions.startedAt, periodStart),
  );
}

/** Omits home tests, which are numerous and never compared. */
export function readTestHistory(database: Database, patientId: string): TestHistory {
  return {
    sessions: listCompletedSessions(database, patientId, isSupervised),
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
