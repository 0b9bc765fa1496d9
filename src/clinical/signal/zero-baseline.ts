import { calculateMean } from '@/src/clinical/signal/samples';
import { toMillilitres, toSampleCount } from '@/src/clinical/signal/units';

/** Every live stream begins with the spirometer held still and away from the mouth. */
export const BASELINE_SAMPLE_COUNT = toSampleCount(1);

// Heuristics. The mean of a block averages out sensor noise, but not a breath or a movement.
const OFFSET_LIMIT_MLPS = 100;
const BLOCK_SAMPLE_COUNT = toSampleCount(0.1);
const BLOCK_DEVIATION_LIMIT_MLPS = 25;

export type BaselineFault = 'baseline_unsteady' | 'baseline_offset';

function calculateMeanMlps(
  flowSamples: readonly number[],
  firstIndex: number,
  count: number,
): number {
  return toMillilitres(calculateMean(flowSamples.slice(firstIndex, firstIndex + count)));
}

/** Assesses the first BASELINE_SAMPLE_COUNT of flowSamples. */
export function findBaselineFault(flowSamples: readonly number[]): BaselineFault | null {
  const offsetMlps = calculateMeanMlps(flowSamples, 0, BASELINE_SAMPLE_COUNT);
  for (let index = 0; index < BASELINE_SAMPLE_COUNT; index += BLOCK_SAMPLE_COUNT) {
    const deviationMlps = calculateMeanMlps(flowSamples, index, BLOCK_SAMPLE_COUNT) - offsetMlps;
    if (Math.abs(deviationMlps) > BLOCK_DEVIATION_LIMIT_MLPS) return 'baseline_unsteady';
  }
  return Math.abs(offsetMlps) > OFFSET_LIMIT_MLPS ? 'baseline_offset' : null;
}

/** Rounds to 0.1 mL/s to keep records small. Adding 0 turns -0, which JSON lacks, into 0. */
function subtractOffset(flowSamples: readonly number[], offsetMlps: number): number[] {
  return flowSamples.map((flowLps) => Math.round(flowLps * 1e4 - offsetMlps * 10) / 1e4 + 0);
}

/**
 * Returns a function from each raw packet of a stream to its corrected samples. It buffers the
 * baseline until that is complete, and subtracts nothing after a baseline with a fault.
 */
export function createZeroCorrector(): (rawSamples: readonly number[]) => number[] {
  const bufferedSamples: number[] = [];
  let offsetMlps: number | null = null;

  return (rawSamples) => {
    if (offsetMlps !== null) return subtractOffset(rawSamples, offsetMlps);
    bufferedSamples.push(...rawSamples);
    if (bufferedSamples.length < BASELINE_SAMPLE_COUNT) return [];
    offsetMlps = findBaselineFault(bufferedSamples)
      ? 0
      : calculateMeanMlps(bufferedSamples, 0, BASELINE_SAMPLE_COUNT);
    return subtractOffset(bufferedSamples, offsetMlps);
  };
}
