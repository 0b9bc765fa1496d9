import path from 'node:path';

import { analyzeRecording, type ForcedRecording } from '@/scripts/validate/forced-recordings';
import { readJsonLines } from '@/scripts/validate/read-rows';
import { checkTolerance, type ValidationCheck } from '@/scripts/validate/validation-check';
import { createForcedCoach } from '@/src/clinical/forced/forced-coach';
import { measureForcedTrial } from '@/src/clinical/forced/measure-forced-trial';
import type { CoachPrompt } from '@/src/clinical/signal/coach';
import { toSampleCount, toSeconds } from '@/src/clinical/signal/units';
import {
  addSensorError,
  generateHalfBreath,
  generatePause,
} from '@/test/fakes/signals/flow-segments';
import {
  listPrompts,
  PACKET_SAMPLE_COUNT,
  replayThroughCoach,
} from '@/test/fakes/signals/replay-through-coach';

/** Times are in seconds from the first of flowSamples. */
type Run = {
  id: string;
  flowSamples: number[];
  fvcL: number;
  expectedFvcL: number;
  fullInspirationStartS: number;
  blowStartS: number;
};

const SOURCES = ['howe', 'labchart', 'mbds'];
const EXPECTED_FVC_FACTORS = [0.9, 1.2];
const LEAD_DURATION_S = 1.5;
const TAIL_DURATION_S = 6;
const MIN_TIDAL_DURATION_S = 3;
const ADDED_INSPIRATION = { fractionOfFvc: 0.7, durationS: 1.4 };
const ORDERED_PROMPTS: CoachPrompt[] = ['blastOut', 'keepGoing', 'inhaleAgain', 'done'];
const KEEP_GOING_TOLERANCE_S = 0.5;
const FVC_TOLERANCE_L = 0.05;
const MIN_CORRECT_FRACTION = 0.95;
const OFFSETS_LPS = [-0.05, -0.03, -0.01, 0.01, 0.03, 0.05];
const NOISE_SD_LPS = 0.005;

/** A recording that starts at the blow gets an inspiration; the others start at each whole second. */
function listStarts(
  { flowSamples, expected }: ForcedRecording,
  fvcL: number,
): { startS: number; flowSamples: number[] }[] {
  if (!('fullInspirationStartS' in expected)) {
    const { fractionOfFvc, durationS } = ADDED_INSPIRATION;
    const inspiration = generateHalfBreath(-fractionOfFvc * fvcL, durationS);
    return [{ startS: -durationS, flowSamples: [...inspiration, ...flowSamples] }];
  }
  const lastStartS = Math.max(0, Math.floor(expected.fullInspirationStartS - MIN_TIDAL_DURATION_S));
  return Array.from({ length: lastStartS + 1 }, (_, startS) => ({
    startS,
    flowSamples: flowSamples.slice(toSampleCount(startS)),
  }));
}

function padWithZeroFlow(flowSamples: number[]): number[] {
  return [...generatePause(LEAD_DURATION_S), ...flowSamples, ...generatePause(TAIL_DURATION_S)];
}

function listRuns(recording: ForcedRecording): Run[] {
  const { id, expected } = recording;
  const { fvcL } = analyzeRecording(recording);
  return listStarts(recording, fvcL).flatMap(({ startS, flowSamples }) =>
    EXPECTED_FVC_FACTORS.map((factor) => ({
      id: `${id} from ${startS} s, expecting ${factor} times its FVC`,
      flowSamples: padWithZeroFlow(flowSamples),
      fvcL,
      expectedFvcL: factor * fvcL,
      fullInspirationStartS: LEAD_DURATION_S + (expected.fullInspirationStartS ?? startS) - startS,
      blowStartS: LEAD_DURATION_S + expected.blowStartS - startS,
    })),
  );
}

