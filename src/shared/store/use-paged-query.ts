import { useState } from 'react';

import type { Database } from '@/src/lib/database/database-driver';
import type { ChangeTopic } from '@/src/lib/database/record-writer';
import { useLocalQuery } from '@/src/shared/store/use-local-query';

type PagedQuery<Item> = {
  key: readonly unknown[];
  topics: readonly ChangeTopic[];
  pageSize: number;
  firstPageSize?: number;
  read: (database: Database, limit: number) => Item[];
};

type PagedItems<Item> = { items: Item[]; hasNextPage: boolean; loadNextPage: () => void };

/** A local query whose limit grows by pageSize on request. */
export function usePagedQuery<Item>({
  key,
  topics,
  pageSize,
  firstPageSize = pageSize,
  read,
}: PagedQuery<Item>): PagedItems<Item> {
  const [limit, setLimit] = useState(firstPageSize);
  // The extra row shows whether a next page exists.
  const rows = useLocalQuery({
    key: [...key, limit],
    topics,
    read: (database) => read(database, limit + 1),
  });
  const hasNextPage = rows.length > limit;

  function loadNextPage(): void {
    if (hasNextPage) setLimit(limit + pageSize);
  }

  return { items: rows.slice(0, limit), hasNextPage, loadNextPage };
}
