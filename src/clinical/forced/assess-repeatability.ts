import { getRepeatabilityLimitMl } from '@/src/clinical/forced/limits';
import { applyPlateauWaiver } from '@/src/clinical/forced/plateau-waiver';
import {
  type GradedParameter,
  selectQualifyingTrials,
  summarizeAcceptableValues,
} from '@/src/clinical/forced/select-trials';
import type { ForcedTrial } from '@/src/records/forced-trial';

type ParameterRepeatability = {
  largestL: number;
  /** Between the two largest acceptable values. */
  differenceL: number;
  limitL: number;
  isRepeatable: boolean;
};

/** A parameter is null with fewer than two acceptable values; isRepeatable is then false. */
type Repeatability = Record<GradedParameter, ParameterRepeatability | null> & {
  isRepeatable: boolean;
};

function assessParameter(
  trials: readonly ForcedTrial[],
  parameter: GradedParameter,
  ageYears: number,
): ParameterRepeatability | null {
  const { largestL, differenceMl } = summarizeAcceptableValues(trials, parameter);
  if (largestL === null || differenceMl === null) return null;
  const fvcsL = selectQualifyingTrials(trials, 'fvc').map(({ fvcL }) => fvcL);
  const limitMl = getRepeatabilityLimitMl(largestL, Math.max(largestL, ...fvcsL), ageYears);
  return {
    largestL,
    differenceL: differenceMl / 1000,
    limitL: limitMl / 1000,
    isRepeatable: differenceMl <= limitMl,
  };
}

/** A flag apart from the grade: with FVC ≤ 1.0 L, it asks for another blow even at grade A. */
export function assessRepeatability(
  trials: readonly ForcedTrial[],
  ageYears: number,
  isPlateauWaived = false,
): Repeatability {
  const effectiveTrials = applyPlateauWaiver(trials, ageYears, isPlateauWaived);
  const fev1 = assessParameter(effectiveTrials, 'fev1', ageYears);
  const fvc = assessParameter(effectiveTrials, 'fvc', ageYears);
  return { fev1, fvc, isRepeatable: Boolean(fev1?.isRepeatable && fvc?.isRepeatable) };
}
