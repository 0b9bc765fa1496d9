import { listReadings } from '@/src/clinical/oximetry/classify-sample';
import { calculateMedian } from '@/src/clinical/signal/samples';
import type { OximetrySample } from '@/src/records/oximetry';

// The limits of the highest pulse score in NEWS2, which applies from age 16.
const MIN_AGE_YEARS = 16;
export const LOW_HEART_RATE_MAX_BPM = 40;
export const NORMAL_HEART_RATE_MAX_BPM = 130;

const MEDIAN_MIN_DURATION_S = 5;

export type HeartRateFlag = 'low_heart_rate' | 'high_heart_rate';

export function calculateRestingHeartRateBpm(
  restSamples: readonly OximetrySample[],
): number | null {
  const heartRatesBpm = listReadings(restSamples).map(({ heartRateBpm }) => heartRateBpm);
  return heartRatesBpm.length >= MEDIAN_MIN_DURATION_S ? calculateMedian(heartRatesBpm) : null;
}

export function getHeartRateFlag(
  restingHeartRateBpm: number | null,
  ageYears: number,
): HeartRateFlag | null {
  if (restingHeartRateBpm === null || ageYears < MIN_AGE_YEARS) return null;
  if (restingHeartRateBpm <= LOW_HEART_RATE_MAX_BPM) return 'low_heart_rate';
  return restingHeartRateBpm > NORMAL_HEART_RATE_MAX_BPM ? 'high_heart_rate' : null;
}
