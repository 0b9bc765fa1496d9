import { FLOW_SAMPLE_RATE_HZ } from '@/src/records/trial-fields';

export const SAMPLE_INTERVAL_S = 1 / FLOW_SAMPLE_RATE_HZ;

/** The fields of a trial record that its signal determines. */
export type TrialAnalysis<Trial> = Omit<
  Trial,
  'id' | 'ownerId' | 'sessionId' | 'index' | 'recordedAt' | 'accepted' | 'isRepeated'
>;

/** Element i is the volume in L after flow sample i. */
export function integrateFlow(flowSamples: readonly number[]): number[] {
  let volumeL = 0;
  return flowSamples.map((flowLps) => (volumeL += flowLps * SAMPLE_INTERVAL_S));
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
export function smoothFlow(flowSamples: readonly number[]): number[] {
  const lastIndex = flowSamples.length - 1;
  return flowSamples.map((flowLps, index) => {
    const previousLps = index > 0 ? flowSamples[index - 1] : flowLps;
    const nextLps = index < lastIndex ? flowSamples[index + 1] : flowLps;
    return (previousLps + flowLps + nextLps) / 3;
  });
}

/** The index of the first largest sample from firstIndex to lastIndex, both included. */
export function findPeakIndex(
  samples: readonly number[],
  firstIndex: number,
  lastIndex: number,
): number {
  let peakIndex = firstIndex;
  for (let index = firstIndex + 1; index <= lastIndex; index++) {
    if (samples[index] > samples[peakIndex]) peakIndex = index;
  }
  return peakIndex;
}

/** The last non-positive sample up to fromIndex, or -1 when the recording starts with flow. */
export function findOnsetIndex(flowSamples: readonly number[], fromIndex: number): number {
  let index = fromIndex;
  while (index >= 0 && flowSamples[index] > 0) index--;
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

export function calculateRange(values: readonly number[]): number {
  return Math.max(...values) - Math.min(...values);
}
