import {
  FieldPath,
  type DocumentData,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { warn as logWarning } from 'firebase-functions/logger';
import { ZodError } from 'zod';

import { buildTable } from '@/functions/src/export/export-table';
import {
  exportedPatientSchema,
  readExportedSession,
  type ExportedSession,
} from '@/functions/src/export/read-exported-session';
import { SESSION_COLUMNS } from '@/functions/src/export/session-columns';
import { TRIAL_COLUMNS } from '@/functions/src/export/trial-columns';
import { firestore } from '@/functions/src/firebase-admin';
import { parseCall } from '@/functions/src/parse-call';
import { exportRequestSchema, type ExportPage, type ExportRequest } from '@/src/records/export';
import { COLLECTIONS, getDocumentPath } from '@/src/records/server-documents';

const PAGE_SIZE = 200;

function buildPageQuery(ownerId: string, request: ExportRequest): Query {
  const { startedFrom, startedUntil, cursor } = request;
  let query = firestore
    .collection(COLLECTIONS.session)
    .where('ownerId', '==', ownerId)
    .orderBy('startedAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc');
  if (startedFrom) query = query.where('startedAt', '>=', startedFrom);
  if (startedUntil) query = query.where('startedAt', '<=', startedUntil);
  if (cursor) query = query.startAfter(cursor.startedAt, cursor.sessionId);
  return query.limit(PAGE_SIZE);
}

/** The patients of sessions by id, without deleted ones and those outside the study. */
async function readStudyPatients(
  sessions: QueryDocumentSnapshot[],
  studyCode: string | null,
): Promise<Map<string, DocumentData>> {
  if (sessions.length === 0) return new Map();
  const patientIds = new Set(sessions.map((session) => session.get('patientId')));
  const snapshots = await firestore.getAll(
    ...[...patientIds].map((id) => firestore.doc(getDocumentPath('patient', id))),
    { fieldMask: Object.keys(exportedPatientSchema.shape) },
  );
  const studyPatients = snapshots
    .filter((patient) => patient.get('patientIdNo') !== undefined)
    .filter((patient) => studyCode === null || patient.get('studyCode') === studyCode);
  return new Map(studyPatients.map((patient) => [patient.id, patient.data()!]));
}

/** Returns null for a malformed session, so that it cannot prevent the export of the others. */
async function tryReadSession(
  session: QueryDocumentSnapshot,
  patientData: DocumentData,
): Promise<ExportedSession | null> {
  try {
    return await readExportedSession(session.data(), patientData);
  } catch (error) {
    if (!(error instanceof ZodError)) throw error;
    logWarning(`${session.ref.path} is malformed`, { field: error.issues[0].path.join('.') });
    return null;
  }
}

/** Returns one page of the caller's sessions, newest first, as the rows of both CSV files. */
export const exportSessions = onCall(async (call): Promise<ExportPage> => {
  const { uid, data: request } = parseCall(call, exportRequestSchema);
  const { docs } = await buildPageQuery(uid, request).get();
  const patients = await readStudyPatients(docs, request.studyCode);
  const outcomes = await Promise.all(
    docs.flatMap((session) => {
      const patientData = patients.get(session.get('patientId'));
      return patientData ? [tryReadSession(session, patientData)] : [];
    }),
  );

  const sessions = outcomes.filter((outcome) => outcome !== null);
  const trials = sessions.flatMap((source) => source.trials.map((trial) => ({ ...source, trial })));
  const lastSession = docs.at(PAGE_SIZE - 1);
  return {
    sessions: buildTable(SESSION_COLUMNS, sessions),
    trials: buildTable(TRIAL_COLUMNS, trials),
    malformedCount: outcomes.length - sessions.length,
    scannedCount: docs.length,
    nextCursor: lastSession
      ? { startedAt: lastSession.get('startedAt'), sessionId: lastSession.id }
      : null,
  };
});
