import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTime } from '@/src/shared/format/dates';
import { parseTime } from '@/src/shared/format/parse-time';
import { DATE_TIME_KEYBOARD_PROPS } from '@/src/shared/ui/keyboard-props';
import { PickerButton } from '@/src/shared/ui/PickerButton';
import { TextField, type TextFieldProps } from '@/src/shared/ui/TextField';

/** The picker takes a Date. This day has no daylight saving change, so every time exists on it. */
const PICKER_DATE = '2020-01-15';

export type TimeOfDayFieldProps = TextFieldProps & {
  /** The text as typed. buildTimeSchema converts it to HH:mm. */
  value: string;
  onChangeText: (text: string) => void;
};

export function TimeOfDayField({ hint, ...fieldProps }: TimeOfDayFieldProps): ReactElement {
  const { t } = useTranslation('ui');
  const result = parseTime(fieldProps.value);
  const isReformatted = result.isValid && result.value !== fieldProps.value;

  return (
    <TextField
      placeholder={t('picker.placeholder.time')}
      {...DATE_TIME_KEYBOARD_PROPS}
      {...fieldProps}
      hint={isReformatted ? t('picker.readAs', { time: result.value }) : hint}
      trailing={
        <PickerButton
          mode="time"
          title={fieldProps.label}
          value={result.isValid ? parseISO(`${PICKER_DATE}T${result.value}`) : null}
          onConfirm={(date) => fieldProps.onChangeText(formatTime(date))}
        />
      }
    />
  );
}
