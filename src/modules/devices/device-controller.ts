import {
  type ConnectionByKind,
  type ConnectionFailure,
  DeviceConnectionError,
  type DeviceLevels,
  type DeviceLink,
  type DeviceReference,
} from '@/src/lib/bluetooth/device-link';
import type { LocalStore } from '@/src/lib/database/local-store';
import { getPreference } from '@/src/lib/database/preferences';
import { logError } from '@/src/lib/error-log/error-log';
import { createObservableState, type ObservableState } from '@/src/lib/observable-state';
import { rememberedDevicesPreference } from '@/src/modules/devices/remembered-devices';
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
  /** An automatic attempt on the remembered device. It does nothing unless canReconnect holds. */
  reconnect: () => Promise<void>;
  refreshLevels: () => Promise<void>;
  disconnect: () => void;
  forgetDevice: () => void;
};

/** After any other failure, an automatic attempt would repeat it or reopen the pairing dialog. */
export function canReconnect({ status, failure }: ControllerState<DeviceKind>): boolean {
  return status === 'disconnected' && (failure === null || failure === 'unreachable');
}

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
    const { failure } = store.tryTransaction((writer) => {
      const devices = getPreference(writer.database, rememberedDevicesPreference);
      writer.savePreference(rememberedDevicesPreference, { ...devices, [kind]: device });
    });
    if (failure) updateState({ hasWriteFailed: true });
    else rememberedDevice = device;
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

  async function connect(
    { id, name, driverId }: DeviceReference,
    isAutomatic: boolean,
  ): Promise<void> {
    const target = { id, name, driverId };
    const previousState = getState();
    if (previousState.connection?.device.id === id) return;
    disconnect();
    // A retry keeps the last failure, so that its advice does not flicker on the screen.
    const lastFailure = previousState.target?.id === id ? previousState.failure : null;
    updateState({ status: 'connecting', target, failure: lastFailure });
    // A second attempt on one device would cancel the first, so the first one is reused.
    if (pendingDeviceIds.has(id)) return;

    pendingDeviceIds.add(id);
    try {
      const connection = await link.connect(kind, target, () => updateState(getIdleState()), {
        isAutomatic,
      });
      if (!isConnectingTo(id)) return void connection.disconnect();
      saveRememberedDevice(target);
      updateState({ status: 'connected', connection, failure: null });
    } catch (error) {
      const code = error instanceof DeviceConnectionError ? error.code : 'unreachable';
      const failure = code === 'cancelled' ? lastFailure : code;
      // The retries on a device that is switched off would otherwise fill the log.
      if (failure !== lastFailure) logError('devices.connect', error);
      if (isConnectingTo(id)) updateState(getIdleState(failure));
    } finally {
      pendingDeviceIds.delete(id);
    }
    await refreshLevels();
  }

  return {
    getState,
    subscribe,
    connect: (target) => connect(target, false),
    refreshLevels,
    disconnect,
    async reconnect() {
      if (rememberedDevice && canReconnect(getState())) await connect(rememberedDevice, true);
    },
    forgetDevice() {
      saveRememberedDevice(null);
      if (!rememberedDevice) disconnect();
    },
  };
}
