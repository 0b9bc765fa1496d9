import { runInThisContext } from 'node:vm';

import { signInWithEmailAndPassword } from 'firebase/auth';
import { disableNetwork, enableNetwork, setLogLevel } from 'firebase/firestore';

import { auth } from '@/functions/src/firebase-admin';
import { createNetworkMonitor } from '@/src/lib/network/network-monitor';
import { createSyncEngine } from '@/src/modules/sync/sync-engine';
import { formatCalendarDate } from '@/src/shared/format/dates';
import { buildClinician } from '@/test/builders/clinician-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import {
  closeConnections,
  createTestAccount,
  type TestAccount,
} from '@/test/emulator/support/accounts';
import { createPhone, type Phone } from '@/test/emulator/support/phone';
import { recordSession, registerPatient } from '@/test/emulator/support/phone-actions';
import { createServerPatient, readServerDocument } from '@/test/emulator/support/server-data';
import { waitUntil } from '@/test/emulator/support/wait-until';

let account: TestAccount;
let phone: Phone;
let stopSync: (() => void) | undefined;

// The SDK logs a warning for each refused write.
beforeAll(() => setLogLevel('error'));

beforeEach(async () => {
  account = await createTestAccount({ clinician: null });
  phone = await createPhone(account);
});

afterEach(async () => {
  stopSync?.();
  await closeConnections();
});

function startEngine(
  { store, firebase }: Pick<Phone, 'store' | 'firebase'>,
  network = createNetworkMonitor(),
) {
  const engine = createSyncEngine({ store, firebase, network });
  stopSync = engine.startSync();
  return engine;
}

async function expectUpload(sessionId: string) {
  await waitUntil(() => phone.getSyncState('session', sessionId) === 'synced');
  expect(await readServerDocument(`sessions/${sessionId}`)).toMatchObject({ ownerId: account.uid });
}

it('uploads a test recorded offline when the network returns', async () => {
  const network = createNetworkMonitor();
  network.setOnline(false);
  const engine = startEngine(phone, network);
  const sessionId = recordSession(phone, registerPatient(phone));
  await waitUntil(() => engine.getState().authState === 'signedIn');
  expect(engine.getState().pullState).toBe('stopped');

  network.setOnline(true);

  await expectUpload(sessionId);
});

it('retries a refused upload after its backoff', async () => {
  const patient = buildPatient({ id: phone.store.createId(), ownerId: account.uid });
  startEngine(phone);
  const sessionId = recordSession(phone, patient);
  await waitUntil(() => phone.getSyncState('session', sessionId) === 'error');

  await createServerPatient(account.uid, patient);

  await expectUpload(sessionId);
});

it('receives a change from another device while it listens', async () => {
  const engine = startEngine(phone);
  await waitUntil(() => engine.getState().pullState === 'listening');

  const patient = await createServerPatient(account.uid);

  expect(await waitUntil(() => phone.findRecord('patient', patient.id))).toEqual(patient);
});

it('reports a failed pull state while its listeners are disconnected', async () => {
  const engine = startEngine(phone);
  const states: string[] = [];
  await waitUntil(() => engine.getState().pullState === 'listening');
  engine.subscribe(() => states.push(engine.getState().pullState));

  await disableNetwork(phone.firebase.firestore);
  await enableNetwork(phone.firebase.firestore);
  await waitUntil(() => states.includes('listening'));

  expect([...new Set(states)]).toEqual(['failed', 'listening']);
});

it('pulls again after the server was unreachable', async () => {
  const patient = await createServerPatient(account.uid);
  await disableNetwork(phone.firebase.firestore);
  const engine = startEngine(phone);
  await waitUntil(() => engine.getState().pullState === 'failed');

  await enableNetwork(phone.firebase.firestore);

  expect(await waitUntil(() => phone.findRecord('patient', patient.id))).toEqual(patient);
});

it.each([
  ['investigator', 'investigator'],
  ['nurse', 'clinician'],
] as const)('assigns a new %s the role %s', async (profession, expectedRole) => {
  const clinician = buildClinician({ id: account.uid, profession, role: null });
  phone.store.runTransaction((writer) => writer.saveRecord('clinician', clinician));

  startEngine(phone);

  await waitUntil(async () => (await readServerDocument(`clinicians/${account.uid}`))?.role);
  expect(await waitUntil(() => phone.findRecord('clinician', account.uid)?.role)).toBe(
    expectedRole,
  );
});

it("does not upload one clinician's test while another is signed in", async () => {
  const sessionId = recordSession(phone, registerPatient(phone));
  const { email, password } = await createTestAccount();
  await signInWithEmailAndPassword(phone.firebase.auth, email, password);

  const engine = startEngine(phone);
  await waitUntil(() => engine.getState().authState !== 'unknown');

  expect(engine.getState()).toEqual({ authState: 'signedOut', pullState: 'stopped' });
  expect(await readServerDocument(`sessions/${sessionId}`)).toBeUndefined();
  expect(phone.getSyncState('session', sessionId)).toBe('local');
});

it('keeps a test through a revoked sign-in, and uploads it after the next one', async () => {
  const engine = startEngine(phone);
  await auth.updateUser(account.uid, { disabled: true });
  await expect(phone.firebase.auth.currentUser!.getIdToken(true)).rejects.toThrow();
  await waitUntil(() => engine.getState().authState === 'signedOut');
  const sessionId = recordSession(phone, registerPatient(phone));

  await auth.updateUser(account.uid, { disabled: false });
  await signInWithEmailAndPassword(phone.firebase.auth, account.email, account.password);

  await expectUpload(sessionId);
});

describe('a date of birth', () => {
  // A test gets a copy of process.env. Only the real one changes the time zone.
  const { env }: NodeJS.Process = runInThisContext('process');
  const { timeZone: originalTimeZone } = Intl.DateTimeFormat().resolvedOptions();

  afterEach(() => {
    env.TZ = originalTimeZone;
  });

  it.each([
    ['America/Martinique', 240],
    ['Indian/Reunion', -240],
  ])('is unchanged after two syncs in %s', async (timeZone, offsetMin) => {
    env.TZ = timeZone;
    expect(new Date().getTimezoneOffset()).toBe(offsetMin);
    const secondPhone = await createPhone(account);
    const { id } = registerPatient(phone, { dob: '2017-11-01' });

    await phone.upload();
    await secondPhone.pull();
    secondPhone.store.runTransaction((writer) =>
      writer.updateRecord('patient', id, { heightCm: 131 }),
    );
    await secondPhone.upload();
    await phone.pull();

    const patient = phone.findRecord('patient', id)!;
    expect(patient).toMatchObject({ dob: '2017-11-01', heightCm: 131 });
    expect(formatCalendarDate(patient.dob)).toBe('1 Nov 2017');
  });
});
