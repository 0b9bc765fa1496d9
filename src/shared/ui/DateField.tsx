import type { ReactElement } from 'react';

import { formatLongCalendarDate } from '@/src/shared/format/dates';
import { parseDate } from '@/src/shared/format/parse-date';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { DATE_TIME_KEYBOARD_PROPS } from '@/src/shared/ui/keyboard-props';
import { PickerButton } from '@/src/shared/ui/PickerButton';
import { TextField, type TextFieldProps } from '@/src/shared/ui/TextField';

const t = getTranslator('ui');

export type DateFieldProps = TextFieldProps & {
  /** The text as typed. buildDateSchema converts it to YYYY-MM-DD. */
  value: string;
  onChangeText: (text: string) => void;
};

/** Shows the date in words below the input, so that a swapped day and month is noticed. */
export function DateField({ hint, ...fieldProps }: DateFieldProps): ReactElement {
  const result = parseDate(fieldProps.value);

  return (
    <TextField
      placeholder={t('picker.placeholder.date')}
      {...DATE_TIME_KEYBOARD_PROPS}
      {...fieldProps}
      hint={result.isValid ? formatLongCalendarDate(result.value) : hint}
      trailing={
        <PickerButton
          mode="date"
          title={fieldProps.label}
          value={result.isValid ? result.value : null}
          onConfirm={fieldProps.onChangeText}
        />
      }
    />
  );
}
