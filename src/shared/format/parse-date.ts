import { isExists } from 'date-fns/isExists';

import { normalizeInput } from '@/src/shared/format/normalize-input';
import type { ParseResult } from '@/src/shared/format/parse-result';

type DateFailure = 'notDate' | 'twoDigitYear' | 'monthFirst' | 'impossibleDate';
type DateResult = ParseResult<string, DateFailure>;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const MONTH_NAME_MIN_LENGTH = 3;

const DAY_OR_MONTH_PATTERN = /^\d{1,2}$/;
const YEAR_PATTERN = /^[12]\d{3}$/;

/** The two cannot both match a real date, because 19 and 20 are not months. */
const COMPACT_DAY_FIRST_PATTERN = /^(\d{2})(\d{2})((?:19|20)?\d{2})$/;
const COMPACT_YEAR_FIRST_PATTERN = /^((?:19|20)\d{2})(\d{2})(\d{2})$/;

function splitDate(input: string): string[] {
  const compactMatch =
    COMPACT_DAY_FIRST_PATTERN.exec(input) ?? COMPACT_YEAR_FIRST_PATTERN.exec(input);
  if (compactMatch) return compactMatch.slice(1);
  const withoutOrdinal = input.replace(/(\d)(?:st|nd|rd|th)\b(?: of\b)?/, '$1');
  return withoutOrdinal.match(/\d+|[^\d ./,–-]+/g) ?? [];
}

/** Returns the month from 1, or null when text is neither a month's number nor its name. */
function parseMonth(text: string): number | null {
  if (DAY_OR_MONTH_PATTERN.test(text)) return Number(text);
  const monthIndex = MONTH_NAMES.findIndex((name) => name.startsWith(text));
  return monthIndex >= 0 && text.length >= MONTH_NAME_MIN_LENGTH ? monthIndex + 1 : null;
}

function parseDateParts(dayText: string, monthText: string, yearText: string): DateResult {
  const month = parseMonth(monthText);
  if (month === null || !DAY_OR_MONTH_PATTERN.test(dayText))
    return { isValid: false, reason: 'notDate' };
  if (/^\d{2}$/.test(yearText)) return { isValid: false, reason: 'twoDigitYear' };
  if (!YEAR_PATTERN.test(yearText)) return { isValid: false, reason: 'notDate' };

  const day = Number(dayText);
  const year = Number(yearText);
  if (!isExists(year, month - 1, day)) {
    const isValidWhenSwapped = isExists(year, day - 1, month);
    return { isValid: false, reason: isValidWhenSwapped ? 'monthFirst' : 'impossibleDate' };
  }
  return {
    isValid: true,
    value: [year, month, day].map((part) => String(part).padStart(2, '0')).join('-'),
  };
}

/** Reads a typed date as YYYY-MM-DD. A numeric date is day first unless it starts with its year. */
export function parseDate(text: string): DateResult {
  const parts = splitDate(normalizeInput(text));
  if (parts.length !== 3) return { isValid: false, reason: 'notDate' };

  const [first, second, third] = parts;
  if (YEAR_PATTERN.test(first)) return parseDateParts(third, second, first);
  if (/^[a-z]/.test(first)) return parseDateParts(second, first, third);
  return parseDateParts(first, second, third);
}
