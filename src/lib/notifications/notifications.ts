export type LocalNotification = { id: string; title: string; body: string; triggerAtMs: number };

/** Notifications that the phone schedules itself. Scheduling never rejects, even without permission. */
export type Notifications = {
  /** Schedules those of notifications that are in the future, and removes every one not listed. */
  replaceAll: (notifications: readonly LocalNotification[]) => Promise<void>;
  cancelAll: () => Promise<void>;
  /** Opens the system setting and resolves with its state. Absent where alarms are exact by default. */
  requestExactAlarms?: () => Promise<boolean>;
};
