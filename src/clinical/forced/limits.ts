import { toMillilitres } from '@/src/clinical/signal/units';

/** ATS/ERS 2019 has separate limits before the 7th birthday. */
export function isYoungChild(ageYears: number): boolean {
  return ageYears < 7;
}

/** ATS/ERS 2019 limits both BEV and FIVC - FVC to the greater of 0.100 L and 5% of FVC. */
export function exceedsVolumeLimit(volumeL: number, fvcL: number): boolean {
  return toMillilitres(volumeL) > Math.max(100, toMillilitres(fvcL) / 20);
}

/** The largest difference between the two largest values for each grade. B shares A's limit. */
export function getGradeLimitsMl(
  largestL: number,
  ageYears: number,
): Record<'A' | 'C' | 'D', number> {
  if (!isYoungChild(ageYears)) return { A: 150, C: 200, D: 250 };
  const tenPercentMl = toMillilitres(largestL) / 10;
  return {
    A: Math.max(100, tenPercentMl),
    C: Math.max(150, tenPercentMl),
    D: Math.max(200, tenPercentMl),
  };
}

/** The grade A limit for largestL (an FEV1 or FVC), tightened to 0.100 L when FVC ≤ 1.0 L. */
export function getRepeatabilityLimitMl(largestL: number, fvcL: number, ageYears: number): number {
  return toMillilitres(fvcL) <= 1000 ? 100 : getGradeLimitsMl(largestL, ageYears).A;
}
