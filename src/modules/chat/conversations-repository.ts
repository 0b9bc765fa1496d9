import { count, desc, eq, isNotNull, max, sql } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { messages, patients } from '@/src/lib/database/tables';
import { buildUnreadCondition } from '@/src/modules/chat/unread-messages';
import type { Message } from '@/src/records/message';
import type { Patient } from '@/src/records/patient';

export const CONVERSATION_PAGE_SIZE = 30;

export type Conversation = { patient: Patient; lastMessage: Message; unreadCount: number };

/** The most recently active first. Ordering costs one index seek a patient, and reads no record. */
export function listConversations(database: Database, limit: number): Conversation[] {
  const isInThread = eq(messages.patientId, patients.id);
  const lastSentAt = database
    .select({ value: max(messages.sentAt) })
    .from(messages)
    .where(isInThread);
  const page = database
    .select({ patientId: patients.id, lastSentAt: sql`${lastSentAt}`.as('lastSentAt') })
    .from(patients)
    .orderBy((fields) => desc(fields.lastSentAt))
    .limit(limit)
    .as('page');

  const lastMessage = database
    .select({ record: messages.record })
    .from(messages)
    .where(isInThread)
    .orderBy(desc(messages.sentAt))
    .limit(1);
  const unreadCount = database
    .select({ value: count() })
    .from(messages)
    .where(buildUnreadCondition(patients.id));
  return database
    .select({
      patient: patients.record,
      lastMessage: sql`${lastMessage}`.mapWith(messages.record),
      unreadCount: sql<number>`${unreadCount}`,
    })
    .from(page)
    .innerJoin(patients, eq(patients.id, page.patientId))
    .where(isNotNull(page.lastSentAt))
    .orderBy(desc(page.lastSentAt))
    .all();
}
