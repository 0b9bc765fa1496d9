import { isAfterBronchodilator } from '@/src/clinical/bronchodilator/withholding';
import { isLowGrade } from '@/src/clinical/interpretation/interpret-spirometry';
import {
  calculateReference,
  listMeasurements,
  selectCommonEquationSet,
  type Measurement,
  type TrendParameter,
} from '@/src/clinical/trend/measurements';
import { getPeriodStart, type TrendPeriod } from '@/src/clinical/trend/trend-period';
import type { EquationSet, Grade, RefSet, Session } from '@/src/records/session';

export type TrendSelection = {
  parameter: TrendParameter;
  period: TrendPeriod;
  includesHomeTests: boolean;
};

export type TrendQuery = TrendSelection & { refSet: RefSet; now: Date };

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
  /** The unsupervised results in the period, whether or not results includes them. */
  homeTestCount: number;
};

function buildResult(measurement: Measurement, equationSet: EquationSet): TrendResult {
  const { session, timeMs, value, grade } = measurement;
  const reference = calculateReference(measurement, equationSet);
  return {
    id: session.id,
    type: session.type,
    timeMs,
    value,
    lln: reference?.lln ?? null,
    pctPred: reference?.pctPred ?? null,
    grade,
    isLowGrade: isLowGrade(grade),
    isPostBronchodilator: isAfterBronchodilator(session),
    isUnsupervised: !session.isSupervised,
  };
}

/** Plots the completed sessions of one patient, given in any order, under one equation set. */
export function buildTrend(sessions: readonly Session[], query: TrendQuery): Trend {
  const periodStart = getPeriodStart(query.period, query.now);
  const inPeriod = listMeasurements(sessions, query.parameter).filter(
    ({ session }) => session.startedAt >= periodStart,
  );
  const supervised = inPeriod.filter(({ session }) => session.isSupervised);
  const homeTestCount = inPeriod.length - supervised.length;
  const measurements = query.includesHomeTests ? inPeriod : supervised;
  if (measurements.length === 0) {
    return { results: [], equationSet: null, isFallback: false, homeTestCount };
  }

  const { equationSet, isFallback } = selectCommonEquationSet(measurements, query.refSet);
  const results = measurements
    .map((measurement) => buildResult(measurement, equationSet))
    .sort((left, right) => left.timeMs - right.timeMs);
  return { results, equationSet, isFallback, homeTestCount };
}
