import { where, type Query } from 'firebase/firestore';
import { useMemo } from 'react';
import type { z } from 'zod';

import { buildOwnedQuery } from '@/panel/src/data/account';
import { useAccount } from '@/panel/src/data/account-context';
import type { LiveState } from '@/panel/src/data/live-state';
import { parseDocuments } from '@/panel/src/data/parse-documents';
import { useServerDocuments } from '@/panel/src/data/use-server-documents';

export function useLiveRecords<Item>(query: Query, schema: z.ZodType<Item>): LiveState<Item[]> {
  const { documents, ...listener } = useServerDocuments(query);
  const parsed = useMemo(() => documents && parseDocuments(documents, schema), [documents, schema]);
  return { ...listener, data: parsed?.records, skippedCount: parsed?.skippedCount ?? 0 };
}

/** data is null for a record that is missing, deleted, malformed or another clinician's. */
export function useLiveRecord<Item>(
  collectionPath: string,
  recordId: string | null,
  schema: z.ZodType<Item>,
): LiveState<Item | null> {
  const query = buildOwnedQuery(useAccount(), collectionPath, where('id', '==', recordId));
  const state = useLiveRecords(query, schema);
  return { ...state, data: state.data && (state.data[0] ?? null) };
}
