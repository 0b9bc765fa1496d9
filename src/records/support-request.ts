import { z } from 'zod';

import { instantSchema, ownedRecordSchema } from '@/src/records/fields';

export const SUPPORT_SUBJECT_MAX_LENGTH = 120;
export const SUPPORT_MESSAGE_MAX_LENGTH = 4000;

export const supportRequestSchema = ownedRecordSchema.extend({
  subject: z.string().min(1).max(SUPPORT_SUBJECT_MAX_LENGTH),
  message: z.string().min(1).max(SUPPORT_MESSAGE_MAX_LENGTH),
  appVersion: z.string().max(20),
  createdAt: instantSchema,
  /** Written only by the server. */
  sentAt: instantSchema.nullable(),
});

export type SupportRequest = z.infer<typeof supportRequestSchema>;
