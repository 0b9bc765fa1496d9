import { findAdvertisedDriver } from '@/src/lib/bluetooth/drivers';
import { connectPeripheral } from '@/test/fakes/device/connect-peripheral';
import { createFakeBleManager } from '@/test/fakes/device/fake-ble-manager';
import { type FakePeripheral, parseHex, UUIDS } from '@/test/fakes/device/fake-peripherals';
import {
  buildBerryMedModel,
  buildNoninModel,
  buildPc60Model,
} from '@/test/fakes/device/oximeter-peripherals';
import { recordOximetry } from '@/test/fakes/device/stream-recorders';

async function connectOximeter(peripheral: FakePeripheral) {
  const bluetooth = createFakeBleManager([peripheral]);
  const connection = await connectPeripheral(bluetooth, 'oximeter', peripheral);
  const { readings } = recordOximetry(connection);
  return {
    connection,
    /** Returns the latest reading. */
    sendNotifications(uuid: string, notifications: number[][]) {
      notifications.forEach((bytes) => bluetooth.sendNotification(peripheral.id, uuid, bytes));
      return readings.at(-1);
    },
  };
}

it.each([
  ['PC-60F_SN204817', [], 'pc60'],
  ['KS-60FW 0412', [], 'pc60'],
  ['OxySmart 7731', [], 'pc60'],
  ['Nonin3150_502591', [UUIDS.plxService], 'nonin'],
  ['', ['46a970e0-0d5f-11e2-8b5e-0002a5d5c51b'], 'nonin'],
  ['BerryMed', [], 'berrymed'],
  ['', [], undefined],
])('matches the name "%s" with services %j to driver %s', (name, serviceUuids, expectedId) => {
  expect(findAdvertisedDriver({ name, serviceUuids })?.id).toBe(expectedId);
});

describe('a PC-60FW', () => {
  it.each([1, 3])('reports mode %d in place of its values', async (mode) => {
    const { peripheral, measurementUuid, encodeSecond } = buildPc60Model({ mode });
    const { sendNotifications } = await connectOximeter(peripheral);

    expect(sendNotifications(measurementUuid, encodeSecond(97, 72))).toMatchObject({
      spo2Percent: null,
      signalState: 'wrong_mode',
    });
  });

  it('reports values after a change to continuous mode', async () => {
    const { measurementUuid, encodeSecond } = buildPc60Model();
    const { sendNotifications } = await connectOximeter(buildPc60Model({ mode: 1 }).peripheral);

    sendNotifications(measurementUuid, encodeSecond(97, 72));

    expect(sendNotifications(measurementUuid, encodeSecond(95, 72))?.spo2Percent).toBe(95);
  });

  it.each([
    [0, true],
    [1, false],
  ])('reports battery level %d with isBatteryLow %s', async (batteryLevel, isBatteryLow) => {
    const { connection } = await connectOximeter(buildPc60Model({ batteryLevel }).peripheral);

    expect(await connection.readLevels()).toMatchObject({ batteryPercent: null, isBatteryLow });
  });
});

describe('a Nonin', () => {
  it('uses the standard continuous measurement when it has one', async () => {
    const { peripheral } = buildNoninModel();
    peripheral.services[UUIDS.plxService] = { [UUIDS.continuousMeasurement]: null };
    peripheral.firstNotifications = [parseHex('00 6100 4800')];
    const { sendNotifications } = await connectOximeter(peripheral);

    const reading = sendNotifications(UUIDS.continuousMeasurement, [parseHex('00 5b00 4800')]);

    expect(reading?.spo2Percent).toBe(91);
  });

  it('uses its own service when the standard one has only spot checks', async () => {
    const { peripheral, measurementUuid, encodeSecond } = buildNoninModel();
    peripheral.services[UUIDS.plxService] = { [UUIDS.spotCheck]: null };
    const { sendNotifications } = await connectOximeter(peripheral);

    expect(sendNotifications(measurementUuid, encodeSecond(91, 72))?.spo2Percent).toBe(91);
  });
});

it.each([
  ['BCI', [], []],
  ['the newer protocol', [parseHex('ffaa 01'), parseHex('ffaa 02')], [[0xe0]]],
])(
  'a BerryMed that starts in %s receives the commands that select BCI',
  async (_, packets, expectedCommands) => {
    const { peripheral } = buildBerryMedModel();
    const handleWrite = jest.fn();
    peripheral.firstNotifications!.unshift(...packets);

    await connectOximeter({ ...peripheral, handleWrite });

    expect(handleWrite.mock.calls.flat()).toEqual(expectedCommands);
  },
);
