import type { ParameterChange } from '@/src/clinical/bronchodilator/parameter-change';
import {
  isAcceptableGrade,
  isImplausiblyHigh,
} from '@/src/clinical/interpretation/interpret-spirometry';
import { findResult } from '@/src/records/result';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';

/** ERS/ATS 2022. A change of exactly this size is not a response. */
export const RESPONSE_LIMIT_PCT_PRED = 10;

const RESPONSE_PARAMS = ['FEV1', 'FVC'] as const;
const GRADE_FIELDS = { FEV1: 'fev1Grade', FVC: 'fvcGrade' } as const;

type ResponseParam = (typeof RESPONSE_PARAMS)[number];
export type ResponseFigure = { param: ResponseParam; changePctPred: number };
type IncompleteReason =
  | 'post_missing'
  | 'pre_grade_f'
  | 'post_grade_f'
  | 'no_predicted'
  | 'implausible_value'
  | 'grade_u';

/** figures holds the parameters that responded when positive, and both when negative. */
export type Decision =
  | { verdict: 'positive' | 'negative'; figures: ResponseFigure[] }
  | { verdict: 'incomplete'; reason: IncompleteReason };

type ResponseChanges = Record<ResponseParam, ParameterChange>;

/** A parameter is evaluable when it has a predicted value and is graded A-E in both sessions. */
export function getEvaluableFigures(
  changes: ResponseChanges,
  pre: Session,
  post: Session,
): ResponseFigure[] {
  return RESPONSE_PARAMS.flatMap((param) => {
    const { changePctPred } = changes[param];
    const isGraded = [pre, post].every((session) =>
      isAcceptableGrade(session[GRADE_FIELDS[param]]),
    );
    return isGraded && changePctPred !== null ? [{ param, changePctPred }] : [];
  });
}

function isResponse({ changePctPred }: ResponseFigure): boolean {
  return changePctPred > RESPONSE_LIMIT_PCT_PRED;
}

/** A predicted value that is far too small would make any rise a response. */
function hasImplausibleValue({ results }: SessionDetails): boolean {
  return RESPONSE_PARAMS.some((param) => isImplausiblyHigh(findResult(results, param)?.z ?? null));
}

export function decideVerdict(
  changes: ResponseChanges,
  pre: SessionDetails,
  post: SessionDetails | null,
): Decision {
  if (!post) return { verdict: 'incomplete', reason: 'post_missing' };
  if (pre.session.grade === 'F') return { verdict: 'incomplete', reason: 'pre_grade_f' };
  if (post.session.grade === 'F') return { verdict: 'incomplete', reason: 'post_grade_f' };
  if (RESPONSE_PARAMS.some((param) => changes[param].predicted === null)) {
    return { verdict: 'incomplete', reason: 'no_predicted' };
  }
  if ([pre, post].some(hasImplausibleValue))
    return { verdict: 'incomplete', reason: 'implausible_value' };

  const figures = getEvaluableFigures(changes, pre.session, post.session);
  if (figures.some(isResponse)) return { verdict: 'positive', figures: figures.filter(isResponse) };
  if (figures.length === RESPONSE_PARAMS.length) return { verdict: 'negative', figures };
  return { verdict: 'incomplete', reason: 'grade_u' };
}
