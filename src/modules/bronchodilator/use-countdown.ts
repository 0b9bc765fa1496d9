import { secondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import { getRemainingWaitMs, isWaitComplete } from '@/src/clinical/bronchodilator/wait';
import type { BdTest } from '@/src/records/bd-test';

/** Shorter than a second, so that timer drift never skips a displayed second. */
const POLL_INTERVAL_MS = 500;

type Countdown = { remainingS: number; progress: number; isComplete: boolean };

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Derived from the stored dose time and the clock, so backgrounding and a restart lose no time. */
export function useCountdown(bdTest: BdTest): Countdown {
  const remainingS = useSyncExternalStore(subscribeToClock, () =>
    Math.ceil(getRemainingWaitMs(bdTest, new Date()) / 1000),
  );
  const progress = 1 - remainingS / (bdTest.waitMin * secondsInMinute);
  return { remainingS, progress, isComplete: remainingS === 0 };
}

/** Renders its caller again only when the wait ends. */
export function useIsWaitComplete(bdTest: BdTest): boolean {
  return useSyncExternalStore(subscribeToClock, () => isWaitComplete(bdTest, new Date()));
}
