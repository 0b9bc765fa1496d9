import { assessForcedTrial } from '@/src/clinical/forced/assess-forced-trial';
import { assessFindings } from '@/src/clinical/forced/findings';
import { analyzeSlowTrial } from '@/src/clinical/slow/analyze-slow-trial';
import type { ForcedTrial } from '@/src/records/forced-trial';
import type { Trial } from '@/src/records/trial';

function reassessForcedTrial(trial: ForcedTrial, ageYears: number): ForcedTrial {
  const dismissedCodes = trial.findings
    .filter(({ isDismissed }) => isDismissed)
    .map(({ code }) => code);
  const signalFindings = assessForcedTrial(trial.flowSamples, trial, ageYears).findings.map(
    (finding) => ({ ...finding, isDismissed: dismissedCodes.includes(finding.code) }),
  );
  const clinicianFindings = trial.findings.filter(({ source }) => source === 'clinician');
  return { ...trial, ...assessFindings([...signalFindings, ...clinicianFindings]) };
}

/** Repeats the automatic assessment, and keeps what the clinician decided, marked or dismissed. */
export function reassessTrial(trial: Trial, ageYears: number): Trial {
  switch (trial.kind) {
    case 'forced':
      return reassessForcedTrial(trial, ageYears);
    case 'slow':
      return { ...trial, ...analyzeSlowTrial(trial.flowSamples) };
    case 'peak':
    case 'oximetry':
      return trial;
  }
}
