import type { OximeterReading } from '@/src/lib/bluetooth/device-link';
import type { Driver } from '@/src/lib/bluetooth/driver';
import { openOximeter, type OximeterDecoder } from '@/src/lib/bluetooth/oximeters/open-oximeter';
import { createPc60Decoder } from '@/src/lib/bluetooth/oximeters/pc60-decoder';

/** Unrelated products share this Nordic UART service, so only the name identifies the model. */
const SERVICE_UUID = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
const MEASUREMENT_UUID = '6e400003-b5a3-f393-e0a9-e50e24dcca9e';
const NAME_PATTERN = /PC-60F|^KS-60F|^OxySmart /;

const WRONG_MODE_READING: OximeterReading = {
  spo2Percent: null,
  heartRateBpm: null,
  perfusionIndexPercent: null,
  signalState: 'wrong_mode',
};

/** In spot-check mode, a reading may be a held result, so only continuous mode gives values. */
function createContinuousDecoder(onBatteryState: (isLow: boolean) => void): OximeterDecoder {
  let isContinuous: boolean | null = null;
  const decodeNotification = createPc60Decoder({
    onMode: (isContinuousMode) => (isContinuous = isContinuousMode),
    onBatteryState,
  });

  return (notification) => {
    const readings = decodeNotification(notification);
    if (isContinuous === null) return [];
    return isContinuous ? readings : [WRONG_MODE_READING];
  };
}

/** The PC-60FW, sold as Viatom, Wellue and Creative. */
export const pc60Driver: Driver<'oximeter'> = {
  id: 'pc60',
  kind: 'oximeter',
  matchesAdvertisement: ({ name }) => NAME_PATTERN.test(name),
  open: (client) =>
    openOximeter(client, {
      serviceUuid: SERVICE_UUID,
      measurementUuid: MEASUREMENT_UUID,
      createDecoder: createContinuousDecoder,
    }),
};
