import { z } from 'zod';

import { forcedTrialSchema } from '@/src/records/forced-trial';
import { oximetryTrialSchema } from '@/src/records/oximetry';
import { peakFlowTrialSchema } from '@/src/records/peak-flow-trial';
import { slowTrialSchema } from '@/src/records/slow-trial';

export const trialSchema = z.discriminatedUnion('kind', [
  forcedTrialSchema,
  slowTrialSchema,
  peakFlowTrialSchema,
  oximetryTrialSchema,
]);

export type Trial = z.infer<typeof trialSchema>;
type TrialOfKind<Kind extends Trial['kind']> = Extract<Trial, { kind: Kind }>;

export function filterTrialsByKind<Kind extends Trial['kind']>(
  trials: readonly Trial[],
  kind: Kind,
): TrialOfKind<Kind>[] {
  return trials.filter((trial): trial is TrialOfKind<Kind> => trial.kind === kind);
}
