import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, colors, radii, sizes, spacing, tones } from '@/src/shared/theme/tokens';
import { ActionPressable } from '@/src/shared/ui/ActionPressable';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Typography } from '@/src/shared/ui/Typography';

type ButtonColors = { content: ColorName; pressed: string; background?: string; border?: string };

const VARIANT_COLORS = {
  primary: { content: 'onPrimary', background: colors.primary, pressed: colors.primaryPressed },
  secondary: {
    content: 'primary',
    background: colors.card,
    border: colors.borderStrong,
    pressed: colors.tintStrong,
  },
  danger: { content: 'onPrimary', background: colors.danger, pressed: colors.dangerPressed },
  text: { content: 'primary', pressed: colors.tintStrong },
  dangerText: { content: 'danger', pressed: tones.danger.background },
  /** Smaller text that aligns with the edge of a header or a row. */
  link: { content: 'primary', pressed: colors.tintStrong },
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
};

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const variantColors: ButtonColors = VARIANT_COLORS[variant];
  if (!isDisabled) return variantColors;
  const frame = variantColors.background
    ? { background: colors.disabled, border: colors.borderStrong }
    : {};
  return { ...variantColors, ...frame, content: 'textSecondary' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  'aria-label': ariaLabel = label,
}: ButtonProps): ReactElement {
  const buttonColors = getButtonColors(variant, isDisabled);
  const isLink = variant === 'link';

  return (
    <ActionPressable
      role="button"
      aria-label={ariaLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isLink && styles.link,
        {
          backgroundColor: pressed ? buttonColors.pressed : buttonColors.background,
          borderColor: buttonColors.border ?? colors.transparent,
        },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[buttonColors.content]} />}
      {icon && !isBusy && <Icon name={icon} color={buttonColors.content} />}
      <Typography
        variant={isLink ? 'label' : 'cardTitle'}
        color={buttonColors.content}
        align="center"
      >
        {label}
      </Typography>
    </ActionPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minWidth: sizes.touchTarget,
    minHeight: sizes.control,
    paddingHorizontal: spacing.compact,
    paddingVertical: spacing.tiny,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  link: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.small,
    marginHorizontal: -spacing.small,
  },
});
