import type { Services } from '@/src/shared/services/services';
import { createFakeDeviceLink } from '@/test/fakes/device/fake-device-link';
import { Platform } from 'react-native';

import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '@/dev/emulators/connect-emulators';

export type DevServices = Services & { deviceLink: ReturnType<typeof createFakeDeviceLink> };

/** The imports are dynamic because each side throws when it is loaded on the other platform. */
async function createPlatformServices(): Promise<Omit<Services, 'deviceLink'>> {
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
  return { ...services, deviceLink: createFakeDeviceLink() };
}
