import { toMillilitres } from '@/src/clinical/signal/units';
import { findResult } from '@/src/records/result';
import type { SessionDetails } from '@/src/records/session-details';
import { filterTrialsByKind } from '@/src/records/trial';

const EXCESS_LIMIT_ML = 150;
const PARAMETERS = [
  { param: 'FEV1', parameter: 'fev1' },
  { param: 'FVC', parameter: 'fvc' },
] as const;

type ExcludedValue = { param: 'FEV1' | 'FVC'; trialIndex: number; valueL: number };

/** The largest acceptable FEV1 and FVC of the trials not accepted, if over 0.150 L above the result. */
export function findLargerExcludedValues({ trials, results }: SessionDetails): ExcludedValue[] {
  return PARAMETERS.flatMap(({ param, parameter }) => {
    const reportedMl = toMillilitres(findResult(results, param)?.value ?? Infinity);
    return filterTrialsByKind(trials, 'forced')
      .filter((trial) => !trial.accepted && trial[`${parameter}Status`] === 'acceptable')
      .map((trial) => ({ param, trialIndex: trial.index, valueL: trial[`${parameter}L`] }))
      .filter(({ valueL }) => toMillilitres(valueL) - reportedMl > EXCESS_LIMIT_ML)
      .sort((left, right) => right.valueL - left.valueL)
      .slice(0, 1);
  });
}
