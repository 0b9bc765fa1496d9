import { scaleTime } from 'd3-scale';
import { millisecondsInDay } from 'date-fns/constants';
import { format } from 'date-fns/format';

import type { Axis } from '@/src/shared/charts/axis';
import type { Range } from '@/src/shared/charts/scale';
import { estimateLabelWidth } from '@/src/shared/charts/shapes';

/** Keeps the first and last marker inside the plot. */
const PADDING_FRACTION = 0.04;
/** Keeps ticks at least a day apart, also for a single point. */
const MIN_PADDING_MS = 2 * millisecondsInDay;
const DATE_TICK_COUNT = 5;
const LABEL_GAP_PX = 8;

function getTickPattern(dates: Date[], spanMs: number): string {
  if (dates.some((date) => date.getDate() !== 1)) return 'd MMM';
  if (dates.every((date) => date.getMonth() === 0)) return 'yyyy';
  return spanMs > 365 * millisecondsInDay ? 'MMM yyyy' : 'MMM';
}

/** rangeMs is in epoch milliseconds. Ticks are in local time. */
export function buildDateAxis(title: string, rangeMs: Range, widthPx: number): Axis {
  const paddingMs = Math.max(MIN_PADDING_MS, (rangeMs.max - rangeMs.min) * PADDING_FRACTION);
  const min = rangeMs.min - paddingMs;
  const max = rangeMs.max + paddingMs;
  const dates = scaleTime().domain([min, max]).ticks(DATE_TICK_COUNT);
  const pattern = getTickPattern(dates, max - min);
  const ticks = dates.map((date) => ({ value: date.getTime(), label: format(date, pattern) }));

  const labelWidthPx =
    Math.max(...ticks.map(({ label }) => estimateLabelWidth(label))) + LABEL_GAP_PX;
  const stride = Math.ceil((labelWidthPx * (ticks.length + 1)) / widthPx);
  return { title, min, max, ticks: ticks.filter((_tick, index) => index % stride === 0) };
}
