import { z } from 'zod';

import {
  createTextSchema,
  emailSchema,
  instantSchema,
  ownedRecordSchema,
} from '@/src/records/fields';
import { REF_SETS } from '@/src/records/session';

export const PROFESSIONS = ['doctor', 'nurse', 'technician', 'investigator'] as const;
export const LICENCE_NO_MAX_LENGTH = 40;
export const CLINIC_NAME_MAX_LENGTH = 120;
export const CLINICIAN_NAME_MAX_LENGTH = 80;
export const DEFAULT_REF_SET = 'GLI';

/** Holds an incompressible PNG of the largest logo size, 480 x 144 pixels, in base64. */
const LOGO_URI_MAX_LENGTH = 400_000;

export const clinicianSchema = ownedRecordSchema.extend({
  email: emailSchema,
  profession: z.enum(PROFESSIONS),
  licenceNo: createTextSchema(LICENCE_NO_MAX_LENGTH).min(1),
  clinicName: createTextSchema(CLINIC_NAME_MAX_LENGTH).nullable(),
  clinicianName: createTextSchema(CLINICIAN_NAME_MAX_LENGTH).nullable().default(null),
  /** A data URI, because the iOS print view cannot load a local file. */
  logoUri: z
    .string()
    .max(LOGO_URI_MAX_LENGTH)
    .startsWith('data:image/png;base64,')
    .nullable()
    .default(null),
  /** The reference set of new sessions, home tests and trends, on every device. */
  refSet: z.enum(REF_SETS).default(DEFAULT_REF_SET),
  /** Written only by the server; null until assignRole has run. */
  role: z.enum(['clinician', 'investigator']).nullable(),
  createdAt: instantSchema,
});

export type Clinician = z.infer<typeof clinicianSchema>;
