import type { LocalNotification, Notifications } from '@/src/lib/notifications/notifications';

type FakeNotifications = Notifications & { listScheduled: () => readonly LocalNotification[] };

export function createFakeNotifications(): FakeNotifications {
  let scheduled: readonly LocalNotification[] = [];

  async function replaceAll(notifications: readonly LocalNotification[]) {
    scheduled = notifications;
  }

  return { replaceAll, cancelAll: () => replaceAll([]), listScheduled: () => scheduled };
}
