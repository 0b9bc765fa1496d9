import { type BleError, BleErrorCode, type BleManager, ScanMode } from 'react-native-ble-plx';

import { cleanDeviceText } from '@/src/lib/bluetooth/device-information';
import type { DiscoveredDevice, ScanFailure, Unsubscribe } from '@/src/lib/bluetooth/device-link';
import { findAdvertisedDriver } from '@/src/lib/bluetooth/drivers';
import { logError } from '@/src/lib/error-log/error-log';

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
    manager.stopDeviceScan().catch((error) => logError('bluetooth.stopScan', error));
  }

  function failScan(error: BleError): void {
    if (!isActive) return;
    stopScan();
    logError('bluetooth.scan', error);
    onFailure(
      error.errorCode === BleErrorCode.LocationServicesDisabled ? 'location_off' : 'scan_failed',
    );
  }

  // There is no service filter, because some oximeters advertise only their name.
  manager
    .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, peripheral) => {
      if (error) return failScan(error);
      if (!peripheral) return;

      const { id, rssi, serviceUUIDs } = peripheral;
      const name = cleanDeviceText(peripheral.localName ?? peripheral.name ?? '');
      const driver = findAdvertisedDriver({ name: name ?? '', serviceUuids: serviceUUIDs ?? [] });
      const rssiDbm = rssi === UNAVAILABLE_RSSI ? null : rssi;
      if (driver) onDevice({ id, name, driverId: driver.id, kind: driver.kind, rssiDbm });
    })
    .catch(failScan);

  return stopScan;
}
