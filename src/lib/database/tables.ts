import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { StoredRecords, SyncedRecordType } from '@/src/lib/database/record-types';
import type { FieldValues } from '@/src/records/field-values';
import type { OverwrittenValue } from '@/src/records/merge-edits';
import type { DeletionScope } from '@/src/records/server-documents';
import type { Grade, Session } from '@/src/records/session';

// A record table holds the document in its `record` column, in the shape that Firestore stores.
// The other columns are copies that queries filter, sort or plot by: see record-tables.ts.

export const clinicians = sqliteTable('clinicians', {
  id: text().primaryKey(),
  record: text({ mode: 'json' }).$type<StoredRecords['clinician']>().notNull(),
});

export const patients = sqliteTable(
  'patients',
  {
    id: text().primaryKey(),
    sortKey: text().notNull(),
    searchText: text().notNull(),
    patientIdKey: text().notNull(),
    studyCode: text(),
    record: text({ mode: 'json' }).$type<StoredRecords['patient']>().notNull(),
  },
  (table) => [
    index('patients_by_name').on(table.sortKey, table.id, table.searchText),
    index('patients_by_id_key').on(table.patientIdKey),
    index('patients_by_study_code').on(table.studyCode, table.sortKey, table.id),
  ],
);

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    patientId: text().notNull(),
    type: text().$type<Session['type']>().notNull(),
    status: text().$type<Session['status']>().notNull(),
    startedAt: text().notNull(),
    grade: text().$type<Grade>(),
    fev1PctPred: real(),
    fev1Z: real(),
    isSupervised: integer({ mode: 'boolean' }).notNull().default(true),
    record: text({ mode: 'json' }).$type<StoredRecords['session']>().notNull(),
  },
  (table) => [
    index('sessions_by_patient').on(table.patientId, table.startedAt),
    index('sessions_by_status').on(table.status, table.patientId, table.startedAt),
  ],
);

export const trials = sqliteTable(
  'trials',
  {
    id: text().primaryKey(),
    sessionId: text().notNull(),
    index: integer().notNull(),
    record: text({ mode: 'json' }).$type<StoredRecords['trial']>().notNull(),
  },
  (table) => [uniqueIndex('trials_by_session').on(table.sessionId, table.index)],
);

export const sessionResults = sqliteTable('session_results', {
  id: text().primaryKey(),
  record: text({ mode: 'json' }).$type<StoredRecords['sessionResults']>().notNull(),
});

export const bdTests = sqliteTable(
  'bd_tests',
  {
    id: text().primaryKey(),
    patientId: text().notNull(),
    closedAt: text(),
    /** Not part of the record: only the phone that started a test continues it. */
    isStartedHere: integer({ mode: 'boolean' }).notNull().default(false),
    record: text({ mode: 'json' }).$type<StoredRecords['bdTest']>().notNull(),
  },
  (table) => [
    index('bd_tests_by_patient').on(table.patientId),
    index('bd_tests_by_closed_at').on(table.closedAt),
  ],
);

export const symptoms = sqliteTable(
  'symptoms',
  {
    id: text().primaryKey(),
    patientId: text().notNull(),
    date: text().notNull(),
    record: text({ mode: 'json' }).$type<StoredRecords['symptom']>().notNull(),
  },
  (table) => [index('symptoms_by_patient').on(table.patientId, table.date)],
);

export const reminders = sqliteTable(
  'reminders',
  {
    id: text().primaryKey(),
    patientId: text().notNull(),
    record: text({ mode: 'json' }).$type<StoredRecords['reminder']>().notNull(),
  },
  (table) => [index('reminders_by_patient').on(table.patientId)],
);

export const messages = sqliteTable(
  'messages',
  {
    id: text().primaryKey(),
    patientId: text().notNull(),
    sender: text().$type<StoredRecords['message']['sender']>().notNull(),
    sentAt: text().notNull(),
    /** While the record's isRead is null, this keeps the mark that 1.0.0 set on this phone. */
    isRead: integer({ mode: 'boolean' }).notNull().default(true),
    record: text({ mode: 'json' }).$type<StoredRecords['message']>().notNull(),
  },
  (table) => [
    index('messages_by_patient').on(table.patientId, table.sentAt),
    index('messages_by_read_state').on(table.sender, table.isRead, table.patientId),
  ],
);

