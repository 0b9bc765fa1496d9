import { desc, eq, sql } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import { findPriorDose } from '@/src/clinical/bronchodilator/withholding';
import { createEmptySession } from '@/src/clinical/session/create-session';
import { evaluateSession } from '@/src/clinical/session/evaluate-session';
import type { Database } from '@/src/lib/database/database-driver';
import { definePreparedQuery } from '@/src/lib/database/prepared-query';
import { findRecord, getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { sessions, trials } from '@/src/lib/database/tables';
import {
  listPatientBdTests,
  listPatientSessions,
} from '@/src/modules/sessions/patient-tests-repository';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import type { Trial } from '@/src/records/trial';
import { getRefSet } from '@/src/shared/store/account-settings';

type NewSessionFields = Pick<Session, 'id' | 'patientId' | 'type' | 'location'> & Partial<Session>;

const getTrialsQuery = definePreparedQuery((database) =>
  database
    .select({ record: trials.record })
    .from(trials)
    .where(eq(trials.sessionId, sql.placeholder('sessionId')))
    .orderBy(trials.index)
    .prepare(),
);

export function listTrials(database: Database, sessionId: string): Trial[] {
  return getTrialsQuery(database)
    .all({ sessionId })
    .map((row) => row.record);
}

export function listInProgressSessions(database: Database): Session[] {
  return database
    .select({ record: sessions.record })
    .from(sessions)
    .where(eq(sessions.status, 'in_progress'))
    .orderBy(desc(sessions.startedAt))
    .all()
    .map((row) => row.record);
}

/** Returns null until the session has ended and its trials and results are on this phone. */
export function findSessionDetails(database: Database, sessionId: string): SessionDetails | null {
  const session = findRecord(database, 'session', sessionId);
  const sessionResults = findRecord(database, 'sessionResults', sessionId);
  if (session === null || sessionResults === null) return null;
  return { session, results: sessionResults.results, trials: listTrials(database, sessionId) };
}

/** Starts a session now, with the patient's current demographics and the selected reference set. */
export function insertSession(writer: RecordWriter, fields: NewSessionFields): Session {
  const emptySession = createEmptySession(getRecord(writer.database, 'patient', fields.patientId), {
    refSet: getRefSet(writer.database),
    startedAt: new Date().toISOString(),
    ...fields,
  });
  const priorDose = findPriorDose(
    listPatientBdTests(writer.database, fields.patientId),
    emptySession,
  );
  const session = { ...emptySession, priorDose };
  writer.saveRecord('session', session);
  return session;
}

export function saveSessionChanges(
  writer: RecordWriter,
  sessionId: string,
  changes: Partial<Session>,
): void {
  writer.updateRecord('session', sessionId, { ...changes, updatedAt: new Date().toISOString() });
}

/** Updates priorDose from since onwards, after a dose was recorded, corrected or moved. */
export function refreshPriorDoses(writer: RecordWriter, patientId: string, since: string): void {
  const bdTests = listPatientBdTests(writer.database, patientId);
  for (const session of listPatientSessions(writer.database, patientId, since)) {
    const priorDose = findPriorDose(bdTests, session);
    if (!isEqual(priorDose, session.priorDose))
      saveSessionChanges(writer, session.id, { priorDose });
  }
}

/** Calculates and stores the results. An abandoned session keeps its trials and results too. */
export function closeSession(
  writer: RecordWriter,
  sessionId: string,
  status: Exclude<Session['status'], 'in_progress'>,
): SessionDetails {
  const { database } = writer;
  const details = evaluateSession(
    { ...getRecord(database, 'session', sessionId), status, updatedAt: new Date().toISOString() },
    listTrials(database, sessionId),
  );
  writer.saveRecord('session', details.session);
  writer.saveRecord('sessionResults', { id: sessionId, results: details.results });
  return details;
}
