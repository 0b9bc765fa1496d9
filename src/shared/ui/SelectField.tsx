import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { colors, PRESSED_OPACITY, sizes, spacing, textStyles } from '@/src/shared/theme/tokens';
import { ActionPressable } from '@/src/shared/ui/ActionPressable';
import { Field, type FieldProps } from '@/src/shared/ui/Field';
import { Icon } from '@/src/shared/ui/Icon';
import { InputFrame } from '@/src/shared/ui/InputFrame';
import type { Option } from '@/src/shared/ui/option';
import { Typography } from '@/src/shared/ui/Typography';

const PLACEHOLDER_VALUE = '';

export type SelectFieldProps<Value extends string> = FieldProps & {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
  placeholder?: string;
};

/** A dropdown on Android. The iOS picker is a wheel, so there it opens below a row with the value. */
export function SelectField<Value extends string>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  placeholder,
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation('ui');
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const hasWheel = Platform.OS === 'ios';
  const selectedOption = options.find((option) => option.value === value);
  const valueText = selectedOption?.label ?? placeholder ?? t('selectPlaceholder');
  const valueColor = selectedOption ? 'text' : 'textSecondary';

  function selectValue(pickedValue: string): void {
    const pickedOption = options.find((option) => option.value === pickedValue);
    if (pickedOption) onChange(pickedOption.value);
  }

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsWheelOpen(!isWheelOpen);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <InputFrame isFocused={isWheelOpen} isInvalid={Boolean(error)}>
        {hasWheel && (
          <ActionPressable
            role="combobox"
            aria-label={label}
            aria-valuetext={valueText}
            aria-expanded={isWheelOpen}
            onPress={toggleWheel}
            style={({ pressed }) => [styles.valueRow, pressed && styles.pressed]}
          >
            <Typography variant="input" color={valueColor}>
              {valueText}
            </Typography>
            <Icon name={isWheelOpen ? 'expand-less' : 'expand-more'} color="textSecondary" />
          </ActionPressable>
        )}
        {(!hasWheel || isWheelOpen) && (
          <Picker
            testID={`${label} picker`}
            accessibilityLabel={label}
            mode="dropdown"
            selectedValue={selectedOption?.value ?? PLACEHOLDER_VALUE}
            onValueChange={selectValue}
            dropdownIconColor={colors.textSecondary}
            style={!hasWheel && [styles.dropdown, { color: colors[valueColor] }]}
            itemStyle={styles.wheelItem}
          >
            {!selectedOption && <Picker.Item label={valueText} value={PLACEHOLDER_VALUE} />}
            {options.map((option) => (
              <Picker.Item key={option.value} label={option.label} value={option.value} />
            ))}
          </Picker>
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  valueRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    padding: spacing.compact,
  },
  pressed: { opacity: PRESSED_OPACITY },
  dropdown: {
    ...textStyles.input,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.small,
    borderWidth: 0,
    backgroundColor: colors.transparent,
  },
  wheelItem: { ...textStyles.input, fontSize: textStyles.section.fontSize, color: colors.text },
});
