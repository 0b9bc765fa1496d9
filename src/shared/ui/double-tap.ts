export const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS_PT = 32;

/** The start of a touch, in window coordinates. */
export type Tap = { pageX: number; pageY: number; timestampMs: number };

export function isDoubleTap(firstTap: Tap, secondTap: Tap): boolean {
  const distancePt = Math.hypot(secondTap.pageX - firstTap.pageX, secondTap.pageY - firstTap.pageY);
  const intervalMs = secondTap.timestampMs - firstTap.timestampMs;
  return distancePt < DOUBLE_TAP_RADIUS_PT && intervalMs < DOUBLE_TAP_INTERVAL_MS;
}
