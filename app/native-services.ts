import { openSettings } from 'expo-linking';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { BleManager } from 'react-native-ble-plx';

import { createBleDeviceLink } from '@/src/lib/bluetooth/ble-device-link';
import { sqlcipherDriver } from '@/src/lib/database/sqlcipher-driver';
import { createFirebaseConnection } from '@/src/lib/firebase/firebase-connection';
import { createSystemNetworkMonitor } from '@/src/lib/network/system-network-monitor';
import { createSystemNotifications } from '@/src/lib/notifications/system-notifications';
import { nativeReportFiles } from '@/src/lib/report-files/native-report-files';
import { keychainStorage } from '@/src/lib/secure-storage/keychain-storage';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { Services } from '@/src/shared/services/services';
import { NativeDatePicker } from '@/src/shared/ui/NativeDatePicker';

export function createNativeServices(
  firebaseOptions: FirebaseOptions,
): Omit<Services, 'privacyPolicyUrl'> {
  return {
    firebase: createFirebaseConnection(
      initializeApp(firebaseOptions),
      getReactNativePersistence(keychainStorage),
    ),
    deviceLink: createBleDeviceLink(() => new BleManager()),
    databaseDriver: sqlcipherDriver,
    secureStorage: keychainStorage,
    network: createSystemNetworkMonitor(),
    reportFiles: nativeReportFiles,
    notifications: createSystemNotifications(
      getTranslator('bronchodilator')('notification.channel'),
    ),
    DatePicker: NativeDatePicker,
    openSystemSettings: openSettings,
  };
}
