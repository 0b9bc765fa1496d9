import { ZodError } from 'zod';

import { getPreference } from '@/src/lib/database/preferences';
import { RECORD_SCHEMAS } from '@/src/lib/database/record-schemas';
import type { SyncedRecordType } from '@/src/lib/database/record-types';
import type { RecordWriter } from '@/src/lib/database/record-writer';
import { applyServerCopy, areDetailsStale } from '@/src/modules/sync/apply-server-copy';
import { applyTombstone } from '@/src/modules/sync/apply-tombstone';
import { downloadSession } from '@/src/modules/sync/download-session';
import { malformedPathsPreference } from '@/src/modules/sync/problems-repository';
import { throwIfAborted, type SyncClient } from '@/src/modules/sync/sync-client';
import { isTombstone } from '@/src/records/server-documents';
import type { Session } from '@/src/records/session';

/** Half of the 16 ms frame budget. */
const SLICE_DURATION_MS = 8;
const MAX_MALFORMED_PATH_COUNT = 100;

type PulledDocument = { id: string; ref: { path: string }; data: () => unknown };
type Outcome = 'applied' | 'malformed' | 'needsDownload';

function applyDocument(
  writer: RecordWriter,
  recordType: SyncedRecordType,
  document: PulledDocument,
): Outcome {
  const data = document.data();
  if (isTombstone(data)) {
    applyTombstone(writer, recordType, { ...data, id: document.id });
    return 'applied';
  }
  const record = RECORD_SCHEMAS[recordType].safeParse(data).data;
  if (record?.id !== document.id) return 'malformed';
  if (recordType === 'session' && areDetailsStale(writer.database, record as Session)) {
    return 'needsDownload';
  }
  applyServerCopy(writer, recordType, record);
  return 'applied';
}

/** Applies documents in order for SLICE_DURATION_MS, and returns their outcomes. */
function applySlice(
  writer: RecordWriter,
  recordType: SyncedRecordType,
  documents: PulledDocument[],
): Outcome[] {
  const deadlineMs = performance.now() + SLICE_DURATION_MS;
  const outcomes: Outcome[] = [];
  for (const document of documents) {
    outcomes.push(applyDocument(writer, recordType, document));
    if (performance.now() > deadlineMs) break;
  }
  return outcomes;
}

async function applyWithDetails(client: SyncClient, sessionId: string): Promise<Outcome> {
  try {
    await downloadSession(client, sessionId);
    return 'applied';
  } catch (error) {
    if (error instanceof ZodError) return 'malformed';
    throw error;
  }
}

function updateMalformedPaths(writer: RecordWriter, paths: string[], outcomes: Outcome[]): void {
  const storedPaths = getPreference(writer.database, malformedPathsPreference);
  const malformedPaths = paths.filter((_, index) => outcomes[index] === 'malformed');
  if (storedPaths.length === 0 && malformedPaths.length === 0) return;
  const otherPaths = storedPaths.filter((path) => !paths.includes(path));
  writer.savePreference(
    malformedPathsPreference,
    [...otherPaths, ...malformedPaths].slice(-MAX_MALFORMED_PATH_COUNT),
  );
}

/** Stores documents in short transactions that yield, and notifies subscribers once at the end. */
export async function applyDocuments(
  client: SyncClient,
  recordType: SyncedRecordType,
  documents: PulledDocument[],
): Promise<void> {
  const { store } = client;
  throwIfAborted(client);
  if (documents.length === 0) return;

  const outcomes: Outcome[] = [];
  while (outcomes.length < documents.length) {
    if (outcomes.length > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    throwIfAborted(client);
    const remainingDocuments = documents.slice(outcomes.length);
    outcomes.push(
      ...store.runSilentTransaction((writer) => applySlice(writer, recordType, remainingDocuments)),
    );
  }
  for (const [index, { id }] of documents.entries()) {
    if (outcomes[index] === 'needsDownload') outcomes[index] = await applyWithDetails(client, id);
  }
  const paths = documents.map(({ ref }) => ref.path);
  store.runTransaction((writer) => updateMalformedPaths(writer, paths, outcomes));
}
