import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useMemo, useSyncExternalStore } from 'react';

import type { Database } from '@/src/lib/database/database-driver';
import { findRecord } from '@/src/lib/database/record-rows';
import type { RecordType, StoredRecords } from '@/src/lib/database/record-types';
import { LocalQuery, type Read } from '@/src/shared/store/local-query';
import { useStore } from '@/src/shared/store/store-context';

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
  const query = useMemo(() => new LocalQuery(store, read), [store, read]);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeQuery = query.subscribe(onChange);
      const unsubscribeFocus = screen?.addListener('focus', onChange);
      return () => {
        unsubscribeQuery();
        unsubscribeFocus?.();
      };
    },
    [query, screen],
  );

  return useSyncExternalStore(subscribe, () => query.getValue(args, screen?.isFocused() ?? true));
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
