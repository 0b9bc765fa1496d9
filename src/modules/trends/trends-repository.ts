import { and, eq, gte } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { sessions } from '@/src/lib/database/tables';
import type { Session } from '@/src/records/session';

/** Returns the patient's completed sessions since periodStart, or all of them when it is null. */
export function listTrendSessions(
  database: Database,
  patientId: string,
  periodStart: string | null,
): Session[] {
  const isInPeriod = periodStart === null ? undefined : gte(sessions.startedAt, periodStart);
  return database
    .select({ record: sessions.record })
    .from(sessions)
    .where(and(eq(sessions.status, 'completed'), eq(sessions.patientId, patientId), isInPeriod))
    .all()
    .map((row) => row.record);
}
