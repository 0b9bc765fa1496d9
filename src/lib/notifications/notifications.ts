export type LocalNotification = { id: string; title: string; body: string; triggerAtMs: number };

/** Notifications that the phone schedules itself. No method rejects, also without permission. */
export type Notifications = {
  /** Schedules those of notifications that are in the future, and removes every one not listed. */
  replaceAll: (notifications: readonly LocalNotification[]) => Promise<void>;
  cancelAll: () => Promise<void>;
};
