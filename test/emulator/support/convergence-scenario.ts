import { patients, sessions } from '@/src/lib/database/tables';
import { findSessionDetails, saveSessionChanges } from '@/src/modules/sessions/sessions-repository';
import { downloadPatientSessions } from '@/src/modules/sync/download-patient-sessions';
import { downloadSession } from '@/src/modules/sync/download-session';
import { listOrphanGroups, listPatientRecords } from '@/src/modules/sync/orphans-repository';
import { findNextAttemptMs } from '@/src/modules/sync/outbox-repository';
import { pullChanges } from '@/src/modules/sync/pull-changes';
import { uploadOutbox } from '@/src/modules/sync/upload-outbox';
import { mergePatients, registerPatientAgain } from '@/src/modules/sync-problems/merge-patients';
import { DIAGNOSES, type Patient } from '@/src/records/patient';
import type { Session } from '@/src/records/session';
import type { Phone } from '@/test/emulator/support/phone';
import {
  correctDetails,
  deleteRecord,
  editRecord,
  moveSession,
  recordSession,
  registerPatient,
  rejectTrial,
  uploadWithoutAcknowledgement,
} from '@/test/emulator/support/phone-actions';
import { waitForSweeps } from '@/test/emulator/support/wait-for-sweeps';
import type { SeededRandom } from '@/test/fakes/signals/seeded-random';

type Action = () => unknown;
type Placement = { sessionId: string; patientId: string };

/** The clinician's actions, recorded independently of the sync code. */
export type History = {
  /** One for each recording and each move of a session. */
  placements: Placement[];
  /** The placements that a phone has moved a session out of. */
  departures: Placement[];
  /** The placements that a phone showed when it deleted the session or the patient. */
  deletions: Placement[];
  commentLines: { sessionId: string; line: string }[];
  diagnoses: { patientId: string; diagnosis: Patient['diagnoses'][number] }[];
};

type Context = { phone: Phone; random: SeededRandom; history: History };

export function readRecords({ store: { database } }: Phone) {
  const patientRows = database.select().from(patients).orderBy(patients.id).all();
  const sessionRows = database.select().from(sessions).orderBy(sessions.id).all();
  return {
    patients: patientRows.map((row) => row.record),
    sessions: sessionRows.map((row) => row.record),
  };
}

export async function pullRecords({ client }: Phone): Promise<void> {
  await pullChanges(client, 'patient');
  await pullChanges(client, 'session');
}

function createId({ phone, random }: Context): string {
  return `${phone.store.ownerId}-${random.nextInteger(1e8, 1e9 - 1)}`;
}

function listPlacements({ store }: Phone, patientId: string): Placement[] {
  const { session } = listPatientRecords(store.database, patientId);
  return session.map(({ id }) => ({ sessionId: id, patientId }));
}

function recordMoves(history: History, departures: Placement[], patientId: string): void {
  history.departures.push(...departures);
  history.placements.push(...departures.map(({ sessionId }) => ({ sessionId, patientId })));
}

function listPatientActions(context: Context, patient: Patient): Action[] {
  const { phone, random, history } = context;
  const patientId = patient.id;

  function addSession() {
    history.placements.push({
      sessionId: recordSession(phone, patient, createId(context)),
      patientId,
    });
  }

  function addDiagnosis() {
    const diagnosis = random.pickItem([...DIAGNOSES]);
    editRecord(phone, 'patient', patientId, {
      diagnoses: [...new Set([...patient.diagnoses, diagnosis])],
    });
    history.diagnoses.push({ patientId, diagnosis });
  }

  return [addSession, addSession, addSession, addDiagnosis, addDiagnosis];
}

function listRemovalActions(
  { phone, history }: Context,
  { id }: Patient,
  target: Patient,
): Action[] {
  function deletePatient() {
    history.deletions.push(...listPlacements(phone, id));
    deleteRecord(phone, 'patient', id);
  }

  async function mergePatient() {
    await downloadPatientSessions(phone.client, id);
    recordMoves(history, listPlacements(phone, id), target.id);
    phone.store.runTransaction((writer) => mergePatients(writer, target.id, id));
  }

  return [deletePatient, mergePatient];
}

