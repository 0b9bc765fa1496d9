import type { Database } from '@/src/lib/database/database-driver';
import { markPatientDeleted } from '@/src/lib/database/deleted-patients';
import {
  buildDeletionEntry,
  deleteOutboxEntry,
  findOutboxEntry,
  replaceOutboxEntry,
} from '@/src/lib/database/outbox-entries';
import {
  deleteRecordRow,
  findRecord,
  listRecordTree,
  type RecordKey,
} from '@/src/lib/database/record-rows';
import type { OutboxKey } from '@/src/lib/database/record-types';
import { deleteRecordNotices } from '@/src/lib/database/sync-notices';
import { PATIENT_RECORD_TYPES, type DeletionScope } from '@/src/records/server-documents';

type Deletion = { key: OutboxKey; scope: DeletionScope };

export function deleteLocalRecords(database: Database, keys: readonly RecordKey[]): void {
  for (const key of keys) {
    deleteRecordRow(database, key);
    deleteOutboxEntry(database, key);
    deleteRecordNotices(database, key.recordId);
  }
}

function isPatientRecordKey(key: RecordKey): key is OutboxKey {
  return PATIENT_RECORD_TYPES.some((recordType) => recordType === key.recordType);
}

/** The entry of a new message has no changed fields. */
function isUploadedMessage(database: Database, key: RecordKey): boolean {
  return key.recordType === 'message' && findOutboxEntry(database, key)?.changedFields.length !== 0;
}

/** The server deletes no record with its patient, so each one on this phone gets a tombstone. */
function listPatientDeletions(database: Database, key: OutboxKey, tree: RecordKey[]): Deletion[] {
  const messageCount = tree.filter((treeKey) => isUploadedMessage(database, treeKey)).length;
  const scope = { formerPatientId: key.recordId };
  return [
    ...tree.filter(isPatientRecordKey).map((recordKey) => ({ key: recordKey, scope })),
    { key, scope: { messageCount } },
  ];
}

/** Does nothing for a record that is not on this phone: the clinician cannot have seen it. */
export function deleteRecordTree(database: Database, key: OutboxKey): void {
  const record = findRecord(database, key.recordType, key.recordId);
  if (record === null) return;
  const tree = listRecordTree(database, key);
  const isPatient = key.recordType === 'patient';
  const deletions = isPatient
    ? listPatientDeletions(database, key, tree)
    : [{ key, scope: 'patientId' in record ? { formerPatientId: record.patientId } : {} }];
  const entries = deletions.map((deletion) =>
    buildDeletionEntry(database, deletion.key, deletion.scope),
  );
  if (isPatient) markPatientDeleted(database, key.recordId, false);
  deleteLocalRecords(database, tree);
  entries.forEach((entry) => replaceOutboxEntry(database, entry));
}
