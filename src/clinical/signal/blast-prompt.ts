import { isDeepInspiration } from '@/src/clinical/signal/blow-detector';
import { type BreathPhase, getPhaseVolumeL } from '@/src/clinical/signal/breath-phases';
import type { CoachPrompt } from '@/src/clinical/signal/coach';
import { hasPaused, isInhaling, type LiveRecording } from '@/src/clinical/signal/live-recording';

// Heuristics.
const LARGE_INSPIRATION_L = 0.8;
const LARGE_INSPIRATION_RATIO = 1.25;
const BREATH_HOLD_S = 0.64;

/** Covers a first inspiration, and one after tidal breaths that were themselves deep. */
function isLargeInspiration(phases: readonly BreathPhase[], phaseIndex: number): boolean {
  const previousVolumeL = phaseIndex > 0 ? getPhaseVolumeL(phases[phaseIndex - 1]) : 0;
  const minVolumeL = Math.max(LARGE_INSPIRATION_L, LARGE_INSPIRATION_RATIO * previousVolumeL);
  return getPhaseVolumeL(phases[phaseIndex]) >= minVolumeL;
}

/** Asks for the blast at the top of a deep inspiration, or when a smaller one is held. */
export function getPromptBeforeBlow(
  recording: LiveRecording,
  previousPrompt: CoachPrompt,
): CoachPrompt {
  const { phases } = recording;
  const phaseIndex = phases.length - 1;
  if (isInhaling(recording)) return 'inhaleFully';
  if (previousPrompt === 'blastOut') return 'blastOut';
  if (phases[phaseIndex].direction === 'expiration') {
    return previousPrompt === 'inhaleFully' ? 'inhaleFully' : 'breathe';
  }

  const isDeep = isDeepInspiration(phases, phaseIndex) || isLargeInspiration(phases, phaseIndex);
  return isDeep || hasPaused(recording, BREATH_HOLD_S) ? 'blastOut' : 'inhaleFully';
}
