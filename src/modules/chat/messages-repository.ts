import { desc, eq } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { messages } from '@/src/lib/database/tables';
import type { Message } from '@/src/records/message';

export const MESSAGE_PAGE_SIZE = 50;

/** Newest first. */
export function listLatestMessages(
  database: Database,
  patientId: string,
  limit: number,
): Message[] {
  return database
    .select({ record: messages.record })
    .from(messages)
    .where(eq(messages.patientId, patientId))
    .orderBy(desc(messages.sentAt))
    .limit(limit)
    .all()
    .map((row) => row.record);
}

/** Appends a message to the thread, even when this phone's clock is behind the latest sentAt. */
export function insertClinicianMessage(
  writer: RecordWriter,
  fields: Pick<Message, 'id' | 'patientId' | 'text'>,
): void {
  const latestMessage = listLatestMessages(writer.database, fields.patientId, 1).at(0);
  const earliestSentAtMs = latestMessage ? Date.parse(latestMessage.sentAt) + 1 : 0;
  writer.saveRecord('message', {
    ...fields,
    ownerId: getRecord(writer.database, 'patient', fields.patientId).ownerId,
    sender: 'clinician',
    sentAt: new Date(Math.max(Date.now(), earliestSentAtMs)).toISOString(),
    isRead: null,
    deliveryState: null,
  });
}
