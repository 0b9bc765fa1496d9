import { z } from 'zod';

import { idSchema, instantSchema, ownedRecordSchema } from '@/src/records/fields';
import { createSamplesSchema } from '@/src/records/samples';

export const MAX_TRIAL_COUNT = 8;
export const FLOW_SAMPLE_RATE_HZ = 100;
export const MAX_FLOW_SAMPLE_COUNT = 90 * FLOW_SAMPLE_RATE_HZ;

/** The range of the int16 mL/s samples that a spirometer sends. */
const FLOW_LIMIT_LPS = 32.767;

export const trialFieldsSchema = ownedRecordSchema.extend({
  sessionId: idSchema,
  /** The trial number, from 1. */
  index: z.int().min(1).max(MAX_TRIAL_COUNT),
  recordedAt: instantSchema,
});

export const flowTrialFieldsSchema = trialFieldsSchema.extend({
  /** Null until the clinician decides. */
  accepted: z.boolean().nullable(),
  /** The trial was excluded with Repeat, not with Reject. */
  isRepeated: z.boolean(),
  /** BTPS flow in L/s, expiration positive, including the inspirations around the blow. */
  flowSamples: createSamplesSchema(MAX_FLOW_SAMPLE_COUNT, FLOW_LIMIT_LPS),
  /** Cumulative volume of flowSamples in L. */
  volumeSamples: createSamplesSchema(MAX_FLOW_SAMPLE_COUNT),
});
