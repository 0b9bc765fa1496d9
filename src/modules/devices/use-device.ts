import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import type { AdapterState } from '@/src/lib/bluetooth/device-link';
import type { ControllerState } from '@/src/modules/devices/device-controller';
import { useDevices } from '@/src/modules/devices/DevicesProvider';
import type { Device, DeviceKind } from '@/src/records/device';

const RECONNECT_DELAY_MS = 3000;

type DeviceHandle<Kind extends DeviceKind> = ControllerState<Kind> & {
  /** Null unless status is 'connected'. */
  device: Device | null;
  /** Tries the remembered device now. It never prompts and never rejects. */
  reconnect: () => Promise<void>;
};

export function useAdapterState(): AdapterState | null {
  const { adapter } = useDevices();
  return useSyncExternalStore(adapter.subscribe, adapter.getState);
}

/** While the calling screen has focus, the remembered device reconnects by itself. */
export function useDevice<Kind extends DeviceKind>(kind: Kind): DeviceHandle<Kind> {
  const { adapter, controllers } = useDevices();
  const controller = controllers[kind];
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  const adapterState = useAdapterState();

  const reconnect = useCallback(async () => {
    if (controller.getState().status !== 'disconnected') return;
    if ((await adapter.checkAccess()) === 'ready') await controller.reconnect();
  }, [adapter, controller]);

  useFocusEffect(
    useCallback(() => {
      void reconnect();
      void controller.refreshLevels();
    }, [controller, reconnect]),
  );

  // Another failure needs the clinician: a retry would only repeat it, or the pairing dialog.
  const isRetryable = state.failure === null || state.failure === 'unreachable';
  const shouldRetry = state.status === 'disconnected' && adapterState === 'ready' && isRetryable;
  useFocusEffect(
    useCallback(() => {
      if (!shouldRetry) return undefined;
      const timer = setInterval(controller.reconnect, RECONNECT_DELAY_MS);
      return () => clearInterval(timer);
    }, [controller, shouldRetry]),
  );

  return { ...state, device: state.connection?.device ?? null, reconnect };
}
