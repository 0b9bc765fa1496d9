import {
  type ConnectionByKind,
  DeviceConnectionError,
  type DeviceLink,
  type Unsubscribe,
} from '@/src/lib/bluetooth/device-link';
import { createObservableState } from '@/src/lib/observable-state';
import { DEVICE_KINDS, type DeviceKind } from '@/src/records/device';
import { createFakeConnection, type FakeConnection } from '@/test/fakes/device/fake-connection';
import { createFakeOximeter, FAKE_OXIMETER } from '@/test/fakes/device/fake-oximeter';
import { createFakeSpirometer, FAKE_SPIROMETER } from '@/test/fakes/device/fake-spirometer';
import { DEFAULT_SETTINGS, type SimulatorSettings } from '@/test/fakes/device/simulator-settings';

export type FakeDeviceLink = DeviceLink & {
  getSettings: () => SimulatorSettings;
  updateSettings: (changes: Partial<SimulatorSettings>) => void;
  subscribeToSettings: (listener: () => void) => Unsubscribe;
  isConnected: (kind: DeviceKind) => boolean;
  isStreaming: (kind: DeviceKind) => boolean;
  dropConnection: (kind: DeviceKind) => void;
};

type DeviceFactories = {
  [Kind in DeviceKind]: (connection: FakeConnection) => ConnectionByKind[Kind];
};

/** Also runs in the dev app, so it must depend on neither Jest nor Node. */
export function createFakeDeviceLink(overrides: Partial<SimulatorSettings> = {}): FakeDeviceLink {
  const settings = createObservableState({ ...DEFAULT_SETTINGS, ...overrides });
  const connections: Partial<Record<DeviceKind, FakeConnection>> = {};
  let trialCount = 0;
  const deviceFactories: DeviceFactories = {
    spirometer: (connection) => createFakeSpirometer(settings, connection, () => ++trialCount),
    oximeter: (connection) => createFakeOximeter(settings, connection),
  };

  function areDevicesReachable(): boolean {
    const { adapterState, areDevicesInRange } = settings.getState();
    return adapterState === 'ready' && areDevicesInRange;
  }

  function dropConnection(kind: DeviceKind): void {
    connections[kind]?.dropConnection();
  }

  function watchValue<Value>(getValue: () => Value, onChange: (value: Value) => void): Unsubscribe {
    let value = getValue();
    return settings.subscribe(() => {
      if (getValue() === value) return;
      value = getValue();
      onChange(value);
    });
  }

  watchValue(areDevicesReachable, () => DEVICE_KINDS.forEach(dropConnection));
  // The app reads the calibration only when it connects.
  watchValue(
    () => settings.getState().isCalibrationOverdue,
    () => dropConnection('spirometer'),
  );

  return {
    getSettings: settings.getState,
    updateSettings: settings.updateState,
    subscribeToSettings: settings.subscribe,
    isConnected: (kind) => connections[kind]?.isOpen() ?? false,
    isStreaming: (kind) => connections[kind]?.isStreaming() ?? false,
    dropConnection,

    requestAccess: async () => settings.getState().adapterState,
    getAdapterState: async () => settings.getState().adapterState,
    watchAdapterState: (onChange) => watchValue(() => settings.getState().adapterState, onChange),
    startScan(onDevice) {
      function sendAdvertisements(): void {
        if (areDevicesReachable()) [FAKE_SPIROMETER, FAKE_OXIMETER].forEach(onDevice);
      }
      sendAdvertisements();
      return watchValue(areDevicesReachable, sendAdvertisements);
    },
    async connect(kind, _deviceId, onConnectionLost) {
      const { connectionFailure } = settings.getState();
      if (!areDevicesReachable()) throw new DeviceConnectionError('unreachable');
      if (connectionFailure !== 'none') throw new DeviceConnectionError(connectionFailure);

      const connection = createFakeConnection(onConnectionLost);
      connections[kind] = connection;
      return deviceFactories[kind](connection);
    },
  };
}
