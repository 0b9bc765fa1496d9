import { orderBy, where, type Query, type QueryConstraint } from 'firebase/firestore';

import { buildOwnedQuery, type Account } from '@/panel/src/data/account';
import { COLLECTIONS } from '@/src/records/server-documents';

type SessionFilter = { patientId?: string; since?: string | null };

/** Newest first. since is the earliest startedAt to include. */
export function buildSessionsQuery(account: Account, { patientId, since }: SessionFilter): Query {
  const constraints: QueryConstraint[] = [orderBy('startedAt', 'desc')];
  if (patientId) constraints.push(where('patientId', '==', patientId));
  if (since) constraints.push(where('startedAt', '>=', since));
  return buildOwnedQuery(account, COLLECTIONS.session, ...constraints);
}
