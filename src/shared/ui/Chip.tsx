import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, PRESSED_OPACITY, radii, sizes, spacing, tones } from '@/src/shared/theme/tokens';
import { ActionPressable } from '@/src/shared/ui/ActionPressable';
import { Icon } from '@/src/shared/ui/Icon';
import { Typography } from '@/src/shared/ui/Typography';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
};

export function Chip({ label, isSelected, onPress, role = 'checkbox' }: ChipProps): ReactElement {
  return (
    <ActionPressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {isSelected && role === 'checkbox' && <Icon name="check" size="small" color="onPrimary" />}
        <Typography variant="badge" color={isSelected ? 'onPrimary' : 'textSecondary'}>
          {label}
        </Typography>
      </View>
    </ActionPressable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.small,
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.background,
  },
  selected: { backgroundColor: colors.primary },
  pressed: { opacity: PRESSED_OPACITY },
});
