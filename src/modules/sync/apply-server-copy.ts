import isEqual from 'fast-deep-equal';

import type { Database } from '@/src/lib/database/database-driver';
import { findOutboxEntry } from '@/src/lib/database/outbox-entries';
import { findRecord } from '@/src/lib/database/record-rows';
import type { OutboxKey, StoredRecords, SyncedRecordType } from '@/src/lib/database/record-types';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { hasTombstone, insertTombstone } from '@/src/lib/database/tombstone-rows';
import { listPairedSessionIds } from '@/src/modules/sessions/session-pairs';
import { listOrphanedSessions } from '@/src/modules/sync/problems-repository';
import { keepsLocalMeasurement, resolveConflict } from '@/src/modules/sync/resolve-conflict';
import type { Session } from '@/src/records/session';

function hasDeletedParent(database: Database, record: StoredRecords[SyncedRecordType]): boolean {
  if ('patientId' in record) {
    return hasTombstone(database, { recordType: 'patient', recordId: record.patientId });
  }
  return (
    'sessionId' in record &&
    hasTombstone(database, { recordType: 'session', recordId: record.sessionId })
  );
}

/** A deletion wins over a pending edit, but a deleted patient's unsynced sessions are kept. */
export function applyTombstone(writer: RecordWriter, { recordType, recordId }: OutboxKey): void {
  const { database } = writer;
  insertTombstone(database, { recordType, recordId });
  const keptSessions = recordType === 'patient' ? listOrphanedSessions(database) : [];
  const keptIds = keptSessions
    .flatMap((session) => [...listPairedSessionIds(database, session), session.bdPairId])
    .filter((id) => id !== null);
  writer.deleteLocalCopy(recordType, recordId, keptIds);
}

/** Stores server underneath any pending edit, so that no server copy is ever skipped. */
export function applyServerCopy<Type extends SyncedRecordType>(
  writer: RecordWriter,
  recordType: Type,
  server: StoredRecords[Type],
): void {
  const { database } = writer;
  const key = { recordType, recordId: server.id };
  const local = findRecord(database, recordType, server.id);
  if (local === null) {
    const isDeleted = hasTombstone(database, key) || hasDeletedParent(database, server);
    if (!isDeleted) writer.saveLocalCopy(recordType, server);
    return;
  }
  const entry = findOutboxEntry(database, key);
  const merged = entry ? resolveConflict(recordType, { ...entry, local, server }) : server;
  if (!isEqual(merged, local)) writer.saveLocalCopy(recordType, merged);
  // server may be newer than an upload in flight, whose acknowledgement must then not clear the entry.
  if (!isEqual(merged, server)) writer.queueUpload(key, []);
}

/** Whether storing server alone could leave it beside the trials and results of another revision. */
export function outdatesDetails(database: Database, server: Session): boolean {
  const local = findRecord(database, 'session', server.id);
  if (local === null || findRecord(database, 'sessionResults', server.id) === null) return false;
  const entry = findOutboxEntry(database, { recordType: 'session', recordId: server.id });
  if (entry === null) return !isEqual(local, server);
  const conflict = { ...entry, local, server };
  return !keepsLocalMeasurement(conflict) && !isEqual(local, resolveConflict('session', conflict));
}
