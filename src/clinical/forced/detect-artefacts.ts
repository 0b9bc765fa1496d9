import { PLATEAU_LIMIT_ML } from '@/src/clinical/signal/plateau';
import { SAMPLE_INTERVAL_S } from '@/src/clinical/signal/samples';
import { toMillilitres, toSampleCount } from '@/src/clinical/signal/units';
import type { ForcedMeasurement } from '@/src/records/forced-trial';

// ATS/ERS 2019 names these artefacts but gives no thresholds, so all of these are heuristics.
// Each detector takes the 30 ms mean flow and returns a sample index, or null.

const COUGH_WINDOW_SAMPLE_COUNT = toSampleCount(0.2);
const COUGH_MIN_REGAIN_LPS = 0.5;

const CLOSURE_FALL_SAMPLE_COUNT = toSampleCount(0.1);
const CLOSURE_HOLD_SAMPLE_COUNT = toSampleCount(0.3);
const CLOSURE_MIN_FLOW_LPS = 0.3;
/** Sensor noise keeps a closed glottis from reading exactly zero. */
const ZERO_FLOW_TOLERANCE_LPS = 0.04;

const LEAK_MIN_SAMPLE_COUNT = toSampleCount(1);
const LEAK_VOLUME_LIMIT_ML = 100;
const LEAK_MAX_FLOW_MLPS = 300;

/** In the first second, flow halves within 200 ms and then recovers within 200 ms. */
export function findCoughIndex(
  meanFlows: readonly number[],
  { expirationStartIndex, expirationEndIndex, timeZeroS, pefLps }: ForcedMeasurement,
): number | null {
  const minRegainMlps = toMillilitres(Math.max(COUGH_MIN_REGAIN_LPS, 0.1 * pefLps));
  const lastIndex = Math.min(toSampleCount(timeZeroS + 1), expirationEndIndex);
  // Noise before the blast also halves and is followed by a rise, so the search starts after it.
  let firstIndex = expirationStartIndex;
  while (firstIndex < lastIndex && toMillilitres(meanFlows[firstIndex]) < minRegainMlps) {
    firstIndex++;
  }

  for (let index = firstIndex + 1; index <= lastIndex; index++) {
    const windowStartIndex = Math.max(firstIndex, index - COUGH_WINDOW_SAMPLE_COUNT);
    const windowEndIndex = Math.min(expirationEndIndex, index + COUGH_WINDOW_SAMPLE_COUNT);
    const flowMlps = toMillilitres(meanFlows[index]);
    const beforeMlps = toMillilitres(Math.max(...meanFlows.slice(windowStartIndex, index)));
    const afterMlps = toMillilitres(Math.max(...meanFlows.slice(index, windowEndIndex + 1)));
    if (flowMlps <= beforeMlps / 2 && afterMlps - flowMlps >= minRegainMlps) return index;
  }
  return null;
}

function isZeroFlow(flowLps: number): boolean {
  return Math.abs(flowLps) <= ZERO_FLOW_TOLERANCE_LPS;
}

/** A substantial flow falls to zero within 100 ms and stays there for 0.3 s. */
export function findGlotticClosureIndex(
  meanFlows: readonly number[],
  { expirationStartIndex, expirationEndIndex, pefLps }: ForcedMeasurement,
): number | null {
  const minFlowMlps = toMillilitres(Math.max(CLOSURE_MIN_FLOW_LPS, 0.1 * pefLps));
  // The 30 ms mean shortens a run of zero flow by one sample at each end.
  const holdSampleCount = CLOSURE_HOLD_SAMPLE_COUNT - 2;
  const lastIndex = Math.min(
    expirationEndIndex + CLOSURE_FALL_SAMPLE_COUNT,
    meanFlows.length - holdSampleCount,
  );

  for (let index = expirationStartIndex + 1; index <= lastIndex; index++) {
    if (!isZeroFlow(meanFlows[index]) || isZeroFlow(meanFlows[index - 1])) continue;
    const fallStartIndex = Math.max(expirationStartIndex, index - CLOSURE_FALL_SAMPLE_COUNT);
    const beforeMlps = toMillilitres(Math.max(...meanFlows.slice(fallStartIndex, index)));
    if (beforeMlps < minFlowMlps) continue;
    if (meanFlows.slice(index, index + holdSampleCount).every(isZeroFlow)) return index - 1;
  }
  return null;
}

/**
 * Volume drifts down from its maximum, too slowly for an inspiration. Only time with more reverse
 * flow than a plateau allows counts, so a breath hold before a gentle inspiration is not a leak.
 */
export function findLeakIndex(
  meanFlows: readonly number[],
  { expirationEndIndex }: ForcedMeasurement,
): number | null {
  let lostVolumeL = 0;
  let driftSampleCount = 0;
  for (let index = expirationEndIndex + 1; index < meanFlows.length; index++) {
    const reverseFlowMlps = toMillilitres(-meanFlows[index]);
    if (reverseFlowMlps >= LEAK_MAX_FLOW_MLPS) return null;
    lostVolumeL -= meanFlows[index] * SAMPLE_INTERVAL_S;
    if (reverseFlowMlps >= PLATEAU_LIMIT_ML) driftSampleCount++;
    const hasLostVolume = toMillilitres(lostVolumeL) > LEAK_VOLUME_LIMIT_ML;
    if (hasLostVolume && driftSampleCount >= LEAK_MIN_SAMPLE_COUNT) return index;
  }
  return null;
}
