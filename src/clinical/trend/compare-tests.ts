import { subYears } from 'date-fns/subYears';

import { isAfterBronchodilator } from '@/src/clinical/bronchodilator/withholding';
import { toMillilitres } from '@/src/clinical/signal/units';
import {
  assessFev1Change,
  assessFibrosisFvc,
  type ChangeCriterion,
  type ScoredValue,
} from '@/src/clinical/trend/change-criteria';
import {
  calculateReference,
  listMeasurements,
  selectCommonEquationSet,
  type Measurement,
} from '@/src/clinical/trend/measurements';
import type { Patient } from '@/src/records/patient';
import type { Grade, RefSet, Session } from '@/src/records/session';

const CHANGE_PARAMETERS = ['FEV1', 'FVC'] as const;
const COMPARABLE_GRADES: readonly (Grade | null)[] = ['A', 'B', 'C'];

type ChangeParameter = (typeof CHANGE_PARAMETERS)[number];

/** sessions belong to one patient, and may have any order, type and status. */
export type TestHistory = Pick<Patient, 'diagnoses'> & {
  sessions: readonly Session[];
  refSet: RefSet;
};

export type ParameterChange = {
  parameter: ChangeParameter;
  /** 'year' is the test nearest a year earlier. It is omitted when that is the previous test. */
  baseline: 'previous' | 'year';
  isAfterBronchodilator: boolean;
  earlier: { startedAt: string; valueL: number };
  current: { startedAt: string; valueL: number };
  changeMl: number;
  /** Relative to earlier.valueL. */
  changePercent: number;
  /** Null when no criterion applies. */
  criterion: ChangeCriterion | null;
};

function hasFibrosis(diagnoses: Patient['diagnoses']): boolean {
  return diagnoses.includes('ipf') || diagnoses.includes('other_ild');
}

/** Restrictive diseases are monitored by FVC. */
export function selectLeadingParameter(diagnoses: Patient['diagnoses']): 'FEV1' | 'FVC' {
  return hasFibrosis(diagnoses) || diagnoses.includes('neuromuscular') ? 'FVC' : 'FEV1';
}

function listComparable(sessions: readonly Session[], parameter: ChangeParameter): Measurement[] {
  return listMeasurements(sessions, parameter).filter(
    ({ session, grade }) => session.isSupervised && COMPARABLE_GRADES.includes(grade),
  );
}

/** Omits a measurement whose age or height the equations do not cover. */
function scoreMeasurements(measurements: Measurement[], refSet: RefSet): ScoredValue[] {
  const { equationSet } = selectCommonEquationSet(measurements, refSet);
  return measurements.flatMap((measurement) => {
    const reference = calculateReference(measurement, equationSet);
    if (reference === null || reference.z === null || reference.pctPred === null) return [];
    return {
      timeMs: measurement.timeMs,
      ageYears: measurement.session.demographics.ageYears,
      valueL: measurement.value,
      predictedL: reference.predicted,
      z: reference.z,
      pctPred: reference.pctPred,
    };
  });
}

function assessChange(
  earlier: Measurement,
  current: Measurement,
  { diagnoses, refSet }: TestHistory,
): ChangeCriterion | null {
  if (current.parameter === 'FVC' && !hasFibrosis(diagnoses)) return null;
  const scoredValues = scoreMeasurements([earlier, current], refSet);
  if (scoredValues.length < 2) return null;
  const assessValues = current.parameter === 'FVC' ? assessFibrosisFvc : assessFev1Change;
  return assessValues(scoredValues[0], scoredValues[1]);
}

function findNearest(measurements: Measurement[], timeMs: number): Measurement {
  const distancesMs = measurements.map((measurement) => Math.abs(measurement.timeMs - timeMs));
  return measurements[distancesMs.indexOf(Math.min(...distancesMs))];
}

function compareParameter(
  session: Session,
  parameter: ChangeParameter,
  history: TestHistory,
): ParameterChange[] {
  const [current] = listComparable([session], parameter);
  if (current === undefined) return [];
  const candidates = listComparable(history.sessions, parameter).filter(
    (candidate) =>
      candidate.timeMs < current.timeMs &&
      isAfterBronchodilator(candidate.session) === isAfterBronchodilator(session) &&
      (session.bdPairId === null || candidate.session.bdPairId !== session.bdPairId),
  );
  if (candidates.length === 0) return [];

  const previous = findNearest(candidates, current.timeMs);
  const yearEarlier = findNearest(candidates, subYears(current.timeMs, 1).getTime());
  return [...new Set([previous, yearEarlier])].map((earlier) => ({
    parameter,
    baseline: earlier === previous ? 'previous' : 'year',
    isAfterBronchodilator: isAfterBronchodilator(session),
    earlier: { startedAt: earlier.session.startedAt, valueL: earlier.value },
    current: { startedAt: session.startedAt, valueL: current.value },
    changeMl: toMillilitres(current.value) - toMillilitres(earlier.value),
    changePercent: (100 * (current.value - earlier.value)) / earlier.value,
    criterion: assessChange(earlier, current, history),
  }));
}

/**
 * Compares the sessions of one test with the earlier ones in history. Each parameter selects its
 * own baselines, because FEV1 and FVC are graded separately.
 */
export function compareWithEarlierTests(
  testSessions: readonly Session[],
  history: TestHistory,
): ParameterChange[] {
  return testSessions.flatMap((session) =>
    CHANGE_PARAMETERS.flatMap((parameter) => compareParameter(session, parameter, history)),
  );
}

export function isExcessiveFall(change: ParameterChange): boolean {
  return change.criterion?.outcome === 'fall';
}

/** Prefers an excessive fall, then the leading parameter, then the previous test. */
export function selectMainChange(
  changes: readonly ParameterChange[],
  diagnoses: Patient['diagnoses'],
): ParameterChange | null {
  const candidates = changes.some(isExcessiveFall) ? changes.filter(isExcessiveFall) : changes;
  const leadingParameter = selectLeadingParameter(diagnoses);
  return (
    candidates.find(({ parameter }) => parameter === leadingParameter) ?? candidates[0] ?? null
  );
}

/** Returns the main change of the latest test that has a comparable earlier test. */
export function findLatestChange(history: TestHistory): ParameterChange | null {
  const sessions = history.sessions
    .filter(({ grade }) => grade !== null)
    .sort((left, right) => (left.startedAt < right.startedAt ? -1 : 1));
  for (const { id, bdPairId } of [...sessions].reverse()) {
    const testSessions = sessions.filter(
      (session) => (session.bdPairId ?? session.id) === (bdPairId ?? id),
    );
    const changes = compareWithEarlierTests(testSessions, history);
    if (changes.length > 0) return selectMainChange(changes, history.diagnoses);
  }
  return null;
}
