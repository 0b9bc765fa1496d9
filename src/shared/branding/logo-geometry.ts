/** The logo is a flow-volume loop in a rounded square. assets/images holds the same drawing. */
export const LOGO_GEOMETRY = {
  size: 100,
  cornerRadius: 26,
  strokeWidth: 7,
  loopPath: 'M24 57C26 42 29 28 34 21C43 31 56 48 77 57C73 72 63 79 50 79C37 79 26 72 24 57Z',
} as const;
