import { toMillilitres } from '@/src/clinical/signal/units';
import type { SlowTrial } from '@/src/records/slow-trial';

/** ATS/ERS 2019 asks for at least three VC manoeuvres. */
export const REQUIRED_SLOW_TRIAL_COUNT = 3;
/** Heuristic. */
const MIN_VC_PERCENT_OF_BEST = 80;
const REPEATABILITY_LIMIT_ML = 150;

export type SlowFault = 'incompleteExpiration' | 'smallVc';

type VcRepeatability = { differenceL: number; limitL: number; isRepeatable: boolean };

/** Why trial is unacceptable, or null. The best VC is that of the accepted sessionTrials. */
export function findSlowFault(
  trial: SlowTrial,
  sessionTrials: readonly SlowTrial[],
): SlowFault | null {
  if (!trial.hasPassedRestingLevel) return 'incompleteExpiration';
  const vcsL = sessionTrials.filter(({ accepted }) => accepted).map(({ vcL }) => vcL);
  const bestVcMl = toMillilitres(Math.max(0, ...vcsL));
  return toMillilitres(trial.vcL) * 100 < bestVcMl * MIN_VC_PERCENT_OF_BEST ? 'smallVc' : null;
}

/** The accepted trials without a fault, from the largest VC to the smallest. */
export function selectAcceptableSlowTrials(trials: readonly SlowTrial[]): SlowTrial[] {
  return trials
    .filter((trial) => trial.accepted && findSlowFault(trial, trials) === null)
    .sort((left, right) => right.vcL - left.vcL);
}

/** ATS/ERS 2019: within the smaller of 0.150 L and 10%. Null with fewer than two acceptable VCs. */
export function assessVcRepeatability(trials: readonly SlowTrial[]): VcRepeatability | null {
  const vcsMl = selectAcceptableSlowTrials(trials).map(({ vcL }) => toMillilitres(vcL));
  if (vcsMl.length < 2) return null;
  const differenceMl = vcsMl[0] - vcsMl[1];
  const limitMl = Math.min(REPEATABILITY_LIMIT_ML, Math.floor(vcsMl[0] / 10));
  return {
    differenceL: differenceMl / 1000,
    limitL: limitMl / 1000,
    isRepeatable: differenceMl <= limitMl,
  };
}
