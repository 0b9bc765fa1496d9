import type { Database } from '@/src/lib/database/database-driver';
import {
  deleteLocalRecords,
  listChildGroups,
  listRecordTree,
} from '@/src/lib/database/delete-records';
import { markPatientDeleted } from '@/src/lib/database/deleted-patients';
import { findOutboxEntry } from '@/src/lib/database/outbox-entries';
import { getRecord, type RecordKey } from '@/src/lib/database/record-rows';
import type { SyncedRecordType } from '@/src/lib/database/record-types';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { eraseDeletedPatients } from '@/src/modules/sync/orphans-repository';
import { hasPendingMove } from '@/src/modules/sync/pending-edits';
import type { Tombstone } from '@/src/records/server-documents';

/** The entry of a patient's message holds only a read mark. */
function hasUnsyncedContent(database: Database, key: RecordKey): boolean {
  if (findOutboxEntry(database, key) === null) return false;
  if (key.recordType !== 'message') return true;
  return getRecord(database, 'message', key.recordId).sender === 'clinician';
}

/**
 * The patient's records stay until isSwept confirms that the server holds none under this patient.
 * Unsynced records stay even then.
 */
function applyPatientTombstone(database: Database, { id, isSwept }: Tombstone): void {
  const patientGroup = { recordType: 'patient' as const, recordIds: [id] };
  markPatientDeleted(database, id, isSwept === true);
  deleteLocalRecords(database, [patientGroup]);
  if (!isSwept) return;
  for (const { recordType, recordIds } of listChildGroups(database, patientGroup)) {
    const syncedIds = recordIds.filter(
      (recordId) => !hasUnsyncedContent(database, { recordType, recordId }),
    );
    deleteLocalRecords(database, listRecordTree(database, { recordType, recordIds: syncedIds }));
  }
  eraseDeletedPatients(database);
}

/** A deletion takes precedence over a pending edit, but not over a move to another patient. */
export function applyTombstone(
  writer: RecordWriter,
  recordType: SyncedRecordType,
  tombstone: Tombstone,
): void {
  if (recordType === 'patient') return applyPatientTombstone(writer.database, tombstone);
  const entry = findOutboxEntry(writer.database, { recordType, recordId: tombstone.id });
  if (entry && hasPendingMove(writer.database, entry, tombstone)) return;
  writer.deleteLocalCopy(recordType, tombstone.id);
}
