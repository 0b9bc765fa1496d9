import { desc, eq } from 'drizzle-orm';

import { correctSession } from '@/src/clinical/session/correct-session';
import type { Database } from '@/src/lib/database/database-driver';
import { findRecord, getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { sessions } from '@/src/lib/database/tables';
import { withdrawQueuedReports } from '@/src/modules/reports/reports-repository';
import {
  findSessionBdTest,
  listPairedSessionIds,
  recalculateVerdict,
} from '@/src/modules/sessions/session-pairs';
import { listTrials } from '@/src/modules/sessions/sessions-repository';
import type { Patient } from '@/src/records/patient';
import type { Demographics, Session } from '@/src/records/session';

export type EnteredDemographics = Omit<Demographics, 'ageYears'>;
type Correction = { patientId: string; demographics: EnteredDemographics };

/** Returns the ids of those of session and its pair whose trials are not on this phone. */
export function listMissingSessionIds(database: Database, session: Session): string[] {
  const isMissing = (sessionId: string): boolean =>
    findRecord(database, 'sessionResults', sessionId) === null &&
    findRecord(database, 'session', sessionId)?.status !== 'in_progress';
  return listPairedSessionIds(database, session).filter(isMissing);
}

function correctStoredSession(
  writer: RecordWriter,
  sessionId: string,
  correction: Correction & { correctedAt: string },
): void {
  const storedSession = getRecord(writer.database, 'session', sessionId);
  const storedTrials = listTrials(writer.database, sessionId);
  const { session, trials, results } = correctSession(
    { session: storedSession, trials: storedTrials, results: [] },
    correction,
  );
  writer.saveRecord('session', session);
  for (const trial of trials) {
    if (!storedTrials.includes(trial)) writer.saveRecord('trial', trial);
  }
  if (session.status !== 'in_progress') {
    writer.saveRecord('sessionResults', { id: sessionId, results });
  }
}

/** Recalculates session. A bronchodilator test is corrected whole, with its verdict. */
export function saveCorrection(
  writer: RecordWriter,
  session: Session,
  correction: Correction,
): void {
  const { database } = writer;
  const [missingId] = listMissingSessionIds(database, session);
  if (missingId) throw new Error(`sessionId "${missingId}" has no trials on this phone`);

  withdrawQueuedReports(writer, session.id);
  const correctedAt = new Date().toISOString();
  for (const sessionId of listPairedSessionIds(database, session)) {
    correctStoredSession(writer, sessionId, { ...correction, correctedAt });
  }
  const bdTest = findSessionBdTest(database, session);
  if (bdTest === null) return;
  writer.updateRecord('bdTest', bdTest.id, { patientId: correction.patientId });
  recalculateVerdict(writer, bdTest.id);
}

/** Sex, dob and ethnicity do not change in life, so a difference is a mistake. */
export function isSessionOutdated({ demographics }: Session, patient: Patient): boolean {
  const { sex, dob, ethnicity } = demographics;
  return sex !== patient.sex || dob !== patient.dob || ethnicity !== patient.ethnicity;
}

/** Newest first. A pre session stands for its bronchodilator test. */
export function listOutdatedSessions(database: Database, patient: Patient): Session[] {
  return database
    .select({ record: sessions.record })
    .from(sessions)
    .where(eq(sessions.patientId, patient.id))
    .orderBy(desc(sessions.startedAt))
    .all()
    .map((row) => row.record)
    .filter((session) => session.type !== 'bd_post' && isSessionOutdated(session, patient));
}
