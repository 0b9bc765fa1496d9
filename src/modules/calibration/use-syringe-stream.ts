import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { type CheckStep, createSyringeCoach } from '@/src/clinical/calibration/syringe-coach';
import type { BaselineFault } from '@/src/clinical/signal/zero-baseline';
import type { FlowFailure, SpirometerConnection } from '@/src/lib/bluetooth/device-link';
import { startZeroedStream } from '@/src/modules/devices/zeroed-stream';
import { CHECK_STROKE_COUNT, type CheckStroke } from '@/src/records/calibration-check';

export type CheckFailure = FlowFailure | BaselineFault | 'no_stroke' | 'interrupted';

/** failure is null after the last stroke, and when the clinician ends the check. */
export type CheckEndHandler = (strokes: CheckStroke[], failure: CheckFailure | null) => void;

type SyringeStream = {
  /** Null while the sensor is being zeroed. */
  step: CheckStep | null;
  zeroFault: BaselineFault | null;
  volumeL: SharedValue<number>;
  flowLps: SharedValue<number>;
};

/** Streams while the caller is mounted. A packet renders only when it changes step. */
export function useSyringeStream(
  connection: SpirometerConnection,
  onEnd: CheckEndHandler,
): SyringeStream {
  const [step, setStep] = useState<CheckStep | null>(null);
  const [zeroFault, setZeroFault] = useState<BaselineFault | null>(null);
  const volumeL = useSharedValue(0);
  const flowLps = useSharedValue(0);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    const pushSamples = createSyringeCoach();
    let latestStep: CheckStep | undefined;

    function endStream(failure: CheckFailure | null): void {
      stopStream();
      handleEnd(latestStep?.strokes ?? [], failure);
    }

    const stopStream = startZeroedStream(connection, 'syringe', {
      onSamples(rawSamples) {
        const frame = pushSamples(rawSamples);
        volumeL.set(frame.volumeL);
        flowLps.set(frame.flowLps);
        if (!isEqual(frame.step, latestStep)) setStep(frame.step);
        latestStep = frame.step;
        if (latestStep.strokes.length === CHECK_STROKE_COUNT) endStream(null);
        else if (frame.hasTimedOut) endStream('no_stroke');
      },
      onZeroRetry: setZeroFault,
      onFailure: endStream,
    });
    return stopStream;
  }, [connection, flowLps, volumeL]);

  return { step, zeroFault, volumeL, flowLps };
}
