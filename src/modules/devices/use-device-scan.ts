import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { DiscoveredDevice, ScanFailure, Unsubscribe } from '@/src/lib/bluetooth/device-link';
import { useDevices } from '@/src/modules/devices/DevicesProvider';

const SCAN_DURATION_MS = 10_000;

export type DeviceScan = {
  status: 'scanning' | 'finished' | ScanFailure;
  /** In order of discovery, so that no row moves under the clinician's finger. */
  devices: DiscoveredDevice[];
  restartScan: () => void;
};

export function useDeviceScan(): DeviceScan {
  const { link } = useDevices();
  const [status, setStatus] = useState<DeviceScan['status']>('scanning');
  const [devices, setDevices] = useState<DiscoveredDevice[]>([]);
  const stopScanRef = useRef<Unsubscribe>(undefined);

  const restartScan = useCallback(() => {
    // Android reports every advertisement, so only the first one of each device renders.
    function addDevice(device: DiscoveredDevice): void {
      setDevices((known) =>
        known.some(({ id }) => id === device.id) ? known : [...known, device],
      );
    }
    function endScan(finalStatus: DeviceScan['status']): void {
      stopScanRef.current?.();
      setStatus(finalStatus);
    }

    stopScanRef.current?.();
    setDevices([]);
    setStatus('scanning');
    const timer = setTimeout(() => endScan('finished'), SCAN_DURATION_MS);
    const unsubscribe = link.startScan(addDevice, endScan);
    stopScanRef.current = () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [link]);

  useFocusEffect(
    useCallback(() => {
      restartScan();
      return () => stopScanRef.current?.();
    }, [restartScan]),
  );

  return { status, devices, restartScan };
}
