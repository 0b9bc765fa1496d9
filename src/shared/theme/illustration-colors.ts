import { chartColors, colors } from '@/src/shared/theme/tokens';

/** For the children's animation only. It carries no text. */
export const illustrationColors = {
  skyTop: '#58B9BE',
  skyBottom: '#C9ECE6',
  cloud: colors.card,
  sun: '#FFE08A',
  farHill: chartColors.normal,
  nearHill: '#9FD3A4',
  stem: colors.primary,
  leaf: colors.accent,
  seed: colors.card,
  seedGrain: '#B98A55',
  face: chartColors.belowNormal,
  feature: colors.primaryPressed,
  cheek: '#F59E8B',
  rainbow: ['#F59E8B', '#FFE08A', '#B5E3A8', '#B9B0F0'],
  petals: ['#FFD24D', colors.card, '#F59E8B'],
} as const;
