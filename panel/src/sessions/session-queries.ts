import { orderBy, where, type Query } from 'firebase/firestore';

import { buildOwnedQuery, type Account } from '@/panel/src/data/account';
import type { ListQuery } from '@/panel/src/data/page-query';
import { COLLECTIONS } from '@/src/records/server-documents';

/** Newest first. Without patientId, it lists the sessions of all patients. */
export function buildSessionList(account: Account, patientId?: string): ListQuery {
  const filters = patientId ? [where('patientId', '==', patientId)] : [];
  return {
    filteredQuery: buildOwnedQuery(account, COLLECTIONS.session, ...filters),
    sortFields: ['startedAt'],
    direction: 'desc',
  };
}

export function buildTrendQuery(account: Account, patientId: string, periodStart: string): Query {
  return buildOwnedQuery(
    account,
    COLLECTIONS.session,
    where('patientId', '==', patientId),
    where('startedAt', '>=', periodStart),
    orderBy('startedAt', 'desc'),
  );
}

export function buildSupervisedSessionsQuery(account: Account, patientId: string): Query {
  return buildOwnedQuery(
    account,
    COLLECTIONS.session,
    where('patientId', '==', patientId),
    where('isSupervised', '==', true),
  );
}
