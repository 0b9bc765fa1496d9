import type { Patient } from '@/src/records/patient';

/** Bounds the query that pasted text produces. SQLite limits the depth of an expression. */
const MAX_SEARCH_TERM_COUNT = 12;

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
/** Soft hyphens, zero-width and text direction characters, which pasted text often carries. */
export const FORMAT_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** European letters that Unicode normalisation does not decompose into a base letter. */
const BASE_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
  '’': "'",
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes differences of letter case, accents and spacing. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(FORMAT_CHARACTERS, '')
    .replace(DASHES, '-')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

/** Removes differences of letter case, spacing and dash style from an ID number or a study code. */
export function normalizeCode(code: string): string {
  return code
    .normalize('NFKC')
    .replace(FORMAT_CHARACTERS, '')
    .replace(DASHES, '-')
    .replace(/\s/g, '')
    .toUpperCase();
}

/** Two patient ID numbers are duplicates when their keys are equal. */
export function getPatientIdKey(patientIdNo: string): string {
  return normalizeCode(patientIdNo);
}

export function getPatientSortKey(patient: Patient): string {
  return normalizeSearchText(`${patient.lastName} ${patient.firstName}`);
}

export function getPatientSearchText({ firstName, lastName, patientIdNo }: Patient): string {
  return normalizeSearchText(`${firstName} ${lastName} ${getPatientIdKey(patientIdNo)}`);
}

/** A patient matches query when their search text contains every term, in any order. */
export function getSearchTerms(query: string): string[] {
  const terms = normalizeSearchText(query).match(/[^ ,]+/g) ?? [];
  return terms.slice(0, MAX_SEARCH_TERM_COUNT);
}
