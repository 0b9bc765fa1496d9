import { findAdvertisedDriver, findDriver } from '@/src/lib/bluetooth/drivers';
import { createGattClient } from '@/src/lib/bluetooth/gatt-client';
import { openDevice } from '@/src/lib/bluetooth/open-device';
import type { DeviceKind } from '@/src/records/device';
import type { createFakeBleManager } from '@/test/fakes/device/fake-ble-manager';
import type { FakePeripheral } from '@/test/fakes/device/fake-peripherals';

/** Opens peripheral with its production driver. Unlike the link, it needs no React Native. */
export async function connectPeripheral<Kind extends DeviceKind>(
  { manager }: ReturnType<typeof createFakeBleManager>,
  kind: Kind,
  { id, name, advertisedUuids }: FakePeripheral,
  onConnectionLost = () => {},
) {
  const driverId = findAdvertisedDriver({ name, serviceUuids: advertisedUuids ?? [] })!.id;
  await manager.connectToDevice(id, { timeout: 10_000 });
  const client = createGattClient(manager, { id, name, driverId });
  return openDevice(findDriver(kind, driverId)!, client, onConnectionLost);
}
