import { getGradeLimitsMl } from '@/src/clinical/forced/limits';
import { applyPlateauWaiver } from '@/src/clinical/forced/plateau-waiver';
import {
  filterByStatus,
  type GradedParameter,
  summarizeAcceptableValues,
} from '@/src/clinical/forced/select-trials';
import type { ForcedTrial } from '@/src/records/forced-trial';
import { type Grade, GRADES } from '@/src/records/session';

export type SessionGrades = { grade: Grade; fev1Grade: Grade; fvcGrade: Grade };

export const GRADE_A_TRIAL_COUNT = 3;

/** ATS/ERS 2019, Table 10. */
function gradeParameter(
  trials: readonly ForcedTrial[],
  parameter: GradedParameter,
  ageYears: number,
): Grade {
  const { count, largestL, differenceMl } = summarizeAcceptableValues(trials, parameter);
  if (largestL === null) return filterByStatus(trials, parameter, 'usable').length > 0 ? 'U' : 'F';
  if (differenceMl === null) return 'E';
  const limitsMl = getGradeLimitsMl(largestL, ageYears);
  if (differenceMl <= limitsMl.A) return count >= GRADE_A_TRIAL_COUNT ? 'A' : 'B';
  if (differenceMl <= limitsMl.C) return 'C';
  return differenceMl <= limitsMl.D ? 'D' : 'E';
}

/** Grades FEV1 and FVC over the accepted trials. The session's grade is the worse of the two. */
export function gradeSession(
  trials: readonly ForcedTrial[],
  ageYears: number,
  isPlateauWaived = false,
): SessionGrades {
  const effectiveTrials = applyPlateauWaiver(trials, ageYears, isPlateauWaived);
  const fev1Grade = gradeParameter(effectiveTrials, 'fev1', ageYears);
  const fvcGrade = gradeParameter(effectiveTrials, 'fvc', ageYears);
  const isFev1Worse = GRADES.indexOf(fev1Grade) > GRADES.indexOf(fvcGrade);
  return { grade: isFev1Worse ? fev1Grade : fvcGrade, fev1Grade, fvcGrade };
}
