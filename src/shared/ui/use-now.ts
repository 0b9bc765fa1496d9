import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { AppState } from 'react-native';

const DEFAULT_INTERVAL_MS = 60_000;

/** The time for a render. It advances every intervalMs, on screen focus and in the foreground. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const screen = use(NavigationContext);
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = (): void => {
      if (screen?.isFocused() ?? true) setNow(new Date());
    };
    const timer = setInterval(updateNow, intervalMs);
    // Timers stop in the background.
    const appStateSubscription = AppState.addEventListener('change', updateNow);
    // The first focus follows the mount at once, and must not render the screen a second time.
    const unsubscribeFocus = screen?.addListener('focus', () => {
      if (Date.now() - now.getTime() >= intervalMs) updateNow();
    });
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      unsubscribeFocus?.();
    };
  }, [screen, intervalMs, now]);

  return now;
}
