import type { Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import type { ParameterChange } from '@/src/clinical/trend/compare-tests';
import type { Database } from '@/src/lib/database/database-driver';
import { getPreference } from '@/src/lib/database/preferences';
import { findRecord } from '@/src/lib/database/record-rows';
import { findComparison, findSessionBdTest } from '@/src/modules/sessions/session-pairs';
import { findSessionDetails } from '@/src/modules/sessions/sessions-repository';
import { readChanges } from '@/src/modules/trends/trends-repository';
import type { Clinician } from '@/src/records/clinician';
import type { Patient } from '@/src/records/patient';
import type { SessionDetails } from '@/src/records/session-details';
import type { TestDetails } from '@/src/records/test-details';
import type { Units } from '@/src/shared/format/units';
import { unitsPreference } from '@/src/shared/store/clinic-preferences';

/** Everything that one report prints. */
export type ReportSnapshot = {
  patient: Patient;
  clinician: Clinician;
  units: Units;
  /** For a bronchodilator test, its pre session. */
  details: SessionDetails;
  comparison: Comparison | null;
  /** The changes since the patient's earlier tests. */
  changes: ParameterChange[];
};

export class MissingReportDataError extends Error {
  readonly code = 'missing-report-data';
}

function requireData<Value>(value: Value | null, name: string): Value {
  if (value === null) throw new MissingReportDataError(`${name} is not in the local database`);
  return value;
}

export function getReportedTest({
  details,
  comparison,
}: Pick<ReportSnapshot, 'details' | 'comparison'>): TestDetails {
  const sessions = comparison?.post ? [details, comparison.post] : [details];
  return { bdTest: comparison?.bdTest ?? null, sessions };
}

export function readReportSnapshot(database: Database, sessionId: string): ReportSnapshot {
  const session = requireData(
    findRecord(database, 'session', sessionId),
    `sessionId "${sessionId}"`,
  );
  const { patientId, ownerId } = session;
  const bdTest = findSessionBdTest(database, session);
  const comparison =
    bdTest &&
    requireData(findComparison(database, bdTest.id), `A session of bdTestId "${bdTest.id}"`);
  const details = requireData(
    comparison?.pre ?? findSessionDetails(database, sessionId),
    `The result of sessionId "${sessionId}"`,
  );
  const sessions = getReportedTest({ details, comparison }).sessions.map((item) => item.session);
  return {
    patient: requireData(findRecord(database, 'patient', patientId), `patientId "${patientId}"`),
    clinician: requireData(findRecord(database, 'clinician', ownerId), `ownerId "${ownerId}"`),
    units: getPreference(database, unitsPreference),
    details,
    comparison,
    changes: readChanges(database, sessions),
  };
}
