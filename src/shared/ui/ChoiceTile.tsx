import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { cardShadow, colors, radii, spacing } from '@/src/shared/theme/tokens';
import type { IconName } from '@/src/shared/ui/Icon';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

type ChoiceTileProps = {
  icon: IconName;
  label: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
};

/** A child of a wrapping Row with the radiogroup role. Two tiles share a line if their text fits. */
export function ChoiceTile({
  icon,
  label,
  description,
  isSelected,
  onPress,
}: ChoiceTileProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tile,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <IconSquare icon={icon} />
      <Stack gap="none" style={styles.text}>
        <Typography variant="label">{label}</Typography>
        {description ? <Typography variant="caption">{description}</Typography> : null}
      </Stack>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.small,
    minWidth: '44%',
    maxWidth: '100%',
    minHeight: 60,
    padding: spacing.small + 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  text: { flexShrink: 1 },
  selected: {
    padding: spacing.small,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
  pressed: { backgroundColor: colors.tintStrong },
});
