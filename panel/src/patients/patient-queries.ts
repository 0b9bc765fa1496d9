import {
  and,
  FieldPath,
  getDocsFromServer,
  limit,
  or,
  orderBy,
  query,
  where,
  type Query,
  type QueryCompositeFilterConstraint,
} from 'firebase/firestore';

import { buildOwnedQuery, type Account } from '@/panel/src/data/account';
import type { ListQuery } from '@/panel/src/data/page-query';
import { parseDocuments } from '@/panel/src/data/parse-documents';
import { patientSchema, type Patient } from '@/src/records/patient';
import { toSearchPrefix, toWholeIdEntry } from '@/src/records/patient-document';
import {
  getPatientIdKey,
  getSearchTerms,
  splitQuery,
  toSearchKey,
} from '@/src/records/patient-keys';
import { COLLECTIONS } from '@/src/records/server-documents';

/** An empty string applies no filter. */
export type PatientFilter = { searchText: string; studyCode: string };

/** ID numbers that differ only in punctuation, such as 1-12 and 11-2, share one entry. */
const MAX_WHOLE_ID_MATCH_COUNT = 4;

function buildStudyQuery(account: Account, studyCode: string): Query {
  const filters = studyCode ? [where('studyCode', '==', studyCode)] : [];
  return buildOwnedQuery(account, COLLECTIONS.patient, ...filters);
}

function buildTermsFilter(terms: string[]): QueryCompositeFilterConstraint {
  const prefixes = new Set(terms.filter(Boolean).map(toSearchPrefix));
  return and(
    ...[...prefixes].map((prefix) => where(new FieldPath('searchPrefixMap', prefix), '==', true)),
  );
}

/** Returns matches only. Those of several terms are in id order, because no index can sort them. */
export function buildPatientList(
  account: Account,
  { searchText, studyCode }: PatientFilter,
): ListQuery {
  const studyQuery = buildStudyQuery(account, studyCode);
  const terms = getSearchTerms(searchText);
  if (terms.length <= 1) {
    const filters = terms.map((term) =>
      where('searchPrefixes', 'array-contains', toSearchPrefix(term)),
    );
    return {
      filteredQuery: query(studyQuery, ...filters),
      sortFields: ['sortKey'],
      direction: 'asc',
    };
  }
  // The stored text may lack the punctuation of searchText, or its spaces too.
  const alternatives = [terms, splitQuery(searchText).map(toSearchKey), [terms.join('')]];
  const filter = or(...alternatives.map(buildTermsFilter));
  return { filteredQuery: query(studyQuery, filter), sortFields: [], direction: 'asc' };
}

/** Matches the patients whose whole ID number is searchText, whatever its punctuation. */
export function buildWholeIdQuery(
  account: Account,
  { searchText, studyCode }: PatientFilter,
): Query {
  return query(
    buildStudyQuery(account, studyCode),
    where('searchPrefixes', 'array-contains', toWholeIdEntry(searchText)),
    limit(MAX_WHOLE_ID_MATCH_COUNT),
  );
}

/** Returns a patient other than ownPatientId whose ID number differs only in punctuation. */
export async function findPatientWithSimilarId(
  account: Account,
  patientIdNo: string,
  ownPatientId: string | undefined,
): Promise<Patient | null> {
  const { docs } = await getDocsFromServer(
    buildWholeIdQuery(account, { searchText: patientIdNo, studyCode: '' }),
  );
  const idKey = getPatientIdKey(patientIdNo);
  const similarPatient = parseDocuments(docs, patientSchema).records.find(
    (patient) => patient.id !== ownPatientId && getPatientIdKey(patient.patientIdNo) !== idKey,
  );
  return similarPatient ?? null;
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
