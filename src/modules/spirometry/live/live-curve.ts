import type { IndexRange, LiveFrame } from '@/src/modules/spirometry/live/trial-recorder';
import type { Position } from '@/src/shared/charts/chart';
import type { Plot } from '@/src/shared/charts/plot';
import { applyScale, type Range } from '@/src/shared/charts/scale';

/** An axis grows beyond the value that exceeded it, so that a blow rescales it rarely. */
const AXIS_GROWTH_FACTOR = 1.25;
const MIN_SEGMENT_LENGTH_PX = 1;

/** In the stored units of the two axes. */
export type Extent = { x: Range; y: Range };

/** Selects the samples of a curve, and maps each to the stored units of the axes. */
export type Projection = {
  getIndexRange: (frame: LiveFrame) => IndexRange;
  getX: (frame: LiveFrame, index: number) => number;
  getY: (frame: LiveFrame, index: number) => number;
};

type CurveUpdate = {
  pathData: string;
  endPosition: Position;
  /** The extent with which to rebuild the plot; null while the curve fits its axes. */
  requiredExtent: Extent | null;
};

type Curve = {
  firstIndex: number;
  nextIndex: number;
  pathData: string;
  endPosition: Position;
  extent: Extent;
};

function createEmptyCurve({ xScale, yScale }: Plot, firstIndex: number): Curve {
  return {
    firstIndex,
    nextIndex: firstIndex,
    pathData: `M${xScale.offset.toFixed(1)},${yScale.offset.toFixed(1)}`,
    endPosition: { x: xScale.offset, y: yScale.offset },
    extent: { x: { min: 0, max: 0 }, y: { min: 0, max: 0 } },
  };
}

function extendRange(range: Range, value: number): void {
  if (value < range.min) range.min = value;
  if (value > range.max) range.max = value;
}

function appendPoint(curve: Curve, plot: Plot, xValue: number, yValue: number): void {
  extendRange(curve.extent.x, xValue);
  extendRange(curve.extent.y, yValue);
  const x = applyScale(plot.xScale, xValue);
  const y = applyScale(plot.yScale, yValue);
  if (Math.hypot(x - curve.endPosition.x, y - curve.endPosition.y) < MIN_SEGMENT_LENGTH_PX) return;
  curve.pathData += `L${x.toFixed(1)},${y.toFixed(1)}`;
  curve.endPosition = { x, y };
}

function containsRange(axis: Range, range: Range): boolean {
  return range.min >= axis.min && range.max <= axis.max;
}

function growAxis(axis: Range, range: Range): Range {
  return {
    min: range.min < axis.min ? range.min * AXIS_GROWTH_FACTOR : axis.min,
    max: range.max > axis.max ? range.max * AXIS_GROWTH_FACTOR : axis.max,
  };
}

function getRequiredExtent({ xAxis, yAxis }: Plot, { x, y }: Extent): Extent | null {
  if (containsRange(xAxis, x) && containsRange(yAxis, y)) return null;
  return { x: growAxis(xAxis, x), y: growAxis(yAxis, y) };
}

/** Returns a function to call with each frame. It reads only the samples that are new. */
export function createLiveCurve(
  plot: Plot,
  projection: Projection,
): (frame: LiveFrame) => CurveUpdate {
  let curve = createEmptyCurve(plot, 0);

  return (frame) => {
    const { firstIndex, lastIndex } = projection.getIndexRange(frame);
    if (firstIndex !== curve.firstIndex) curve = createEmptyCurve(plot, firstIndex);
    for (; curve.nextIndex <= lastIndex; curve.nextIndex++) {
      const index = curve.nextIndex;
      appendPoint(curve, plot, projection.getX(frame, index), projection.getY(frame, index));
    }
    const { pathData, endPosition, extent } = curve;
    return { pathData, endPosition, requiredExtent: getRequiredExtent(plot, extent) };
  };
}
