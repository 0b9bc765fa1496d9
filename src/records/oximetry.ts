import { z } from 'zod';

import { SPO2_TARGETS } from '@/src/records/patient';
import { trialFieldsSchema } from '@/src/records/trial-fields';

export const OXIMETRY_MIN_DURATION_S = 30;
export const OXIMETRY_MAX_DURATION_S = 300;
export const MAX_OXYGEN_FLOW_LPM = 60;
export const MAX_REPETITION_COUNT = 120;

export const oximetryContextSchema = z.object({
  protocol: z.enum(['spot_check', 'sit_to_stand']),
  plannedDurationS: z.int().min(OXIMETRY_MIN_DURATION_S).max(OXIMETRY_MAX_DURATION_S),
  /** Null on room air. */
  oxygenFlowLpm: z.number().positive().max(MAX_OXYGEN_FLOW_LPM).nullable(),
  spo2Target: z.enum(SPO2_TARGETS),
  repetitionCount: z.int().min(0).max(MAX_REPETITION_COUNT).nullable(),
  /** Why the recording is shorter than planned; null when it is complete. */
  partialReason: z.enum(['stopped', 'disconnected', 'backgrounded', 'interrupted']).nullable(),
});

const oximetrySampleSchema = z.object({
  spo2Percent: z.number().nullable(),
  heartRateBpm: z.number().nullable(),
  signalStatus: z.enum(['ok', 'poor_perfusion', 'device_flag', 'out_of_range', 'missing']),
});

/** An oximetry session keeps its samples in one trial, so that lists never load them. */
export const oximetryTrialSchema = trialFieldsSchema.extend({
  kind: z.literal('oximetry'),
  /** One sample per second. */
  oximetrySamples: z.array(oximetrySampleSchema).max(OXIMETRY_MAX_DURATION_S),
});

export type OximetryContext = z.infer<typeof oximetryContextSchema>;
export type OximetrySample = z.infer<typeof oximetrySampleSchema>;
export type OximetryTrial = z.infer<typeof oximetryTrialSchema>;
