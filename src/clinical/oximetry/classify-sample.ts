import type { OximetrySample } from '@/src/records/oximetry';

export const SPO2_MIN_VALID_PERCENT = 70;
const SPO2_MAX_VALID_PERCENT = 100;
const HEART_RATE_MIN_VALID_BPM = 25;
const HEART_RATE_MAX_VALID_BPM = 250;

export type ExclusionReason = Exclude<OximetrySample['signalStatus'], 'ok'>;

/** A second with both values. A below_range reading is excluded from the statistics, but reported. */
export type Reading = {
  status: 'valid' | 'below_range';
  spo2Percent: number;
  heartRateBpm: number;
};

type ClassifiedSample = Reading | { status: 'excluded'; reason: ExclusionReason };

/** The SpO2 of a second with a good signal. An invalid heart rate must not hide a low value. */
export function getSpo2Percent({ spo2Percent, signalStatus }: OximetrySample): number | null {
  if (signalStatus !== 'ok' || spo2Percent === null) return null;
  // An SpO2 of 0 is a placeholder for "no reading", not a saturation.
  return spo2Percent > 0 && spo2Percent <= SPO2_MAX_VALID_PERCENT ? spo2Percent : null;
}

export function listSpo2Percents(samples: readonly OximetrySample[]): number[] {
  return samples.map(getSpo2Percent).filter((spo2Percent) => spo2Percent !== null);
}

export function classifySample(sample: OximetrySample): ClassifiedSample {
  const { spo2Percent, heartRateBpm, signalStatus } = sample;
  if (signalStatus !== 'ok') return { status: 'excluded', reason: signalStatus };
  if (spo2Percent === null || heartRateBpm === null)
    return { status: 'excluded', reason: 'missing' };

  const isSpo2Possible = getSpo2Percent(sample) !== null;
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

/** True when isLow holds in durationS consecutive seconds. A second without SpO2 ends a run. */
export function hasLowRun(
  samples: readonly OximetrySample[],
  durationS: number,
  isLow: (spo2Percent: number) => boolean,
): boolean {
  let runDurationS = 0;
  for (const sample of samples) {
    const spo2Percent = getSpo2Percent(sample);
    runDurationS = spo2Percent !== null && isLow(spo2Percent) ? runDurationS + 1 : 0;
    if (runDurationS === durationS) return true;
  }
  return false;
}
