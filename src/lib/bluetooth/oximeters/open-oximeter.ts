import { readIdentity, readLevels } from '@/src/lib/bluetooth/device-information';
import {
  DeviceConnectionError,
  type OximeterConnection,
  type OximeterReading,
  type OximetryListener,
} from '@/src/lib/bluetooth/device-link';
import type { GattClient } from '@/src/lib/bluetooth/gatt-client';

/** Returns the readings that notification completes. It must not throw. */
export type OximeterDecoder = (notification: DataView) => OximeterReading[];

type OximeterProtocol = {
  serviceUuid: string;
  measurementUuid: string;
  /** onBatteryState is for a device without the Battery service. */
  createDecoder: (onBatteryState: (isLow: boolean) => void) => OximeterDecoder;
};

export async function openOximeter(
  client: GattClient,
  { serviceUuid, measurementUuid, createDecoder }: OximeterProtocol,
): Promise<OximeterConnection> {
  const uuids = await client.discoverCharacteristics(serviceUuid);
  if (!uuids.includes(measurementUuid)) throw new DeviceConnectionError('unsupported_profile');

  const listeners = new Set<OximetryListener>();
  let isBatteryLow: boolean | undefined;
  const decodeNotification = createDecoder((isLow) => (isBatteryLow = isLow));

  function reportDisconnect(): void {
    listeners.forEach((listener) => listener.onDisconnect());
    listeners.clear();
  }

  // The library never reports that a subscription succeeded, so the first reading is the evidence.
  // Subscribing can open the system pairing dialog, and cancelling that closes the client as lost.
  await new Promise<void>((resolve, reject) => {
    client.addCloseListener((isLost) => {
      reject(new DeviceConnectionError(isLost ? 'pairing_failed' : 'no_readings'));
      reportDisconnect();
    });
    client.monitor(serviceUuid, measurementUuid, (notification) => {
      // The readings of one notification share a timestamp, so the last one replaces the others.
      const reading = decodeNotification(notification).at(-1);
      if (!reading) return;
      resolve();
      listeners.forEach((listener) => listener.onReading(reading));
    });
  });
  const identity = await readIdentity(client);

  return {
    device: { kind: 'oximeter', ...identity, lastCalibration: null, serviceIntervalDays: null },
    readLevels: async () => ({ ...(await readLevels(client)), isBatteryLow }),
    disconnect: client.close,
    startOximetryStream(listener) {
      listeners.add(listener);
      if (client.isClosed()) queueMicrotask(reportDisconnect);
      return () => void listeners.delete(listener);
    },
  };
}
