import { doc, type Firestore, type Transaction } from 'firebase/firestore';

import type { OutboxEntry } from '@/src/lib/database/outbox-entries';
import { commitTransaction } from '@/src/lib/firebase/commit-transaction';
import { fetchSubcollections } from '@/src/modules/sync/download-session';
import { isCurrentEntry } from '@/src/modules/sync/outbox-repository';
import { getEntryPath, type Write } from '@/src/modules/sync/plan-writes';
import { prepareUpload, type UploadItem } from '@/src/modules/sync/prepare-upload';
import { needsServerDetails } from '@/src/modules/sync/rebase-edit';
import { throwIfAborted, type SyncClient } from '@/src/modules/sync/sync-client';
import type { UploadBatch } from '@/src/modules/sync/upload-batch';
import { isTombstone } from '@/src/records/server-documents';
import { sessionSchema } from '@/src/records/session';

/** Trials and results change only with their session, so its precondition also covers them. */
async function readUploadItem(
  client: SyncClient,
  transaction: Transaction,
  entry: OutboxEntry,
  path: string,
): Promise<UploadItem> {
  const { database } = client.store;
  const data = (await transaction.get(doc(client.firestore, path))).data();
  throwIfAborted(client);
  const needsDetails =
    entry.recordType === 'session' &&
    data !== undefined &&
    !isTombstone(data) &&
    entry.operation === 'save' &&
    isCurrentEntry(database, entry) &&
    needsServerDetails(database, entry, sessionSchema.parse(data));
  const subcollections = needsDetails ? await fetchSubcollections(client, entry.recordId) : null;
  return { entry, data, subcollections };
}

function addWrite(firestore: Firestore, transaction: Transaction, write: Write): void {
  const reference = doc(firestore, write.path);
  if (write.operation === 'delete') transaction.delete(reference);
  else if (write.operation === 'update') transaction.update(reference, write.data);
  else transaction.set(reference, write.data);
}

/** Uploads entries in one transaction. Resolves with the ids of the sessions that were merged. */
export function commitBatch(
  client: SyncClient,
  { entries, timeoutMs }: UploadBatch,
): Promise<string[]> {
  const { store, firestore } = client;
  const paths = entries.map((entry) => getEntryPath(store.database, entry));
  return commitTransaction(firestore, timeoutMs, async (transaction) => {
    const items = await Promise.all(
      entries.map((entry, index) => readUploadItem(client, transaction, entry, paths[index])),
    );
    throwIfAborted(client);
    // A record that changed during the reads has a newer entry, which a later batch uploads.
    const writes = store.runSilentTransaction((writer) =>
      items.flatMap((item) =>
        isCurrentEntry(store.database, item.entry)
          ? prepareUpload(writer, item, store.ownerId)
          : [],
      ),
    );
    writes.forEach((write) => addWrite(firestore, transaction, write));
    return items.filter((item) => item.subcollections).map((item) => item.entry.recordId);
  });
}
