import { DeviceConnectionError, type OximeterReading } from '@/src/lib/bluetooth/device-link';
import type { Driver } from '@/src/lib/bluetooth/driver';
import { openOximeter } from '@/src/lib/bluetooth/oximeters/open-oximeter';
import { parsePlxReading } from '@/src/lib/bluetooth/oximeters/plx-decoder';

export const PLX_SERVICE_UUID = '00001822-0000-1000-8000-00805f9b34fb';
export const CONTINUOUS_MEASUREMENT_UUID = '00002a5f-0000-1000-8000-00805f9b34fb';
const SPOT_CHECK_UUID = '00002a5e-0000-1000-8000-00805f9b34fb';

function decodeNotification(notification: DataView): OximeterReading[] {
  const reading = parsePlxReading(notification);
  return reading ? [reading] : [];
}

/** The Bluetooth SIG Pulse Oximeter Service. */
export const plxDriver: Driver<'oximeter'> = {
  id: 'plx',
  kind: 'oximeter',
  matchesAdvertisement: ({ serviceUuids }) => serviceUuids.includes(PLX_SERVICE_UUID),
  async open(client) {
    const uuids = await client.discoverCharacteristics(PLX_SERVICE_UUID);
    if (uuids.includes(SPOT_CHECK_UUID) && !uuids.includes(CONTINUOUS_MEASUREMENT_UUID)) {
      throw new DeviceConnectionError('spot_check_only');
    }
    return openOximeter(client, {
      serviceUuid: PLX_SERVICE_UUID,
      measurementUuid: CONTINUOUS_MEASUREMENT_UUID,
      createDecoder: () => decodeNotification,
    });
  },
};
