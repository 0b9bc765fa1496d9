import { NavigationContext } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { use, useCallback, useMemo, useSyncExternalStore } from 'react';

import type { Database } from '@/src/lib/database/database-driver';
import type { LocalStore } from '@/src/lib/database/local-store';
import { findRecord } from '@/src/lib/database/record-rows';
import type { RecordType, StoredRecords } from '@/src/lib/database/record-types';
import { trackTables, type TableName } from '@/src/lib/database/table-tracker';
import { useStore } from '@/src/shared/store/store-context';

type Read<Args extends unknown[], Value> = (database: Database, ...args: Args) => Value;

type Snapshot<Args, Value> = { args: Args; value: Value; tables: TableName[]; version: number };

/** The returned function repeats read only for other args, or after a write to a table it used. */
function memoizeRead<Args extends unknown[], Value>(
  store: LocalStore,
  read: Read<Args, Value>,
): (args: Args, isVisible: boolean) => Value {
  let snapshot: Snapshot<Args, Value> | undefined;

  return (args, isVisible) => {
    if (snapshot && isEqual(args, snapshot.args)) {
      if (!isVisible || snapshot.version === store.getVersion(snapshot.tables))
        return snapshot.value;
    }
    const { value, readTables } = trackTables(() => read(store.database, ...args));
    const tables = [...readTables];
    const version = store.getVersion(tables);
    snapshot = { args, tables, version, value: replaceEqualDeep(snapshot?.value, value) };
    return snapshot.value;
  };
}

/**
 * Calls read(database, ...args) during render, and again after a write, so local data has no
 * loading state. Unchanged parts of the value keep their identity. A screen without focus reads
 * again when it regains focus. Declare read outside the component, or every render repeats it.
 */
export function useLocalQuery<Args extends unknown[], Value>(
  read: Read<Args, Value>,
  ...args: Args
): Value {
  const store = useStore();
  const screen = use(NavigationContext);
  const getValue = useMemo(() => memoizeRead(store, read), [store, read]);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeStore = store.subscribe(onChange);
      const unsubscribeFocus = screen?.addListener('focus', onChange);
      return () => {
        unsubscribeStore();
        unsubscribeFocus?.();
      };
    },
    [store, screen],
  );

  return useSyncExternalStore(subscribe, () => getValue(args, screen?.isFocused() ?? true));
}

function findOptionalRecord<Type extends RecordType>(
  database: Database,
  recordType: Type,
  recordId: string | null | undefined,
): StoredRecords[Type] | null {
  return recordId ? findRecord(database, recordType, recordId) : null;
}

/** Returns null for a missing record. Any record can be deleted while a screen shows it. */
export function useRecord<Type extends RecordType>(
  recordType: Type,
  recordId: string | null | undefined,
): StoredRecords[Type] | null {
  return useLocalQuery(findOptionalRecord<Type>, recordType, recordId);
}
