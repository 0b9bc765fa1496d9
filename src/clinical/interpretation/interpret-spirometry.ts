import { LLN_Z } from '@/src/clinical/reference/reference-types';
import { findResult, type Result } from '@/src/records/result';
import type { Grade } from '@/src/records/session';

export const MODERATE_LIMIT_Z = -2.5;
export const SEVERE_LIMIT_Z = -4;

const LOW_GRADES: readonly Grade[] = ['D', 'E', 'U', 'F'];

/** Absorbs binary representation error, so that a z-score equal to a limit compares as equal. */
const Z_EPSILON = 1e-9;

type Severity = 'mild' | 'moderate' | 'severe';

/** The code that Session.interpretation stores for a forced test. */
type Pattern =
  | 'normal'
  | `obstruction_${Severity}`
  | 'obstruction_normal_fev1'
  | `mixed_${Severity}`
  | 'possible_restriction'
  | 'low_fev1_preserved_ratio';

type Interpretation = {
  /** Null without a z-score for each of FEV1, FVC and their ratio. */
  pattern: Pattern | null;
  isObstructed: boolean | null;
  cautions: ('low_grade' | 'missing_value' | 'fev1_exceeds_fvc' | 'no_predicted')[];
};

type ZScores = { ratioZ: number; fvcZ: number; fev1Z: number };

export function isBelowLln(z: number | null): boolean {
  return z !== null && z < LLN_Z - Z_EPSILON;
}

export function isLowGrade(grade: Grade | null): boolean {
  return grade !== null && LOW_GRADES.includes(grade);
}

/** ERS/ATS 2022. Both limits belong to moderate. */
export function classifySeverity(fev1Z: number): Severity {
  if (fev1Z > MODERATE_LIMIT_Z + Z_EPSILON) return 'mild';
  return fev1Z < SEVERE_LIMIT_Z - Z_EPSILON ? 'severe' : 'moderate';
}

export function classifyPattern({ ratioZ, fvcZ, fev1Z }: ZScores): Pattern {
  if (isBelowLln(ratioZ)) {
    if (isBelowLln(fvcZ)) return `mixed_${classifySeverity(fev1Z)}`;
    return isBelowLln(fev1Z) ? `obstruction_${classifySeverity(fev1Z)}` : 'obstruction_normal_fev1';
  }
  if (isBelowLln(fvcZ)) return 'possible_restriction';
  return isBelowLln(fev1Z) ? 'low_fev1_preserved_ratio' : 'normal';
}

export function interpretSpirometry(
  results: readonly Result[],
  grade: Grade | null,
): Interpretation {
  const cautions: Interpretation['cautions'] = isLowGrade(grade) ? ['low_grade'] : [];
  const ratio = findResult(results, 'FEV1FVC');
  const fvc = findResult(results, 'FVC');
  const fev1 = findResult(results, 'FEV1');
  if (!fvc || !fev1) {
    return { pattern: null, isObstructed: null, cautions: [...cautions, 'missing_value'] };
  }
  if (!ratio) {
    return { pattern: null, isObstructed: null, cautions: [...cautions, 'fev1_exceeds_fvc'] };
  }
  if (ratio.z === null || fvc.z === null || fev1.z === null) {
    return { pattern: null, isObstructed: null, cautions: [...cautions, 'no_predicted'] };
  }
  const pattern = classifyPattern({ ratioZ: ratio.z, fvcZ: fvc.z, fev1Z: fev1.z });
  return { pattern, isObstructed: isBelowLln(ratio.z), cautions };
}
