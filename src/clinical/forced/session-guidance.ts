import { assessRepeatability } from '@/src/clinical/forced/assess-repeatability';
import { GRADE_A_TRIAL_COUNT } from '@/src/clinical/forced/grade-session';
import { applyPlateauWaiver } from '@/src/clinical/forced/plateau-waiver';
import { filterByStatus } from '@/src/clinical/forced/select-trials';
import { toMillilitres } from '@/src/clinical/signal/units';
import type { ForcedTrial } from '@/src/records/forced-trial';
import { MAX_TRIAL_COUNT } from '@/src/records/trial-fields';

/** Guidance has a minimum and never a maximum, which would invite a submaximal effort. */
type NextBlowGuidance =
  | { code: 'MORE_ACCEPTABLE_TRIALS'; trialCount: number }
  | { code: 'FEV1_NOT_REPEATABLE' | 'FVC_NOT_REPEATABLE'; differenceL: number; minimumL: number };

type StopAdvice = 'FEV1_FALL' | 'TRIAL_LIMIT' | 'QUALITY_MET';

const FEV1_FALL_LIMIT_PERCENT = 80;
const REPEATABILITY_CODES = [
  { parameter: 'fev1', code: 'FEV1_NOT_REPEATABLE' },
  { parameter: 'fvc', code: 'FVC_NOT_REPEATABLE' },
] as const;

/** The smaller of the numbers of acceptable FEV1 and FVC values. */
export function countAcceptableTrials(
  trials: readonly ForcedTrial[],
  ageYears: number,
  isPlateauWaived: boolean,
): number {
  const effectiveTrials = applyPlateauWaiver(trials, ageYears, isPlateauWaived);
  return Math.min(
    filterByStatus(effectiveTrials, 'fev1', 'acceptable').length,
    filterByStatus(effectiveTrials, 'fvc', 'acceptable').length,
  );
}

/** What the accepted trials lack for a repeatable grade A. Empty when nothing is missing. */
export function getNextBlowGuidance(
  trials: readonly ForcedTrial[],
  ageYears: number,
  isPlateauWaived = false,
): NextBlowGuidance[] {
  const guidance: NextBlowGuidance[] = [];
  const trialCount = GRADE_A_TRIAL_COUNT - countAcceptableTrials(trials, ageYears, isPlateauWaived);
  if (trialCount > 0) guidance.push({ code: 'MORE_ACCEPTABLE_TRIALS', trialCount });

  const repeatability = assessRepeatability(trials, ageYears, isPlateauWaived);
  for (const { parameter, code } of REPEATABILITY_CODES) {
    const result = repeatability[parameter];
    if (!result || result.isRepeatable) continue;
    const { differenceL, largestL, limitL } = result;
    guidance.push({ code, differenceL, minimumL: largestL - limitL });
  }
  return guidance;
}

/**
 * Repeated blows can provoke bronchoconstriction. An undecided trial counts, so the
 * advice appears while the clinician reviews it.
 */
function hasFev1Fallen(trials: readonly ForcedTrial[]): boolean {
  const [firstMl, ...laterValuesMl] = trials
    .filter(({ accepted, fev1Status }) => accepted !== false && fev1Status === 'acceptable')
    .sort((left, right) => left.index - right.index)
    .map(({ fev1L }) => toMillilitres(fev1L));
  return laterValuesMl.some((valueMl) => valueMl * 100 < firstMl * FEV1_FALL_LIMIT_PERCENT);
}

/** The most important reason to take no further blow, or null. */
export function getStopAdvice(
  trials: readonly ForcedTrial[],
  ageYears: number,
  isPlateauWaived = false,
): StopAdvice | null {
  if (hasFev1Fallen(trials)) return 'FEV1_FALL';
  if (getNextBlowGuidance(trials, ageYears, isPlateauWaived).length === 0) return 'QUALITY_MET';
  return trials.length >= MAX_TRIAL_COUNT ? 'TRIAL_LIMIT' : null;
}
