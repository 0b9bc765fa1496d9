import { z } from 'zod';

import { bdTestSchema } from '@/src/records/bd-test';
import { createTextSchema, instantSchema } from '@/src/records/fields';
import { ERROR_CODES } from '@/src/records/forced-trial';
import { patientDetailsSchema } from '@/src/records/patient';
import { MAX_TRIAL_COUNT } from '@/src/records/trial-fields';

export const MAX_CORRECTION_COUNT = 100;
export const CORRECTION_REASON_MAX_LENGTH = 200;

/**
 * details: edited on the test. patient_record: copied from the patient's corrected record.
 * recalculation: evaluated again under the current ALGORITHM_VERSION.
 */
const CORRECTION_KINDS = ['details', 'patient_record', 'move', 'review', 'recalculation'] as const;

const trialValuesSchema = z.object({
  index: z.int().min(1).max(MAX_TRIAL_COUNT),
  accepted: z.boolean().nullable(),
  errorCodes: z.array(z.enum(ERROR_CODES)).max(ERROR_CODES.length),
});

const correctedValuesSchema = z
  .object({
    ...patientDetailsSchema.shape,
    ...bdTestSchema.pick({ drug: true, doseMcg: true, waitMin: true, dosedAt: true }).shape,
    trials: z.array(trialValuesSchema).max(MAX_TRIAL_COUNT),
    isPlateauWaived: z.boolean(),
    fev1L: z.number().nullable(),
    fvcL: z.number().nullable(),
    pefLps: z.number().nullable(),
    vcL: z.number().nullable(),
    icL: z.number().nullable(),
    fev1Grade: z.string().length(1).nullable(),
    fvcGrade: z.string().length(1).nullable(),
    interpretation: z.string().max(64).nullable(),
    verdict: bdTestSchema.shape.verdict,
    algorithmVersion: z.int().positive(),
  })
  .partial();

const currentCorrectionSchema = z.object({
  correctedAt: instantSchema,
  kind: z.enum(CORRECTION_KINDS),
  /** The clinician's text. Null when kind is the whole reason. */
  reason: createTextSchema(CORRECTION_REASON_MAX_LENGTH).min(1).nullable(),
  /** before and after hold only the values that changed. */
  before: correctedValuesSchema,
  after: correctedValuesSchema,
});

export type Correction = z.infer<typeof currentCorrectionSchema>;
export type CorrectedValues = Correction['before'];

/** Release 1.0.0 stored every previous detail, or null for a move, and no new value. */
const legacyCorrectionSchema = z
  .object({ correctedAt: instantSchema, previousDemographics: patientDetailsSchema.nullable() })
  .transform(({ correctedAt, previousDemographics }): Correction => ({
    correctedAt,
    kind: previousDemographics ? 'details' : 'move',
    reason: null,
    before: previousDemographics ?? {},
    after: {},
  }));

/** One entry of a session's history. */
export const correctionSchema = z.union([currentCorrectionSchema, legacyCorrectionSchema]);
