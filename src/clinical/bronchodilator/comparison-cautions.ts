import {
  RESPONSE_LIMIT_PCT_PRED,
  type Decision,
  type ResponseFigure,
} from '@/src/clinical/bronchodilator/decide-verdict';
import type { ActualWait } from '@/src/clinical/bronchodilator/wait';
import { isLowGrade } from '@/src/clinical/interpretation/interpret-spirometry';
import type { BdTest } from '@/src/records/bd-test';
import type { Grade, Session } from '@/src/records/session';

export const LONG_WAIT_LIMIT_MIN = 60;
export const FET_INCREASE_LIMIT_S = 2;

export type ComparisonCaution =
  | { code: 'pre_low_grade' | 'post_low_grade'; grade: Grade }
  | { code: 'short_wait'; overrideReason: string | null }
  | { code: 'long_wait'; waitMin: number }
  | { code: 'longer_fet'; changeS: number }
  | ({ code: 'fall' } & ResponseFigure);

/** Grade F is not a caution, because it makes the verdict incomplete. */
export function getGradeCautions(
  code: 'pre_low_grade' | 'post_low_grade',
  session?: Session,
): ComparisonCaution[] {
  const grade = session?.grade;
  return grade && grade !== 'F' && isLowGrade(grade) ? [{ code, grade }] : [];
}

export function getWaitCautions(
  { waitMin, overrideReason }: BdTest,
  wait: ActualWait | null,
): ComparisonCaution[] {
  if (wait === null) return [];
  const cautions: ComparisonCaution[] = [];
  if (wait.firstBlowMin < waitMin) cautions.push({ code: 'short_wait', overrideReason });
  if (wait.lastBlowMin > LONG_WAIT_LIMIT_MIN) {
    cautions.push({ code: 'long_wait', waitMin: wait.lastBlowMin });
  }
  return cautions;
}

/** In obstruction, a longer blow raises FVC without any bronchodilation. */
export function getFetCautions(decision: Decision, changeS: number | null): ComparisonCaution[] {
  const isFvcOnly =
    decision.verdict === 'positive' && decision.figures.every(({ param }) => param === 'FVC');
  const isLonger = changeS !== null && changeS > FET_INCREASE_LIMIT_S;
  return isFvcOnly && isLonger ? [{ code: 'longer_fet', changeS }] : [];
}

export function getFallCautions(figures: ResponseFigure[]): ComparisonCaution[] {
  return figures
    .filter(({ changePctPred }) => changePctPred < -RESPONSE_LIMIT_PCT_PRED)
    .map((figure) => ({ code: 'fall', ...figure }));
}
