import { readIdentity, readLevels } from '@/src/lib/bluetooth/device-information';
import { DeviceConnectionError, type SpirometerConnection } from '@/src/lib/bluetooth/device-link';
import type { Driver } from '@/src/lib/bluetooth/driver';
import { openFlowChannel } from '@/src/lib/bluetooth/flow-stream';
import type { GattClient } from '@/src/lib/bluetooth/gatt-client';
import {
  CONFIGURATION_UUID,
  CONTROL_POINT_UUID,
  FLOW_UUID,
  parseConfiguration,
  SPIROMETER_SERVICE_UUID,
} from '@/src/lib/bluetooth/spirometer-profile';

const REQUIRED_UUIDS = [FLOW_UUID, CONFIGURATION_UUID, CONTROL_POINT_UUID];

async function openSpirometer(client: GattClient): Promise<SpirometerConnection> {
  const uuids = await client.discoverCharacteristics(SPIROMETER_SERVICE_UUID);
  if (!REQUIRED_UUIDS.every((uuid) => uuids.includes(uuid))) {
    throw new DeviceConnectionError('unsupported_profile');
  }

  // This is the first read that needs encryption, so it makes the system pair with the device.
  const configuration = await client
    .read(SPIROMETER_SERVICE_UUID, CONFIGURATION_UUID)
    .catch((cause: unknown) => {
      throw new DeviceConnectionError('pairing_failed', { cause });
    });
  const calibration = parseConfiguration(configuration);
  const startFlowStream = openFlowChannel(client);

  return {
    device: { kind: 'spirometer', ...(await readIdentity(client)), ...calibration },
    readLevels: () => readLevels(client),
    disconnect: client.close,
    startFlowStream,
  };
}

/** Firmware that implements the Spirolume flow profile. */
export const spirolumeDriver: Driver<'spirometer'> = {
  id: 'spirolume',
  kind: 'spirometer',
  matchesAdvertisement: ({ serviceUuids }) => serviceUuids.includes(SPIROMETER_SERVICE_UUID),
  open: openSpirometer,
};
