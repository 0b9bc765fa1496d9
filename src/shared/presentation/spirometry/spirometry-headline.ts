import {
  isBelowLln,
  isImplausiblyHigh,
  isLowGrade,
  selectPatternScores,
} from '@/src/clinical/interpretation/interpret-spirometry';
import { isPattern } from '@/src/clinical/interpretation/patterns';
import type { Result } from '@/src/records/result';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import { formatDecimal } from '@/src/shared/format/numbers';
import { formatQuantity, type DisplayUnit } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { BadgeModel, HeadlineModel } from '@/src/shared/presentation/display-models';
import { buildGradeBadge, getParamLabel } from '@/src/shared/presentation/labels';

const translate = getTranslator('results');

/** "FEV1 grade A" and "FVC grade A". */
function buildParameterGradeBadges({
  fev1Grade,
  fvcGrade,
}: Pick<Session, 'fev1Grade' | 'fvcGrade'>): BadgeModel[] {
  return [
    fev1Grade && buildGradeBadge(fev1Grade, translate('grade.fev1', { grade: fev1Grade })),
    fvcGrade && buildGradeBadge(fvcGrade, translate('grade.fvc', { grade: fvcGrade })),
  ].filter((badge) => badge !== null);
}

export function getPatternTitle(interpretation: string | null): string {
  return translate(isPattern(interpretation) ? `pattern.${interpretation}.title` : 'noPattern');
}

/** Returns no sentence for a session that has a pattern. */
export function explainMissingPattern({ session, results }: SessionDetails): string[] {
  if (session.interpretation !== null) return [];
  const scores = selectPatternScores(results, session.fev1Grade);
  return 'reason' in scores ? [translate(`caution.${scores.reason}`)] : [];
}

/** The stored conclusion of a forced session. It needs neither trials nor results. */
export function buildPatternHeadline(session: Session): HeadlineModel {
  const { interpretation, grade } = session;
  return {
    title: getPatternTitle(interpretation),
    sentences: [
      ...(isPattern(interpretation) ? [translate(`pattern.${interpretation}.sentence`)] : []),
      ...(isLowGrade(grade) ? [translate('caution.low_grade', { grade })] : []),
    ],
    badges: buildParameterGradeBadges(session),
    grade,
  };
}

export function buildForcedHeadline(details: SessionDetails): HeadlineModel {
  const headline = buildPatternHeadline(details.session);
  return { ...headline, sentences: [...headline.sentences, ...explainMissingPattern(details)] };
}

function describeValue({ z, pctPred }: Result): string[] {
  if (pctPred === null) return [];
  if (isImplausiblyHigh(z)) return [translate('caution.implausible_value')];
  const percent = formatDecimal(pctPred, 0);
  return [translate(isBelowLln(z) ? 'value.low' : 'value.notLow', { percent })];
}

export function buildValueHeadline(result: Result | undefined, unit: DisplayUnit): HeadlineModel {
  if (!result) {
    return {
      title: translate('noResult.title'),
      sentences: [translate('noResult.sentence')],
      badges: [],
      grade: null,
    };
  }
  return {
    title: `${getParamLabel(result.param)} ${formatQuantity(result.value, unit)}`,
    sentences: describeValue(result),
    badges: [],
    grade: null,
  };
}
