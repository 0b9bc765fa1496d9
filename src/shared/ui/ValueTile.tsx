import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { estimateTextWidth } from '@/src/shared/theme/text-width';
import { colors, radii, spacing, textStyles, type Tone, tones } from '@/src/shared/theme/tokens';
import { Typography } from '@/src/shared/ui/Typography';

type ValueTileProps = {
  label: string;
  /** An element is for a value that updates outside React's renders. */
  value: string | ReactElement;
  tone?: Tone;
  /** Centres a larger value. */
  isLarge?: boolean;
};

export function estimateTileWidth(value: string): number {
  return estimateTextWidth(value, textStyles.value.fontSize) + 2 * (spacing.compact + 1);
}

/** A child of Columns, whose height it fills. */
export function ValueTile({
  label,
  value,
  tone = 'primary',
  isLarge,
}: ValueTileProps): ReactElement {
  const backgroundColor = tone === 'primary' ? colors.tint : tones[tone].background;

  return (
    <View accessible style={[styles.tile, isLarge && styles.large, { backgroundColor }]}>
      {typeof value === 'string' ? (
        <Typography
          variant={isLarge ? 'largeValue' : 'value'}
          color={tones[tone].foreground}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </Typography>
      ) : (
        value
      )}
      <Typography variant="caption">{label}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.small,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  large: { alignItems: 'center' },
});
