/** Inter's typical advance widths, as fractions of the font size. */
const NARROW_WIDTH_EM = 0.32;
const LOWER_CASE_WIDTH_EM = 0.6;
const DIGIT_WIDTH_EM = 0.67;
const WIDE_WIDTH_EM = 0.98;

function getCharacterWidthEm(character: string): number {
  if (' .,:/Iijlft'.includes(character)) return NARROW_WIDTH_EM;
  if ('%↓MWmw'.includes(character)) return WIDE_WIDTH_EM;
  return character >= 'a' && character <= 'z' ? LOWER_CASE_WIDTH_EM : DIGIT_WIDTH_EM;
}

/** For a layout that is computed before its text is rendered: chart legends and table columns. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return Array.from(text).reduce(
    (width, character) => width + getCharacterWidthEm(character) * fontSize,
    0,
  );
}
