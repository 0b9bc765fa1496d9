import { Platform } from 'react-native';

import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '@/dev/emulators/connect-emulators';
import {
  createNetworkMonitor,
  type SettableNetworkMonitor,
} from '@/src/lib/network/network-monitor';
import type { Services } from '@/src/shared/services/services';
import { type FakeDeviceLink, createFakeDeviceLink } from '@/test/fakes/device/fake-device-link';

/** `npm run dev -- --real-devices` sets the variable. A browser has no Bluetooth link. */
const HAS_REAL_DEVICES = process.env.EXPO_PUBLIC_REAL_DEVICES === 'true' && Platform.OS !== 'web';

type DevServices = Services & {
  /** The same object as deviceLink, or null with real devices. */
  simulatedLink: FakeDeviceLink | null;
  network: SettableNetworkMonitor;
};

/** The imports are dynamic because each side throws when it is loaded on the other platform. */
async function createPlatformServices(
  deviceLink: FakeDeviceLink,
): Promise<Omit<Services, 'network' | 'privacyPolicyUrl'>> {
  if (Platform.OS === 'web') {
    const { createBrowserServices } = await import('@/dev/browser/browser-services');
    return { ...createBrowserServices(EMULATOR_FIREBASE_OPTIONS), deviceLink };
  } else {
    // A web export omits this branch, whose modules it cannot bundle.
    const { createNativeServices } = await import('@/app/native-services');
    const services = createNativeServices(EMULATOR_FIREBASE_OPTIONS);
    return HAS_REAL_DEVICES ? services : { ...services, deviceLink };
  }
}

export async function createDevServices(): Promise<DevServices> {
  const simulatedLink = createFakeDeviceLink();
  const services = await createPlatformServices(simulatedLink);
  connectEmulators(services.firebase);
  return {
    ...services,
    simulatedLink: HAS_REAL_DEVICES ? null : simulatedLink,
    // The emulators need no internet connection, so only the Airplane mode control goes offline.
    network: createNetworkMonitor(),
    privacyPolicyUrl: 'https://spirolume.example/privacy',
  };
}
