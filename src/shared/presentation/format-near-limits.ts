import { formatNumber } from '@/src/shared/format/numbers';
import { convertToUnit, getDecimalCount, type DisplayUnit } from '@/src/shared/format/units';

const MAX_DECIMAL_COUNT = 5;

/** Absorbs binary representation error, so that a value equal to a limit compares as equal. */
const COMPARISON_EPSILON = 1e-9;

function compareWithLimit(value: number, limit: number): number {
  return Math.abs(value - limit) < COMPARISON_EPSILON ? 0 : Math.sign(value - limit);
}

/**
 * Adds decimals until the text lies on the same side of each limit as value, so that rounding
 * never hides why a rule applied: next to a limit of 10, 10.04 is not shown as 10.0.
 */
export function formatNearLimits(
  value: number | null,
  decimalCount: number,
  limits: readonly number[],
): string {
  if (value === null || decimalCount >= MAX_DECIMAL_COUNT) return formatNumber(value, decimalCount);
  const roundedValue = Math.sign(value) * Number(formatNumber(Math.abs(value), decimalCount));
  const isMisleading = limits.some(
    (limit) => compareWithLimit(roundedValue, limit) !== compareWithLimit(value, limit),
  );
  return isMisleading
    ? formatNearLimits(value, decimalCount + 1, limits)
    : formatNumber(value, decimalCount);
}

/** formatNearLimits for storedValue and storedLimit in L or L/s, with the unit symbol. */
export function formatQuantityNearLimit(
  storedValue: number,
  storedLimit: number,
  unit: DisplayUnit,
): string {
  const limits = [convertToUnit(storedLimit, unit)];
  const text = formatNearLimits(convertToUnit(storedValue, unit), getDecimalCount(unit), limits);
  return `${text} ${unit}`;
}
