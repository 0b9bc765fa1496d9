import type { Query, QueryDocumentSnapshot } from 'firebase/firestore';
import { useState } from 'react';
import type { z } from 'zod';

import type { LiveState } from '@/panel/src/data/live-state';
import { buildPageQuery, PAGE_SIZE } from '@/panel/src/data/page-query';
import { parseDocuments } from '@/panel/src/data/parse-documents';
import { useServerDocuments } from '@/panel/src/data/use-server-documents';

/** A function is undefined when there is no page in its direction. */
export type Pagination = { pageNumber: number; showPrevious?: () => void; showNext?: () => void };

type RecordPage<Item> = { records: Item[]; pagination: Pagination };

/** The cursors belong to one listQuery, so the calling component needs a key that changes with it. */
export function useLivePage<Item>(
  listQuery: Query,
  schema: z.ZodType<Item>,
  pageSize = PAGE_SIZE,
): LiveState<RecordPage<Item>> {
  const [cursors, setCursors] = useState<QueryDocumentSnapshot[]>([]);
  const { documents, ...listener } = useServerDocuments(
    buildPageQuery(listQuery, pageSize, cursors.at(-1)),
  );
  if (!documents) return { ...listener, data: undefined, skippedCount: 0 };

  const { records, skippedCount } = parseDocuments(documents.slice(0, pageSize), schema);
  const hasNextPage = documents.length > pageSize;
  const pagination = {
    pageNumber: cursors.length + 1,
    showPrevious: cursors.length > 0 ? () => setCursors(cursors.slice(0, -1)) : undefined,
    showNext: hasNextPage ? () => setCursors([...cursors, documents[pageSize - 1]]) : undefined,
  };
  return { ...listener, data: { records, pagination }, skippedCount };
}
