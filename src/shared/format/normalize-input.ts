import { FORMAT_CHARACTERS } from '@/src/records/patient-keys';

/** Longer than any number, date, time or address. */
export const PARSED_TEXT_MAX_LENGTH = 300;

/**
 * Prepares typed text for a parser: compatibility characters, lower case and single spaces. Returns
 * an empty string above PARSED_TEXT_MAX_LENGTH, because NFKC expands a character to as many as 18.
 */
export function normalizeInput(text: string): string {
  if (text.trim().length > PARSED_TEXT_MAX_LENGTH) return '';
  return text
    .trim()
    .normalize('NFKC')
    .replace(FORMAT_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
