import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import { createBleDeviceLink } from '@/src/lib/bluetooth/ble-device-link';
import { createFakeBleManager } from '@/test/fakes/device/fake-ble-manager';
import {
  buildOximeterPeripheral,
  buildSpirometerPeripheral,
  encodeFlowPacket,
  parseHex,
  UUIDS,
} from '@/test/fakes/device/fake-peripherals';
import { buildBerryMedModel, buildPc60Model } from '@/test/fakes/device/oximeter-peripherals';
import { recordFlow, recordOximetry } from '@/test/fakes/device/stream-recorders';

/** One flow for each 80 ms packet: 50 L/s in total, so the blow is 4 L. */
const BLOW_FLOWS_MLPS = [5000, 9000, 8000, 7000, 6000, 5000, 4000, 3000, 2000, 1000];

const SPIROMETER = { id: 'spirometer-1', name: 'Flow 100', driverId: 'spirolume' };
const OXIMETER = { id: 'oximeter-1', name: 'Pulse 200', driverId: 'plx' };

function createFixture(peripherals = [buildSpirometerPeripheral(), buildOximeterPeripheral()]) {
  const bluetooth = createFakeBleManager(peripherals);
  const createManager = jest.fn(() => bluetooth.manager);
  const link = createBleDeviceLink(createManager);

  async function startTrial() {
    const trial = recordFlow(await link.connect('spirometer', SPIROMETER, jest.fn()));
    await jest.advanceTimersByTimeAsync(0);
    return trial;
  }

  function sendBlow(getCopyCount: (packetIndex: number) => number = () => 1): void {
    BLOW_FLOWS_MLPS.forEach((flowMlps, packetIndex) => {
      const packet = encodeFlowPacket({
        firstSampleIndex: 8 * packetIndex,
        flowSamplesMlps: Array(8).fill(flowMlps),
      });
      for (let copyIndex = 0; copyIndex < getCopyCount(packetIndex); copyIndex++) {
        bluetooth.sendNotification(SPIROMETER.id, UUIDS.flow, packet);
      }
    });
  }

  return { bluetooth, createManager, link, startTrial, sendBlow };
}

function integrateVolumeL(flowSamplesLps: number[]): number {
  return flowSamplesLps.reduce((volumeL, flowLps) => volumeL + flowLps / 100, 0);
}

function mockAndroidPermissions(isGranted: (permission: Permission) => boolean): void {
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (name) => isGranted(name));
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation();
}

beforeEach(() => {
  jest.useFakeTimers();
  mockAndroidPermissions(() => true);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('access', () => {
  it('creates no manager before first use, so that iOS does not prompt at launch', () => {
    expect(createFixture().createManager).not.toHaveBeenCalled();
  });

  it.each([
    ['PoweredOn', 'ready'],
    ['PoweredOff', 'powered_off'],
    ['Unauthorized', 'permission_denied'],
    ['Unsupported', 'unsupported'],
  ] as const)('waits through Unknown, then reports %s as %s', async (state, expected) => {
    const { bluetooth, link } = createFixture();
    bluetooth.setState('Unknown');

    const access = link.requestAccess();
    await jest.advanceTimersByTimeAsync(0);
    bluetooth.setState(state);

    expect(await access).toBe(expected);
    expect(bluetooth.countSubscriptions()).toBe(0);
  });

  if (Platform.OS === 'android') {
    it.each([
      [30, ['android.permission.ACCESS_FINE_LOCATION']],
      [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    ])('on API %d requests %j', async (apiLevel, expectedPermissions) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

      await createFixture().link.requestAccess();

      expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expectedPermissions);
    });

    it.each([
      [30, 'android.permission.ACCESS_FINE_LOCATION'],
      [31, 'android.permission.BLUETOOTH_CONNECT'],
    ])('on API %d reports a denied %s although the adapter is on', async (apiLevel, denied) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
      mockAndroidPermissions((permission) => permission !== denied);

      expect(await createFixture().link.requestAccess()).toBe('permission_denied');
    });

    it('reads the state without a prompt', async () => {
      await createFixture().link.getAdapterState();

      expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
    });
  } else {
    it('ignores Android permissions on iOS', async () => {
      mockAndroidPermissions(() => false);

      expect(await createFixture().link.requestAccess()).toBe('ready');
    });
  }
});

