import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getWaitDeadline, isBdTestInProgress } from '@/src/clinical/bronchodilator/wait';
import type { LocalNotification } from '@/src/lib/notifications/notifications';
import { closeExpiredBdTests } from '@/src/modules/bronchodilator/open-bd-tests';
import { useOpenBdTests } from '@/src/modules/bronchodilator/use-open-bd-tests';
import type { BdTest } from '@/src/records/bd-test';
import { formatTime } from '@/src/shared/format/dates';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { useServices } from '@/src/shared/services/services';
import { useStore } from '@/src/shared/store/store-context';

const EXPIRY_POLL_INTERVAL_MS = 60_000;

const translate = getTranslator('bronchodilator');

/** The text can appear on a locked screen, so it has no patient data. */
function buildNotifications(bdTest: BdTest): LocalNotification[] {
  const deadline = getWaitDeadline(bdTest);
  if (bdTest.dosedAt === null || deadline === null) return [];
  const title = translate('notification.title');
  const body = translate('notification.body', { time: formatTime(bdTest.dosedAt) });
  return [{ id: bdTest.id, title, body, triggerAtMs: deadline.getTime() }];
}

function useWaitNotifications(openTests: BdTest[]): void {
  const { notifications } = useServices();
  useEffect(() => {
    void notifications.replaceAll(openTests.flatMap(buildNotifications));
  }, [notifications, openTests]);
}

function useExpiry(openTests: BdTest[]): void {
  const store = useStore();
  useEffect(() => {
    if (openTests.length === 0) return;

    function checkExpiry(): void {
      const now = new Date();
      if (openTests.every((bdTest) => isBdTestInProgress(bdTest, now))) return;
      // A failed write leaves the test open, and the next poll retries it.
      store.tryTransaction((writer) => closeExpiredBdTests(writer, now));
    }

    checkExpiry();
    const interval = setInterval(checkExpiry, EXPIRY_POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', checkExpiry);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [store, openTests]);
}

/**
 * Mounted once while signed in. It follows the stored tests, so a notification is cancelled however
 * its test ends: on a screen, with its patient, or through sync.
 */
export function BdTestScheduler(): null {
  const openTests = useOpenBdTests();
  useWaitNotifications(openTests);
  useExpiry(openTests);
  return null;
}
