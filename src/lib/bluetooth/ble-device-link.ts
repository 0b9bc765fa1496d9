import type { BleManager } from 'react-native-ble-plx';

import {
  readAdapterState,
  requestAndroidPermissions,
  watchAdapterState,
} from '@/src/lib/bluetooth/adapter-state';
import { createConnectionQueue } from '@/src/lib/bluetooth/connection-queue';
import {
  DeviceConnectionError,
  type DeviceLink,
  type Unsubscribe,
} from '@/src/lib/bluetooth/device-link';
import { startDeviceScan } from '@/src/lib/bluetooth/device-scan';
import { findDriver } from '@/src/lib/bluetooth/drivers';
import { createGattClient } from '@/src/lib/bluetooth/gatt-client';
import { openDevice } from '@/src/lib/bluetooth/open-device';

/** createManager runs on first use, because creating a manager shows iOS's permission prompt. */
export function createBleDeviceLink(createManager: () => BleManager): DeviceLink {
  let manager: BleManager | undefined;
  let stopScan: Unsubscribe | undefined;
  const queue = createConnectionQueue(getManager);

  function getManager(): BleManager {
    manager ??= createManager();
    return manager;
  }

  return {
    async requestAccess() {
      await requestAndroidPermissions();
      return readAdapterState(getManager());
    },
    getAdapterState: () => readAdapterState(getManager()),
    watchAdapterState: (onChange) => watchAdapterState(getManager(), onChange),
    startScan(onDevice, onFailure) {
      // A second scan without a stop would leak the first scan's listener.
      stopScan?.();
      queue.cancelAutomaticAttempts();
      stopScan = startDeviceScan(getManager(), onDevice, onFailure);
      return stopScan;
    },
    async connect(kind, target, onConnectionLost, options) {
      const driver = findDriver(kind, target.driverId);
      if (!driver) throw new DeviceConnectionError('unsupported_profile');
      await queue.connectPeripheral(target.id, options?.isAutomatic ?? false);
      return openDevice(driver, createGattClient(getManager(), target), onConnectionLost);
    },
  };
}
