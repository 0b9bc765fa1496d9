import {
  collection,
  collectionGroup,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';

import type { SyncedRecordType } from '@/src/lib/database/record-types';
import { applyDocuments } from '@/src/modules/sync/apply-documents';
import { advanceCursor, finalizeCursor, getPullStartMs } from '@/src/modules/sync/pull-cursor';
import { throwIfAborted, type SyncClient } from '@/src/modules/sync/sync-client';
import { COLLECTIONS, SERVER_UPDATED_AT, SUBCOLLECTIONS } from '@/src/records/server-documents';

export const PULL_PAGE_SIZE = 200;

type ChangeObserver = {
  /** isConnected is false for a snapshot from the cache, as when the server is unreachable. */
  onApplied: (isConnected: boolean) => void;
  onError: (error: unknown) => void;
};

function buildChangesQuery({ firestore, store }: SyncClient, recordType: SyncedRecordType): Query {
  return query(
    recordType === 'message'
      ? collectionGroup(firestore, SUBCOLLECTIONS.message)
      : collection(firestore, COLLECTIONS[recordType]),
    where('ownerId', '==', store.ownerId),
    where(SERVER_UPDATED_AT, '>', Timestamp.fromMillis(getPullStartMs(store, recordType))),
    orderBy(SERVER_UPDATED_AT),
  );
}

async function applySnapshot(
  client: SyncClient,
  recordType: SyncedRecordType,
  snapshot: QuerySnapshot,
): Promise<void> {
  // Only a tombstone deletes. A change of type 'removed' is ignored.
  const changes = snapshot.docChanges().filter(({ type }) => type !== 'removed');
  await applyDocuments(
    client,
    recordType,
    changes.map((change) => change.doc),
  );
  const newest: Timestamp | undefined = snapshot.docs.at(-1)?.get(SERVER_UPDATED_AT);
  // A snapshot from the cache may have gaps.
  if (newest && !snapshot.metadata.fromCache) {
    advanceCursor(client.store, recordType, Math.ceil(newest.toMillis()));
  }
}

/** Applies all changes since the cursor, page by page. Resolves with the number of documents read. */
export async function pullChanges(
  client: SyncClient,
  recordType: SyncedRecordType,
  nowMs = Date.now(),
): Promise<number> {
  const firstPageQuery = query(buildChangesQuery(client, recordType), limit(PULL_PAGE_SIZE));
  let pageQuery = firstPageQuery;
  let documentCount = 0;
  for (;;) {
    const page = await getDocsFromServer(pageQuery);
    await applySnapshot(client, recordType, page);
    documentCount += page.size;
    if (page.size < PULL_PAGE_SIZE) break;
    // A snapshot cursor includes the document path, which orders equal timestamps.
    pageQuery = query(firstPageQuery, startAfter(page.docs.at(-1)));
  }
  finalizeCursor(client.store, recordType, nowMs);
  return documentCount;
}

/** Applies changes as they happen until the client is aborted. It is not paged, so pull first. */
export function listenForChanges(
  client: SyncClient,
  recordType: SyncedRecordType,
  { onApplied, onError }: ChangeObserver,
): void {
  throwIfAborted(client);
  // After a failure the chain stays rejected, so the cursor never passes an unapplied document.
  let appliedSnapshots = Promise.resolve();
  const unsubscribe = onSnapshot(
    buildChangesQuery(client, recordType),
    { includeMetadataChanges: true },
    (snapshot) => {
      appliedSnapshots = appliedSnapshots
        .then(() => applySnapshot(client, recordType, snapshot))
        .then(() => onApplied(!snapshot.metadata.fromCache));
      appliedSnapshots.catch(onError);
    },
    onError,
  );
  client.signal.addEventListener('abort', unsubscribe);
}