function listSessionActions(context: Context, session: Session, target?: Patient): Action[] {
  const { phone, random, history } = context;
  const { id: sessionId, patientId } = session;

  function addCommentLine() {
    const line = createId(context).slice(-9);
    const comment = session.comment ? `${session.comment}\n${line}` : line;
    phone.store.runTransaction((writer) => saveSessionChanges(writer, sessionId, { comment }));
    history.commentLines.push({ sessionId, line });
  }

  function deleteSession() {
    history.deletions.push({ sessionId, patientId });
    deleteRecord(phone, 'session', sessionId);
  }

  function moveToTarget() {
    recordMoves(history, [{ sessionId, patientId }], target!.id);
    moveSession(phone, sessionId, target!.id);
  }

  const corrections = [
    ...(target ? [moveToTarget, moveToTarget] : []),
    () => correctDetails(phone, sessionId, { heightCm: random.nextInteger(150, 190) }),
    () => rejectTrial(phone, sessionId, random.nextInteger(1, 3)),
  ];
  const download = () => downloadSession(phone.client, sessionId);
  const hasDetails = findSessionDetails(phone.store.database, sessionId) !== null;
  return [
    addCommentLine,
    addCommentLine,
    deleteSession,
    ...(hasDetails ? corrections : [download, download, download]),
  ];
}

/** Picks among the first records only, so that the phones often change the same ones. */
function listEditActions(context: Context): Action[] {
  const { phone, random } = context;
  const records = readRecords(phone);
  const patient = random.pickItem(records.patients.slice(0, 3));
  const session = random.pickItem(records.sessions.slice(0, 3));
  const pickOtherPatient = (patientId: string) =>
    random.pickItem(records.patients.filter(({ id }) => id !== patientId));

  return [
    () => registerPatient(phone, { id: createId(context) }),
    ...(patient ? listPatientActions(context, patient) : []),
    ...(records.patients.length > 2
      ? listRemovalActions(context, patient, pickOtherPatient(patient.id))
      : []),
    ...(session ? listSessionActions(context, session, pickOtherPatient(session.patientId)) : []),
  ];
}

/** Between these actions the phone is offline. The routines keep no state across a restart. */
function listSyncActions(phone: Phone): Action[] {
  async function abortUpload() {
    const controller = new AbortController();
    const upload = uploadOutbox({ ...phone.client, signal: controller.signal });
    controller.abort();
    await Promise.allSettled([upload]);
  }

  const waitForServer = () => waitForSweeps(phone.store.ownerId);
  const upload = () => phone.upload().then(waitForServer);
  const hasChanges = findNextAttemptMs(phone.store.database) !== null;
  return [
    () => pullRecords(phone),
    () => pullChanges(phone.client, 'patient'),
    () => pullChanges(phone.client, 'session'),
    ...(hasChanges
      ? [upload, upload, abortUpload, () => uploadWithoutAcknowledgement(phone).then(waitForServer)]
      : []),
  ];
}

/** Also resolves Sync problems: it registers each deleted patient who has records again. */
async function syncPhone(context: Context): Promise<void> {
  const { phone, history } = context;
  await phone.upload();
  await waitForSweeps(phone.store.ownerId);
  await pullRecords(phone);
  for (const { patientId, patient } of listOrphanGroups(phone.store.database)) {
    const id = createId(context);
    recordMoves(history, listPlacements(phone, patientId), id);
    phone.store.runTransaction((writer) => registerPatientAgain(writer, patient!, id));
  }
}

/** Starts from shared records, runs stepCount random actions, and syncs until the phones agree. */
export async function runScenario(
  phones: Phone[],
  random: SeededRandom,
  stepCount: number,
): Promise<History> {
  const history: History = {
    placements: [],
    departures: [],
    deletions: [],
    commentLines: [],
    diagnoses: [],
  };
  const contexts = phones.map((phone) => ({ phone, random, history }));
  for (const context of [...contexts, ...contexts]) {
    const [addSession] = listPatientActions(
      context,
      registerPatient(context.phone, { id: createId(context) }),
    );
    addSession();
    await syncPhone(context);
  }
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    const context = random.pickItem(contexts);
    await random.pickItem([...listEditActions(context), ...listSyncActions(context.phone)])();
  }
  for (const context of [...contexts, ...contexts, ...contexts, ...contexts])
    await syncPhone(context);
  return history;
}
