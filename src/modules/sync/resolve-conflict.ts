import { addMilliseconds } from 'date-fns/addMilliseconds';
import isEqual from 'fast-deep-equal';

import type { StoredRecords, SyncedRecordType } from '@/src/lib/database/record-types';
import type { Report } from '@/src/records/report';
import type { Session } from '@/src/records/session';

/** A local copy with a pending edit of changedFields, and the server's copy of the same record. */
type Conflict<Copy> = { local: Copy; server: Copy; changedFields: readonly string[] };

/** Every other field of a session belongs to its measurement, with its trials and results. */
const SESSION_ANNOTATION_FIELDS = ['comment', 'updatedAt'];

function isMeasurementField(field: string): boolean {
  return !SESSION_ANNOTATION_FIELDS.includes(field);
}

function mergeFields<Copy extends object>(
  { local, server, changedFields }: Conflict<Copy>,
  serverFields: readonly string[] = [],
): Copy {
  const localEntries = Object.entries(local).filter(
    ([field]) => changedFields.includes(field) && !serverFields.includes(field),
  );
  return { ...server, ...Object.fromEntries(localEntries) };
}

/** updatedAt identifies a revision, so it increases with each change whatever the phone's clock says. */
function mergeRevision<Copy extends { updatedAt: string }>(
  conflict: Conflict<Copy>,
  serverFields: readonly string[] = [],
): Copy {
  const { local, server } = conflict;
  const merged = mergeFields(conflict, [...serverFields, 'updatedAt']);
  if (local.updatedAt > server.updatedAt) return { ...merged, updatedAt: local.updatedAt };
  if (isEqual(merged, server)) return server;
  return { ...merged, updatedAt: addMilliseconds(server.updatedAt, 1).toISOString() };
}

/** An uncorrected copy is a repeat of the first upload, and must not undo a correction. */
export function keepsLocalMeasurement({
  local,
  server,
  changedFields,
}: Conflict<Session>): boolean {
  const isSuperseded = local.corrections.length === 0 && server.corrections.length > 0;
  return changedFields.some(isMeasurementField) && !isSuperseded;
}

function mergeSession(conflict: Conflict<Session>): Session {
  const annotationFields = conflict.changedFields.filter((field) => !isMeasurementField(field));
  const measurementFields = keepsLocalMeasurement(conflict)
    ? Object.keys(conflict.local).filter(isMeasurementField)
    : [];
  return mergeRevision({ ...conflict, changedFields: [...annotationFields, ...measurementFields] });
}

function mergeReport({ local, server }: Conflict<Report>): Report {
  const isRetry = server.sendState !== 'sent' && local.requestedAt > server.requestedAt;
  return isRetry ? { ...server, sendState: 'queued', requestedAt: local.requestedAt } : server;
}

const RESOLVERS: {
  [Type in SyncedRecordType]: (conflict: Conflict<StoredRecords[Type]>) => StoredRecords[Type];
} = {
  clinician: (conflict) => mergeFields(conflict, ['role']),
  patient: (conflict) => mergeRevision(conflict, ['companionLinked']),
  session: mergeSession,
  bdTest: mergeFields,
  symptom: mergeFields,
  reminder: (conflict) => mergeRevision(conflict, ['deliveryState', 'deliveryUpdatedAt']),
  message: mergeFields,
  report: mergeReport,
  supportRequest: ({ server }) => server,
  calibrationCheck: ({ server }) => server,
};

/**
 * The conflict rule of both the upload and the pull: the server's copy with the fields that this
 * phone edited. A session's measurement is taken whole from one side.
 */
export function resolveConflict<Type extends SyncedRecordType>(
  recordType: Type,
  conflict: Conflict<StoredRecords[Type]>,
): StoredRecords[Type] {
  return RESOLVERS[recordType](conflict);
}
