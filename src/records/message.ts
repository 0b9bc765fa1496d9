import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema, ownedRecordSchema } from '@/src/records/fields';

export const MESSAGE_MAX_LENGTH = 2000;

export const messageSchema = ownedRecordSchema.extend({
  patientId: idSchema,
  /** Only the server writes a patient's message. */
  sender: z.enum(['clinician', 'patient']),
  text: createTextSchema(MESSAGE_MAX_LENGTH).min(1),
  /** Orders the thread. For a patient's message, the time at which the server received it. */
  sentAt: instantSchema,
  /** Only on a patient's message: the time of writing by the clock of the patient's phone. */
  writtenAt: instantSchema.optional(),
});

export type Message = z.infer<typeof messageSchema>;
