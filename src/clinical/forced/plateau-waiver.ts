import { assessFindings } from '@/src/clinical/forced/findings';
import { getRepeatabilityLimitMl } from '@/src/clinical/forced/limits';
import { toMillilitres } from '@/src/clinical/signal/units';
import type { ErrorCode, ForcedTrial } from '@/src/records/forced-trial';

function isEndOfExpirationCode(code: ErrorCode): boolean {
  return code === 'NO_PLATEAU' || code === 'EARLY_TERMINATION';
}

function lacksOnlyEndOfExpiration({ errorCodes, findings }: ForcedTrial): boolean {
  const otherFindings = findings.filter(({ code }) => !isEndOfExpirationCode(code));
  return (
    errorCodes.some(isEndOfExpirationCode) &&
    assessFindings(otherFindings).fvcStatus === 'acceptable'
  );
}

/**
 * ATS/ERS 2019 accepts an FVC without a plateau when it repeats the largest FVC observed. An
 * excluded trial counts as observed, because it shows how much the patient can exhale.
 */
function findWaivableTrials(trials: readonly ForcedTrial[], ageYears: number): ForcedTrial[] {
  const observedTrials = trials.filter(({ fvcStatus }) => fvcStatus !== 'unusable');
  const largestL = Math.max(0, ...observedTrials.map(({ fvcL }) => fvcL));
  const minFvcMl = toMillilitres(largestL) - getRepeatabilityLimitMl(largestL, largestL, ageYears);
  const repeatableTrials = observedTrials.filter(
    ({ accepted, fvcL }) => accepted && toMillilitres(fvcL) >= minFvcMl,
  );
  return repeatableTrials.length >= 2 ? repeatableTrials.filter(lacksOnlyEndOfExpiration) : [];
}

/** Whether confirming "Patient cannot hold a plateau" makes any FVC acceptable. */
export function canWaivePlateau(trials: readonly ForcedTrial[], ageYears: number): boolean {
  return findWaivableTrials(trials, ageYears).length > 0;
}

/**
 * Returns every trial, in order, with its effective statuses. The result is for grading and
 * display: stored trials keep their own statuses, so that the waiver stays reversible.
 */
export function applyPlateauWaiver(
  trials: readonly ForcedTrial[],
  ageYears: number,
  isPlateauWaived: boolean,
): ForcedTrial[] {
  const waivedTrials = isPlateauWaived ? findWaivableTrials(trials, ageYears) : [];
  return trials.map((trial) =>
    waivedTrials.includes(trial) ? { ...trial, fvcStatus: 'acceptable' } : trial,
  );
}
