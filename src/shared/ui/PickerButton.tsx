import { createElement, type ReactElement, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DatePickerContext, type DatePickerProps } from '@/src/shared/ui/date-picker-context';
import { IconButton } from '@/src/shared/ui/IconButton';

const MODE_ICONS = { date: 'event', time: 'schedule' } as const;

type PickerButtonProps = Pick<DatePickerProps, 'mode' | 'title' | 'maximumDate' | 'onConfirm'> & {
  /** With null, the picker opens at the current time. */
  value: Date | null;
};

/** Opens the date picker of DatePickerContext. */
export function PickerButton({
  value,
  onConfirm,
  ...pickerProps
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation('ui');
  const datePicker = useContext(DatePickerContext);
  const [initialValue, setInitialValue] = useState<Date | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    setInitialValue(value ?? new Date());
  }

  function closePicker(): void {
    setInitialValue(null);
  }

  function confirmValue(pickedValue: Date): void {
    closePicker();
    onConfirm(pickedValue);
  }

  return (
    <>
      <IconButton
        icon={MODE_ICONS[pickerProps.mode]}
        label={t(`picker.open.${pickerProps.mode}`)}
        onPress={openPicker}
      />
      {initialValue &&
        createElement(datePicker, {
          ...pickerProps,
          initialValue,
          onConfirm: confirmValue,
          onCancel: closePicker,
        })}
    </>
  );
}
