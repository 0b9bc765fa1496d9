import {
  BASELINE_SAMPLE_COUNT,
  type BaselineFault,
  findBaselineFault,
} from '@/src/clinical/signal/zero-baseline';
import type {
  FlowFailure,
  Manoeuvre,
  SpirometerConnection,
  Unsubscribe,
} from '@/src/lib/bluetooth/device-link';

const MAX_ZEROING_ATTEMPT_COUNT = 2;

type ZeroedStreamListener = {
  /** Raw samples. The first call has the whole baseline, which has no fault. */
  onSamples: (flowSamplesLps: number[]) => void;
  onZeroRetry: (fault: BaselineFault) => void;
  onFailure: (failure: FlowFailure | BaselineFault) => void;
};

/** A flow stream that restarts once, which zeroes the sensor again, after a faulty baseline. */
export function startZeroedStream(
  connection: Pick<SpirometerConnection, 'startFlowStream'>,
  manoeuvre: Manoeuvre,
  listener: ZeroedStreamListener,
): Unsubscribe {
  function startAttempt(attemptCount: number): Unsubscribe {
    const baselineSamples: number[] = [];

    function handleSamples(flowSamplesLps: number[]): void {
      if (baselineSamples.length >= BASELINE_SAMPLE_COUNT)
        return listener.onSamples(flowSamplesLps);
      baselineSamples.push(...flowSamplesLps);
      if (baselineSamples.length < BASELINE_SAMPLE_COUNT) return;

      const fault = findBaselineFault(baselineSamples);
      if (!fault) return listener.onSamples(baselineSamples);
      stopAttempt();
      if (attemptCount === MAX_ZEROING_ATTEMPT_COUNT) return listener.onFailure(fault);
      stopAttempt = startAttempt(attemptCount + 1);
      listener.onZeroRetry(fault);
    }

    return connection.startFlowStream(manoeuvre, {
      onSamples: handleSamples,
      onFailure: listener.onFailure,
    });
  }

  let stopAttempt = startAttempt(1);
  return () => stopAttempt();
}
