import type { Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import {
  FET_INCREASE_LIMIT_S,
  LONG_WAIT_LIMIT_MIN,
  type ComparisonCaution,
} from '@/src/clinical/bronchodilator/comparison-cautions';
import type { Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import {
  buildComparisonHeadline,
  describeChange,
} from '@/src/shared/presentation/bronchodilator/comparison-headline';
import {
  buildDoseRows,
  buildGuidelineRows,
  buildQualityRows,
} from '@/src/shared/presentation/bronchodilator/comparison-rows';
import { buildComparisonTable } from '@/src/shared/presentation/bronchodilator/comparison-table';
import type {
  HeadlineModel,
  KeyValueModel,
  NoticeModel,
  TableModel,
  ZScoreRowModel,
} from '@/src/shared/presentation/display-models';
import { formatNearLimits } from '@/src/shared/presentation/format-near-limits';
import { buildSpirometryNotices } from '@/src/shared/presentation/spirometry/spirometry-notices';
import { buildZScoreRows } from '@/src/shared/presentation/spirometry/z-score-rows';

const translate = getTranslator('comparison');

type SummaryModel = {
  headline: HeadlineModel;
  /** The cautions of the comparison, then the notices of its two sessions. */
  notices: NoticeModel[];
};

type DetailsModel = {
  zScoreRows: ZScoreRowModel[];
  qualityRows: KeyValueModel[];
  /** Their values are sentences, which need the full width. */
  guidelineRows: KeyValueModel[];
  doseRows: KeyValueModel[];
  footnote: string;
};

type ComparisonModel = SummaryModel & DetailsModel & { table: TableModel };

function describeShortWait(reason: string | null): string {
  const text = translate('caution.short_wait');
  return reason === null ? text : `${text} ${translate('caution.overrideReason', { reason })}`;
}

function describeCaution(caution: ComparisonCaution): string {
  switch (caution.code) {
    case 'pre_low_grade':
    case 'post_low_grade':
      return translate(`caution.${caution.code}`, { grade: caution.grade });
    case 'short_wait':
      return describeShortWait(caution.overrideReason);
    case 'long_wait':
      return translate('caution.long_wait', {
        minutes: formatNearLimits(caution.waitMin, 0, { upper: [LONG_WAIT_LIMIT_MIN] }),
      });
    case 'longer_fet':
      return translate('caution.longer_fet', {
        seconds: formatNearLimits(caution.changeS, 1, { upper: [FET_INCREASE_LIMIT_S] }),
      });
    case 'fall':
      return translate('caution.fall', { change: describeChange(caution) });
  }
}

/** Lists a notice of both sessions once, and prefixes any other with the name of its session. */
function mergeSessionNotices({ pre, post }: Comparison, units: Units): NoticeModel[] {
  const notices = {
    pre: buildSpirometryNotices(pre, units),
    post: post ? buildSpirometryNotices(post, units) : [],
  };
  const isShared = ({ text }: NoticeModel): boolean =>
    Object.values(notices).every((stageNotices) =>
      stageNotices.some((notice) => notice.text === text),
    );
  const prefixOwnNotices = (stage: 'pre' | 'post'): NoticeModel[] =>
    notices[stage]
      .filter((notice) => !isShared(notice))
      .map(({ text, tone }) => ({ text: `${translate(`stage.${stage}`)}: ${text}`, tone }));
  return [...notices.pre.filter(isShared), ...prefixOwnNotices('pre'), ...prefixOwnNotices('post')];
}

export function presentComparisonSummary(comparison: Comparison, units: Units): SummaryModel {
  const cautions = comparison.cautions.map((caution): NoticeModel => ({
    text: describeCaution(caution),
    tone: caution.code === 'fall' ? 'danger' : 'warning',
  }));
  return {
    headline: buildComparisonHeadline(comparison),
    notices: [...cautions, ...mergeSessionNotices(comparison, units)],
  };
}

export function presentComparisonDetails(comparison: Comparison, units: Units): DetailsModel {
  return {
    zScoreRows: buildZScoreRows(comparison.pre.results, comparison.post?.results),
    qualityRows: buildQualityRows(comparison),
    guidelineRows: buildGuidelineRows(comparison, units),
    doseRows: buildDoseRows(comparison),
    footnote: translate('footnote'),
  };
}

export function presentComparison(comparison: Comparison, units: Units): ComparisonModel {
  return {
    ...presentComparisonSummary(comparison, units),
    ...presentComparisonDetails(comparison, units),
    table: buildComparisonTable(comparison, units),
  };
}
