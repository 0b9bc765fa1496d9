import type { Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import type { ResponseFigure } from '@/src/clinical/bronchodilator/decide-verdict';
import { getObstructionStatus, needsLungVolumes } from '@/src/clinical/interpretation/patterns';
import { getTranslator } from '@/src/shared/i18n/i18n';
import {
  formatActualWait,
  formatChangePctPred,
  getBdOutcome,
} from '@/src/shared/presentation/bronchodilator/comparison-format';
import type { BadgeModel, HeadlineModel } from '@/src/shared/presentation/display-models';
import { buildGradeBadge, getParamLabel, SEPARATOR } from '@/src/shared/presentation/labels';
import {
  explainMissingPattern,
  getPatternTitle,
} from '@/src/shared/presentation/spirometry/spirometry-headline';

const translate = getTranslator('comparison');

const OUTCOME_TONES = {
  positive: 'primary',
  negative: 'neutral',
  incomplete: 'warning',
  open: 'info',
} as const;

export function describeChange({ param, changePctPred }: ResponseFigure): string {
  const values = {
    param: getParamLabel(param),
    percent: formatChangePctPred(Math.abs(changePctPred)),
  };
  if (changePctPred === 0) return translate('change.none', values);
  return translate(changePctPred > 0 ? 'change.rise' : 'change.fall', values);
}

/** The baseline pattern, unless only the post session shows obstruction or any abnormality. */
function formatLeadingPattern({ pre, post }: Comparison): string {
  const prePattern = pre.session.interpretation;
  const postPattern = post?.session.interpretation ?? null;
  const isNewObstruction =
    getObstructionStatus(postPattern) === 'present' &&
    getObstructionStatus(prePattern) !== 'present';
  const isNewFinding = prePattern === 'normal' && postPattern !== null && postPattern !== 'normal';
  return isNewObstruction || isNewFinding
    ? translate('headline.postPattern', { pattern: getPatternTitle(postPattern) })
    : getPatternTitle(prePattern);
}

function describeResponse({ bdTest, decision, child }: Comparison): string[] {
  if (bdTest.closedAt === null) return [translate('inProgress')];
  // The figures of the current rules would contradict a stored verdict that differs from theirs.
  if (decision.verdict !== bdTest.verdict) return [];
  if (decision.verdict === 'incomplete') return [translate(`incomplete.${decision.reason}`)];
  const [first, second] = decision.figures.map(describeChange);
  const figures = translate(second ? 'figures.both' : 'figures.single', { first, second });
  return decision.verdict === 'negative' && child?.isMet
    ? [figures, translate('childCriterionMet')]
    : [figures];
}

function describePostPattern({ bdTest: { drug }, post, obstruction }: Comparison): string[] {
  if (!post?.session.interpretation) return [];
  const { interpretation } = post.session;
  const pattern = getPatternTitle(interpretation);
  const finding = translate('postPattern', {
    drug,
    pattern: pattern.charAt(0).toLowerCase() + pattern.slice(1),
  });
  if (obstruction === null) return [finding];
  const outcome = translate(`obstruction.${obstruction}`, { drug, pattern });
  const hasOtherFinding =
    getObstructionStatus(interpretation) === 'absent' && interpretation !== 'normal';
  return hasOtherFinding ? [outcome, finding] : [outcome];
}

function listAdvice({ pre, post }: Comparison): string[] {
  const latest = post ?? pre;
  if (needsLungVolumes(latest.session.interpretation)) return [translate('lungVolumes')];
  return [...new Set([pre, latest].flatMap(explainMissingPattern))];
}

function buildBadges(comparison: Comparison): BadgeModel[] {
  const { bdTest } = comparison;
  const outcome = getBdOutcome(bdTest);
  const badges: BadgeModel[] = [
    { label: translate(`verdict.${outcome}`), tone: OUTCOME_TONES[outcome] },
  ];
  for (const stage of ['pre', 'post'] as const) {
    const grade = comparison[stage]?.session.grade;
    if (grade) badges.push(buildGradeBadge(grade, translate(`badge.${stage}`, { grade })));
  }
  if (bdTest.dosedAt) {
    const parts = [translate('dose', { doseMcg: bdTest.doseMcg }), formatActualWait(comparison)];
    badges.push({ label: parts.filter((part) => part !== null).join(SEPARATOR), tone: 'neutral' });
  }
  return badges;
}

/** The title has both findings, the sentences are the whole interpretation, and a badge has the verdict. */
export function buildComparisonHeadline(comparison: Comparison): HeadlineModel {
  return {
    title: translate('headline.title', {
      pattern: formatLeadingPattern(comparison),
      response: translate(`headline.${getBdOutcome(comparison.bdTest)}`),
    }),
    sentences: [
      ...describeResponse(comparison),
      ...describePostPattern(comparison),
      ...listAdvice(comparison),
    ],
    badges: buildBadges(comparison),
    grade: null,
  };
}
