import {
  buildOximeterPeripheral,
  type FakePeripheral,
  parseHex,
  UUIDS,
} from '@/test/fakes/device/fake-peripherals';

/** peripheral, and the notifications in which it sends one second of a reading. */
export type OximeterModel = {
  peripheral: FakePeripheral;
  measurementUuid: string;
  encodeSecond: (spo2Percent: number, heartRateBpm: number) => number[][];
};

const NOTIFICATION_LENGTH = 20;

export function splitNotifications(bytes: number[], length = NOTIFICATION_LENGTH): number[][] {
  return Array.from({ length: Math.ceil(bytes.length / length) }, (_, index) =>
    bytes.slice(index * length, (index + 1) * length),
  );
}

/** CRC-8/MAXIM from its eight basis values, so that it shares no code with the decoder. */
function appendCrc(bytes: number[]): number[] {
  const basis = [0x5e, 0xbc, 0x61, 0xc2, 0x9d, 0x23, 0x46, 0x8c];
  const crc = bytes.reduce(
    (previous, byte) =>
      basis.reduce((sum, value, bit) => (((previous ^ byte) >> bit) & 1 ? sum ^ value : sum), 0),
    0,
  );
  return [...bytes, crc];
}

export function encodePc60Frame(group: number, type: number, data: number[]): number[] {
  return appendCrc([0xaa, 0x55, group, data.length + 2, type, ...data]);
}

export function encodePc60Reading(spo2Percent: number, heartRateBpm: number, status = 0): number[] {
  const heartRateBytes = [heartRateBpm & 0xff, heartRateBpm >> 8];
  return encodePc60Frame(0x0f, 0x01, [spo2Percent, ...heartRateBytes, 42, status, 0xc0]);
}

function buildModel(
  advertisement: Pick<FakePeripheral, 'name' | 'advertisedUuids'>,
  [serviceUuid, measurementUuid]: [string, string],
  encodeSecond: OximeterModel['encodeSecond'],
): OximeterModel {
  const peripheral = {
    ...buildOximeterPeripheral(),
    ...advertisement,
    services: { [serviceUuid]: { [measurementUuid]: null } },
    firstNotifications: [...encodeSecond(97, 72), ...encodeSecond(97, 72)],
  };
  return { peripheral, measurementUuid, encodeSecond };
}

export function buildPlxModel(): OximeterModel {
  return {
    peripheral: buildOximeterPeripheral(),
    measurementUuid: UUIDS.continuousMeasurement,
    encodeSecond: (spo2Percent, heartRateBpm) => [[0, spo2Percent, 0, heartRateBpm, 0]],
  };
}

/** mode is 1 for a spot check, 2 for continuous and 3 in the menu. */
export function buildPc60Model({ mode = 2, batteryLevel = 3 } = {}): OximeterModel {
  const serviceUuid = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
  return buildModel(
    { name: 'PC-60F_SN204817', advertisedUuids: [serviceUuid] },
    [serviceUuid, '6e400003-b5a3-f393-e0a9-e50e24dcca9e'],
    (spo2Percent, heartRateBpm) =>
      splitNotifications([
        ...encodePc60Reading(spo2Percent, heartRateBpm),
        ...encodePc60Frame(0xf0, 0x03, [batteryLevel]),
        ...encodePc60Frame(0x0f, 0x21, [mode, 0, 0, 0]),
        ...Array(10)
          .fill(encodePc60Frame(0x0f, 0x02, [40, 48, 0xc0, 60, 51]))
          .flat(),
      ]),
  );
}

export function buildNoninModel(): OximeterModel {
  const serviceUuid = '46a970e0-0d5f-11e2-8b5e-0002a5d5c51b';
  return buildModel(
    { name: 'Nonin3230_502591', advertisedUuids: [serviceUuid] },
    [serviceUuid, '0aad7ea0-0d60-11e2-8e3c-0002a5d5c51b'],
    (spo2Percent, heartRateBpm) => [
      [...parseHex('0a 14 1c 01a4 0007'), spo2Percent, heartRateBpm >> 8, heartRateBpm & 0xff],
    ],
  );
}

export function buildBerryMedModel(): OximeterModel {
  return buildModel(
    { name: 'BerryMed'.padEnd(26, '\0'), advertisedUuids: null },
    ['49535343-fe7d-4ae5-8fa9-9fafd205e455', '49535343-1e4d-4bd9-ba61-23c647249616'],
    (spo2Percent, heartRateBpm) => {
      const packet = [0x85, 50, heartRateBpm > 127 ? 0x47 : 0x07, heartRateBpm % 128, spo2Percent];
      return splitNotifications(Array(100).fill(packet).flat());
    },
  );
}
