import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { getTranslator } from '@/src/shared/i18n/i18n';
import { colors, PRESSED_OPACITY, sizes, spacing, textStyles } from '@/src/shared/theme/tokens';
import { ActionPressable } from '@/src/shared/ui/ActionPressable';
import { Field, type FieldProps } from '@/src/shared/ui/Field';
import { Icon } from '@/src/shared/ui/Icon';
import { InputFrame } from '@/src/shared/ui/InputFrame';
import type { Option } from '@/src/shared/ui/option';
import { Typography } from '@/src/shared/ui/Typography';

const t = getTranslator('ui');

const PLACEHOLDER_VALUE = '';

export type SelectFieldProps<Value extends string> = FieldProps & {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
  placeholder?: string;
};

type ControlProps<Value extends string> = {
  label: string;
  options: readonly Option<Value>[];
  selectedOption: Option<Value> | undefined;
  placeholder: string;
  isInvalid: boolean;
  onChange: (value: Value) => void;
};

function Dropdown<Value extends string>(props: ControlProps<Value>): ReactElement {
  const { label, options, selectedOption, placeholder, isInvalid, onChange } = props;

  function selectValue(pickedValue: string): void {
    const pickedOption = options.find((option) => option.value === pickedValue);
    if (pickedOption) onChange(pickedOption.value);
  }

  return (
    <InputFrame isFocused={false} isInvalid={isInvalid}>
      <Picker
        accessibilityLabel={label}
        mode="dropdown"
        selectedValue={selectedOption?.value ?? PLACEHOLDER_VALUE}
        onValueChange={selectValue}
        dropdownIconColor={colors.textSecondary}
        style={[styles.dropdown, { color: selectedOption ? colors.text : colors.textSecondary }]}
      >
        {!selectedOption && <Picker.Item label={placeholder} value={PLACEHOLDER_VALUE} />}
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </InputFrame>
  );
}

function OptionRows<Value extends string>(props: ControlProps<Value>): ReactElement {
  const { label, options, selectedOption, placeholder, isInvalid, onChange } = props;
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleOptions(): void {
    Keyboard.dismiss();
    setIsExpanded(!isExpanded);
  }

  function selectValue(value: Value): void {
    setIsExpanded(false);
    onChange(value);
  }

  return (
    <InputFrame isFocused={isExpanded} isInvalid={isInvalid}>
      <ActionPressable
        role="combobox"
        aria-label={label}
        aria-valuetext={selectedOption?.label ?? placeholder}
        aria-expanded={isExpanded}
        onPress={toggleOptions}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Typography variant="input" color={selectedOption ? 'text' : 'textSecondary'}>
          {selectedOption?.label ?? placeholder}
        </Typography>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color="textSecondary" />
      </ActionPressable>
      {isExpanded &&
        options.map((option) => (
          <ActionPressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option === selectedOption}
            onPress={() => selectValue(option.value)}
            style={({ pressed }) => [styles.row, styles.option, pressed && styles.pressed]}
          >
            <Typography variant="input">{option.label}</Typography>
            <Icon
              name={option === selectedOption ? 'radio-button-checked' : 'radio-button-unchecked'}
            />
          </ActionPressable>
        ))}
    </InputFrame>
  );
}

/**
 * iOS gets option rows, because Picker 2.11.4 can crash when its wheel is updated while it moves.
 * After each selection the library either reloads the wheel for the new props or resets its row.
 */
export function SelectField<Value extends string>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  placeholder,
}: SelectFieldProps<Value>): ReactElement {
  const Control = Platform.OS === 'ios' ? OptionRows : Dropdown;

  return (
    <Field label={label} hint={hint} error={error}>
      <Control
        label={label}
        options={options}
        selectedOption={options.find((option) => option.value === value)}
        placeholder={placeholder ?? t('selectPlaceholder')}
        isInvalid={Boolean(error)}
        onChange={onChange}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    padding: spacing.compact,
  },
  option: { borderTopWidth: 1, borderTopColor: colors.border },
  pressed: { opacity: PRESSED_OPACITY },
  dropdown: {
    ...textStyles.input,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.small,
    borderWidth: 0,
    backgroundColor: colors.transparent,
  },
});
