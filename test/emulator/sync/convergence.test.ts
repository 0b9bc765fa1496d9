import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

import { setLogLevel } from 'firebase/firestore';

import { firestore } from '@/functions/src/firebase-admin';
import { evaluateSession } from '@/src/clinical/session/evaluate-session';
import { patients, sessions } from '@/src/lib/database/tables';
import { createNetworkMonitor } from '@/src/lib/network/network-monitor';
import { findSessionDetails, saveSessionChanges } from '@/src/modules/sessions/sessions-repository';
import { getOutboxSummary } from '@/src/modules/sync/outbox-repository';
import { listOrphanedSessions } from '@/src/modules/sync/problems-repository';
import { createSyncEngine } from '@/src/modules/sync/sync-engine';
import {
  closeConnections,
  createTestAccount,
  type TestAccount,
} from '@/test/emulator/support/accounts';
import { createPhone } from '@/test/emulator/support/phone';
import {
  applyCorrection,
  recordSession,
  registerPatient,
} from '@/test/emulator/support/phone-actions';
import { waitUntil } from '@/test/emulator/support/wait-until';
import { createSeededRandom, type SeededRandom } from '@/test/fakes/signals/seeded-random';

const STEP_COUNT = 120;

type RunningPhone = Awaited<ReturnType<typeof startPhone>>;

/** What the clinicians did, recorded independently of the sync code. */
type History = {
  /** Every patient that each session has been assigned to. */
  patientIdsBySession: Map<string, string[]>;
  deletedIds: Set<string>;
};

async function startPhone(account: TestAccount) {
  const phone = { ...(await createPhone(account)), network: createNetworkMonitor() };
  let stopSync = createSyncEngine(phone).startSync();
  return {
    ...phone,
    stopApp: () => stopSync(),
    restartApp() {
      stopSync();
      stopSync = createSyncEngine(phone).startSync();
    },
  };
}

function readRecords({ store: { database } }: RunningPhone) {
  return {
    patients: database
      .select()
      .from(patients)
      .orderBy(patients.id)
      .all()
      .map((row) => row.record),
    sessions: database
      .select()
      .from(sessions)
      .orderBy(sessions.id)
      .all()
      .map((row) => row.record),
  };
}

function listActions(
  phone: RunningPhone,
  random: SeededRandom,
  history: History,
): (() => unknown)[] {
  const { store, network } = phone;
  const records = readRecords(phone);
  const patient = random.pickItem(records.patients);
  const session = random.pickItem(records.sessions);
  const heightCm = random.nextInteger(150, 190);
  const id = `${store.ownerId}-${random.nextInteger(0, 2 ** 30)}`;

  function deleteRecord(recordType: 'patient' | 'session', recordId: string) {
    store.runTransaction((writer) => writer.deleteRecord(recordType, recordId));
    history.deletedIds.add(recordId);
  }

  function moveSession() {
    applyCorrection(phone, session.id, { ...patient, heightCm });
    history.patientIdsBySession.get(session.id)!.push(patient.id);
  }

  const addSession = () =>
    history.patientIdsBySession.set(recordSession(phone, patient, id), [patient.id]);

  return [
    () => registerPatient(phone, { id }),
    () => network.setOnline(!network.isOnline()),
    phone.restartApp,
    ...(patient ? [addSession, addSession, addSession] : []),
    patient &&
      (() =>
        store.runTransaction((writer) => writer.updateRecord('patient', patient.id, { heightCm }))),
    records.patients.length > 4 && (() => deleteRecord('patient', patient.id)),
    session &&
      (() =>
        store.runTransaction((writer) => saveSessionChanges(writer, session.id, { comment: id }))),
    records.sessions.length > 8 && (() => deleteRecord('session', session.id)),
    patient && session && findSessionDetails(store.database, session.id) && moveSession,
  ].filter((action) => typeof action === 'function');
}

async function listServerIds(ownerId: string, collectionId: string): Promise<string[]> {
  const { docs } = await firestore.collection(collectionId).where('ownerId', '==', ownerId).get();
  return docs.filter((document) => !document.get('isDeleted')).map(({ id }) => id);
}

/** Also does what a clinician must: it moves the sessions that have lost their patient. */
function isSettled(phone: RunningPhone): boolean {
  const { database } = phone.store;
  listOrphanedSessions(database)
    .filter(({ id }) => findSessionDetails(database, id))
    .forEach(({ id }) => applyCorrection(phone, id, registerPatient(phone)));
  const { waitingCount, unsyncedSessionCount } = getOutboxSummary(database);
  return waitingCount + unsyncedSessionCount === 0;
}

async function hasConverged([first, second]: RunningPhone[]): Promise<boolean> {
  const serverIds = await listServerIds(first.store.ownerId, 'sessions');
  if (![first, second].map(isSettled).every(Boolean)) return false;
  const records = readRecords(first);
  return (
    isDeepStrictEqual(records, readRecords(second)) &&
    serverIds.join() === records.sessions.map(({ id }) => id).join()
  );
}

let phones: RunningPhone[];

// The SDK logs a warning for each refused or contended write.
beforeAll(() => setLogLevel('error'));

afterEach(async () => {
  phones.forEach((phone) => phone.stopApp());
  await closeConnections();
});

it.each([1, 2, 3])(
  'converges after interleaved edits, deletions, outages and restarts (seed %d)',
  async (seed) => {
    const random = createSeededRandom(seed);
    const account = await createTestAccount();
    phones = await Promise.all([startPhone(account), startPhone(account)]);
    const history: History = { patientIdsBySession: new Map(), deletedIds: new Set() };

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      random.pickItem(listActions(random.pickItem(phones), random, history))();
      await sleep(random.nextInteger(0, 80));
    }
    phones.forEach(({ network }) => network.setOnline(true));
    await waitUntil(() => hasConverged(phones));

    const records = readRecords(phones[0]);
    const remainingIds = [...records.patients, ...records.sessions].map(({ id }) => id);
    const expectedSessionIds = [...history.patientIdsBySession]
      .filter(
        ([sessionId, patientIds]) =>
          ![sessionId, ...patientIds].some((id) => history.deletedIds.has(id)),
      )
      .map(([sessionId]) => sessionId);
    expect(expectedSessionIds).not.toEqual([]);
    expect(remainingIds).toEqual(expect.arrayContaining(expectedSessionIds));
    expect(remainingIds.filter((id) => history.deletedIds.has(id))).toEqual([]);
    const storedDetails = phones.flatMap(({ store }) =>
      records.sessions.flatMap(({ id }) => findSessionDetails(store.database, id) ?? []),
    );
    expect(storedDetails).toEqual(
      storedDetails.map(({ session, trials }) => evaluateSession(session, trials)),
    );
  },
);
