import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { FlowFailure, Manoeuvre, SpirometerConnection } from '@/src/lib/bluetooth/device-link';
import { hasBlowTimedOut, type TrialRecorder } from '@/src/modules/spirometry/live/trial-recorder';
import { useBackgroundListener } from '@/src/shared/feedback/use-background-listener';

export type DiscardReason = FlowFailure | 'interrupted' | 'no_blow';
export type TrialOutcome = 'finished' | 'cancelled' | DiscardReason;

export type ActiveRecording = {
  manoeuvre: Manoeuvre;
  connection: SpirometerConnection;
  recorder: TrialRecorder;
};

/** Streams one trial into its recorder and calls onEnd once. The returned function ends it early. */
export function useFlowStream(
  { manoeuvre, connection, recorder }: ActiveRecording,
  onEnd: (outcome: TrialOutcome) => void,
): (outcome: TrialOutcome) => void {
  const navigation = useNavigation();
  // Further packets and taps can arrive before the render that unmounts the caller.
  const hasEndedRef = useRef(false);

  function endTrial(outcome: TrialOutcome): void {
    if (hasEndedRef.current) return;
    hasEndedRef.current = true;
    onEnd(outcome);
  }
  const handleOutcome = useEffectEvent(endTrial);

  useEffect(
    () =>
      connection.startFlowStream(manoeuvre, {
        onSamples(packetSamples) {
          recorder.pushSamples(packetSamples);
          const frame = recorder.getState();
          if (hasBlowTimedOut(frame)) handleOutcome('no_blow');
          else if (frame.isFinished) handleOutcome('finished');
        },
        onFailure: (failure) => handleOutcome(failure),
      }),
    [connection, manoeuvre, recorder],
  );

  useBackgroundListener(() => endTrial('interrupted'));
  // A stream that ran on under another screen could record another patient's blow.
  useEffect(() => navigation.addListener('blur', () => handleOutcome('interrupted')), [navigation]);

  return endTrial;
}
