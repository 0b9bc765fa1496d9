import type { Database } from '@/src/lib/database/database-driver';
import { RecordWriter } from '@/src/lib/database/record-writer';
import { trackTables, type TableName } from '@/src/lib/database/table-tracker';
import { isStorageFailure } from '@/src/lib/error-log/describe-error';
import { logError } from '@/src/lib/error-log/error-log';

type ChangeListener = (changedTables: ReadonlySet<TableName>) => void;

type LocalStoreOptions = { database: Database; ownerId: string; createId: () => string };

/** `storage` is a full or failing disk. `defect` is any other error. */
export type WriteFailure = 'storage' | 'defect';

type WriteOutcome<Value> = { failure: null; value: Value } | { failure: WriteFailure };

/** One clinician's database. Read through `database`; write only in a transaction. */
export type LocalStore = LocalStoreOptions & {
  /** operation must be synchronous: Drizzle does not roll back an async callback. */
  runTransaction: <Value>(operation: (writer: RecordWriter) => Value) => Value;
  /** For a caller that continues after a failed write. It logs the error and does not throw. */
  tryTransaction: <Value>(operation: (writer: RecordWriter) => Value) => WriteOutcome<Value>;
  /** Commits, but leaves notifying the subscribers to the next transaction. For bulk writes. */
  runSilentTransaction: LocalStore['runTransaction'];
  subscribe: (listener: ChangeListener) => () => void;
  /** Increases whenever a committed transaction has written to one of tableNames. */
  getVersion: (tableNames: readonly TableName[]) => number;
};

export function createLocalStore(options: LocalStoreOptions): LocalStore {
  const { database } = options;
  const listeners = new Set<ChangeListener>();
  const changeCounts = new Map<TableName, number>();
  const unpublishedTables = new Set<TableName>();

  function getChangeCount(tableName: TableName): number {
    return changeCounts.get(tableName) ?? 0;
  }

  function runSilentTransaction<Value>(operation: (writer: RecordWriter) => Value): Value {
    const { value, writtenTables } = trackTables(() =>
      database.transaction(() => operation(new RecordWriter(database))),
    );
    writtenTables.forEach((tableName) => unpublishedTables.add(tableName));
    return value;
  }

  function publishChanges(): void {
    const changedTables = new Set(unpublishedTables);
    unpublishedTables.clear();
    changedTables.forEach((name) => changeCounts.set(name, getChangeCount(name) + 1));
    listeners.forEach((listener) => listener(changedTables));
  }

  function runTransaction<Value>(operation: (writer: RecordWriter) => Value): Value {
    const value = runSilentTransaction(operation);
    publishChanges();
    return value;
  }

  return {
    ...options,
    runTransaction,
    runSilentTransaction,

    tryTransaction(operation) {
      try {
        return { failure: null, value: runTransaction(operation) };
      } catch (error) {
        logError('database.write', error);
        return { failure: isStorageFailure(error) ? 'storage' : 'defect' };
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getVersion: (tableNames) => tableNames.reduce((sum, name) => sum + getChangeCount(name), 0),
  };
}
