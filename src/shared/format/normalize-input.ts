import { FORMAT_CHARACTERS } from '@/src/records/patient-keys';

/** Prepares typed text for a parser: compatibility characters, lower case and single spaces. */
export function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(FORMAT_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
