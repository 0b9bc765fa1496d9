import { use, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { cardShadow, colors, radii, spacing, type SpacingName } from '@/src/shared/theme/tokens';
import { ActionPressable } from '@/src/shared/ui/ActionPressable';
import { gapStyles, paddingStyles } from '@/src/shared/ui/token-styles';
import { ContentWidthContext } from '@/src/shared/ui/use-content-width';

export type CardVariant = 'default' | 'leading' | 'highlighted' | 'tinted';

type CardProps = {
  variant?: CardVariant;
  padding?: SpacingName;
  gap?: SpacingName;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({
  variant = 'default',
  padding,
  gap = 'small',
  onPress,
  'aria-label': ariaLabel,
  style,
  children,
}: CardProps): ReactElement {
  const cardStyle = [
    styles.default,
    styles[variant],
    gapStyles[gap],
    padding && paddingStyles[padding],
    style,
  ];
  const outerWidth = use(ContentWidthContext);
  const frame = { ...styles.default, ...styles[variant] };
  const inset = frame.borderWidth + (padding ? spacing[padding] : frame.padding);
  const content = (
    <ContentWidthContext value={outerWidth && outerWidth - 2 * inset}>
      {children}
    </ContentWidthContext>
  );

  if (!onPress) return <View style={cardStyle}>{content}</View>;

  return (
    <ActionPressable
      role="button"
      aria-label={ariaLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
    >
      {content}
    </ActionPressable>
  );
}

const styles = StyleSheet.create({
  default: {
    padding: spacing.medium,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: cardShadow,
  },
  leading: { padding: spacing.medium + spacing.tiny, borderRadius: radii.leadingCard },
  highlighted: { borderColor: colors.primaryBorder, borderWidth: 2 },
  tinted: { backgroundColor: colors.tintStrong, borderColor: colors.primaryBorder },
  pressed: { backgroundColor: colors.tint, borderColor: colors.primaryBorder },
});
