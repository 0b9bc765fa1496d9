import { desc, eq, sql } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { patients, reports, sessions } from '@/src/lib/database/tables';
import type { Session } from '@/src/records/session';

const MAX_RECIPIENT_COUNT = 4;
const SCANNED_REPORT_COUNT = 50;

/** An earlier recipient of a moved session's report may be its former patient. */
export function wasMoved({ corrections }: Session): boolean {
  return corrections.some(({ kind }) => kind === 'move');
}

/**
 * The recipients of the latest sent reports. A patient's own address is excluded, so that it is
 * never offered for another patient's report.
 */
export function listRecentRecipients(database: Database): string[] {
  const rows = database
    .select({ report: reports.record, session: sessions.record, patient: patients.record })
    .from(reports)
    .innerJoin(sessions, eq(sessions.id, reports.sessionId))
    .innerJoin(patients, eq(patients.id, sessions.patientId))
    .where(eq(reports.sendState, 'sent'))
    .orderBy(desc(sql`${reports}.rowid`))
    .limit(SCANNED_REPORT_COUNT)
    .all();
  const emails = rows
    .filter(({ report, session, patient }) => report.sentTo !== patient.email && !wasMoved(session))
    .map(({ report }) => report.sentTo);
  return [...new Set(emails)].slice(0, MAX_RECIPIENT_COUNT);
}
