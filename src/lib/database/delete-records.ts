import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { markPatientDeleted } from '@/src/lib/database/deleted-patients';
import type { OutboxEntry } from '@/src/lib/database/outbox-entries';
import { findRecord } from '@/src/lib/database/record-rows';
import { RECORD_TABLES } from '@/src/lib/database/record-tables';
import type { OutboxKey, RecordType, SyncedRecordType } from '@/src/lib/database/record-types';
import { outbox, syncNotices } from '@/src/lib/database/tables';
import { PATIENT_RECORD_TYPES, type DeletionScope } from '@/src/records/server-documents';

/** Keeps one insert below SQLite's limit of 32,766 parameters. */
const MAX_INSERTED_ENTRY_COUNT = 1000;

/** Each statement handles a whole group, so their number does not grow with a patient's history. */
type RecordGroup = { recordType: RecordType; recordIds: string[] };

type NewEntry = typeof outbox.$inferInsert;

function matchIds(column: Column, ids: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
}

function matchGroup(
  table: typeof outbox | typeof syncNotices,
  group: RecordGroup,
): SQL | undefined {
  return and(
    eq(table.recordType, group.recordType as SyncedRecordType),
    matchIds(table.recordId, group.recordIds),
  );
}

/** Omits empty groups. */
export function listChildGroups(database: Database, parents: RecordGroup): RecordGroup[] {
  const { children = [] } = RECORD_TABLES[parents.recordType];
  return children.flatMap(({ recordType, parentColumn }) => {
    const { table } = RECORD_TABLES[recordType];
    const query = database.select({ id: table.id }).from(table);
    const rows = query.where(matchIds(parentColumn, parents.recordIds)).all();
    return rows.length > 0 ? { recordType, recordIds: rows.map((row) => row.id as string) } : [];
  });
}

/** Returns root and the groups of all its descendants. */
export function listRecordTree(database: Database, root: RecordGroup): RecordGroup[] {
  const childGroups = listChildGroups(database, root);
  return [root, ...childGroups.flatMap((group) => listRecordTree(database, group))];
}

/** Also deletes their outbox entries and notices. */
export function deleteLocalRecords(database: Database, groups: RecordGroup[]): void {
  for (const group of groups) {
    const { table } = RECORD_TABLES[group.recordType];
    database.delete(table).where(matchIds(table.id, group.recordIds)).run();
    database.delete(outbox).where(matchGroup(outbox, group)).run();
    database.delete(syncNotices).where(matchGroup(syncNotices, group)).run();
  }
}

function listEntries(database: Database, group: RecordGroup): OutboxEntry[] {
  return database.select().from(outbox).where(matchGroup(outbox, group)).all();
}

/** After an unacknowledged move, an entry keeps each patientId that the server may still have. */
function buildDeletionEntries(
  database: Database,
  group: RecordGroup,
  deletionScope: DeletionScope,
): NewEntry[] {
  const entriesById = new Map(listEntries(database, group).map((entry) => [entry.recordId, entry]));
  return group.recordIds.map((recordId) => {
    const { baseFields, sentFields } = entriesById.get(recordId) ?? {};
    return {
      recordType: group.recordType as SyncedRecordType,
      recordId,
      operation: 'delete',
      changedFields: [],
      baseFields: { patientId: baseFields?.patientId ?? deletionScope.formerPatientId },
      sentFields: { patientId: sentFields?.patientId },
      deletionScope,
    };
  });
}

/** The entry of a new message has no changed fields. */
function countUploadedMessages(database: Database, tree: RecordGroup[]): number {
  const messages = tree.find(({ recordType }) => recordType === 'message');
  if (messages === undefined) return 0;
  const newEntries = listEntries(database, messages).filter(
    (entry) => entry.changedFields.length === 0,
  );
  return messages.recordIds.length - newEntries.length;
}

/** The server deletes no record with its patient, so each one on this phone gets a tombstone. */
function buildPatientEntries(
  database: Database,
  tree: RecordGroup[],
  formerPatientId: string,
): NewEntry[] {
  const recordEntries = tree
    .filter((group) => PATIENT_RECORD_TYPES.some((recordType) => recordType === group.recordType))
    .flatMap((group) => buildDeletionEntries(database, group, { formerPatientId }));
  const messageCount = countUploadedMessages(database, tree);
  return [...recordEntries, ...buildDeletionEntries(database, tree[0], { messageCount })];
}

/** Does nothing for a record that is not on this phone: the clinician cannot have seen it. */
export function deleteRecordTree(database: Database, { recordType, recordId }: OutboxKey): void {
  const record = findRecord(database, recordType, recordId);
  if (record === null) return;
  const tree = listRecordTree(database, { recordType, recordIds: [recordId] });
  const scope = 'patientId' in record ? { formerPatientId: record.patientId } : {};
  const entries =
    recordType === 'patient'
      ? buildPatientEntries(database, tree, recordId)
      : buildDeletionEntries(database, tree[0], scope);
  if (recordType === 'patient') markPatientDeleted(database, recordId, false);
  deleteLocalRecords(database, tree);
  for (let offset = 0; offset < entries.length; offset += MAX_INSERTED_ENTRY_COUNT) {
    const chunk = entries.slice(offset, offset + MAX_INSERTED_ENTRY_COUNT);
    database.insert(outbox).values(chunk).run();
  }
}
