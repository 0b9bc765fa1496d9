import type { Driver } from '@/src/lib/bluetooth/driver';
import { createNoninDecoder } from '@/src/lib/bluetooth/oximeters/nonin-decoder';
import { openOximeter } from '@/src/lib/bluetooth/oximeters/open-oximeter';
import {
  CONTINUOUS_MEASUREMENT_UUID,
  PLX_SERVICE_UUID,
  plxDriver,
} from '@/src/lib/bluetooth/oximeters/plx-driver';

const SERVICE_UUID = '46a970e0-0d5f-11e2-8b5e-0002a5d5c51b';
const MEASUREMENT_UUID = '0aad7ea0-0d60-11e2-8e3c-0002a5d5c51b';
const NAME_PATTERN = /^Nonin(3230|3150)_/;

/** Nonin 3230 and 3150 BLE. It never writes: the control point can erase a 3150's memory. */
export const noninDriver: Driver<'oximeter'> = {
  id: 'nonin',
  kind: 'oximeter',
  matchesAdvertisement: ({ name, serviceUuids }) =>
    serviceUuids.includes(SERVICE_UUID) || NAME_PATTERN.test(name),
  async open(client) {
    const standardUuids = await client.discoverCharacteristics(PLX_SERVICE_UUID);
    if (standardUuids.includes(CONTINUOUS_MEASUREMENT_UUID)) return plxDriver.open(client);
    return openOximeter(client, {
      serviceUuid: SERVICE_UUID,
      measurementUuid: MEASUREMENT_UUID,
      createDecoder: createNoninDecoder,
    });
  },
};
