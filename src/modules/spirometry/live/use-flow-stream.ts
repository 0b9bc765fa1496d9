import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { BaselineFault } from '@/src/clinical/signal/zero-baseline';
import type { FlowFailure, Manoeuvre, SpirometerConnection } from '@/src/lib/bluetooth/device-link';
import { startZeroedStream } from '@/src/modules/devices/zeroed-stream';
import { hasBlowTimedOut, type TrialRecorder } from '@/src/modules/spirometry/live/trial-recorder';
import { useBackgroundListener } from '@/src/shared/feedback/use-background-listener';

export type DiscardReason = FlowFailure | BaselineFault | 'interrupted' | 'no_blow';
export type TrialOutcome = 'finished' | 'cancelled' | DiscardReason;

export type ActiveRecording = {
  manoeuvre: Manoeuvre;
  connection: SpirometerConnection;
  recorder: TrialRecorder;
  isPractice: boolean;
};

/** Streams one trial into its recorder and calls onEnd once. The returned function ends it early. */
export function useFlowStream(
  { manoeuvre, connection, recorder }: ActiveRecording,
  onEnd: (outcome: TrialOutcome) => void,
): (outcome: TrialOutcome) => void {
  const navigation = useNavigation();
  // Further packets can arrive before the render that unmounts the caller.
  const hasEndedRef = useRef(false);

  function endTrial(outcome: TrialOutcome): void {
    if (hasEndedRef.current) return;
    hasEndedRef.current = true;
    onEnd(outcome);
  }
  const handleOutcome = useEffectEvent(endTrial);

  useEffect(
    () =>
      startZeroedStream(connection, manoeuvre, {
        onSamples(packetSamples) {
          recorder.pushSamples(packetSamples);
          const frame = recorder.getState();
          if (frame.isFinished || hasBlowTimedOut(frame)) handleOutcome('finished');
        },
        onZeroRetry: recorder.reportZeroRetry,
        onFailure: (failure) => handleOutcome(failure),
      }),
    [connection, manoeuvre, recorder],
  );

  useBackgroundListener(() => endTrial('interrupted'));
  // A stream that continued without screen focus could record another patient's blow.
  useEffect(() => navigation.addListener('blur', () => handleOutcome('interrupted')), [navigation]);

  return endTrial;
}
