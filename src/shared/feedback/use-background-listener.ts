import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/**
 * Calls the latest onBackground when the app leaves the foreground. It ignores 'inactive', which
 * iOS reports under Control Centre or a system alert while timers and Bluetooth keep running.
 */
export function useBackgroundListener(onBackground: () => void): void {
  const handleBackground = useEffectEvent(onBackground);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') handleBackground();
    });
    return () => subscription.remove();
  }, []);
}
