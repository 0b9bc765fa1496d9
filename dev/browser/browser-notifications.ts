import type { LocalNotification, Notifications } from '@/src/lib/notifications/notifications';
import { colors, fontFamilies, radii, spacing } from '@/src/shared/theme/tokens';

const DISPLAY_DURATION_MS = 6000;

function showBanner({ title, body }: LocalNotification): void {
  const banner = document.createElement('div');
  banner.role = 'alert';
  banner.textContent = `${title}. ${body}`;
  Object.assign(banner.style, {
    position: 'fixed',
    inset: `${spacing.small}px ${spacing.small}px auto`,
    padding: `${spacing.compact}px`,
    borderRadius: `${radii.control}px`,
    background: colors.text,
    color: colors.onPrimary,
    font: `14px ${fontFamilies.regular}`,
    pointerEvents: 'none',
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}

/** Shows each notification as a banner over the page. */
export function createBrowserNotifications(): Notifications {
  let timeouts: ReturnType<typeof setTimeout>[] = [];

  async function replaceAll(notifications: readonly LocalNotification[]): Promise<void> {
    timeouts.forEach((timeout) => clearTimeout(timeout));
    timeouts = notifications
      .filter(({ triggerAtMs }) => triggerAtMs > Date.now())
      .map((notification) =>
        setTimeout(() => showBanner(notification), notification.triggerAtMs - Date.now()),
      );
  }

  return { replaceAll, cancelAll: () => replaceAll([]) };
}
