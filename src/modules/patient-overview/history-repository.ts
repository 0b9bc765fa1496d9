import { and, desc, eq, ne, notExists, or, sql } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { findRecord } from '@/src/lib/database/record-rows';
import { bdTests, sessions } from '@/src/lib/database/tables';
import type { BdTest } from '@/src/records/bd-test';
import type { Session } from '@/src/records/session';

/** With a bdTest, session is its pre session. */
export type HistoryEntry = { session: Session; bdTest: BdTest | null; post: Session | null };

function readHistoryEntry(database: Database, session: Session): HistoryEntry {
  const { type, bdPairId } = session;
  const bdTest = type === 'bd_pre' && bdPairId ? findRecord(database, 'bdTest', bdPairId) : null;
  const post = bdTest?.postId ? findRecord(database, 'session', bdTest.postId) : null;
  return { session, bdTest, post };
}

/** Newest first. A post session has an entry of its own only if no bronchodilator test refers to it. */
export function listHistoryEntries(
  database: Database,
  patientId: string,
  limit: number,
): HistoryEntry[] {
  const referringBdTest = database
    .select({ id: bdTests.id })
    .from(bdTests)
    .where(
      and(
        eq(bdTests.id, sql`json_extract(${sessions.record}, '$.bdPairId')`),
        eq(sessions.id, sql`json_extract(${bdTests.record}, '$.postId')`),
      ),
    );
  return database
    .select({ record: sessions.record })
    .from(sessions)
    .where(
      and(
        eq(sessions.patientId, patientId),
        or(ne(sessions.type, 'bd_post'), notExists(referringBdTest)),
      ),
    )
    .orderBy(desc(sessions.startedAt))
    .limit(limit)
    .all()
    .map((row) => readHistoryEntry(database, row.record));
}
