import type { Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import type { Database } from '@/src/lib/database/database-driver';
import { getPreference } from '@/src/lib/database/preferences';
import { findRecord } from '@/src/lib/database/record-rows';
import { findComparison, findSessionBdTest } from '@/src/modules/sessions/session-pairs';
import { findSessionDetails } from '@/src/modules/sessions/sessions-repository';
import type { Clinician } from '@/src/records/clinician';
import type { Patient } from '@/src/records/patient';
import type { SessionDetails } from '@/src/records/session-details';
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
};

export class MissingReportDataError extends Error {
  readonly code = 'missing-report-data';
}

function requireData<Value>(value: Value | null, name: string): Value {
  if (value === null) throw new MissingReportDataError(`${name} is not in the local database`);
  return value;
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
  const details = comparison?.pre ?? findSessionDetails(database, sessionId);
  return {
    patient: requireData(findRecord(database, 'patient', patientId), `patientId "${patientId}"`),
    clinician: requireData(findRecord(database, 'clinician', ownerId), `ownerId "${ownerId}"`),
    units: getPreference(database, unitsPreference),
    details: requireData(details, `The result of sessionId "${sessionId}"`),
    comparison,
  };
}
