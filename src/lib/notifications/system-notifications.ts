import { ActivityAction, ResultCode, startActivityAsync } from 'expo-intent-launcher';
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

import appConfig from '@/app.json';
import { logError } from '@/src/lib/error-log/error-log';
import type { LocalNotification, Notifications } from '@/src/lib/notifications/notifications';

const CHANNEL_ID = 'bronchodilator-wait';

/** From Android 14, SCHEDULE_EXACT_ALARM is denied by default and a notification can be late. */
const INEXACT_ALARM_API_LEVEL = 34;

async function removeUnlisted(ids: string[]): Promise<void> {
  for (const { identifier } of await getAllScheduledNotificationsAsync()) {
    if (!ids.includes(identifier)) await cancelScheduledNotificationAsync(identifier);
  }
  for (const { request } of await getPresentedNotificationsAsync()) {
    if (!ids.includes(request.identifier)) await dismissNotificationAsync(request.identifier);
  }
}

/** Android 13 shows its permission prompt only after a channel exists. */
async function requestPermission(channelName: string): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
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

/** Android's settings show channelName. */
export function createSystemNotifications(channelName: string): Notifications {
  let queue = Promise.resolve();
  let hasRequestedPermission = false;
  let currentNotifications: readonly LocalNotification[] = [];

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
      await requestPermission(channelName);
    }
    for (const notification of notifications) {
      if (notification.triggerAtMs > Date.now()) await scheduleNotification(notification);
    }
  }

  /** Calls run in order, so a cancellation cannot overtake an open permission prompt. */
  function replaceAll(notifications: readonly LocalNotification[]): Promise<void> {
    currentNotifications = notifications;
    queue = queue
      .then(() => applyNotifications(notifications))
      .catch((error) => logError('notifications.schedule', error));
    return queue;
  }

  async function requestExactAlarms(): Promise<boolean> {
    const { resultCode } = await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${appConfig.expo.android.package}`,
    });
    // The library chooses between an exact and an inexact alarm when it schedules a notification.
    await replaceAll(currentNotifications);
    return resultCode === ResultCode.Success;
  }

  const isInexactByDefault =
    Platform.OS === 'android' && Platform.Version >= INEXACT_ALARM_API_LEVEL;
  return {
    replaceAll,
    cancelAll: () => replaceAll([]),
    requestExactAlarms: isInexactByDefault ? requestExactAlarms : undefined,
  };
}
