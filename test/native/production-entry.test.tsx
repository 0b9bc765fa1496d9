import '@/test/native/support/mock-native-storage';

import { render, screen } from '@testing-library/react-native';
import { createElement, type ComponentType } from 'react';
import { AppRegistry } from 'react-native';

import { readFirebaseOptions } from '@/src/config/firebase-options';
import { readPrivacyPolicyUrl } from '@/src/config/privacy-policy-url';
import { sqlcipherDriver } from '@/src/lib/database/sqlcipher-driver';
import { keychainStorage } from '@/src/lib/secure-storage/keychain-storage';
import { openAccountDatabase } from '@/src/modules/auth/account-database';
import { saveStoredAccount } from '@/src/modules/auth/stored-account';
import { saveRegionConfirmation } from '@/src/modules/region/region-confirmation';
import { buildPatient } from '@/test/builders/patient-builder';
import { openSqlJsDatabase } from '@/test/fakes/sql-js';
import { keychainEntries } from '@/test/native/support/native-keychain';
import { resetNativeSqlite, sqliteState } from '@/test/native/support/native-sqlite';
import { advanceTime } from '@/test/screens/support/actions';

// jest-expo lacks the Android native modules that these packages load on import.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => {},
  getAllScheduledNotificationsAsync: async () => [],
  getPresentedNotificationsAsync: async () => [],
}));

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-placeholder',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'placeholder',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://clinic.example/privacy',
};

/** Returns the component that index.ts registers. Firebase has no user, so it sends no request. */
function loadEntry(settings: typeof SETTINGS): ComponentType {
  Object.assign(process.env, settings);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockReturnValue('main');
  jest.requireActual('@/index');
  const [, getComponent] = registerComponent.mock.calls.find(([name]) => name === 'main')!;
  return getComponent();
}

async function storeAccountWithPatient() {
  const patient = buildPatient({ lastName: 'Novak' });
  const uid = patient.ownerId;
  await saveRegionConfirmation(keychainStorage);
  await saveStoredAccount(keychainStorage, {
    uid,
    email: 'nurse@clinic.example',
    signUpProfile: null,
  });
  const services = { databaseDriver: sqlcipherDriver, secureStorage: keychainStorage };
  const { store, close } = await openAccountDatabase(services, uid);
  store.runTransaction((writer) => writer.saveRecord('patient', patient));
  await close();
}

it('names a missing setting and the file that must define it', () => {
  Object.assign(process.env, { ...SETTINGS, EXPO_PUBLIC_FIREBASE_APP_ID: '' });

  expect(readFirebaseOptions).toThrow(
    'Missing environment variables: EXPO_PUBLIC_FIREBASE_APP_ID. Copy .env.example to .env',
  );
});

it.each(['', 'clinic.example/privacy'])('rejects the privacy policy address %p', (url) => {
  Object.assign(process.env, { EXPO_PUBLIC_PRIVACY_POLICY_URL: url });

  expect(readPrivacyPolicyUrl).toThrow('EXPO_PUBLIC_PRIVACY_POLICY_URL');
});

describe('with every setting', () => {
  let rootComponent: ComponentType;

  async function launchApp() {
    render(createElement(rootComponent));
    await advanceTime(0);
  }

  beforeAll(async () => {
    // WebAssembly compiles in real time, which fake timers do not wait for.
    await openSqlJsDatabase();
    jest.useFakeTimers();
    rootComponent = loadEntry(SETTINGS);
  });

  beforeEach(() => {
    keychainEntries.clear();
    resetNativeSqlite();
  });

  it('opens the region screen on the first launch', async () => {
    await launchApp();

    expect(await screen.findByText('Before you start')).toBeOnTheScreen();
  });

  it('opens the patient list of a stored account', async () => {
    await storeAccountWithPatient();

    await launchApp();

    expect(await screen.findByText(/Novak/)).toBeOnTheScreen();
  });

  it('shows sign-in when the keychain has an account but no database exists', async () => {
    await storeAccountWithPatient();
    resetNativeSqlite();

    await launchApp();

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });

  it('keeps one connection open after the root is mounted again, as by a new activity', async () => {
    await storeAccountWithPatient();
    await launchApp();
    await screen.findByText(/Novak/);

    screen.unmount();
    await launchApp();
    await screen.findByText(/Novak/);

    expect(sqliteState.openConnections.size).toBe(1);
  });
});
