import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { createElement, type ReactElement, useContext, useState } from 'react';
import { Keyboard } from 'react-native';

import { toLocalNoon } from '@/src/clinical/calendar-date';
import { formatDateInput, formatTime, toCalendarDate } from '@/src/shared/format/dates';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { DatePickerContext, type DatePickerProps } from '@/src/shared/ui/date-picker-context';
import { IconButton } from '@/src/shared/ui/IconButton';

const t = getTranslator('ui');

type PickerOptions = Pick<DatePickerProps, 'initialValue' | 'maximumDate'>;

type PickerButtonProps = Pick<DatePickerProps, 'mode' | 'title'> & {
  /** YYYY-MM-DD or HH:mm. With null, the picker opens at the current date or time. */
  value: string | null;
  /** Receives the selection as the text of its field. */
  onConfirm: (text: string) => void;
};

/** Every date that the app records is today or earlier. */
function getDateOptions(calendarDate: string | null, now: Date): PickerOptions {
  return {
    initialValue: toLocalNoon(calendarDate ?? toCalendarDate(now)),
    maximumDate: endOfDay(now),
  };
}

/** The picker takes a Date. This day has no daylight saving change, so every time exists on it. */
function getTimeOptions(time: string | null, now: Date): PickerOptions {
  return { initialValue: parseISO(`2020-01-15T${time ?? formatTime(now)}`) };
}

const MODES = {
  date: { icon: 'event', getOptions: getDateOptions, formatValue: formatDateInput },
  time: { icon: 'schedule', getOptions: getTimeOptions, formatValue: formatTime },
} as const;

/** Opens the date picker of DatePickerContext. */
export function PickerButton({ mode, title, value, onConfirm }: PickerButtonProps): ReactElement {
  const datePicker = useContext(DatePickerContext);
  const [options, setOptions] = useState<PickerOptions | null>(null);
  const { icon, getOptions, formatValue } = MODES[mode];

  function openPicker(): void {
    Keyboard.dismiss();
    setOptions(getOptions(value, new Date()));
  }

  function closePicker(): void {
    setOptions(null);
  }

  function confirmValue(pickedValue: Date): void {
    closePicker();
    onConfirm(formatValue(pickedValue));
  }

  return (
    <>
      <IconButton icon={icon} label={t(`picker.open.${mode}`)} onPress={openPicker} />
      {options &&
        createElement(datePicker, {
          ...options,
          mode,
          title,
          onConfirm: confirmValue,
          onCancel: closePicker,
        })}
    </>
  );
}
