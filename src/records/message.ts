import { z } from 'zod';

import { deliveryStateSchema } from '@/src/records/companion';
import { createTextSchema, idSchema, instantSchema, ownedRecordSchema } from '@/src/records/fields';

export const MESSAGE_MAX_LENGTH = 2000;

export const messageSchema = ownedRecordSchema.extend({
  patientId: idSchema,
  /** Only the server creates a patient's message. */
  sender: z.enum(['clinician', 'patient']),
  text: createTextSchema(MESSAGE_MAX_LENGTH).min(1),
  /** Orders the thread. The server's time of receipt; the phone's time until the upload. */
  sentAt: instantSchema,
  /** Written only by the server, on receipt: the time of writing by the sender's clock. */
  writtenAt: instantSchema.optional(),
  /** Null on a clinician's message, and on a patient's message that 1.0.0 stored. */
  isRead: z.boolean().nullable().default(null),
  /** Written only by the server, on a clinician's message. */
  deliveryState: deliveryStateSchema.nullable().default(null),
});

export type Message = z.infer<typeof messageSchema>;
