import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listDayOptions } from '@/src/modules/reminders/reminder-days';
import { getDefaultMessage, type ReminderFormValues } from '@/src/modules/reminders/reminder-form';
import { REMINDER_KINDS, type Reminder } from '@/src/records/reminder';
import { Card } from '@/src/shared/ui/Card';
import { DividedCard } from '@/src/shared/ui/DividedCard';
import { Field } from '@/src/shared/ui/Field';
import { FormChoiceField } from '@/src/shared/ui/form/FormChoiceField';
import { FormTextField } from '@/src/shared/ui/form/FormTextField';
import { FormTimeField } from '@/src/shared/ui/form/FormTimeField';
import { SegmentedControl } from '@/src/shared/ui/SegmentedControl';
import { SwitchRow } from '@/src/shared/ui/SwitchRow';

type ReminderFieldsProps = { form: UseFormReturn<ReminderFormValues>; timeZone: string };

export function ReminderFields({ form, timeZone }: ReminderFieldsProps): ReactElement {
  const { t } = useTranslation('reminders');
  const { control } = form;
  const { field: kindField } = useController({ control, name: 'kind' });
  const { field: activeField } = useController({ control, name: 'active' });

  /** Replaces the message only while it equals the previous kind's default. */
  function changeKind(kind: Reminder['kind']): void {
    if (form.getValues('message') === getDefaultMessage(kindField.value)) {
      form.setValue('message', getDefaultMessage(kind));
      form.clearErrors('message');
    }
    kindField.onChange(kind);
  }

  return (
    <>
      <Card gap="medium">
        <Field label={t('form.kind')}>
          <SegmentedControl
            label={t('form.kind')}
            options={REMINDER_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
            value={kindField.value}
            onChange={changeKind}
          />
        </Field>
        <FormTimeField
          control={control}
          name="timeLocal"
          label={t('form.time')}
          hint={t('form.timeZoneHint', { timeZone })}
        />
        <FormChoiceField
          control={control}
          name="days"
          variant="multiChips"
          label={t('form.days')}
          options={listDayOptions()}
        />
        <FormTextField
          control={control}
          name="message"
          label={t('form.message')}
          hint={t('form.messageHint')}
          multiline
        />
      </Card>
      <DividedCard>
        <SwitchRow
          label={t('active')}
          hint={t('form.activeHint')}
          isOn={activeField.value}
          onChange={activeField.onChange}
        />
      </DividedCard>
    </>
  );
}
