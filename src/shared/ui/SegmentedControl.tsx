import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/src/shared/theme/tokens';
import { ActionPressable } from '@/src/shared/ui/ActionPressable';
import type { Option } from '@/src/shared/ui/option';
import { Typography } from '@/src/shared/ui/Typography';

const SEGMENT_INSET = 3;

type SegmentedControlProps<Value> = {
  /** Read by screen readers. Wrap the control in a Field to show it. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ActionPressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            {({ pressed }) => (
              <Typography
                variant="smallLabel"
                color={isSelected ? 'primary' : 'textSecondary'}
                align="center"
                style={[styles.segment, isSelected && styles.selected, pressed && styles.pressed]}
              >
                {option.label}
              </Typography>
            )}
          </ActionPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.track },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: SEGMENT_INSET,
  },
  segment: {
    paddingHorizontal: spacing.tiny,
    paddingVertical: 11,
    borderRadius: radii.control - SEGMENT_INSET,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  selected: { backgroundColor: colors.card, borderColor: colors.borderStrong },
  pressed: { backgroundColor: colors.tint },
});
