import { ResultCode } from 'expo-intent-launcher';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createSystemNotifications } from '@/src/lib/notifications/system-notifications';
import { createSystemError } from '@/test/fakes/system-error';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mockStartActivity = jest.fn();
jest.mock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({
  startActivity: (...parameters: unknown[]) => mockStartActivity(...parameters),
}));

const library = ExpoNotifications as unknown as Record<keyof typeof ExpoNotifications, jest.Mock>;
const scheduledIds = new Set<string>();

function buildNotification(id: string, delayMs = 900_000) {
  return { id, title: 'Title', body: 'Body', triggerAtMs: Date.now() + delayMs };
}

beforeEach(() => {
  jest.clearAllMocks();
  scheduledIds.clear();
  library.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  library.getPresentedNotificationsAsync.mockResolvedValue([]);
  library.scheduleNotificationAsync.mockImplementation(({ identifier }) =>
    scheduledIds.add(identifier),
  );
  library.cancelScheduledNotificationAsync.mockImplementation((id) => scheduledIds.delete(id));
  library.getAllScheduledNotificationsAsync.mockImplementation(() =>
    [...scheduledIds].map((identifier) => ({ identifier })),
  );
});

it('schedules a notification at its instant', async () => {
  const notification = buildNotification('first');

  await createSystemNotifications('Wait').replaceAll([notification]);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'first',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: notification.triggerAtMs, channelId: 'bronchodilator-wait' },
  });
});

it('creates the channel on Android only', async () => {
  await createSystemNotifications('Wait').replaceAll([buildNotification('first')]);

  const channelIds = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['bronchodilator-wait'] : []);
});

it('shows a notification while the app is in the foreground', async () => {
  createSystemNotifications('Wait');

  const [{ handleNotification }] = library.setNotificationHandler.mock.calls[0];

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('does not repeat a notification whose instant has passed', async () => {
  await createSystemNotifications('Wait').replaceAll([buildNotification('first', -1000)]);

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('cancels only the notification that is no longer listed', async () => {
  const { replaceAll } = createSystemNotifications('Wait');
  await replaceAll([buildNotification('first'), buildNotification('second')]);

  await replaceAll([buildNotification('second')]);

  expect([...scheduledIds]).toEqual(['second']);
});

it('dismisses a delivered notification on cancelAll', async () => {
  library.getPresentedNotificationsAsync.mockResolvedValue([{ request: { identifier: 'first' } }]);

  await createSystemNotifications('Wait').cancelAll();

  expect(library.dismissNotificationAsync).toHaveBeenCalledWith('first');
});

it('cancels a notification that was still being scheduled', async () => {
  const { replaceAll, cancelAll } = createSystemNotifications('Wait');

  await Promise.all([replaceAll([buildNotification('first')]), cancelAll()]);

  expect(scheduledIds.size).toBe(0);
});

it('does not request permission before the first notification', async () => {
  await createSystemNotifications('Wait').replaceAll([]);

  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('does not repeat the permission request after a denial', async () => {
  const { replaceAll } = createSystemNotifications('Wait');

  await replaceAll([buildNotification('first')]);
  await replaceAll([buildNotification('second')]);

  expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

it('resolves when scheduling rejects', async () => {
  library.scheduleNotificationAsync.mockRejectedValue(createSystemError());

  const replacement = createSystemNotifications('Wait').replaceAll([buildNotification('first')]);

  await expect(replacement).resolves.toBeUndefined();
});

describe('requestExactAlarms', () => {
  function createNotificationsOn(os: typeof Platform.OS, version: number) {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    return createSystemNotifications('Wait');
  }

  beforeEach(() => {
    mockStartActivity.mockResolvedValue({ resultCode: ResultCode.Success });
  });

  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['android', 33],
    ['ios', 34],
  ] as const)('is absent on %s %d', (os, version) => {
    expect(createNotificationsOn(os, version).requestExactAlarms).toBeUndefined();
  });

  it("opens this app's page of the setting on Android 14", async () => {
    await createNotificationsOn('android', 34).requestExactAlarms!();

    expect(mockStartActivity).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      {
        data: 'package:eu.spirolume.app',
      },
    );
  });

  it('schedules a pending notification again', async () => {
    const notifications = createNotificationsOn('android', 34);
    await notifications.replaceAll([buildNotification('first')]);

    await notifications.requestExactAlarms!();

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it('resolves with false when the permission was not granted', async () => {
    mockStartActivity.mockResolvedValue({ resultCode: ResultCode.Canceled });

    expect(await createNotificationsOn('android', 34).requestExactAlarms!()).toBe(false);
  });
});
