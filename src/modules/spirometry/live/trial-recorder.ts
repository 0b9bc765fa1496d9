import type { Coach, CoachState } from '@/src/clinical/signal/coach';
import { toSampleCount } from '@/src/clinical/signal/units';
import type { BaselineFault } from '@/src/clinical/signal/zero-baseline';
import { createObservableState, type ObservableState } from '@/src/lib/observable-state';
import { MAX_FLOW_SAMPLE_COUNT } from '@/src/records/trial-fields';

/** Sensor noise stays below this volume. */
const MIN_VISIBLE_EXPIRATION_L = 0.05;
/** A blow that started later could be cut short by the recording limit. */
const BLOW_TIMEOUT_SAMPLE_COUNT = MAX_FLOW_SAMPLE_COUNT - toSampleCount(20);

/** Both indexes are included. */
export type IndexRange = { firstIndex: number; lastIndex: number };

/** The state of a trial after a packet. The sample arrays grow in place. */
export type LiveFrame = CoachState & {
  flowSamples: readonly number[];
  volumeSamples: readonly number[];
  /** The blow or, until the coach recognises one, the latest run of expiratory flow. */
  plottedRange: IndexRange;
  /** Why the sensor was zeroed a second time. */
  baselineFault: BaselineFault | null;
};

export type TrialRecorder = ObservableState<LiveFrame> & {
  pushSamples: (packetSamples: readonly number[]) => void;
  reportZeroRetry: (baselineFault: BaselineFault) => void;
};

export function hasBlowTimedOut({ expiration, flowSamples }: LiveFrame): boolean {
  return expiration === null && flowSamples.length >= BLOW_TIMEOUT_SAMPLE_COUNT;
}

export function createTrialRecorder(coach: Coach): TrialRecorder {
  const flowSamples = coach.getFlowSamples();
  const volumeSamples = coach.getVolumeSamples();
  let onsetIndex = 0;
  let expiratoryRun: IndexRange = { firstIndex: 0, lastIndex: -1 };
  const { getState, subscribe, updateState } = createObservableState<LiveFrame>({
    ...coach.getState(),
    flowSamples,
    volumeSamples,
    plottedRange: expiratoryRun,
    baselineFault: null,
  });

  function pushSamples(packetSamples: readonly number[]): void {
    const firstNewIndex = flowSamples.length;
    const coachState = coach.pushSamples(packetSamples);
    for (let index = firstNewIndex; index < flowSamples.length; index++) {
      if (flowSamples[index] <= 0) onsetIndex = index;
      if (volumeSamples[index] - volumeSamples[onsetIndex] > MIN_VISIBLE_EXPIRATION_L) {
        expiratoryRun = { firstIndex: onsetIndex, lastIndex: index };
      }
    }
    updateState({ ...coachState, plottedRange: coachState.expiration ?? expiratoryRun });
  }

  return {
    getState,
    subscribe,
    pushSamples,
    reportZeroRetry: (baselineFault) => updateState({ baselineFault }),
  };
}
