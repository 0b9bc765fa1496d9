import { z } from 'zod';

import { SPO2_TARGETS } from '@/src/records/patient';
import { trialFieldsSchema } from '@/src/records/trial-fields';

export const OXIMETRY_MIN_DURATION_S = 30;
export const OXIMETRY_MAX_DURATION_S = 300;
export const MAX_OXYGEN_FLOW_LPM = 60;
export const MAX_REPETITION_COUNT = 120;

export const OXIMETRY_PROTOCOLS = ['spot_check', 'sit_to_stand'] as const;
export const EXERCISE_END_REASONS = [
  'low_spo2',
  'dizziness',
  'breathlessness',
  'chest_pain',
  'fatigue',
  'other',
] as const;

const sampleIndexSchema = z.int().min(0).max(OXIMETRY_MAX_DURATION_S);

/** The rest phase ends at startS, and the recovery phase starts at endS. */
const exerciseSchema = z.object({
  startS: sampleIndexSchema,
  endS: sampleIndexSchema,
  /** Why the clinician ended the exercise early. */
  endReason: z.enum(EXERCISE_END_REASONS).nullable(),
});

export const FULL_EXERCISE: Exercise = { startS: 30, endS: 90, endReason: null };

export const oximetryContextSchema = z
  .object({
    protocol: z.enum(OXIMETRY_PROTOCOLS),
    plannedDurationS: z.int().min(OXIMETRY_MIN_DURATION_S).max(OXIMETRY_MAX_DURATION_S),
    /** Null on room air. */
    oxygenFlowLpm: z.number().positive().max(MAX_OXYGEN_FLOW_LPM).nullable(),
    spo2Target: z.enum(SPO2_TARGETS),
    /** Null for a spot check, and until the exercise starts. */
    exercise: exerciseSchema.nullable().optional(),
    repetitionCount: z.int().min(0).max(MAX_REPETITION_COUNT).nullable(),
    /** Why the recording is shorter than planned; null when it is complete. */
    partialReason: z.enum(['stopped', 'disconnected', 'backgrounded', 'interrupted']).nullable(),
  })
  .transform((context) => {
    // Release 1.0.0 had fixed phase boundaries and did not store them.
    const { exercise = context.protocol === 'sit_to_stand' ? FULL_EXERCISE : null } = context;
    return { ...context, exercise };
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

export type Exercise = z.infer<typeof exerciseSchema>;
export type ExerciseEndReason = (typeof EXERCISE_END_REASONS)[number];
export type OximetryContext = z.infer<typeof oximetryContextSchema>;
export type PartialReason = NonNullable<OximetryContext['partialReason']>;
export type OximetrySample = z.infer<typeof oximetrySampleSchema>;
export type OximetryTrial = z.infer<typeof oximetryTrialSchema>;
