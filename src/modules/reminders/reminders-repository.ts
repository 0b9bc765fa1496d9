import { eq } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { findRecord, getRecord } from '@/src/lib/database/record-rows';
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

/** Creates or edits a reminder. The new updatedAt makes its delivery pending. */
export function saveReminder(
  writer: RecordWriter,
  fields: ReminderFormValues & Pick<Reminder, 'id' | 'patientId' | 'timeZone'>,
): void {
  writer.saveRecord('reminder', {
    ownerId: getRecord(writer.database, 'patient', fields.patientId).ownerId,
    deliveryState: null,
    deliveryUpdatedAt: null,
    ...findRecord(writer.database, 'reminder', fields.id),
    ...fields,
    updatedAt: new Date().toISOString(),
  });
}
