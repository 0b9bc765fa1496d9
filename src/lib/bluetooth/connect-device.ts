import type { BleManager } from 'react-native-ble-plx';

import { type ConnectionByKind, DeviceConnectionError } from '@/src/lib/bluetooth/device-link';
import { type GattClient, openGattClient } from '@/src/lib/bluetooth/gatt-client';
import { openOximeter } from '@/src/lib/bluetooth/oximeter-driver';
import { OXIMETER_SERVICE_UUID } from '@/src/lib/bluetooth/oximeter-profile';
import { openSpirometer } from '@/src/lib/bluetooth/spirometer-driver';
import { SPIROMETER_SERVICE_UUID } from '@/src/lib/bluetooth/spirometer-profile';
import type { DeviceKind } from '@/src/records/device';

/** Covers service discovery and the 30 s that Bluetooth allows for the pairing dialog. */
const SETUP_TIMEOUT_MS = 40_000;

type Driver<Kind extends DeviceKind> = {
  advertisedServiceUuid: string;
  open: (client: GattClient) => Promise<ConnectionByKind[Kind]>;
};

export const DRIVERS: { [Kind in DeviceKind]: Driver<Kind> } = {
  spirometer: { advertisedServiceUuid: SPIROMETER_SERVICE_UUID, open: openSpirometer },
  oximeter: { advertisedServiceUuid: OXIMETER_SERVICE_UUID, open: openOximeter },
};

function rejectOnClose(client: GattClient): Promise<never> {
  return new Promise((_, reject) => {
    client.addCloseListener(() => reject(new DeviceConnectionError('unreachable')));
  });
}

function throwConnectionError(cause: unknown): never {
  if (cause instanceof DeviceConnectionError) throw cause;
  throw new DeviceConnectionError('unreachable', { cause });
}

/** After a failure, the device is disconnected and no subscription remains. */
export async function connectDevice<Kind extends DeviceKind>(
  manager: BleManager,
  kind: Kind,
  deviceId: string,
  onConnectionLost: () => void,
): Promise<ConnectionByKind[Kind]> {
  const client = await openGattClient(manager, deviceId).catch(throwConnectionError);
  const setupTimer = setTimeout(client.close, SETUP_TIMEOUT_MS);
  try {
    const connection = await Promise.race([rejectOnClose(client), DRIVERS[kind].open(client)]);
    client.addCloseListener((isLost) => {
      if (isLost) onConnectionLost();
    });
    return connection;
  } catch (error) {
    void client.close();
    return throwConnectionError(error);
  } finally {
    clearTimeout(setupTimer);
  }
}
