import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { cardShadow, colors, radii, spacing } from '@/src/shared/theme/tokens';
import { ActionPressable } from '@/src/shared/ui/ActionPressable';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import type { Option } from '@/src/shared/ui/option';
import { Row } from '@/src/shared/ui/Row';
import { Typography } from '@/src/shared/ui/Typography';
import { useWindowSizeClass } from '@/src/shared/ui/use-window-size-class';

/** The width of "Bronchodilator", the longest word of any label, at the default text size. */
const LABEL_MIN_WIDTH = 103;
/** The icon, gap, padding and border, which do not scale with the text. */
const FIXED_WIDTHS = { icon: 50, iconSquare: 62 };

/** The largest scale at which that word fits a full-width tile in a window 360 wide. */
const MAX_FONT_SCALE = 2.5;

type ChoiceTileGroupProps<Value> = {
  /** Read by screen readers. */
  label: string;
  options: readonly (Option<Value> & { icon: IconName })[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
};

/** A single choice among tiles in two columns, or in one when larger text needs the width. */
export function ChoiceTileGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceTileGroupProps<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { isNarrow } = useWindowSizeClass();
  const tileMinWidth = LABEL_MIN_WIDTH * fontScale + FIXED_WIDTHS[isNarrow ? 'icon' : 'iconSquare'];

  return (
    <Row role="radiogroup" aria-label={label} align="stretch" isWrapping>
      {options.map((option) => (
        <ActionPressable
          key={String(option.value)}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={({ pressed }) => [
            styles.tile,
            { flexBasis: tileMinWidth },
            option.value === value && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          {isNarrow ? (
            <Icon name={option.icon} color="primary" />
          ) : (
            <IconSquare icon={option.icon} />
          )}
          <Typography variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {option.label}
          </Typography>
        </ActionPressable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.small,
    minWidth: '40%',
    minHeight: 60,
    padding: spacing.small + 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  selected: {
    padding: spacing.small,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
  pressed: { backgroundColor: colors.tintStrong },
});
