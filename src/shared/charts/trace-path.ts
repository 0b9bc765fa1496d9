import type { Scale } from '@/src/shared/charts/scale';

export type Trace = {
  /** Null plots each sample at its index. */
  xValues: readonly number[] | null;
  yValues: readonly number[];
  firstIndex: number;
  lastIndex: number;
  xScale: Scale;
  yScale: Scale;
};

/** Keeps the ends of trace, and the lowest and highest sample of each run in one pixel column. */
function selectVisibleIndexes({
  xValues,
  yValues,
  firstIndex,
  lastIndex,
  xScale,
}: Trace): number[] {
  const columnWidth = 1 / xScale.factor;
  const indexes = [firstIndex];
  let index = firstIndex + 1;
  while (index < lastIndex) {
    const columnX = xValues ? xValues[index] : index;
    let minIndex = index;
    let maxIndex = index;
    for (index++; index < lastIndex; index++) {
      const distance = (xValues ? xValues[index] : index) - columnX;
      if (distance > columnWidth || distance < -columnWidth) break;
      if (yValues[index] < yValues[minIndex]) minIndex = index;
      else if (yValues[index] > yValues[maxIndex]) maxIndex = index;
    }
    if (minIndex === maxIndex) indexes.push(minIndex);
    else if (minIndex < maxIndex) indexes.push(minIndex, maxIndex);
    else indexes.push(maxIndex, minIndex);
  }
  indexes.push(lastIndex);
  return indexes;
}

/** Returns SVG path data at pixel resolution. A single sample becomes a dot. */
export function buildTracePath(trace: Trace): string {
  const { xValues, yValues, xScale, yScale } = trace;
  if (trace.lastIndex < trace.firstIndex) return '';

  const points = selectVisibleIndexes(trace).map((index) => {
    const x = xScale.offset + xScale.factor * (xValues ? xValues[index] : index);
    const y = yScale.offset + yScale.factor * yValues[index];
    return `${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`;
  });
  return `M${points.join('L')}`;
}
