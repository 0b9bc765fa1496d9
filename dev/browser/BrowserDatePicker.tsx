import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { type CSSProperties, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTime, toCalendarDate } from '@/src/shared/format/dates';
import { colors, radii, spacing, textStyles } from '@/src/shared/theme/tokens';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';
import type { DatePickerProps } from '@/src/shared/ui/date-picker-context';

const inputStyle: CSSProperties = {
  ...textStyles.input,
  padding: spacing.compact,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.control,
};

/** Stands in for the native picker, which renders nothing in a browser. */
export function BrowserDatePicker({
  mode,
  title,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation('ui');
  const initialDate = toCalendarDate(initialValue);
  const [text, setText] = useState(mode === 'date' ? initialDate : formatTime(initialValue));

  function confirmValue(): void {
    const value = parseISO(mode === 'date' ? text : `${initialDate}T${text}`);
    if (text !== '' && isValid(value)) onConfirm(value);
    else onCancel();
  }

  return (
    <ConfirmDialog
      isVisible
      title={title}
      confirmLabel={t('picker.done')}
      onConfirm={confirmValue}
      onCancel={onCancel}
    >
      <input
        type={mode}
        aria-label={title}
        value={text}
        max={maximumDate && toCalendarDate(maximumDate)}
        onChange={(event) => setText(event.target.value)}
        style={inputStyle}
      />
    </ConfirmDialog>
  );
}
