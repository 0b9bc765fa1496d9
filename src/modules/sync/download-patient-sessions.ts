import { and, desc, eq, ne, sql } from 'drizzle-orm';

import type { Database } from '@/src/lib/database/database-driver';
import { definePreparedQuery } from '@/src/lib/database/prepared-query';
import { sessionResults, sessions } from '@/src/lib/database/tables';
import { downloadSession } from '@/src/modules/sync/download-session';
import type { SyncClient } from '@/src/modules/sync/sync-client';

const NO_LIMIT = -1;

const getLatestSessionsQuery = definePreparedQuery((database) =>
  database
    .select({ id: sessions.id, resultsId: sessionResults.id })
    .from(sessions)
    .leftJoin(sessionResults, eq(sessionResults.id, sessions.id))
    .where(
      and(eq(sessions.patientId, sql.placeholder('patientId')), ne(sessions.status, 'in_progress')),
    )
    .orderBy(desc(sessions.startedAt))
    .limit(sql.placeholder('latestCount'))
    .prepare(),
);

/** Those of the latestCount newest ended sessions of patientId whose trials are not on this phone. */
export function listUndownloadedSessionIds(
  database: Database,
  patientId: string,
  latestCount = NO_LIMIT,
): string[] {
  return getLatestSessionsQuery(database)
    .all({ patientId, latestCount })
    .filter((row) => row.resultsId === null)
    .map((row) => row.id);
}

/** Downloads the sessions of listUndownloadedSessionIds, one at a time. */
export async function downloadPatientSessions(
  client: SyncClient,
  patientId: string,
  latestCount?: number,
): Promise<void> {
  for (const id of listUndownloadedSessionIds(client.store.database, patientId, latestCount)) {
    await downloadSession(client, id);
  }
}
