import { isNull } from 'drizzle-orm';

import { getExpiryDeadline, isBdTestExpired } from '@/src/clinical/bronchodilator/wait';
import type { Database } from '@/src/lib/database/database-driver';
import { getPreference } from '@/src/lib/database/preferences';
import { findRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { bdTests } from '@/src/lib/database/tables';
import { localBdTestIdsPreference } from '@/src/modules/bronchodilator/local-bd-tests';
import type { BdTest } from '@/src/records/bd-test';

export type OpenBdTest = { bdTest: BdTest; isLocal: boolean };

function isBetweenSessions(database: Database, { preId, postId }: BdTest): boolean {
  const pre = findRecord(database, 'session', preId);
  const post = postId === null ? null : findRecord(database, 'session', postId);
  return pre?.status === 'completed' && post === null;
}

/** Returns the tests that await their dose or their post session, oldest first. */
export function listOpenBdTests(database: Database): OpenBdTest[] {
  const localIds = getPreference(database, localBdTestIdsPreference);
  return database
    .select({ bdTest: bdTests.record })
    .from(bdTests)
    .where(isNull(bdTests.closedAt))
    .all()
    .filter(({ bdTest }) => isBetweenSessions(database, bdTest))
    .sort((left, right) => Date.parse(left.bdTest.startedAt) - Date.parse(right.bdTest.startedAt))
    .map(({ bdTest }) => ({ bdTest, isLocal: localIds.includes(bdTest.id) }));
}

/** Only the phone that runs a test uploads its expiry: another phone's could replace the outcome. */
export function closeExpiredBdTests(writer: RecordWriter, now: Date): void {
  for (const { bdTest, isLocal } of listOpenBdTests(writer.database)) {
    if (!isBdTestExpired(bdTest, now)) continue;
    const closedTest = { ...bdTest, closedAt: getExpiryDeadline(bdTest).toISOString() };
    if (isLocal) writer.saveRecord('bdTest', closedTest);
    else writer.saveLocalCopy('bdTest', closedTest);
  }
}
