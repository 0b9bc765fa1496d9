/** Right-to-left scripts, including those outside the basic plane, and the bidirectional controls. */
const DIRECTIONAL_CHARACTER =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\ud802\ud803\ud83a\ud83b\u200f\u202a-\u202e\u2066-\u2069]/;

const LEFT_TO_RIGHT_MARK = '\u200e';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Prevents a user's text from reordering the line that contains it (Unicode UAX 9). The mark sets
 * the direction of that line in renderers that take it from the first letter, isolated or not.
 */
export function isolateDirection(text: string): string {
  if (!DIRECTIONAL_CHARACTER.test(text)) return text;
  return `${LEFT_TO_RIGHT_MARK}${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}
