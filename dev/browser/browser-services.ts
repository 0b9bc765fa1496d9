import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { browserLocalPersistence } from 'firebase/auth';

import { browserDatabaseDriver } from '@/dev/browser/browser-database-driver';
import { createBrowserNotifications } from '@/dev/browser/browser-notifications';
import { browserReportFiles } from '@/dev/browser/browser-report-files';
import { browserStorage } from '@/dev/browser/browser-storage';
import { BrowserDatePicker } from '@/dev/browser/BrowserDatePicker';
import { createFirebaseConnection } from '@/src/lib/firebase/firebase-connection';
import type { Services } from '@/src/shared/services/services';

export function createBrowserServices(
  firebaseOptions: FirebaseOptions,
): Omit<Services, 'deviceLink' | 'network' | 'privacyPolicyUrl'> {
  return {
    firebase: createFirebaseConnection(initializeApp(firebaseOptions), browserLocalPersistence),
    databaseDriver: browserDatabaseDriver,
    secureStorage: browserStorage,
    reportFiles: browserReportFiles,
    notifications: createBrowserNotifications(),
    DatePicker: BrowserDatePicker,
    openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
  };
}
