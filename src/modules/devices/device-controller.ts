import {
  type ConnectionByKind,
  type ConnectionFailure,
  DeviceConnectionError,
  type DeviceLevels,
  type DeviceLink,
} from '@/src/lib/bluetooth/device-link';
import type { LocalStore } from '@/src/lib/database/local-store';
import { getPreference } from '@/src/lib/database/preferences';
import { createObservableState, type ObservableState } from '@/src/lib/observable-state';
import {
  type DeviceReference,
  rememberedDevicesPreference,
} from '@/src/modules/devices/remembered-devices';
import type { DeviceKind } from '@/src/records/device';

export type DeviceStatus = 'unpaired' | 'disconnected' | 'connecting' | 'connected';

export type ControllerState<Kind extends DeviceKind> = {
  status: DeviceStatus;
  /** The device that is connected, connecting or remembered. */
  target: DeviceReference | null;
  connection: ConnectionByKind[Kind] | null;
  levels: DeviceLevels;
  /** Why the latest attempt to connect failed. */
  failure: ConnectionFailure | null;
  /** The device could not be remembered or forgotten. */
  hasWriteFailed: boolean;
};

export type DeviceController<Kind extends DeviceKind> = ObservableState<ControllerState<Kind>> & {
  /** Replaces the current device, and remembers the new one once it has connected. */
  connect: (target: DeviceReference) => Promise<void>;
  /** Connects the remembered device, unless a device is connected or connecting. */
  reconnect: () => Promise<void>;
  refreshLevels: () => Promise<void>;
  disconnect: () => void;
  forgetDevice: () => void;
};

export function createDeviceController<Kind extends DeviceKind>(
  kind: Kind,
  link: DeviceLink,
  store: LocalStore,
): DeviceController<Kind> {
  let rememberedDevice = getPreference(store.database, rememberedDevicesPreference)[kind];
  const pendingDeviceIds = new Set<string>();
  const { getState, subscribe, updateState } = createObservableState(getIdleState());

  function getIdleState(failure: ConnectionFailure | null = null): ControllerState<Kind> {
    return {
      status: rememberedDevice ? 'disconnected' : 'unpaired',
      target: rememberedDevice,
      connection: null,
      levels: { batteryPercent: null, rssiDbm: null },
      failure,
      hasWriteFailed: false,
    };
  }

  function saveRememberedDevice(device: DeviceReference | null): void {
    try {
      const devices = getPreference(store.database, rememberedDevicesPreference);
      store.runTransaction((writer) =>
        writer.savePreference(rememberedDevicesPreference, { ...devices, [kind]: device }),
      );
      rememberedDevice = device;
    } catch {
      updateState({ hasWriteFailed: true });
    }
  }

  function isConnectingTo(deviceId: string): boolean {
    const { status, target } = getState();
    return status === 'connecting' && target?.id === deviceId;
  }

  function disconnect(): void {
    void getState().connection?.disconnect();
    updateState(getIdleState());
  }

  async function refreshLevels(): Promise<void> {
    const { connection } = getState();
    const levels = await connection?.readLevels();
    if (levels && connection === getState().connection) updateState({ levels });
  }

  async function connect({ id, name }: DeviceReference): Promise<void> {
    const previousState = getState();
    if (previousState.connection?.device.id === id) return;
    disconnect();
    // A retry keeps the last failure, so that its advice does not flicker on the screen.
    const lastFailure = previousState.target?.id === id ? previousState.failure : null;
    updateState({ status: 'connecting', target: { id, name }, failure: lastFailure });
    // A second attempt on one device would cancel the first, so the first one is reused.
    if (pendingDeviceIds.has(id)) return;

    pendingDeviceIds.add(id);
    try {
      const connection = await link.connect(kind, id, () => updateState(getIdleState()));
      if (!isConnectingTo(id)) return void connection.disconnect();
      saveRememberedDevice({ id, name });
      updateState({ status: 'connected', connection, failure: null });
    } catch (error) {
      const failure = error instanceof DeviceConnectionError ? error.failure : 'unreachable';
      if (isConnectingTo(id)) updateState(getIdleState(failure));
    } finally {
      pendingDeviceIds.delete(id);
    }
    await refreshLevels();
  }

  return {
    getState,
    subscribe,
    connect,
    refreshLevels,
    disconnect,
    async reconnect() {
      if (rememberedDevice && getState().status === 'disconnected') await connect(rememberedDevice);
    },
    forgetDevice() {
      saveRememberedDevice(null);
      if (!rememberedDevice) disconnect();
    },
  };
}
