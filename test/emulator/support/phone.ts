import type { LocalStore } from '@/src/lib/database/local-store';
import { findRecord } from '@/src/lib/database/record-rows';
import {
  SYNCED_RECORD_TYPES,
  type RecordType,
  type SyncedRecordType,
} from '@/src/lib/database/record-types';
import { getSyncState, resetBackoff } from '@/src/modules/sync/outbox-repository';
import { pullChanges } from '@/src/modules/sync/pull-changes';
import { uploadOutbox } from '@/src/modules/sync/upload-outbox';
import { connectAccount, type TestAccount } from '@/test/emulator/support/accounts';
import { createMemoryStore } from '@/test/fakes/memory-store';

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** A signed-in phone, by default with an empty database. It is offline except during upload and pull. */
export async function createPhone(account: TestAccount, existingStore?: LocalStore) {
  const store = existingStore ?? (await createMemoryStore(account.uid));
  const firebase = await connectAccount(account);
  const client = { store, firestore: firebase.firestore, signal: new AbortController().signal };

  return {
    store,
    firebase,
    client,
    findRecord: <Type extends RecordType>(recordType: Type, recordId: string) =>
      findRecord(store.database, recordType, recordId),
    getSyncState: (recordType: SyncedRecordType, recordId: string) =>
      getSyncState(store.database, { recordType, recordId }),

    async upload(): Promise<void> {
      store.runSilentTransaction(resetBackoff);
      await uploadOutbox(client);
    },

    /** Resolves with the number of documents read. */
    async pull(nowMs = Date.now()): Promise<number> {
      let documentCount = 0;
      for (const recordType of SYNCED_RECORD_TYPES) {
        documentCount += await pullChanges(client, recordType, nowMs);
      }
      return documentCount;
    },
  };
}
