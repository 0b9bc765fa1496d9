import isEqual from 'fast-deep-equal';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  where,
} from 'firebase/firestore';
import { z } from 'zod';

import { findRecord } from '@/src/lib/database/record-rows';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import {
  applyServerCopy,
  applyTombstone,
  outdatesDetails,
} from '@/src/modules/sync/apply-server-copy';
import { throwIfAborted, type SyncClient } from '@/src/modules/sync/sync-client';
import { resultSchema, sortResults } from '@/src/records/result';
import {
  getDocumentPath,
  getResultsPath,
  getTrialsPath,
  isTombstone,
} from '@/src/records/server-documents';
import { sessionSchema } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import { trialSchema } from '@/src/records/trial';

const MAX_ATTEMPT_COUNT = 3;

const detailsSchema = z.object({
  session: sessionSchema,
  trials: z.array(trialSchema),
  results: z.array(resultSchema),
});

type ServerDetails = Record<keyof SessionDetails, unknown>;

async function fetchCollection({ firestore, store }: SyncClient, path: string): Promise<unknown[]> {
  const snapshot = await getDocsFromServer(
    query(collection(firestore, path), where('ownerId', '==', store.ownerId)),
  );
  return snapshot.docs.map((document) => document.data());
}

/** Returns null if the session was written between the reads, which may then disagree. */
async function fetchDetails(client: SyncClient, sessionId: string): Promise<ServerDetails | null> {
  const reference = doc(client.firestore, getDocumentPath('session', sessionId));
  const session = (await getDocFromServer(reference)).data();
  const [trials, results] = await Promise.all([
    fetchCollection(client, getTrialsPath(sessionId)),
    fetchCollection(client, getResultsPath(sessionId)),
  ]);
  const isUnchanged = isEqual(session, (await getDocFromServer(reference)).data());
  return isUnchanged ? { session, trials, results } : null;
}

function applyDetails(writer: RecordWriter, sessionId: string, details: ServerDetails): void {
  const { database } = writer;
  if (isTombstone(details.session)) {
    applyTombstone(writer, { recordType: 'session', recordId: sessionId });
    return;
  }
  const { session, trials, results } = detailsSchema.parse(details);
  const needsDetails =
    findRecord(database, 'sessionResults', sessionId) === null ||
    outdatesDetails(database, session);
  applyServerCopy(writer, 'session', session);
  // applyServerCopy stores nothing if the session or its current patient has been deleted.
  if (!needsDetails || findRecord(database, 'session', sessionId) === null) return;
  writer.saveLocalCopy('sessionResults', { id: sessionId, results: sortResults(results) });
  trials.forEach((trial) => writer.saveLocalCopy('trial', trial));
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
      store.runTransaction((writer) => applyDetails(writer, sessionId, details));
      return;
    }
  }
  throw new Error(`sessionId "${sessionId}" changed during each of ${MAX_ATTEMPT_COUNT} downloads`);
}
