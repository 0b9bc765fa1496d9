import { z } from 'zod';

import type { Preference } from '@/src/lib/database/preferences';
import { DEVICE_KINDS, type DeviceKind } from '@/src/records/device';

const deviceReferenceSchema = z.object({ id: z.string(), name: z.string().nullable() });

export type DeviceReference = z.infer<typeof deviceReferenceSchema>;

/** Never synchronised, because an iOS device id is valid on one phone only. */
export const rememberedDevicesPreference: Preference<Record<DeviceKind, DeviceReference | null>> = {
  key: 'rememberedDevices',
  schema: z.record(z.enum(DEVICE_KINDS), deviceReferenceSchema.nullable()),
  defaultValue: { spirometer: null, oximeter: null },
};
