import { z } from 'zod';

import type { Patient } from '@/src/records/patient';

/** The outcome of a delivery to the companion service. `failed` is retried, `abandoned` is not. */
export const deliveryStateSchema = z.enum(['delivered', 'failed', 'abandoned']);

export type DeliveryState = z.infer<typeof deliveryStateSchema>;

/** The code that links the patient's companion app. It is a random UUID, unlike patientIdNo. */
export function getLinkCode({ id, linkCode }: Patient): string {
  return linkCode ?? id;
}
