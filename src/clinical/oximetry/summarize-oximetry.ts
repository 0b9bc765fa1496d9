import {
  classifySample,
  type ExclusionReason,
  listSpo2Percents,
  type Reading,
} from '@/src/clinical/oximetry/classify-sample';
import type { OximetrySample } from '@/src/records/oximetry';

export type Statistics = { min: number; mean: number; max: number };

export type OximetrySummary = {
  totalDurationS: number;
  validDurationS: number;
  /** Seconds below 70% with a good signal. The two durations that follow include them. */
  belowRangeDurationS: number;
  below90DurationS: number;
  below88DurationS: number;
  excludedDurationsS: Record<ExclusionReason, number>;
  /** Over the seconds in which both values are valid; null when there is none. */
  spo2Percent: Statistics | null;
  heartRateBpm: Statistics | null;
};

export function calculateStatistics(values: number[]): Statistics | null {
  if (values.length === 0) return null;
  const min = values.reduce((smallest, value) => Math.min(smallest, value));
  const max = values.reduce((largest, value) => Math.max(largest, value));
  // Summing offsets from min keeps the mean of a constant signal exact.
  const offsetSum = values.reduce((sum, value) => sum + (value - min), 0);
  return { min, mean: min + offsetSum / values.length, max };
}

/** Plain arithmetic over one sample per second. evaluateOximetry decides what may be reported. */
export function summarizeOximetry(samples: readonly OximetrySample[]): OximetrySummary {
  const excludedDurationsS = { poor_perfusion: 0, device_flag: 0, out_of_range: 0, missing: 0 };
  const readings: Reading[] = [];
  for (const sample of samples.map(classifySample)) {
    if (sample.status === 'excluded') excludedDurationsS[sample.reason] += 1;
    else readings.push(sample);
  }
  const validReadings = readings.filter(({ status }) => status === 'valid');
  const spo2Percents = listSpo2Percents(samples);
  return {
    totalDurationS: samples.length,
    validDurationS: validReadings.length,
    belowRangeDurationS: readings.length - validReadings.length,
    below90DurationS: spo2Percents.filter((spo2Percent) => spo2Percent < 90).length,
    below88DurationS: spo2Percents.filter((spo2Percent) => spo2Percent < 88).length,
    excludedDurationsS,
    spo2Percent: calculateStatistics(validReadings.map(({ spo2Percent }) => spo2Percent)),
    heartRateBpm: calculateStatistics(validReadings.map(({ heartRateBpm }) => heartRateBpm)),
  };
}
