import { isDeepInspiration } from '@/src/clinical/signal/blow-detector';
import { getPhaseVolumeL } from '@/src/clinical/signal/breath-phases';
import type { CoachPrompt } from '@/src/clinical/signal/coach';
import { hasPaused, isInhaling, type LiveRecording } from '@/src/clinical/signal/live-recording';

// Heuristics.
/** A first inspiration has no breath to be compared with, so it is deep from this volume. */
const DEEP_FIRST_INSPIRATION_L = 0.8;
const BREATH_HOLD_S = 0.64;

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

  const isDeep =
    phaseIndex === 0
      ? getPhaseVolumeL(phases[0]) >= DEEP_FIRST_INSPIRATION_L
      : isDeepInspiration(phases, phaseIndex);
  return isDeep || hasPaused(recording, BREATH_HOLD_S) ? 'blastOut' : 'inhaleFully';
}
