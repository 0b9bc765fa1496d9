import { toMillilitres, toSampleCount } from '@/src/clinical/signal/units';

// Heuristics. The tail of an obstructed blow with a time constant of 15 s deviates from a straight
// line by 5% of its volume, and a fixed upper airway obstruction gives a flow above MAX_OFFSET_LPS.
const WINDOW_DURATION_S = 6;
const STEP_SAMPLE_COUNT = toSampleCount(0.5);
const DEVIATION_LIMIT_FRACTION = 0.007;
const DEVIATION_LIMIT_FLOOR_L = 0.0015;

export const MAX_OFFSET_LPS = 0.25;
export const CONSTANT_FLOW_SAMPLE_COUNT = toSampleCount(WINDOW_DURATION_S);

/** The flow of the 6 s that end at endIndex, if it is small and volume follows a straight line. */
export function findConstantFlowMlps(volumesL: readonly number[], endIndex: number): number | null {
  const startIndex = endIndex - CONSTANT_FLOW_SAMPLE_COUNT;
  if (startIndex < 0) return null;
  const gainL = volumesL[endIndex] - volumesL[startIndex];
  const flowLps = gainL / WINDOW_DURATION_S;
  if (Math.abs(flowLps) > MAX_OFFSET_LPS) return null;

  const limitL = Math.max(DEVIATION_LIMIT_FLOOR_L, DEVIATION_LIMIT_FRACTION * Math.abs(gainL));
  for (let index = startIndex + STEP_SAMPLE_COUNT; index < endIndex; index += STEP_SAMPLE_COUNT) {
    const linearL =
      volumesL[startIndex] + (gainL * (index - startIndex)) / CONSTANT_FLOW_SAMPLE_COUNT;
    if (Math.abs(volumesL[index] - linearL) > limitL) return null;
  }
  return toMillilitres(flowLps);
}
