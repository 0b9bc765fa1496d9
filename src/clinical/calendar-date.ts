import { parseISO } from 'date-fns/parseISO';

/**
 * Returns local noon on calendarDate, which is YYYY-MM-DD. Midnight can fall on the previous day:
 * some zones skip it, and Hermes and the system disagree by up to two hours about past offsets.
 */
export function toLocalNoon(calendarDate: string): Date {
  return parseISO(`${calendarDate}T12:00`);
}
