import type { BleManager, State } from 'react-native-ble-plx';

import type { FakePeripheral } from '@/test/fakes/device/fake-peripherals';

type Listener = (error: { errorCode: number } | null, value: object | null) => void;
type Monitor = { deviceId: string; uuid: string; listener: Listener; isRemoved: boolean };

const ERROR_CODES = { cancelled: 2, timedOut: 3, disconnected: 201, notFound: 404 };

/**
 * The part of react-native-ble-plx 3.5.1 that the app calls, with the behaviour read from its
 * source: a removed monitor keeps receiving values, and a second scan leaks the first listener.
 */
export function createFakeBleManager(peripherals: FakePeripheral[]) {
  const connectedIds = new Set<string>();
  const monitors: Monitor[] = [];
  const disconnectListeners = new Set<{ deviceId: string; listener: () => void }>();
  const stateListeners = new Set<(state: `${State}`) => void>();
  const scanListeners: Listener[] = [];
  let state: `${State}` = 'PoweredOn';

  function getConnectedPeripheral(deviceId: string): FakePeripheral {
    const peripheral = peripherals.find(({ id }) => id === deviceId && connectedIds.has(id));
    if (!peripheral) throw { errorCode: ERROR_CODES.disconnected };
    return peripheral;
  }

  function sendNotification(deviceId: string, uuid: string, bytes: Iterable<number>): void {
    const value = Buffer.from([...bytes]).toString('base64');
    monitors
      .filter((monitor) => monitor.deviceId === deviceId && monitor.uuid === uuid)
      .forEach(({ listener }) => listener(null, { value }));
  }

  function failMonitors(deviceId: string): void {
    monitors
      .filter((monitor) => monitor.deviceId === deviceId && !monitor.isRemoved)
      .forEach(({ listener }) => listener({ errorCode: ERROR_CODES.disconnected }, null));
  }

  function dropConnection(deviceId: string): void {
    connectedIds.delete(deviceId);
    disconnectListeners.forEach((entry) => entry.deviceId === deviceId && entry.listener());
  }

  const manager = {
    onStateChange(listener: (state: `${State}`) => void, emitCurrentState: boolean) {
      stateListeners.add(listener);
      if (emitCurrentState) void Promise.resolve(state).then(listener);
      return { remove: () => stateListeners.delete(listener) };
    },
    async startDeviceScan(_uuids: string[], _options: object, listener: Listener) {
      scanListeners.push(listener);
    },
    async stopDeviceScan() {
      scanListeners.pop();
    },
    async connectToDevice(deviceId: string) {
      if (!peripherals.some(({ id }) => id === deviceId)) throw { errorCode: ERROR_CODES.timedOut };
      if (connectedIds.has(deviceId)) dropConnection(deviceId);
      connectedIds.add(deviceId);
      return getConnectedPeripheral(deviceId);
    },
    async cancelDeviceConnection(deviceId: string) {
      dropConnection(getConnectedPeripheral(deviceId).id);
    },
    onDeviceDisconnected(deviceId: string, listener: () => void) {
      const entry = { deviceId, listener };
      disconnectListeners.add(entry);
      return { remove: () => disconnectListeners.delete(entry) };
    },
    async discoverAllServicesAndCharacteristicsForDevice(deviceId: string) {
      // iOS sets serviceUUIDs only in scan results.
      return { id: getConnectedPeripheral(deviceId).id, serviceUUIDs: null };
    },
    async servicesForDevice(deviceId: string) {
      return [{ uuid: getConnectedPeripheral(deviceId).serviceUuid }];
    },
    async characteristicsForDevice(deviceId: string) {
      return Object.keys(getConnectedPeripheral(deviceId).values).map((uuid) => ({ uuid }));
    },
    async readRSSIForDevice(deviceId: string) {
      return { rssi: getConnectedPeripheral(deviceId).rssi };
    },
    async readCharacteristicForDevice(deviceId: string, _serviceUuid: string, uuid: string) {
      const bytes = getConnectedPeripheral(deviceId).values[uuid];
      if (!bytes) throw { errorCode: ERROR_CODES.notFound };
      return { value: Buffer.from(bytes).toString('base64') };
    },
    async writeCharacteristicWithResponseForDevice(
      deviceId: string,
      _serviceUuid: string,
      uuid: string,
      value: string,
    ) {
      const bytes = [...Buffer.from(value, 'base64')];
      const response = getConnectedPeripheral(deviceId).handleWrite?.(bytes);
      if (response) sendNotification(deviceId, uuid, response);
    },
    monitorCharacteristicForDevice(
      deviceId: string,
      _serviceUuid: string,
      uuid: string,
      listener: Listener,
    ) {
      const monitor = { deviceId, uuid, listener, isRemoved: false };
      monitors.push(monitor);
      return {
        remove() {
          monitor.isRemoved = true;
          void Promise.resolve().then(() => listener({ errorCode: ERROR_CODES.cancelled }, null));
        },
      };
    },
  };

  return {
    manager: manager as unknown as BleManager,
    connectedIds,
    sendNotification,
    dropConnection,
    failMonitors,
    countSubscriptions: () =>
      monitors.filter(({ isRemoved }) => !isRemoved).length +
      disconnectListeners.size +
      stateListeners.size +
      scanListeners.length,
    setState(nextState: `${State}`) {
      state = nextState;
      stateListeners.forEach((listener) => listener(state));
    },
    sendAdvertisements() {
      for (const { id, name, rssi, serviceUuid } of peripherals) {
        const result = { id, localName: name, rssi, serviceUUIDs: [serviceUuid] };
        scanListeners.forEach((listener) => listener(null, result));
      }
    },
    failScan(errorCode: number) {
      scanListeners.forEach((listener) => listener({ errorCode }, null));
    },
  };
}
