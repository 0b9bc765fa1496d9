import { fromByteArray, toByteArray } from 'base64-js';
import type { BleManager, Characteristic } from 'react-native-ble-plx';

import {
  DeviceConnectionError,
  type DeviceReference,
  type Unsubscribe,
} from '@/src/lib/bluetooth/device-link';
import { logError } from '@/src/lib/error-log/error-log';

/** One connected peripheral, in bytes. Closing it rejects each request and ends each monitor. */
export type GattClient = {
  deviceId: string;
  deviceName: string | null;
  /** Returns the UUIDs of the service's characteristics, or none when the service is absent. */
  discoverCharacteristics: (serviceUuid: string) => Promise<string[]>;
  read: (serviceUuid: string, uuid: string) => Promise<DataView>;
  readRssiDbm: () => Promise<number | null>;
  write: (serviceUuid: string, uuid: string, bytes: number[]) => Promise<void>;
  /**
   * Subscribes until the client closes. The library disables notifications asynchronously, so a
   * subscription for each trial could be disabled by the removal of the previous one.
   */
  monitor: (serviceUuid: string, uuid: string, onPacket: (packet: DataView) => void) => void;
  /** isLost is false when close() was called. */
  addCloseListener: (listener: (isLost: boolean) => void) => Unsubscribe;
  isClosed: () => boolean;
  close: () => Promise<void>;
};

function decodeValue(characteristic: Characteristic | null): DataView {
  return new DataView(toByteArray(characteristic?.value ?? '').buffer);
}

/** Call after connecting: on Android, connecting first disconnects a device that is connected. */
export function createGattClient(manager: BleManager, target: DeviceReference): GattClient {
  const deviceId = target.id;
  const subscriptions = [manager.onDeviceDisconnected(deviceId, () => markClosed(true))];
  const closeListeners = new Set<(isLost: boolean) => void>();
  let discovery: Promise<unknown> | undefined;
  let isClosed = false;

  function markClosed(isLost: boolean): void {
    if (isClosed) return;
    isClosed = true;
    subscriptions.forEach((subscription) => subscription.remove());
    closeListeners.forEach((listener) => listener(isLost));
  }

  async function closeClient(isLost: boolean): Promise<void> {
    if (isClosed) return;
    markClosed(isLost);
    await manager
      .cancelDeviceConnection(deviceId)
      .catch((error) => logError('bluetooth.disconnect', error));
  }

  function addCloseListener(listener: (isLost: boolean) => void): Unsubscribe {
    closeListeners.add(listener);
    return () => void closeListeners.delete(listener);
  }

  function rejectOnClose<Value>(request: Promise<Value>): Promise<Value> {
    return new Promise((resolve, reject) => {
      const removeListener = addCloseListener(() =>
        reject(new DeviceConnectionError('unreachable')),
      );
      void request.then(resolve, reject).finally(removeListener);
    });
  }

  return {
    deviceId,
    deviceName: target.name,
    async discoverCharacteristics(serviceUuid) {
      discovery ??= manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
      await rejectOnClose(discovery);
      // On iOS, serviceUUIDs of the discovered device is always null.
      const services = await manager.servicesForDevice(deviceId);
      if (!services.some(({ uuid }) => uuid === serviceUuid)) return [];
      const characteristics = await manager.characteristicsForDevice(deviceId, serviceUuid);
      return characteristics.map(({ uuid }) => uuid);
    },
    async read(serviceUuid, uuid) {
      const request = manager.readCharacteristicForDevice(deviceId, serviceUuid, uuid);
      return decodeValue(await rejectOnClose(request));
    },
    async readRssiDbm() {
      return (await rejectOnClose(manager.readRSSIForDevice(deviceId))).rssi;
    },
    async write(serviceUuid, uuid, bytes) {
      const value = fromByteArray(Uint8Array.from(bytes));
      await rejectOnClose(
        manager.writeCharacteristicWithResponseForDevice(deviceId, serviceUuid, uuid, value),
      );
    },
    monitor(serviceUuid, uuid, onPacket) {
      if (isClosed) return;
      subscriptions.push(
        manager.monitorCharacteristicForDevice(deviceId, serviceUuid, uuid, (error, value) => {
          // A removed monitor still receives queued values, and then a cancellation error.
          if (isClosed) return;
          if (!error) return onPacket(decodeValue(value));
          // An error ends the monitor, so the connection can deliver no more packets.
          logError('bluetooth.monitor', error);
          void closeClient(true);
        }),
      );
    },
    addCloseListener,
    isClosed: () => isClosed,
    close: () => closeClient(false),
  };
}
