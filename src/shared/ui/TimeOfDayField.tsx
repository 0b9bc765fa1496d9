import type { ReactElement } from 'react';

import { parseTime } from '@/src/shared/format/parse-time';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { DATE_TIME_KEYBOARD_PROPS } from '@/src/shared/ui/keyboard-props';
import { PickerButton } from '@/src/shared/ui/PickerButton';
import { TextField, type TextFieldProps } from '@/src/shared/ui/TextField';

const t = getTranslator('ui');

export type TimeOfDayFieldProps = TextFieldProps & {
  /** The text as typed. buildTimeSchema converts it to HH:mm. */
  value: string;
  onChangeText: (text: string) => void;
};

export function TimeOfDayField({ hint, ...fieldProps }: TimeOfDayFieldProps): ReactElement {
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
          value={result.isValid ? result.value : null}
          onConfirm={fieldProps.onChangeText}
        />
      }
    />
  );
}
