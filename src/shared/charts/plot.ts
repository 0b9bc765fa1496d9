import type { Axis } from '@/src/shared/charts/axis';
import type { Bounds, Chart, Primitive } from '@/src/shared/charts/chart';
import { applyScale, createScale, type Scale } from '@/src/shared/charts/scale';
import { createHorizontalLine, createStroke, createText } from '@/src/shared/charts/shapes';
import { colors } from '@/src/shared/theme/tokens';

const MARGINS_PX = { left: 36, right: 16, top: 24, bottom: 22 };
const TITLE_Y_PX = 7;
const GRID_PAINT = createStroke(colors.border);
const ZERO_LINE_PAINT = createStroke(colors.borderStrong);

export type Plot = {
  /** The area inside the axes. */
  bounds: Bounds;
  xAxis: Axis;
  yAxis: Axis;
  xScale: Scale;
  yScale: Scale;
};

export type PlotChart = Chart & Plot;

type Size = { width: number; height: number };

/** Returns the size that a chart of chartSize has inside its axes. */
export function getPlotSize(chartSize: Size): Size {
  return {
    width: Math.max(1, chartSize.width - MARGINS_PX.left - MARGINS_PX.right),
    height: Math.max(1, chartSize.height - MARGINS_PX.top - MARGINS_PX.bottom),
  };
}

/** The left margin fits four digits. extraLeftMarginPx takes more from the width of plotSize. */
export function createPlot(plotSize: Size, xAxis: Axis, yAxis: Axis, extraLeftMarginPx = 0): Plot {
  const { top } = MARGINS_PX;
  const left = MARGINS_PX.left + extraLeftMarginPx;
  const bounds = {
    left,
    top,
    right: MARGINS_PX.left + plotSize.width,
    bottom: top + plotSize.height,
  };
  return {
    bounds,
    xAxis,
    yAxis,
    xScale: createScale(xAxis, left, bounds.right),
    yScale: createScale(yAxis, bounds.bottom, top),
  };
}

function drawAxes({ bounds, xAxis, yAxis, xScale, yScale }: Plot): Primitive[] {
  const { left, right, top, bottom } = bounds;
  const xTicks = xAxis.ticks.map(({ value, label }) => ({ label, x: applyScale(xScale, value) }));
  const yTicks = yAxis.ticks.map((tick) => ({ ...tick, y: applyScale(yScale, tick.value) }));
  // The frame and grid are one path, because each primitive becomes a native view.
  const gridPathData = [
    `M${left},${top}H${right}V${bottom}H${left}Z`,
    ...xTicks.map(({ x }) => `M${x.toFixed(1)},${top}V${bottom}`),
    ...yTicks.map(({ y }) => `M${left},${y.toFixed(1)}H${right}`),
  ].join('');
  return [
    { kind: 'path', d: gridPathData, ...GRID_PAINT },
    ...yTicks
      .filter(({ value }) => value === 0)
      .map(({ y }) => createHorizontalLine(y, bounds, ZERO_LINE_PAINT)),
    ...xTicks.map(({ label, x }) =>
      createText(label, { x, y: bottom + 13 }, { textAnchor: 'middle' }),
    ),
    ...yTicks.map(({ label, y }) => createText(label, { x: left - 4, y }, { textAnchor: 'end' })),
    createText(yAxis.title, { x: 0, y: TITLE_Y_PX }, { fontWeight: 600 }),
    createText(xAxis.title, { x: bounds.right, y: TITLE_Y_PX }, { textAnchor: 'end' }),
  ];
}

type PlotContent = { background?: Primitive[]; foreground: Primitive[]; summary: string };

/** Draws the grid and labels of plot between the background and the foreground. */
export function buildPlotChart(
  plot: Plot,
  { background = [], foreground, summary }: PlotContent,
): PlotChart {
  return {
    ...plot,
    width: plot.bounds.right + MARGINS_PX.right,
    height: Math.round(plot.bounds.bottom + MARGINS_PX.bottom),
    primitives: [...background, ...drawAxes(plot), ...foreground],
    summary,
  };
}
