import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/src/shared/theme/tokens';
import { Chip } from '@/src/shared/ui/Chip';
import type { Option } from '@/src/shared/ui/option';

type CommonProps<Value> = {
  /** Read by screen readers. Wrap the group in a Field to show it. */
  label: string;
  options: readonly Option<Value>[];
};

type ChipGroupProps<Value> = CommonProps<Value> & {
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
  /** Keeps the chips on one line, for a filter with any number of options. */
  isScrollable?: boolean;
};

export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>): ReactElement {
  const group = (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return group;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

type MultiChipGroupProps<Value> = CommonProps<Value> & {
  values: readonly NoInfer<Value>[];
  /** Receives the selected values in the order of options. */
  onChange: (values: NoInfer<Value>[]) => void;
};

export function MultiChipGroup<Value>({
  label,
  options,
  values,
  onChange,
}: MultiChipGroupProps<Value>): ReactElement {
  function toggleValue(toggledValue: Value): void {
    const isSelectedAfterToggle = (value: Value): boolean =>
      value === toggledValue ? !values.includes(value) : values.includes(value);
    onChange(options.map((option) => option.value).filter(isSelectedAfterToggle));
  }

  return (
    <View role="group" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={values.includes(option.value)}
          onPress={() => toggleValue(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  scrollView: { flexGrow: 0 },
});
