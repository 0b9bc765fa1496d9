import {
  type BreathPhase,
  findBreathPhases,
  getPhaseVolumeL,
} from '@/src/clinical/signal/breath-phases';
import { findOnsetIndex, findPeakIndex } from '@/src/clinical/signal/samples';

export type Blow = {
  /** The sample before the first one of the blow; -1 when the recording starts with flow. */
  onsetIndex: number;
  peakIndex: number;
  endIndex: number;
  previousInspiration: BreathPhase | undefined;
  nextInspiration: BreathPhase | undefined;
};

/**
 * Selects the expiration with the largest product of peak flow and volume. Peak flow alone would
 * select a cough, or a brisk tidal breath in severe obstruction; volume alone would select a deep
 * tidal breath over a blow that stopped early.
 */
export function findBlow(flowSamples: readonly number[]): Blow | null {
  const phases = findBreathPhases(flowSamples);
  let blow: Blow | null = null;
  let largestEffort = 0;

  for (let phaseIndex = 0; phaseIndex < phases.length; phaseIndex++) {
    const phase = phases[phaseIndex];
    if (phase.direction === 'inspiration') continue;
    const peakIndex = findPeakIndex(flowSamples, phase.start.index + 1, phase.end.index);
    const effort = flowSamples[peakIndex] * getPhaseVolumeL(phase);
    if (effort <= largestEffort) continue;
    largestEffort = effort;
    blow = {
      // A pause after detectedIndex, with over 0.100 L exhaled, does not restart the blow.
      onsetIndex: findOnsetIndex(flowSamples, Math.min(peakIndex, phase.detectedIndex)),
      peakIndex,
      endIndex: phase.end.index,
      previousInspiration: phaseIndex > 0 ? phases[phaseIndex - 1] : undefined,
      nextInspiration: phases.at(phaseIndex + 1),
    };
  }
  return blow;
}
