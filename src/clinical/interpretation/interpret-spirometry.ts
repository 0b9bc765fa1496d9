import type { Pattern } from '@/src/clinical/interpretation/patterns';
import { LLN_Z } from '@/src/clinical/reference/reference-types';
import { findResult, type Result } from '@/src/records/result';
import type { Grade } from '@/src/records/session';

export const MODERATE_LIMIT_Z = -2.5;
export const SEVERE_LIMIT_Z = -4;
/** Heuristic: a larger z-score comes from wrong demographics or a faulty spirometer. */
const PLAUSIBLE_LIMIT_Z = 5;

const LOW_GRADES: readonly (Grade | null)[] = ['D', 'E', 'U', 'F'];
const ACCEPTABLE_GRADES: readonly (Grade | null)[] = ['A', 'B', 'C', 'D', 'E'];

/** Absorbs binary representation error, so that a z-score equal to a limit compares as equal. */
const Z_EPSILON = 1e-9;

type Severity = 'mild' | 'moderate' | 'severe';
type ZScores = { ratioZ: number; fvcZ: number; fev1Z: number };

/** usable is grade U. waived is an FVC that the clinician accepted without a plateau. */
type FvcQuality = 'complete' | 'waived' | 'usable';

type Quality = { fev1Grade: Grade; fvcGrade: Grade; isFvcWaived: boolean };

type NoPatternReason =
  'missing_value' | 'fev1_exceeds_fvc' | 'no_predicted' | 'implausible_value' | 'unacceptable_fev1';

export function isBelowLln(z: number | null): boolean {
  return z !== null && z < LLN_Z - Z_EPSILON;
}

export function isImplausiblyHigh(z: number | null): boolean {
  return z !== null && z > PLAUSIBLE_LIMIT_Z + Z_EPSILON;
}

export function isLowGrade(grade: Grade | null): boolean {
  return LOW_GRADES.includes(grade);
}

/** Grades A-E: the reported value comes from an acceptable trial. */
export function isAcceptableGrade(grade: Grade | null): boolean {
  return ACCEPTABLE_GRADES.includes(grade);
}

/** ERS/ATS 2022. Both limits belong to moderate. */
export function classifySeverity(fev1Z: number): Severity {
  if (fev1Z > MODERATE_LIMIT_Z + Z_EPSILON) return 'mild';
  return fev1Z < SEVERE_LIMIT_Z - Z_EPSILON ? 'severe' : 'moderate';
}

/**
 * An incomplete blow lowers FVC and raises the ratio. A low ratio therefore holds at any fvcQuality,
 * whereas a low FVC or a normal ratio may be an artefact.
 */
export function classifyPattern({ ratioZ, fvcZ, fev1Z }: ZScores, fvcQuality: FvcQuality): Pattern {
  const isFev1Low = isBelowLln(fev1Z);
  if (isBelowLln(ratioZ)) {
    if (isBelowLln(fvcZ) && fvcQuality === 'complete') return `mixed_${classifySeverity(fev1Z)}`;
    return isFev1Low ? `obstruction_${classifySeverity(fev1Z)}` : 'obstruction_normal_fev1';
  }
  if (fvcQuality === 'usable') {
    return isFev1Low ? 'low_fev1_obstruction_not_excluded' : 'obstruction_not_excluded';
  }
  if (isBelowLln(fvcZ)) {
    return fvcQuality === 'waived' ? 'low_fvc_no_plateau' : 'possible_restriction';
  }
  return isFev1Low ? 'low_fev1_preserved_ratio' : 'normal';
}

/** Returns the z-scores that a pattern rests on, or the reason why results support no pattern. */
export function selectPatternScores(
  results: readonly Result[],
  fev1Grade: Grade | null,
): ZScores | { reason: NoPatternReason } {
  const ratio = findResult(results, 'FEV1FVC');
  const fvc = findResult(results, 'FVC');
  const fev1 = findResult(results, 'FEV1');
  if (!fvc || !fev1) return { reason: 'missing_value' };
  if (!ratio) return { reason: 'fev1_exceeds_fvc' };
  if (ratio.z === null || fvc.z === null || fev1.z === null) return { reason: 'no_predicted' };
  if (isImplausiblyHigh(fev1.z) || isImplausiblyHigh(fvc.z)) return { reason: 'implausible_value' };
  if (!isAcceptableGrade(fev1Grade)) return { reason: 'unacceptable_fev1' };
  return { ratioZ: ratio.z, fvcZ: fvc.z, fev1Z: fev1.z };
}

function getFvcQuality({ fvcGrade, isFvcWaived }: Quality): FvcQuality {
  if (!isAcceptableGrade(fvcGrade)) return 'usable';
  return isFvcWaived ? 'waived' : 'complete';
}

export function interpretSpirometry(results: readonly Result[], quality: Quality): Pattern | null {
  const scores = selectPatternScores(results, quality.fev1Grade);
  return 'reason' in scores ? null : classifyPattern(scores, getFvcQuality(quality));
}
