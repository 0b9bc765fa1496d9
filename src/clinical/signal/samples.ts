import { FLOW_SAMPLE_RATE_HZ } from '@/src/records/trial-fields';

export const SAMPLE_INTERVAL_S = 1 / FLOW_SAMPLE_RATE_HZ;

/** The fields of a trial record that its signal determines. */
export type TrialAnalysis<Trial> = Omit<
  Trial,
  'id' | 'ownerId' | 'sessionId' | 'index' | 'recordedAt' | 'accepted' | 'isRepeated'
>;

/** volumesL is the integral of flowSamples. */
export type FlowSignal = { flowSamples: readonly number[]; volumesL: readonly number[] };

/** Element i is the volume in L after flow sample i. */
export function integrateFlow(flowSamples: readonly number[]): number[] {
  const volumesL = flowSamples.slice();
  let volumeL = 0;
  for (let index = 0; index < volumesL.length; index++) {
    volumeL += volumesL[index] * SAMPLE_INTERVAL_S;
    volumesL[index] = volumeL;
  }
  return volumesL;
}

/** Rounds volumes to 0.1 mL to keep records small. Adding 0 turns -0, which JSON lacks, into 0. */
export function createStoredSamples(flowSamples: readonly number[]): {
  flowSamples: number[];
  volumeSamples: number[];
} {
  return {
    flowSamples: [...flowSamples],
    volumeSamples: integrateFlow(flowSamples).map((volumeL) => Math.round(volumeL * 1e4) / 1e4 + 0),
  };
}

/** The centred 30 ms mean. The first and last samples stand in for their missing neighbours. */
export function getSmoothedFlowLps(flowSamples: readonly number[], index: number): number {
  const flowLps = flowSamples[index];
  const previousLps = index > 0 ? flowSamples[index - 1] : flowLps;
  const nextLps = index < flowSamples.length - 1 ? flowSamples[index + 1] : flowLps;
  return (previousLps + flowLps + nextLps) / 3;
}

/** The last sample up to fromIndex that does not exceed levelLps, or -1 when there is none. */
export function findOnsetIndex(
  flowSamples: readonly number[],
  fromIndex: number,
  levelLps: number,
): number {
  let index = fromIndex;
  while (index >= 0 && flowSamples[index] > levelLps) index--;
  return index;
}

/** The value at a fractional index. A position outside samples gives the nearest end. */
export function interpolateSample(samples: readonly number[], position: number): number {
  const lastIndex = samples.length - 1;
  if (position <= 0) return samples[0];
  if (position >= lastIndex) return samples[lastIndex];
  const index = Math.floor(position);
  return samples[index] + (position - index) * (samples[index + 1] - samples[index]);
}

/** The fractional index at which samples first reach level, searching from firstIndex. */
export function findCrossingPosition(
  samples: readonly number[],
  level: number,
  firstIndex = 0,
): number {
  let index = firstIndex;
  while (index < samples.length - 1 && samples[index] < level) index++;
  if (index === firstIndex) return index;
  return index - (samples[index] - level) / (samples[index] - samples[index - 1]);
}

export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** NaN for no values. */
export function calculateMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (values.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

export function calculateRange(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}
