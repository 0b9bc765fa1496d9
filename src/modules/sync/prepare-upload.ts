import { replaceOutboxEntry, type OutboxEntry } from '@/src/lib/database/outbox-entries';
import { findRecord } from '@/src/lib/database/record-rows';
import { RECORD_SCHEMAS } from '@/src/lib/database/record-schemas';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { deleteRecordNotices, insertSyncNotice } from '@/src/lib/database/sync-notices';
import { addServerTimestamp } from '@/src/lib/firebase/server-timestamp';
import { applyServerCopy } from '@/src/modules/sync/apply-server-copy';
import { applyTombstone } from '@/src/modules/sync/apply-tombstone';
import type { Subcollections } from '@/src/modules/sync/download-session';
import { LOCAL_ONLY_CODE } from '@/src/modules/sync/outbox-conditions';
import { updateEntryValues } from '@/src/modules/sync/outbox-repository';
import {
  getEditedValues,
  hasPendingMove,
  isDeletionTarget,
} from '@/src/modules/sync/pending-edits';
import { getEntryPath, planWrites, type Write } from '@/src/modules/sync/plan-writes';
import { rebaseEdit } from '@/src/modules/sync/rebase-edit';
import type { FieldValues } from '@/src/records/field-values';
import { createTombstone, isTombstone, type Tombstone } from '@/src/records/server-documents';

/** An entry with its server document. data is undefined for a missing document. */
export type UploadItem = {
  entry: OutboxEntry;
  data: FieldValues | undefined;
  subcollections: Subcollections | null;
};

function prepareDeletion(
  writer: RecordWriter,
  { entry, data }: UploadItem,
  ownerId: string,
): Write[] {
  const { recordType, recordId, deletionScope } = entry;
  if (data && !isDeletionTarget(entry, data)) {
    applyServerCopy(writer, recordType, RECORD_SCHEMAS[recordType].parse(data));
    return [];
  }
  const tombstone = { ...createTombstone({ id: recordId, ownerId }), ...deletionScope };
  const path = getEntryPath(writer.database, entry);
  return [{ operation: 'set', path, data: addServerTimestamp(tombstone) }];
}

/**
 * A moved record replaces its tombstone. The rules refuse that for a home test, whose signal only
 * the server writes, and for a tombstone of release 1.0.0. Such a record stays on this phone.
 */
function prepareOverTombstone(
  writer: RecordWriter,
  entry: OutboxEntry,
  tombstone: Tombstone,
): Write[] {
  const { database } = writer;
  const { recordType, recordId } = entry;
  if (!hasPendingMove(database, entry, tombstone)) {
    applyTombstone(writer, recordType, tombstone);
    return [];
  }
  const isHomeTest = findRecord(database, 'session', recordId)?.isSupervised === false;
  if (tombstone.formerPatientId && !isHomeTest) return planWrites(database, entry, null);
  replaceOutboxEntry(database, { ...entry, errorCode: LOCAL_ONLY_CODE });
  deleteRecordNotices(database, recordId);
  insertSyncNotice(database, { recordType, recordId, kind: 'localOnly' });
  return [];
}

/**
 * Reconciles the local copy with the server's, and returns the writes to commit. The entry records
 * what is sent, because the commit can succeed without an acknowledgement.
 */
export function prepareUpload(writer: RecordWriter, item: UploadItem, ownerId: string): Write[] {
  const { database } = writer;
  const { entry, data, subcollections } = item;
  if (isTombstone(data)) return prepareOverTombstone(writer, entry, data);
  if (entry.operation === 'delete') return prepareDeletion(writer, item, ownerId);

  const server = data ? RECORD_SCHEMAS[entry.recordType].parse(data) : null;
  const rebasedValues = server && rebaseEdit(writer, entry, server, subcollections);
  const sentFields = getEditedValues(database, entry);
  // A document that is missing now can only exist later because these values were committed.
  const sentEntry = { ...entry, baseFields: rebasedValues ?? sentFields, sentFields };
  updateEntryValues(writer, sentEntry);
  return planWrites(database, sentEntry, server);
}
