import { formatDecimal } from '@/src/shared/format/numbers';
import { convertToUnit, getDecimalCount, type DisplayUnit } from '@/src/shared/format/units';

const MAX_DECIMAL_COUNT = 5;

/** Absorbs binary representation error, so that a value equal to a limit compares as equal. */
const COMPARISON_EPSILON = 1e-9;

/** A rule applies strictly below each of lower, and strictly above each of upper. */
type Limits = { lower?: readonly number[]; upper?: readonly number[] };

function crossesLimit(first: number, second: number, { lower = [], upper = [] }: Limits): boolean {
  const boundaries = [
    ...lower.map((limit) => limit - COMPARISON_EPSILON),
    ...upper.map((limit) => limit + COMPARISON_EPSILON),
  ];
  return boundaries.some(
    (boundary) => Math.sign(first - boundary) !== Math.sign(second - boundary),
  );
}

/**
 * Adds decimals while rounding would move value across one of limits, so that the text never
 * hides why a rule applied: above an upper limit of 10, 10.04 is not shown as 10.0.
 */
export function formatNearLimits(
  value: number | null,
  decimalCount: number,
  limits: Limits,
): string {
  if (value === null || decimalCount >= MAX_DECIMAL_COUNT)
    return formatDecimal(value, decimalCount);
  const roundedValue = Math.sign(value) * Number(formatDecimal(Math.abs(value), decimalCount));
  return crossesLimit(value, roundedValue, limits)
    ? formatNearLimits(value, decimalCount + 1, limits)
    : formatDecimal(value, decimalCount);
}

/** formatNearLimits for storedValue and storedLimits in L or L/s, with the unit symbol. */
export function formatQuantityNearLimits(
  storedValue: number,
  unit: DisplayUnit,
  storedLimits: Limits,
): string {
  const convert = (value: number): number => convertToUnit(value, unit);
  const limits = {
    lower: storedLimits.lower?.map(convert),
    upper: storedLimits.upper?.map(convert),
  };
  return `${formatNearLimits(convert(storedValue), getDecimalCount(unit), limits)} ${unit}`;
}
