import { eq } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import type { OutboxKey } from '@/src/lib/database/record-types';
import { syncNotices } from '@/src/lib/database/tables';
import type { OverwrittenValue } from '@/src/records/merge-edits';

export type SyncNotice = typeof syncNotices.$inferSelect;

/** The fields that a clinician enters. Every other field is calculated, or records a time. */
const ENTERED_FIELDS = [
  ...['clinicName', 'clinicianName', 'logoUri', 'refSet'],
  ...['patientIdNo', 'firstName', 'lastName', 'studyCode', 'email', 'spo2Target'],
  ...['sex', 'dob', 'heightCm', 'weightKg', 'ethnicity'],
  ...['patientId', 'comment', 'accepted', 'errorCodes'],
  ...['drug', 'doseMcg', 'waitMin', 'dosedAt'],
  ...['date', 'cough', 'dyspnoea', 'wheeze', 'note'],
  ...['kind', 'timeLocal', 'days', 'message'],
] as const;

export type EnteredField = (typeof ENTERED_FIELDS)[number];

export function insertSyncNotice(
  database: Database,
  notice: typeof syncNotices.$inferInsert,
): void {
  database.insert(syncNotices).values(notice).run();
}

export function insertOverwrittenValues(
  database: Database,
  { recordType, recordId }: OutboxKey,
  overwrittenValues: readonly OverwrittenValue[],
): void {
  for (const overwrittenValue of overwrittenValues) {
    if (!ENTERED_FIELDS.includes(overwrittenValue.field as EnteredField)) continue;
    insertSyncNotice(database, { recordType, recordId, kind: 'overwritten', overwrittenValue });
  }
}

export function deleteSyncNotice(database: Database, id: number): void {
  database.delete(syncNotices).where(eq(syncNotices.id, id)).run();
}

export function deleteRecordNotices(database: Database, recordId: string): void {
  database.delete(syncNotices).where(eq(syncNotices.recordId, recordId)).run();
}
