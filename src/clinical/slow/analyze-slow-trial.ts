import { getPhaseVolumeL } from '@/src/clinical/signal/breath-phases';
import { createStoredSamples, type TrialAnalysis } from '@/src/clinical/signal/samples';
import { segmentSlowTrial } from '@/src/clinical/slow/segment-slow-trial';
import { findTidalBaseline } from '@/src/clinical/slow/tidal-baseline';
import type { SlowTrial } from '@/src/records/slow-trial';

/** Returns null without a VC manoeuvre. Without a stable tidal baseline, the trial has VC only. */
export function analyzeSlowTrial(flowSamples: readonly number[]): TrialAnalysis<SlowTrial> | null {
  const segments = segmentSlowTrial(flowSamples);
  if (!segments) return null;

  const { tidalBreaths, vcPhase } = segments;
  const baseline = findTidalBaseline(tidalBreaths);
  const fullInflationL = Math.min(vcPhase.start.volumeL, vcPhase.end.volumeL);
  const hasBaseline = baseline !== null && baseline.endVolumeL > fullInflationL;
  return {
    kind: 'slow',
    ...createStoredSamples(flowSamples),
    vcL: getPhaseVolumeL(vcPhase),
    icL: hasBaseline ? baseline.endVolumeL - fullInflationL : null,
    vtL: hasBaseline ? baseline.vtL : null,
  };
}
