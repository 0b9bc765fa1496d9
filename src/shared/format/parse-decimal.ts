import { normalizeInput } from '@/src/shared/format/normalize-input';
import type { ParseResult } from '@/src/shared/format/parse-result';

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;
const SPACE_GROUPED_PATTERN = /^[+-]?\d{1,3}( \d{3})+([.,]\d+)?$/;

/** "1,000" and "1.000" each mean one in some EU countries and one thousand in others. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads a number with a decimal point or comma, optionally followed by one of unitSuffixes. */
export function parseDecimal(
  text: string,
  unitSuffixes: readonly string[] = [],
): ParseResult<number, 'notNumber' | 'ambiguousSeparator'> {
  const input = normalizeInput(text).replace('−', '-');
  const numberText = ['', ...unitSuffixes.map(normalizeInput)]
    .filter((suffix) => input.endsWith(suffix))
    .map((suffix) => input.slice(0, input.length - suffix.length).trim())
    .find((candidate) => DECIMAL_PATTERN.test(candidate) || SPACE_GROUPED_PATTERN.test(candidate));

  if (numberText === undefined) return { isValid: false, reason: 'notNumber' };
  if (AMBIGUOUS_PATTERN.test(numberText)) return { isValid: false, reason: 'ambiguousSeparator' };
  return { isValid: true, value: Number(numberText.replace(/ /g, '').replace(',', '.')) };
}
