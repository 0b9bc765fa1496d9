import { createContext } from 'react';

import type { DeviceLink } from '@/src/lib/bluetooth/device-link';
import type { DatabaseDriver } from '@/src/lib/database/database-driver';
import type { FirebaseConnection } from '@/src/lib/firebase/firebase-connection';
import type { NetworkMonitor } from '@/src/lib/network/network-monitor';
import type { Notifications } from '@/src/lib/notifications/notifications';
import type { ReportFiles } from '@/src/lib/report-files/report-files';
import type { SecureStorage } from '@/src/lib/secure-storage/secure-storage';
import { useRequiredContext } from '@/src/shared/services/use-required-context';
import type { DatePicker } from '@/src/shared/ui/date-picker-context';

/** Everything that has a stand-in. An entry point creates these and passes them to App. */
export type Services = {
  firebase: FirebaseConnection;
  deviceLink: DeviceLink;
  databaseDriver: DatabaseDriver;
  secureStorage: SecureStorage;
  network: NetworkMonitor;
  reportFiles: ReportFiles;
  notifications: Notifications;
  DatePicker: DatePicker;
  openSystemSettings: () => Promise<void>;
  privacyPolicyUrl: string;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
