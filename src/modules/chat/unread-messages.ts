import { and, count, countDistinct, eq, type Column, type SQL } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { messages, patients } from '@/src/lib/database/tables';

const READ_BATCH_SIZE = 5;

const isUnread = and(eq(messages.sender, 'patient'), eq(messages.isRead, false));

export function buildUnreadCondition(patientId: string | Column): SQL | undefined {
  return and(isUnread, eq(messages.patientId, patientId));
}

export function countUnreadMessages(database: Database, patientId: string): number {
  const [{ messageCount }] = database
    .select({ messageCount: count() })
    .from(messages)
    .where(buildUnreadCondition(patientId))
    .all();
  return messageCount;
}

export function countUnreadConversations(database: Database): number {
  const [{ conversationCount }] = database
    .select({ conversationCount: countDistinct(messages.patientId) })
    .from(messages)
    .innerJoin(patients, eq(patients.id, messages.patientId))
    .where(isUnread)
    .all();
  return conversationCount;
}

/** Marks at most READ_BATCH_SIZE messages, because each mark is also an outbox entry. */
export function markConversationRead(writer: RecordWriter, patientId: string): void {
  const unreadRows = writer.database
    .select({ record: messages.record })
    .from(messages)
    .where(buildUnreadCondition(patientId))
    .limit(READ_BATCH_SIZE)
    .all();
  for (const { record } of unreadRows) writer.saveRecord('message', { ...record, isRead: true });
}
