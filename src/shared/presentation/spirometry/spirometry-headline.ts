import {
  interpretSpirometry,
  isBelowLln,
} from '@/src/clinical/interpretation/interpret-spirometry';
import { findResult, type Result } from '@/src/records/result';
import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import { formatDecimal } from '@/src/shared/format/numbers';
import { formatQuantity, type DisplayUnit, type Units } from '@/src/shared/format/units';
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

export function buildForcedHeadline({ session, results }: SessionDetails): HeadlineModel {
  const { grade } = session;
  const { pattern, cautions } = interpretSpirometry(results, grade);
  return {
    title: pattern ? translate(`pattern.${pattern}.title`) : translate('noPattern'),
    sentences: [
      ...(pattern ? [translate(`pattern.${pattern}.sentence`)] : []),
      ...cautions.map((caution) => translate(`caution.${caution}`, { grade })),
    ],
    badges: buildParameterGradeBadges(session),
    grade,
  };
}

function buildValueHeadline(result: Result | undefined, unit: DisplayUnit): HeadlineModel {
  if (!result) {
    return {
      title: translate('noResult.title'),
      sentences: [translate('noResult.sentence')],
      badges: [],
      grade: null,
    };
  }
  const { param, value, z, pctPred } = result;
  const comparison = translate(isBelowLln(z) ? 'value.low' : 'value.notLow', {
    percent: formatDecimal(pctPred, 0),
  });
  return {
    title: `${getParamLabel(param)} ${formatQuantity(value, unit)}`,
    sentences: pctPred === null ? [] : [comparison],
    badges: [],
    grade: null,
  };
}

export function buildSpirometryHeadline(details: SessionDetails, units: Units): HeadlineModel {
  const { session, results } = details;
  if (session.type === 'slow') return buildValueHeadline(findResult(results, 'VC'), units.volume);
  if (session.type === 'peak')
    return buildValueHeadline(findResult(results, 'PEF'), units.peakFlow);
  return buildForcedHeadline(details);
}
