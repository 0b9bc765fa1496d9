import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, colors, textStyles, type TextVariant } from '@/src/shared/theme/tokens';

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
      style={[
        textStyles[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
