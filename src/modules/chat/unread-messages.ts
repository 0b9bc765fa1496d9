import { and, count, countDistinct, eq, type Column, type SQL } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { messages } from '@/src/lib/database/tables';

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
    .where(isUnread)
    .all();
  return conversationCount;
}

export function markConversationRead(writer: RecordWriter, patientId: string): void {
  writer.database
    .update(messages)
    .set({ isRead: true })
    .where(buildUnreadCondition(patientId))
    .run();
}
