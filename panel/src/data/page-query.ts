import {
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  type OrderByDirection,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

export const PAGE_SIZE = 25;

/** Documents are ordered by sortFields, which must hold strings, and then by id. */
export type ListQuery = { filteredQuery: Query; sortFields: string[]; direction: OrderByDirection };

/** The sort values and the id of the last document on the previous page. */
export type PageCursor = string[];

export function getPageCursor(
  { sortFields }: ListQuery,
  lastDocument: QueryDocumentSnapshot,
): PageCursor {
  return [...sortFields.map((field) => lastDocument.get(field)), lastDocument.id];
}

/** Reads one document more than PAGE_SIZE, which indicates whether another page follows. */
export function buildPageQuery(
  { filteredQuery, sortFields, direction }: ListQuery,
  cursor?: PageCursor,
): Query {
  const ordering = [...sortFields, documentId()].map((field) => orderBy(field, direction));
  const firstPageQuery = query(filteredQuery, ...ordering, limit(PAGE_SIZE + 1));
  return cursor ? query(firstPageQuery, startAfter(...cursor)) : firstPageQuery;
}
