import { compareSessions, type Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import type { Database } from '@/src/lib/database/database-driver';
import { getPreference } from '@/src/lib/database/preferences';
import { findRecord } from '@/src/lib/database/record-rows';
import { reportHeaderPreference, type ReportHeader } from '@/src/modules/reports/report-header';
import { findSessionDetails } from '@/src/modules/sessions/sessions-repository';
import type { BdTest } from '@/src/records/bd-test';
import type { Clinician } from '@/src/records/clinician';
import type { Patient } from '@/src/records/patient';
import type { SessionDetails } from '@/src/records/session-details';
import type { Units } from '@/src/shared/format/units';
import { unitsPreference } from '@/src/shared/store/clinic-preferences';

/** Everything that one report prints. */
export type ReportSnapshot = {
  patient: Patient;
  clinician: Clinician;
  header: ReportHeader;
  units: Units;
  /** For a bronchodilator test, its pre session. */
  details: SessionDetails;
  comparison: Comparison | null;
};

export class MissingReportDataError extends Error {}

function requireData<Value>(value: Value | null, name: string): Value {
  if (value === null) throw new MissingReportDataError(`${name} is not in the local database`);
  return value;
}

function getDetails(database: Database, sessionId: string): SessionDetails {
  return requireData(findSessionDetails(database, sessionId), `sessionId "${sessionId}"`);
}

function findBdTest(database: Database, sessionId: string): BdTest | null {
  const bdPairId = findRecord(database, 'session', sessionId)?.bdPairId;
  return bdPairId ? findRecord(database, 'bdTest', bdPairId) : null;
}

/** A completed post session that is not downloaded is an error: the verdict would be wrong. */
function getComparison(database: Database, bdTest: BdTest): Comparison {
  const postSession = bdTest.postId ? findRecord(database, 'session', bdTest.postId) : null;
  const hasPostResults = postSession?.status === 'completed' || bdTest.verdict !== 'incomplete';
  const post = bdTest.postId && hasPostResults ? getDetails(database, bdTest.postId) : null;
  return compareSessions(bdTest, getDetails(database, bdTest.preId), post);
}

/** Both sessions of a bronchodilator test share one report. */
export function listReportSessionIds(database: Database, sessionId: string): string[] {
  const bdTest = findBdTest(database, sessionId);
  return bdTest ? [bdTest.preId, bdTest.postId].filter((id) => id !== null) : [sessionId];
}

export function readReportSnapshot(database: Database, sessionId: string): ReportSnapshot {
  const bdTest = findBdTest(database, sessionId);
  const comparison = bdTest && getComparison(database, bdTest);
  const details = comparison?.pre ?? getDetails(database, sessionId);
  const { patientId, ownerId } = details.session;
  return {
    patient: requireData(findRecord(database, 'patient', patientId), `patientId "${patientId}"`),
    clinician: requireData(findRecord(database, 'clinician', ownerId), `ownerId "${ownerId}"`),
    header: getPreference(database, reportHeaderPreference),
    units: getPreference(database, unitsPreference),
    details,
    comparison,
  };
}
