import { toMillilitres } from '@/src/clinical/signal/units';
import type { ForcedTrial, ValueStatus } from '@/src/records/forced-trial';

export type GradedParameter = 'fev1' | 'fvc';

/** The accepted trials in which parameter has this status. */
export function filterByStatus(
  trials: readonly ForcedTrial[],
  parameter: GradedParameter,
  status: ValueStatus,
): ForcedTrial[] {
  return trials.filter((trial) => trial.accepted && trial[`${parameter}Status`] === status);
}

/** The acceptable trials or, when there is none (grade U), the usable ones. */
export function selectQualifyingTrials(
  trials: readonly ForcedTrial[],
  parameter: GradedParameter,
): ForcedTrial[] {
  const acceptableTrials = filterByStatus(trials, parameter, 'acceptable');
  return acceptableTrials.length > 0
    ? acceptableTrials
    : filterByStatus(trials, parameter, 'usable');
}

type AcceptableValues = {
  count: number;
  largestL: number | null;
  /** Between the two largest values; null with fewer than two. */
  differenceMl: number | null;
};

export function summarizeAcceptableValues(
  trials: readonly ForcedTrial[],
  parameter: GradedParameter,
): AcceptableValues {
  const valuesL = filterByStatus(trials, parameter, 'acceptable')
    .map((trial) => trial[`${parameter}L`])
    .sort((left, right) => right - left);
  return {
    count: valuesL.length,
    largestL: valuesL.at(0) ?? null,
    differenceMl:
      valuesL.length >= 2 ? toMillilitres(valuesL[0]) - toMillilitres(valuesL[1]) : null,
  };
}
