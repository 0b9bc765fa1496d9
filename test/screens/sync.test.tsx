import { randomUUID } from 'node:crypto';

import { act, render, screen } from '@testing-library/react-native';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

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
import { applyTombstone } from '@/src/modules/sync/apply-server-copy';
import { listDueEntries, markEntryFailed } from '@/src/modules/sync/outbox-repository';
import { malformedPathsPreference } from '@/src/modules/sync/problems-repository';
import { buildPatient, OWNER_ID } from '@/test/builders/patient-builder';
import { buildForcedDetails } from '@/test/builders/session-details-builder';
import { storeSessionDetails } from '@/test/builders/stored-session';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { openSqlJsDatabase } from '@/test/fakes/sql-js';
import { pressButton, pressTab } from '@/test/screens/support/actions';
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

function deletePatientElsewhere(writer: RecordWriter) {
  applyTombstone(writer, { recordType: 'patient', recordId: patient.id });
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

  it('says that the list is incomplete until the first pull has finished', async () => {
    stallFirebaseAuth();

    await renderApp({ services });

    expect(screen.getByText(/The list is not complete yet/)).toBeOnTheScreen();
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

describe('sync problems', () => {
  async function reviewProblems(...seeds: ((writer: RecordWriter) => void)[]) {
    const app = await renderApp({ seed: (writer) => seeds.forEach((seed) => seed(writer)) });
    await pressButton('Review');
    return app;
  }

  it('opens Correct details to move a test whose patient was deleted', async () => {
    const { navigation } = await reviewProblems(storeUnsyncedTest, deletePatientElsewhere);

    await pressButton('Move to a patient');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'CorrectDetails',
      params: { sessionId: 'session-1' },
    });
  });

  it('grades a test that the deletion interrupted before moving it', async () => {
    const { store } = await reviewProblems((writer) => {
      writer.saveRecord('session', { ...details.session, status: 'in_progress', grade: null });
      details.trials.forEach((trial) => writer.saveRecord('trial', trial));
    }, deletePatientElsewhere);

    await pressButton('Move to a patient');

    expect(findRecord(store.database, 'session', 'session-1')).toMatchObject({
      status: 'completed',
      grade: 'A',
    });
  });

  it('discards such a test after a confirmation', async () => {
    const { store } = await reviewProblems(storeUnsyncedTest, deletePatientElsewhere);

    await pressButton('Discard');
    await pressButton('Discard test');

    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
    expect(findRecord(store.database, 'session', 'session-1')).toBeNull();
  });

  it('lists both patients who share an ID number', async () => {
    await reviewProblems(storeUnsyncedTest, (writer) =>
      writer.saveLocalCopy('patient', { ...patient, id: 'patient-2' }),
    );

    expect(screen.getAllByText('ID 40217 · born 12 Aug 1968')).toHaveLength(2);
  });

  it('names a server document that could not be read', async () => {
    await reviewProblems((writer) =>
      writer.savePreference(malformedPathsPreference, ['patients/p-9']),
    );

    expect(screen.getByText('patients/p-9')).toBeOnTheScreen();
  });
});

describe('a phone with an unsynced test', () => {
  beforeEach(async () => {
    await saveRegionConfirmation(services.secureStorage);
    await saveStoredAccount(services.secureStorage, ACCOUNT);
    (await openAccountDatabase(services, OWNER_ID)).store.runTransaction(storeUnsyncedTest);
  });

  async function launchApp(expectedText: string | RegExp) {
    render(<App services={services} />);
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

  it('shows nothing of it to another clinician', async () => {
    await saveStoredAccount(services.secureStorage, OTHER_ACCOUNT);

    await launchApp('No patients yet');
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

  it('keeps a request that needs a new sign-in', async () => {
    await requestDeletionOffline();
    act(() => services.network.setOnline(true));
    await screen.findByText(/Sign in to this account to send it/);

    await pressButton('Continue');

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
    expect(await listPendingDeletions(services.secureStorage)).toMatchObject([{ uid: OWNER_ID }]);
  });
});
