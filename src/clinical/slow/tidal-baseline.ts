import { type BreathPhase, getPhaseVolumeL } from '@/src/clinical/signal/breath-phases';
import { calculateMean, calculateRange } from '@/src/clinical/signal/samples';
import { toMillilitres } from '@/src/clinical/signal/units';

/** One breath, or the mean of several. endVolumeL is the cumulative volume at end-expiration. */
export type TidalBreath = { vtL: number; endVolumeL: number };

/** Heuristic: a smaller breath is a variation of tidal breathing. */
export const MIN_VC_TO_VT_RATIO = 1.5;
export const STABLE_BREATH_COUNT = 3;
const STABILITY_LIMIT_PERCENT_OF_VT = 15;

/** Pairs each expiration with the inspiration before it. */
export function findTidalBreaths(phases: readonly BreathPhase[]): TidalBreath[] {
  return phases.flatMap((phase, index) => {
    if (phase.direction === 'inspiration' || index === 0) return [];
    const vtL = (getPhaseVolumeL(phases[index - 1]) + getPhaseVolumeL(phase)) / 2;
    return [{ vtL, endVolumeL: phase.end.volumeL }];
  });
}

/** The mean of the latest three consecutive breaths that end within 15% of VT of each other. */
export function findTidalBaseline(breaths: readonly TidalBreath[]): TidalBreath | null {
  for (let endIndex = breaths.length; endIndex >= STABLE_BREATH_COUNT; endIndex--) {
    const candidates = breaths.slice(endIndex - STABLE_BREATH_COUNT, endIndex);
    const vtL = calculateMean(candidates.map((breath) => breath.vtL));
    const endVolumesL = candidates.map((breath) => breath.endVolumeL);
    const limitMl = (toMillilitres(vtL) * STABILITY_LIMIT_PERCENT_OF_VT) / 100;
    if (toMillilitres(calculateRange(endVolumesL)) <= limitMl) {
      return { vtL, endVolumeL: calculateMean(endVolumesL) };
    }
  }
  return null;
}
