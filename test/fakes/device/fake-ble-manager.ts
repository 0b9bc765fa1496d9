import type { BleManager, State } from 'react-native-ble-plx';

import { createNativeQueue } from '@/test/fakes/device/fake-native-queue';
import type { FakePeripheral } from '@/test/fakes/device/fake-peripherals';

type Listener = (error: { errorCode: number } | null, value: object | null) => void;
type Monitor = { deviceId: string; uuid: string; listener: Listener; isRemoved: boolean };

const ERROR_CODES = {
  cancelled: 2,
  timedOut: 3,
  disconnected: 201,
  notifyFailed: 403,
  notFound: 404,
};

/**
 * The part of react-native-ble-plx 3.5.1 that the app calls, with the behaviour read from its
 * source: a removed monitor keeps receiving values, a second scan leaks the first listener, and an
 * attempt on an absent device blocks Android's queue. A device is absent unless peripherals has it.
 */
export function createFakeBleManager(peripherals: FakePeripheral[]) {
  const connectedIds = new Set<string>();
  const monitors: Monitor[] = [];
  const disconnectListeners = new Set<{ deviceId: string; listener: () => void }>();
  const stateListeners = new Set<(state: `${State}`) => void>();
  const scanListeners: Listener[] = [];
  const enqueue = createNativeQueue();
  const attemptCancellers = new Map<string, () => void>();
  let scanFilter: string[] | null = null;
  let cancelQueuedScan: (() => void) | undefined;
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

  function completeSubscription(
    peripheral: FakePeripheral,
    serviceUuid: string,
    { uuid, listener }: Monitor,
  ): void {
    const { id, services, pairingRefusal, firstNotifications = [] } = peripheral;
    if (services[serviceUuid]?.[uuid] === undefined)
      listener({ errorCode: ERROR_CODES.notFound }, null);
    else if (pairingRefusal === 'disconnect') dropConnection(id);
    else if (pairingRefusal) listener({ errorCode: ERROR_CODES.notifyFailed }, null);
    else firstNotifications.forEach((bytes) => sendNotification(id, uuid, bytes));
  }

  const manager = {
    onStateChange(listener: (state: `${State}`) => void, emitCurrentState: boolean) {
      stateListeners.add(listener);
      if (emitCurrentState) void Promise.resolve(state).then(listener);
      return { remove: () => stateListeners.delete(listener) };
    },
    async startDeviceScan(uuids: string[] | null, _options: object, listener: Listener) {
      cancelQueuedScan = enqueue((release) => {
        scanFilter = uuids;
        scanListeners.push(listener);
        release();
      });
    },
    async stopDeviceScan() {
      cancelQueuedScan?.();
      scanListeners.pop();
    },
    async connectToDevice(deviceId: string, { timeout }: { timeout: number }) {
      if (await Promise.resolve(connectedIds.has(deviceId))) dropConnection(deviceId);
      let timer: ReturnType<typeof setTimeout> | undefined;
      let removeFromQueue: (() => void) | undefined;
      await new Promise<void>((resolve, reject) => {
        timer = setTimeout(() => reject({ errorCode: ERROR_CODES.timedOut }), timeout);
        attemptCancellers.set(deviceId, () => reject({ errorCode: ERROR_CODES.cancelled }));
        removeFromQueue = enqueue(() => {
          if (!peripherals.some(({ id }) => id === deviceId)) return;
          connectedIds.add(deviceId);
          resolve();
        });
      }).finally(() => {
        clearTimeout(timer);
        attemptCancellers.delete(deviceId);
        removeFromQueue?.();
      });
    },
    async cancelDeviceConnection(deviceId: string) {
      const cancelAttempt = attemptCancellers.get(deviceId);
      if (cancelAttempt && !connectedIds.has(deviceId)) cancelAttempt();
      else dropConnection(getConnectedPeripheral(deviceId).id);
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
      return Object.keys(getConnectedPeripheral(deviceId).services).map((uuid) => ({ uuid }));
    },
    async characteristicsForDevice(deviceId: string, serviceUuid: string) {
      return Object.keys(getConnectedPeripheral(deviceId).services[serviceUuid]).map((uuid) => ({
        uuid,
      }));
    },
    async readRSSIForDevice(deviceId: string) {
      return { rssi: getConnectedPeripheral(deviceId).rssi };
    },
    async readCharacteristicForDevice(deviceId: string, serviceUuid: string, uuid: string) {
      const bytes = getConnectedPeripheral(deviceId).services[serviceUuid]?.[uuid];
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
      serviceUuid: string,
      uuid: string,
      listener: Listener,
    ) {
      const monitor = { deviceId, uuid, listener, isRemoved: false };
      monitors.push(monitor);
      const peripheral = getConnectedPeripheral(deviceId);
      void Promise.resolve().then(() => completeSubscription(peripheral, serviceUuid, monitor));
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
      for (const { id, name, rssi, advertisedUuids } of peripherals) {
        if (scanFilter && !scanFilter.some((uuid) => advertisedUuids?.includes(uuid))) continue;
        const result = { id, localName: name, rssi, serviceUUIDs: advertisedUuids };
        scanListeners.forEach((listener) => listener(null, result));
      }
    },
    failScan(errorCode: number) {
      scanListeners.forEach((listener) => listener({ errorCode }, null));
    },
  };
}
