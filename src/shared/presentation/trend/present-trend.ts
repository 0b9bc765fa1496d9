import {
  buildTrend,
  type Trend,
  type TrendQuery,
  type TrendResult,
} from '@/src/clinical/trend/build-trend';
import { TREND_PARAMETERS, type TrendParameter } from '@/src/clinical/trend/measurements';
import { getPeriodStart, TREND_PERIODS, type TrendPeriod } from '@/src/clinical/trend/trend-period';
import type { Session } from '@/src/records/session';
import type { Range } from '@/src/shared/charts/scale';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { formatDecimal } from '@/src/shared/format/numbers';
import { formatQuantity, type DisplayUnit, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { getEquationSetLabel, getParamLabel, SEPARATOR } from '@/src/shared/presentation/labels';
import type { Option } from '@/src/shared/ui/option';

/** With a width and a height, these are the options of buildTrendChart. */
export type TrendModel = {
  parameterLabel: string;
  referenceLabel: string;
  unit: DisplayUnit;
  points: TrendResult[];
  timeRangeMs: Range;
  /** Explains an empty trend, a replaced reference set or a missing normal range. */
  notices: string[];
  /** The period has unsupervised results, whether or not points includes them. */
  hasHomeTests: boolean;
};

const translate = getTranslator('trends');

export function listParameterOptions(): Option<TrendParameter>[] {
  return TREND_PARAMETERS.map((value) => ({ value, label: getParamLabel(value) }));
}

export function listPeriodOptions(): Option<TrendPeriod>[] {
  return TREND_PERIODS.map((value) => ({ value, label: translate(`periods.${value}`) }));
}

function getTimeRangeMs({ results }: Trend, { period, now }: TrendQuery): Range {
  const nowMs = now.getTime();
  return {
    min: period === 'all' ? (results[0]?.timeMs ?? nowMs) : Date.parse(getPeriodStart(period, now)),
    // The clock of the phone that recorded a session can be ahead of this one.
    max: Math.max(nowMs, results.at(-1)?.timeMs ?? nowMs),
  };
}

function buildNotices(
  { results, equationSet, isFallback, homeTestCount }: Trend,
  { parameter, period }: TrendQuery,
): string[] {
  if (equationSet === null) {
    const parameterLabel = getParamLabel(parameter);
    if (homeTestCount > 0) return [translate('emptyClinic', { parameterLabel })];
    return [translate(period === 'all' ? 'emptyAll' : 'empty', { parameterLabel })];
  }
  const notices: string[] = [];
  if (isFallback) notices.push(translate('fallback'));
  if (results.some(({ lln }) => lln === null)) {
    notices.push(
      translate('missingReference', { referenceLabel: getEquationSetLabel(equationSet) }),
    );
  }
  return notices;
}

/** sessions belong to one patient, and may have any order, type and status. */
export function presentTrend(
  sessions: readonly Session[],
  query: TrendQuery,
  units: Units,
): TrendModel {
  const trend = buildTrend(sessions, query);
  return {
    parameterLabel: getParamLabel(query.parameter),
    referenceLabel: trend.equationSet === null ? '' : getEquationSetLabel(trend.equationSet),
    unit: query.parameter === 'PEF' ? units.peakFlow : units.volume,
    points: trend.results,
    timeRangeMs: getTimeRangeMs(trend, query),
    notices: buildNotices(trend, query),
    hasHomeTests: trend.homeTestCount > 0,
  };
}

/** "1.78 L · 67% predicted" above "5 Jan 2027 · grade A · below normal" */
export function describeTrendPoint(
  point: TrendResult,
  unit: DisplayUnit,
): { title: string; subtitle: string } {
  const { value, lln, pctPred, grade } = point;
  const titleParts = [
    formatQuantity(value, unit),
    pctPred !== null && translate('point.pctPred', { percent: formatDecimal(pctPred, 0) }),
  ];
  const subtitleParts = [
    formatCalendarDate(point.timeMs),
    grade !== null && translate('point.grade', { grade }),
    lln !== null && value < lln && translate('point.belowNormal'),
    point.isPostBronchodilator && translate('point.postBronchodilator'),
    point.isUnsupervised && translate('point.unsupervised'),
  ];
  return {
    title: titleParts.filter(Boolean).join(SEPARATOR),
    subtitle: subtitleParts.filter(Boolean).join(SEPARATOR),
  };
}
