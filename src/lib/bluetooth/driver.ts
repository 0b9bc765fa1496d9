import type { ConnectionByKind } from '@/src/lib/bluetooth/device-link';
import type { GattClient } from '@/src/lib/bluetooth/gatt-client';
import type { DeviceKind } from '@/src/records/device';

/** name is empty when the device advertises none. The UUIDs are 128-bit and lower case. */
export type Advertisement = { name: string; serviceUuids: string[] };

export type Driver<Kind extends DeviceKind> = {
  /** A paired device is stored with this id, so it must never change. */
  id: string;
  kind: Kind;
  matchesAdvertisement: (advertisement: Advertisement) => boolean;
  /** Rejects with DeviceConnectionError when the device cannot be used. */
  open: (client: GattClient) => Promise<ConnectionByKind[Kind]>;
};
