import { z } from 'zod';

import { patientSchema } from '@/src/records/patient';

export const CONTRAINDICATIONS = [
  'recent_heart_attack',
  'recent_eye_sinus_ear_surgery',
  'recent_brain_chest_abdominal_surgery',
  'unstable_cardiovascular_disease',
  'aneurysm',
  'pneumothorax',
  'haemoptysis',
  'respiratory_infection',
  'late_pregnancy',
] as const;
export const BRONCHODILATOR_CLASSES = ['saba', 'sama', 'laba', 'ultra_laba', 'lama'] as const;
export const TEST_PURPOSES = ['diagnostic', 'usual_treatment'] as const;
export const MAX_HOURS_SINCE_DOSE = 999;

const medicationSchema = z.object({
  drugClass: z.enum(BRONCHODILATOR_CLASSES),
  hoursSinceDose: z.number().min(0).max(MAX_HOURS_SINCE_DOSE).nullable(),
});

const currentCheckSchema = z.object({
  isHeightCurrent: z.boolean(),
  /** The patient's height before this check measured it. Moving the session restores it. */
  replacedHeight: patientSchema.pick({ heightCm: true, heightConfirmedOn: true }).nullable(),
  contraindications: z.array(z.enum(CONTRAINDICATIONS)).max(CONTRAINDICATIONS.length).nullable(),
  purpose: z.enum(TEST_PURPOSES).nullable(),
  medications: z.array(medicationSchema).max(BRONCHODILATOR_CLASSES.length).nullable(),
});

export type PreTestCheck = z.infer<typeof currentCheckSchema>;
export type Medication = z.infer<typeof medicationSchema>;
export type BronchodilatorClass = Medication['drugClass'];

/** Release 1.0.0 stored at most one class, and no purpose. */
const legacyCheckSchema = currentCheckSchema
  .pick({ isHeightCurrent: true, contraindications: true })
  .extend({
    lastBronchodilator: z.enum(['none', ...BRONCHODILATOR_CLASSES]).nullable(),
    hoursSinceBronchodilator: medicationSchema.shape.hoursSinceDose,
  })
  .transform(
    ({
      lastBronchodilator: drugClass,
      hoursSinceBronchodilator: hoursSinceDose,
      ...answers
    }): PreTestCheck => ({
      ...answers,
      replacedHeight: null,
      purpose: null,
      medications: drugClass && (drugClass === 'none' ? [] : [{ drugClass, hoursSinceDose }]),
    }),
  );

/** The check never blocks a test, so null records a question that was left unanswered. */
export const preTestCheckSchema = z.union([currentCheckSchema, legacyCheckSchema]);
