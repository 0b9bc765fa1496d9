import { toMilliseconds } from '@/src/clinical/signal/units';
import {
  ERROR_CODES,
  type ErrorCode,
  type Finding,
  type ForcedTrial,
  type ValueStatus,
} from '@/src/records/forced-trial';

type TrialStatuses = Pick<ForcedTrial, 'fev1Status' | 'fvcStatus'>;
export type ForcedAssessment = TrialStatuses & Pick<ForcedTrial, 'findings' | 'errorCodes'>;

/** Faults that the clinician can see and the signal may not show. */
export const MARKABLE_CODES = ['LEAK', 'OBSTRUCTED_MOUTHPIECE'] as const;
export type MarkableCode = (typeof MARKABLE_CODES)[number];

const HEURISTIC_CODES: ErrorCode[] = [
  'ZERO_FLOW',
  'EARLY_TERMINATION',
  'COUGH',
  'GLOTTIC_CLOSURE',
  'LEAK',
];

export function createSignalFinding(code: ErrorCode, timeS: number | null): Finding {
  return { code, timeS, source: 'signal', isDismissed: false };
}

export function isInFirstSecond(timeS: number): boolean {
  return toMilliseconds(timeS) < 1000;
}

/** ATS/ERS 2019, Table 7. */
function getFindingStatuses({ code, timeS }: Finding): TrialStatuses {
  switch (code) {
    case 'ZERO_FLOW':
    case 'BEV':
      return { fev1Status: 'unusable', fvcStatus: 'unusable' };
    case 'NO_PLATEAU':
      return { fev1Status: 'acceptable', fvcStatus: 'usable' };
    case 'COUGH':
      return { fev1Status: 'unusable', fvcStatus: 'acceptable' };
    case 'EARLY_TERMINATION':
    case 'GLOTTIC_CLOSURE':
      return timeS !== null && isInFirstSecond(timeS)
        ? { fev1Status: 'unusable', fvcStatus: 'unusable' }
        : { fev1Status: 'acceptable', fvcStatus: 'usable' };
    case 'LEAK':
    case 'OBSTRUCTED_MOUTHPIECE':
    case 'INCOMPLETE_INSPIRATION':
      return { fev1Status: 'usable', fvcStatus: 'usable' };
  }
}

function getWorstStatus(statuses: ValueStatus[]): ValueStatus {
  if (statuses.includes('unusable')) return 'unusable';
  return statuses.includes('usable') ? 'usable' : 'acceptable';
}

/** Derives the error codes and both statuses from the findings that are not dismissed. */
export function assessFindings(findings: Finding[]): ForcedAssessment {
  const activeFindings = findings.filter(({ isDismissed }) => !isDismissed);
  const statuses = activeFindings.map(getFindingStatuses);
  return {
    findings,
    errorCodes: ERROR_CODES.filter((code) =>
      activeFindings.some((finding) => finding.code === code),
    ),
    fev1Status: getWorstStatus(statuses.map(({ fev1Status }) => fev1Status)),
    fvcStatus: getWorstStatus(statuses.map(({ fvcStatus }) => fvcStatus)),
  };
}

export function hasUsableValue({ fev1Status, fvcStatus }: TrialStatuses): boolean {
  return fev1Status !== 'unusable' || fvcStatus !== 'unusable';
}

/** Only a heuristic can be overruled; the numeric criteria of the standard cannot. */
export function isFindingDismissible({ code, source }: Finding): boolean {
  return source === 'signal' && HEURISTIC_CODES.includes(code);
}

/** Dismisses or restores the heuristic finding with this code. Other findings do not change. */
export function setFindingDismissed<Trial extends ForcedAssessment>(
  trial: Trial,
  code: ErrorCode,
  isDismissed: boolean,
): Trial {
  const findings = trial.findings.map((finding) =>
    finding.code === code && isFindingDismissible(finding) ? { ...finding, isDismissed } : finding,
  );
  return { ...trial, ...assessFindings(findings) };
}

/** Adds or removes the clinician's own finding. A signal finding with the same code remains. */
export function setFaultMarked<Trial extends ForcedAssessment>(
  trial: Trial,
  code: MarkableCode,
  isMarked: boolean,
): Trial {
  const findings = trial.findings.filter(
    (finding) => finding.code !== code || finding.source !== 'clinician',
  );
  if (isMarked) findings.push({ code, timeS: null, source: 'clinician', isDismissed: false });
  return { ...trial, ...assessFindings(findings) };
}
