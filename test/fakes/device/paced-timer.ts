import type { Unsubscribe } from '@/src/lib/bluetooth/device-link';

/** Calls onTick once for each elapsed interval, and catches up after a timer that fires late. */
export function startPacedTimer(
  intervalMs: number,
  onTick: (tickIndex: number) => void,
): Unsubscribe {
  const startMs = performance.now();
  let tickCount = 0;
  let isRunning = true;

  const timer = setInterval(() => {
    const dueTickCount = Math.round((performance.now() - startMs) / intervalMs);
    while (isRunning && tickCount < dueTickCount) onTick(tickCount++);
  }, intervalMs);

  return () => {
    isRunning = false;
    clearInterval(timer);
  };
}
