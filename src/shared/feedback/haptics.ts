import * as Haptics from 'expo-haptics';

import { logError } from '@/src/lib/error-log/error-log';

const HAPTIC_EFFECTS = {
  prompt: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** A rejection is only logged: each haptic only repeats what the screen shows. */
export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  HAPTIC_EFFECTS[effect]().catch((error: unknown) => logError('feedback.haptic', error));
}
