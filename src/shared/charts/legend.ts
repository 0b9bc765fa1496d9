import type { Bounds, Paint, Primitive } from '@/src/shared/charts/chart';
import { createHorizontalLine, createText, estimateLabelWidth } from '@/src/shared/charts/shapes';

const ROW_HEIGHT_PX = 16;
const SAMPLE_WIDTH_PX = 30;
const GAP_PX = 8;

export type LegendEntry = { label: string; paint: Paint };

/** Draws a legend of lines in the top or bottom right corner of bounds. */
export function drawLegend(
  entries: readonly LegendEntry[],
  bounds: Bounds,
  edge: 'top' | 'bottom',
): Primitive[] {
  const labelX =
    bounds.right - GAP_PX - Math.max(...entries.map(({ label }) => estimateLabelWidth(label)));
  const sampleBounds = { left: labelX - GAP_PX - SAMPLE_WIDTH_PX, right: labelX - GAP_PX };
  const firstRowY =
    edge === 'top' ? bounds.top + ROW_HEIGHT_PX : bounds.bottom - ROW_HEIGHT_PX * entries.length;

  return entries.flatMap(({ label, paint }, rowIndex) => {
    const y = firstRowY + rowIndex * ROW_HEIGHT_PX;
    return [createHorizontalLine(y, sampleBounds, paint), createText(label, { x: labelX, y })];
  });
}
