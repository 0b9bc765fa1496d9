import type { ParameterChange } from '@/src/clinical/bronchodilator/parameter-change';
import { findResult, type Result } from '@/src/records/result';

export const GINA_MIN_CHANGE_PCT_BASELINE = 12;
export const GINA_MIN_CHANGE_L = 0.2;
export const GOLD_RATIO_LIMIT = 0.7;

/** The lowest FEV1 % predicted of GOLD grades 1, 2 and 3. */
export const GOLD_GRADE_LIMITS_PCT_PRED = [80, 50, 30];

export type GinaCriterion = { isMet: boolean; changeL: number; changePctBaseline: number };

/** grade is 1-4, or null when ratio is not below GOLD_RATIO_LIMIT. */
export type GoldCriterion = { ratio: number; fev1PctPred: number; grade: number | null };

/** The ATS/ERS 2005 criterion, which GINA uses for adults. */
export function assessGinaCriterion({
  change,
  changePctBaseline,
}: ParameterChange): GinaCriterion | null {
  if (change === null || changePctBaseline === null) return null;
  const isMet = changePctBaseline >= GINA_MIN_CHANGE_PCT_BASELINE && change >= GINA_MIN_CHANGE_L;
  return { isMet, changeL: change, changePctBaseline };
}

export function assessGoldCriterion(postResults: readonly Result[]): GoldCriterion | null {
  const ratio = findResult(postResults, 'FEV1FVC')?.value ?? null;
  const fev1PctPred = findResult(postResults, 'FEV1')?.pctPred ?? null;
  if (ratio === null || fev1PctPred === null) return null;
  const grade = 1 + GOLD_GRADE_LIMITS_PCT_PRED.filter((limit) => fev1PctPred < limit).length;
  return { ratio, fev1PctPred, grade: ratio < GOLD_RATIO_LIMIT ? grade : null };
}
