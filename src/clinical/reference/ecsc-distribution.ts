import ecsc1993 from '@/src/clinical/reference/data/ecsc-1993.json';
import {
  LLN_Z,
  type ReferenceDistribution,
  type ReferenceQuery,
  type ReferenceSubject,
} from '@/src/clinical/reference/reference-types';

export const ECSC_AGE_RANGE_YEARS = { min: 18, max: 70 };
export const ECSC_HEIGHT_RANGES_CM = { M: { min: 155, max: 195 }, F: { min: 145, max: 180 } };

/** The publication enters 25 for ages 18 to 25. */
const AGE_FLOOR_YEARS = 25;

export type EcscRangeViolation = 'age' | 'height';

export function findEcscRangeViolation(subject: ReferenceSubject): EcscRangeViolation | null {
  const { ageYears, heightCm, sex } = subject;
  const heightRangeCm = ECSC_HEIGHT_RANGES_CM[sex];
  if (ageYears < ECSC_AGE_RANGE_YEARS.min || ageYears > ECSC_AGE_RANGE_YEARS.max) return 'age';
  if (heightCm < heightRangeCm.min || heightCm > heightRangeCm.max) return 'height';
  return null;
}

export function getEcscDistribution(query: ReferenceQuery): ReferenceDistribution | null {
  const equation = ecsc1993.equations.find(
    ({ parameter, sex }) => parameter === query.parameter && sex === query.sex,
  );
  if (!equation || findEcscRangeViolation(query)) return null;

  const unitDivisor = equation.unit === 'percent' ? 100 : 1;
  const heightTerm = (equation.heightM * query.heightCm) / 100;
  const ageTerm = equation.age * Math.max(query.ageYears, AGE_FLOOR_YEARS);
  const predicted = (heightTerm + ageTerm + equation.intercept) / unitDivisor;
  const standardDeviation = equation.rsd / unitDivisor;
  return {
    predicted,
    lln: predicted + LLN_Z * standardDeviation,
    calculateZ: (measuredValue) => (measuredValue - predicted) / standardDeviation,
  };
}
