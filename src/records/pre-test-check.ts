import { z } from 'zod';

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

/** The check never blocks a test, so null records a question that was left unanswered. */
export const preTestCheckSchema = z.object({
  isHeightCurrent: z.boolean(),
  contraindications: z.array(z.enum(CONTRAINDICATIONS)).max(CONTRAINDICATIONS.length).nullable(),
  lastBronchodilator: z.enum(['none', ...BRONCHODILATOR_CLASSES]).nullable(),
  hoursSinceBronchodilator: z.number().min(0).max(999).nullable(),
});

export type PreTestCheck = z.infer<typeof preTestCheckSchema>;
