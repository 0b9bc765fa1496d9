/** Typical advance widths of Inter and of the system's fallback fonts, as fractions of the font size. */
const NARROW_WIDTH_EM = 0.32;
const LOWER_CASE_WIDTH_EM = 0.6;
const DIGIT_WIDTH_EM = 0.67;
const WIDE_WIDTH_EM = 0.98;
const FULL_WIDTH_EM = 1.05;
const EMOJI_WIDTH_EM = 1.4;

/** The Indic and South-East Asian scripts, Chinese, Japanese and Korean. */
function isFullWidth(character: string): boolean {
  return (character >= '\u0900' && character < '\u1e00') || character >= '\u2e80';
}

/** A character of two code units is outside the basic plane. */
function isEmoji(character: string): boolean {
  return character.length > 1 || (character >= '\u2600' && character < '\u2c00');
}

function getCharacterWidthEm(character: string): number {
  if (' .,:/Iijlft'.includes(character)) return NARROW_WIDTH_EM;
  if ('%↓MWmw'.includes(character)) return WIDE_WIDTH_EM;
  if (character >= 'a' && character <= 'z') return LOWER_CASE_WIDTH_EM;
  if (isEmoji(character)) return EMOJI_WIDTH_EM;
  return isFullWidth(character) ? FULL_WIDTH_EM : DIGIT_WIDTH_EM;
}

/** For a layout that is computed before its text is rendered: legends, tables and report pages. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return Array.from(text).reduce(
    (width, character) => width + getCharacterWidthEm(character) * fontSize,
    0,
  );
}
