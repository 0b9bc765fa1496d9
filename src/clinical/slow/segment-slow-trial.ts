import {
  type BreathPhase,
  findBreathPhases,
  getPhaseVolumeL,
} from '@/src/clinical/signal/breath-phases';
import {
  findTidalBaseline,
  findTidalBreaths,
  DEEP_BREATH_TO_VT_RATIO,
  type TidalBreath,
} from '@/src/clinical/slow/tidal-baseline';

type SlowSegments = {
  /** The breaths before the manoeuvre. */
  tidalBreaths: TidalBreath[];
  /** An expiration from full inflation, or an inspiration from residual volume. */
  vcPhase: BreathPhase;
};

/** Returns null when the recording has no expiration or only steady tidal breathing. */
export function segmentSlowTrial(flowSamples: readonly number[]): SlowSegments | null {
  const phases = findBreathPhases(flowSamples);
  if (!phases.some(({ direction }) => direction === 'expiration')) return null;

  const volumesL = phases.map(getPhaseVolumeL);
  const vcL = Math.max(...volumesL);
  const vcIndex = volumesL.indexOf(vcL);
  // The phase before the VC takes the lungs to the opposite extreme, so it is not tidal.
  const tidalBreaths = findTidalBreaths(phases.slice(0, Math.max(0, vcIndex - 1)));
  const laterBreaths = findTidalBreaths(phases.slice(vcIndex + 2));
  const baseline = findTidalBaseline(tidalBreaths) ?? findTidalBaseline(laterBreaths);
  if (baseline && vcL < DEEP_BREATH_TO_VT_RATIO * baseline.vtL) return null;
  return { tidalBreaths, vcPhase: phases[vcIndex] };
}
