import { createSignalFinding, isInFirstSecond } from '@/src/clinical/forced/findings';
import { isYoungChild } from '@/src/clinical/forced/limits';
import { findBreathPhases } from '@/src/clinical/signal/breath-phases';
import {
  COMPLETE_EXPIRATION_MS,
  isPlateauEnd,
  PLATEAU_SAMPLE_COUNT,
} from '@/src/clinical/signal/plateau';
import { findPeakIndex, integrateFlow } from '@/src/clinical/signal/samples';
import {
  toMillilitres,
  toMilliseconds,
  toSampleCount,
  toSeconds,
} from '@/src/clinical/signal/units';
import type { Finding, ForcedMeasurement } from '@/src/records/forced-trial';

/** A smaller reverse flow is within what a plateau allows, such as a sensor's zero offset. */
const INSPIRATION_ONSET_FLOW_LPS = -0.025;
const TAPER_WINDOW_SAMPLE_COUNT = toSampleCount(0.5);
const TAPERED_WINDOW_LIMIT_ML = 50;
const REMAINING_VOLUME_LIMIT_ML = 150;

/** The last sample before the next inspiration, or the last of the recording. */
function findLastHoldIndex(flowSamples: readonly number[], expirationEndIndex: number): number {
  const inspiration = findBreathPhases(flowSamples).find(
    ({ start }) => start.index === expirationEndIndex,
  );
  let index = inspiration?.detectedIndex ?? flowSamples.length - 1;
  while (index > expirationEndIndex && flowSamples[index] <= INSPIRATION_ONSET_FLOW_LPS) index--;
  return index;
}

function findPlateauStartIndex(
  volumesL: readonly number[],
  peakIndex: number,
  lastIndex: number,
): number | null {
  for (let index = peakIndex + PLATEAU_SAMPLE_COUNT; index <= lastIndex; index++) {
    if (isPlateauEnd(volumesL, index)) return index - PLATEAU_SAMPLE_COUNT;
  }
  return null;
}

/**
 * Heuristic. The volumes of two adjacent windows that end at stopIndex start a geometric series,
 * whose remaining sum is the volume that the patient had still to exhale.
 */
function hasFlowTapered(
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

/** Returns the NO_PLATEAU and EARLY_TERMINATION findings of a blow. */
export function assessEndOfExpiration(
  flowSamples: readonly number[],
  { expirationStartIndex, expirationEndIndex, timeZeroS }: ForcedMeasurement,
  ageYears: number,
): Finding[] {
  const volumesL = integrateFlow(flowSamples);
  const peakIndex = findPeakIndex(flowSamples, expirationStartIndex, expirationEndIndex);
  const lastHoldIndex = findLastHoldIndex(flowSamples, expirationEndIndex);
  const plateauIndex = findPlateauStartIndex(volumesL, peakIndex, lastHoldIndex);
  const stopIndex = plateauIndex ?? expirationEndIndex;
  const stopTimeS = toSeconds(stopIndex) - timeZeroS;
  if (toMilliseconds(stopTimeS) >= COMPLETE_EXPIRATION_MS) return [];

  const isTooShort = isInFirstSecond(stopTimeS) && !isYoungChild(ageYears);
  const isEarly = isTooShort || !hasFlowTapered(volumesL, peakIndex, stopIndex);
  const earlyTermination = createSignalFinding('EARLY_TERMINATION', stopTimeS);
  if (plateauIndex !== null) return isEarly ? [earlyTermination] : [];

  // NO_PLATEAU alone leaves FEV1 acceptable, which is wrong for a blow cut off before 1 s.
  const noPlateau = createSignalFinding('NO_PLATEAU', stopTimeS);
  return isEarly && isInFirstSecond(stopTimeS) ? [noPlateau, earlyTermination] : [noPlateau];
}
