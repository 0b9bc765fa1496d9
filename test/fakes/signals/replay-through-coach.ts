import type { Coach, CoachPrompt, CoachState } from '@/src/clinical/signal/coach';

export const PACKET_SAMPLE_COUNT = 8;

/** Feeds flowSamples in packets until the coach finishes, and returns the state after each. */
export function replayThroughCoach(coach: Coach, flowSamples: readonly number[]): CoachState[] {
  const states: CoachState[] = [];
  for (let index = 0; index < flowSamples.length; index += PACKET_SAMPLE_COUNT) {
    states.push(coach.pushSamples(flowSamples.slice(index, index + PACKET_SAMPLE_COUNT)));
    if (coach.getState().isFinished) break;
  }
  return states;
}

/** The prompts in order, without consecutive repeats. */
export function listPrompts(states: readonly CoachState[]): CoachPrompt[] {
  return states
    .map(({ prompt }) => prompt)
    .filter((prompt, index, prompts) => prompt !== prompts[index - 1]);
}
