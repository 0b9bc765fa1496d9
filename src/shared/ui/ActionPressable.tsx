import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, useContext, useRef } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps } from 'react-native';

import { isDoubleTap, type Tap } from '@/src/shared/ui/double-tap';

// Shared by all instances: the second tap often hits a control that the first tap brought there.
let lastAcceptedTap: Tap | null = null;

function acceptTap(tap: Tap): boolean {
  if (lastAcceptedTap && isDoubleTap(lastAcceptedTap, tap)) return false;
  lastAcceptedTap = tap;
  return true;
}

/**
 * The Pressable of every control that changes data or navigates. It ignores the second tap of a
 * double tap, and any press on a screen that has lost focus but is still visible in a transition.
 */
export function ActionPressable({ onPress, ...pressableProps }: PressableProps): ReactElement {
  const navigation = useContext(NavigationContext);
  // Null for a press without a touch, as from a screen reader.
  const tapRef = useRef<Tap>(null);

  function recordTap({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): void {
    tapRef.current = { pageX, pageY, timestampMs: timestamp };
  }

  function handlePress(event: GestureResponderEvent): void {
    const tap = tapRef.current;
    tapRef.current = null;
    if (navigation && !navigation.isFocused()) return;
    if (tap === null || acceptTap(tap)) onPress?.(event);
  }

  return <Pressable {...pressableProps} onPressIn={recordTap} onPress={handlePress} />;
}
