import { z } from 'zod';

import { flowTrialFieldsSchema } from '@/src/records/trial-fields';

export const slowTrialSchema = flowTrialFieldsSchema.extend({
  kind: z.literal('slow'),
  vcL: z.number(),
  /** icL and vtL are null without a stable tidal baseline. */
  icL: z.number().nullable(),
  vtL: z.number().nullable(),
  /** The expiration went beyond the end-expiratory level of tidal breathing. */
  hasPassedRestingLevel: z.boolean().default(true),
});

export type SlowTrial = z.infer<typeof slowTrialSchema>;
