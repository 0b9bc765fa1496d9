import { calculateRange } from '@/src/clinical/signal/samples';
import { toMillilitres, toSampleCount } from '@/src/clinical/signal/units';

export const PLATEAU_SAMPLE_COUNT = toSampleCount(1);
/** Less than 25 mL after rounding to integer millilitres. */
export const PLATEAU_LIMIT_L = 0.0245;
/** ATS/ERS 2019: an expiration of this duration is complete without a plateau. */
export const COMPLETE_EXPIRATION_MS = 15_000;

// Heuristics.
const TAPER_WINDOW_SAMPLE_COUNT = toSampleCount(0.5);
const TAPERED_WINDOW_LIMIT_ML = 50;
const REMAINING_VOLUME_LIMIT_ML = 150;

/**
 * ATS/ERS 2019: volume varies by less than 0.025 L for 1 s. Returns the start of the first such
 * second from firstIndex to lastIndex, or null.
 */
export function findPlateauIndex(
  volumesL: readonly number[],
  firstIndex: number,
  lastIndex: number,
): number | null {
  for (let index = firstIndex; index + PLATEAU_SAMPLE_COUNT <= lastIndex; index++) {
    const endIndex = index + PLATEAU_SAMPLE_COUNT;
    // The end points reject most windows without a scan.
    const netChangeL = volumesL[endIndex] - volumesL[index];
    if (netChangeL >= PLATEAU_LIMIT_L || netChangeL <= -PLATEAU_LIMIT_L) continue;
    if (calculateRange(volumesL.slice(index, endIndex + 1)) < PLATEAU_LIMIT_L) return index;
  }
  return null;
}

/**
 * The volumes of two adjacent windows that end at stopIndex start a geometric series, whose
 * remaining sum is the volume that the patient had still to exhale.
 */
export function hasFlowTapered(
  volumesL: readonly number[],
  peakIndex: number,
  stopIndex: number,
): boolean {
  const windowLength = Math.min(TAPER_WINDOW_SAMPLE_COUNT, Math.floor((stopIndex - peakIndex) / 2));
  if (windowLength === 0) return false;
  const middleIndex = stopIndex - windowLength;
  const firstMl = toMillilitres(volumesL[middleIndex] - volumesL[middleIndex - windowLength]);
  const secondMl = toMillilitres(volumesL[stopIndex] - volumesL[middleIndex]);
  if (secondMl <= TAPERED_WINDOW_LIMIT_ML) return true;
  return firstMl > secondMl && secondMl ** 2 / (firstMl - secondMl) <= REMAINING_VOLUME_LIMIT_ML;
}
