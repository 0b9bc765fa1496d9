import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import { formatCalendarDate, formatTime } from '@/src/shared/format/dates';
import { getTranslator } from '@/src/shared/i18n/i18n';

const translate = getTranslator('sync');

/** Firestore can take minutes to detect a lost connection, so this adds a time after 1 min. */
export function formatSyncedStatus(lastSyncedAt: string | null, now: Date): string {
  if (lastSyncedAt === null || differenceInMinutes(now, lastSyncedAt) < 1) {
    return translate('status.synced');
  }
  const time = isSameDay(lastSyncedAt, now)
    ? formatTime(lastSyncedAt)
    : formatCalendarDate(lastSyncedAt);
  return translate('status.syncedAt', { time });
}
