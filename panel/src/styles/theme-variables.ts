import {
  brandGradient,
  cardShadow,
  colors,
  radii,
  sizes,
  spacing,
  textStyles,
  tones,
} from '@/src/shared/theme/tokens';

/** Exposes the app's tokens as CSS variables: colors.textSecondary is --color-textSecondary. */
export function applyThemeVariables({ style }: HTMLElement): void {
  function setVariables<Token>(
    prefix: string,
    tokens: Record<string, Token>,
    formatToken: (token: Token) => string,
  ): void {
    for (const [name, token] of Object.entries(tokens)) {
      style.setProperty(`--${prefix}-${name}`, formatToken(token));
    }
  }
  const formatPixels = (length: number): string => `${length}px`;

  setVariables('color', colors, String);
  setVariables('tint', tones, (tone) => tone.background);
  setVariables('spacing', spacing, formatPixels);
  setVariables('radius', radii, formatPixels);
  setVariables('size', sizes, formatPixels);
  // rem follows the browser's font size setting, whose default is 16 px.
  setVariables('font', textStyles, ({ fontSize }) => `${fontSize / 16}rem`);
  style.setProperty('--card-shadow', cardShadow);
  style.setProperty('--brand-gradient', `linear-gradient(${brandGradient.join()})`);
}
