import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { OutboxKey, RecordType, StoredRecords } from '@/src/lib/database/record-types';
import * as tables from '@/src/lib/database/tables';
import {
  getPatientIdKey,
  getPatientSearchText,
  getPatientSortKey,
} from '@/src/records/patient-keys';

type RecordTable<StoredRecord> = {
  table: SQLiteTable & { id: SQLiteColumn; record: SQLiteColumn };
  /** The columns other than id and record. An undefined value leaves its column unchanged. */
  getColumns?: (
    record: StoredRecord,
  ) => Record<string, string | number | boolean | null | undefined>;
  /** The record that is uploaded when this one changes. */
  getOutboxKey: (record: StoredRecord) => OutboxKey;
  /** The records that are deleted with this one, and the column that refers to it. */
  children?: { recordType: RecordType; parentColumn: SQLiteColumn }[];
};

export const RECORD_TABLES: { [Type in RecordType]: RecordTable<StoredRecords[Type]> } = {
  clinician: {
    table: tables.clinicians,
    getOutboxKey: ({ id }) => ({ recordType: 'clinician', recordId: id }),
  },
  patient: {
    table: tables.patients,
    getColumns: (patient) => ({
      sortKey: getPatientSortKey(patient),
      searchText: getPatientSearchText(patient),
      patientIdKey: getPatientIdKey(patient.patientIdNo),
      studyCode: patient.studyCode,
    }),
    getOutboxKey: ({ id }) => ({ recordType: 'patient', recordId: id }),
    children: [
      { recordType: 'session', parentColumn: tables.sessions.patientId },
      { recordType: 'bdTest', parentColumn: tables.bdTests.patientId },
      { recordType: 'symptom', parentColumn: tables.symptoms.patientId },
      { recordType: 'reminder', parentColumn: tables.reminders.patientId },
      { recordType: 'message', parentColumn: tables.messages.patientId },
    ],
  },
  session: {
    table: tables.sessions,
    getColumns: ({ patientId, type, status, startedAt, grade, summary, isSupervised }) => ({
      patientId,
      type,
      status,
      startedAt,
      grade,
      fev1PctPred: summary.fev1PctPred,
      fev1Z: summary.fev1Z,
      isSupervised,
    }),
    getOutboxKey: ({ id }) => ({ recordType: 'session', recordId: id }),
    children: [
      { recordType: 'trial', parentColumn: tables.trials.sessionId },
      { recordType: 'sessionResults', parentColumn: tables.sessionResults.id },
      { recordType: 'report', parentColumn: tables.reports.sessionId },
    ],
  },
  trial: {
    table: tables.trials,
    getColumns: ({ sessionId, index }) => ({ sessionId, index }),
    getOutboxKey: ({ sessionId }) => ({ recordType: 'session', recordId: sessionId }),
  },
  sessionResults: {
    table: tables.sessionResults,
    getOutboxKey: ({ id }) => ({ recordType: 'session', recordId: id }),
  },
  bdTest: {
    table: tables.bdTests,
    getColumns: ({ patientId, closedAt }) => ({ patientId, closedAt }),
    getOutboxKey: ({ id }) => ({ recordType: 'bdTest', recordId: id }),
  },
  symptom: {
    table: tables.symptoms,
    getColumns: ({ patientId, date }) => ({ patientId, date }),
    getOutboxKey: ({ id }) => ({ recordType: 'symptom', recordId: id }),
  },
  reminder: {
    table: tables.reminders,
    getColumns: ({ patientId }) => ({ patientId }),
    getOutboxKey: ({ id }) => ({ recordType: 'reminder', recordId: id }),
  },
  message: {
    table: tables.messages,
    getColumns: ({ patientId, sender, sentAt, isRead }) => ({
      patientId,
      sender,
      sentAt,
      isRead: isRead ?? undefined,
    }),
    getOutboxKey: ({ id }) => ({ recordType: 'message', recordId: id }),
  },
  report: {
    table: tables.reports,
    getColumns: ({ sessionId, sendState }) => ({ sessionId, sendState }),
    getOutboxKey: ({ id }) => ({ recordType: 'report', recordId: id }),
    children: [{ recordType: 'reportChunk', parentColumn: tables.reportChunks.reportId }],
  },
  reportChunk: {
    table: tables.reportChunks,
    getColumns: ({ reportId }) => ({ reportId }),
    getOutboxKey: ({ reportId }) => ({ recordType: 'report', recordId: reportId }),
  },
  supportRequest: {
    table: tables.supportRequests,
    getOutboxKey: ({ id }) => ({ recordType: 'supportRequest', recordId: id }),
  },
  calibrationCheck: {
    table: tables.calibrationChecks,
    getColumns: ({ deviceSerial, checkedAt, isPassed }) => ({ deviceSerial, checkedAt, isPassed }),
    getOutboxKey: ({ id }) => ({ recordType: 'calibrationCheck', recordId: id }),
  },
};
