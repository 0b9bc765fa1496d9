import { z } from 'zod';

import { flowTrialFieldsSchema } from '@/src/records/trial-fields';

export const ERROR_CODES = [
  'ZERO_FLOW',
  'BEV',
  'NO_PLATEAU',
  'EARLY_TERMINATION',
  'COUGH',
  'GLOTTIC_CLOSURE',
  'LEAK',
  'OBSTRUCTED_MOUTHPIECE',
  'INCOMPLETE_INSPIRATION',
] as const;
export const WARNING_CODES = ['SLOW_RISE', 'HESITATION', 'SUBMAXIMAL_EFFORT'] as const;

const valueStatusSchema = z.enum(['acceptable', 'usable', 'unusable']);

const findingSchema = z.object({
  code: z.enum(ERROR_CODES),
  /** Seconds after time zero; null when the fault has no position on the curve. */
  timeS: z.number().nullable(),
  source: z.enum(['signal', 'clinician']),
  isDismissed: z.boolean(),
});

const forcedMeasurementSchema = z.object({
  /** Bounds of the forced expiration in flowSamples. */
  expirationStartIndex: z.int().min(0),
  expirationEndIndex: z.int().min(0),
  /** Back-extrapolated time zero, in seconds after the start of flowSamples. */
  timeZeroS: z.number(),
  fev1L: z.number(),
  fvcL: z.number(),
  pefLps: z.number(),
  fef2575Lps: z.number(),
  fef25Lps: z.number(),
  fef50Lps: z.number(),
  fef75Lps: z.number(),
  fev075L: z.number(),
  fev6L: z.number(),
  fivcL: z.number().nullable(),
  bevL: z.number(),
  fetS: z.number(),
  riseTimeS: z.number(),
  hesitationTimeS: z.number().nullable(),
});

export const forcedTrialSchema = flowTrialFieldsSchema.extend({
  kind: z.literal('forced'),
  ...forcedMeasurementSchema.shape,
  findings: z.array(findingSchema).max(2 * ERROR_CODES.length),
  /** The codes of the findings that are not dismissed. */
  errorCodes: z.array(z.enum(ERROR_CODES)).max(ERROR_CODES.length),
  fev1Status: valueStatusSchema,
  fvcStatus: valueStatusSchema,
});

export type ForcedTrial = z.infer<typeof forcedTrialSchema>;
export type ForcedMeasurement = z.infer<typeof forcedMeasurementSchema>;
export type Finding = z.infer<typeof findingSchema>;
export type ErrorCode = Finding['code'];
export type WarningCode = (typeof WARNING_CODES)[number];
export type ValueStatus = z.infer<typeof valueStatusSchema>;
