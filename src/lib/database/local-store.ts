import type { Database } from '@/src/lib/database/database-driver';
import { RecordWriter, type ChangeTopic } from '@/src/lib/database/record-writer';

type ChangeListener = (changedTopics: ReadonlySet<ChangeTopic>) => void;

type LocalStoreOptions = { database: Database; ownerId: string; createId: () => string };

/** One clinician's database. Read through `database`; write only through runTransaction. */
export type LocalStore = LocalStoreOptions & {
  /** operation must be synchronous: Drizzle does not roll back an async callback. */
  runTransaction: <Value>(operation: (writer: RecordWriter) => Value) => Value;
  /** Commits, but leaves notifying the subscribers to the next runTransaction. For bulk writes. */
  runSilentTransaction: LocalStore['runTransaction'];
  subscribe: (listener: ChangeListener) => () => void;
  /** Increases whenever a committed transaction has changed one of topics. */
  getVersion: (topics: readonly ChangeTopic[]) => number;
};

export function createLocalStore(options: LocalStoreOptions): LocalStore {
  const listeners = new Set<ChangeListener>();
  const changeCounts = new Map<ChangeTopic, number>();
  const unpublishedTopics = new Set<ChangeTopic>();

  function getChangeCount(topic: ChangeTopic): number {
    return changeCounts.get(topic) ?? 0;
  }

  function runSilentTransaction<Value>(operation: (writer: RecordWriter) => Value): Value {
    const writer = new RecordWriter(options.database);
    const value = options.database.transaction(() => operation(writer));
    writer.changedTopics.forEach((topic) => unpublishedTopics.add(topic));
    return value;
  }

  function publishChanges(): void {
    const changedTopics = new Set(unpublishedTopics);
    unpublishedTopics.clear();
    changedTopics.forEach((topic) => changeCounts.set(topic, getChangeCount(topic) + 1));
    listeners.forEach((listener) => listener(changedTopics));
  }

  return {
    ...options,
    runSilentTransaction,

    runTransaction(operation) {
      const value = runSilentTransaction(operation);
      publishChanges();
      return value;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getVersion: (topics) => topics.reduce((sum, topic) => sum + getChangeCount(topic), 0),
  };
}
