import { z } from 'zod';

import { flowTrialFieldsSchema } from '@/src/records/trial-fields';

export const peakFlowTrialSchema = flowTrialFieldsSchema.extend({
  kind: z.literal('peak'),
  pefLps: z.number(),
});

export type PeakFlowTrial = z.infer<typeof peakFlowTrialSchema>;
