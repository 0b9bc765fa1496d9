import { findRecord } from '@/src/lib/database/record-rows';
import {
  findSessionBdTest,
  findTestDetails,
  listPairedSessionIds,
  recalculateVerdict,
} from '@/src/modules/sessions/session-pairs';
import { downloadSession } from '@/src/modules/sync/download-session';
import type { SyncClient } from '@/src/modules/sync/sync-client';

/**
 * After a merge of two corrections of sessionId, neither side's verdict may match the merged pair.
 * This derives it again. It does nothing unless the session belongs to a closed test.
 */
export async function reconcileBdTest(client: SyncClient, sessionId: string): Promise<void> {
  const { database, runTransaction } = client.store;
  const session = findRecord(database, 'session', sessionId);
  const bdTest = session && findSessionBdTest(database, session);
  if (!session || !bdTest?.closedAt) return;
  const otherId = listPairedSessionIds(database, session).find((id) => id !== sessionId);
  if (otherId) await downloadSession(client, otherId);
  if (!findTestDetails(database, sessionId)?.bdTest) return;
  runTransaction((writer) => recalculateVerdict(writer, bdTest.id));
}
