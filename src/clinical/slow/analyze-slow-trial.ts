import { getPhaseVolumeL } from '@/src/clinical/signal/breath-phases';
import { createStoredSamples, type TrialAnalysis } from '@/src/clinical/signal/samples';
import { segmentSlowTrial } from '@/src/clinical/slow/segment-slow-trial';
import {
  estimateRestingBreath,
  findTidalBaseline,
  isPastRestingLevel,
} from '@/src/clinical/slow/tidal-baseline';
import type { SlowTrial } from '@/src/records/slow-trial';

/** Returns null without a VC manoeuvre. Without a stable tidal baseline, the trial has VC only. */
export function analyzeSlowTrial(flowSamples: readonly number[]): TrialAnalysis<SlowTrial> | null {
  const segments = segmentSlowTrial(flowSamples);
  if (!segments) return null;

  const { tidalBreaths, vcPhase } = segments;
  const baseline = findTidalBaseline(tidalBreaths);
  // Volume drifts, so the level comes from the last breaths even when earlier ones were the stable ones.
  const resting = estimateRestingBreath(tidalBreaths);
  const fullInflationL = Math.min(vcPhase.start.volumeL, vcPhase.end.volumeL);
  const fullDeflationL = Math.max(vcPhase.start.volumeL, vcPhase.end.volumeL);
  const hasBaseline = baseline !== null && resting.endVolumeL > fullInflationL;
  return {
    kind: 'slow',
    ...createStoredSamples(flowSamples),
    vcL: getPhaseVolumeL(vcPhase),
    icL: hasBaseline ? resting.endVolumeL - fullInflationL : null,
    vtL: hasBaseline ? baseline.vtL : null,
    hasPassedRestingLevel: isPastRestingLevel(fullDeflationL, resting),
  };
}
