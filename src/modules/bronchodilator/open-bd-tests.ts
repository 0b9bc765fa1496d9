import { applyExpiry, isBdTestInProgress } from '@/src/clinical/bronchodilator/wait';
import type { Database } from '@/src/lib/database/database-driver';
import { findRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { listOwnOpenBdTests } from '@/src/modules/sessions/own-bd-tests';
import type { BdTest } from '@/src/records/bd-test';

function isBetweenSessions(database: Database, { preId, postId }: BdTest): boolean {
  return postId === null && findRecord(database, 'session', preId)?.status === 'completed';
}

/** Returns the tests that await their dose or their post session on this phone, oldest first. */
export function listOpenBdTests(database: Database): BdTest[] {
  return listOwnOpenBdTests(database).filter((bdTest) => isBetweenSessions(database, bdTest));
}

/** A test with a session in progress never expires. */
export function closeExpiredBdTests(writer: RecordWriter, now: Date): void {
  for (const bdTest of listOpenBdTests(writer.database)) {
    if (!isBdTestInProgress(bdTest, now)) writer.saveRecord('bdTest', applyExpiry(bdTest, now));
  }
}
