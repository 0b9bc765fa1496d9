import { advanceExpiration, type LiveExpiration } from '@/src/clinical/signal/live-expiration';
import {
  appendSamples,
  createLiveRecording,
  type LiveRecording,
} from '@/src/clinical/signal/live-recording';
import { createZeroCorrector } from '@/src/clinical/signal/zero-baseline';
import { MAX_FLOW_SAMPLE_COUNT } from '@/src/records/trial-fields';

/** A coach moves through these in order, and skips those that do not apply. */
export type CoachPrompt =
  | 'holdStill'
  | 'breathe'
  | 'inhaleFully'
  | 'blastOut'
  | 'keepGoing'
  | 'exhaleSlowly'
  | 'inhaleAgain'
  | 'breatheAgain'
  | 'done';

export type CoachState = {
  prompt: CoachPrompt;
  isFinished: boolean;
  /** The recording holds a blow or a slow VC. */
  hasManoeuvre: boolean;
  expiration: LiveExpiration | null;
  /** The first breath phase after the latest restart, which is the only backward step; else 0. */
  restartPhaseIndex: number;
};

/** Follows one trial. The cost of pushSamples does not grow with the number of samples. */
export type Coach = {
  /** Takes the raw stream in L/s, from its baseline on. Samples after the trial are ignored. */
  pushSamples: (rawSamples: readonly number[]) => CoachState;
  getState: () => CoachState;
  /** The recording so far, corrected for the zero offset. Neither array is a copy. */
  getFlowSamples: () => readonly number[];
  getVolumeSamples: () => readonly number[];
};

/** Returns the fields of state that the latest samples of recording change. */
type Transition = (recording: LiveRecording, state: CoachState) => Partial<CoachState>;

/** A longer packet is split, so that no transition is missed. */
const MAX_STEP_SAMPLE_COUNT = 8;

/** getChanges runs from the first breath on. Its prompt 'done' ends the trial. */
export function createCoach(firstPrompt: CoachPrompt, getChanges: Transition): Coach {
  const correctSamples = createZeroCorrector();
  const recording = createLiveRecording();
  let state: CoachState = {
    prompt: 'holdStill',
    isFinished: false,
    hasManoeuvre: false,
    expiration: null,
    restartPhaseIndex: 0,
  };

  function advanceState(flowSamples: readonly number[]): void {
    appendSamples(recording, flowSamples.slice(0, MAX_FLOW_SAMPLE_COUNT - recording.sampleCount));
    const next = { ...state };
    if (next.prompt === 'holdStill') next.prompt = firstPrompt;
    if (next.expiration) next.expiration = advanceExpiration(recording, next.expiration);
    if (recording.phases.length > 0) Object.assign(next, getChanges(recording, next));
    if (recording.sampleCount === MAX_FLOW_SAMPLE_COUNT) next.prompt = 'done';
    state = { ...next, isFinished: next.prompt === 'done' };
  }

  function pushSamples(rawSamples: readonly number[]): CoachState {
    const flowSamples = correctSamples(rawSamples);
    while (flowSamples.length > 0 && !state.isFinished) {
      advanceState(flowSamples.splice(0, MAX_STEP_SAMPLE_COUNT));
    }
    return state;
  }

  return {
    pushSamples,
    getState: () => state,
    getFlowSamples: () => recording.flowSamples,
    getVolumeSamples: () => recording.volumeSamples,
  };
}
