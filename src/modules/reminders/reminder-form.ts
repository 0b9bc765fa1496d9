import { z } from 'zod';

import { WEEK_DAYS } from '@/src/modules/reminders/reminder-days';
import { REMINDER_KINDS, REMINDER_MESSAGE_MAX_LENGTH, type Reminder } from '@/src/records/reminder';
import { buildTextSchema, buildTimeSchema } from '@/src/shared/format/field-schemas';
import { getTranslator } from '@/src/shared/i18n/i18n';

const t = getTranslator('reminders');

export type ReminderFormValues = Pick<
  Reminder,
  'kind' | 'timeLocal' | 'days' | 'message' | 'active'
>;

export function buildReminderFormSchema(): z.ZodType<ReminderFormValues, ReminderFormValues> {
  return z.object({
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
}

export function getDefaultMessage(kind: Reminder['kind']): string {
  return kind === 'custom' ? '' : t(`defaultMessages.${kind}`);
}

export function getInitialValues(reminder: Reminder | null): ReminderFormValues {
  if (reminder === null) {
    const message = getDefaultMessage('test');
    return { kind: 'test', timeLocal: '08:00', days: [...WEEK_DAYS], message, active: true };
  }
  const { kind, timeLocal, days, message, active } = reminder;
  return { kind, timeLocal, days: WEEK_DAYS.filter((day) => days.includes(day)), message, active };
}
