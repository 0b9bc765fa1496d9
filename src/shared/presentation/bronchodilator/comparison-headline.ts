import type { Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import type { Decision, ResponseFigure } from '@/src/clinical/bronchodilator/decide-verdict';
import { getTranslator } from '@/src/shared/i18n/i18n';
import {
  formatActualWait,
  formatChangePctPred,
} from '@/src/shared/presentation/bronchodilator/comparison-format';
import type { BadgeModel, HeadlineModel } from '@/src/shared/presentation/display-models';
import { buildGradeBadge, getParamLabel, SEPARATOR } from '@/src/shared/presentation/labels';

const translate = getTranslator('comparison');

export function describeChange({ param, changePctPred }: ResponseFigure): string {
  const values = {
    param: getParamLabel(param),
    percent: formatChangePctPred(Math.abs(changePctPred)),
  };
  if (changePctPred === 0) return translate('change.none', values);
  return translate(changePctPred > 0 ? 'change.rise' : 'change.fall', values);
}

function describeDecision(decision: Decision): string {
  if (decision.verdict === 'incomplete') return translate(`incomplete.${decision.reason}`);
  const [first, second] = decision.figures.map(describeChange);
  return second
    ? translate('figures.both', { first, second })
    : translate('figures.single', { first });
}

function buildBadges({ bdTest, pre, post }: Comparison): BadgeModel[] {
  const preGrade = pre.session.grade;
  const postGrade = post?.session.grade;
  const badges: BadgeModel[] = [];
  if (preGrade) badges.push(buildGradeBadge(preGrade, translate('badge.pre', { grade: preGrade })));
  if (postGrade)
    badges.push(buildGradeBadge(postGrade, translate('badge.post', { grade: postGrade })));
  if (bdTest.dosedAt) {
    const parts = [translate('dose', { doseMcg: bdTest.doseMcg }), formatActualWait(bdTest)];
    badges.push({ label: parts.filter((part) => part !== null).join(SEPARATOR), tone: 'neutral' });
  }
  return badges;
}

export function buildComparisonHeadline(comparison: Comparison): HeadlineModel {
  const { decision, obstruction, bdTest } = comparison;
  const sentences = [describeDecision(decision)];
  if (obstruction) sentences.push(translate(`obstruction.${obstruction}`, { drug: bdTest.drug }));
  return {
    title: translate(`verdict.${decision.verdict}`),
    sentences,
    badges: buildBadges(comparison),
    grade: null,
  };
}
