import type { Chart, Position, Primitive } from '@/src/shared/charts/chart';
import type { PlotChart } from '@/src/shared/charts/plot';
import { colors } from '@/src/shared/theme/tokens';

/** Omits the grid. */
export function getPrimitives<Kind extends Primitive['kind']>(chart: Chart, kind: Kind) {
  return chart.primitives
    .filter((primitive) => primitive.kind !== 'path' || primitive.stroke !== colors.border)
    .filter(
      (primitive): primitive is Extract<Primitive, { kind: Kind }> => primitive.kind === kind,
    );
}

export function getTexts(chart: Chart): string[] {
  return getPrimitives(chart, 'text').map(({ text }) => text);
}

export function parsePathData(pathData: string): Position[] {
  return [...pathData.matchAll(/[ML]([^,]+),([^MLZ]+)/g)].map(([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

/** Converts a pixel position to axis values. */
export function readAxisValues({ bounds, xAxis, yAxis }: PlotChart, { x, y }: Position): Position {
  return {
    x: xAxis.min + ((x - bounds.left) / (bounds.right - bounds.left)) * (xAxis.max - xAxis.min),
    y: yAxis.min + ((bounds.bottom - y) / (bounds.bottom - bounds.top)) * (yAxis.max - yAxis.min),
  };
}

/** Returns the axis values of the vertices of the chart's first path. */
export function readCurve(chart: PlotChart): { xValues: number[]; yValues: number[] } {
  const points = parsePathData(getPrimitives(chart, 'path')[0].d).map((point) =>
    readAxisValues(chart, point),
  );
  return { xValues: points.map(({ x }) => x), yValues: points.map(({ y }) => y) };
}
