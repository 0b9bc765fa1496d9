import type { Patient } from '@/src/records/patient';
import {
  getPatientIdKey,
  getPatientSortKey,
  splitSearchWords,
  toSearchKey,
} from '@/src/records/patient-keys';

const SEARCH_PREFIX_MAX_LENGTH = 20;
/** The security rules allow 150 entries, two of which are not prefixes. */
const MAX_SEARCH_PREFIX_COUNT = 148;

/** The searchPrefixes entry that identifies their format. Release 1.0.0 writes none. */
export const SEARCH_VERSION_ENTRY = '#2';

type SearchFields = {
  /** An array filter can be combined with sorting, but a query can have only one. */
  searchPrefixes: string[];
  /** A query can have an equality filter for each of several terms, but is then unsorted. */
  searchPrefixMap: Record<string, true>;
};

type PatientDocument = Patient & SearchFields & { sortKey: string; patientIdKey: string };

/** The value to look for in SearchFields. term must come from toSearchKey or splitSearchWords. */
export function toSearchPrefix(term: string): string {
  return [...term].slice(0, SEARCH_PREFIX_MAX_LENGTH).join('');
}

/** The searchPrefixes entry for a whole ID number, whatever its punctuation. */
export function toWholeIdEntry(patientIdNo: string): string {
  return `=${toSearchKey(patientIdNo)}`;
}

function listTermPrefixes(term: string): string[] {
  const characters = [...toSearchPrefix(term)];
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** A prefix starts at any word or number and continues through the following ones. */
function listFieldPrefixes(text: string): string[] {
  const parts = splitSearchWords(text).flatMap((word) => word.match(/\d+|\D+/g) ?? []);
  return parts.flatMap((_, index) => listTermPrefixes(parts.slice(index).join('')));
}

export function buildSearchFields({
  patientIdNo,
  lastName,
  firstName,
}: Pick<Patient, 'patientIdNo' | 'lastName' | 'firstName'>): SearchFields {
  const prefixes = [...new Set([lastName, firstName, patientIdNo].flatMap(listFieldPrefixes))]
    .sort((left, right) => left.length - right.length)
    .slice(0, MAX_SEARCH_PREFIX_COUNT);
  return {
    searchPrefixes: [SEARCH_VERSION_ENTRY, toWholeIdEntry(patientIdNo), ...prefixes],
    searchPrefixMap: Object.fromEntries(prefixes.map((prefix) => [prefix, true])),
  };
}

/** Adds the fields that the panel sorts, searches and finds duplicates by. */
export function toPatientDocument(patient: Patient): PatientDocument {
  return {
    ...patient,
    ...buildSearchFields(patient),
    sortKey: getPatientSortKey(patient),
    patientIdKey: getPatientIdKey(patient.patientIdNo),
  };
}
