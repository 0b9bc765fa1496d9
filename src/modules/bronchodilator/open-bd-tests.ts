import { isNull } from 'drizzle-orm';

import { getExpiryDeadline, isBdTestExpired } from '@/src/clinical/bronchodilator/wait';
import type { Database } from '@/src/lib/database/database-driver';
import { findRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { bdTests } from '@/src/lib/database/tables';
import type { BdTest } from '@/src/records/bd-test';

function isBetweenSessions(database: Database, { preId, postId }: BdTest): boolean {
  return postId === null && findRecord(database, 'session', preId)?.status === 'completed';
}

/** Returns the tests that await their dose or their post session, oldest first. */
export function listOpenBdTests(database: Database): BdTest[] {
  return database
    .select({ record: bdTests.record })
    .from(bdTests)
    .where(isNull(bdTests.closedAt))
    .all()
    .map((row) => row.record)
    .filter((bdTest) => isBetweenSessions(database, bdTest))
    .sort((left, right) => Date.parse(left.startedAt) - Date.parse(right.startedAt));
}

/** A test with a session in progress never expires. */
export function closeExpiredBdTests(writer: RecordWriter, now: Date): void {
  for (const bdTest of listOpenBdTests(writer.database)) {
    if (!isBdTestExpired(bdTest, now)) continue;
    writer.updateRecord('bdTest', bdTest.id, { closedAt: getExpiryDeadline(bdTest).toISOString() });
  }
}
