import { readIdentity, readLevels } from '@/src/lib/bluetooth/device-information';
import {
  DeviceConnectionError,
  type OximeterConnection,
  type OximetryListener,
} from '@/src/lib/bluetooth/device-link';
import type { GattClient } from '@/src/lib/bluetooth/gatt-client';
import {
  CONTINUOUS_MEASUREMENT_UUID,
  OXIMETER_SERVICE_UUID,
  parseOximeterReading,
  SPOT_CHECK_UUID,
} from '@/src/lib/bluetooth/oximeter-profile';

export async function openOximeter(client: GattClient): Promise<OximeterConnection> {
  const uuids = await client.discoverCharacteristics(OXIMETER_SERVICE_UUID);
  if (!uuids.includes(CONTINUOUS_MEASUREMENT_UUID)) {
    const isSpotCheckOnly = uuids.includes(SPOT_CHECK_UUID);
    throw new DeviceConnectionError(isSpotCheckOnly ? 'spot_check_only' : 'unsupported_profile');
  }
  const identity = await readIdentity(client);
  const listeners = new Set<OximetryListener>();

  function reportDisconnect(): void {
    listeners.forEach((listener) => listener.onDisconnect());
    listeners.clear();
  }

  client.addCloseListener(reportDisconnect);
  client.monitor(OXIMETER_SERVICE_UUID, CONTINUOUS_MEASUREMENT_UUID, (packet) => {
    // A truncated packet is dropped, so the recording counts that second as missing.
    const reading = parseOximeterReading(packet);
    if (reading) listeners.forEach((listener) => listener.onReading(reading));
  });

  return {
    device: { kind: 'oximeter', ...identity, lastCalibration: null, serviceIntervalDays: null },
    readLevels: () => readLevels(client),
    disconnect: client.close,
    startOximetryStream(listener) {
      listeners.add(listener);
      if (client.isClosed()) queueMicrotask(reportDisconnect);
      return () => void listeners.delete(listener);
    },
  };
}
