import {
  compareSessions,
  evaluateBdTest,
  type Comparison,
} from '@/src/clinical/bronchodilator/compare-sessions';
import { applyExpiry } from '@/src/clinical/bronchodilator/wait';
import type { Database } from '@/src/lib/database/database-driver';
import { findRecord, getRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { listTrials } from '@/src/modules/sessions/sessions-repository';
import type { BdTest } from '@/src/records/bd-test';
import type { Session } from '@/src/records/session';
import type { TestDetails } from '@/src/records/test-details';

export function findSessionBdTest(database: Database, { bdPairId }: Session): BdTest | null {
  return bdPairId === null ? null : findRecord(database, 'bdTest', bdPairId);
}

/** Returns the ids of session and of the other session of its bronchodilator test, if any. */
export function listPairedSessionIds(database: Database, session: Session): string[] {
  const bdTest = findSessionBdTest(database, session);
  if (bdTest === null) return [session.id];
  return [...new Set([bdTest.preId, bdTest.postId, session.id])].filter((id) => id !== null);
}

/**
 * Returns the ids of those of session and its pair whose trials are not downloaded. The post session
 * of an open test can be in progress on another phone, and is then not missing.
 */
export function listMissingSessionIds(database: Database, session: Session): string[] {
  const bdTest = findSessionBdTest(database, session);
  return listPairedSessionIds(database, session).filter((sessionId) => {
    const status = findRecord(database, 'session', sessionId)?.status;
    if (status === undefined) return bdTest?.closedAt !== null || sessionId === bdTest.preId;
    return status !== 'in_progress' && findRecord(database, 'sessionResults', sessionId) === null;
  });
}

/** Returns null for a deleted session, and until the trials of its whole test are on this phone. */
export function findTestDetails(database: Database, sessionId: string): TestDetails | null {
  const ownSession = findRecord(database, 'session', sessionId);
  if (ownSession === null || listMissingSessionIds(database, ownSession).length > 0) return null;
  const sessions = listPairedSessionIds(database, ownSession)
    .flatMap((id) => findRecord(database, 'session', id) ?? [])
    .map((session) => ({
      session,
      trials: listTrials(database, session.id),
      results: findRecord(database, 'sessionResults', session.id)?.results ?? [],
    }));
  return { bdTest: findSessionBdTest(database, ownSession), sessions };
}

/** Throws for a test whose trials are not downloaded, which an evaluation would grade F. */
export function getTestDetails(database: Database, sessionId: string): TestDetails {
  const test = findTestDetails(database, sessionId);
  if (test === null)
    throw new Error(`The test of sessionId "${sessionId}" has no trials on this phone`);
  return test;
}

/** Returns null until the details of the test's ended sessions are on this phone. */
export function findComparison(database: Database, bdTestId: string): Comparison | null {
  const bdTest = findRecord(database, 'bdTest', bdTestId);
  const test = bdTest && findTestDetails(database, bdTest.preId);
  if (bdTest === null || test === null) return null;
  const [pre, post = null] = test.sessions;
  return compareSessions(applyExpiry(bdTest, new Date()), pre, post);
}

export function recalculateVerdict(writer: RecordWriter, bdTestId: string): void {
  const bdTest = getRecord(writer.database, 'bdTest', bdTestId);
  const [pre, post = null] = getTestDetails(writer.database, bdTest.preId).sessions;
  writer.saveRecord('bdTest', evaluateBdTest(bdTest, pre, post));
}

/** Deletes session. A bronchodilator test is deleted whole, with both of its sessions. */
export function deleteSessionWithPair(writer: RecordWriter, session: Session): void {
  for (const sessionId of listPairedSessionIds(writer.database, session)) {
    writer.deleteRecord('session', sessionId);
  }
  if (session.bdPairId !== null) writer.deleteRecord('bdTest', session.bdPairId);
}