/** fvcL is undefined when the trial does not end by itself. */
function replayRun({ flowSamples, expectedFvcL }: Pick<Run, 'flowSamples' | 'expectedFvcL'>): {
  prompts: { prompt: CoachPrompt; timeS: number }[];
  fvcL: number | undefined;
} {
  const coach = createForcedCoach({ expectedFvcL });
  const states = replayThroughCoach(coach, flowSamples);
  return {
    prompts: listPrompts(states).map((prompt) => ({
      prompt,
      timeS: toSeconds(
        (states.findIndex((state) => state.prompt === prompt) + 1) * PACKET_SAMPLE_COUNT,
      ),
    })),
    fvcL: coach.getState().isFinished
      ? measureForcedTrial(coach.getFlowSamples())?.fvcL
      : undefined,
  };
}

function findRunFailure(run: Run): string | null {
  const { prompts, fvcL } = replayRun(run);
  if (fvcL === undefined) return 'the trial did not end by itself';
  if (Math.abs(fvcL - run.fvcL) > FVC_TOLERANCE_L)
    return `FVC is ${fvcL} L, expected ${run.fvcL} L`;

  const blowPrompts = prompts.slice(
    prompts.findIndex(({ prompt }) => ORDERED_PROMPTS.includes(prompt)),
  );
  const [first] = blowPrompts;
  if (first.timeS < run.fullInspirationStartS)
    return `${first.prompt} came at ${first.timeS} s, before the full inspiration`;
  const ranks = blowPrompts.map(({ prompt }) => ORDERED_PROMPTS.indexOf(prompt));
  if (ranks.some((rank, index) => index > 0 && rank <= ranks[index - 1])) {
    return `the prompts were ${blowPrompts.map(({ prompt }) => prompt).join(', ')}`;
  }
  const delayS =
    (blowPrompts.find(({ prompt }) => prompt === 'keepGoing')?.timeS ?? Infinity) - run.blowStartS;
  return Math.abs(delayS) > KEEP_GOING_TOLERANCE_S
    ? `keepGoing came ${delayS.toFixed(2)} s after the start of the blow`
    : null;
}

function checkSource(recordings: ForcedRecording[], source: string): ValidationCheck {
  const runs = recordings.filter(({ id }) => id.startsWith(source)).flatMap(listRuns);
  const failures = runs.flatMap((run) => {
    const failure = findRunFailure(run);
    return failure === null ? [] : [`${run.id}: ${failure}`];
  });
  const correctCount = runs.length - failures.length;
  const isPassed = correctCount / runs.length >= MIN_CORRECT_FRACTION;
  return {
    label: `Runs from ${source}`,
    summary: `${correctCount} of ${runs.length} coached correctly`,
    failures: isPassed ? [] : [`expected at least ${100 * MIN_CORRECT_FRACTION}%`, ...failures],
  };
}

function checkOffsets(recordings: ForcedRecording[]): ValidationCheck {
  const cases = recordings.flatMap((recording, recordingIndex) => {
    const { fvcL } = analyzeRecording(recording);
    return OFFSETS_LPS.map((offsetLps, offsetIndex) => {
      const flowSamples = addSensorError(padWithZeroFlow(recording.flowSamples), {
        offsetLps,
        noiseSdLps: NOISE_SD_LPS,
        seed: recordingIndex * OFFSETS_LPS.length + offsetIndex,
      });
      return {
        id: `${recording.id} with an offset of ${offsetLps} L/s`,
        actual: replayRun({ flowSamples, expectedFvcL: fvcL }).fvcL,
        expected: fvcL,
      };
    });
  });
  return checkTolerance('FVC with offset and noise (L)', cases, FVC_TOLERANCE_L);
}

export function validateCoaching(directory: string): ValidationCheck[] {
  const humanRecordings = readJsonLines<ForcedRecording & { kind: string }>(
    path.join(directory, 'human_recordings.jsonl'),
  ).filter(({ kind }) => kind === 'forced');
  const waveforms = readJsonLines<ForcedRecording>(path.join(directory, 'forced_recordings.jsonl'));
  return [
    ...SOURCES.map((source) => checkSource(humanRecordings, source)),
    checkOffsets([...humanRecordings, ...waveforms]),
  ];
}
