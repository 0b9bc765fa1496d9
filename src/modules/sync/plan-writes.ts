import { eq } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import type { Database } from '@/src/lib/database/database-driver';
import type { OutboxEntry } from '@/src/lib/database/outbox-entries';
import { getRecord } from '@/src/lib/database/record-rows';
import { RECORD_SCHEMAS } from '@/src/lib/database/record-schemas';
import { reportChunks } from '@/src/lib/database/tables';
import { getTrialField, getTrialValue } from '@/src/lib/database/trial-edits';
import { addServerTimestamp } from '@/src/lib/firebase/server-timestamp';
import { findSessionDetails } from '@/src/modules/sessions/sessions-repository';
import { isSameMeasurement } from '@/src/modules/sync/merge-session';
import { omitFields, type FieldValues } from '@/src/records/field-values';
import type { Patient } from '@/src/records/patient';
import { toPatientDocument } from '@/src/records/patient-document';
import { RESULT_PARAMS, findResult, resultSchema } from '@/src/records/result';
import {
  getChunksPath,
  getDocumentPath,
  getMessagesPath,
  getResultsPath,
  listDetailDocuments,
  toSessionDocument,
  type ServerDocument,
} from '@/src/records/server-documents';
import type { Session } from '@/src/records/session';
import { trialSchema, type Trial } from '@/src/records/trial';

export type Write =
  ({ operation: 'set' | 'update' } & ServerDocument) | { operation: 'delete'; path: string };

export function getEntryPath(database: Database, { recordType, recordId }: OutboxEntry): string {
  if (recordType !== 'message') return getDocumentPath(recordType, recordId);
  return `${getMessagesPath(getRecord(database, 'message', recordId).patientId)}/${recordId}`;
}

function toDocumentData({ recordType }: OutboxEntry, record: object): object {
  if (recordType === 'patient') return toPatientDocument(record as Patient);
  return recordType === 'session' ? toSessionDocument(record as Session) : record;
}

/** An entry of release 1.0.0 lists "trial" for an edit of any trial. */
function isTrialEdited({ changedFields, baseFields }: OutboxEntry, trial: Trial): boolean {
  const field = getTrialField(trial);
  if (changedFields.includes('trial')) return true;
  return changedFields.includes(field) && !isEqual(baseFields[field], getTrialValue(trial));
}

function planDetailWrites(database: Database, entry: OutboxEntry, server: Session | null): Write[] {
  const details = findSessionDetails(database, entry.recordId);
  if (details === null) return [];
  const { session, results } = details;
  const trials = details.trials.filter((trial) => !server || isTrialEdited(entry, trial));
  if (server && trials.length === 0 && isSameMeasurement(session, server)) return [];

  const documents = listDetailDocuments({
    session,
    trials: trials.map((trial) => trialSchema.parse(trial)),
    results: results.map((result) => resultSchema.parse(result)),
  });
  const removedPaths = RESULT_PARAMS.filter(
    (param) => (server || session.corrections.length > 0) && !findResult(results, param),
  ).map((param) => `${getResultsPath(session.id)}/${param}`);
  return [
    ...documents.map((document): Write => ({ operation: 'set', ...document })),
    ...removedPaths.map((path): Write => ({ operation: 'delete', path })),
  ];
}

function planChunkWrites(database: Database, reportId: string): Write[] {
  const rows = database
    .select()
    .from(reportChunks)
    .where(eq(reportChunks.reportId, reportId))
    .all();
  return rows.map(({ record }) => ({
    operation: 'set',
    path: `${getChunksPath(reportId)}/${record.index}`,
    data: record,
  }));
}

function planChildWrites(database: Database, entry: OutboxEntry, server: object | null): Write[] {
  if (entry.recordType === 'session')
    return planDetailWrites(database, entry, server as Session | null);
  return entry.recordType === 'report' && !server ? planChunkWrites(database, entry.recordId) : [];
}

/**
 * Returns the writes that turn server, or a missing document, into the local copy. An update omits
 * unchanged fields, so it adds no schema default to a document of an earlier release. Throws if the
 * local copy fails its schema.
 */
export function planWrites(
  database: Database,
  entry: OutboxEntry,
  server: FieldValues | null,
): Write[] {
  const { recordType, recordId } = entry;
  const local: FieldValues = RECORD_SCHEMAS[recordType].parse(
    getRecord(database, recordType, recordId),
  );
  const childWrites = planChildWrites(database, entry, server);
  if (childWrites.length === 0 && isEqual(local, server)) return [];
  const unchangedFields = Object.keys(local).filter((field) =>
    isEqual(local[field], server?.[field]),
  );
  const data = addServerTimestamp(omitFields(toDocumentData(entry, local), unchangedFields));
  const path = getEntryPath(database, entry);
  return [{ operation: server ? 'update' : 'set', path, data }, ...childWrites];
}
