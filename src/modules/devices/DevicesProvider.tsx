import { createContext, type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';

import type { DeviceLink } from '@/src/lib/bluetooth/device-link';
import { type AdapterMonitor, createAdapterMonitor } from '@/src/modules/devices/adapter-monitor';
import {
  createDeviceController,
  type DeviceController,
} from '@/src/modules/devices/device-controller';
import { DEVICE_KINDS, type DeviceKind } from '@/src/records/device';
import { useRequiredContext } from '@/src/shared/services/use-required-context';
import { useStore } from '@/src/shared/store/store-context';

type Devices = {
  link: DeviceLink;
  adapter: AdapterMonitor;
  controllers: { [Kind in DeviceKind]: DeviceController<Kind> };
};

type DevicesProviderProps = { link: DeviceLink; children: ReactNode };

const DevicesContext = createContext<Devices | null>(null);

export function useDevices(): Devices {
  return useRequiredContext(DevicesContext, 'DevicesContext');
}

export function DevicesProvider({ link, children }: DevicesProviderProps): ReactElement {
  const store = useStore();
  const devices = useMemo(
    () => ({
      link,
      adapter: createAdapterMonitor(link),
      controllers: {
        spirometer: createDeviceController('spirometer', link, store),
        oximeter: createDeviceController('oximeter', link, store),
      },
    }),
    [link, store],
  );

  useEffect(() => {
    const { adapter, controllers } = devices;
    // Android sends no event when the permission is granted in the system settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active' && adapter.getState() !== null) void adapter.checkAccess();
    });
    return () => {
      subscription.remove();
      adapter.stopWatching();
      DEVICE_KINDS.forEach((kind) => controllers[kind].disconnect());
    };
  }, [devices]);

  return <DevicesContext value={devices}>{children}</DevicesContext>;
}
