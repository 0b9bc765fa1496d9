import { eq } from 'drizzle-orm';
import { FirebaseError } from 'firebase/app';

import type { OutboxEntry } from '@/src/lib/database/outbox-entries';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { reportChunks } from '@/src/lib/database/tables';
import { logError } from '@/src/lib/error-log/error-log';
import { commitBatch } from '@/src/modules/sync/commit-batch';
import {
  deleteEntries,
  isCurrentEntry,
  markEntryFailed,
} from '@/src/modules/sync/outbox-repository';
import { reconcileBdTest } from '@/src/modules/sync/reconcile-bd-test';
import { throwIfAborted, type SyncClient } from '@/src/modules/sync/sync-client';
import {
  findNextBatch,
  MAX_BATCH_ENTRY_COUNT,
  type UploadBatch,
} from '@/src/modules/sync/upload-batch';

const NETWORK_ERROR_CODES = ['unavailable', 'deadline-exceeded'];

function acknowledgeEntries(writer: RecordWriter, entries: OutboxEntry[]): void {
  const { database } = writer;
  for (const entry of entries) {
    // The server keeps a report's PDF for Retry, so the phone no longer needs it.
    if (entry.recordType === 'report' && isCurrentEntry(database, entry)) {
      database.delete(reportChunks).where(eq(reportChunks.reportId, entry.recordId)).run();
    }
  }
  deleteEntries(writer, entries);
}

/** Resolves with the error code, or with null once the server has acknowledged the batch. */
async function uploadBatch(client: SyncClient, batch: UploadBatch): Promise<string | null> {
  try {
    const mergedSessionIds = await commitBatch(client, batch);
    throwIfAborted(client);
    client.store.runTransaction((writer) => acknowledgeEntries(writer, batch.entries));
    for (const sessionId of mergedSessionIds) await reconcileBdTest(client, sessionId);
    return null;
  } catch (error) {
    throwIfAborted(client);
    logError('sync.upload', error);
    return error instanceof FirebaseError ? error.code : 'invalid-record';
  }
}

/** Uploads every due entry. Rejects only if the client is aborted or the store cannot be written. */
export async function uploadOutbox(client: SyncClient): Promise<void> {
  const { store } = client;
  const startMs = Date.now();
  let isolatedEntryCount = 0;
  for (;;) {
    const maxEntryCount = isolatedEntryCount > 0 ? 1 : MAX_BATCH_ENTRY_COUNT;
    const batch = findNextBatch(store.database, startMs, maxEntryCount);
    if (batch === null) return;
    isolatedEntryCount = Math.max(0, isolatedEntryCount - 1);

    const errorCode = await uploadBatch(client, batch);
    if (errorCode === null) continue;
    if (batch.entries.length > 1 && !NETWORK_ERROR_CODES.includes(errorCode)) {
      // One refused write fails its whole commit. Batches of one entry isolate it.
      isolatedEntryCount = batch.entries.length;
    } else {
      store.runTransaction((writer) => {
        batch.entries.forEach((entry) => markEntryFailed(writer, entry, errorCode));
      });
    }
  }
}
