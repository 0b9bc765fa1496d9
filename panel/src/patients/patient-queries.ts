import {
  getDocsFromServer,
  limit,
  orderBy,
  where,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

import { buildOwnedQuery, type Account } from '@/panel/src/data/account';
import { PAGE_SIZE } from '@/panel/src/data/page-query';
import type { Patient } from '@/src/records/patient';
import { toSearchPrefix } from '@/src/records/patient-document';
import { getPatientSearchText, getSearchTerms } from '@/src/records/patient-keys';
import { COLLECTIONS } from '@/src/records/server-documents';

/** An empty string applies no filter. */
export type PatientFilter = { searchText: string; studyCode: string };

export const EMPTY_PATIENT_FILTER: PatientFilter = { searchText: '', studyCode: '' };

/** The page size when isMatch may reject most of the documents that the server returns. */
const CANDIDATE_PAGE_SIZE = 200;

type PatientSearch = { query: Query; pageSize: number; isMatch: (patient: Patient) => boolean };

function buildPrefixConstraint(terms: string[]): QueryConstraint {
  const [longestTerm] = [...terms].sort((left, right) => right.length - left.length);
  // The joined terms find an ID number that was typed with spaces.
  const prefixes = new Set([longestTerm, terms.join('')].map(toSearchPrefix));
  return where('searchPrefixes', 'array-contains-any', [...prefixes]);
}

/** Firestore allows one array filter, so query applies the longest term and isMatch all of them. */
export function buildPatientSearch(account: Account, filter: PatientFilter): PatientSearch {
  const terms = getSearchTerms(filter.searchText);
  const constraints: QueryConstraint[] = [orderBy('sortKey')];
  if (terms.length > 0) constraints.push(buildPrefixConstraint(terms));
  if (filter.studyCode) constraints.push(where('studyCode', '==', filter.studyCode));
  return {
    query: buildOwnedQuery(account, COLLECTIONS.patient, ...constraints),
    pageSize: terms.length > 1 ? CANDIDATE_PAGE_SIZE : PAGE_SIZE,
    isMatch: (patient) => terms.every((term) => getPatientSearchText(patient).includes(term)),
  };
}

/** Firestore has no DISTINCT, so this reads one patient for each code that follows previousCode. */
export async function listStudyCodes(account: Account, previousCode = ''): Promise<string[]> {
  const { docs } = await getDocsFromServer(
    buildOwnedQuery(
      account,
      COLLECTIONS.patient,
      where('studyCode', '>', previousCode),
      orderBy('studyCode'),
      limit(1),
    ),
  );
  if (docs.length === 0) return [];
  const studyCode: string = docs[0].get('studyCode');
  return [studyCode, ...(await listStudyCodes(account, studyCode))];
}
