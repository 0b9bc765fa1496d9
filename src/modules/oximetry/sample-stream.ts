import { createResampler } from '@/src/clinical/oximetry/resample';
import type {
  OximeterConnection,
  OximeterReading,
  Unsubscribe,
} from '@/src/lib/bluetooth/device-link';
import { convertReading } from '@/src/modules/oximetry/convert-reading';
import type { OximetrySample } from '@/src/records/oximetry';

const POLL_INTERVAL_MS = 250;
const LIVE_READING_TIMEOUT_MS = 3000;

type SampleListener = {
  /**
   * Called once per second, whatever the device's rate. samples has several elements after a late
   * timer. liveReading is null after LIVE_READING_TIMEOUT_MS without data.
   */
  onSamples: (samples: OximetrySample[], liveReading: OximeterReading | null) => void;
  onDisconnect: () => void;
};

/** Turns readings at the device's rate into one sample per second of the monotonic clock. */
export function startSampleStream(
  connection: OximeterConnection,
  listener: SampleListener,
): Unsubscribe {
  let resampler = createResampler(performance.now());
  let latest: { reading: OximeterReading; receivedAtMs: number } | null = null;

  function pollResampler(): void {
    const nowMs = performance.now();
    const samples = resampler.takeSamples(nowMs);
    if (samples.length === 0) return;
    listener.onSamples(
      samples,
      latest && nowMs - latest.receivedAtMs < LIVE_READING_TIMEOUT_MS ? latest.reading : null,
    );
  }

  const timer = setInterval(pollResampler, POLL_INTERVAL_MS);
  const stopDeviceStream = connection.startOximetryStream({
    onReading(reading) {
      const receivedAtMs = performance.now();
      // The first reading aligns the seconds with the device's notifications.
      if (latest === null) resampler = createResampler(receivedAtMs);
      latest = { reading, receivedAtMs };
      resampler.pushSample({ sample: convertReading(reading), receivedAtMs });
    },
    onDisconnect() {
      clearInterval(timer);
      listener.onDisconnect();
    },
  });

  return () => {
    clearInterval(timer);
    stopDeviceStream();
  };
}
