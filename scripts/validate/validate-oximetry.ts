import path from 'node:path';

import { readJsonLines } from '@/scripts/validate/read-rows';
import {
  checkTolerance,
  type NumericCase,
  type ValidationCheck,
} from '@/scripts/validate/validation-check';
import { summarizeOximetry, type Statistics } from '@/src/clinical/oximetry/summarize-oximetry';

const TOLERANCE = 0.001;
const DURATION_FIELDS = ['validDurationS', 'belowRangeDurationS'] as const;
const SIGNAL_FIELDS = ['spo2Percent', 'heartRateBpm'] as const;
const STATISTIC_FIELDS = ['min', 'mean', 'max'] as const;

type Recording = {
  id: string;
  spo2Samples: (number | null)[];
  pulseSamples: (number | null)[];
  expected: {
    validDurationS: number;
    belowRangeDurationS: number;
    spo2Percent: Statistics;
    heartRateBpm: Statistics;
  };
};

function getNumericCases({ id, spo2Samples, pulseSamples, expected }: Recording): NumericCase[] {
  const actual = summarizeOximetry(
    spo2Samples.map((spo2Percent, index) => ({
      spo2Percent,
      heartRateBpm: pulseSamples[index],
      signalStatus: 'ok',
    })),
  );
  const durationCases = DURATION_FIELDS.map((field) => ({
    id: `${id} ${field}`,
    actual: actual[field],
    expected: expected[field],
  }));
  const statisticCases = SIGNAL_FIELDS.flatMap((signal) =>
    STATISTIC_FIELDS.map((statistic) => ({
      id: `${id} ${signal}.${statistic}`,
      actual: actual[signal]?.[statistic],
      expected: expected[signal][statistic],
    })),
  );
  return [...durationCases, ...statisticCases];
}

export function validateOximetry(directory: string): ValidationCheck[] {
  const recordings = readJsonLines<Recording>(path.join(directory, 'oximetry_recordings.jsonl'));
  const label = `Oximetry summaries of ${recordings.length} recordings`;
  return [checkTolerance(label, recordings.flatMap(getNumericCases), TOLERANCE)];
}
