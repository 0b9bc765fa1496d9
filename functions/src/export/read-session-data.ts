import {
  FieldPath,
  type DocumentData,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import {
  EXPORTED_PATIENT_FIELDS,
  EXPORTED_TRIAL_FIELDS,
  type ExportedSession,
} from '@/functions/src/export/exported-session';
import { firestore } from '@/functions/src/firebase-admin';
import {
  getDocumentPath,
  getResultsPath,
  isTombstone,
  SUBCOLLECTIONS,
} from '@/src/records/server-documents';

/** Sorts after every collection id and document id. */
const LAST_SEGMENT = '\uf8ff';

type SessionData = Record<keyof ExportedSession, unknown> & { id: string };

/** The patients of sessions by id, without deleted ones and those outside the study. */
async function readStudyPatients(
  sessions: QueryDocumentSnapshot[],
  studyCode: string | null,
): Promise<Map<string, DocumentData>> {
  if (sessions.length === 0) return new Map();
  const patientIds = new Set(sessions.map((session) => session.get('patientId')));
  const snapshots = await firestore.getAll(
    ...[...patientIds].map((id) => firestore.doc(getDocumentPath('patient', id))),
    { fieldMask: EXPORTED_PATIENT_FIELDS },
  );
  const studyPatients = snapshots
    .filter((patient) => patient.get('patientIdNo') !== undefined)
    .filter((patient) => studyCode === null || patient.get('studyCode') === studyCode);
  return new Map(studyPatients.map((patient) => [patient.id, patient.data()!]));
}

/** Reads one subcollection of all sessions with one query over their path range. Keys are session ids. */
async function readChildren(
  collectionGroup: Query,
  sessions: QueryDocumentSnapshot[],
): Promise<Map<string, DocumentData[]>> {
  const { docs } = await collectionGroup
    .where('ownerId', '==', sessions[0].get('ownerId'))
    .orderBy(FieldPath.documentId())
    .startAt(sessions[0].ref.path)
    .endAt(`${sessions.at(-1)!.ref.path}/${LAST_SEGMENT}/${LAST_SEGMENT}`)
    .get();
  const children = new Map(sessions.map(({ id }): [string, DocumentData[]] => [id, []]));
  for (const child of docs) children.get(child.get('sessionId'))?.push(child.data());
  return children;
}

/** The rules do not check the owner of a bdPairId or a preId, so this returns null for another's. */
async function readOwnedDocument(path: string, ownerId: string): Promise<DocumentData | null> {
  const data = (await firestore.doc(path).get()).data();
  return data?.ownerId === ownerId && !isTombstone(data) ? data : null;
}

async function readBdTestData(
  session: QueryDocumentSnapshot,
): Promise<Pick<SessionData, 'bdTest' | 'preResults'>> {
  const [bdPairId, ownerId] = [session.get('bdPairId'), session.get('ownerId')];
  const bdTest =
    bdPairId && (await readOwnedDocument(getDocumentPath('bdTest', bdPairId), ownerId));
  if (bdTest?.postId !== session.id) return { bdTest, preResults: [] };
  const resultsPath = getResultsPath(bdTest.preId);
  const preResults = await Promise.all(
    ['FEV1', 'FVC'].map((param) => readOwnedDocument(`${resultsPath}/${param}`, ownerId)),
  );
  return { bdTest, preResults: preResults.filter((result) => result !== null) };
}

/** Returns the unvalidated data of the candidates in the study. They must be one owner's, in id order. */
export async function readSessionData(
  candidates: QueryDocumentSnapshot[],
  studyCode: string | null,
): Promise<SessionData[]> {
  const patients = await readStudyPatients(candidates, studyCode);
  const sessions = candidates.filter((session) => patients.has(session.get('patientId')));
  if (sessions.length === 0) return [];

  const trialGroup = firestore.collectionGroup(SUBCOLLECTIONS.trial);
  const [results, trials, bdTestData] = await Promise.all([
    readChildren(firestore.collectionGroup(SUBCOLLECTIONS.result), sessions),
    readChildren(trialGroup.select(...EXPORTED_TRIAL_FIELDS), sessions),
    Promise.all(sessions.map(readBdTestData)),
  ]);
  return sessions.map((session, index) => ({
    id: session.id,
    session: session.data(),
    patient: patients.get(session.get('patientId')),
    results: results.get(session.id),
    // The one trial of an oximetry session holds only samples.
    trials: session.get('oximetryContext') ? [] : trials.get(session.id),
    ...bdTestData[index],
  }));
}