describe('scanning', () => {
  it('identifies each kind by its advertised service', () => {
    const { bluetooth, link } = createFixture();
    const onDevice = jest.fn();

    link.startScan(onDevice, jest.fn());
    bluetooth.sendAdvertisements();

    expect(onDevice.mock.calls.flat()).toEqual([
      { ...SPIROMETER, kind: 'spirometer', rssiDbm: -58 },
      { ...OXIMETER, kind: 'oximeter', rssiDbm: -71 },
    ]);
  });

  it.each([
    ['a NUL-padded name without a service', buildBerryMedModel().peripheral, ['BerryMed']],
    [
      'another product with the PC-60FW service',
      { ...buildPc60Model().peripheral, name: 'Lamp' },
      [],
    ],
  ])('filters %s', (_, peripheral, expectedNames) => {
    const { bluetooth, link } = createFixture([peripheral]);
    const onDevice = jest.fn();

    link.startScan(onDevice, jest.fn());
    bluetooth.sendAdvertisements();

    expect(onDevice.mock.calls.map(([{ name }]) => name)).toEqual(expectedNames);
  });

  it('leaks no listener when a second scan replaces the first', () => {
    const { bluetooth, link } = createFixture();

    link.startScan(jest.fn(), jest.fn());
    const stopScan = link.startScan(jest.fn(), jest.fn());
    stopScan();

    expect(bluetooth.countSubscriptions()).toBe(0);
  });

  it.each([
    [600, 'scan_failed'],
    [601, 'location_off'],
  ])('reports error %d as %s', (errorCode, expectedFailure) => {
    const { bluetooth, link } = createFixture();
    const onFailure = jest.fn();

    link.startScan(jest.fn(), onFailure);
    bluetooth.failScan(errorCode);

    expect(onFailure.mock.calls).toEqual([[expectedFailure]]);
  });
});

describe('an attempt on a spirometer that is switched off', () => {
  function startAttempt(isAutomatic: boolean) {
    const { bluetooth, link } = createFixture([buildOximeterPeripheral()]);
    const outcome = link
      .connect('spirometer', SPIROMETER, jest.fn(), { isAutomatic })
      .catch(({ code }) => code);
    return { bluetooth, link, outcome };
  }

  it('does not block a scan when it is automatic', async () => {
    const { bluetooth, link } = startAttempt(true);
    await jest.advanceTimersByTimeAsync(1000);
    const onDevice = jest.fn();

    link.startScan(onDevice, jest.fn());
    await jest.advanceTimersByTimeAsync(0);
    bluetooth.sendAdvertisements();

    expect(onDevice).toHaveBeenCalledTimes(1);
  });

  it('does not delay a manual attempt when it is automatic', async () => {
    const { bluetooth, link } = startAttempt(true);
    await jest.advanceTimersByTimeAsync(1000);

    void link.connect('oximeter', OXIMETER, jest.fn());
    await jest.advanceTimersByTimeAsync(0);

    expect([...bluetooth.connectedIds]).toEqual([OXIMETER.id]);
  });

  it('is cancelled by a scan that starts before the native call', async () => {
    const { link, outcome } = startAttempt(true);
    await Promise.resolve();

    link.startScan(jest.fn(), jest.fn());

    expect(await outcome).toBe('cancelled');
  });

  it('is not cancelled by a manual attempt when it is manual', async () => {
    const { link, outcome } = startAttempt(false);

    void link.connect('oximeter', OXIMETER, jest.fn());
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toBe('unreachable');
  });

  it('does not consume the timeout of the next attempt', async () => {
    const { link } = startAttempt(false);

    const connection = link.connect('oximeter', OXIMETER, jest.fn(), { isAutomatic: true });
    await jest.advanceTimersByTimeAsync(10_000);

    expect((await connection).device.id).toBe(OXIMETER.id);
  });
});

describe('an unreliable link', () => {
  it('integrates the same volume when, after five reconnects, each packet arrives five times', async () => {
    const { bluetooth, sendBlow, startTrial } = createFixture();
    for (let reconnectCount = 0; reconnectCount < 5; reconnectCount++) {
      await startTrial();
      bluetooth.dropConnection('spirometer-1');
    }
    const trial = await startTrial();

    sendBlow(() => 5);

    expect(integrateVolumeL(trial.flowSamplesLps)).toBeCloseTo(4, 6);
  });

  it.each([
    ['only packets 1 and 4 of every 5 arrive', (index: number) => [0, 3].includes(index % 5)],
    ['the first three packets are lost', (index: number) => index >= 3],
  ])('discards the trial when %s', async (_, isDelivered) => {
    const { sendBlow, startTrial } = createFixture();
    const trial = await startTrial();

    sendBlow((packetIndex) => (isDelivered(packetIndex) ? 1 : 0));

    expect(trial.failures).toEqual(['packet_lost']);
  });

  it('discards a trial at a disconnect and records the next one after reconnecting', async () => {
    const { bluetooth, sendBlow, startTrial } = createFixture();
    const interruptedTrial = await startTrial();
    sendBlow((packetIndex) => (packetIndex < 4 ? 1 : 0));

    bluetooth.dropConnection('spirometer-1');
    const nextTrial = await startTrial();
    sendBlow();

    expect(interruptedTrial.failures).toEqual(['disconnected']);
    expect(integrateVolumeL(nextTrial.flowSamplesLps)).toBeCloseTo(4, 6);
  });

  it('keeps the oximeter streaming when the spirometer disconnects', async () => {
    const { bluetooth, link, startTrial } = createFixture();
    await startTrial();
    const { readings } = recordOximetry(await link.connect('oximeter', OXIMETER, jest.fn()));

    bluetooth.dropConnection('spirometer-1');
    bluetooth.sendNotification('oximeter-1', UUIDS.continuousMeasurement, parseHex('00 6100 4800'));

    expect(readings).toMatchObject([{ spo2Percent: 97 }]);
  });
});
