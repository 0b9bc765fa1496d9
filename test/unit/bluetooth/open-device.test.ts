import fc from 'fast-check';

import type { DeviceKind } from '@/src/records/device';
import { connectPeripheral } from '@/test/fakes/device/connect-peripheral';
import { createFakeBleManager } from '@/test/fakes/device/fake-ble-manager';
import {
  buildOximeterPeripheral,
  buildSpirometerPeripheral,
  type FakePeripheral,
  parseHex,
  UUIDS,
} from '@/test/fakes/device/fake-peripherals';
import { recordOximetry } from '@/test/fakes/device/stream-recorders';
import { createSystemError } from '@/test/fakes/system-error';

const READING_PACKET = parseHex('00 6100 4800');

function createFixture<Kind extends DeviceKind>(kind: Kind, peripheral: FakePeripheral) {
  const bluetooth = createFakeBleManager([peripheral]);
  const onConnectionLost = jest.fn();
  return {
    bluetooth,
    onConnectionLost,
    connect: () => connectPeripheral(bluetooth, kind, peripheral, onConnectionLost),
    sendReading: (bytes: Iterable<number>) =>
      bluetooth.sendNotification(peripheral.id, UUIDS.continuousMeasurement, bytes),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('device information', () => {
  it('reads the identity and calibration, without trailing NUL bytes', async () => {
    const peripheral = buildSpirometerPeripheral(
      {},
      {
        [UUIDS.informationService]: {
          [UUIDS.serial]: [...Buffer.from('SN-42\0\0\0')],
          [UUIDS.firmware]: [...Buffer.from('1.4.0')],
        },
      },
    );

    const { device } = await createFixture('spirometer', peripheral).connect();

    expect(device).toEqual({
      id: 'spirometer-1',
      kind: 'spirometer',
      name: 'Flow 100',
      serial: 'SN-42',
      firmware: '1.4.0',
      lastCalibration: '2026-03-09',
      serviceIntervalDays: 365,
    });
  });

  it('connects to a device without the optional fields', async () => {
    const { device } = await createFixture('oximeter', buildOximeterPeripheral()).connect();

    expect(device).toMatchObject({ serial: null, firmware: null });
  });

  it('truncates a serial to the 64 characters that a session can store', async () => {
    const peripheral = buildSpirometerPeripheral(
      {},
      { [UUIDS.informationService]: { [UUIDS.serial]: Array(200).fill(0x41) } },
    );

    const { device } = await createFixture('spirometer', peripheral).connect();

    expect(device.serial).toBe('A'.repeat(64));
  });

  it.each([
    [[82], 82],
    [[0], 0],
    [[255], null],
    [[], null],
    [null, null],
  ])('reads the battery value %j as %j', async (bytes, batteryPercent) => {
    const peripheral = buildSpirometerPeripheral(
      {},
      { [UUIDS.batteryService]: { [UUIDS.battery]: bytes } },
    );
    const connection = await createFixture('spirometer', peripheral).connect();

    expect(await connection.readLevels()).toEqual({ batteryPercent, rssiDbm: -58 });
  });
});

describe('a failed connection', () => {
  const ambientConfiguration = { [UUIDS.configuration]: parseHex('01 64 00 ea07 03 09 6d01') };

  it.each([
    ['spot_check_only', 'oximeter', buildOximeterPeripheral({ [UUIDS.spotCheck]: null })],
    ['unsupported_profile', 'spirometer', { ...buildSpirometerPeripheral(), services: {} }],
    [
      'pairing_failed',
      'oximeter',
      { ...buildOximeterPeripheral(), pairingRefusal: 'monitor_error' },
    ],
    ['pairing_failed', 'oximeter', { ...buildOximeterPeripheral(), pairingRefusal: 'disconnect' }],
    ['not_btps', 'spirometer', buildSpirometerPeripheral(ambientConfiguration)],
    ['pairing_failed', 'spirometer', buildSpirometerPeripheral({ [UUIDS.configuration]: null })],
  ] as const)(
    'rejects with %s and releases the connection, subscriptions and timers',
    async (code, kind, peripheral) => {
      const { bluetooth, connect } = createFixture(kind, peripheral);

      await expect(connect()).rejects.toMatchObject({ code });

      expect(bluetooth.connectedIds.size).toBe(0);
      expect(bluetooth.countSubscriptions()).toBe(0);
      expect(jest.getTimerCount()).toBe(0);
    },
  );

  it('rejects an oximeter that sends no reading', async () => {
    const { connect } = createFixture('oximeter', {
      ...buildOximeterPeripheral(),
      firstNotifications: [],
    });

    const result = connect().catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(40_000);

    expect(await result).toMatchObject({ code: 'no_readings' });
  });

  it('times out when the device stops responding during setup', async () => {
    const { bluetooth, connect } = createFixture('spirometer', buildSpirometerPeripheral());
    bluetooth.manager.discoverAllServicesAndCharacteristicsForDevice = () =>
      new Promise(() => undefined);

    const result = connect().catch((error: unknown) => error);
    await jest.advanceTimersByTimeAsync(40_000);

    expect(await result).toMatchObject({ code: 'unreachable' });
  });

  it('rejects after a disconnect during the read of an optional field', async () => {
    const peripheral = buildOximeterPeripheral();
    peripheral.services[UUIDS.informationService] = { [UUIDS.serial]: [0x41] };
    const { bluetooth, connect } = createFixture('oximeter', peripheral);
    bluetooth.manager.readCharacteristicForDevice = async (deviceId) => {
      bluetooth.dropConnection(deviceId);
      throw createSystemError();
    };

    await expect(connect()).rejects.toMatchObject({ code: 'unreachable' });
  });
});

describe('the end of a connection', () => {
  it.each(['dropConnection', 'failMonitors'] as const)('reports %s once', async (event) => {
    const fixture = createFixture('spirometer', buildSpirometerPeripheral());
    const { device } = await fixture.connect();

    fixture.bluetooth[event](device.id);
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.onConnectionLost).toHaveBeenCalledTimes(1);
  });

  it('does not report a requested disconnect as a loss', async () => {
    const { connect, onConnectionLost } = createFixture('spirometer', buildSpirometerPeripheral());

    await (await connect()).disconnect();

    expect(onConnectionLost).not.toHaveBeenCalled();
  });
});

describe('an oximetry stream', () => {
  it('drops a truncated packet and continues', async () => {
    const { connect, sendReading } = createFixture('oximeter', buildOximeterPeripheral());
    const { readings } = recordOximetry(await connect());

    sendReading(parseHex('08 5000 4800'));
    sendReading(READING_PACKET);

    expect(readings).toMatchObject([{ spo2Percent: 97, heartRateBpm: 72 }]);
  });

  it('emits no reading after it is stopped', async () => {
    const { connect, sendReading } = createFixture('oximeter', buildOximeterPeripheral());
    const { readings, stopStream } = recordOximetry(await connect());

    stopStream();
    sendReading(READING_PACKET);

    expect(readings).toEqual([]);
  });

  it('reports a disconnect once, whether it started before or after it', async () => {
    const { bluetooth, connect } = createFixture('oximeter', buildOximeterPeripheral());
    const connection = await connect();
    const earlierStream = recordOximetry(connection);

    bluetooth.dropConnection(connection.device.id);
    const laterStream = recordOximetry(connection);
    await jest.advanceTimersByTimeAsync(0);

    expect(earlierStream.onDisconnect).toHaveBeenCalledTimes(1);
    expect(laterStream.onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('decodes any bytes into finite or absent values, without throwing', async () => {
    const { connect, sendReading } = createFixture('oximeter', buildOximeterPeripheral());
    const { readings } = recordOximetry(await connect());

    fc.assert(fc.property(fc.uint8Array({ maxLength: 24, size: 'max' }), sendReading), {
      seed: 1822,
      numRuns: 2000,
    });

    const values = readings.flatMap(({ spo2Percent, heartRateBpm }) => [spo2Percent, heartRateBpm]);
    expect(values.length).toBeGreaterThan(0);
    expect(values.every((value) => value === null || Number.isFinite(value))).toBe(true);
  });
});
