import { normalizeInput } from '@/src/shared/format/normalize-input';
import type { ParseResult } from '@/src/shared/format/parse-result';

/** Captures the hour, the optional minutes, and the "a" or "p" of an optional am or pm. */
const TIME_PATTERN = /^(\d{1,2})(?: ?[:.,h-]? ?(\d{2}))? ?(?:h|([ap])\.? ?m\.?)?$/;

/** Reads a typed time as HH:mm. Without am or pm, the time is on the 24-hour clock. */
export function parseTime(text: string): ParseResult<string, 'notTime' | 'impossibleTime'> {
  const match = TIME_PATTERN.exec(normalizeInput(text));
  if (!match) return { isValid: false, reason: 'notTime' };

  const [, hourText, minuteText = '00', period] = match;
  const typedHour = Number(hourText);
  const isHourValid = period ? typedHour >= 1 && typedHour <= 12 : typedHour <= 23;
  if (!isHourValid || Number(minuteText) > 59) return { isValid: false, reason: 'impossibleTime' };

  const periodOffsetHours = period === 'p' ? 12 : 0;
  const hour = period ? (typedHour % 12) + periodOffsetHours : typedHour;
  return { isValid: true, value: `${String(hour).padStart(2, '0')}:${minuteText}` };
}
