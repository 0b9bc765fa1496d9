import { z } from 'zod';

import type { LocalStore } from '@/src/lib/database/local-store';
import { getPreference, type Preference } from '@/src/lib/database/preferences';
import type { SyncedRecordType } from '@/src/lib/database/record-types';
import { RECORD_FORMAT_VERSION } from '@/src/lib/database/upgrade-records';
import { instantSchema } from '@/src/records/fields';

/**
 * A server timestamp is the time of the request, not of the commit, so a write can become visible
 * after one with an equal or later timestamp. A pull therefore starts this long before the cursor,
 * until one pull has started this long after the cursor last moved.
 */
export const OVERLAP_MS = 30_000;

const cursorSchema = z.object({
  /** The newest server timestamp that has been applied. */
  newestMs: z.number(),
  /** When newestMs last increased, by this phone's clock. Null once no overlap is needed. */
  movedAtMs: z.number().nullable(),
});

/** True once every record type has been pulled to its end on this phone. */
export const isRestoredPreference: Preference<boolean> = {
  key: 'isRestored',
  schema: z.boolean(),
  defaultValue: false,
};

/** When the server last confirmed that this phone had every change, by this phone's clock. */
export const lastSyncedAtPreference: Preference<string | null> = {
  key: 'lastSyncedAt',
  schema: instantSchema.nullable(),
  defaultValue: null,
};

/**
 * Each RECORD_FORMAT_VERSION has its own cursors, so an upgrade pulls every document again. The
 * earlier schemas may have rejected a document, or dropped the fields that they did not define.
 */
function getCursorPreference(
  recordType: SyncedRecordType,
): Preference<z.infer<typeof cursorSchema>> {
  return {
    key: `pullCursor:${RECORD_FORMAT_VERSION}:${recordType}`,
    schema: cursorSchema,
    defaultValue: { newestMs: 0, movedAtMs: null },
  };
}

/** A pull reads the documents whose server timestamp is later than this. */
export function getPullStartMs(store: LocalStore, recordType: SyncedRecordType): number {
  const { newestMs, movedAtMs } = getPreference(store.database, getCursorPreference(recordType));
  return movedAtMs === null ? newestMs : newestMs - OVERLAP_MS;
}

export function advanceCursor(
  store: LocalStore,
  recordType: SyncedRecordType,
  newestMs: number,
): void {
  const preference = getCursorPreference(recordType);
  if (newestMs <= getPreference(store.database, preference).newestMs) return;
  store.runSilentTransaction((writer) =>
    writer.savePreference(preference, { newestMs, movedAtMs: Date.now() }),
  );
}

/** Call this when a pull that began at pullBeganAtMs has read its last page. */
export function finalizeCursor(
  store: LocalStore,
  recordType: SyncedRecordType,
  pullBeganAtMs: number,
): void {
  const preference = getCursorPreference(recordType);
  const { newestMs, movedAtMs } = getPreference(store.database, preference);
  if (movedAtMs === null || pullBeganAtMs - movedAtMs < OVERLAP_MS) return;
  store.runSilentTransaction((writer) =>
    writer.savePreference(preference, { newestMs, movedAtMs: null }),
  );
}
