import { Platform } from 'react-native';

import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '@/dev/emulators/connect-emulators';
import {
  createNetworkMonitor,
  type SettableNetworkMonitor,
} from '@/src/lib/network/network-monitor';
import type { Services } from '@/src/shared/services/services';
import { type FakeDeviceLink, createFakeDeviceLink } from '@/test/fakes/device/fake-device-link';

type DevServices = Services & { deviceLink: FakeDeviceLink; network: SettableNetworkMonitor };

/** The imports are dynamic because each side throws when it is loaded on the other platform. */
async function createPlatformServices(): Promise<Omit<Services, 'deviceLink' | 'network'>> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('@/dev/browser/browser-services');
    return createBrowserServices(EMULATOR_FIREBASE_OPTIONS);
  }
  const { createNativeServices } = await import('@/app/native-services');
  return createNativeServices(EMULATOR_FIREBASE_OPTIONS);
}

export async function createDevServices(): Promise<DevServices> {
  const services = await createPlatformServices();
  connectEmulators(services.firebase);
  // The emulators need no internet connection, so only the Airplane mode control goes offline.
  return { ...services, deviceLink: createFakeDeviceLink(), network: createNetworkMonitor() };
}
