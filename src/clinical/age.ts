import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInYears } from 'date-fns/differenceInYears';
import { endOfDay } from 'date-fns/endOfDay';

import { toLocalNoon } from '@/src/clinical/calendar-date';

/**
 * Returns the age on the local calendar day of date, to the nearest 0.1 year. It never rounds up
 * to a birthday that has not been reached, because the limits at 7 and 18 apply from that day.
 */
export function calculateAgeYears(dob: string, date: Date): number {
  const birthDate = toLocalNoon(dob);
  const wholeYears = differenceInYears(endOfDay(date), birthDate);
  const lastBirthday = addYears(birthDate, wholeYears);
  const yearLengthDays = differenceInCalendarDays(
    addYears(birthDate, wholeYears + 1),
    lastBirthday,
  );
  const tenths = Math.round((10 * differenceInCalendarDays(date, lastBirthday)) / yearLengthDays);
  return (wholeYears * 10 + Math.min(tenths, 9)) / 10;
}
