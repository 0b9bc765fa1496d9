import { hasLowRun, listSpo2Percents } from '@/src/clinical/oximetry/classify-sample';
import type { OximetrySample } from '@/src/records/oximetry';
import type { Spo2Target } from '@/src/records/patient';

// Heuristic limits: no standard defines a low reading within a spot check.
export const LOW_READING_LIMITS_PERCENT: Record<Spo2Target, number> = { '94-98': 90, '88-92': 85 };
const LOW_READING_MIN_DURATION_S = 5;

/** Both figures cover every second below the limit, including those outside the longest run. */
export type LowReading = { lowestSpo2Percent: number; durationS: number };

/** Depends on neither the mean, the length nor the signal quality of the recording. */
export function findLowReading(
  samples: readonly OximetrySample[],
  spo2Target: Spo2Target,
): LowReading | null {
  const isLow = (spo2Percent: number): boolean =>
    spo2Percent < LOW_READING_LIMITS_PERCENT[spo2Target];
  if (!hasLowRun(samples, LOW_READING_MIN_DURATION_S, isLow)) return null;

  const lowValuesPercent = listSpo2Percents(samples).filter(isLow);
  return { lowestSpo2Percent: Math.min(...lowValuesPercent), durationS: lowValuesPercent.length };
}
