import type { Coach, CoachState } from '@/src/clinical/signal/coach';
import { SAMPLE_INTERVAL_S } from '@/src/clinical/signal/samples';
import { toSampleCount } from '@/src/clinical/signal/units';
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
  /** The blow or, until the coach recognises one, the latest breath out. */
  expiration: IndexRange;
};

export type TrialRecorder = ObservableState<LiveFrame> & {
  pushSamples: (packetSamples: readonly number[]) => void;
};

export function hasBlowTimedOut({ blowStartIndex, flowSamples }: LiveFrame): boolean {
  return (blowStartIndex ?? flowSamples.length) >= BLOW_TIMEOUT_SAMPLE_COUNT;
}

export function createTrialRecorder(coach: Coach): TrialRecorder {
  const flowSamples = coach.getFlowSamples();
  const volumeSamples: number[] = [];
  let volumeL = 0;
  let onsetIndex = 0;
  let latestExpiration: IndexRange = { firstIndex: 0, lastIndex: -1 };
  const { getState, subscribe, updateState } = createObservableState<LiveFrame>({
    ...coach.getState(),
    flowSamples,
    volumeSamples,
    expiration: latestExpiration,
  });

  function integrateNewSamples(): void {
    for (let index = volumeSamples.length; index < flowSamples.length; index++) {
      volumeL += flowSamples[index] * SAMPLE_INTERVAL_S;
      volumeSamples.push(volumeL);
      if (flowSamples[index] <= 0) onsetIndex = index;
      if (volumeL - volumeSamples[onsetIndex] > MIN_VISIBLE_EXPIRATION_L) {
        latestExpiration = { firstIndex: onsetIndex, lastIndex: index };
      }
    }
  }

  function getExpiration({ blowStartIndex, elapsedS }: CoachState): IndexRange {
    if (blowStartIndex === null) return latestExpiration;
    const lastIndex = Math.min(blowStartIndex + toSampleCount(elapsedS), flowSamples.length - 1);
    return { firstIndex: blowStartIndex, lastIndex };
  }

  function pushSamples(packetSamples: readonly number[]): void {
    const coachState = coach.pushSamples(packetSamples);
    integrateNewSamples();
    updateState({ ...coachState, expiration: getExpiration(coachState) });
  }

  return { getState, subscribe, pushSamples };
}
