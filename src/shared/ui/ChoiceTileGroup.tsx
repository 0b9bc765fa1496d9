import type { ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';

import { cardShadow, colors, radii, spacing } from '@/src/shared/theme/tokens';
import type { IconName } from '@/src/shared/ui/Icon';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import type { Option } from '@/src/shared/ui/option';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';

/** In a narrower window, a label as long as "Bronchodilator" does not fit beside its icon. */
const INLINE_ICON_MIN_WINDOW_WIDTH = 390;

type ChoiceTileGroupProps<Value> = {
  /** Read by screen readers. */
  label: string;
  options: readonly (Option<Value> & { icon: IconName })[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
};

/** A single choice among tiles in two columns. */
export function ChoiceTileGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceTileGroupProps<Value>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const layoutStyle =
    width / fontScale >= INLINE_ICON_MIN_WINDOW_WIDTH ? styles.inline : styles.stacked;

  return (
    <Row role="radiogroup" aria-label={label} align="stretch" isWrapping>
      {options.map((option) => (
        <Pressable
          key={String(option.value)}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={({ pressed }) => [
            styles.tile,
            layoutStyle,
            option.value === value && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          <IconSquare icon={option.icon} />
          <Typography variant="label">{option.label}</Typography>
        </Pressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    minHeight: 60,
    padding: spacing.small + 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  inline: { flexDirection: 'row', gap: spacing.small },
  stacked: { gap: spacing.tiny },
  selected: {
    padding: spacing.small,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
  pressed: { backgroundColor: colors.tintStrong },
});
