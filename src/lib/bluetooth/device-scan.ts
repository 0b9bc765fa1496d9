import { type BleError, BleErrorCode, type BleManager, ScanMode } from 'react-native-ble-plx';

import { DRIVERS } from '@/src/lib/bluetooth/connect-device';
import type { DiscoveredDevice, ScanFailure, Unsubscribe } from '@/src/lib/bluetooth/device-link';
import { DEVICE_KINDS } from '@/src/records/device';

/** Core Bluetooth's value for an RSSI that it could not measure. */
const UNAVAILABLE_RSSI = 127;

export function startDeviceScan(
  manager: BleManager,
  onDevice: (device: DiscoveredDevice) => void,
  onFailure: (failure: ScanFailure) => void,
): Unsubscribe {
  let isActive = true;

  function stopScan(): void {
    if (!isActive) return;
    isActive = false;
    // The library removes its listener before the native call, so a rejection leaks nothing.
    manager.stopDeviceScan().catch(() => undefined);
  }

  function failScan({ errorCode }: BleError): void {
    if (!isActive) return;
    stopScan();
    onFailure(errorCode === BleErrorCode.LocationServicesDisabled ? 'location_off' : 'scan_failed');
  }

  const serviceUuids = DEVICE_KINDS.map((kind) => DRIVERS[kind].advertisedServiceUuid);
  manager
    .startDeviceScan(serviceUuids, { scanMode: ScanMode.LowLatency }, (error, peripheral) => {
      if (error) return failScan(error);
      if (!peripheral) return;

      const { id, localName, name, rssi, serviceUUIDs } = peripheral;
      const rssiDbm = rssi === UNAVAILABLE_RSSI ? null : rssi;
      const kind = DEVICE_KINDS.find((candidate) =>
        serviceUUIDs?.includes(DRIVERS[candidate].advertisedServiceUuid),
      );
      if (kind) onDevice({ id, kind, name: localName ?? name, rssiDbm });
    })
    .catch(failScan);

  return stopScan;
}
