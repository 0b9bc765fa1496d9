import isEqual from 'fast-deep-equal';

import type { Database } from '@/src/lib/database/database-driver';
import {
  deleteLocalRecords,
  deleteRecordTree,
  listRecordTree,
} from '@/src/lib/database/delete-records';
import { queueSave } from '@/src/lib/database/outbox-entries';
import { upsertPreference, type Preference } from '@/src/lib/database/preferences';
import { findRecord, getRecord, upsertRecordRow } from '@/src/lib/database/record-rows';
import { RECORD_TABLES } from '@/src/lib/database/record-tables';
import type { RecordType, StoredRecords, SyncedRecordType } from '@/src/lib/database/record-types';
import { insertOverwrittenValues } from '@/src/lib/database/sync-notices';
import { getTrialField, getTrialValue } from '@/src/lib/database/trial-edits';
import { pickFields, type FieldValues } from '@/src/records/field-values';
import { mergeEdits } from '@/src/records/merge-edits';
import type { Trial } from '@/src/records/trial';

/**
 * Returns the stored values that record replaces. A new record replaces none: it is uploaded whole
 * if the server lacks it.
 */
function getPreviousValues(
  recordType: RecordType,
  previous: FieldValues | null,
  record: FieldValues,
): FieldValues {
  if (recordType === 'trial') {
    return { [getTrialField(record as Trial)]: previous && getTrialValue(previous as Trial) };
  }
  if (previous === null) return {};
  const fields = Object.keys(record).filter((field) => !isEqual(previous[field], record[field]));
  return pickFields(previous, fields);
}

/** The write operations of one transaction. */
export class RecordWriter {
  constructor(readonly database: Database) {}

  /** Stores record and queues its upload. */
  saveRecord<Type extends RecordType>(recordType: Type, record: StoredRecords[Type]): void {
    this.replaceRecord(recordType, findRecord(this.database, recordType, record.id), record);
  }

  /** Applies changes to the current copy. Throws if the record has been deleted. */
  updateRecord<Type extends RecordType>(
    recordType: Type,
    recordId: string,
    changes: Partial<StoredRecords[Type]>,
  ): void {
    const current = getRecord(this.database, recordType, recordId);
    this.replaceRecord(recordType, current, { ...current, ...changes });
  }

  /** Saves a form that opened with the values in base, and merges any edit that arrived since. */
  saveEdit<Type extends SyncedRecordType>(
    recordType: Type,
    recordId: string,
    versions: Record<'base' | 'edited', Partial<StoredRecords[Type]>>,
  ): StoredRecords[Type] {
    const current = getRecord(this.database, recordType, recordId);
    const { merged, overwrittenValues } = mergeEdits({ ...versions, current });
    this.replaceRecord(recordType, current, merged);
    insertOverwrittenValues(this.database, { recordType, recordId }, overwrittenValues);
    return merged;
  }

  /** Deletes the record and its descendants on this phone, and queues their tombstones. */
  deleteRecord(recordType: SyncedRecordType, recordId: string): void {
    deleteRecordTree(this.database, { recordType, recordId });
  }

  /** Deletes the record and its descendants on this phone only. */
  deleteLocalCopy(recordType: RecordType, recordId: string): void {
    const tree = listRecordTree(this.database, { recordType, recordIds: [recordId] });
    deleteLocalRecords(this.database, tree);
  }

  /** Stores record without an upload. For data that came from the server. */
  saveLocalCopy<Type extends RecordType>(recordType: Type, record: StoredRecords[Type]): void {
    upsertRecordRow(this.database, recordType, record);
  }

  savePreference<Value>(preference: Preference<Value>, value: Value): void {
    upsertPreference(this.database, preference, value);
  }

  private replaceRecord<Type extends RecordType>(
    recordType: Type,
    previous: StoredRecords[Type] | null,
    record: StoredRecords[Type],
  ): void {
    const key = RECORD_TABLES[recordType].getOutboxKey(record);
    queueSave(this.database, key, getPreviousValues(recordType, previous, record));
    this.saveLocalCopy(recordType, record);
  }
}
