import { PLATEAU_LIMIT_L } from '@/src/clinical/signal/plateau';
import { calculateRange } from '@/src/clinical/signal/samples';
import { toMillilitres, toSampleCount } from '@/src/clinical/signal/units';

// Heuristics. An obstructed blow with a time constant of 15 s loses 23% of its flow from the first
// window to the third, and a fixed upper airway obstruction gives a flow above MAX_OFFSET_LPS.
const WINDOW_DURATION_S = 2;
const WINDOW_SAMPLE_COUNT = toSampleCount(WINDOW_DURATION_S);
const VARIATION_LIMIT_FRACTION = 0.06;
const VARIATION_LIMIT_FLOOR_L = 0.003;
export const MAX_OFFSET_LPS = 0.25;

export const CONSTANT_FLOW_SAMPLE_COUNT = 3 * WINDOW_SAMPLE_COUNT;

/** The flow of the 6 s that end at endIndex if it is small and does not decay; otherwise null. */
export function findConstantFlowMlps(volumesL: readonly number[], endIndex: number): number | null {
  const startIndex = endIndex - CONSTANT_FLOW_SAMPLE_COUNT;
  if (startIndex < 0) return null;
  const firstL = volumesL[startIndex + WINDOW_SAMPLE_COUNT] - volumesL[startIndex];
  const thirdL = volumesL[endIndex] - volumesL[endIndex - WINDOW_SAMPLE_COUNT];
  const secondL = volumesL[endIndex] - volumesL[startIndex] - firstL - thirdL;
  const variationL = Math.max(firstL, secondL, thirdL) - Math.min(firstL, secondL, thirdL);
  const limitL = Math.max(VARIATION_LIMIT_FLOOR_L, VARIATION_LIMIT_FRACTION * Math.abs(secondL));
  const flowLps = secondL / WINDOW_DURATION_S;
  if (variationL > limitL || Math.abs(flowLps) > MAX_OFFSET_LPS) return null;
  // A whole breath inside one window also has no net volume.
  const rangeL = calculateRange(volumesL.slice(startIndex, endIndex + 1));
  return rangeL - Math.abs(firstL + secondL + thirdL) < PLATEAU_LIMIT_L
    ? toMillilitres(flowLps)
    : null;
}
