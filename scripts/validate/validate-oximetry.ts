import path from 'node:path';

import { readJsonLines } from '@/scripts/validate/read-rows';
import {
  checkTolerance,
  type NumericCase,
  type ValidationCheck,
} from '@/scripts/validate/validation-check';
import { evaluateOximetry } from '@/src/clinical/oximetry/evaluate-oximetry';
import { summarizeOximetry, type Statistics } from '@/src/clinical/oximetry/summarize-oximetry';
import { OXIMETRY_PROTOCOLS, type OximetrySample } from '@/src/records/oximetry';
import { buildOximetryContext } from '@/test/builders/oximetry-builder';

const TOLERANCE = 0.001;
const DURATION_FIELDS = ['validDurationS', 'belowRangeDurationS'] as const;
const SIGNAL_FIELDS = ['spo2Percent', 'heartRateBpm'] as const;
const STATISTIC_FIELDS = ['min', 'mean', 'max'] as const;
const WINDOW_STEP_S = 10;
const AGE_YEARS = 50;
const LOW_FINDINGS = ['severe_hypoxaemia', 'desaturation', 'below_range_readings', 'low_reading'];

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

function getSamples({ spo2Samples, pulseSamples }: Recording): OximetrySample[] {
  return spo2Samples.map((spo2Percent, index) => ({
    spo2Percent,
    heartRateBpm: pulseSamples[index],
    signalStatus: 'ok',
  }));
}

function getNumericCases(recording: Recording): NumericCase[] {
  const { id, expected } = recording;
  const actual = summarizeOximetry(getSamples(recording));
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

/** Evaluates each window of a recording as a test. The expectation uses SpO2 alone. */
function evaluateWindows(
  recording: Recording,
): { id: string; isLow: boolean; isCorrect: boolean }[] {
  const samples = getSamples(recording);
  return OXIMETRY_PROTOCOLS.flatMap((protocol) => {
    const context = buildOximetryContext({ protocol });
    return Array.from({ length: Math.ceil(samples.length / WINDOW_STEP_S) }, (_, index) => {
      const startS = index * WINDOW_STEP_S;
      const windowSamples = samples.slice(startS, startS + context.plannedDurationS);
      const lowFlags = windowSamples.map(({ spo2Percent }) => Number((spo2Percent ?? 100) < 90));
      const isLow = lowFlags.join('').includes('11111');
      const { finding, lowReading } = evaluateOximetry(windowSamples, context, AGE_YEARS);
      const isReported = lowReading !== null && LOW_FINDINGS.includes(finding);
      const id = `${recording.id} ${protocol} from ${startS} s: ${finding}`;
      return { id, isLow, isCorrect: isReported === isLow };
    });
  });
}

function checkLowReadings(recordings: Recording[]): ValidationCheck {
  const windows = recordings.flatMap(evaluateWindows);
  const lowCount = windows.filter(({ isLow }) => isLow).length;
  return {
    label: 'Low readings lead the result',
    summary: `${windows.length} windows, ${lowCount} with 5 s below 90%`,
    failures: windows.filter(({ isCorrect }) => !isCorrect).map(({ id }) => id),
  };
}

export function validateOximetry(directory: string): ValidationCheck[] {
  const recordings = readJsonLines<Recording>(path.join(directory, 'oximetry_recordings.jsonl'));
  const label = `Oximetry summaries of ${recordings.length} recordings`;
  return [
    checkTolerance(label, recordings.flatMap(getNumericCases), TOLERANCE),
    checkLowReadings(recordings),
  ];
}
