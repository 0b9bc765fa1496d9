import type { OximetrySample } from '@/src/records/oximetry';

export const SPO2_MIN_VALID_PERCENT = 70;
const SPO2_MAX_VALID_PERCENT = 100;
const HEART_RATE_MIN_VALID_BPM = 25;
const HEART_RATE_MAX_VALID_BPM = 250;

export type ExclusionReason = Exclude<OximetrySample['signalStatus'], 'ok'>;

/** A second with a good signal. A below_range reading is left out of the statistics, but reported. */
export type Reading = {
  status: 'valid' | 'below_range';
  spo2Percent: number;
  heartRateBpm: number;
};

type ClassifiedSample = Reading | { status: 'excluded'; reason: ExclusionReason };

export function classifySample(sample: OximetrySample): ClassifiedSample {
  const { spo2Percent, heartRateBpm, signalStatus } = sample;
  if (signalStatus !== 'ok') return { status: 'excluded', reason: signalStatus };
  if (spo2Percent === null || heartRateBpm === null)
    return { status: 'excluded', reason: 'missing' };

  // An SpO2 of 0 is a placeholder for "no reading", not a saturation.
  const isSpo2Possible = spo2Percent > 0 && spo2Percent <= SPO2_MAX_VALID_PERCENT;
  const isHeartRateValid =
    heartRateBpm >= HEART_RATE_MIN_VALID_BPM && heartRateBpm <= HEART_RATE_MAX_VALID_BPM;
  if (!isSpo2Possible || !isHeartRateValid) return { status: 'excluded', reason: 'out_of_range' };

  const status = spo2Percent < SPO2_MIN_VALID_PERCENT ? 'below_range' : 'valid';
  return { status, spo2Percent, heartRateBpm };
}

/** Returns null for an excluded second, which a trace draws as a gap. */
export function getReading(sample: OximetrySample): Reading | null {
  const classifiedSample = classifySample(sample);
  return classifiedSample.status === 'excluded' ? null : classifiedSample;
}

export function listReadings(samples: readonly OximetrySample[]): Reading[] {
  return samples.map(getReading).filter((reading) => reading !== null);
}

/** True when isLow holds in durationS consecutive seconds. An excluded second ends a run. */
export function hasLowRun(
  samples: readonly OximetrySample[],
  durationS: number,
  isLow: (spo2Percent: number) => boolean,
): boolean {
  let runDurationS = 0;
  for (const sample of samples) {
    const reading = getReading(sample);
    runDurationS = reading && isLow(reading.spo2Percent) ? runDurationS + 1 : 0;
    if (runDurationS === durationS) return true;
  }
  return false;
}
