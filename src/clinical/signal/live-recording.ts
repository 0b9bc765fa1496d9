import {
  type BreathTracker,
  createBreathTracker,
  trackBreaths,
} from '@/src/clinical/signal/breath-phases';
import {
  isPlateauEnd,
  PLATEAU_LIMIT_ML,
  PLATEAU_SAMPLE_COUNT,
} from '@/src/clinical/signal/plateau';
import {
  calculateRange,
  interpolateSample,
  SAMPLE_INTERVAL_S,
} from '@/src/clinical/signal/samples';
import { toMillilitres, toSampleCount } from '@/src/clinical/signal/units';

export type LiveRecording = BreathTracker & { flowSamples: number[]; volumeSamples: number[] };

const STILLNESS_TIMEOUT_S = 4;
const STILLNESS_GAIN_LIMIT_ML = 1;
const RESIDUAL_FLOW_TIMEOUT_S = 10;
const INHALING_FLOW_LPS = -0.1;
const INHALING_WINDOW_S = 0.08;

export function createLiveRecording(): LiveRecording {
  return { ...createBreathTracker(), flowSamples: [], volumeSamples: [] };
}

export function appendSamples(recording: LiveRecording, flowSamples: readonly number[]): void {
  let { volumeL } = recording;
  for (const flowLps of flowSamples) {
    volumeL += flowLps * SAMPLE_INTERVAL_S;
    recording.flowSamples.push(flowLps);
    recording.volumeSamples.push(volumeL);
  }
  trackBreaths(recording, flowSamples);
}

/** The mean flow over the last durationS of the recording. */
export function getRecentFlowLps(recording: LiveRecording, durationS: number): number {
  const startIndex = recording.sampleCount - 1 - toSampleCount(durationS);
  return (recording.volumeL - interpolateSample(recording.volumeSamples, startIndex)) / durationS;
}

/** Whether each of the last secondCount seconds is a plateau, which tolerates a zero offset. */
export function hasBeenStill(recording: LiveRecording, secondCount: number): boolean {
  for (let second = 0; second < secondCount; second++) {
    const endIndex = recording.sampleCount - 1 - second * PLATEAU_SAMPLE_COUNT;
    if (endIndex < PLATEAU_SAMPLE_COUNT || !isPlateauEnd(recording.volumeSamples, endIndex)) {
      return false;
    }
  }
  return true;
}

/** The plateau test scaled to less than a second, for a prompt that must follow quickly. */
export function hasPaused(recording: LiveRecording, durationS: number): boolean {
  const recentVolumesL = recording.volumeSamples.slice(-toSampleCount(durationS) - 1);
  return toMillilitres(calculateRange(recentVolumesL)) < PLATEAU_LIMIT_ML * durationS;
}

/**
 * Whether there has been no flow for so long that the patient has left the mouthpiece. Volume that
 * still rises may be the end of an obstructed blow or a zero offset, so it has a longer timeout.
 */
export function hasLeftMouthpiece(recording: LiveRecording): boolean {
  const gainL = getRecentFlowLps(recording, STILLNESS_TIMEOUT_S) * STILLNESS_TIMEOUT_S;
  const isRising = toMillilitres(gainL) >= STILLNESS_GAIN_LIMIT_ML;
  return hasBeenStill(recording, isRising ? RESIDUAL_FLOW_TIMEOUT_S : STILLNESS_TIMEOUT_S);
}

export function isInhaling(recording: LiveRecording): boolean {
  return getRecentFlowLps(recording, INHALING_WINDOW_S) < INHALING_FLOW_LPS;
}
