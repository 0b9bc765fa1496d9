import { type ConnectionByKind, DeviceConnectionError } from '@/src/lib/bluetooth/device-link';
import type { Driver } from '@/src/lib/bluetooth/driver';
import type { GattClient } from '@/src/lib/bluetooth/gatt-client';
import type { DeviceKind } from '@/src/records/device';

/** Covers service discovery and the 30 s that Bluetooth allows for the pairing dialog. */
const SETUP_TIMEOUT_MS = 40_000;

/** After a failure, the device is disconnected and no subscription remains. */
export async function openDevice<Kind extends DeviceKind>(
  driver: Driver<Kind>,
  client: GattClient,
  onConnectionLost: () => void,
): Promise<ConnectionByKind[Kind]> {
  const setupTimer = setTimeout(client.close, SETUP_TIMEOUT_MS);
  try {
    const connection = await driver.open(client);
    if (client.isClosed()) throw new DeviceConnectionError('unreachable');
    client.addCloseListener((isLost) => {
      if (isLost) onConnectionLost();
    });
    return connection;
  } catch (cause) {
    void client.close();
    if (cause instanceof DeviceConnectionError) throw cause;
    throw new DeviceConnectionError('unreachable', { cause });
  } finally {
    clearTimeout(setupTimer);
  }
}
