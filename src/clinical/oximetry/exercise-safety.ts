import { hasLowRun } from '@/src/clinical/oximetry/classify-sample';
import { findLowReading } from '@/src/clinical/oximetry/low-reading';
import { calculateBaselinePercent } from '@/src/clinical/oximetry/sit-to-stand';
import { SPO2_TARGET_RANGES } from '@/src/clinical/oximetry/spo2-target';
import type { OximetrySample } from '@/src/records/oximetry';
import type { Spo2Target } from '@/src/records/patient';

/** The limit in common use for field exercise tests. */
const EXERCISE_STOP_SPO2_PERCENT = 80;
const EXERCISE_STOP_MIN_DURATION_S = 3;

type RestWarning =
  | { code: 'below_target' | 'low_reading'; spo2Percent: number }
  | { code: 'no_baseline'; spo2Percent: null };

/** Returns why the clinician must confirm the start of the exercise, or null. */
export function findRestWarning(
  restSamples: readonly OximetrySample[],
  spo2Target: Spo2Target,
): RestWarning | null {
  const baselinePercent = calculateBaselinePercent(restSamples);
  if (baselinePercent !== null && baselinePercent < SPO2_TARGET_RANGES[spo2Target].minPercent) {
    return { code: 'below_target', spo2Percent: baselinePercent };
  }
  const lowReading = findLowReading(restSamples, spo2Target);
  if (lowReading) return { code: 'low_reading', spo2Percent: lowReading.lowestSpo2Percent };
  return baselinePercent === null ? { code: 'no_baseline', spo2Percent: null } : null;
}

/** Stays true after SpO2 rises or the signal is lost, so that the advice is never withdrawn. */
export function isStopAdvised(exerciseSamples: readonly OximetrySample[]): boolean {
  return hasLowRun(
    exerciseSamples,
    EXERCISE_STOP_MIN_DURATION_S,
    (spo2Percent) => spo2Percent < EXERCISE_STOP_SPO2_PERCENT,
  );
}
