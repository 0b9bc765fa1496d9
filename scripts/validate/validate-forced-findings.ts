import {
  analyzeRecording,
  appendZeroFlow,
  type ForcedRecording,
} from '@/scripts/validate/forced-recordings';
import type { ValidationCheck } from '@/scripts/validate/validation-check';
import type { ErrorCode } from '@/src/records/forced-trial';

type FindingLabels = { code: ErrorCode; expectedIds: string[]; borderlineIds: string[] };

/** Model-labelled from the curve shapes. A borderline recording passes with either outcome. */
const FINDING_LABELS: FindingLabels[] = [
  {
    code: 'BEV',
    expectedIds: ['ats24-07', 'ats24-13', 'iso26782-11'],
    borderlineIds: ['ats26-15', 'ats26-17'],
  },
  { code: 'COUGH', expectedIds: ['ats24-11'], borderlineIds: ['ats24-05', 'ats24-07', 'ats24-09'] },
  {
    code: 'GLOTTIC_CLOSURE',
    expectedIds: ['iso26782-07'],
    borderlineIds: ['iso26782-01', 'ats24-23'],
  },
  { code: 'LEAK', expectedIds: [], borderlineIds: [] },
  { code: 'ZERO_FLOW', expectedIds: [], borderlineIds: [] },
];

const MISSING_VOLUMES_L = [0.3, 0.5, 1];
const MIN_TRUNCATED_FRACTION_FLAGGED = 0.92;

function listFlaggedIds(recordings: ForcedRecording[], code: ErrorCode): string[] {
  return recordings
    .filter((recording) => analyzeRecording(appendZeroFlow(recording)).errorCodes.includes(code))
    .map(({ id }) => id);
}

function checkFinding(
  recordings: ForcedRecording[],
  { code, expectedIds, borderlineIds }: FindingLabels,
): ValidationCheck {
  const flaggedIds = listFlaggedIds(recordings, code);
  const failures = recordings
    .filter(({ id }) => !borderlineIds.includes(id))
    .filter(({ id }) => flaggedIds.includes(id) !== expectedIds.includes(id))
    .map(({ id }) => `${id}: ${code} is ${expectedIds.includes(id) ? 'missing' : 'unexpected'}`);
  return { label: code, summary: `flagged ${flaggedIds.join(', ') || 'none'}`, failures };
}

/** One copy of recording for each missing volume that leaves at least half of FVC. */
function truncateRecording(recording: ForcedRecording): ForcedRecording[] {
  const { fvcL, volumeSamples, expirationStartIndex, expirationEndIndex } =
    analyzeRecording(recording);
  return MISSING_VOLUMES_L.filter((missingL) => missingL < fvcL / 2).map((missingL) => {
    const stopVolumeL = volumeSamples[expirationEndIndex] - missingL;
    const stopIndex = volumeSamples.findIndex(
      (volumeL, index) => index > expirationStartIndex && volumeL >= stopVolumeL,
    );
    return { ...recording, flowSamples: recording.flowSamples.slice(0, stopIndex) };
  });
}

function checkEarlyTermination(recordings: ForcedRecording[]): ValidationCheck {
  // The ats26 waveforms stop at 4 s, and these two ISO profiles end abruptly by design.
  const complete = recordings.filter(({ id }) => !/^ats26-|^iso26782-0[17]$/.test(id));
  const truncated = complete.flatMap(truncateRecording);
  const completeIds = listFlaggedIds(complete, 'EARLY_TERMINATION');
  const flaggedCount = listFlaggedIds(truncated, 'EARLY_TERMINATION').length;
  const minCount = Math.ceil(MIN_TRUNCATED_FRACTION_FLAGGED * truncated.length);
  return {
    label: 'EARLY_TERMINATION',
    summary:
      `flagged ${flaggedCount} of ${truncated.length} truncated, ` +
      `${completeIds.length} of ${complete.length} complete (${completeIds.join(', ')})`,
    failures: flaggedCount >= minCount ? [] : [`expected at least ${minCount} truncated`],
  };
}

export function validateForcedFindings(recordings: ForcedRecording[]): ValidationCheck[] {
  return [
    ...FINDING_LABELS.map((labels) => checkFinding(recordings, labels)),
    checkEarlyTermination(recordings),
  ];
}
