import type { BdTest } from '@/src/records/bd-test';
import type { CalibrationCheck } from '@/src/records/calibration-check';
import type { Clinician } from '@/src/records/clinician';
import type { Message } from '@/src/records/message';
import type { Patient } from '@/src/records/patient';
import type { Reminder } from '@/src/records/reminder';
import type { Report, ReportChunk } from '@/src/records/report';
import type { Result } from '@/src/records/result';
import type { Session } from '@/src/records/session';
import type { SupportRequest } from '@/src/records/support-request';
import type { Symptom } from '@/src/records/symptom';
import type { Trial } from '@/src/records/trial';

export type StoredRecords = {
  clinician: Clinician;
  patient: Patient;
  session: Session;
  trial: Trial;
  /** All results of the session with this id. They are always replaced together. */
  sessionResults: { id: string; results: Result[] };
  bdTest: BdTest;
  symptom: Symptom;
  reminder: Reminder;
  message: Message;
  report: Report;
  reportChunk: ReportChunk;
  supportRequest: SupportRequest;
  calibrationCheck: CalibrationCheck;
};

export type RecordType = keyof StoredRecords;

/** The types that have outbox entries, parents first. The others are uploaded with their parent. */
export const SYNCED_RECORD_TYPES = [
  'clinician',
  'patient',
  'session',
  'bdTest',
  'symptom',
  'reminder',
  'message',
  'report',
  'supportRequest',
  'calibrationCheck',
] as const;

export type SyncedRecordType = (typeof SYNCED_RECORD_TYPES)[number];

export type OutboxKey = { recordType: SyncedRecordType; recordId: string };
