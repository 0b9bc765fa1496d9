import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, Notifications } from '@/src/lib/notifications/notifications';
import { getTranslator } from '@/src/shared/i18n/i18n';

const CHANNEL_ID = 'bronchodilator-wait';

async function removeUnlisted(ids: string[]): Promise<void> {
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (!ids.includes(identifier)) await cancelScheduledNotificationAsync(identifier);
  }
  for (const { request } of await getPresentedNotificationsAsync()) {
    if (!ids.includes(request.identifier)) await dismissNotificationAsync(request.identifier);
  }
}

/** Android 13 shows its permission prompt only after a channel exists. */
async function requestPermission(): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: getTranslator('bronchodilator')('notification.channel'),
      importance: AndroidImportance.HIGH,
    });
  }
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (!granted && canAskAgain) await requestPermissionsAsync();
}

/** A request replaces the scheduled one that has the same identifier. */
async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, triggerAtMs } = notification;
  await scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: { type: SchedulableTriggerInputTypes.DATE, date: triggerAtMs, channelId: CHANNEL_ID },
  });
}

export function createSystemNotifications(): Notifications {
  let queue = Promise.resolve();
  let hasRequestedPermission = false;

  // The wait usually ends while the clinician is testing another patient in the app.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function applyNotifications(notifications: readonly LocalNotification[]): Promise<void> {
    await removeUnlisted(notifications.map(({ id }) => id));
    if (notifications.length > 0 && !hasRequestedPermission) {
      hasRequestedPermission = true;
      await requestPermission();
    }
    for (const notification of notifications) {
      if (notification.triggerAtMs > Date.now()) await scheduleNotification(notification);
    }
  }

  /** Calls run in order, so a cancellation cannot overtake an open permission prompt. */
  function replaceAll(notifications: readonly LocalNotification[]): Promise<void> {
    // A failure is ignored because the countdown on the screen does not depend on a notification.
    queue = queue.then(() => applyNotifications(notifications)).catch(() => {});
    return queue;
  }

  return { replaceAll, cancelAll: () => replaceAll([]) };
}
