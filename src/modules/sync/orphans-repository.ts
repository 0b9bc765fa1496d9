import { and, eq, isNotNull, not, sql } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { RECORD_TABLES } from '@/src/lib/database/record-tables';
import type { StoredRecords } from '@/src/lib/database/record-types';
import {
  deletedPatients,
  messages,
  outbox,
  reminders,
  sessions,
  symptoms,
} from '@/src/lib/database/tables';
import type { Message } from '@/src/records/message';
import type { Patient } from '@/src/records/patient';
import type { PatientRecordType } from '@/src/records/server-documents';

export type PatientRecords = { [Type in PatientRecordType]: StoredRecords[Type][] } & {
  /** Only the clinician's messages that have not been uploaded. */
  message: Message[];
};

/** A deleted patient who has records on this phone. patient is null if it never held the patient. */
export type OrphanGroup = { patientId: string; patient: Patient | null };

const isUnsentMessage = sql`${messages.sender} = 'clinician' and ${messages.id} in (
  select ${outbox.recordId} from ${outbox} where ${outbox.recordType} = 'message')`;

const hasRecords = sql`(
  exists (select 1 from ${sessions} where ${sessions.patientId} = ${deletedPatients.id})
  or exists (select 1 from ${symptoms} where ${symptoms.patientId} = ${deletedPatients.id})
  or exists (select 1 from ${reminders} where ${reminders.patientId} = ${deletedPatients.id})
  or exists (select 1 from ${messages}
    where ${messages.patientId} = ${deletedPatients.id} and ${isUnsentMessage}))`;

function listRecords<Type extends PatientRecordType>(
  database: Database,
  recordType: Type,
  patientId: string,
): StoredRecords[Type][] {
  const { table } = RECORD_TABLES[recordType];
  const query = database.select({ record: table.record }).from(table);
  const rows = query.where(sql`patientId = ${patientId}`).all();
  return rows.map((row) => row.record as StoredRecords[Type]);
}

export function listPatientRecords(database: Database, patientId: string): PatientRecords {
  const messageRows = database
    .select({ record: messages.record })
    .from(messages)
    .where(and(eq(messages.patientId, patientId), isUnsentMessage))
    .orderBy(messages.sentAt)
    .all();
  return {
    session: listRecords(database, 'session', patientId),
    bdTest: listRecords(database, 'bdTest', patientId),
    symptom: listRecords(database, 'symptom', patientId),
    reminder: listRecords(database, 'reminder', patientId),
    message: messageRows.map((row) => row.record),
  };
}

export function listOrphanGroups(database: Database): OrphanGroup[] {
  return database
    .select({ patientId: deletedPatients.id, patient: deletedPatients.record })
    .from(deletedPatients)
    .where(hasRecords)
    .all();
}

/** Erases the details of each patient whose deletion is final and who has no records left. */
export function eraseDeletedPatients(database: Database): void {
  database
    .update(deletedPatients)
    .set({ record: null })
    .where(
      and(eq(deletedPatients.isSwept, true), isNotNull(deletedPatients.record), not(hasRecords)),
    )
    .run();
}
