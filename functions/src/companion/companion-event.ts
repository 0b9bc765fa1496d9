import { z } from 'zod';

import { idSchema, instantSchema } from '@/src/records/fields';
import { messageSchema } from '@/src/records/message';
import { sessionSchema } from '@/src/records/session';
import {
  FLOW_SAMPLE_RATE_HZ,
  flowTrialFieldsSchema,
  MAX_TRIAL_COUNT,
} from '@/src/records/trial-fields';

/** Any RFC 3339 time, converted to the stored format. */
const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString())
  .pipe(instantSchema);

const eventFieldsSchema = z.object({
  eventId: idSchema,
  /** The patient's link code. */
  patientId: idSchema,
});

const homeTestEventSchema = eventFieldsSchema.extend({
  type: z.literal('home_test'),
  startedAt: timestampSchema,
  deviceSerial: sessionSchema.shape.deviceSerial.default(null),
  sampleRateHz: z.literal(FLOW_SAMPLE_RATE_HZ).optional(),
  trials: z
    .array(flowTrialFieldsSchema.pick({ flowSamples: true }))
    .min(1)
    .max(MAX_TRIAL_COUNT),
});

export const companionEventSchema = z.discriminatedUnion('type', [
  eventFieldsSchema.extend({ type: z.literal('link') }),
  eventFieldsSchema.extend({
    type: z.literal('message'),
    text: z.string().trim().pipe(messageSchema.shape.text),
    writtenAt: timestampSchema,
  }),
  homeTestEventSchema,
]);

export type CompanionEvent = z.output<typeof companionEventSchema>;
export type HomeTestEvent = z.output<typeof homeTestEventSchema>;
