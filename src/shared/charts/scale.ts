/**
 * Maps a value in its stored unit (L, L/s, s) to a pixel: offset + factor * value. It is plain
 * data, so that a worklet can read it and a loop over samples needs no function call.
 */
export type Scale = { offset: number; factor: number };

export type Range = { min: number; max: number };

export function createScale({ min, max }: Range, minPx: number, maxPx: number): Scale {
  const factor = (maxPx - minPx) / (max - min);
  return { offset: minPx - factor * min, factor };
}

export function applyScale({ offset, factor }: Scale, value: number): number {
  return offset + factor * value;
}

/** Returns the scale that draws origin where scale draws 0. */
export function shiftScale(scale: Scale, origin: number): Scale {
  return { offset: applyScale(scale, -origin), factor: scale.factor };
}

/** The range of values from firstIndex to lastIndex, both included. It is 0 to 0 when empty. */
export function findRange(
  values: readonly number[],
  firstIndex = 0,
  lastIndex = values.length - 1,
): Range {
  let min = values[firstIndex] ?? 0;
  let max = min;
  for (let index = firstIndex + 1; index <= lastIndex; index++) {
    const value = values[index];
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return { min, max };
}

export function mergeRanges(ranges: readonly Range[]): Range {
  return {
    min: Math.min(...ranges.map(({ min }) => min)),
    max: Math.max(...ranges.map(({ max }) => max)),
  };
}
