/** Each protocol's marker for an invalid value lies outside the range that it can measure. */
export function getValueInRange(value: number, min: number, max: number): number | null {
  return value >= min && value <= max ? value : null;
}
