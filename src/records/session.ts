import { z } from 'zod';

import { priorDoseSchema } from '@/src/records/bd-test';
import { CALIBRATION_STATES } from '@/src/records/calibration-check';
import { correctionSchema, MAX_CORRECTION_COUNT } from '@/src/records/correction';
import { DEVICE_TEXT_MAX_LENGTH } from '@/src/records/device';
import {
  calendarDateSchema,
  commentSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  ownedRecordSchema,
} from '@/src/records/fields';
import { oximetryContextSchema } from '@/src/records/oximetry';
import { patientDetailsSchema } from '@/src/records/patient';
import { preTestCheckSchema } from '@/src/records/pre-test-check';

/** From best to worst. */
export const GRADES = ['A', 'B', 'C', 'D', 'E', 'U', 'F'] as const;
export const LOCATIONS = ['office', 'bedside', 'home'] as const;
export const REF_SETS = ['GLI', 'GLI_GLOBAL', 'ERS'] as const;

const gradeSchema = z.enum(GRADES).nullable();

const demographicsSchema = patientDetailsSchema.extend({ ageYears: z.number().min(0).max(130) });

/** The values that lists and trends show, so that they read neither results nor samples. */
const summarySchema = z.object({
  fev1L: z.number().nullable(),
  fev1PctPred: z.number().nullable(),
  fev1Z: z.number().nullable(),
  fvcL: z.number().nullable(),
  pefLps: z.number().nullable(),
  vcL: z.number().nullable(),
  spo2MinPercent: z.number().nullable(),
  spo2MeanPercent: z.number().nullable(),
  hasSpo2BelowRange: z.boolean(),
  /** The time below the low-reading limit; null without a low reading. */
  spo2LowDurationS: z.number().nullable().default(null),
  spo2BaselinePercent: z.number().nullable().default(null),
  spo2NadirPercent: z.number().nullable().default(null),
  restingHeartRateBpm: z.number().nullable().default(null),
});

export const sessionSchema = ownedRecordSchema.extend({
  patientId: idSchema,
  type: z.enum(['forced', 'slow', 'bd_pre', 'bd_post', 'peak', 'oximetry']),
  /** The id of the bronchodilator test that a bd_pre or bd_post session belongs to. */
  bdPairId: idSchema.nullable(),
  location: z.enum(LOCATIONS),
  /** False for a home test uploaded by the patient's companion app. */
  isSupervised: z.boolean(),
  deviceSerial: createTextSchema(DEVICE_TEXT_MAX_LENGTH).nullable(),
  deviceLastCalibration: calendarDateSchema.nullable(),
  /** Null for oximetry, a home test and a session of release 1.0.0. */
  calibrationState: z.enum(CALIBRATION_STATES).nullable().default(null),
  status: z.enum(['in_progress', 'completed', 'abandoned']),
  /** A copy taken at the start, so that editing the patient never changes a result. */
  demographics: demographicsSchema,
  preTestCheck: preTestCheckSchema.nullable(),
  priorDose: priorDoseSchema.nullable().default(null),
  oximetryContext: oximetryContextSchema.nullable(),
  /** The clinician confirmed "Patient cannot hold a plateau". */
  isPlateauWaived: z.boolean(),
  grade: gradeSchema,
  fev1Grade: gradeSchema,
  fvcGrade: gradeSchema,
  /** The set that was selected in Settings. */
  refSet: z.enum(REF_SETS),
  /** The set that was applied, after any fallback; null until the session is evaluated. */
  equationSet: z.enum(['gli_2012', 'gli_global_2022', 'gli_2021_volumes', 'ecsc_1993']).nullable(),
  algorithmVersion: z.int().positive(),
  summary: summarySchema,
  /** A pattern code, which the user interface translates. */
  interpretation: z.string().max(64).nullable(),
  comment: commentSchema,
  corrections: z.array(correctionSchema).max(MAX_CORRECTION_COUNT),
  startedAt: instantSchema,
  updatedAt: instantSchema,
});

export type Session = z.infer<typeof sessionSchema>;
export type SessionType = Session['type'];
export type SessionSummaryValues = Session['summary'];
export type Demographics = Session['demographics'];
export type Grade = (typeof GRADES)[number];
export type TestLocation = Session['location'];
export type RefSet = Session['refSet'];
export type EquationSet = NonNullable<Session['equationSet']>;

export const EMPTY_SUMMARY: SessionSummaryValues = {
  fev1L: null,
  fev1PctPred: null,
  fev1Z: null,
  fvcL: null,
  pefLps: null,
  vcL: null,
  spo2MinPercent: null,
  spo2MeanPercent: null,
  hasSpo2BelowRange: false,
  spo2LowDurationS: null,
  spo2BaselinePercent: null,
  spo2NadirPercent: null,
  restingHeartRateBpm: null,
};
