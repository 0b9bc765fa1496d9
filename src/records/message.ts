import { z } from 'zod';

import { idSchema, instantSchema, ownedRecordSchema } from '@/src/records/fields';

export const MESSAGE_MAX_LENGTH = 2000;

export const messageSchema = ownedRecordSchema.extend({
  patientId: idSchema,
  /** Only the server writes a patient's message. */
  sender: z.enum(['clinician', 'patient']),
  text: z.string().min(1).max(MESSAGE_MAX_LENGTH),
  sentAt: instantSchema,
});

export type Message = z.infer<typeof messageSchema>;
