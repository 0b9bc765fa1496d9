import { isLowGrade } from '@/src/clinical/interpretation/interpret-spirometry';
import { calculateReferenceValues } from '@/src/clinical/reference/calculate-reference-values';
import {
  getParameterEquationSet,
  selectEquationSet,
} from '@/src/clinical/reference/select-equation-set';
import { getPeriodStart, type TrendPeriod } from '@/src/clinical/trend/trend-period';
import type { EquationSet, Grade, RefSet, Session } from '@/src/records/session';

export const TREND_PARAMETERS = ['FEV1', 'FVC', 'PEF'] as const;

export type TrendParameter = (typeof TREND_PARAMETERS)[number];

export type TrendQuery = {
  parameter: TrendParameter;
  period: TrendPeriod;
  refSet: RefSet;
  now: Date;
};

export type TrendResult = Pick<Session, 'id' | 'type'> & {
  timeMs: number;
  /** value and lln are in L or L/s. */
  value: number;
  lln: number | null;
  pctPred: number | null;
  grade: Grade | null;
  isLowGrade: boolean;
  isPostBronchodilator: boolean;
  isUnsupervised: boolean;
};

export type Trend = {
  /** In time order. */
  results: TrendResult[];
  /** The source of every lln and pctPred; null without results. */
  equationSet: EquationSet | null;
  /** GLI-2012 replaced ERS/ECSC, which does not cover every result. */
  isFallback: boolean;
};

/** PEF comes from the trials that qualify for FEV1, so it takes that grade. */
const SESSION_FIELDS = {
  FEV1: { valueField: 'fev1L', gradeField: 'fev1Grade' },
  FVC: { valueField: 'fvcL', gradeField: 'fvcGrade' },
  PEF: { valueField: 'pefLps', gradeField: 'fev1Grade' },
} as const;

type Measurement = { session: Session; value: number };

function listMeasurements(
  sessions: readonly Session[],
  { parameter, period, now }: TrendQuery,
): Measurement[] {
  const periodStart = getPeriodStart(period, now);
  return sessions
    .filter(({ status }) => status === 'completed')
    .filter(({ startedAt }) => periodStart === null || startedAt >= periodStart)
    .map((session) => ({ session, value: session.summary[SESSION_FIELDS[parameter].valueField] }))
    .filter((measurement): measurement is Measurement => measurement.value !== null);
}

function buildResult(
  { session, value }: Measurement,
  parameter: TrendParameter,
  equationSet: EquationSet,
): TrendResult {
  const { sex, ethnicity, ageYears, heightCm } = session.demographics;
  const reference = calculateReferenceValues({
    sex,
    ethnicity,
    ageYears,
    heightCm,
    parameter,
    equationSet,
    measuredValue: value,
  });
  const grade = session[SESSION_FIELDS[parameter].gradeField];
  return {
    id: session.id,
    type: session.type,
    timeMs: Date.parse(session.startedAt),
    value,
    lln: reference?.lln ?? null,
    pctPred: reference?.pctPred ?? null,
    grade,
    isLowGrade: isLowGrade(grade),
    isPostBronchodilator: session.type === 'bd_post',
    isUnsupervised: !session.isSupervised,
  };
}

/**
 * Plots the completed sessions of one patient, given in any order. Reference values are recalculated
 * from each session's own demographics under one equation set, whichever set it was recorded with.
 */
export function buildTrend(sessions: readonly Session[], query: TrendQuery): Trend {
  const measurements = listMeasurements(sessions, query);
  if (measurements.length === 0) return { results: [], equationSet: null, isFallback: false };

  const selections = measurements.map(({ session }) =>
    selectEquationSet(query.refSet, session.demographics),
  );
  const fallback = selections.find(({ fallbackReason }) => fallbackReason !== null);
  const equationSet = getParameterEquationSet(
    query.parameter,
    (fallback ?? selections[0]).equationSet,
  );
  const results = measurements
    .map((measurement) => buildResult(measurement, query.parameter, equationSet))
    .sort((left, right) => left.timeMs - right.timeMs);
  return { results, equationSet, isFallback: equationSet === fallback?.equationSet };
}
