import { getPhaseVolumeL } from '@/src/clinical/signal/breath-phases';
import { type Coach, type CoachPrompt, createCoach } from '@/src/clinical/signal/coach';
import { type BlowCoachOptions, coachUntilBlow } from '@/src/clinical/signal/coach-until-blow';
import { MAX_OFFSET_LPS } from '@/src/clinical/signal/constant-flow';
import type { LiveExpiration } from '@/src/clinical/signal/live-expiration';
import {
  hasZeroFlow,
  isIdleTimeoutReached,
  type LiveRecording,
} from '@/src/clinical/signal/live-recording';

const MIN_INSPIRATION_L = 0.2;

function getPromptAfterBlast(recording: LiveRecording, blow: LiveExpiration): CoachPrompt {
  if (isIdleTimeoutReached(recording)) return 'done';
  const laterPhases = recording.phases.slice(blow.phaseIndex + 1);
  if (laterPhases.length === 0) return blow.plateauProgress === 1 ? 'inhaleAgain' : 'keepGoing';
  // A zero offset also forms a phase, which must reach the idle timeout to give ZERO_FLOW.
  const [inspiration, expiration] = laterPhases;
  const hasInhaled = getPhaseVolumeL(inspiration) > MIN_INSPIRATION_L && hasZeroFlow(recording, 1);
  const hasExhaledAgain = laterPhases.length > 2 || expiration?.peakFlowLps > MAX_OFFSET_LPS;
  return hasInhaled || hasExhaledAgain ? 'done' : 'inhaleAgain';
}

/** Ends after the inspiration that follows the blow, or at the idle timeout. */
export function createForcedCoach(options: BlowCoachOptions): Coach {
  return createCoach('breathe', (recording, state) => {
    if (state.expiration) return { prompt: getPromptAfterBlast(recording, state.expiration) };
    const changes = coachUntilBlow(recording, state, options);
    return changes.expiration ? { ...changes, prompt: 'keepGoing' } : changes;
  });
}
