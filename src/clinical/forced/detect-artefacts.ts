import {
  CONSTANT_FLOW_SAMPLE_COUNT,
  findConstantFlowMlps,
} from '@/src/clinical/signal/constant-flow';
import {
  type FlowSignal,
  getSmoothedFlowLps,
  SAMPLE_INTERVAL_S,
} from '@/src/clinical/signal/samples';
import { toMillilitres, toSampleCount } from '@/src/clinical/signal/units';
import type { ForcedMeasurement } from '@/src/records/forced-trial';

// ATS/ERS 2019 names these artefacts but gives no thresholds, so all of these are heuristics.
// Each detector returns a sample index, or null.

const COUGH_WINDOW_SAMPLE_COUNT = toSampleCount(0.2);
const COUGH_MIN_REGAIN_LPS = 0.5;

const CLOSURE_FALL_SAMPLE_COUNT = toSampleCount(0.1);
const CLOSURE_HOLD_SAMPLE_COUNT = toSampleCount(0.3);
const CLOSURE_MIN_FLOW_LPS = 0.3;
/** Sensor noise keeps a closed glottis from reading exactly zero. */
const ZERO_FLOW_TOLERANCE_LPS = 0.04;

const LEAK_MIN_SAMPLE_COUNT = toSampleCount(1);
const LEAK_VOLUME_LIMIT_ML = 100;
const LEAK_MIN_FLOW_MLPS = 25;
const LEAK_MAX_FLOW_MLPS = 300;

const MIN_OFFSET_MLPS = 10;
const OFFSET_SEARCH_STEP_SAMPLE_COUNT = toSampleCount(1);

function getFlowMlps(flowSamples: readonly number[], index: number): number {
  return toMillilitres(getSmoothedFlowLps(flowSamples, index));
}

/** The largest smoothed flow from firstIndex to lastIndex, both included. */
function findLargestFlowMlps(
  flowSamples: readonly number[],
  firstIndex: number,
  lastIndex: number,
): number {
  let largestLps = -Infinity;
  for (let index = firstIndex; index <= lastIndex; index++) {
    largestLps = Math.max(largestLps, getSmoothedFlowLps(flowSamples, index));
  }
  return toMillilitres(largestLps);
}

/**
 * In the second after time zero, flow halves within 200 ms and then recovers within 200 ms. An
 * earlier dip is a hesitant start, which BEV judges.
 */
export function findCoughIndex(
  { flowSamples }: FlowSignal,
  { expirationEndIndex, timeZeroS, pefLps }: ForcedMeasurement,
): number | null {
  const minRegainMlps = toMillilitres(Math.max(COUGH_MIN_REGAIN_LPS, 0.1 * pefLps));
  const lastIndex = Math.min(toSampleCount(timeZeroS + 1), expirationEndIndex);
  // Noise before the blast also halves and is followed by a rise, so the search starts after it.
  let firstIndex = Math.max(0, toSampleCount(timeZeroS));
  while (firstIndex < lastIndex && getFlowMlps(flowSamples, firstIndex) < minRegainMlps)
    firstIndex++;

  // The backward scan knows the largest later flow, which rules out most samples without a window.
  let coughIndex: number | null = null;
  let largestLaterMlps = 0;
  const endIndex = Math.min(lastIndex + COUGH_WINDOW_SAMPLE_COUNT, expirationEndIndex);
  for (let index = endIndex; index > firstIndex; index--) {
    const flowMlps = getFlowMlps(flowSamples, index);
    if (flowMlps > largestLaterMlps) largestLaterMlps = flowMlps;
    if (index > lastIndex || largestLaterMlps - flowMlps < minRegainMlps) continue;
    const windowStartIndex = Math.max(firstIndex, index - COUGH_WINDOW_SAMPLE_COUNT);
    const windowEndIndex = Math.min(endIndex, index + COUGH_WINDOW_SAMPLE_COUNT);
    const beforeMlps = findLargestFlowMlps(flowSamples, windowStartIndex, index - 1);
    const afterMlps = findLargestFlowMlps(flowSamples, index, windowEndIndex);
    if (flowMlps <= beforeMlps / 2 && afterMlps - flowMlps >= minRegainMlps) coughIndex = index;
  }
  return coughIndex;
}

