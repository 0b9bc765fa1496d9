import { classifySample } from '@/src/clinical/oximetry/classify-sample';
import { calculateMedian } from '@/src/clinical/signal/samples';
import type { OximetrySample } from '@/src/records/oximetry';

const SAMPLE_INTERVAL_MS = 1000;
const MAX_DEVICE_INTERVAL_MS = 4000;
const JITTER_TOLERANCE_MS = 400;
/** How many past notifications the device's interval is estimated from. */
const HISTORY_LENGTH = 10;

const MISSING_SAMPLE: OximetrySample = {
  spo2Percent: null,
  heartRateBpm: null,
  signalStatus: 'missing',
};

type TimedSample = { sample: OximetrySample; receivedAtMs: number };

/** All times come from one monotonic clock. */
type Resampler = {
  pushSample: (timedSample: TimedSample) => void;
  /** Returns one sample for each second that has ended since the previous call. */
  takeSamples: (nowMs: number) => OximetrySample[];
};

/** A reading applies until the next one is overdue, so a lost notification leaves a gap. */
function calculateHoldMs(history: readonly TimedSample[]): number {
  const timesMs = history.slice(-HISTORY_LENGTH).map(({ receivedAtMs }) => receivedAtMs);
  const intervalsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
  const holdMs = (calculateMedian(intervalsMs) ?? SAMPLE_INTERVAL_MS) + JITTER_TOLERANCE_MS;
  return Math.min(holdMs, MAX_DEVICE_INTERVAL_MS + JITTER_TOLERANCE_MS);
}

function isBelowRange(sample: OximetrySample): boolean {
  return classifySample(sample).status === 'below_range';
}

/** Selects the last reading of the second, unless that would drop one below 70%. */
function selectSample(history: readonly TimedSample[], secondEndMs: number): OximetrySample {
  const getAgeMs = ({ receivedAtMs }: TimedSample): number => secondEndMs - receivedAtMs;
  const latest = history.at(-1);
  if (!latest) return MISSING_SAMPLE;
  if (getAgeMs(latest) >= SAMPLE_INTERVAL_MS) {
    return getAgeMs(latest) < calculateHoldMs(history) ? latest.sample : MISSING_SAMPLE;
  }
  const belowRange = history.find(
    (timedSample) => isBelowRange(timedSample.sample) && getAgeMs(timedSample) < SAMPLE_INTERVAL_MS,
  );
  return (belowRange ?? latest).sample;
}

/** Centres a second on startMs, so that jitter does not move a 1 Hz reading into the next one. */
export function createResampler(startMs: number): Resampler {
  const timedSamples: TimedSample[] = [];
  let secondEndMs = startMs + SAMPLE_INTERVAL_MS / 2;

  return {
    pushSample: (timedSample) => void timedSamples.push(timedSample),
    takeSamples(nowMs) {
      const samples: OximetrySample[] = [];
      while (secondEndMs <= nowMs) {
        const history = timedSamples.filter(({ receivedAtMs }) => receivedAtMs <= secondEndMs);
        samples.push(selectSample(history, secondEndMs));
        timedSamples.splice(0, Math.max(0, history.length - HISTORY_LENGTH));
        secondEndMs += SAMPLE_INTERVAL_MS;
      }
      return samples;
    },
  };
}
