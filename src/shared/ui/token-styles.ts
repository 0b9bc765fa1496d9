import { StyleSheet, type TextStyle } from 'react-native';

import { colors, spacing, tones } from '@/src/shared/theme/tokens';

function createTokenStyles<Name extends string, Token>(
  tokens: Record<Name, Token>,
  createStyle: (token: Token) => TextStyle,
): Record<Name, TextStyle> {
  const entries = Object.entries<Token>(tokens).map(([name, token]) => [name, createStyle(token)]);
  return StyleSheet.create(Object.fromEntries(entries));
}

export const gapStyles = createTokenStyles(spacing, (gap) => ({ gap }));
export const paddingStyles = createTokenStyles(spacing, (padding) => ({ padding }));
export const colorStyles = createTokenStyles(colors, (color) => ({ color }));
export const backgroundStyles = createTokenStyles(colors, (backgroundColor) => ({
  backgroundColor,
}));
export const toneStyles = createTokenStyles(tones, ({ background }) => ({
  backgroundColor: background,
}));
