import { z } from 'zod';

import { WEEK_DAYS } from '@/src/modules/reminders/reminder-days';
import { REMINDER_KINDS, REMINDER_MESSAGE_MAX_LENGTH, type Reminder } from '@/src/records/reminder';
import { buildTextSchema, buildTimeSchema } from '@/src/shared/format/field-schemas';
import { getTranslator } from '@/src/shared/i18n/i18n';

const t = getTranslator('reminders');

export const reminderFormSchema = z.object({
  kind: z.enum(REMINDER_KINDS),
  timeLocal: buildTimeSchema(),
  days: z
    .array(z.int())
    .min(1, t('form.daysRequired'))
    .transform((days) => [...days].sort((left, right) => left - right)),
  message: buildTextSchema({
    maxLength: REMINDER_MESSAGE_MAX_LENGTH,
    requiredMessage: t('form.messageRequired'),
  }),
  active: z.boolean(),
});

export type ReminderFormValues = z.output<typeof reminderFormSchema>;

export const DEFAULT_MESSAGES: Record<Reminder['kind'], string> = {
  test: t('defaultMessages.test'),
  medication: t('defaultMessages.medication'),
  custom: '',
};

const NEW_REMINDER_VALUES: ReminderFormValues = {
  kind: 'test',
  timeLocal: '08:00',
  days: [...WEEK_DAYS],
  message: DEFAULT_MESSAGES.test,
  active: true,
};

export function getInitialValues(reminder: Reminder | null): ReminderFormValues {
  const { kind, timeLocal, days, message, active } = reminder ?? NEW_REMINDER_VALUES;
  return { kind, timeLocal, days: WEEK_DAYS.filter((day) => days.includes(day)), message, active };
}