export const reports = sqliteTable(
  'reports',
  {
    id: text().primaryKey(),
    sessionId: text().notNull(),
    sendState: text().$type<StoredRecords['report']['sendState']>().notNull(),
    record: text({ mode: 'json' }).$type<StoredRecords['report']>().notNull(),
  },
  (table) => [
    index('reports_by_session').on(table.sessionId),
    index('reports_by_send_state').on(table.sendState),
  ],
);

export const reportChunks = sqliteTable(
  'report_chunks',
  {
    id: text().primaryKey(),
    reportId: text().notNull(),
    record: text({ mode: 'json' }).$type<StoredRecords['reportChunk']>().notNull(),
  },
  (table) => [index('report_chunks_by_report').on(table.reportId)],
);

export const supportRequests = sqliteTable('support_requests', {
  id: text().primaryKey(),
  record: text({ mode: 'json' }).$type<StoredRecords['supportRequest']>().notNull(),
});

export const calibrationChecks = sqliteTable(
  'calibration_checks',
  {
    id: text().primaryKey(),
    deviceSerial: text().notNull(),
    checkedAt: text().notNull(),
    isPassed: integer({ mode: 'boolean' }).notNull(),
    record: text({ mode: 'json' }).$type<StoredRecords['calibrationCheck']>().notNull(),
  },
  (table) => [index('calibration_checks_by_device').on(table.deviceSerial, table.checkedAt)],
);

/** One entry for each record with a change that the server has not acknowledged. */
export const outbox = sqliteTable(
  'outbox',
  {
    /** Each write gets a new revision, so an acknowledgement never clears a later edit. */
    revision: integer().primaryKey({ autoIncrement: true }),
    recordType: text().$type<SyncedRecordType>().notNull(),
    recordId: text().notNull(),
    operation: text({ enum: ['save', 'delete'] }).notNull(),
    /** The fields edited since the last acknowledgement. For trials, see trial-edits.ts. */
    changedFields: text({ mode: 'json' }).$type<string[]>().notNull(),
    /** The values of changedFields that the edit started from. */
    baseFields: text({ mode: 'json' }).$type<FieldValues>().notNull().default({}),
    /** Their values in the latest upload, which the server may have committed. */
    sentFields: text({ mode: 'json' }).$type<FieldValues>().notNull().default({}),
    deletionScope: text({ mode: 'json' }).$type<DeletionScope>().notNull().default({}),
    attemptCount: integer().notNull().default(0),
    nextAttemptAtMs: integer().notNull().default(0),
    errorCode: text(),
  },
  (table) => [
    uniqueIndex('outbox_by_record').on(table.recordType, table.recordId),
    index('outbox_by_revision').on(table.recordType, table.revision),
  ],
);

/** A deleted patient can have records that the deleting phone had not received. */
export const deletedPatients = sqliteTable('deleted_patients', {
  id: text().primaryKey(),
  /** The server has confirmed the deletion, and will not restore the patient. */
  isSwept: integer({ mode: 'boolean' }).notNull(),
  /** Identifies those records. Null once isSwept is true and none remains. */
  record: text({ mode: 'json' }).$type<StoredRecords['patient']>(),
});

/** The outcomes of conflicts that Sync problems lists until they are dismissed. */
export const syncNotices = sqliteTable('sync_notices', {
  id: integer().primaryKey({ autoIncrement: true }),
  recordType: text().$type<SyncedRecordType>().notNull(),
  recordId: text().notNull(),
  /** restored: the server undid a patient's deletion. localOnly: a moved record cannot upload. */
  kind: text({ enum: ['overwritten', 'restored', 'localOnly'] }).notNull(),
  overwrittenValue: text({ mode: 'json' }).$type<OverwrittenValue>(),
});

/** Values that belong to this phone and are never uploaded. */
export const preferences = sqliteTable('preferences', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
