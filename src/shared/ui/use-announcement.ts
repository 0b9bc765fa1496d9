import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks message through the screen reader when it appears. The alert role alone is silent on iOS. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
