import { z } from 'zod';

import { idSchema } from '@/src/records/fields';

export const RESULT_PARAMS = [
  'FVC',
  'FEV1',
  'FEV075',
  'FEV1FVC',
  'PEF',
  'FEF2575',
  'VC',
  'IC',
  'ERV',
  'IRV',
  'VT',
  'SPO2_MIN',
  'SPO2_MEAN',
  'HR_MEAN',
] as const;

/** Identified by sessionId and param. */
export const resultSchema = z.object({
  ownerId: idSchema,
  sessionId: idSchema,
  param: z.enum(RESULT_PARAMS),
  value: z.number(),
  unit: z.enum(['L', 'L/s', 'fraction', '%', 'bpm']),
  predicted: z.number().nullable(),
  lln: z.number().nullable(),
  z: z.number().nullable(),
  pctPred: z.number().nullable(),
});

export type Result = z.infer<typeof resultSchema>;
export type ResultParam = Result['param'];

export const RESULT_UNITS: Record<ResultParam, Result['unit']> = {
  FVC: 'L',
  FEV1: 'L',
  FEV075: 'L',
  FEV1FVC: 'fraction',
  PEF: 'L/s',
  FEF2575: 'L/s',
  VC: 'L',
  IC: 'L',
  ERV: 'L',
  IRV: 'L',
  VT: 'L',
  SPO2_MIN: '%',
  SPO2_MEAN: '%',
  HR_MEAN: 'bpm',
};

export function findResult(results: readonly Result[], param: ResultParam): Result | undefined {
  return results.find((result) => result.param === param);
}

/** Returns results in the order of RESULT_PARAMS, in which they are shown. */
export function sortResults(results: readonly Result[]): Result[] {
  return RESULT_PARAMS.flatMap((param) => findResult(results, param) ?? []);
}
