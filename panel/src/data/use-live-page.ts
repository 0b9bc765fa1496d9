import type { z } from 'zod';

import type { LiveState } from '@/panel/src/data/live-state';
import {
  buildPageQuery,
  getPageCursor,
  PAGE_SIZE,
  type ListQuery,
  type PageCursor,
} from '@/panel/src/data/page-query';
import { usePageState } from '@/panel/src/data/page-state';
import { parseDocuments } from '@/panel/src/data/parse-documents';
import { useServerDocuments } from '@/panel/src/data/use-server-documents';

/** A function is undefined when there is no page in its direction. */
export type Pagination = { pageNumber: number; showPrevious?: () => void; showNext?: () => void };

type RecordPage<Item> = { records: Item[]; pagination: Pagination };

/** The cursors are stored under filterKey, which must differ for each listQuery of a page. */
export function useLivePage<Item>(
  listQuery: ListQuery,
  schema: z.ZodType<Item>,
  filterKey = '',
): LiveState<RecordPage<Item>> {
  const [cursors, setCursors] = usePageState<PageCursor[]>(`cursors${filterKey}`, []);
  const { documents, ...listener } = useServerDocuments(buildPageQuery(listQuery, cursors.at(-1)));
  if (!documents) return { ...listener, data: undefined, skippedCount: 0 };

  const { records, skippedCount } = parseDocuments(documents.slice(0, PAGE_SIZE), schema);
  const nextCursor =
    documents.length > PAGE_SIZE ? getPageCursor(listQuery, documents[PAGE_SIZE - 1]) : undefined;
  const pagination = {
    pageNumber: cursors.length + 1,
    showPrevious: cursors.length > 0 ? () => setCursors(cursors.slice(0, -1)) : undefined,
    showNext: nextCursor && (() => setCursors([...cursors, nextCursor])),
  };
  return { ...listener, data: { records, pagination }, skippedCount };
}
