import { getPromptBeforeBlow } from '@/src/clinical/signal/blast-prompt';
import { createBlowDetector, type LiveBlow } from '@/src/clinical/signal/blow-detector';
import { type Coach, type CoachPrompt, createCoach } from '@/src/clinical/signal/coach';
import { hasLeftMouthpiece, type LiveRecording } from '@/src/clinical/signal/live-recording';

function getPromptFromBlow(recording: LiveRecording, blow: LiveBlow): CoachPrompt {
  const isLatestPhase = blow.phaseIndex === recording.phases.length - 1;
  if (isLatestPhase && blow.progress.plateauProgress < 1) return 'blastOut';
  return blow.confidence === 'certain' || hasLeftMouthpiece(recording) ? 'done' : 'breathe';
}

/** Ends when the blow stops: peak flow needs neither a full expiration nor a last inspiration. */
export function createPeakFlowCoach(): Coach {
  const detectBlow = createBlowDetector();
  return createCoach('inhaleFully', (recording, previousPrompt) => {
    const blow = detectBlow(recording);
    if (!blow) return { prompt: getPromptBeforeBlow(recording, previousPrompt) };
    return { prompt: getPromptFromBlow(recording, blow), progress: blow.progress };
  });
}
