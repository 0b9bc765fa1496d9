import { generateHalfBreath, generatePause } from '@/test/fakes/signals/flow-segments';
import { createSeededRandom } from '@/test/fakes/signals/seeded-random';

const SIGH_PROBABILITY = 0.3;
const SIGH_TO_VT_RATIO = 2;

/** Tidal breaths of varying depth and rate that start in mid-breath, sometimes with a sigh. */
export function generateIrregularBreathing(
  breathCount: number,
  vtL: number,
  seed: number,
): number[] {
  const { nextNumber } = createSeededRandom(seed);

  function generateBreath(volumeL: number): number[] {
    const periodS = nextNumber(2.5, 3.3) * Math.sqrt(volumeL / vtL);
    return [
      ...generateHalfBreath(-volumeL, 0.42 * periodS),
      ...generateHalfBreath(volumeL + vtL * nextNumber(-0.05, 0.05), 0.58 * periodS),
      ...generatePause(nextNumber(0, 0.3)),
    ];
  }

  const volumesL = Array.from({ length: breathCount }, () => vtL * nextNumber(0.8, 1.2));
  if (nextNumber(0, 1) < SIGH_PROBABILITY) volumesL.splice(1, 0, SIGH_TO_VT_RATIO * vtL);
  const firstBreath = generateBreath(vtL);
  const startIndex = Math.round(firstBreath.length * nextNumber(0.3, 0.8));
  return [...firstBreath.slice(startIndex), ...volumesL.flatMap(generateBreath)];
}
