export function calculateMedian(values: number[]): number | null {
  if (values.length === 0) return null;
  const sortedValues = [...values].sort((left, right) => left - right);
  const middle = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middle)] + sortedValues[Math.ceil(middle)]) / 2;
}
