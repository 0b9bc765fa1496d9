import { z } from 'zod';

import {
  calendarDateSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  ownedRecordSchema,
} from '@/src/records/fields';

export const SEXES = ['M', 'F'] as const;
export const ETHNICITIES = [
  'caucasian',
  'african_american',
  'ne_asian',
  'se_asian',
  'other',
] as const;
export const DIAGNOSES = [
  'asthma',
  'copd',
  'cystic_fibrosis',
  'ipf',
  'other_ild',
  'bronchiectasis',
  'neuromuscular',
  'other',
] as const;
export const SPO2_TARGETS = ['94-98', '88-92'] as const;

export const HEIGHT_MIN_CM = 50;
export const HEIGHT_MAX_CM = 250;
export const WEIGHT_MIN_KG = 5;
export const WEIGHT_MAX_KG = 400;
export const NAME_MAX_LENGTH = 80;
export const PATIENT_ID_NO_MAX_LENGTH = 40;
export const STUDY_CODE_MAX_LENGTH = 30;

export const patientSchema = ownedRecordSchema.extend({
  patientIdNo: createTextSchema(PATIENT_ID_NO_MAX_LENGTH).min(1),
  firstName: createTextSchema(NAME_MAX_LENGTH).min(1),
  lastName: createTextSchema(NAME_MAX_LENGTH).min(1),
  sex: z.enum(SEXES),
  dob: calendarDateSchema,
  heightCm: z.number().min(HEIGHT_MIN_CM).max(HEIGHT_MAX_CM),
  /** The date on which heightCm was last entered or confirmed. */
  heightConfirmedOn: calendarDateSchema,
  weightKg: z.number().min(WEIGHT_MIN_KG).max(WEIGHT_MAX_KG).nullable(),
  ethnicity: z.enum(ETHNICITIES),
  diagnoses: z.array(z.enum(DIAGNOSES)).max(DIAGNOSES.length),
  studyCode: createTextSchema(STUDY_CODE_MAX_LENGTH).min(1).nullable(),
  email: emailSchema.nullable(),
  spo2Target: z.enum(SPO2_TARGETS),
  /** Written only by the server. */
  companionLinked: z.boolean(),
  /** Written only by the server. Null until the first Unlink: the link code is then id. */
  linkCode: idSchema.nullable().default(null),
  updatedAt: instantSchema,
});

/** The fields that a session copies from its patient. */
export const patientDetailsSchema = patientSchema.pick({
  sex: true,
  dob: true,
  heightCm: true,
  weightKg: true,
  ethnicity: true,
});

export type Patient = z.infer<typeof patientSchema>;
export type PatientDetails = z.infer<typeof patientDetailsSchema>;
export type Ethnicity = Patient['ethnicity'];
export type Spo2Target = Patient['spo2Target'];
