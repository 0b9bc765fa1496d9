import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { toLocalNoon } from '@/src/clinical/calendar-date';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';
import type { DatePickerProps } from '@/src/shared/ui/date-picker-context';

/** Set explicitly, so that a date of birth before 1970 can be picked on both platforms. */
const MINIMUM_DATE = toLocalNoon('1900-01-01');

/** Opens the system dialog once. The library's component resets the selection on each render. */
function AndroidDatePicker({
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate: MINIMUM_DATE,
      maximumDate,
      is24Hour: true,
      onValueChange: (_event, value) => onConfirm(value),
      onDismiss: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** The iOS picker is a view without buttons, so a dialog holds it. */
function IosDatePicker({
  mode,
  title,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation('ui');
  const [value, setValue] = useState(initialValue);

  return (
    <ConfirmDialog
      isVisible
      title={title}
      confirmLabel={t('picker.done')}
      onConfirm={() => onConfirm(value)}
      onCancel={onCancel}
    >
      <DateTimePicker
        mode={mode}
        display="spinner"
        themeVariant="light"
        locale={i18n.language}
        value={value}
        minimumDate={MINIMUM_DATE}
        maximumDate={maximumDate}
        onValueChange={(_event, pickedValue) => setValue(pickedValue)}
        style={styles.wheel}
      />
    </ConfirmDialog>
  );
}

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />;
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
