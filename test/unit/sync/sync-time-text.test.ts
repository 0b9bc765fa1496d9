import { formatSyncedStatus } from '@/src/modules/sync/sync-time-text';

const lastSyncedAt = new Date(2026, 5, 1, 9, 30).toISOString();

it.each([
  ['Synced', new Date(2026, 5, 1, 9, 30, 59)],
  ['Synced 09:30', new Date(2026, 5, 1, 9, 31)],
  ['Synced 1 Jun 2026', new Date(2026, 5, 2, 8, 0)],
])('formats a sync at 09:30 as "%s" at %j', (expected, now) => {
  expect(formatSyncedStatus(lastSyncedAt, now)).toBe(expected);
});
