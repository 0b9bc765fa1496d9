import {
  collection,
  query,
  where,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

export type Account = { firestore: Firestore; ownerId: string };

/** The security rules refuse any query without the ownerId filter. */
export function buildOwnedQuery(
  { firestore, ownerId }: Account,
  collectionPath: string,
  ...constraints: QueryConstraint[]
): Query {
  return query(
    collection(firestore, collectionPath),
    where('ownerId', '==', ownerId),
    ...constraints,
  );
}
