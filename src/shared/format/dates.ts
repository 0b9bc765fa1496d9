import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { toLocalNoon } from '@/src/clinical/calendar-date';
import { getTranslator } from '@/src/shared/i18n/i18n';

/** A Date, epoch milliseconds, an ISO instant or YYYY-MM-DD. Instants are shown in local time. */
type DateValue = Date | number | string;

const t = getTranslator('ui');

function toLocalDate(value: DateValue): Date {
  return typeof value === 'string' && !value.includes('T') ? toLocalNoon(value) : new Date(value);
}

/** "12 Aug 1968" */
export function formatCalendarDate(value: DateValue): string {
  return format(toLocalDate(value), 'd MMM yyyy');
}

/** "12 August 1968" */
export function formatLongCalendarDate(value: DateValue): string {
  return format(toLocalDate(value), 'd MMMM yyyy');
}

/** "12/08/1968", the initial text of a DateField. */
export function formatDateInput(value: DateValue): string {
  return format(toLocalDate(value), 'dd/MM/yyyy');
}

/** "5 Jan 2027, 09:12" */
export function formatDateTime(value: DateValue): string {
  return format(toLocalDate(value), 'd MMM yyyy, HH:mm');
}

/** "09:12" */
export function formatTime(value: DateValue): string {
  return format(toLocalDate(value), 'HH:mm');
}

/** "Today" on the local day of now, otherwise "5 Jan 2027". */
export function formatRelativeDate(value: DateValue, now: DateValue): string {
  return isSameDay(toLocalDate(value), toLocalDate(now)) ? t('today') : formatCalendarDate(value);
}

/** "6:18". Rounds up, so that a countdown shows 0:00 only when it has ended. */
export function formatMinutesSeconds(durationS: number): string {
  const totalS = Math.max(0, Math.ceil(durationS));
  return `${Math.floor(totalS / 60)}:${String(totalS % 60).padStart(2, '0')}`;
}

/** Returns the local calendar day of value as YYYY-MM-DD. */
export function toCalendarDate(value: DateValue): string {
  return format(toLocalDate(value), 'yyyy-MM-dd');
}
