import { skipToken, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { Database } from '@/src/lib/database/database-driver';
import { findRecord } from '@/src/lib/database/record-rows';
import type { RecordType, StoredRecords } from '@/src/lib/database/record-types';
import type { ChangeTopic } from '@/src/lib/database/record-writer';
import { useStore } from '@/src/shared/store/store-context';

type LocalQuery<Value> = {
  /** A name followed by every variable that read uses. */
  key: readonly unknown[];
  topics: readonly ChangeTopic[];
  read: (database: Database) => Value;
};

/**
 * Reads the local database during render, and again after a write to one of topics. The store
 * version is part of the query key, so a screen never sees a loading state or a stale value.
 */
export function useLocalQuery<Value>({ key, topics, read }: LocalQuery<Value>): Value {
  const store = useStore();
  const version = useSyncExternalStore(store.subscribe, () => store.getVersion(topics));
  const { data } = useQuery({
    queryKey: [...key, version],
    queryFn: skipToken,
    initialData: () => read(store.database),
  });
  return data as Value;
}

/** Returns null for a missing record. Any record can be deleted while a screen shows it. */
export function useRecord<Type extends RecordType>(
  recordType: Type,
  recordId: string | null | undefined,
): StoredRecords[Type] | null {
  return useLocalQuery({
    key: ['record', recordType, recordId],
    topics: [recordType],
    read: (database) => (recordId ? findRecord(database, recordType, recordId) : null),
  });
}
