import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type ColorName, textStyles, type TextVariant } from '@/src/shared/theme/tokens';
import { colorStyles } from '@/src/shared/ui/token-styles';

type TypographyProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
};

const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'caption', 'captionStrong', 'overline'];

export function Typography({
  variant = 'body',
  color = SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text',
  align,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  return (
    <Text
      {...textProps}
      style={[styles.text, styles[variant], colorStyles[color], align && styles[align], style]}
    />
  );
}

const styles = StyleSheet.create({
  ...textStyles,
  text: { flexShrink: 1 },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
