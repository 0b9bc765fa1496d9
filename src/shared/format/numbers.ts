export const MISSING_VALUE = '–';
const MINUS_SIGN = '−';

/** Absorbs binary representation error, so that 1.005 rounds to 1.01 as it does on paper. */
const ROUNDING_EPSILON = 1e-9;

/** Rounds half away from zero. Returns a dash for null, and never a negative zero. */
export function formatDecimal(value: number | null, decimalCount: number): string {
  if (value === null) return MISSING_VALUE;
  const magnitude = (Math.abs(value) + ROUNDING_EPSILON).toFixed(decimalCount);
  return value < 0 && Number(magnitude) > 0 ? `${MINUS_SIGN}${magnitude}` : magnitude;
}

/** Marks a formatted positive change: "0.33" becomes "+0.33". */
export function addPlusSign(formattedValue: string): string {
  return parseFloat(formattedValue) > 0 ? `+${formattedValue}` : formattedValue;
}
