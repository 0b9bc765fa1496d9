import type { Database } from '@/src/lib/database/database-driver';
import { findRecord } from '@/src/lib/database/record-rows';
import { findSessionBdTest } from '@/src/modules/sessions/session-pairs';
import { hashReportSource, listReportedSessionIds } from '@/src/records/report-source';

/** The sourceHash that a PDF of the session would have now. Null without the session or patient. */
export function findSourceHash(database: Database, sessionId: string): string | null {
  const session = findRecord(database, 'session', sessionId);
  const patient = session && findRecord(database, 'patient', session.patientId);
  if (!session || !patient) return null;
  const bdTest = findSessionBdTest(database, session);
  const sessions = listReportedSessionIds(session, bdTest).flatMap(
    (id) => findRecord(database, 'session', id) ?? [],
  );
  return hashReportSource({ patient, bdTest, sessions });
}
