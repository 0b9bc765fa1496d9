import type { Patient } from '@/src/records/patient';

/** Bounds the query that pasted text produces. SQLite limits the depth of an expression. */
const MAX_SEARCH_TERM_COUNT = 12;

/** Longer than a full name and an ID number together. */
export const SEARCH_TEXT_MAX_LENGTH = 250;

/** Everything but letters and digits, and the apostrophes that Unicode classes as letters. */
const WORD_SEPARATORS = /[^\p{L}\p{M}\p{N}]|[\u02b9-\u02bf]/u;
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
function normalizeSearchText(text: string): string {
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

/**
 * Removes differences of letter case, spacing and dash style from an ID number or a study code. An
 * oversized code is returned unchanged for its schema to reject, because NFKC can expand it 18-fold.
 */
export function normalizeCode(code: string): string {
  if (code.length > SEARCH_TEXT_MAX_LENGTH) return code;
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

export function splitSearchWords(text: string): string[] {
  const normalizedText = normalizeSearchText(text.slice(0, SEARCH_TEXT_MAX_LENGTH));
  return normalizedText.split(WORD_SEPARATORS).filter(Boolean);
}

/** Removes differences of letter case, accents, spacing and punctuation. */
export function toSearchKey(text: string): string {
  return splitSearchWords(text).join('');
}

export function getPatientSearchText({ firstName, lastName, patientIdNo }: Patient): string {
  return [firstName, lastName, patientIdNo].map(toSearchKey).join(' ');
}

/** Splits query at spaces and commas. */
export function splitQuery(query: string): string[] {
  const parts = query.slice(0, SEARCH_TEXT_MAX_LENGTH).match(/[^\s,]+/g) ?? [];
  return parts.slice(0, MAX_SEARCH_TERM_COUNT);
}

/**
 * A patient matches query when their search text contains every term, in any order. Punctuation
 * separates names but not the parts of an ID number, so that "01-001" does not match "02-001".
 */
export function getSearchTerms(query: string): string[] {
  return splitQuery(query)
    .flatMap((part) => (/\d/.test(part) ? toSearchKey(part) : splitSearchWords(part)))
    .slice(0, MAX_SEARCH_TERM_COUNT);
}
