import { fromByteArray, toByteArray } from 'base64-js';
import type { BleManager, Characteristic } from 'react-native-ble-plx';

import type { Unsubscribe } from '@/src/lib/bluetooth/device-link';

/** Without a timeout, iOS waits for an absent device indefinitely. */
const CONNECT_TIMEOUT_MS = 10_000;

/** One connected peripheral, in bytes. No packet listener is called after it closes. */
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

export async function openGattClient(manager: BleManager, deviceId: string): Promise<GattClient> {
  const peripheral = await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });

  // Subscribed after connecting, because Android first disconnects a device that is connected.
  const subscriptions = [manager.onDeviceDisconnected(deviceId, () => void closeClient(true))];
  const closeListeners = new Set<(isLost: boolean) => void>();
  let isClosed = false;

  async function closeClient(isLost: boolean): Promise<void> {
    if (isClosed) return;
    isClosed = true;
    subscriptions.forEach((subscription) => subscription.remove());
    // It rejects when the device has already disconnected.
    const cancellation = manager.cancelDeviceConnection(deviceId).catch(() => undefined);
    closeListeners.forEach((listener) => listener(isLost));
    await cancellation;
  }

  return {
    deviceId,
    deviceName: peripheral.name,
    async discoverCharacteristics(serviceUuid) {
      await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
      // On iOS, serviceUUIDs of the discovered device is always null.
      const services = await manager.servicesForDevice(deviceId);
      if (!services.some(({ uuid }) => uuid === serviceUuid)) return [];
      const characteristics = await manager.characteristicsForDevice(deviceId, serviceUuid);
      return characteristics.map(({ uuid }) => uuid);
    },
    async read(serviceUuid, uuid) {
      return decodeValue(await manager.readCharacteristicForDevice(deviceId, serviceUuid, uuid));
    },
    async readRssiDbm() {
      return (await manager.readRSSIForDevice(deviceId)).rssi;
    },
    async write(serviceUuid, uuid, bytes) {
      const value = fromByteArray(Uint8Array.from(bytes));
      await manager.writeCharacteristicWithResponseForDevice(deviceId, serviceUuid, uuid, value);
    },
    monitor(serviceUuid, uuid, onPacket) {
      if (isClosed) return;
      subscriptions.push(
        manager.monitorCharacteristicForDevice(deviceId, serviceUuid, uuid, (error, value) => {
          // A removed monitor still receives queued values, and then a cancellation error.
          if (isClosed) return;
          // An error ends the monitor, which leaves the connection useless.
          if (error) void closeClient(true);
          else onPacket(decodeValue(value));
        }),
      );
    },
    addCloseListener(listener) {
      closeListeners.add(listener);
      return () => void closeListeners.delete(listener);
    },
    isClosed: () => isClosed,
    close: () => closeClient(false),
  };
}
