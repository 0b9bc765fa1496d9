import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

export const IDLE_TIMEOUT_MIN = 15;

const CHECK_INTERVAL_MS = 5000;
const ACTIVITY_EVENTS = ['pointerdown', 'keydown', 'wheel'];

/** A browser restores the sessionStorage of a reopened tab, so it also holds the deadline. */
const DEADLINE_KEY = 'spirolume.idleDeadlineMs';

export function extendIdleDeadline(): void {
  const deadlineMs = Date.now() + minutesToMilliseconds(IDLE_TIMEOUT_MIN);
  sessionStorage.setItem(DEADLINE_KEY, String(deadlineMs));
}

function hasDeadlinePassed(): boolean {
  return Date.now() >= Number(sessionStorage.getItem(DEADLINE_KEY));
}

/** Calls onTimeout after IDLE_TIMEOUT_MIN without input. Returns the function that stops watching. */
export function watchIdleTimeout(onTimeout: () => void): () => void {
  function checkDeadline(): void {
    if (hasDeadlinePassed()) onTimeout();
  }
  function handleActivity(): void {
    // Timers stop while the computer sleeps, so input can arrive after the deadline.
    if (hasDeadlinePassed()) onTimeout();
    else extendIdleDeadline();
  }

  checkDeadline();
  const intervalId = setInterval(checkDeadline, CHECK_INTERVAL_MS);
  ACTIVITY_EVENTS.forEach((name) => window.addEventListener(name, handleActivity));
  return () => {
    clearInterval(intervalId);
    ACTIVITY_EVENTS.forEach((name) => window.removeEventListener(name, handleActivity));
  };
}
