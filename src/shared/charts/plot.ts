import type { Axis } from '@/src/shared/charts/axis';
import type { Bounds, Chart, Primitive } from '@/src/shared/charts/chart';
import { applyScale, createScale, type Scale } from '@/src/shared/charts/scale';
import {
  createHorizontalLine,
  createRect,
  createStroke,
  createText,
  createVerticalLine,
} from '@/src/shared/charts/shapes';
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
  const xTicks = xAxis.ticks.flatMap(({ value, label }) => {
    const x = applyScale(xScale, value);
    return [
      createVerticalLine(x, bounds, GRID_PAINT),
      createText(label, { x, y: bounds.bottom + 13 }, { textAnchor: 'middle' }),
    ];
  });
  const yTicks = yAxis.ticks.flatMap(({ value, label }) => {
    const y = applyScale(yScale, value);
    return [
      createHorizontalLine(y, bounds, value === 0 ? ZERO_LINE_PAINT : GRID_PAINT),
      createText(label, { x: bounds.left - 4, y }, { textAnchor: 'end' }),
    ];
  });
  return [
    createRect(bounds, GRID_PAINT),
    ...xTicks,
    ...yTicks,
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
