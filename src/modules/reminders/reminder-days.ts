import { getTranslator } from '@/src/shared/i18n/i18n';
import type { Option } from '@/src/shared/ui/option';

const t = getTranslator('reminders');

/** In display order, from Monday. Day 0 is Sunday. */
export const WEEK_DAYS = [1, 2, 3, 4, 5, 6, 0] as const;

export function listDayOptions(): Option<number>[] {
  return WEEK_DAYS.map((day) => ({ value: day, label: t(`dayNames.${day}`) }));
}

/** "Every day" or "Mon, Wed, Sun" */
export function formatRepeatDays(days: readonly number[]): string {
  const labels = listDayOptions()
    .filter(({ value }) => days.includes(value))
    .map(({ label }) => label);
  return labels.length === WEEK_DAYS.length ? t('everyDay') : labels.join(', ');
}
