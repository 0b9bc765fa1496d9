import { z } from 'zod';

import {
  calendarDateSchema,
  commentSchema,
  idSchema,
  ownedRecordSchema,
} from '@/src/records/fields';

export const SYMPTOM_NAMES = ['cough', 'dyspnoea', 'wheeze'] as const;
export const SEVERITIES = [0, 1, 2, 3] as const;

const severitySchema = z.int().min(0).max(3);

export const symptomSchema = ownedRecordSchema.extend({
  patientId: idSchema,
  date: calendarDateSchema,
  cough: severitySchema,
  dyspnoea: severitySchema,
  wheeze: severitySchema,
  note: commentSchema,
});

export type Symptom = z.infer<typeof symptomSchema>;
