import type { ParameterChange } from '@/src/clinical/bronchodilator/parameter-change';
import { isAcceptableGrade } from '@/src/clinical/interpretation/interpret-spirometry';
import { getObstructionStatus } from '@/src/clinical/interpretation/patterns';
import { findResult } from '@/src/records/result';
import type { SessionDetails } from '@/src/records/session-details';

export const MIN_CHANGE_PCT_BASELINE = 12;
export const GINA_MIN_CHANGE_L = 0.2;
export const GOLD_RATIO_LIMIT = 0.7;

/** The lowest FEV1 % predicted of GOLD grades 1, 2 and 3. */
export const GOLD_GRADE_LIMITS_PCT_PRED = [80, 50, 30];

/** A response criterion on the FEV1 change relative to the pre value. */
export type BaselineCriterion = { isMet: boolean; changeL: number; changePctBaseline: number };

/** grade is 1-4, or null when ratio is not below GOLD_RATIO_LIMIT. */
export type GoldCriterion = { ratio: number; fev1PctPred: number; grade: number | null };

/** NICE NG245. */
export function assessChildCriterion({
  change,
  changePctBaseline,
}: ParameterChange): BaselineCriterion | null {
  if (change === null || changePctBaseline === null) return null;
  return {
    isMet: changePctBaseline >= MIN_CHANGE_PCT_BASELINE,
    changeL: change,
    changePctBaseline,
  };
}

/** The ATS/ERS 2005 criterion, which GINA uses for adults: the same percentage, and 200 mL. */
export function assessGinaCriterion(fev1Change: ParameterChange): BaselineCriterion | null {
  const criterion = assessChildCriterion(fev1Change);
  if (criterion === null) return null;
  return { ...criterion, isMet: criterion.isMet && criterion.changeL >= GINA_MIN_CHANGE_L };
}

/** Returns null unless the post session is graded A-E, and shows obstruction or rules it out. */
export function assessGoldCriterion({ session, results }: SessionDetails): GoldCriterion | null {
  if (!isAcceptableGrade(session.grade)) return null;
  if (getObstructionStatus(session.interpretation) === 'undetermined') return null;
  const ratio = findResult(results, 'FEV1FVC')?.value ?? null;
  const fev1PctPred = findResult(results, 'FEV1')?.pctPred ?? null;
  if (ratio === null || fev1PctPred === null) return null;
  const grade = 1 + GOLD_GRADE_LIMITS_PCT_PRED.filter((limit) => fev1PctPred < limit).length;
  return { ratio, fev1PctPred, grade: ratio < GOLD_RATIO_LIMIT ? grade : null };
}
