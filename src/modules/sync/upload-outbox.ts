import { eq } from 'drizzle-orm';
import { FirebaseError } from 'firebase/app';
import { doc, type Firestore, type Transaction } from 'firebase/firestore';

import type { OutboxEntry } from '@/src/lib/database/outbox-entries';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { reportChunks } from '@/src/lib/database/tables';
import { commitTransaction } from '@/src/lib/firebase/commit-transaction';
import { applyTombstone } from '@/src/modules/sync/apply-server-copy';
import {
  deleteEntries,
  isCurrentEntry,
  markEntryFailed,
} from '@/src/modules/sync/outbox-repository';
import { getEntryPath, planWrites, type Write } from '@/src/modules/sync/plan-writes';
import { throwIfAborted, type SyncClient } from '@/src/modules/sync/sync-client';
import {
  findNextBatch,
  MAX_BATCH_ENTRY_COUNT,
  type UploadBatch,
} from '@/src/modules/sync/upload-batch';
import { isTombstone } from '@/src/records/server-documents';

const NETWORK_ERROR_CODES = ['unavailable', 'deadline-exceeded'];

function addWrite(firestore: Firestore, transaction: Transaction, write: Write): void {
  const reference = doc(firestore, write.path);
  if (write.operation === 'delete') transaction.delete(reference);
  else if (write.operation === 'update') transaction.update(reference, write.data);
  else transaction.set(reference, write.data);
}

/** Resolves with the entries whose record the server holds a tombstone for. */
function commitBatch(
  client: SyncClient,
  { entries, timeoutMs }: UploadBatch,
): Promise<OutboxEntry[]> {
  const { store, firestore } = client;
  const references = entries.map((entry) => doc(firestore, getEntryPath(store.database, entry)));
  return commitTransaction(firestore, timeoutMs, async (transaction) => {
    const snapshots = await Promise.all(references.map((reference) => transaction.get(reference)));
    throwIfAborted(client);
    const serverCopies = snapshots.map((snapshot) => snapshot.data());
    // A record that changed during the reads has a newer entry, which a later batch uploads.
    const writes = entries.flatMap((entry, index) =>
      isCurrentEntry(store.database, entry) ? planWrites(store, entry, serverCopies[index]) : [],
    );
    writes.forEach((write) => addWrite(firestore, transaction, write));
    return entries.filter((_, index) => isTombstone(serverCopies[index]));
  });
}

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
    const deletedEntries = await commitBatch(client, batch);
    throwIfAborted(client);
    client.store.runTransaction((writer) => {
      acknowledgeEntries(writer, batch.entries);
      deletedEntries.forEach((entry) => applyTombstone(writer, entry));
    });
    return null;
  } catch (error) {
    throwIfAborted(client);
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
      // One refused write fails its whole commit. Sending the entries singly finds out which.
      isolatedEntryCount = batch.entries.length;
    } else {
      store.runTransaction((writer) => {
        batch.entries.forEach((entry) => markEntryFailed(writer, entry, errorCode));
      });
    }
  }
}
