import { scaleLinear } from 'd3-scale';

import type { Range } from '@/src/shared/charts/scale';
import { formatDecimal } from '@/src/shared/format/numbers';
import { convertToUnit, type DisplayUnit } from '@/src/shared/format/units';

export type Tick = { value: number; label: string };

/** Values are in the stored unit. Only the title and the tick labels follow the units setting. */
export type Axis = Range & { title: string; ticks: Tick[] };

type TickOptions = { tickCount: number; unit?: DisplayUnit };

/** d3 can return up to 1.6 times the ticks asked for; labels still fit at that density. */
const TICK_SPACING_PX = { horizontal: 60, vertical: 36 };
const MAX_TICK_COUNT = 7;

export function getTickCount(lengthPx: number, direction: keyof typeof TICK_SPACING_PX): number {
  return Math.min(Math.max(2, lengthPx / TICK_SPACING_PX[direction]), MAX_TICK_COUNT);
}

function getUnitFactor(unit: DisplayUnit | undefined): number {
  return unit ? convertToUnit(1, unit) : 1;
}

/** Extends both ends of range to round numbers in the display unit. */
export function roundRange({ min, max }: Range, { tickCount, unit }: TickOptions): Range {
  const factor = getUnitFactor(unit);
  const [roundMin, roundMax] = scaleLinear()
    .domain([min * factor, max * factor])
    .nice(tickCount)
    .domain();
  return { min: roundMin / factor, max: roundMax / factor };
}

/** Leaves the minimum as it is, so that a value just below zero does not add a whole tick. */
export function roundRangeMax(range: Range, options: TickOptions): Range {
  return { min: range.min, max: roundRange({ min: 0, max: range.max }, options).max };
}

export function buildAxis(title: string, range: Range, { tickCount, unit }: TickOptions): Axis {
  const factor = getUnitFactor(unit);
  const displayValues = scaleLinear()
    .domain([range.min * factor, range.max * factor])
    .ticks(tickCount);
  const decimalCount = Math.max(
    ...displayValues.map((value) => String(value).split('.')[1]?.length ?? 0),
  );
  const ticks = displayValues.map((value) => ({
    value: value / factor,
    label: formatDecimal(value, value === 0 ? 0 : decimalCount),
  }));
  return { ...range, title, ticks };
}
