import { eq } from 'drizzle-orm';
import isEqual from 'fast-deep-equal';

import type { Database } from '@/src/lib/database/database-driver';
import type { LocalStore } from '@/src/lib/database/local-store';
import type { OutboxEntry } from '@/src/lib/database/outbox-entries';
import { getRecord } from '@/src/lib/database/record-rows';
import { RECORD_SCHEMAS } from '@/src/lib/database/record-schemas';
import { reportChunks } from '@/src/lib/database/tables';
import { addServerTimestamp } from '@/src/lib/firebase/server-timestamp';
import { findSessionDetails } from '@/src/modules/sessions/sessions-repository';
import { keepsLocalMeasurement, resolveConflict } from '@/src/modules/sync/resolve-conflict';
import type { Patient } from '@/src/records/patient';
import { toPatientDocument } from '@/src/records/patient-document';
import { RESULT_PARAMS, findResult, resultSchema } from '@/src/records/result';
import {
  createTombstone,
  getChunksPath,
  getDocumentPath,
  getMessagesPath,
  getResultsPath,
  isTombstone,
  listDetailDocuments,
  toSessionDocument,
  type ServerDocument,
} from '@/src/records/server-documents';
import type { Session } from '@/src/records/session';
import { trialSchema } from '@/src/records/trial';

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

function planDetailWrites(database: Database, entry: OutboxEntry, server: Session | null): Write[] {
  const details = findSessionDetails(database, entry.recordId);
  if (details === null) return [];
  const { session, trials, results } = details;
  if (server && !keepsLocalMeasurement({ ...entry, local: session, server })) return [];

  const documents = listDetailDocuments({
    session,
    trials: trialSchema.array().parse(trials),
    results: resultSchema.array().parse(results),
  });
  const removedPaths = RESULT_PARAMS.filter((param) => server && !findResult(results, param)).map(
    (param) => `${getResultsPath(session.id)}/${param}`,
  );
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
 * Returns the writes that apply entry to serverData, which is undefined for a missing document.
 * Throws if either copy fails its schema.
 */
export function planWrites(
  { database, ownerId }: LocalStore,
  entry: OutboxEntry,
  serverData: unknown,
): Write[] {
  const { recordType, recordId, changedFields } = entry;
  if (isTombstone(serverData)) return [];
  const path = getEntryPath(database, entry);
  if (entry.operation === 'delete') {
    const data = addServerTimestamp(createTombstone({ id: recordId, ownerId }));
    return [{ operation: 'set', path, data }];
  }

  const schema = RECORD_SCHEMAS[recordType];
  const local = schema.parse(getRecord(database, recordType, recordId));
  const server = serverData === undefined ? null : schema.parse(serverData);
  const merged = server ? resolveConflict(recordType, { local, server, changedFields }) : local;
  const childWrites = planChildWrites(database, entry, server);
  if (childWrites.length === 0 && isEqual(merged, server)) return [];
  // An update keeps the fields that only the server knows.
  const operation = server ? 'update' : 'set';
  return [
    { operation, path, data: addServerTimestamp(toDocumentData(entry, merged)) },
    ...childWrites,
  ];
}
