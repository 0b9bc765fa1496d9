import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import type { AdapterState } from '@/src/lib/bluetooth/device-link';
import { canReconnect, type ControllerState } from '@/src/modules/devices/device-controller';
import { useDevices } from '@/src/modules/devices/DevicesProvider';
import type { Device, DeviceKind } from '@/src/records/device';

const RECONNECT_DELAY_MS = 3000;

type DeviceHandle<Kind extends DeviceKind> = ControllerState<Kind> & {
  /** Null unless status is 'connected'. */
  device: Device | null;
};

export function useAdapterState(): AdapterState | null {
  const { adapter } = useDevices();
  return useSyncExternalStore(adapter.subscribe, adapter.getState);
}

/** Unlike useDevice, it starts no connection attempt. */
export function useDeviceState<Kind extends DeviceKind>(kind: Kind): ControllerState<Kind> {
  const controller = useDevices().controllers[kind];
  return useSyncExternalStore(controller.subscribe, controller.getState);
}

/** While the calling screen has focus, the remembered device reconnects by itself. */
export function useDevice<Kind extends DeviceKind>(kind: Kind): DeviceHandle<Kind> {
  const { adapter, controllers } = useDevices();
  const controller = controllers[kind];
  const state = useDeviceState(kind);
  const adapterState = useAdapterState();

  const reconnect = useCallback(async () => {
    if (!canReconnect(controller.getState())) return;
    if ((await adapter.checkAccess()) === 'ready') await controller.reconnect();
  }, [adapter, controller]);

  useFocusEffect(
    useCallback(() => {
      void reconnect();
      void controller.refreshLevels();
    }, [controller, reconnect]),
  );

  const shouldRetry = adapterState === 'ready' && canReconnect(state);
  useFocusEffect(
    useCallback(() => {
      if (!shouldRetry) return undefined;
      const timer = setInterval(controller.reconnect, RECONNECT_DELAY_MS);
      return () => clearInterval(timer);
    }, [controller, shouldRetry]),
  );

  return { ...state, device: state.connection?.device ?? null };
}
