import type { Patient } from '@/src/records/patient';
import {
  getPatientIdKey,
  getPatientSortKey,
  normalizeSearchText,
} from '@/src/records/patient-keys';

const SEARCH_PREFIX_MAX_LENGTH = 20;
const MAX_SEARCH_PREFIX_COUNT = 150;

type PatientDocument = Patient & {
  sortKey: string;
  patientIdKey: string;
  searchPrefixes: string[];
};

/** The value to look for in searchPrefixes. word must come from normalizeSearchText. */
export function toSearchPrefix(word: string): string {
  return [...word].slice(0, SEARCH_PREFIX_MAX_LENGTH).join('');
}

function listWordPrefixes(word: string): string[] {
  const characters = [...toSearchPrefix(word)];
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

/** Each part of a hyphenated name or ID number also counts as a word. */
function listSearchPrefixes({ patientIdNo, lastName, firstName }: Patient): string[] {
  const text = normalizeSearchText(`${getPatientIdKey(patientIdNo)} ${lastName} ${firstName}`);
  const words = [...text.split(' '), ...text.split(/[ '/-]/)];
  return [...new Set(words.flatMap(listWordPrefixes))].slice(0, MAX_SEARCH_PREFIX_COUNT);
}

/** Adds the fields that the panel sorts, searches and finds duplicates by. */
export function toPatientDocument(patient: Patient): PatientDocument {
  return {
    ...patient,
    sortKey: getPatientSortKey(patient),
    patientIdKey: getPatientIdKey(patient.patientIdNo),
    searchPrefixes: listSearchPrefixes(patient),
  };
}
