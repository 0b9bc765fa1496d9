import { type BreathPhase, getPhaseVolumeL } from '@/src/clinical/signal/breath-phases';
import { type Blow, findBlow } from '@/src/clinical/signal/find-blow';
import {
  findCrossingPosition,
  interpolateSample,
  SAMPLE_INTERVAL_S,
} from '@/src/clinical/signal/samples';
import { toSampleCount, toSeconds } from '@/src/clinical/signal/units';
import type { ForcedMeasurement } from '@/src/records/forced-trial';

const SLOPE_SAMPLE_COUNT = toSampleCount(0.08);
/** The lungs count as full within this volume of the end of the inspiration. */
const FULL_INFLATION_MARGIN_L = 0.025;

/** Element i is the volume exhaled i samples after the onset. */
function integrateBlow(flowSamples: readonly number[], { onsetIndex, endIndex }: Blow): number[] {
  const volumesL = new Array<number>(endIndex - onsetIndex + 1);
  let volumeL = 0;
  volumesL[0] = volumeL;
  for (let offset = 1; offset < volumesL.length; offset++) {
    volumeL += flowSamples[onsetIndex + offset] * SAMPLE_INTERVAL_S;
    volumesL[offset] = volumeL;
  }
  return volumesL;
}

/** Back-extrapolation: the position at which the steepest 80 ms slope meets zero volume. */
function findTimeZeroPosition(volumesL: readonly number[]): number {
  const lastIndex = volumesL.length - 1;
  let steepestIndex = 0;
  let largestGainL = 0;
  for (let index = 0; index < lastIndex; index++) {
    const gainL = volumesL[Math.min(index + SLOPE_SAMPLE_COUNT, lastIndex)] - volumesL[index];
    if (gainL > largestGainL) {
      largestGainL = gainL;
      steepestIndex = index;
    }
  }
  return Math.max(0, steepestIndex - (volumesL[steepestIndex] / largestGainL) * SLOPE_SAMPLE_COUNT);
}

function measureRiseTimeS(flowSamples: readonly number[], blow: Blow): number {
  const pefLps = flowSamples[blow.peakIndex];
  const firstIndex = Math.max(0, blow.onsetIndex);
  return toSeconds(
    findCrossingPosition(flowSamples, 0.9 * pefLps, firstIndex) -
      findCrossingPosition(flowSamples, 0.1 * pefLps, firstIndex),
  );
}

/** Noise can put the minimum volume anywhere in a breath hold, so this finds where it began. */
function findFullInflationIndex(flowSamples: readonly number[], inspiration: BreathPhase): number {
  let index = inspiration.end.index;
  for (let remainingL = 0; index > 0 && remainingL < FULL_INFLATION_MARGIN_L; index--) {
    remainingL -= flowSamples[index] * SAMPLE_INTERVAL_S;
  }
  return index + 1;
}

/**
 * Measures the forced expiration in flowSamples (BTPS L/s at 100 Hz, expiration positive) by
 * ATS/ERS 2019, whether or not it is acceptable. Returns null without an expiration.
 */
export function measureForcedTrial(flowSamples: readonly number[]): ForcedMeasurement | null {
  const blow = findBlow(flowSamples);
  if (!blow) return null;

  const { onsetIndex, endIndex, previousInspiration, nextInspiration } = blow;
  const volumesL = integrateBlow(flowSamples, blow);
  const fvcL = volumesL[volumesL.length - 1];
  const zeroPosition = findTimeZeroPosition(volumesL);
  const timeZeroS = toSeconds(onsetIndex + zeroPosition);
  const position25 = findCrossingPosition(volumesL, 0.25 * fvcL);
  const position50 = findCrossingPosition(volumesL, 0.5 * fvcL, Math.floor(position25));
  const position75 = findCrossingPosition(volumesL, 0.75 * fvcL, Math.floor(position50));
  // A flow sample is the mean over the interval that ends at its volume, so it lags by half a sample.
  const flowOffset = onsetIndex + 0.5;

  return {
    expirationStartIndex: Math.max(0, onsetIndex),
    expirationEndIndex: endIndex,
    timeZeroS,
    fev1L: interpolateSample(volumesL, zeroPosition + toSampleCount(1)),
    fvcL,
    pefLps: flowSamples[blow.peakIndex],
    fef2575Lps: (0.5 * fvcL) / toSeconds(position75 - position25),
    fef25Lps: interpolateSample(flowSamples, flowOffset + position25),
    fef50Lps: interpolateSample(flowSamples, flowOffset + position50),
    fef75Lps: interpolateSample(flowSamples, flowOffset + position75),
    fev075L: interpolateSample(volumesL, zeroPosition + toSampleCount(0.75)),
    fev6L: interpolateSample(volumesL, zeroPosition + toSampleCount(6)),
    fivcL: nextInspiration ? getPhaseVolumeL(nextInspiration) : null,
    bevL: interpolateSample(volumesL, zeroPosition),
    fetS: toSeconds(endIndex) - timeZeroS,
    riseTimeS: measureRiseTimeS(flowSamples, blow),
    hesitationTimeS: previousInspiration
      ? timeZeroS - toSeconds(findFullInflationIndex(flowSamples, previousInspiration))
      : null,
  };
}
