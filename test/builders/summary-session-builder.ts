import type { Patient } from '@/src/records/patient';
import { EMPTY_SUMMARY, type Session, type SessionSummaryValues } from '@/src/records/session';
import { buildSession } from '@/test/builders/session-builder';

/** A session at local noon on date, with only the values that lists and trends read. Its id is date. */
export function buildSummarySession(
  date: string,
  summary: Partial<SessionSummaryValues>,
  overrides: Partial<Session> = {},
  patient?: Patient,
): Session {
  const startedAt = new Date(`${date}T12:00`).toISOString();
  return buildSession(
    { id: date, startedAt, summary: { ...EMPTY_SUMMARY, ...summary }, ...overrides },
    patient,
  );
}

/** A summary session with FEV1 and FVC at grade A. */
export function buildGradedSession(
  date: string,
  summary: Partial<SessionSummaryValues>,
  overrides: Partial<Session> = {},
  patient?: Patient,
): Session {
  const grades = { grade: 'A', fev1Grade: 'A', fvcGrade: 'A' } as const;
  return buildSummarySession(date, summary, { ...grades, ...overrides }, patient);
}
