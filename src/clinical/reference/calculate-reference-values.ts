import { getEcscDistribution } from '@/src/clinical/reference/ecsc-distribution';
import { getGliDistribution } from '@/src/clinical/reference/gli-distribution';
import type { ReferenceQuery } from '@/src/clinical/reference/reference-types';
import type { EquationSet } from '@/src/records/session';

export type ReferenceInput = ReferenceQuery & {
  equationSet: EquationSet;
  /** In L, in L/s, or as a fraction. Without it, z and pctPred are null. */
  measuredValue?: number | null;
};

export type ReferenceValues = {
  predicted: number;
  lln: number;
  z: number | null;
  pctPred: number | null;
};

/** Returns null when equationSet has no equation for the parameter or does not cover the subject. */
export function calculateReferenceValues(input: ReferenceInput): ReferenceValues | null {
  const { equationSet, measuredValue = null } = input;
  const distribution =
    equationSet === 'ecsc_1993'
      ? getEcscDistribution(input)
      : getGliDistribution(equationSet, input);
  if (!distribution) return null;

  const { predicted, lln, calculateZ } = distribution;
  // The LMS power transform is undefined for a negative measuredValue.
  if (measuredValue === null || measuredValue < 0)
    return { predicted, lln, z: null, pctPred: null };
  return {
    predicted,
    lln,
    z: calculateZ(measuredValue),
    pctPred: (100 * measuredValue) / predicted,
  };
}
