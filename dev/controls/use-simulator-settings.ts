import { useSyncExternalStore } from 'react';

import type { FakeDeviceLink } from '@/test/fakes/device/fake-device-link';
import type { SimulatorSettings } from '@/test/fakes/device/simulator-settings';

export function useSimulatorSettings(deviceLink: FakeDeviceLink): SimulatorSettings {
  return useSyncExternalStore(deviceLink.subscribeToSettings, deviceLink.getSettings);
}
