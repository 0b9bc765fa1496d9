import type { BleManager } from 'react-native-ble-plx';

import {
  readAdapterState,
  requestAndroidPermissions,
  watchAdapterState,
} from '@/src/lib/bluetooth/adapter-state';
import { connectDevice } from '@/src/lib/bluetooth/connect-device';
import type { DeviceLink, Unsubscribe } from '@/src/lib/bluetooth/device-link';
import { startDeviceScan } from '@/src/lib/bluetooth/device-scan';

/** createManager runs on first use, because creating a manager shows iOS's permission prompt. */
export function createBleDeviceLink(createManager: () => BleManager): DeviceLink {
  let manager: BleManager | undefined;
  let stopScan: Unsubscribe | undefined;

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
      stopScan = startDeviceScan(getManager(), onDevice, onFailure);
      return stopScan;
    },
    connect: (kind, deviceId, onConnectionLost) =>
      connectDevice(getManager(), kind, deviceId, onConnectionLost),
  };
}
