import { getPromptBeforeBlow } from '@/src/clinical/signal/blast-prompt';
import { createBlowDetector, type LiveBlow } from '@/src/clinical/signal/blow-detector';
import type { BlowProgress } from '@/src/clinical/signal/blow-progress';
import { type Coach, type CoachPrompt, createCoach } from '@/src/clinical/signal/coach';
import {
  hasBeenStill,
  hasLeftMouthpiece,
  type LiveRecording,
} from '@/src/clinical/signal/live-recording';
import { COMPLETE_EXPIRATION_MS } from '@/src/clinical/signal/plateau';
import { toMilliseconds, toSeconds } from '@/src/clinical/signal/units';

/** 15 s also completes a blow. It counts from peak flow, which is later than time zero. */
function getProgress({ progress, peakIndex, lastIndex }: LiveBlow): BlowProgress {
  const timeProgress = toMilliseconds(toSeconds(lastIndex - peakIndex)) / COMPLETE_EXPIRATION_MS;
  const plateauProgress = Math.min(1, Math.max(progress.plateauProgress, timeProgress));
  return { ...progress, plateauProgress };
}

function getPromptFromBlow(
  recording: LiveRecording,
  blow: LiveBlow,
  isComplete: boolean,
): CoachPrompt {
  if (hasLeftMouthpiece(recording)) return 'done';
  const laterPhaseCount = recording.phases.length - 1 - blow.phaseIndex;
  if (laterPhaseCount === 0) return isComplete ? 'inhaleAgain' : 'keepGoing';
  if (laterPhaseCount === 1 && !hasBeenStill(recording, 1)) return 'inhaleAgain';
  return blow.confidence === 'certain' ? 'done' : 'breathe';
}

/** Ends after the inspiration that follows the blow, or after 4 s without flow. */
export function createForcedCoach(): Coach {
  const detectBlow = createBlowDetector();
  return createCoach('breathe', (recording, previousPrompt) => {
    const blow = detectBlow(recording);
    if (!blow) return { prompt: getPromptBeforeBlow(recording, previousPrompt) };
    const progress = getProgress(blow);
    return { prompt: getPromptFromBlow(recording, blow, progress.plateauProgress === 1), progress };
  });
}
