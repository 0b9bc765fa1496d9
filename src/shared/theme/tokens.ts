// The report and the panel import these tokens too, so this file must not import react-native.

export const colors = {
  canvas: '#F5F7F3',
  card: '#FFFFFF',
  border: '#E8ECE9',
  borderStrong: '#D5DBD7',
  primary: '#1D7471',
  primaryPressed: '#155956',
  primaryBorder: '#A9DBD8',
  onPrimary: '#FFFFFF',
  /** For icons and progress only: its contrast is too low for text. */
  accent: '#2E9691',
  track: '#E8EDEA',
  tint: '#F0FAF9',
  tintStrong: '#E3F3F2',
  text: '#111827',
  textSecondary: '#636976',
  outline: '#878F9E',
  success: '#2E7C32',
  warning: '#92400E',
  danger: '#B91C1C',
  dangerPressed: '#8F1616',
  info: '#1D5DEA',
  disabled: '#F3F4F6',
  backdrop: 'rgba(17, 24, 39, 0.45)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Each foreground has a contrast of at least 4.5 on its background. */
export const tones = {
  primary: { foreground: 'primary', background: colors.tintStrong },
  success: { foreground: 'success', background: '#E8F2E4' },
  warning: { foreground: 'warning', background: '#FEF3C7' },
  danger: { foreground: 'danger', background: '#FEE2E2' },
  info: { foreground: 'info', background: '#DBEAFE' },
  neutral: { foreground: 'textSecondary', background: '#ECEEF0' },
} as const satisfies Record<string, { foreground: ColorName; background: string }>;

export type Tone = keyof typeof tones;

export const chartColors = {
  belowNormal: '#FBD38D',
  normal: '#CFE6C8',
  normalBand: '#EAF2EA',
  threshold: '#B7791F',
} as const;

export const brandGradient = ['#FAFFFE', '#D8F2EE'] as const;

export const spacing = {
  none: 0,
  tiny: 4,
  small: 8,
  compact: 12,
  medium: 16,
  large: 24,
  extraLarge: 32,
  huge: 48,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = { control: 12, card: 16, leadingCard: 26, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  control: 50,
  contentMaxWidth: 640,
  dialogMaxWidth: 440,
} as const;

export const iconSizes = { small: 18, medium: 22, large: 26, extraLarge: 36 } as const;

export const cardShadow = '0 2px 6px rgba(17, 24, 39, 0.04)';
export const PRESSED_OPACITY = 0.6;

/** Android selects a bundled font by family name alone, so each weight is a family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, semiBold, bold } = fontFamilies;
const fontVariant: 'tabular-nums'[] = ['tabular-nums'];

export const textStyles = {
  title: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  headline: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  section: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: regular, fontSize: 16 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 22 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  smallLabel: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: bold, fontSize: 12, lineHeight: 16, textTransform: 'uppercase' },
  cell: { fontFamily: regular, fontSize: 13, lineHeight: 18, fontVariant },
  cellStrong: { fontFamily: bold, fontSize: 13, lineHeight: 18, fontVariant },
  value: { fontFamily: bold, fontSize: 22, lineHeight: 28, fontVariant },
  largeValue: { fontFamily: bold, fontSize: 30, lineHeight: 38, fontVariant },
  display: { fontFamily: bold, fontSize: 48, lineHeight: 56, fontVariant },
} as const;

export type TextVariant = keyof typeof textStyles;
