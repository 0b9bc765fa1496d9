import type { LiveExpiration } from '@/src/clinical/signal/live-expiration';
import type { ExpectedValues } from '@/src/modules/spirometry/manoeuvres/expected-values';

/** The shares sum to less than 1, so no amount of flow or volume completes the animation. */
const SHARES = { blast: 0.3, volume: 0.45, plateau: 0.15 };

/** From 0 to 1. It is 1 only after a tapered plateau or 15 s, never after an early termination. */
export function calculateIncentiveProgress(
  blow: LiveExpiration | null,
  { expectedVolumeL, expectedFlowLps }: ExpectedValues,
): number {
  if (!blow) return 0;
  if (blow.isComplete) return 1;
  return (
    SHARES.blast * Math.min(1, blow.peakFlowLps / expectedFlowLps) +
    SHARES.volume * Math.min(1, blow.exhaledVolumeL / expectedVolumeL) +
    SHARES.plateau * blow.plateauProgress
  );
}
