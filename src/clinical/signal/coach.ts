import { type BlowProgress, NO_BLOW } from '@/src/clinical/signal/blow-progress';
import {
  appendSamples,
  createLiveRecording,
  type LiveRecording,
} from '@/src/clinical/signal/live-recording';
import { MAX_FLOW_SAMPLE_COUNT } from '@/src/records/trial-fields';

/**
 * Forced: breathe, inhaleFully, blastOut, keepGoing, inhaleAgain, done.
 * Slow: breathe, inhaleFully, exhaleSlowly, breathe, done.
 * Peak flow: inhaleFully, blastOut, breathe, done.
 */
export type CoachPrompt =
  'breathe' | 'inhaleFully' | 'blastOut' | 'keepGoing' | 'exhaleSlowly' | 'inhaleAgain' | 'done';

export type CoachState = BlowProgress & { prompt: CoachPrompt; isFinished: boolean };

/** Follows one trial. The cost of pushSamples does not grow with the length of the recording. */
export type Coach = {
  /** Takes the next flow samples in L/s. Samples after the trial has finished are ignored. */
  pushSamples: (flowSamples: readonly number[]) => CoachState;
  getState: () => CoachState;
  /** The recording so far, at most MAX_FLOW_SAMPLE_COUNT samples. Not a copy. */
  getFlowSamples: () => readonly number[];
};

type CoachAdvice = { prompt: CoachPrompt; progress?: BlowProgress };

/** getAdvice runs after each packet from the first breath on. Its prompt 'done' ends the trial. */
export function createCoach(
  initialPrompt: CoachPrompt,
  getAdvice: (recording: LiveRecording, previousPrompt: CoachPrompt) => CoachAdvice,
): Coach {
  const recording = createLiveRecording();
  let state: CoachState = { ...NO_BLOW, prompt: initialPrompt, isFinished: false };

  function pushSamples(flowSamples: readonly number[]): CoachState {
    if (state.isFinished) return state;
    appendSamples(recording, flowSamples.slice(0, MAX_FLOW_SAMPLE_COUNT - recording.sampleCount));
    if (recording.phases.length > 0) {
      const { prompt, progress = NO_BLOW } = getAdvice(recording, state.prompt);
      state = { ...progress, prompt, isFinished: prompt === 'done' };
    }
    if (recording.sampleCount === MAX_FLOW_SAMPLE_COUNT) {
      state = { ...state, prompt: 'done', isFinished: true };
    }
    return state;
  }

  return { pushSamples, getState: () => state, getFlowSamples: () => recording.flowSamples };
}
