import { desc, sql } from 'drizzle-orm';

import { APP_VERSION } from '@/src/config/app-version';
import type { Database } from '@/src/lib/database/database-driver';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { supportRequests } from '@/src/lib/database/tables';
import { SUPPORT_DAILY_LIMIT, type SupportRequest } from '@/src/records/support-request';

type NewSupportRequest = Pick<
  SupportRequest,
  'id' | 'ownerId' | 'subject' | 'message' | 'errorLog'
>;

export function insertSupportRequest(writer: RecordWriter, fields: NewSupportRequest): void {
  writer.saveRecord('supportRequest', {
    ...fields,
    appVersion: APP_VERSION,
    createdAt: new Date().toISOString(),
    sendState: 'queued',
    sentAt: null,
  });
}

/** The latest SUPPORT_DAILY_LIMIT requests, newest first. */
export function listRecentSupportRequests(database: Database): SupportRequest[] {
  return database
    .select({ record: supportRequests.record })
    .from(supportRequests)
    .orderBy(desc(sql`json_extract(${supportRequests.record}, '$.createdAt')`))
    .limit(SUPPORT_DAILY_LIMIT)
    .all()
    .map((row) => row.record);
}

/** Counts by UTC day, as the server does. */
export function hasReachedDailyLimit(requests: SupportRequest[], now: Date): boolean {
  const utcDate = now.toISOString().slice(0, 10);
  return (
    requests.filter(({ createdAt }) => createdAt.startsWith(utcDate)).length >= SUPPORT_DAILY_LIMIT
  );
}
