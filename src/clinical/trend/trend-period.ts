import { startOfDay } from 'date-fns/startOfDay';
import { subMonths } from 'date-fns/subMonths';

export const TREND_PERIODS = ['1m', '6m', '1y', 'all'] as const;

export type TrendPeriod = (typeof TREND_PERIODS)[number];

const MONTH_COUNTS = { '1m': 1, '6m': 6, '1y': 12 };

/** Returns the local midnight at which period starts as an ISO instant, or the epoch for 'all'. */
export function getPeriodStart(period: TrendPeriod, now: Date): string {
  const start = period === 'all' ? new Date(0) : startOfDay(subMonths(now, MONTH_COUNTS[period]));
  return start.toISOString();
}
