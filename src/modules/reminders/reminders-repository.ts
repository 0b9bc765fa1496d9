import { eq } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { reminders } from '@/src/lib/database/tables';
import type { ReminderFormValues } from '@/src/modules/reminders/reminder-form';
import type { Reminder } from '@/src/records/reminder';

/** Ordered by time of day. */
export function listReminders(database: Database, patientId: string): Reminder[] {
  return database
    .select({ record: reminders.record })
    .from(reminders)
    .where(eq(reminders.patientId, patientId))
    .all()
    .map((row) => row.record)
    .sort((left, right) => left.timeLocal.localeCompare(right.timeLocal));
}

export function insertReminder(
  writer: RecordWriter,
  fields: ReminderFormValues & Pick<Reminder, 'id' | 'patientId' | 'timeZone'>,
): void {
  writer.saveRecord('reminder', {
    ownerId: getRecord(writer.database, 'patient', fields.patientId).ownerId,
    deliveryState: null,
    deliveryUpdatedAt: null,
    ...fields,
    updatedAt: new Date().toISOString(),
  });
}

/** The new updatedAt makes the reminder's delivery pending. */
export function saveReminderEdit(
  writer: RecordWriter,
  base: Reminder,
  values: ReminderFormValues,
): void {
  writer.saveEdit('reminder', base.id, { base, edited: values });
  writer.updateRecord('reminder', base.id, { updatedAt: new Date().toISOString() });
}
