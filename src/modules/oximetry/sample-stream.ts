import {
  appendNotification,
  createSampleBuffer,
  resampleBuffer,
} from '@/src/clinical/oximetry/resample';
import type {
  OximeterConnection,
  OximeterReading,
  Unsubscribe,
} from '@/src/lib/bluetooth/device-link';
import { convertReading } from '@/src/modules/oximetry/convert-reading';
import type { OximetrySample } from '@/src/records/oximetry';

/** Also limits how often a fast device renders the screen. */
const POLL_INTERVAL_MS = 250;
const LIVE_READING_TIMEOUT_MS = 3000;

type SampleListener = {
  /** One sample for each elapsed second; several after a timer that fired late. */
  onSamples: (samples: OximetrySample[]) => void;
  /** Called on each poll. reading is null after LIVE_READING_TIMEOUT_MS without data. */
  onLiveReading: (reading: OximeterReading | null) => void;
  onDisconnect: () => void;
};

/** Turns readings at the device's rate into one sample per second of the monotonic clock. */
export function startSampleStream(
  connection: OximeterConnection,
  listener: SampleListener,
): Unsubscribe {
  let buffer = createSampleBuffer(performance.now());
  let latest: { reading: OximeterReading; receivedAtMs: number } | null = null;

  function pollBuffer(): void {
    const nowMs = performance.now();
    const resampled = resampleBuffer(buffer, nowMs);
    buffer = resampled.buffer;
    listener.onLiveReading(
      latest && nowMs - latest.receivedAtMs < LIVE_READING_TIMEOUT_MS ? latest.reading : null,
    );
    if (resampled.samples.length > 0) listener.onSamples(resampled.samples);
  }

  const timer = setInterval(pollBuffer, POLL_INTERVAL_MS);
  const stopDeviceStream = connection.startOximetryStream({
    onReading(reading) {
      const receivedAtMs = performance.now();
      // The first reading aligns the seconds with the device's notifications.
      if (latest === null) buffer = createSampleBuffer(receivedAtMs);
      latest = { reading, receivedAtMs };
      buffer = appendNotification(buffer, { sample: convertReading(reading), receivedAtMs });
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
