import { type BreathPhase, findBreathPhases } from '@/src/clinical/signal/breath-phases';
import { toMillilitres, toSeconds } from '@/src/clinical/signal/units';
import type { CheckStroke } from '@/src/records/calibration-check';

/** Sensor noise stays below this flow. */
export const PISTON_MOVING_FLOW_LPS = 0.1;
/** The offset that remains after zeroing stays below this flow. */
const PISTON_STOPPED_FLOW_LPS = 0.02;
/** A smaller phase is an adjustment of the piston, not a stroke. */
const STROKE_MIN_VOLUME_ML = 500;

export type SyringeStroke = Omit<CheckStroke, 'speed'>;

/** Excludes the pauses at both ends of phase, where a small offset would add volume. */
export function measureStroke(
  flowSamples: readonly number[],
  { direction, start, end }: BreathPhase,
): SyringeStroke | null {
  const sign = direction === 'expiration' ? 1 : -1;
  const exceedsFlow = (index: number, limitLps: number): boolean =>
    sign * flowSamples[index] > limitLps;

  let firstIndex = start.index + 1;
  let lastIndex = end.index;
  while (firstIndex < lastIndex && !exceedsFlow(firstIndex, PISTON_MOVING_FLOW_LPS)) firstIndex++;
  while (lastIndex > firstIndex && !exceedsFlow(lastIndex, PISTON_MOVING_FLOW_LPS)) lastIndex--;
  while (exceedsFlow(firstIndex - 1, PISTON_STOPPED_FLOW_LPS)) firstIndex--;
  while (exceedsFlow(lastIndex + 1, PISTON_STOPPED_FLOW_LPS)) lastIndex++;

  const sampleCount = lastIndex - firstIndex + 1;
  let flowSumLps = 0;
  for (let index = firstIndex; index <= lastIndex; index++) flowSumLps += flowSamples[index];
  const meanFlowLps = (sign * flowSumLps) / sampleCount;
  const volumeMl = toMillilitres(meanFlowLps * toSeconds(sampleCount));
  if (volumeMl < STROKE_MIN_VOLUME_ML) return null;
  return { direction, volumeL: volumeMl / 1000, meanFlowLps: toMillilitres(meanFlowLps) / 1000 };
}

export function measureSyringeStrokes(flowSamples: readonly number[]): SyringeStroke[] {
  return findBreathPhases(flowSamples).flatMap((phase) => measureStroke(flowSamples, phase) ?? []);
}
