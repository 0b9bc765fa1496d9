import isEqual from 'fast-deep-equal';

import type { Database } from '@/src/lib/database/database-driver';
import {
  addOutboxEntry,
  deleteOutboxEntry,
  findOutboxEntry,
} from '@/src/lib/database/outbox-entries';
import { upsertPreference, type Preference } from '@/src/lib/database/preferences';
import {
  deleteRecordRow,
  findRecord,
  getRecord,
  listRecordTree,
  upsertRecordRow,
  type RecordKey,
} from '@/src/lib/database/record-rows';
import { RECORD_TABLES } from '@/src/lib/database/record-tables';
import type {
  OutboxKey,
  RecordType,
  StoredRecords,
  SyncedRecordType,
} from '@/src/lib/database/record-types';
import { insertTombstone } from '@/src/lib/database/tombstone-rows';
import { mergeEdits } from '@/src/records/merge-edits';

type Fields = Record<string, unknown>;

/** A new record has no changed fields: it is uploaded whole if the server lacks it. */
function listChangedFields(previous: Fields | null, next: Fields): string[] {
  if (previous === null) return [];
  return Object.keys(next).filter((field) => !isEqual(previous[field], next[field]));
}

/** Whether the record can be moved to another patient. */
function isMovable(key: RecordKey): key is OutboxKey {
  return key.recordType === 'session' || key.recordType === 'bdTest';
}

/** The write operations of one transaction. */
export class RecordWriter {
  constructor(readonly database: Database) {}

  /** Stores record and queues its upload. */
  saveRecord<Type extends RecordType>(recordType: Type, record: StoredRecords[Type]): void {
    const key = RECORD_TABLES[recordType].getOutboxKey(record);
    const changedFields =
      key.recordType === recordType
        ? listChangedFields(findRecord(this.database, recordType, record.id), record)
        : [recordType];
    this.saveLocalCopy(recordType, record);
    this.queueUpload(key, changedFields);
  }

  /** Uploads changedFields of a stored record, even if this phone has not altered their values. */
  queueUpload(key: OutboxKey, changedFields: readonly string[]): void {
    addOutboxEntry(this.database, key, 'save', changedFields);
  }

  /** Applies changes to the current copy. Throws if the record has been deleted. */
  updateRecord<Type extends RecordType>(
    recordType: Type,
    recordId: string,
    changes: Partial<StoredRecords[Type]>,
  ): void {
    this.saveRecord(recordType, { ...getRecord(this.database, recordType, recordId), ...changes });
  }

  /** Saves a form that opened with the values in base, and merges any edit that arrived since. */
  saveEdit<Type extends SyncedRecordType>(
    recordType: Type,
    recordId: string,
    versions: Record<'base' | 'edited', Partial<StoredRecords[Type]>>,
  ): StoredRecords[Type] {
    const current = getRecord(this.database, recordType, recordId);
    const { merged } = mergeEdits({ ...versions, current });
    this.saveRecord(recordType, merged);
    return merged;
  }

  /** Deletes the record with everything that belongs to it, and queues its tombstone. */
  deleteRecord(recordType: SyncedRecordType, recordId: string): void {
    const key = { recordType, recordId };
    // The server may still hold a moved test under its former patient, so it needs its own tombstone.
    const unsyncedTestKeys = listRecordTree(this.database, key)
      .slice(1)
      .filter(isMovable)
      .filter((testKey) => findOutboxEntry(this.database, testKey) !== null);
    this.deleteLocalCopy(recordType, recordId);
    for (const deletedKey of [key, ...unsyncedTestKeys]) {
      insertTombstone(this.database, deletedKey);
      addOutboxEntry(this.database, deletedKey, 'delete');
    }
  }

  /** Deletes the record with everything that belongs to it but keptIds, without a tombstone. */
  deleteLocalCopy(recordType: RecordType, recordId: string, keptIds: readonly string[] = []): void {
    for (const key of listRecordTree(this.database, { recordType, recordId }, keptIds)) {
      deleteRecordRow(this.database, key);
      deleteOutboxEntry(this.database, key);
    }
  }

  /** Stores record without an upload. For data that came from the server. */
  saveLocalCopy<Type extends RecordType>(recordType: Type, record: StoredRecords[Type]): void {
    upsertRecordRow(this.database, recordType, record);
  }

  savePreference<Value>(preference: Preference<Value>, value: Value): void {
    upsertPreference(this.database, preference, value);
  }
}
