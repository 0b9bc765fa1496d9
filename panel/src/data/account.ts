import { collection, query, where, type Query, type QueryConstraint } from 'firebase/firestore';

import type { FirebaseConnection } from '@/src/lib/firebase/firebase-connection';

export type Account = FirebaseConnection & { ownerId: string };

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
