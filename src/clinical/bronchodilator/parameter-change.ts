import { toMillilitres } from '@/src/clinical/signal/units';
import { findResult, type Result, type ResultParam } from '@/src/records/result';

/** Values are in the unit of the Result. A figure is null when one of its operands is missing. */
export type ParameterChange = {
  pre: number | null;
  post: number | null;
  predicted: number | null;
  change: number | null;
  changePctPred: number | null;
  changePctBaseline: number | null;
};

const PERCENT_RESOLUTION = 1e9;

/** Rounds off binary representation error, so that 0.330 L of 3.300 L is exactly 10%. */
function calculatePercent(part: number | null, whole: number | null): number | null {
  if (part === null || whole === null || whole <= 0) return null;
  return Math.round((100 * PERCENT_RESOLUTION * part) / whole) / PERCENT_RESOLUTION;
}

function calculateChange(pre: Result, post: Result): number {
  if (pre.unit !== 'L') return post.value - pre.value;
  return (toMillilitres(post.value) - toMillilitres(pre.value)) / 1000;
}

/** Both sessions have the same demographics, so either one gives the predicted value. */
export function calculateParameterChange(
  param: ResultParam,
  preResults: readonly Result[],
  postResults: readonly Result[],
): ParameterChange {
  const preResult = findResult(preResults, param);
  const postResult = findResult(postResults, param);
  const pre = preResult?.value ?? null;
  const predicted = (preResult ?? postResult)?.predicted ?? null;
  const change = preResult && postResult ? calculateChange(preResult, postResult) : null;
  return {
    pre,
    post: postResult?.value ?? null,
    predicted,
    change,
    changePctPred: calculatePercent(change, predicted),
    changePctBaseline: calculatePercent(change, pre),
  };
}
