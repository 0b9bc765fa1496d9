import { randomUUID } from 'node:crypto';

import { act, render, screen } from '@testing-library/react-native';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { StrictMode } from 'react';

import { App } from '@/app/App';
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from '@/dev/emulators/connect-emulators';
import { findRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { createFirebaseConnection } from '@/src/lib/firebase/firebase-connection';
import {
  addPendingDeletion,
  listPendingDeletions,
} from '@/src/modules/account-deletion/pending-deletions';
import { openAccountDatabase } from '@/src/modules/auth/account-database';
import { saveStoredAccount } from '@/src/modules/auth/stored-account';
import { saveRegionConfirmation } from '@/src/modules/region/region-confirmation';
import { listDueEntries, markEntryFailed } from '@/src/modules/sync/outbox-repository';
import { isRestoredPreference, lastSyncedAtPreference } from '@/src/modules/sync/pull-cursor';
import { buildPatient, OWNER_ID } from '@/test/builders/patient-builder';
import { buildForcedDetails } from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { openSqlJsDatabase } from '@/test/fakes/sql-js';
import { advanceTime, pressButton, pressTab } from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';

const ACCOUNT = { uid: OWNER_ID, email: 'nurse@clinic.example', signUpProfile: null };
const OTHER_ACCOUNT = { ...ACCOUNT, uid: 'clinician-2' };
const DELETION = { uid: OWNER_ID, email: ACCOUNT.email, createdAt: '2026-06-01T10:00:00.000Z' };
const DATABASE_NAME = 'spirolume-clinician-1.db';

const patient = buildPatient();
const details = buildForcedDetails();

let services: FakeServices;

// WebAssembly compiles in real time, which fake timers do not wait for.
beforeAll(() => openSqlJsDatabase());

beforeEach(() => {
  services = createFakeServices();
});

function storeUnsyncedTest(writer: RecordWriter) {
  writer.saveRecord('patient', patient);
  storeSessionDetails(writer, details);
}

/** Firebase Auth never finishes initialising, as on a stalled network. */
function stallFirebaseAuth() {
  const storage = { ...services.secureStorage, getItem: () => new Promise<null>(() => {}) };
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID());
  services.firebase = connectEmulators(
    createFirebaseConnection(app, getReactNativePersistence(storage)),
  );
}

