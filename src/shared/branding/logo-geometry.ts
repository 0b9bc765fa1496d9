/** The logo is a flow-volume loop in a rounded square. assets/images holds the same drawing. */
export const LOGO_GEOMETRY = {
  size: 100,
  cornerRadius: 26,
  strokeWidth: 7,
  loopPath: 'M24 58C24 44 27 29 33 20C41 38 54 52 79 58C76 73 64 80 51 80C36 80 24 72 24 58Z',
} as const;
