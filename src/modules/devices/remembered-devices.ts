import { z } from 'zod';

import type { DeviceReference } from '@/src/lib/bluetooth/device-link';
import type { Preference } from '@/src/lib/database/preferences';
import type { DeviceKind } from '@/src/records/device';

/** Release 1.0.0 had one driver for each kind, and stored no driverId. */
function createReferenceSchema(defaultDriverId: string): z.ZodType<DeviceReference | null> {
  const driverId = z.string().default(defaultDriverId);
  return z.object({ id: z.string(), name: z.string().nullable(), driverId }).nullable();
}

/** Never synchronised, because an iOS device id is valid on one phone only. */
export const rememberedDevicesPreference: Preference<Record<DeviceKind, DeviceReference | null>> = {
  key: 'rememberedDevices',
  schema: z.object({
    spirometer: createReferenceSchema('spirolume'),
    oximeter: createReferenceSchema('plx'),
  }),
  defaultValue: { spirometer: null, oximeter: null },
};
