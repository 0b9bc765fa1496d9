import {
  type BreathPhase,
  findBreathPhases,
  getPhaseVolumeL,
} from '@/src/clinical/signal/breath-phases';
import { findPlateauIndex } from '@/src/clinical/signal/plateau';
import { calculateMean, findOnsetIndex, integrateFlow } from '@/src/clinical/signal/samples';

export type Blow = {
  /** The sample before the first one of the blow; -1 when the recording starts with flow. */
  onsetIndex: number;
  peakIndex: number;
  endIndex: number;
  previousInspiration: BreathPhase | undefined;
  nextInspiration: BreathPhase | undefined;
};

// Heuristics. Without them, sensor noise decides whether a flow that touches zero starts a new blow.
const NOISE_LIMIT_LPS = 0.025;
const MIN_CONTINUOUS_FLOW_LPS = 0.05;
const CONTINUOUS_FLOW_SAMPLE_COUNT = 4;

/** The last non-positive sample up to fromIndex, unless a continuous flow only touches zero there. */
function findFlowStartIndex(flowSamples: readonly number[], fromIndex: number): number {
  const index = findOnsetIndex(flowSamples, fromIndex, 0);
  if (index < CONTINUOUS_FLOW_SAMPLE_COUNT || flowSamples[index] < -NOISE_LIMIT_LPS) return index;
  const earlierFlowLps = calculateMean(
    flowSamples.slice(index - CONTINUOUS_FLOW_SAMPLE_COUNT, index),
  );
  return earlierFlowLps > MIN_CONTINUOUS_FLOW_LPS
    ? findFlowStartIndex(flowSamples, index - 1)
    : index;
}

/**
 * A pause after more than 0.100 L does not restart a blow, so that BEV judges a hesitant start. The
 * exception is 1 s without flow after most of the previous inspiration was exhaled: the patient has
 * then finished a tidal breath and inhaled away from the mouthpiece.
 */
export function findBlowOnsetIndex(
  flowSamples: readonly number[],
  phases: readonly BreathPhase[],
  phaseIndex: number,
): number {
  const { detectedIndex, end } = phases[phaseIndex];
  const peakIndex = Math.min(phases[phaseIndex].peakIndex, end.index);
  const onsetIndex = findFlowStartIndex(flowSamples, Math.min(peakIndex, detectedIndex));
  const volumesL = integrateFlow(flowSamples.slice(onsetIndex + 1, peakIndex));
  const pauseIndex = findPlateauIndex(volumesL, detectedIndex - onsetIndex, volumesL.length - 1);
  const inhaledL = phaseIndex > 0 ? getPhaseVolumeL(phases[phaseIndex - 1]) : 0;
  const isNewBreath = pauseIndex !== null && volumesL[pauseIndex] >= inhaledL / 2;
  return isNewBreath ? findFlowStartIndex(flowSamples, peakIndex) : onsetIndex;
}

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
    const effort = phase.peakFlowLps * getPhaseVolumeL(phase);
    if (effort <= largestEffort) continue;
    largestEffort = effort;
    blow = {
      onsetIndex: findBlowOnsetIndex(flowSamples, phases, phaseIndex),
      peakIndex: Math.min(phase.peakIndex, phase.end.index),
      endIndex: phase.end.index,
      previousInspiration: phaseIndex > 0 ? phases[phaseIndex - 1] : undefined,
      nextInspiration: phases.at(phaseIndex + 1),
    };
  }
  return blow;
}
