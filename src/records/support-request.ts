import { z } from 'zod';

import { createTextSchema, instantSchema, ownedRecordSchema } from '@/src/records/fields';

export const SUPPORT_SUBJECT_MAX_LENGTH = 120;
export const SUPPORT_MESSAGE_MAX_LENGTH = 4000;
export const ERROR_LOG_MAX_LENGTH = 16_000;
export const SUPPORT_DAILY_LIMIT = 10;

export const supportRequestSchema = ownedRecordSchema.extend({
  subject: createTextSchema(SUPPORT_SUBJECT_MAX_LENGTH).min(1),
  message: createTextSchema(SUPPORT_MESSAGE_MAX_LENGTH).min(1),
  errorLog: z.string().max(ERROR_LOG_MAX_LENGTH).nullable().default(null),
  appVersion: z.string().min(1).max(20),
  createdAt: instantSchema,
  /** Only the server writes `sent`, `refused` (malformed, or over the daily limit) and sentAt. */
  sendState: z.enum(['queued', 'sent', 'refused']),
  sentAt: instantSchema.nullable(),
});

export type SupportRequest = z.infer<typeof supportRequestSchema>;
