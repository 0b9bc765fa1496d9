import {
  calculateReferenceValues,
  type ReferenceValues,
} from '@/src/clinical/reference/calculate-reference-values';
import {
  getParameterEquationSet,
  selectEquationSet,
} from '@/src/clinical/reference/select-equation-set';
import type { EquationSet, Grade, RefSet, Session } from '@/src/records/session';

export const TREND_PARAMETERS = ['FEV1', 'FVC', 'PEF'] as const;

export type TrendParameter = (typeof TREND_PARAMETERS)[number];

/** One parameter of one completed session. */
export type Measurement = {
  session: Session;
  parameter: TrendParameter;
  timeMs: number;
  /** In L or L/s. */
  value: number;
  grade: Grade | null;
};

/** PEF comes from the trials that qualify for FEV1, so it takes that grade. */
const SESSION_FIELDS = {
  FEV1: { valueField: 'fev1L', gradeField: 'fev1Grade' },
  FVC: { valueField: 'fvcL', gradeField: 'fvcGrade' },
  PEF: { valueField: 'pefLps', gradeField: 'fev1Grade' },
} as const;

export function listMeasurements(
  sessions: readonly Session[],
  parameter: TrendParameter,
): Measurement[] {
  const { valueField, gradeField } = SESSION_FIELDS[parameter];
  return sessions.flatMap((session) => {
    const value = session.summary[valueField];
    if (session.status !== 'completed' || value === null) return [];
    const timeMs = Date.parse(session.startedAt);
    return { session, parameter, timeMs, value, grade: session[gradeField] };
  });
}

/**
 * Selects one equation set for all measurements, of which there must be at least one. isFallback
 * is true when GLI-2012 replaces ERS/ECSC, because that does not cover every measurement.
 */
export function selectCommonEquationSet(
  measurements: readonly Measurement[],
  refSet: RefSet,
): { equationSet: EquationSet; isFallback: boolean } {
  const selections = measurements.map(({ session }) =>
    selectEquationSet(refSet, session.demographics),
  );
  const fallback = selections.find(({ fallbackReason }) => fallbackReason !== null);
  const equationSet = getParameterEquationSet(
    measurements[0].parameter,
    (fallback ?? selections[0]).equationSet,
  );
  return { equationSet, isFallback: equationSet === fallback?.equationSet };
}

/** Uses the session's own demographics, whichever equation set it was recorded with. */
export function calculateReference(
  { session, parameter, value }: Measurement,
  equationSet: EquationSet,
): ReferenceValues | null {
  const { sex, ethnicity, ageYears, heightCm } = session.demographics;
  return calculateReferenceValues({
    sex,
    ethnicity,
    ageYears,
    heightCm,
    parameter,
    equationSet,
    measuredValue: value,
  });
}
