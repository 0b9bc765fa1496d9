import type { Database } from '@/src/lib/database/database-driver';
import { addOutboxEntry, deleteOutboxEntry } from '@/src/lib/database/outbox-entries';
import { upsertPreference, type Preference } from '@/src/lib/database/preferences';
import {
  deleteRecordRow,
  getRecord,
  listRecordTree,
  upsertRecordRow,
} from '@/src/lib/database/record-rows';
import { RECORD_TABLES } from '@/src/lib/database/record-tables';
import type { RecordType, StoredRecords, SyncedRecordType } from '@/src/lib/database/record-types';

/** What a write changed, and therefore which queries must read again. */
export type ChangeTopic = RecordType | 'outbox' | `preference:${string}`;

/** The write operations of one transaction. */
export class RecordWriter {
  readonly changedTopics = new Set<ChangeTopic>();

  constructor(readonly database: Database) {}

  /** Stores record and queues its upload. */
  saveRecord<Type extends RecordType>(recordType: Type, record: StoredRecords[Type]): void {
    this.saveLocalCopy(recordType, record);
    addOutboxEntry(this.database, RECORD_TABLES[recordType].getOutboxKey(record), 'save');
    this.changedTopics.add('outbox');
  }

  /** Applies changes to the current copy. Throws if the record has been deleted. */
  updateRecord<Type extends RecordType>(
    recordType: Type,
    recordId: string,
    changes: Partial<StoredRecords[Type]>,
  ): void {
    this.saveRecord(recordType, { ...getRecord(this.database, recordType, recordId), ...changes });
  }

  /** Deletes the record with everything that belongs to it, and queues its tombstone. */
  deleteRecord(recordType: SyncedRecordType, recordId: string): void {
    this.deleteLocalCopy(recordType, recordId);
    addOutboxEntry(this.database, { recordType, recordId }, 'delete');
  }

  /** Stores record without an upload. For data that came from the server. */
  saveLocalCopy<Type extends RecordType>(recordType: Type, record: StoredRecords[Type]): void {
    upsertRecordRow(this.database, recordType, record);
    this.changedTopics.add(recordType);
  }

  /** Deletes the record with everything that belongs to it, without a tombstone. */
  deleteLocalCopy(recordType: RecordType, recordId: string): void {
    for (const key of listRecordTree(this.database, { recordType, recordId })) {
      deleteRecordRow(this.database, key);
      deleteOutboxEntry(this.database, key);
      this.changedTopics.add(key.recordType).add('outbox');
    }
  }

  savePreference<Value>(preference: Preference<Value>, value: Value): void {
    upsertPreference(this.database, preference, value);
    this.changedTopics.add(`preference:${preference.key}`);
  }
}
