import { calculateReferenceValues } from '@/src/clinical/reference/calculate-reference-values';
import { getParameterEquationSet } from '@/src/clinical/reference/select-equation-set';
import { RESULT_PARAMS, RESULT_UNITS, type Result, type ResultParam } from '@/src/records/result';
import type { EquationSet, Session } from '@/src/records/session';

const NO_REFERENCE_VALUES = { predicted: null, lln: null, z: null, pctPred: null };

/** Returns one Result for each of values that is not null, in the order of RESULT_PARAMS. */
export function buildResults(
  { id: sessionId, ownerId, demographics }: Session,
  values: Partial<Record<ResultParam, number | null>>,
  equationSet: EquationSet | null,
): Result[] {
  return RESULT_PARAMS.flatMap((param) => {
    const value = values[param] ?? null;
    if (value === null) return [];
    const referenceValues =
      equationSet &&
      calculateReferenceValues({
        ...demographics,
        equationSet: getParameterEquationSet(param, equationSet),
        parameter: param,
        measuredValue: value,
      });
    const unit = RESULT_UNITS[param];
    return [{ ownerId, sessionId, param, value, unit, ...NO_REFERENCE_VALUES, ...referenceValues }];
  });
}
