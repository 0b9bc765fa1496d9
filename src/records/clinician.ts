import { z } from 'zod';

import {
  createTextSchema,
  emailSchema,
  instantSchema,
  ownedRecordSchema,
} from '@/src/records/fields';

export const PROFESSIONS = ['doctor', 'nurse', 'technician', 'investigator'] as const;
export const LICENCE_NO_MAX_LENGTH = 40;
export const CLINIC_NAME_MAX_LENGTH = 120;

export const clinicianSchema = ownedRecordSchema.extend({
  email: emailSchema,
  profession: z.enum(PROFESSIONS),
  licenceNo: createTextSchema(LICENCE_NO_MAX_LENGTH).min(1),
  clinicName: createTextSchema(CLINIC_NAME_MAX_LENGTH).nullable(),
  /** Written only by the server; null until assignRole has run. */
  role: z.enum(['clinician', 'investigator']).nullable(),
  createdAt: instantSchema,
});

export type Clinician = z.infer<typeof clinicianSchema>;
