import { z } from 'zod';

import { applyExpiry } from '@/src/clinical/bronchodilator/wait';
import { bdTestSchema } from '@/src/records/bd-test';
import { forcedTrialSchema } from '@/src/records/forced-trial';
import { patientSchema } from '@/src/records/patient';
import { resultSchema } from '@/src/records/result';
import { sessionSchema } from '@/src/records/session';
import { slowTrialSchema } from '@/src/records/slow-trial';

const exportedPatientSchema = patientSchema.pick({ patientIdNo: true, studyCode: true });

/** The fields of a forced, slow or peak flow trial, without the samples. */
const exportedTrialSchema = z
  .object({ ...forcedTrialSchema.shape, ...slowTrialSchema.shape })
  .omit({ kind: true, flowSamples: true, volumeSamples: true })
  .partial()
  .required({ index: true });

/** The export reads no other field of a patient or a trial. */
export const EXPORTED_PATIENT_FIELDS = Object.keys(exportedPatientSchema.shape);
export const EXPORTED_TRIAL_FIELDS = Object.keys(exportedTrialSchema.shape);

export const exportedSessionSchema = z.object({
  session: sessionSchema,
  patient: exportedPatientSchema,
  results: z.array(resultSchema),
  trials: z
    .array(exportedTrialSchema)
    .transform((trials) => trials.sort((left, right) => left.index - right.index)),
  bdTest: bdTestSchema.transform((bdTest) => applyExpiry(bdTest, new Date())).nullable(),
  /** FEV1 and FVC of the pre session. Empty unless session is a post session. */
  preResults: z.array(resultSchema),
});

export type ExportedTrial = z.infer<typeof exportedTrialSchema>;
export type ExportedSession = z.infer<typeof exportedSessionSchema>;
