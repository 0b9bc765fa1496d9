import {
  limit,
  query,
  startAfter,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

export const PAGE_SIZE = 25;

/** Reads one document more than pageSize, which tells whether another page follows. */
export function buildPageQuery(
  listQuery: Query,
  pageSize: number,
  cursor?: QueryDocumentSnapshot,
): Query {
  const firstPageQuery = query(listQuery, limit(pageSize + 1));
  return cursor ? query(firstPageQuery, startAfter(cursor)) : firstPageQuery;
}
