import { useState } from 'react';

import type { Database } from '@/src/lib/database/database-driver';
import { useLocalQuery } from '@/src/shared/store/use-local-query';

type PageSizes = { pageSize: number; firstPageSize?: number };

type PagedItems<Item> = { items: Item[]; hasNextPage: boolean; loadNextPage: () => void };

/** A local query whose last parameter, the row limit, grows by pageSize on request. */
export function usePagedQuery<Args extends unknown[], Item>(
  { pageSize, firstPageSize = pageSize }: PageSizes,
  read: (database: Database, ...args: [...Args, limit: number]) => Item[],
  ...args: Args
): PagedItems<Item> {
  const [limit, setLimit] = useState(firstPageSize);
  // The extra row shows whether a next page exists.
  const rows = useLocalQuery<[...Args, number], Item[]>(read, ...args, limit + 1);
  const hasNextPage = rows.length > limit;

  function loadNextPage(): void {
    if (hasNextPage) setLimit(limit + pageSize);
  }

  return { items: rows.slice(0, limit), hasNextPage, loadNextPage };
}
