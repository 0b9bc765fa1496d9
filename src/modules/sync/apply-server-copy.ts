import isEqual from 'fast-deep-equal';

import type { Database } from '@/src/lib/database/database-driver';
import { isPatientDeleted, unmarkPatientDeleted } from '@/src/lib/database/deleted-patients';
import {
  deleteOutboxEntry,
  findOutboxEntry,
  replaceOutboxEntry,
  type OutboxEntry,
} from '@/src/lib/database/outbox-entries';
import { findRecord } from '@/src/lib/database/record-rows';
import type { StoredRecords, SyncedRecordType } from '@/src/lib/database/record-types';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { insertSyncNotice } from '@/src/lib/database/sync-notices';
import { ANNOTATION_FIELDS, isSameMeasurement } from '@/src/modules/sync/merge-session';
import { isDeletionTarget } from '@/src/modules/sync/pending-edits';
import { omitFields, pickFields } from '@/src/records/field-values';
import type { Session } from '@/src/records/session';

function hasMeasurementEdit(entry: OutboxEntry | null): boolean {
  if (entry?.recordType !== 'session') return false;
  return entry.changedFields.some((field) => !ANNOTATION_FIELDS.includes(field));
}

/** An edited measurement stays whole, so that it matches the trials and results on this phone. */
function getPendingValues<Copy extends object>(entry: OutboxEntry, local: Copy): Partial<Copy> {
  const measurement = hasMeasurementEdit(entry) ? omitFields(local, ANNOTATION_FIELDS) : {};
  return { ...measurement, ...pickFields(local, entry.changedFields) };
}

/** Stores server, except for the fields of a pending edit, which the upload merges. */
export function applyServerCopy<Type extends SyncedRecordType>(
  writer: RecordWriter,
  recordType: Type,
  server: StoredRecords[Type],
): void {
  const { database } = writer;
  const key = { recordType, recordId: server.id };
  const entry = findOutboxEntry(database, key);
  if (entry?.operation === 'delete') {
    // server may be newer than an upload in flight, whose acknowledgement must not clear the entry.
    if (isDeletionTarget(entry, server)) return replaceOutboxEntry(database, entry);
    deleteOutboxEntry(database, key);
  }
  if (recordType === 'patient' && isPatientDeleted(database, server.id)) {
    unmarkPatientDeleted(database, server.id);
    insertSyncNotice(database, { ...key, kind: 'restored' });
  }
  const local = findRecord(database, recordType, server.id);
  const copy = entry && local ? { ...server, ...getPendingValues(entry, local) } : server;
  if (!isEqual(copy, local)) writer.saveLocalCopy(recordType, copy);
  if (entry && !isEqual(copy, server)) replaceOutboxEntry(database, entry);
}

/** Whether storing server alone would leave it beside the trials and results of another revision. */
export function areDetailsStale(database: Database, server: Session): boolean {
  const local = findRecord(database, 'session', server.id);
  if (local === null || findRecord(database, 'sessionResults', server.id) === null) return false;
  const entry = findOutboxEntry(database, { recordType: 'session', recordId: server.id });
  if (hasMeasurementEdit(entry)) return false;
  // Adding a trial that changes no result changes only updatedAt.
  const hasAddedTrial =
    server.updatedAt > local.updatedAt &&
    isEqual({ ...local, updatedAt: server.updatedAt }, server);
  return hasAddedTrial || !isSameMeasurement(local, server);
}
