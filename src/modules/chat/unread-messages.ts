// Messages are deleted only with their patient, so a count identifies those that were read.
// Unlike a timestamp, a count cannot hide a message that arrives late or out of order.
import { and, count, eq, gt, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '@/src/lib/database/database-driver';
import { getPreference, type Preference } from '@/src/lib/database/preferences';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { messages, patients, preferences } from '@/src/lib/database/tables';

const READ_COUNT_KEY_PREFIX = 'readMessageCount:';

function getReadCountPreference(patientId: string): Preference<number> {
  return { key: READ_COUNT_KEY_PREFIX + patientId, schema: z.int(), defaultValue: 0 };
}

function buildReadCountSql(patientId: Column): SQL<number> {
  return sql`coalesce((
    select cast(${preferences.value} as integer) from ${preferences}
    where ${preferences.key} = ${READ_COUNT_KEY_PREFIX} || ${patientId}
  ), 0)`;
}

/** The result of countUnreadMessages for each row of a query that joins patients. */
export const unreadCountSql = sql<number>`max(0, (
  select count(*) from ${messages}
  where ${messages.sender} = 'patient' and ${messages.patientId} = ${patients.id}
) - ${buildReadCountSql(patients.id)})`;

function countReceivedMessages(database: Database, patientId: string): number {
  const [{ messageCount }] = database
    .select({ messageCount: count() })
    .from(messages)
    .where(and(eq(messages.sender, 'patient'), eq(messages.patientId, patientId)))
    .all();
  return messageCount;
}

export function countUnreadMessages(database: Database, patientId: string): number {
  const readCount = getPreference(database, getReadCountPreference(patientId));
  return Math.max(0, countReceivedMessages(database, patientId) - readCount);
}

export function countUnreadConversations(database: Database): number {
  const unreadConversations = database
    .select({ patientId: messages.patientId })
    .from(messages)
    .where(eq(messages.sender, 'patient'))
    .groupBy(messages.patientId)
    .having(gt(count(), buildReadCountSql(messages.patientId)))
    .as('unread_conversations');
  const [{ conversationCount }] = database
    .select({ conversationCount: count() })
    .from(unreadConversations)
    .all();
  return conversationCount;
}

export function markConversationRead(writer: RecordWriter, patientId: string): void {
  const receivedCount = countReceivedMessages(writer.database, patientId);
  writer.savePreference(getReadCountPreference(patientId), receivedCount);
  // A query over all conversations cannot list the preference topic of each one.
  writer.changedTopics.add('message');
}
