import { startOfDay } from 'date-fns/startOfDay';
import { subMonths } from 'date-fns/subMonths';

import { toMillilitres } from '@/src/clinical/signal/units';

export const CHANGE_SCORE_LIMIT = 1.96;
export const FIBROSIS_LIMIT_POINTS = 5;
export const FIBROSIS_WINDOW_MONTHS = 15;

const ADULT_AGE_YEARS = 18;
const ADULT_LIMIT_FRACTION = 0.85;
/** The change score divides by √(1 − r²), which approaches zero from here. */
const MAX_CORRELATION = 0.99;
const YEAR_MS = 365.25 * 24 * 60 * 60 * 1000;

/** Absorbs binary representation error, so that a value equal to a limit compares as equal. */
const COMPARISON_EPSILON = 1e-9;

/** One test's value with its reference values. */
export type ScoredValue = {
  timeMs: number;
  ageYears: number;
  valueL: number;
  predictedL: number;
  z: number;
  pctPred: number;
};

/** A child's 'fall' and 'rise' are relative to expected growth, not to the earlier volume. */
type ChangeOutcome = 'fall' | 'within' | 'rise';

export type ChangeCriterion = { outcome: ChangeOutcome } & (
  | { kind: 'child'; score: number }
  | { kind: 'adult'; limitL: number }
  | { kind: 'fibrosis'; changePoints: number }
);

/** ATS and ACOEM: 15% of the earlier value, plus the loss that ageing predicts. */
function assessAdultFev1(earlier: ScoredValue, current: ScoredValue): ChangeCriterion | null {
  if (current.valueL > earlier.valueL) return null;
  const limitMl = toMillilitres(
    ADULT_LIMIT_FRACTION * earlier.valueL - (earlier.predictedL - current.predictedL),
  );
  const outcome = toMillilitres(current.valueL) < limitMl ? 'fall' : 'within';
  return { kind: 'adult', outcome, limitL: limitMl / 1000 };
}

/** Under 18, the conditional change score of ERS/ATS 2022, Box 2. Null means figures only. */
export function assessFev1Change(
  earlier: ScoredValue,
  current: ScoredValue,
): ChangeCriterion | null {
  const intervalYears = (current.timeMs - earlier.timeMs) / YEAR_MS;
  const correlation = 0.642 - 0.04 * intervalYears + 0.02 * earlier.ageYears;
  if (earlier.ageYears >= ADULT_AGE_YEARS || Math.abs(correlation) >= MAX_CORRELATION) {
    return assessAdultFev1(earlier, current);
  }
  const score = (current.z - correlation * earlier.z) / Math.sqrt(1 - correlation ** 2);
  if (Math.abs(score) <= CHANGE_SCORE_LIMIT) return { kind: 'child', outcome: 'within', score };
  return { kind: 'child', outcome: score < 0 ? 'fall' : 'rise', score };
}

/** The physiological criterion of progressive pulmonary fibrosis. Null means figures only. */
export function assessFibrosisFvc(
  earlier: ScoredValue,
  current: ScoredValue,
): ChangeCriterion | null {
  const windowStart = startOfDay(subMonths(current.timeMs, FIBROSIS_WINDOW_MONTHS));
  const isAdultRise = earlier.ageYears >= ADULT_AGE_YEARS && current.valueL > earlier.valueL;
  if (isAdultRise || earlier.timeMs < windowStart.getTime()) return null;

  const changePoints = current.pctPred - earlier.pctPred;
  const outcome = changePoints <= COMPARISON_EPSILON - FIBROSIS_LIMIT_POINTS ? 'fall' : 'within';
  return { kind: 'fibrosis', outcome, changePoints };
}
