// Import this first. It replaces the native modules, and the libraries' own JavaScript still runs.
import { NativeModules } from 'react-native';

import { nativeKeychain } from '@/test/native/support/native-keychain';

NativeModules.RNKeychainManager = nativeKeychain;

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'ExpoSQLite'
        ? jest.requireActual('@/test/native/support/native-sqlite').nativeSqlite
        : expo.requireNativeModule(name),
  };
});