describe('the Patients tab', () => {
  it('shows the number of waiting changes offline', async () => {
    services.network.setOnline(false);

    await renderApp({ services, seed: storeUnsyncedTest });

    expect(screen.getByText(/You are offline. 2 changes will upload/)).toBeOnTheScreen();
  });

  it.each([true, false])(
    'marks the list as incomplete before the first pull, with isOnline %s',
    async (isOnline) => {
      stallFirebaseAuth();
      services.network.setOnline(isOnline);

      await renderApp({
        services,
        seed: (writer) => writer.savePreference(isRestoredPreference, false),
      });

      expect(screen.getByText(/The list is not complete yet/)).toBeOnTheScreen();
      expect(screen.queryByText('No patients yet')).toBeNull();
    },
  );

  it('shows the time of the last sync offline', async () => {
    services.network.setOnline(false);
    const lastSyncedAt = new Date(2026, 5, 1, 9, 30).toISOString();

    await renderApp({
      services,
      seed: (writer) => writer.savePreference(lastSyncedAtPreference, lastSyncedAt),
    });

    expect(screen.getByText(/Last synced 1 Jun 2026, 09:30/)).toBeOnTheScreen();
  });

  it('offers Retry now after a failed upload', async () => {
    stallFirebaseAuth();

    await renderApp({
      services,
      seed(writer) {
        storeUnsyncedTest(writer);
        markEntryFailed(writer, listDueEntries(writer.database, 0, 1)[0], 'unavailable');
      },
    });

    expect(screen.getByText(/1 change could not be uploaded/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry now' })).toBeOnTheScreen();
  });
});

it('shows the conclusion, grade, values and comment of a result whose trials are not downloaded', async () => {
  services.network.setOnline(false);

  await renderApp({
    services,
    route: { name: 'SpirometryResult', params: { sessionId: 'session-1' } },
    seed(writer) {
      writer.saveLocalCopy('patient', patient);
      writer.saveLocalCopy('session', { ...details.session, comment: 'Good effort' });
    },
  });

  for (const text of ['Mild obstruction', 'FEV1 grade A', '1.78 L', '3.12 L', 'Good effort']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('a phone with an unsynced test', () => {
  beforeEach(async () => {
    await saveRegionConfirmation(services.secureStorage);
    await saveStoredAccount(services.secureStorage, ACCOUNT);
    (await openAccountDatabase(services, OWNER_ID)).store.runTransaction(storeUnsyncedTest);
  });

  async function launchApp(expectedText: string | RegExp) {
    render(<App services={services} />, { wrapper: StrictMode });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }

  async function requestDeletionOffline() {
    services.network.setOnline(false);
    await launchApp('Marta Nowak');
    await pressTab('Settings');
    await pressButton(/Request data deletion/);
    await pressButton('Delete my account and data');
    await pressButton('Delete everything');
    await screen.findByText(/will be sent when you are back online/);
  }

  it('opens the patient list while Firebase Auth is stalled', async () => {
    stallFirebaseAuth();

    await launchApp('Marta Nowak');
  });

  it('opens the patient list with an expired sign-in, and offers to sign in again', async () => {
    await launchApp('Marta Nowak');

    await pressButton('Sign in again');

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });

  it('warns about the test at sign-out, and keeps it', async () => {
    await launchApp('Marta Nowak');
    await pressTab('Settings');

    await pressButton('Sign out');
    expect(screen.getByText(/1 test has not been uploaded/)).toBeOnTheScreen();
    await pressButton('Yes, sign out');

    const { store } = await openAccountDatabase(services, OWNER_ID);
    expect(findRecord(store.database, 'session', 'session-1')).toEqual(details.session);
  });

  it('opens an empty database for another clinician', async () => {
    await saveStoredAccount(services.secureStorage, OTHER_ACCOUNT);

    await launchApp('Patients not downloaded yet');
  });

  it('erases the database and its key at once on an offline deletion request', async () => {
    await requestDeletionOffline();

    expect(await services.databaseDriver.hasDatabase(DATABASE_NAME)).toBe(false);
    expect(await services.secureStorage.getItem('database-key-clinician-1')).toBeNull();
  });

  it('still shows the unsent request after a restart', async () => {
    await requestDeletionOffline();
    screen.unmount();

    await launchApp(/will be sent when you are back online/);
  });

  it('finishes an erasure that a crash interrupted', async () => {
    await addPendingDeletion(services.secureStorage, DELETION);
    const deleteStoredPdfs = jest.spyOn(services.reportFiles, 'deleteStoredPdfs');
    const cancelAll = jest.spyOn(services.notifications, 'cancelAll');

    await launchApp(/records are erased/);

    expect(await services.databaseDriver.hasDatabase(DATABASE_NAME)).toBe(false);
    expect(deleteStoredPdfs).toHaveBeenCalled();
    expect(cancelAll).toHaveBeenCalled();
  });

  it('keeps the database when the sign-in has expired and the server is unreachable', async () => {
    await launchApp(/Your sign-in has expired/);

    await advanceTime(60_000);

    expect(screen.getByText('Marta Nowak')).toBeOnTheScreen();
  });

  describe('whose account was deleted on another device', () => {
    function confirmDeletionOnServer() {
      const result = { uid: OWNER_ID, isDeleted: true };
      jest
        .spyOn(global, 'fetch')
        .mockResolvedValue({ status: 200, json: async () => ({ result }) } as Response);
    }

    afterEach(() => jest.restoreAllMocks());

    it('erases the database, its key and the PDFs', async () => {
      await services.reportFiles.printPdf('<p>Report</p>', 'report.pdf');
      confirmDeletionOnServer();

      await launchApp(/deleted on another device/);

      expect(await services.databaseDriver.hasDatabase(DATABASE_NAME)).toBe(false);
      expect(await services.secureStorage.getItem('database-key-clinician-1')).toBeNull();
      expect(services.reportFiles.hasPdf('report.pdf')).toBe(false);
    });

    it('shows the reason after an offline restart, until it is dismissed', async () => {
      confirmDeletionOnServer();
      await launchApp(/deleted on another device/);
      screen.unmount();
      services.network.setOnline(false);
      await launchApp(/deleted on another device/);

      await pressButton('Continue');

      expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
    });

    it('erases the database that a sign-out has left', async () => {
      await launchApp(/Your sign-in has expired/);
      confirmDeletionOnServer();

      await pressButton('Sign in again');

      await screen.findByText(/deleted on another device/);
      expect(await services.databaseDriver.hasDatabase(DATABASE_NAME)).toBe(false);
    });
  });

  it('keeps a request that needs a new sign-in', async () => {
    await requestDeletionOffline();
    act(() => services.network.setOnline(true));
    await screen.findByText(/Sign in to this account to send it/);

    await pressButton('Continue');

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
    expect(await listPendingDeletions(services.secureStorage)).toMatchObject([{ uid: OWNER_ID }]);
  });
});
