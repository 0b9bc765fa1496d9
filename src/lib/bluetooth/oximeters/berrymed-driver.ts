import type { Driver } from '@/src/lib/bluetooth/driver';
import { createBerryMedDecoder } from '@/src/lib/bluetooth/oximeters/berrymed-decoder';
import { openOximeter } from '@/src/lib/bluetooth/oximeters/open-oximeter';
import { logError } from '@/src/lib/error-log/error-log';

const SERVICE_UUID = '49535343-fe7d-4ae5-8fa9-9fafd205e455';
const MEASUREMENT_UUID = '49535343-1e4d-4bd9-ba61-23c647249616';
const COMMAND_UUID = '49535343-8841-43f4-a8d4-ecbe34729bb3';
const SELECT_BCI_COMMAND = [0xe0];

/** BerryMed advertises its name and no service. */
export const berryMedDriver: Driver<'oximeter'> = {
  id: 'berrymed',
  kind: 'oximeter',
  matchesAdvertisement: ({ name }) => name.startsWith('BerryMed'),
  open(client) {
    let isBciRequested = false;

    function requestBci(): void {
      if (isBciRequested) return;
      isBciRequested = true;
      client
        .write(SERVICE_UUID, COMMAND_UUID, SELECT_BCI_COMMAND)
        .catch((error) => logError('bluetooth.requestBci', error));
    }

    return openOximeter(client, {
      serviceUuid: SERVICE_UUID,
      measurementUuid: MEASUREMENT_UUID,
      createDecoder: () => createBerryMedDecoder(requestBci),
    });
  },
};
