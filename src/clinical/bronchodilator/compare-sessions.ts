import {
  decideVerdict,
  getEvaluableFigures,
  RESPONSE_LIMIT_PCT_PRED,
  type Decision,
  type ResponseFigure,
} from '@/src/clinical/bronchodilator/decide-verdict';
import {
  assessGinaCriterion,
  assessGoldCriterion,
  type GinaCriterion,
  type GoldCriterion,
} from '@/src/clinical/bronchodilator/guideline-criteria';
import {
  calculateParameterChange,
  type ParameterChange,
} from '@/src/clinical/bronchodilator/parameter-change';
import { selectSessionValues } from '@/src/clinical/forced/select-reported-values';
import {
  interpretSpirometry,
  isLowGrade,
} from '@/src/clinical/interpretation/interpret-spirometry';
import { toMilliseconds } from '@/src/clinical/signal/units';
import type { BdTest } from '@/src/records/bd-test';
import type { Grade, Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';

export const LONG_WAIT_LIMIT_MIN = 60;
export const FET_INCREASE_LIMIT_S = 2;
const ADULT_AGE_YEARS = 18;

type ComparedParam = 'FEV1' | 'FVC' | 'FEV1FVC' | 'PEF' | 'FEF2575';
type ObstructionOutcome = 'absent' | 'resolved' | 'persists' | 'post_only';

/** The FET of the trial that gave each session's reported FVC. */
type FetChange = { preS: number | null; postS: number | null; changeS: number | null };

export type ComparisonCaution =
  | { code: 'pre_low_grade' | 'post_low_grade'; grade: Grade }
  | { code: 'wait_overridden'; reason: string }
  | { code: 'long_wait'; waitMin: number }
  | { code: 'longer_fet'; changeS: number }
  | ({ code: 'fall' } & ResponseFigure);

export type Comparison = {
  bdTest: BdTest;
  pre: SessionDetails;
  /** Null unless the post session is completed. */
  post: SessionDetails | null;
  changes: Record<ComparedParam, ParameterChange>;
  fet: FetChange;
  decision: Decision;
  cautions: ComparisonCaution[];
  /** Null unless both sessions have a pattern. */
  obstruction: ObstructionOutcome | null;
  /** gina and gold are null under age 18, and without the values that they need. */
  gina: GinaCriterion | null;
  gold: GoldCriterion | null;
};

function compareFet(pre: SessionDetails, post: SessionDetails | null): FetChange {
  const preS = selectSessionValues(pre).fetS;
  const postS = post && selectSessionValues(post).fetS;
  const changeS = preS === null || postS === null ? null : toMilliseconds(postS - preS) / 1000;
  return { preS, postS, changeS };
}

function compareParameters(
  pre: SessionDetails,
  post: SessionDetails | null,
): Comparison['changes'] {
  const calculateChange = (param: ComparedParam): ParameterChange =>
    calculateParameterChange(param, pre.results, post?.results ?? []);
  return {
    FEV1: calculateChange('FEV1'),
    FVC: calculateChange('FVC'),
    FEV1FVC: calculateChange('FEV1FVC'),
    PEF: calculateChange('PEF'),
    FEF2575: calculateChange('FEF2575'),
  };
}

function compareObstruction(pre: SessionDetails, post: SessionDetails): ObstructionOutcome | null {
  const wasObstructed = interpretSpirometry(pre.results, pre.session.grade).isObstructed;
  const { isObstructed } = interpretSpirometry(post.results, post.session.grade);
  if (wasObstructed === null || isObstructed === null) return null;
  if (wasObstructed) return isObstructed ? 'persists' : 'resolved';
  return isObstructed ? 'post_only' : 'absent';
}

/** Grade F is not a caution, because it makes the verdict incomplete. */
function getGradeCautions(
  code: 'pre_low_grade' | 'post_low_grade',
  session?: Session,
): ComparisonCaution[] {
  const grade = session?.grade;
  return grade && grade !== 'F' && isLowGrade(grade) ? [{ code, grade }] : [];
}

function getWaitCautions({ overrideReason, actualWaitMin }: BdTest): ComparisonCaution[] {
  const cautions: ComparisonCaution[] = [];
  if (overrideReason !== null) cautions.push({ code: 'wait_overridden', reason: overrideReason });
  if (actualWaitMin !== null && actualWaitMin > LONG_WAIT_LIMIT_MIN) {
    cautions.push({ code: 'long_wait', waitMin: actualWaitMin });
  }
  return cautions;
}

/** In obstruction, a longer blow raises FVC without any bronchodilation. */
function getFetCautions(decision: Decision, { changeS }: FetChange): ComparisonCaution[] {
  const isFvcOnly =
    decision.verdict === 'positive' && decision.figures.every(({ param }) => param === 'FVC');
  const isLonger = changeS !== null && changeS > FET_INCREASE_LIMIT_S;
  return isFvcOnly && isLonger ? [{ code: 'longer_fet', changeS }] : [];
}

function getFallCautions(figures: ResponseFigure[]): ComparisonCaution[] {
  return figures
    .filter(({ changePctPred }) => changePctPred < -RESPONSE_LIMIT_PCT_PRED)
    .map((figure) => ({ code: 'fall', ...figure }));
}

/** Takes evaluated sessions. A storedPost that is in progress or abandoned counts as missing. */
export function compareSessions(
  bdTest: BdTest,
  pre: SessionDetails,
  storedPost: SessionDetails | null,
): Comparison {
  const post = storedPost?.session.status === 'completed' ? storedPost : null;
  const changes = compareParameters(pre, post);
  const fet = compareFet(pre, post);
  const decision = decideVerdict(changes, pre.session, post && post.session);
  const evaluableFigures = post ? getEvaluableFigures(changes, pre.session, post.session) : [];
  const isFev1Evaluable = evaluableFigures.some(({ param }) => param === 'FEV1');
  const isAdult = pre.session.demographics.ageYears >= ADULT_AGE_YEARS;
  return {
    bdTest,
    pre,
    post,
    changes,
    fet,
    decision,
    cautions: [
      ...getFallCautions(evaluableFigures),
      ...getGradeCautions('pre_low_grade', pre.session),
      ...getGradeCautions('post_low_grade', post?.session),
      ...getWaitCautions(bdTest),
      ...getFetCautions(decision, fet),
    ],
    obstruction: post && compareObstruction(pre, post),
    gina: isAdult && isFev1Evaluable ? assessGinaCriterion(changes.FEV1) : null,
    gold: isAdult && post ? assessGoldCriterion(post.results) : null,
  };
}
