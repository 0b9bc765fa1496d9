/** One row of the validation report. It passes when failures is empty. */
export type ValidationCheck = { label: string; summary: string; failures: string[] };

export type NumericCase = { id: string; actual: number | null | undefined; expected: number };

/** A missing actual value fails, and so does an empty list of cases. */
export function checkTolerance(
  label: string,
  cases: NumericCase[],
  tolerance: number,
): ValidationCheck {
  const errors = cases.map(({ actual, expected }) => Math.abs((actual ?? NaN) - expected));
  const failures = cases
    .filter((_, index) => !(errors[index] <= tolerance))
    .map(({ id, actual, expected }) => `${id}: expected ${expected}, received ${actual}`);
  const largestError = Math.max(...errors).toPrecision(2);
  return {
    label,
    summary: `${cases.length} cases, largest error ${largestError}, tolerance ${tolerance}`,
    failures: cases.length > 0 ? failures : ['no cases found'],
  };
}
