import { and, eq } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { patients, reports, sessions } from '@/src/lib/database/tables';
import type { Patient } from '@/src/records/patient';
import type { Report } from '@/src/records/report';
import type { Session } from '@/src/records/session';

type FailedReport = { report: Report; session: Session; patient: Patient };

const isFailed = eq(reports.sendState, 'failed');

/** The latest request comes first. */
export function listFailedReports(database: Database): FailedReport[] {
  return database
    .select({ report: reports.record, session: sessions.record, patient: patients.record })
    .from(reports)
    .innerJoin(sessions, eq(sessions.id, reports.sessionId))
    .innerJoin(patients, eq(patients.id, sessions.patientId))
    .where(isFailed)
    .all()
    .sort(
      (left, right) => Date.parse(right.report.requestedAt) - Date.parse(left.report.requestedAt),
    );
}

export function hasFailedReport(database: Database, sessionId: string): boolean {
  const condition = and(isFailed, eq(reports.sessionId, sessionId));
  return database.select({ id: reports.id }).from(reports).where(condition).get() !== undefined;
}
