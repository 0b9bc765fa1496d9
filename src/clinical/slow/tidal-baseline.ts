import { type BreathPhase, getPhaseVolumeL } from '@/src/clinical/signal/breath-phases';
import { calculateMean, calculateMedian, calculateRange } from '@/src/clinical/signal/samples';
import { toMillilitres } from '@/src/clinical/signal/units';

/** One breath, or the mean of several. endVolumeL is the cumulative volume at end-expiration. */
export type TidalBreath = { vtL: number; endVolumeL: number };

/** Heuristic: a smaller breath is a variation of tidal breathing. */
export const DEEP_BREATH_TO_VT_RATIO = 1.5;
export const STABLE_BREATH_COUNT = 3;
const STABILITY_LIMIT_PERCENT_OF_VT = 15;
/** Without a tidal breath, the recording starts at the resting level of a large adult. */
const ASSUMED_BREATH: TidalBreath = { vtL: 0.7, endVolumeL: 0 };

/** Pairs each expiration with the inspiration before it, and leaves out sighs and other deep breaths. */
export function findTidalBreaths(phases: readonly BreathPhase[]): TidalBreath[] {
  const breaths = phases.flatMap((phase, index) => {
    if (phase.direction === 'inspiration' || index === 0) return [];
    const volumesL = [getPhaseVolumeL(phases[index - 1]), getPhaseVolumeL(phase)];
    return [{ volumesL, endVolumeL: phase.end.volumeL }];
  });
  const maxVolumeL =
    DEEP_BREATH_TO_VT_RATIO * calculateMedian(breaths.flatMap(({ volumesL }) => volumesL));
  return breaths
    .filter(({ volumesL }) => Math.max(...volumesL) < maxVolumeL)
    .map(({ volumesL, endVolumeL }) => ({ vtL: calculateMean(volumesL), endVolumeL }));
}

function averageBreaths(breaths: readonly TidalBreath[]): TidalBreath {
  return {
    vtL: calculateMean(breaths.map(({ vtL }) => vtL)),
    endVolumeL: calculateMean(breaths.map(({ endVolumeL }) => endVolumeL)),
  };
}

function exceedsStabilityLimit(volumeL: number, vtL: number): boolean {
  return toMillilitres(volumeL) > (toMillilitres(vtL) * STABILITY_LIMIT_PERCENT_OF_VT) / 100;
}

/** The mean of the latest three consecutive breaths that end within 15% of VT of each other. */
export function findTidalBaseline(breaths: readonly TidalBreath[]): TidalBreath | null {
  for (let endIndex = breaths.length; endIndex >= STABLE_BREATH_COUNT; endIndex--) {
    const candidates = breaths.slice(endIndex - STABLE_BREATH_COUNT, endIndex);
    const mean = averageBreaths(candidates);
    const rangeL = calculateRange(candidates.map(({ endVolumeL }) => endVolumeL));
    if (!exceedsStabilityLimit(rangeL, mean.vtL)) return mean;
  }
  return null;
}

/** The mean of the last three breaths, whether or not they are stable. */
export function estimateRestingBreath(breaths: readonly TidalBreath[]): TidalBreath {
  return breaths.length > 0 ? averageBreaths(breaths.slice(-STABLE_BREATH_COUNT)) : ASSUMED_BREATH;
}

/** Whether the cumulative volumeL is beyond the variation of the resting level. */
export function isPastRestingLevel(volumeL: number, { endVolumeL, vtL }: TidalBreath): boolean {
  return exceedsStabilityLimit(volumeL - endVolumeL, vtL);
}
