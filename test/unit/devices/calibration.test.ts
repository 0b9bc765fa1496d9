import { getCalibrationWarning } from '@/src/modules/devices/calibration';

const TODAY = new Date(2026, 4, 31, 23, 59);

it.each([
  ['a check exactly one interval old', '2026-05-01', 30, null],
  ['a check one day older than the interval', '2026-04-30', 30, 'overdue'],
  ['a device that was never checked', null, 30, 'unknown'],
  ['a check dated tomorrow', '2026-06-01', 30, null],
  ['a check dated further in the future', '2026-06-02', 30, 'unknown'],
  ['a device without a service interval', null, null, null],
])('evaluates %s', (_, lastCalibration, serviceIntervalDays, expected) => {
  expect(getCalibrationWarning({ lastCalibration, serviceIntervalDays }, TODAY)).toBe(expected);
});
