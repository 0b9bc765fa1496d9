import { z } from 'zod';

import { deliveryStateSchema, type DeliveryState } from '@/src/records/companion';
import { createTextSchema, idSchema, instantSchema, ownedRecordSchema } from '@/src/records/fields';

export const REMINDER_KINDS = ['test', 'medication', 'custom'] as const;
export const REMINDER_MESSAGE_MAX_LENGTH = 200;

export const reminderSchema = ownedRecordSchema.extend({
  patientId: idSchema,
  kind: z.enum(REMINDER_KINDS),
  /** HH:mm in timeZone. */
  timeLocal: z.iso.time({ precision: -1 }),
  /** An IANA time zone name. */
  timeZone: z.string().min(1).max(64),
  /** Day 0 is Sunday. */
  days: z.array(z.int().min(0).max(6)).min(1).max(7),
  message: createTextSchema(REMINDER_MESSAGE_MAX_LENGTH).min(1),
  active: z.boolean(),
  updatedAt: instantSchema,
  /** Written only by the server: the outcome of delivering the revision deliveryUpdatedAt. */
  deliveryState: deliveryStateSchema.nullable(),
  /** Written only by the server. Delivery is pending while this differs from updatedAt. */
  deliveryUpdatedAt: instantSchema.nullable(),
});

export type Reminder = z.infer<typeof reminderSchema>;

/** The outcome of delivering the reminder's current revision. */
export function getDeliveryStatus(reminder: Reminder): DeliveryState | 'pending' {
  if (reminder.deliveryUpdatedAt !== reminder.updatedAt) return 'pending';
  return reminder.deliveryState ?? 'pending';
}
