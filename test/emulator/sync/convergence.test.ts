import { setLogLevel } from 'firebase/firestore';

import { evaluateSession } from '@/src/clinical/session/evaluate-session';
import { outbox, patients, sessions } from '@/src/lib/database/tables';
import { findSessionDetails, saveSessionChanges } from '@/src/modules/sessions/sessions-repository';
import { downloadSession } from '@/src/modules/sync/download-session';
import { findNextAttemptMs } from '@/src/modules/sync/outbox-repository';
import { listOrphanedSessions } from '@/src/modules/sync/problems-repository';
import { pullChanges } from '@/src/modules/sync/pull-changes';
import { uploadOutbox } from '@/src/modules/sync/upload-outbox';
import { closeConnections, createTestAccount } from '@/test/emulator/support/accounts';
import { createPhone, type Phone } from '@/test/emulator/support/phone';
import {
  applyCorrection,
  recordSession,
  registerPatient,
  uploadWithoutAcknowledgement,
} from '@/test/emulator/support/phone-actions';
import { waitForSweeps } from '@/test/emulator/support/wait-for-sweeps';
import { createSeededRandom, type SeededRandom } from '@/test/fakes/signals/seeded-random';

const STEP_COUNT = 150;
const SCENARIO_TIMEOUT_MS = 180_000;

type Action = () => unknown;

/** What the clinicians did, recorded independently of the sync code. */
type History = {
  /** Every patient that each session has been assigned to. */
  patientIdsBySession: Map<string, string[]>;
  deletedIds: Set<string>;
};

function readRecords({ store: { database } }: Phone) {
  const patientRows = database.select().from(patients).orderBy(patients.id).all();
  const sessionRows = database.select().from(sessions).orderBy(sessions.id).all();
  return {
    patients: patientRows.map((row) => row.record),
    sessions: sessionRows.map((row) => row.record),
  };
}

function listEditActions(phone: Phone, random: SeededRandom, history: History): Action[] {
  const { runTransaction, database, ownerId } = phone.store;
  const records = readRecords(phone);
  const patient = random.pickItem(records.patients);
  const session = random.pickItem(records.sessions);
  const heightCm = random.nextInteger(150, 190);
  const id = `${ownerId}-${random.nextInteger(0, 2 ** 30)}`;

  function addSession() {
    history.patientIdsBySession.set(recordSession(phone, patient, id), [patient.id]);
  }

  async function moveSession() {
    if (!findSessionDetails(database, session.id)) return downloadSession(phone.client, session.id);
    applyCorrection(phone, session.id, { ...patient, heightCm });
    history.patientIdsBySession.get(session.id)!.push(patient.id);
  }

  function deleteRecord(recordType: 'patient' | 'session', recordId: string) {
    runTransaction((writer) => writer.deleteRecord(recordType, recordId));
    history.deletedIds.add(recordId);
  }

  return [
    () => registerPatient(phone, { id }),
    ...(patient ? [addSession, addSession, addSession] : []),
    ...(patient && session ? [moveSession, moveSession] : []),
    patient &&
      (() => runTransaction((writer) => writer.updateRecord('patient', patient.id, { heightCm }))),
    session &&
      (() => runTransaction((writer) => saveSessionChanges(writer, session.id, { comment: id }))),
    records.patients.length > 4 && (() => deleteRecord('patient', patient.id)),
    records.sessions.length > 8 && (() => deleteRecord('session', session.id)),
  ].filter((action) => typeof action === 'function');
}

async function pullRecords({ client }: Phone): Promise<void> {
  await pullChanges(client, 'patient');
  await pullChanges(client, 'session');
}

/** Between these actions the phone is in an outage. The routines keep no state across a restart. */
function listSyncActions(phone: Phone): Action[] {
  async function killAppDuringUpload() {
    const app = new AbortController();
    const upload = uploadOutbox({ ...phone.client, signal: app.signal });
    app.abort();
    await Promise.allSettled([upload]);
  }

  const waitForServer = () => waitForSweeps(phone.store.ownerId);
  const hasChanges = findNextAttemptMs(phone.store.database) !== null;
  return [
    () => phone.upload().then(waitForServer),
    () => pullRecords(phone),
    () => pullChanges(phone.client, 'patient'),
    () => pullChanges(phone.client, 'session'),
    ...(hasChanges
      ? [killAppDuringUpload, () => uploadWithoutAcknowledgement(phone).then(waitForServer)]
      : []),
  ];
}

/** Also does what a clinician must: it moves the sessions that have lost their patient. */
async function syncPhone(phone: Phone): Promise<void> {
  await pullRecords(phone);
  for (const { id } of listOrphanedSessions(phone.store.database)) {
    applyCorrection(phone, id, registerPatient(phone));
  }
  await phone.upload();
  await waitForSweeps(phone.store.ownerId);
}

// The SDK logs a warning for each refused write.
beforeAll(() => setLogLevel('error'));

describe.each([1, 2])(
  'after interleaved edits, deletions, outages and restarts (seed %d)',
  (seed) => {
    const history: History = { patientIdsBySession: new Map(), deletedIds: new Set() };
    let phones: Phone[];
    let serverRecords: ReturnType<typeof readRecords>;

    beforeAll(async () => {
      const random = createSeededRandom(seed);
      const account = await createTestAccount();
      phones = await Promise.all([createPhone(account), createPhone(account)]);
      for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
        const phone = random.pickItem(phones);
        await random.pickItem([
          ...listEditActions(phone, random, history),
          ...listSyncActions(phone),
        ])();
      }
      for (const phone of [...phones, ...phones, ...phones]) await syncPhone(phone);

      const newPhone = await createPhone(account);
      await pullRecords(newPhone);
      serverRecords = readRecords(newPhone);
    }, SCENARIO_TIMEOUT_MS);

    afterAll(closeConnections);

    it('both phones equal the server, with nothing queued', () => {
      expect(phones.map(readRecords)).toEqual([serverRecords, serverRecords]);
      expect(phones.flatMap(({ store }) => store.database.select().from(outbox).all())).toEqual([]);
    });

    it('no session is lost unless it or its patient was deleted', () => {
      const expectedIds = [...history.patientIdsBySession]
        .filter((entry) => !entry.flat().some((id) => history.deletedIds.has(id)))
        .map(([sessionId]) => sessionId);

      expect(expectedIds).not.toEqual([]);
      expect(serverRecords.sessions.map(({ id }) => id)).toEqual(
        expect.arrayContaining(expectedIds),
      );
    });

    it('no session is duplicated', () => {
      expect(
        serverRecords.sessions.filter(({ id }) => !history.patientIdsBySession.has(id)),
      ).toEqual([]);
    });

    it('nothing deleted has come back', () => {
      const referencedIds = [
        ...serverRecords.patients.map(({ id }) => id),
        ...serverRecords.sessions.flatMap(({ id, patientId }) => [id, patientId]),
      ];

      expect(history.deletedIds.size).toBeGreaterThan(0);
      expect(referencedIds.filter((id) => history.deletedIds.has(id))).toEqual([]);
    });

    it('every session agrees with its results', () => {
      const storedDetails = phones.flatMap(({ store }) =>
        serverRecords.sessions.flatMap(({ id }) => findSessionDetails(store.database, id) ?? []),
      );

      expect(storedDetails).toEqual(
        storedDetails.map(({ session, trials }) => evaluateSession(session, trials)),
      );
    });
  },
);
