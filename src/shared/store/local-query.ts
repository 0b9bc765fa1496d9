import { replaceEqualDeep } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';

import type { Database } from '@/src/lib/database/database-driver';
import type { LocalStore } from '@/src/lib/database/local-store';
import { trackTables, type TableName } from '@/src/lib/database/table-tracker';

export type Read<Args extends unknown[], Value> = (database: Database, ...args: Args) => Value;

type Snapshot<Args, Value> = { args: Args; value: Value; tables: TableName[]; version: number };

const subscribedQueries = new Set<unknown>();

/** One component's use of read. It repeats read only for other args, or after a write to its tables. */
export class LocalQuery<Args extends unknown[], Value> {
  private snapshot?: Snapshot<Args, Value>;

  constructor(
    private readonly store: LocalStore,
    private readonly read: Read<Args, Value>,
  ) {}

  getValue(args: Args, isVisible: boolean): Value {
    const previous = this.snapshot;
    if (previous && isEqual(args, previous.args) && (!isVisible || this.isCurrent(previous)))
      return previous.value;

    const next = this.findSharedSnapshot(args) ?? this.readSnapshot(args);
    this.snapshot = { ...next, value: replaceEqualDeep(previous?.value, next.value) };
    return this.snapshot.value;
  }

  subscribe(onChange: () => void): () => void {
    const unsubscribe = this.store.subscribe(onChange);
    subscribedQueries.add(this);
    return () => {
      unsubscribe();
      subscribedQueries.delete(this);
    };
  }

  private isCurrent({ tables, version }: Snapshot<Args, Value>): boolean {
    return version === this.store.getVersion(tables);
  }

  /** Returns the current snapshot of a mounted component with the same store, read and args. */
  private findSharedSnapshot(args: Args): Snapshot<Args, Value> | undefined {
    for (const { store, read, snapshot } of subscribedQueries as Set<LocalQuery<Args, Value>>) {
      if (store !== this.store || read !== this.read || !snapshot) continue;
      if (isEqual(args, snapshot.args) && this.isCurrent(snapshot)) return snapshot;
    }
    return undefined;
  }

  private readSnapshot(args: Args): Snapshot<Args, Value> {
    const { value, readTables } = trackTables(() => this.read(this.store.database, ...args));
    const tables = [...readTables];
    return { args, value, tables, version: this.store.getVersion(tables) };
  }
}
