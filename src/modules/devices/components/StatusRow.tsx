import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PRESSED_OPACITY, sizes, spacing, type Tone, tones } from '@/src/shared/theme/tokens';
import { ActionPressable } from '@/src/shared/ui/ActionPressable';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Typography } from '@/src/shared/ui/Typography';

type StatusRowProps = {
  icon: IconName;
  /** The colour of the icon. A warning or danger tone applies to the text too. */
  tone: Tone;
  text: string;
  actionLabel: string | null;
  hint: string;
  onPress: () => void;
};

export function StatusRow({
  icon,
  tone,
  text,
  actionLabel,
  hint,
  onPress,
}: StatusRowProps): ReactElement {
  const textColor = tone === 'warning' || tone === 'danger' ? tone : 'textSecondary';

  return (
    <ActionPressable
      role="button"
      accessibilityHint={hint}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Icon name={icon} size="small" color={tones[tone].foreground} />
      <Typography variant="secondary" color={textColor} style={styles.text}>
        {text}
      </Typography>
      {actionLabel !== null && (
        <Typography variant="label" color="primary">
          {actionLabel}
        </Typography>
      )}
    </ActionPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
