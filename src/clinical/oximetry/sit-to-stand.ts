import {
  getSpo2Percent,
  hasLowRun,
  listReadings,
  listSpo2Percents,
} from '@/src/clinical/oximetry/classify-sample';
import { calculateStatistics } from '@/src/clinical/oximetry/summarize-oximetry';
import { calculateMedian } from '@/src/clinical/signal/samples';
import {
  type Exercise,
  FULL_EXERCISE,
  type OximetryContext,
  type OximetrySample,
} from '@/src/records/oximetry';

export const EXERCISE_DURATION_S = FULL_EXERCISE.endS - FULL_EXERCISE.startS;
export const RECOVERY_DURATION_S = 120;
export const SIT_TO_STAND_DURATION_S = FULL_EXERCISE.endS + RECOVERY_DURATION_S;
export const DESATURATION_FALL_POINTS = 4;

const DESATURATION_MIN_DURATION_S = 3;
const BASELINE_MIN_DURATION_S = 10;
const RECOVERY_MARGIN_POINTS = 1;

// Heuristic: the nadir is expected late in the exercise or early in the recovery.
const LATE_EXERCISE_DURATION_S = 30;
const EARLY_RECOVERY_DURATION_S = 60;
const MIN_COVERAGE_PERCENT = 80;

/** Why the recording cannot rule out desaturation. */
export type InconclusiveReason = 'no_exercise' | 'no_baseline' | 'short_exercise' | 'low_coverage';

/** A figure is null without the readings that it needs. Readings below 70% are included. */
export type SitToStandFigures = {
  baselineSpo2Percent: number | null;
  nadirSpo2Percent: number | null;
  fallPoints: number | null;
  isDesaturation: boolean;
  inconclusiveReason: InconclusiveReason | null;
  exerciseDurationS: number;
  peakHeartRateBpm: number | null;
  /** From the end of exercise; null when no reading shows the return to baseline. */
  recoveryTimeS: number | null;
};

/** True when a recording of durationS has repetitions to report. */
export function includesExercise({ exercise }: OximetryContext, durationS: number): boolean {
  return exercise !== null && durationS > exercise.startS;
}

/** False when the end of the recording, at durationS, shortened the exercise for a technical cause. */
export function isExerciseEndedByClinician(
  { exercise, partialReason }: OximetryContext,
  durationS: number,
): boolean {
  if (!exercise || exercise.endS - exercise.startS >= EXERCISE_DURATION_S) return false;
  return exercise.endS < durationS || partialReason === null || partialReason === 'stopped';
}

export function calculateBaselinePercent(restSamples: readonly OximetrySample[]): number | null {
  const valuesPercent = listSpo2Percents(restSamples);
  return valuesPercent.length >= BASELINE_MIN_DURATION_S ? calculateMedian(valuesPercent) : null;
}

/** Rounds to 0.001 point, so that representation error cannot move a fall across a limit. */
function calculateFallPoints(baselinePercent: number, spo2Percent: number): number {
  return Math.max(0, Math.round((baselinePercent - spo2Percent) * 1000) / 1000);
}

function findRecoveryTimeS(
  recoverySamples: readonly OximetrySample[],
  baselinePercent: number,
  nadirPercent: number,
): number | null {
  const isAtBaseline = (spo2Percent: number | null): boolean =>
    spo2Percent !== null &&
    calculateFallPoints(baselinePercent, spo2Percent) <= RECOVERY_MARGIN_POINTS;
  const valuesPercent = recoverySamples.map(getSpo2Percent);
  const nadirIndex = isAtBaseline(nadirPercent) ? -1 : valuesPercent.lastIndexOf(nadirPercent);
  const timeS = valuesPercent.findIndex(
    (value, index) => index > nadirIndex && isAtBaseline(value),
  );
  return timeS === -1 ? null : timeS;
}

function hasCoverage(samples: readonly OximetrySample[], startS: number, endS: number): boolean {
  const goodDurationS = listReadings(samples.slice(startS, endS)).length;
  return 100 * goodDurationS >= MIN_COVERAGE_PERCENT * (endS - startS);
}

function findInconclusiveReason(
  samples: readonly OximetrySample[],
  { startS, endS }: Pick<Exercise, 'startS' | 'endS'>,
  baselinePercent: number | null,
): InconclusiveReason | null {
  if (endS === startS) return 'no_exercise';
  if (baselinePercent === null) return 'no_baseline';
  if (endS - startS < EXERCISE_DURATION_S) return 'short_exercise';
  const isCovered =
    hasCoverage(samples, endS - LATE_EXERCISE_DURATION_S, endS) &&
    hasCoverage(samples, endS, endS + EARLY_RECOVERY_DURATION_S);
  return isCovered ? null : 'low_coverage';
}

export function analyzeSitToStand(
  samples: readonly OximetrySample[],
  exercise: Exercise | null,
): SitToStandFigures {
  // A partial recording can end before either boundary.
  const startS = Math.min(exercise?.startS ?? Infinity, samples.length);
  const endS = Math.min(exercise?.endS ?? Infinity, samples.length);
  const laterSamples = samples.slice(startS);
  const laterReadings = listReadings(laterSamples);
  const spo2Statistics = calculateStatistics(listSpo2Percents(laterSamples));
  const heartRates = calculateStatistics(laterReadings.map(({ heartRateBpm }) => heartRateBpm));
  const baselinePercent = calculateBaselinePercent(samples.slice(0, startS));
  const nadirPercent = spo2Statistics?.min ?? null;
  const figures = {
    baselineSpo2Percent: baselinePercent,
    nadirSpo2Percent: nadirPercent,
    inconclusiveReason: findInconclusiveReason(samples, { startS, endS }, baselinePercent),
    exerciseDurationS: endS - startS,
    peakHeartRateBpm: heartRates?.max ?? null,
  };
  if (baselinePercent === null || nadirPercent === null) {
    return { ...figures, fallPoints: null, isDesaturation: false, recoveryTimeS: null };
  }
  const isDesaturated = (spo2Percent: number): boolean =>
    calculateFallPoints(baselinePercent, spo2Percent) >= DESATURATION_FALL_POINTS;
  return {
    ...figures,
    fallPoints: calculateFallPoints(baselinePercent, nadirPercent),
    isDesaturation: hasLowRun(laterSamples, DESATURATION_MIN_DURATION_S, isDesaturated),
    recoveryTimeS: findRecoveryTimeS(samples.slice(endS), baselinePercent, nadirPercent),
  };
}
