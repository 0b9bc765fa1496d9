/** Zero-width and text direction characters, which pasted text often carries. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

/** Prepares typed text for a parser: compatibility characters, lower case and single spaces. */
export function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}
