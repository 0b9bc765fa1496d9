import isEqual from 'fast-deep-equal';
import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';

import { findRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { applyServerCopy, areDetailsStale } from '@/src/modules/sync/apply-server-copy';
import { applyTombstone } from '@/src/modules/sync/apply-tombstone';
import { throwIfAborted, type SyncClient } from '@/src/modules/sync/sync-client';
import { resultSchema, sortResults } from '@/src/records/result';
import {
  getDocumentPath,
  getResultsPath,
  getTrialsPath,
  isTombstone,
  type Tombstone,
} from '@/src/records/server-documents';
import { sessionSchema } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import { trialSchema } from '@/src/records/trial';

const MAX_ATTEMPT_COUNT = 3;

export type Subcollections = Omit<SessionDetails, 'session'>;

async function fetchCollection({ firestore, store }: SyncClient, path: string): Promise<unknown[]> {
  const snapshot = await getDocsFromServer(
    query(collection(firestore, path), where('ownerId', '==', store.ownerId)),
  );
  return snapshot.docs.map((document) => document.data());
}

export async function fetchSubcollections(
  client: SyncClient,
  sessionId: string,
): Promise<Subcollections> {
  const [trials, results] = await Promise.all([
    fetchCollection(client, getTrialsPath(sessionId)),
    fetchCollection(client, getResultsPath(sessionId)),
  ]);
  return {
    trials: trials.map((trial) => trialSchema.parse(trial)),
    results: sortResults(results.map((result) => resultSchema.parse(result))),
  };
}

/** Returns null if the session was written between the reads, which may then disagree. */
async function fetchDetails(
  client: SyncClient,
  sessionId: string,
): Promise<SessionDetails | Tombstone | null> {
  const reference = doc(client.firestore, getDocumentPath('session', sessionId));
  const data = (await getDocFromServer(reference)).data();
  if (isTombstone(data)) return data;
  const subcollections = await fetchSubcollections(client, sessionId);
  const isUnchanged = isEqual(data, (await getDocFromServer(reference)).data());
  return isUnchanged ? { ...subcollections, session: sessionSchema.parse(data) } : null;
}

export function saveLocalDetails(
  writer: RecordWriter,
  { session, trials, results }: SessionDetails,
): void {
  writer.saveLocalCopy('session', session);
  writer.saveLocalCopy('sessionResults', { id: session.id, results });
  trials.forEach((trial) => writer.saveLocalCopy('trial', trial));
}

function applyDetails(writer: RecordWriter, details: SessionDetails | Tombstone): void {
  const { database } = writer;
  if (isTombstone(details)) return applyTombstone(writer, 'session', details);
  const sessionId = details.session.id;
  const needsDetails =
    findRecord(database, 'sessionResults', sessionId) === null ||
    areDetailsStale(database, details.session);
  applyServerCopy(writer, 'session', details.session);
  // applyServerCopy stores nothing for a session with a queued deletion.
  const session = findRecord(database, 'session', sessionId);
  if (needsDetails && session) saveLocalDetails(writer, { ...details, session });
}

/** Stores one revision of a session with its trials and results, in one transaction. */
export async function downloadSession(client: SyncClient, sessionId: string): Promise<void> {
  const { store } = client;
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const localBefore = findRecord(store.database, 'session', sessionId);
    const details = await fetchDetails(client, sessionId);
    throwIfAborted(client);
    const localAfter = findRecord(store.database, 'session', sessionId);
    // A local copy that changed during the reads may be newer than details.
    if (details && isEqual(localBefore, localAfter)) {
      store.runTransaction((writer) => applyDetails(writer, details));
      return;
    }
  }
  throw new FirebaseError(
    'aborted',
    `sessionId "${sessionId}" changed during each of ${MAX_ATTEMPT_COUNT} downloads`,
  );
}
