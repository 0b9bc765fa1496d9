import { calculateRange } from '@/src/clinical/signal/samples';
import { toMillilitres, toSampleCount } from '@/src/clinical/signal/units';

export const PLATEAU_SAMPLE_COUNT = toSampleCount(1);
export const PLATEAU_LIMIT_ML = 25;
/** ATS/ERS 2019: an expiration of this duration is complete without a plateau. */
export const COMPLETE_EXPIRATION_MS = 15_000;

/** ATS/ERS 2019: volume varies by less than 0.025 L in the second that ends at endIndex. */
export function isPlateauEnd(volumeSamples: readonly number[], endIndex: number): boolean {
  const startIndex = endIndex - PLATEAU_SAMPLE_COUNT;
  // The end points reject most windows without a scan.
  const netChangeL = Math.abs(volumeSamples[endIndex] - volumeSamples[startIndex]);
  if (toMillilitres(netChangeL) >= PLATEAU_LIMIT_ML) return false;
  const rangeL = calculateRange(volumeSamples.slice(startIndex, endIndex + 1));
  return toMillilitres(rangeL) < PLATEAU_LIMIT_ML;
}
