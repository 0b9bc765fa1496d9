import { desc, eq, max, sql } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { messages, patients } from '@/src/lib/database/tables';
import { unreadCountSql } from '@/src/modules/chat/unread-messages';
import type { Message } from '@/src/records/message';
import type { Patient } from '@/src/records/patient';

export const CONVERSATION_PAGE_SIZE = 30;

export type Conversation = { patient: Patient; lastMessage: Message; unreadCount: number };

/** The most recently active first. */
export function listConversations(database: Database, limit: number): Conversation[] {
  // SQLite takes a bare column from the row that holds max(), so this reads only the index.
  const latest = database
    .select({
      messageRowId: sql`rowid`.as('messageRowId'),
      lastSentAt: max(messages.sentAt).as('lastSentAt'),
    })
    .from(messages)
    .groupBy(messages.patientId)
    .orderBy(({ lastSentAt }) => desc(lastSentAt))
    .limit(limit)
    .as('latest');
  return database
    .select({ patient: patients.record, lastMessage: messages.record, unreadCount: unreadCountSql })
    .from(latest)
    .innerJoin(messages, eq(sql`${messages}.rowid`, latest.messageRowId))
    .innerJoin(patients, eq(patients.id, messages.patientId))
    .orderBy(desc(latest.lastSentAt))
    .all();
}
