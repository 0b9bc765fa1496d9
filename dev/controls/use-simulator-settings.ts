import type { FakeDeviceLink } from '@/test/fakes/device/fake-device-link';
import type { SimulatorSettings } from '@/test/fakes/device/simulator-settings';
import { useSyncExternalStore } from 'react';

export function useSimulatorSettings(deviceLink: FakeDeviceLink): SimulatorSettings {
  return useSyncExternalStore(deviceLink.subscribeToSettings, deviceLink.getSettings);
}
