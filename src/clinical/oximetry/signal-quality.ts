import { getReading } from '@/src/clinical/oximetry/classify-sample';
import type { OximetrySummary } from '@/src/clinical/oximetry/summarize-oximetry';
import type { OximetrySample } from '@/src/records/oximetry';

// Heuristic limits: no standard defines the signal quality of a spot check.
const GOOD_SIGNAL_MIN_PERCENT = 80;
const LIMITED_SIGNAL_MIN_PERCENT = 50;
const SUMMARY_MIN_DURATION_S = 15;

export const START_SIGNAL_DURATION_S = 5;

export type SignalQuality = {
  level: 'good' | 'limited' | 'insufficient';
  /** The percentage of the recording with a good signal, readings below 70% included. */
  goodSignalPercent: number;
};

export function assessSignalQuality(summary: OximetrySummary): SignalQuality {
  const goodDurationS = summary.validDurationS + summary.belowRangeDurationS;
  const goodSignalPercent =
    goodDurationS === 0 ? 0 : (100 * goodDurationS) / summary.totalDurationS;
  if (goodDurationS < SUMMARY_MIN_DURATION_S || goodSignalPercent < LIMITED_SIGNAL_MIN_PERCENT) {
    return { level: 'insufficient', goodSignalPercent };
  }
  const level = goodSignalPercent >= GOOD_SIGNAL_MIN_PERCENT ? 'good' : 'limited';
  return { level, goodSignalPercent };
}

/** True when the signal is good, but shorter than SUMMARY_MIN_DURATION_S. */
export function isRecordingTooShort({ level, goodSignalPercent }: SignalQuality): boolean {
  return level === 'insufficient' && goodSignalPercent >= GOOD_SIGNAL_MIN_PERCENT;
}

/** True when the latest 5 s have a good signal, which starts the countdown. */
export function hasStableSignal(samples: readonly OximetrySample[]): boolean {
  return (
    samples.length >= START_SIGNAL_DURATION_S &&
    samples.slice(-START_SIGNAL_DURATION_S).every((sample) => getReading(sample) !== null)
  );
}
