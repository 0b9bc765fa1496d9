import type { LocalStore } from '@/src/lib/database/local-store';
import { findRecord } from '@/src/lib/database/record-rows';
import { openAccountDatabase, type AccountDatabase } from '@/src/modules/auth/account-database';
import type { StoredAccount } from '@/src/modules/auth/stored-account';
import type { Services } from '@/src/shared/services/services';

/** Holds at most one open database. Its operations run one at a time, in the order of their calls. */
export type DatabaseOwner = {
  openStore: (account: StoredAccount) => Promise<LocalStore>;
  closeStore: () => Promise<void>;
};

function saveSignUpProfile(store: LocalStore, { uid, signUpProfile }: StoredAccount): void {
  if (signUpProfile && findRecord(store.database, 'clinician', uid) === null) {
    store.runTransaction((writer) => writer.saveRecord('clinician', signUpProfile));
  }
}

export function createDatabaseOwner(services: Services): DatabaseOwner {
  let openDatabase: AccountDatabase | null = null;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Value>(operation: () => Promise<Value>): Promise<Value> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function closeStore(): Promise<void> {
    await openDatabase?.close();
    openDatabase = null;
  }

  async function openStore(account: StoredAccount): Promise<LocalStore> {
    await closeStore();
    openDatabase = await openAccountDatabase(services, account.uid);
    saveSignUpProfile(openDatabase.store, account);
    return openDatabase.store;
  }

  return {
    openStore: (account) => enqueueOperation(() => openStore(account)),
    closeStore: () => enqueueOperation(closeStore),
  };
}
