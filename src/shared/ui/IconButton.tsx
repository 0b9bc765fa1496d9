import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/src/shared/theme/tokens';
import { ActionPressable } from '@/src/shared/ui/ActionPressable';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { backgroundStyles } from '@/src/shared/ui/token-styles';

const VARIANT_COLORS = {
  plain: { icon: 'primary', background: 'transparent', pressed: 'tintStrong' },
  outlined: { icon: 'primary', background: 'card', pressed: 'tintStrong' },
  filled: { icon: 'onPrimary', background: 'primary', pressed: 'primaryPressed' },
  disabled: { icon: 'outline', background: 'disabled', pressed: 'disabled' },
} as const;

type IconButtonProps = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined' | 'filled';
  isDisabled?: boolean;
  /** Counts every tap of a rapid series, as a stepper must. */
  isRepeatable?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactElement {
  const buttonColors = VARIANT_COLORS[isDisabled ? 'disabled' : variant];
  const Target = isRepeatable ? Pressable : ActionPressable;

  return (
    <Target
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.circle,
            variant === 'outlined' && styles.outlined,
            backgroundStyles[pressed ? buttonColors.pressed : buttonColors.background],
          ]}
        >
          <Icon name={icon} size="large" color={buttonColors.icon} />
        </View>
      )}
    </Target>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 3 },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  outlined: { borderWidth: 1, borderColor: colors.border },
});
