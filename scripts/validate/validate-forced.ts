import path from 'node:path';

import {
  analyzeRecording,
  appendZeroFlow,
  type ForcedRecording,
} from '@/scripts/validate/forced-recordings';
import { readJsonLines } from '@/scripts/validate/read-rows';
import { validateForcedFindings } from '@/scripts/validate/validate-forced-findings';
import { checkTolerance, type ValidationCheck } from '@/scripts/validate/validation-check';
import { createForcedCoach } from '@/src/clinical/forced/forced-coach';
import { gradeSession } from '@/src/clinical/forced/grade-session';
import { measureForcedTrial } from '@/src/clinical/forced/measure-forced-trial';
import { selectReportedValues } from '@/src/clinical/forced/select-reported-values';
import type { ForcedTrial } from '@/src/records/forced-trial';
import { ADULT_AGE_YEARS } from '@/test/builders/trial-builder';
import { prependBaseline } from '@/test/fakes/signals/flow-segments';
import { replayThroughCoach } from '@/test/fakes/signals/replay-through-coach';

const TOLERANCES = [
  { label: 'FEV1 (L)', field: 'fev1L', tolerance: 0.02 },
  { label: 'FEV0.75 (L)', field: 'fev075L', tolerance: 0.02 },
  { label: 'FEV6 (L)', field: 'fev6L', tolerance: 0.02 },
  { label: 'FVC (L)', field: 'fvcL', tolerance: 0.015 },
  { label: 'BEV (L)', field: 'bevL', tolerance: 0.025 },
  { label: 'FEF25-75 (L/s)', field: 'fef2575Lps', tolerance: 0.025 },
  { label: 'FET (s)', field: 'fetS', tolerance: 0.02 },
  { label: 'Rise time (ms)', field: 'riseTimeMs', tolerance: 3 },
  { label: 'PEF (fraction of expected)', field: 'pefLps', tolerance: 0.02 },
] as const;

/** Half of the 0.01 L to which volumes are displayed. */
const COACH_TOLERANCE_L = 0.005;

function checkMeasurements(recordings: ForcedRecording[]): ValidationCheck[] {
  return TOLERANCES.map(({ label, field, tolerance }) => {
    const cases = recordings
      .filter(({ expected }) => field in expected)
      .map(({ id, flowSamples, expected }) => {
        const measured = measureForcedTrial(flowSamples);
        const values = measured && { ...measured, riseTimeMs: measured.riseTimeS * 1000 };
        const divisor = field === 'pefLps' ? expected[field] : 1;
        return {
          id,
          actual: values && values[field] / divisor,
          expected: expected[field] / divisor,
        };
      });
    return checkTolerance(label, cases, tolerance);
  });
}

/** Returns null when the trial does not end by itself. */
function captureWithCoach(recording: ForcedRecording): ForcedTrial | null {
  const coach = createForcedCoach({ expectedFvcL: analyzeRecording(recording).fvcL });
  replayThroughCoach(coach, prependBaseline(appendZeroFlow(recording).flowSamples));
  if (!coach.getState().isFinished) return null;
  return analyzeRecording({ ...recording, flowSamples: [...coach.getFlowSamples()] });
}

function checkCoach(
  recordings: ForcedRecording[],
  label: string,
  field: 'fev1L' | 'fvcL',
): ValidationCheck {
  const cases = recordings.map((recording) => ({
    id: recording.id,
    actual: captureWithCoach(recording)?.[field],
    expected: analyzeRecording(recording)[field],
  }));
  return checkTolerance(label, cases, COACH_TOLERANCE_L);
}

function checkHumanSession(label: string, trials: ForcedTrial[]): ValidationCheck {
  const expected = 'FEV1 3.93 L grade A, FVC 4.97 L grade U (A with the plateau waived)';
  const { fev1L, fvcL } = selectReportedValues(trials, ADULT_AGE_YEARS);
  const { fev1Grade, fvcGrade } = gradeSession(trials, ADULT_AGE_YEARS);
  const waivedGrade = gradeSession(trials, ADULT_AGE_YEARS, true).fvcGrade;
  const summary =
    `FEV1 ${fev1L?.toFixed(2)} L grade ${fev1Grade}, ` +
    `FVC ${fvcL?.toFixed(2)} L grade ${fvcGrade} (${waivedGrade} with the plateau waived)`;
  return { label, summary, failures: summary === expected ? [] : [`expected ${expected}`] };
}

export function validateForced(directory: string): ValidationCheck[] {
  const recordings = readJsonLines<ForcedRecording>(
    path.join(directory, 'forced_recordings.jsonl'),
  );
  const humanRecordings = recordings.filter(({ id }) => id.startsWith('ndd-b-'));
  const capturedTrials = humanRecordings.flatMap((recording) => captureWithCoach(recording) ?? []);
  return [
    ...checkMeasurements(recordings),
    ...validateForcedFindings(recordings),
    checkCoach(recordings, 'FEV1 through the live coach (L)', 'fev1L'),
    checkCoach(recordings, 'FVC through the live coach (L)', 'fvcL'),
    checkHumanSession('Human session', humanRecordings.map(analyzeRecording)),
    checkHumanSession('Human session through the coach', capturedTrials),
  ];
}
