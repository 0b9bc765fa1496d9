import { createNetworkMonitor } from '@/src/lib/network/network-monitor';
import type { Services } from '@/src/shared/services/services';
import { createFakeDeviceLink } from '@/test/fakes/device/fake-device-link';
import { createEmulatorConnection } from '@/test/fakes/emulator-connection';
import { createFakeNotifications } from '@/test/fakes/fake-notifications';
import { createFakeReportFiles } from '@/test/fakes/fake-report-files';
import { createMemoryDatabaseDriver } from '@/test/fakes/memory-database-driver';
import { createMemorySecureStorage } from '@/test/fakes/memory-secure-storage';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Firebase has no signed-in user, so a screen test needs no emulator. */
export function createFakeServices() {
  return {
    firebase: createEmulatorConnection(),
    deviceLink: createFakeDeviceLink(),
    databaseDriver: createMemoryDatabaseDriver(),
    secureStorage: createMemorySecureStorage(),
    network: createNetworkMonitor(),
    reportFiles: createFakeReportFiles(),
    notifications: createFakeNotifications(),
    DatePicker: () => null,
    openSystemSettings: jest.fn(async () => {}),
    privacyPolicyUrl: 'https://clinic.example/privacy',
  } satisfies Services;
}
