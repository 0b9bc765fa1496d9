import {
  type BreathTracker,
  createBreathTracker,
  trackBreaths,
} from '@/src/clinical/signal/breath-phases';
import { findConstantFlowMlps } from '@/src/clinical/signal/constant-flow';
import { PLATEAU_LIMIT_L } from '@/src/clinical/signal/plateau';
import { calculateRange, interpolateSample } from '@/src/clinical/signal/samples';
import { toSampleCount } from '@/src/clinical/signal/units';

export type LiveRecording = BreathTracker & { flowSamples: number[]; volumeSamples: number[] };

const IDLE_TIMEOUT_S = 4;
/** A tenth of the plateau limit, so that the tail of an obstructed blow is still recorded. */
const IDLE_FLOW_LIMIT_LPS = 0.0025;
const CURRENT_FLOW_WINDOW_S = 0.08;

export function createLiveRecording(): LiveRecording {
  return { ...createBreathTracker(), flowSamples: [], volumeSamples: [] };
}

export function appendSamples(recording: LiveRecording, flowSamples: readonly number[]): void {
  recording.flowSamples.push(...flowSamples);
  trackBreaths(recording, flowSamples, recording.volumeSamples);
}

/** The mean flow over the last durationS of the recording. */
export function getRecentFlowLps(
  recording: LiveRecording,
  durationS = CURRENT_FLOW_WINDOW_S,
): number {
  const startIndex = recording.sampleCount - 1 - toSampleCount(durationS);
  return (recording.volumeL - interpolateSample(recording.volumeSamples, startIndex)) / durationS;
}

function getRecentRangeL({ volumeSamples }: LiveRecording, durationS: number): number {
  return calculateRange(volumeSamples.slice(-toSampleCount(durationS) - 1));
}

/** The plateau test, scaled to the last durationS of the recording. */
export function hasZeroFlow(recording: LiveRecording, durationS: number): boolean {
  return getRecentRangeL(recording, durationS) < PLATEAU_LIMIT_L * durationS;
}

/** Whether the sensor has read zero, or a constant offset, for longer than a pause in breathing. */
export function isIdleTimeoutReached(recording: LiveRecording): boolean {
  if (findConstantFlowMlps(recording.volumeSamples, recording.sampleCount - 1) !== null)
    return true;
  return (
    Math.abs(getRecentFlowLps(recording, IDLE_TIMEOUT_S)) < IDLE_FLOW_LIMIT_LPS &&
    getRecentRangeL(recording, IDLE_TIMEOUT_S) < PLATEAU_LIMIT_L
  );
}
