import type { ReportSnapshot } from '@/src/modules/reports/report-snapshot';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { buildClinician } from '@/test/builders/clinician-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildForcedDetails } from '@/test/builders/session-details-builder';

/** By default, the report of buildForcedDetails. */
export function buildReportSnapshot(overrides: Partial<ReportSnapshot> = {}): ReportSnapshot {
  return {
    patient: buildPatient(),
    clinician: buildClinician({ clinicName: 'Riverside Chest Clinic' }),
    units: DEFAULT_UNITS,
    comparison: null,
    changes: [],
    ...overrides,
    details: overrides.details ?? overrides.comparison?.pre ?? buildForcedDetails(),
  };
}
