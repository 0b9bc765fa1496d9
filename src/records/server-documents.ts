import type { Session } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';

/** The top-level Firestore collection of each record type. A document's id is its record's id. */
export const COLLECTIONS = {
  clinician: 'clinicians',
  patient: 'patients',
  session: 'sessions',
  bdTest: 'bdTests',
  symptom: 'symptoms',
  reminder: 'reminders',
  report: 'reports',
  supportRequest: 'supportRequests',
  calibrationCheck: 'calibrationChecks',
  deletionRequest: 'deletionRequests',
} as const;

export const SUBCOLLECTIONS = {
  trial: 'trials',
  result: 'results',
  reportChunk: 'chunks',
  message: 'messages',
} as const;

/**
 * Every write to a top-level document or a message sets this field to the server timestamp. Phones
 * pull by it, so they never receive a write that omits it. Trials, results and chunks have none.
 */
export const SERVER_UPDATED_AT = 'serverUpdatedAt';

/** The records that belong to a patient and have tombstones of their own. */
export const PATIENT_RECORD_TYPES = ['session', 'bdTest', 'symptom', 'reminder'] as const;

export type PatientRecordType = (typeof PATIENT_RECORD_TYPES)[number];

/** The state of the deleting phone. A deletion by release 1.0.0 has neither field. */
export type DeletionScope = {
  /** For one of PATIENT_RECORD_TYPES: the patient that the record was deleted under. */
  formerPatientId?: string;
  /** For a patient: the number of uploaded messages in their conversation. */
  messageCount?: number;
};

/** Replaces a deleted document, so that no stale copy can recreate it. */
export type Tombstone = DeletionScope & {
  id: string;
  ownerId: string;
  isDeleted: true;
  /** The server sets this once it has removed the children of a patient, session or report. */
  isSwept: boolean;
};

export type ServerDocument = { path: string; data: Record<string, unknown> };

export function getDocumentPath(recordType: keyof typeof COLLECTIONS, recordId: string): string {
  return `${COLLECTIONS[recordType]}/${recordId}`;
}

export function getTrialsPath(sessionId: string): string {
  return `${getDocumentPath('session', sessionId)}/${SUBCOLLECTIONS.trial}`;
}

/** The id of a result document is its param. */
export function getResultsPath(sessionId: string): string {
  return `${getDocumentPath('session', sessionId)}/${SUBCOLLECTIONS.result}`;
}

/** The id of a chunk document is its index. */
export function getChunksPath(reportId: string): string {
  return `${getDocumentPath('report', reportId)}/${SUBCOLLECTIONS.reportChunk}`;
}

export function getMessagesPath(patientId: string): string {
  return `conversations/${patientId}/${SUBCOLLECTIONS.message}`;
}

export function createTombstone({ id, ownerId }: { id: string; ownerId: string }): Tombstone {
  return { id, ownerId, isDeleted: true, isSwept: false };
}

export function isTombstone(data: unknown): data is Tombstone {
  return (data as Partial<Tombstone> | undefined)?.isDeleted === true;
}

export function toSessionDocument(session: Session): Session & { syncState: 'synced' } {
  return { ...session, syncState: 'synced' };
}

/** The trial and result documents. They must be written in one commit with their session. */
export function listDetailDocuments({
  session,
  trials,
  results,
}: SessionDetails): ServerDocument[] {
  return [
    ...trials.map((data) => ({ path: `${getTrialsPath(session.id)}/${data.id}`, data })),
    ...results.map((data) => ({ path: `${getResultsPath(session.id)}/${data.param}`, data })),
  ];
}
