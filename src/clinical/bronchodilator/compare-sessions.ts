import {
  getFallCautions,
  getFetCautions,
  getGradeCautions,
  getWaitCautions,
  type ComparisonCaution,
} from '@/src/clinical/bronchodilator/comparison-cautions';
import {
  decideVerdict,
  getEvaluableFigures,
  type Decision,
} from '@/src/clinical/bronchodilator/decide-verdict';
import {
  assessChildCriterion,
  assessGinaCriterion,
  assessGoldCriterion,
  type BaselineCriterion,
  type GoldCriterion,
} from '@/src/clinical/bronchodilator/guideline-criteria';
import {
  calculateParameterChange,
  type ParameterChange,
} from '@/src/clinical/bronchodilator/parameter-change';
import { measureActualWait, type ActualWait } from '@/src/clinical/bronchodilator/wait';
import { selectSessionValues } from '@/src/clinical/forced/select-reported-values';
import { isAcceptableGrade } from '@/src/clinical/interpretation/interpret-spirometry';
import {
  getObstructionStatus,
  type ObstructionStatus,
} from '@/src/clinical/interpretation/patterns';
import { toMilliseconds } from '@/src/clinical/signal/units';
import type { BdTest } from '@/src/records/bd-test';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';

const ADULT_AGE_YEARS = 18;

type ComparedParam = 'FEV1' | 'FVC' | 'FEV1FVC' | 'PEF' | 'FEF2575';
type ObstructionOutcome = 'absent' | 'resolved' | 'persists' | 'post_only';

/** The FET of the trial that gave each session's reported FVC. */
type FetChange = { preS: number | null; postS: number | null; changeS: number | null };

export type Comparison = {
  bdTest: BdTest;
  pre: SessionDetails;
  /** Null unless the test is closed and its post session is completed. */
  post: SessionDetails | null;
  changes: Record<ComparedParam, ParameterChange>;
  fet: FetChange;
  wait: ActualWait | null;
  /** Under the current rules. Results show bdTest.verdict, which is the stored one. */
  decision: Decision;
  cautions: ComparisonCaution[];
  /** Null unless each session shows obstruction or rules it out. */
  obstruction: ObstructionOutcome | null;
  /** gina and gold apply from age 18, and child below it. Each is null without its values. */
  gina: BaselineCriterion | null;
  gold: GoldCriterion | null;
  child: BaselineCriterion | null;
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

/** Algorithm version 1 stored a non-obstructive pattern at any grade, so the grade is checked too. */
function assessObstruction({ interpretation, grade }: Session): ObstructionStatus {
  const status = getObstructionStatus(interpretation);
  return status === 'absent' && !isAcceptableGrade(grade) ? 'undetermined' : status;
}

function compareObstruction(pre: Session, post: Session): ObstructionOutcome | null {
  const preStatus = assessObstruction(pre);
  const postStatus = assessObstruction(post);
  if (preStatus === 'undetermined' || postStatus === 'undetermined') return null;
  if (preStatus === 'present') return postStatus === 'present' ? 'persists' : 'resolved';
  return postStatus === 'present' ? 'post_only' : 'absent';
}

/** Takes evaluated sessions. A storedPost that is in progress or abandoned counts as missing. */
export function compareSessions(
  bdTest: BdTest,
  pre: SessionDetails,
  storedPost: SessionDetails | null,
): Comparison {
  const isComplete = bdTest.closedAt !== null && storedPost?.session.status === 'completed';
  const post = isComplete ? storedPost : null;
  const changes = compareParameters(pre, post);
  const fet = compareFet(pre, post);
  const wait = post && measureActualWait(bdTest, post);
  const decision = decideVerdict(changes, pre, post);
  const evaluableFigures = post ? getEvaluableFigures(changes, pre.session, post.session) : [];
  const isFev1Evaluable = evaluableFigures.some(({ param }) => param === 'FEV1');
  const isAdult = pre.session.demographics.ageYears >= ADULT_AGE_YEARS;
  return {
    bdTest,
    pre,
    post,
    changes,
    fet,
    wait,
    decision,
    cautions: [
      ...getFallCautions(evaluableFigures),
      ...getGradeCautions('pre_low_grade', pre.session),
      ...getGradeCautions('post_low_grade', post?.session),
      ...getWaitCautions(bdTest, wait),
      ...getFetCautions(decision, fet.changeS),
    ],
    obstruction: post && compareObstruction(pre.session, post.session),
    gina: isAdult && isFev1Evaluable ? assessGinaCriterion(changes.FEV1) : null,
    gold: isAdult && post ? assessGoldCriterion(post) : null,
    child: !isAdult && isFev1Evaluable ? assessChildCriterion(changes.FEV1) : null,
  };
}

/** Derives the calculated fields of bdTest from its evaluated sessions. */
export function evaluateBdTest(
  bdTest: BdTest,
  pre: SessionDetails,
  post: SessionDetails | null,
): BdTest {
  const { decision, wait } = compareSessions(bdTest, pre, post);
  return { ...bdTest, verdict: decision.verdict, actualWaitMin: wait && wait.firstBlowMin };
}
