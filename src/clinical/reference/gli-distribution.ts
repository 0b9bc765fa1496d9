import gli2012 from '@/src/clinical/reference/data/gli-2012.json';
import gli2021Volumes from '@/src/clinical/reference/data/gli-2021-volumes.json';
import gliGlobal2022 from '@/src/clinical/reference/data/gli-global-2022.json';
import {
  LLN_Z,
  type ReferenceDistribution,
  type ReferenceQuery,
} from '@/src/clinical/reference/reference-types';
import type { Ethnicity } from '@/src/records/patient';
import type { EquationSet } from '@/src/records/session';

type GliEquationSet = Exclude<EquationSet, 'ecsc_1993'>;

/** spline has one value per SPLINE_STEP_YEARS from ageMinYears, and is empty when all are 0. */
type AgeCoefficients = { intercept: number; age: number; spline: number[] };

/** A null term means that the equation does not cover the group. */
type EthnicityTerms = Record<Ethnicity, number | null>;

type GliEquation = {
  parameter: string;
  sex: string;
  ageMinYears: number;
  ageMaxYears: number;
  isAgeLogarithmic: boolean;
  median: AgeCoefficients & { logHeight: number; ethnicity: EthnicityTerms };
  variation: AgeCoefficients & { ethnicity: EthnicityTerms };
  skewness: AgeCoefficients;
};

const SPLINE_STEP_YEARS = 0.25;

const EQUATIONS: Record<GliEquationSet, GliEquation[]> = {
  gli_2012: gli2012.equations,
  gli_global_2022: gliGlobal2022.equations,
  gli_2021_volumes: gli2021Volumes.equations,
};

function interpolateSpline(spline: number[], offsetYears: number): number {
  if (spline.length === 0) return 0;
  const position = offsetYears / SPLINE_STEP_YEARS;
  const lowerValue = spline[Math.floor(position)];
  const upperValue = spline[Math.ceil(position)];
  return lowerValue + (upperValue - lowerValue) * (position % 1);
}

function sumAgeTerms(
  equation: GliEquation,
  coefficients: AgeCoefficients,
  ageYears: number,
): number {
  const transformedAge = equation.isAgeLogarithmic ? Math.log(ageYears) : ageYears;
  const splineTerm = interpolateSpline(coefficients.spline, ageYears - equation.ageMinYears);
  return coefficients.intercept + coefficients.age * transformedAge + splineTerm;
}

/** The LMS method: L is skewness, M the median and S the coefficient of variation. */
export function getGliDistribution(
  equationSet: GliEquationSet,
  query: ReferenceQuery,
): ReferenceDistribution | null {
  const { ageYears, heightCm, ethnicity } = query;
  const equation = EQUATIONS[equationSet].find(
    ({ parameter, sex }) => parameter === query.parameter && sex === query.sex,
  );
  if (!equation || ageYears < equation.ageMinYears || ageYears > equation.ageMaxYears) return null;

  const medianOffset = equation.median.ethnicity[ethnicity];
  const variationOffset = equation.variation.ethnicity[ethnicity];
  if (medianOffset === null || variationOffset === null) return null;

  const heightTerm = equation.median.logHeight * Math.log(heightCm);
  const median = Math.exp(
    sumAgeTerms(equation, equation.median, ageYears) + heightTerm + medianOffset,
  );
  const variation = Math.exp(sumAgeTerms(equation, equation.variation, ageYears) + variationOffset);
  const skewness = sumAgeTerms(equation, equation.skewness, ageYears);
  return {
    predicted: median,
    lln: median * (1 + LLN_Z * skewness * variation) ** (1 / skewness),
    calculateZ: (measuredValue) =>
      ((measuredValue / median) ** skewness - 1) / (skewness * variation),
  };
}
