import { compareSessions, type Comparison } from '@/src/clinical/bronchodilator/compare-sessions';
import type { Database } from '@/src/lib/database/database-driver';
import { findRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { findSessionDetails } from '@/src/modules/sessions/sessions-repository';
import type { BdTest } from '@/src/records/bd-test';
import type { Session } from '@/src/records/session';

export function findSessionBdTest(database: Database, { bdPairId }: Session): BdTest | null {
  return bdPairId === null ? null : findRecord(database, 'bdTest', bdPairId);
}

/** Returns the ids of session and of the other session of its bronchodilator test, if any. */
export function listPairedSessionIds(database: Database, session: Session): string[] {
  const bdTest = findSessionBdTest(database, session);
  if (bdTest === null) return [session.id];
  return [...new Set([bdTest.preId, bdTest.postId, session.id])].filter((id) => id !== null);
}

/** Returns null until the details of the test's ended sessions are on this phone. */
export function findComparison(database: Database, bdTestId: string): Comparison | null {
  const bdTest = findRecord(database, 'bdTest', bdTestId);
  const pre = bdTest && findSessionDetails(database, bdTest.preId);
  if (bdTest === null || pre === null) return null;
  if (bdTest.postId === null || bdTest.closedAt === null) return compareSessions(bdTest, pre, null);
  const post = findSessionDetails(database, bdTest.postId);
  return post && compareSessions(bdTest, pre, post);
}

export function recalculateVerdict(writer: RecordWriter, bdTestId: string): void {
  const comparison = findComparison(writer.database, bdTestId);
  if (comparison === null) throw new Error(`bdTestId "${bdTestId}" has a session without details`);
  writer.updateRecord('bdTest', bdTestId, { verdict: comparison.decision.verdict });
  // Even unchanged, these fields must follow the sessions when two phones correct the same test.
  writer.queueUpload({ recordType: 'bdTest', recordId: bdTestId }, ['patientId', 'verdict']);
}

/** Deletes session. A bronchodilator test is deleted whole, with both of its sessions. */
export function deleteSessionWithPair(writer: RecordWriter, session: Session): void {
  for (const sessionId of listPairedSessionIds(writer.database, session)) {
    writer.deleteRecord('session', sessionId);
  }
  if (session.bdPairId !== null) writer.deleteRecord('bdTest', session.bdPairId);
}
