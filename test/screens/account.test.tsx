import { render, screen } from '@testing-library/react-native';
import { StrictMode } from 'react';

import { App } from '@/app/App';
import { saveStoredAccount } from '@/src/modules/auth/stored-account';
import { saveRegionConfirmation } from '@/src/modules/region/region-confirmation';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { openSqlJsDatabase } from '@/test/fakes/sql-js';
import { createSystemError } from '@/test/fakes/system-error';
import { pressButton, pressControl, typeText } from '@/test/screens/support/actions';

const ACCOUNT = { uid: 'uid-1', email: 'nurse@clinic.example', signUpProfile: null };
const DATABASE_NAME = 'spirolume-uid-1.db';
const STORAGE_ERROR_TITLE = 'Your records cannot be opened';

let services: FakeServices;

// WebAssembly compiles in real time, which fake timers do not wait for.
beforeAll(() => openSqlJsDatabase());

beforeEach(() => {
  services = createFakeServices();
});

async function launchApp(expectedText: string) {
  render(<App services={services} />, { wrapper: StrictMode });
  await screen.findByText(expectedText);
}

describe('first run', () => {
  beforeEach(() => launchApp('Before you start'));

  it('stays on the region screen until both statements are confirmed', async () => {
    await pressControl('checkbox', /EEA\/EU/);
    await pressButton('Continue');

    expect(screen.getByText('Confirm this to continue.')).toBeOnTheScreen();
  });

  it('opens sign-in after the confirmation', async () => {
    await pressControl('checkbox', /EEA\/EU/);
    await pressControl('checkbox', /instructions for use/);
    await pressButton('Continue');

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });
});

describe('signed out', () => {
  beforeEach(() => saveRegionConfirmation(services.secureStorage));

  it('shows the offline notice without a network', async () => {
    services.network.setOnline(false);

    await launchApp('Welcome back');

    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  });

  it('refuses a sign-up password of 7 characters', async () => {
    await launchApp('Welcome back');
    await pressButton('Create an account');

    await typeText('Password', '1234567');
    await pressButton('Create account');

    expect(screen.getByText('Choose a password of at least 8 characters.')).toBeOnTheScreen();
  });
});

describe('signed in', () => {
  beforeEach(async () => {
    await saveRegionConfirmation(services.secureStorage);
    await saveStoredAccount(services.secureStorage, ACCOUNT);
  });

  it('opens the tabs offline, without a Firebase user', async () => {
    services.network.setOnline(false);

    render(<App services={services} />, { wrapper: StrictMode });

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('creates no database when the keychain cannot read the key', async () => {
    const { getItem } = services.secureStorage;
    services.secureStorage.getItem = (key) =>
      key.startsWith('database-key') ? Promise.reject(createSystemError('locked')) : getItem(key);

    await launchApp(STORAGE_ERROR_TITLE);

    expect(await services.databaseDriver.hasDatabase(DATABASE_NAME)).toBe(false);
  });

  it('creates no key for a database whose key is missing', async () => {
    await services.databaseDriver.openDatabase(DATABASE_NAME, 'lost-key');

    await launchApp(STORAGE_ERROR_TITLE);

    expect(await services.secureStorage.getItem('database-key-uid-1')).toBeNull();
  });

  it('opens the tabs after a confirmed reset of a database whose key is missing', async () => {
    await services.databaseDriver.openDatabase(DATABASE_NAME, 'lost-key');
    await launchApp(STORAGE_ERROR_TITLE);

    await pressButton('Reset and restore from the server');
    await pressButton('Reset');

    expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  });
});
