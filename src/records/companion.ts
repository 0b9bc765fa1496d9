import { z } from 'zod';

/** The outcome of a delivery to the companion service. `failed` is retried, `abandoned` is not. */
export const deliveryStateSchema = z.enum(['delivered', 'failed', 'abandoned']);

export type DeliveryState = z.infer<typeof deliveryStateSchema>;