function isZeroFlow(flowSamples: readonly number[], firstIndex: number, count: number): boolean {
  for (let index = firstIndex; index < firstIndex + count; index++) {
    if (Math.abs(getSmoothedFlowLps(flowSamples, index)) > ZERO_FLOW_TOLERANCE_LPS) return false;
  }
  return true;
}

/** A substantial flow falls to zero within 100 ms and stays there for 0.3 s. */
export function findGlotticClosureIndex(
  { flowSamples }: FlowSignal,
  { expirationStartIndex, expirationEndIndex, pefLps }: ForcedMeasurement,
): number | null {
  const minFlowMlps = toMillilitres(Math.max(CLOSURE_MIN_FLOW_LPS, 0.1 * pefLps));
  const minFlowLps = minFlowMlps / 1000;
  // The 30 ms mean shortens a run of zero flow by one sample at each end.
  const holdSampleCount = CLOSURE_HOLD_SAMPLE_COUNT - 2;

  for (let fallIndex = expirationStartIndex; fallIndex <= expirationEndIndex; fallIndex++) {
    if (flowSamples[fallIndex] < minFlowLps || flowSamples[fallIndex + 1] >= minFlowLps) continue;
    const lastIndex = Math.min(
      fallIndex + 1 + CLOSURE_FALL_SAMPLE_COUNT,
      flowSamples.length - holdSampleCount,
    );
    for (let index = fallIndex + 1; index <= lastIndex; index++) {
      if (!isZeroFlow(flowSamples, index, holdSampleCount)) continue;
      const firstIndex = Math.max(expirationStartIndex, index - CLOSURE_FALL_SAMPLE_COUNT);
      if (findLargestFlowMlps(flowSamples, firstIndex, index - 1) >= minFlowMlps) return index - 1;
    }
  }
  return null;
}

/**
 * Volume drifts down from its maximum, too slowly for an inspiration. Only time with more reverse
 * flow than a plateau allows counts, so a breath hold before a gentle inspiration is not a leak.
 */
export function findLeakIndex(
  { flowSamples }: FlowSignal,
  { expirationEndIndex }: ForcedMeasurement,
): number | null {
  let lostVolumeL = 0;
  let driftSampleCount = 0;
  for (let index = expirationEndIndex + 1; index < flowSamples.length; index++) {
    const flowLps = getSmoothedFlowLps(flowSamples, index);
    const reverseFlowMlps = toMillilitres(-flowLps);
    if (reverseFlowMlps >= LEAK_MAX_FLOW_MLPS) return null;
    lostVolumeL -= flowLps * SAMPLE_INTERVAL_S;
    if (reverseFlowMlps >= LEAK_MIN_FLOW_MLPS) driftSampleCount++;
    const hasLostVolume = toMillilitres(lostVolumeL) > LEAK_VOLUME_LIMIT_ML;
    if (hasLostVolume && driftSampleCount >= LEAK_MIN_SAMPLE_COUNT) return index;
  }
  return null;
}

/** After the blast, flow stays constant and non-zero. Lungs empty with a decaying flow. */
export function findZeroOffsetIndex(
  { volumesL }: FlowSignal,
  { expirationStartIndex }: ForcedMeasurement,
): number | null {
  const firstEndIndex = expirationStartIndex + CONSTANT_FLOW_SAMPLE_COUNT;
  // The search starts at the last sample, where the coach ends a trial with this fault.
  for (
    let index = volumesL.length - 1;
    index >= firstEndIndex;
    index -= OFFSET_SEARCH_STEP_SAMPLE_COUNT
  ) {
    const flowMlps = findConstantFlowMlps(volumesL, index) ?? 0;
    if (Math.abs(flowMlps) >= MIN_OFFSET_MLPS) return index - CONSTANT_FLOW_SAMPLE_COUNT;
  }
  return null;
}
