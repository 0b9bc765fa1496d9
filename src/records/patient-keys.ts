import type { Patient } from '@/src/records/patient';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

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
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

/** Two patient ID numbers are duplicates when their keys are equal. */
export function getPatientIdKey(patientIdNo: string): string {
  return patientIdNo
    .normalize('NFKC')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s/g, '')
    .toUpperCase();
}

export function getPatientSortKey(patient: Patient): string {
  return normalizeSearchText(`${patient.lastName} ${patient.firstName}`);
}

export function getPatientSearchText({ firstName, lastName, patientIdNo }: Patient): string {
  return normalizeSearchText(`${firstName} ${lastName} ${getPatientIdKey(patientIdNo)}`);
}
