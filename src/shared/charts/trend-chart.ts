import { line } from 'd3-shape';

import { buildAxis, getTickCount, roundRange } from '@/src/shared/charts/axis';
import type { Position, Primitive } from '@/src/shared/charts/chart';
import { buildDateAxis } from '@/src/shared/charts/date-axis';
import {
  buildPlotChart,
  createPlot,
  getPlotSize,
  type Plot,
  type PlotChart,
} from '@/src/shared/charts/plot';
import { applyScale, findRange, type Range } from '@/src/shared/charts/scale';
import { createMarker, createStroke, createText } from '@/src/shared/charts/shapes';
import {
  drawTrendLegend,
  drawTrendMarkers,
  type TrendFlags,
} from '@/src/shared/charts/trend-markers';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { type DisplayUnit, formatQuantity } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { chartColors, colors, sizes } from '@/src/shared/theme/tokens';

/** In L or L/s. It keeps normal test-to-test variation from filling the plot. */
const VALUE_PADDING = 0.4;
const SELECTION_RADIUS_PX = 12;

export type TrendPoint = TrendFlags & {
  id: string;
  timeMs: number;
  /** value and lln are in L or L/s. */
  value: number;
  lln: number | null;
};

type PlottedPoint = TrendPoint & Position;

export type TrendChart = PlotChart & { points: PlottedPoint[] };

type TrendOptions = {
  width: number;
  /** A legend, if any point has a flag, adds to this height. */
  height: number;
  parameterLabel: string;
  referenceLabel: string;
  unit: DisplayUnit;
  /** In time order, and within timeRangeMs. */
  points: readonly TrendPoint[];
  timeRangeMs: Range;
  selectedId?: string | null;
};

const t = getTranslator('charts');

function fitPlot(options: TrendOptions): Plot {
  const { points, unit, parameterLabel } = options;
  const size = getPlotSize(options);
  const { min, max } = findRange(points.flatMap(({ value, lln }) => [value, lln ?? value]));
  const tickOptions = { tickCount: getTickCount(size.height, 'vertical'), unit };
  const valueRange = roundRange(
    { min: Math.max(0, min - VALUE_PADDING), max: max + VALUE_PADDING },
    tickOptions,
  );
  return createPlot(
    size,
    buildDateAxis(options.referenceLabel, options.timeRangeMs, size.width),
    buildAxis(`${parameterLabel} (${unit})`, valueRange, tickOptions),
  );
}

/** Shades the plot above the lower limit of normal, which changes with age and height. */
function drawNormalBand(points: PlottedPoint[], { bounds, yScale }: Plot): Primitive[] {
  const limits = points.flatMap(({ x, lln }): [number, number][] =>
    lln === null ? [] : [[x, applyScale(yScale, Math.max(0, lln))]],
  );
  if (limits.length === 0) return [];

  // The band stops short of points whose age or height the equations do not cover.
  const edge = [...limits];
  if (points[0].lln !== null) edge.unshift([bounds.left, limits[0][1]]);
  if (points[points.length - 1].lln !== null)
    edge.push([bounds.right, limits[limits.length - 1][1]]);
  const edgePathData = line().digits(1)(edge) ?? '';
  return [
    {
      kind: 'path',
      d: `${edgePathData}V${bounds.top}H${edge[0][0].toFixed(1)}Z`,
      fill: chartColors.normal,
      fillOpacity: 0.4,
    },
    { kind: 'path', d: edgePathData, ...createStroke(colors.outline, 1, '1 4') },
    createText(
      t('normalRange'),
      { x: bounds.right - 4, y: bounds.top + 10 },
      { textAnchor: 'end' },
    ),
  ];
}

/** Post-bronchodilator values stay off the line, which would otherwise jump within one visit. */
function drawTrendLine(points: PlottedPoint[]): Primitive {
  const generatePath = line<Position>(
    ({ x }) => x,
    ({ y }) => y,
  ).digits(1);
  const pathData = generatePath(points.filter((point) => !point.isPostBronchodilator));
  return { kind: 'path', d: pathData ?? '', ...createStroke(colors.primary, 2) };
}

function summarizeTrend({ points, parameterLabel, unit }: TrendOptions): string {
  if (points.length === 0) return t('summary.trendEmpty', { parameterLabel });
  const describePoint = ({ value, timeMs }: TrendPoint): string =>
    t('summary.trendPoint', {
      value: formatQuantity(value, unit),
      date: formatCalendarDate(timeMs),
    });
  return t('summary.trend', {
    parameterLabel,
    count: points.length,
    first: describePoint(points[0]),
    last: describePoint(points[points.length - 1]),
  });
}

export function buildTrendChart(options: TrendOptions): TrendChart {
  const plot = fitPlot(options);
  const points = options.points.map((point) => ({
    x: applyScale(plot.xScale, point.timeMs),
    y: applyScale(plot.yScale, point.value),
    ...point,
  }));
  const selection = points
    .filter(({ id }) => id === options.selectedId)
    .map((point) =>
      createMarker('circle', point, { fill: colors.accent, fillOpacity: 0.3 }, SELECTION_RADIUS_PX),
    );
  const chart = buildPlotChart(plot, {
    foreground: [
      ...drawNormalBand(points, plot),
      drawTrendLine(points),
      ...selection,
      ...drawTrendMarkers(points),
    ],
    summary: summarizeTrend(options),
  });
  const legend = drawTrendLegend(points, chart.height, chart.width);
  return {
    ...chart,
    points,
    height: legend.bottom,
    primitives: [...chart.primitives, ...legend.primitives],
  };
}

/** Returns the point nearest to a touch, or null when none is within a touch target of it. */
export function findTouchedPoint({ points }: TrendChart, touch: Position): TrendPoint | null {
  const distances = points.map(({ x, y }) => Math.hypot(x - touch.x, y - touch.y));
  const minDistance = Math.min(...distances);
  return minDistance <= sizes.touchTarget / 2 ? points[distances.indexOf(minDistance)] : null;
}
