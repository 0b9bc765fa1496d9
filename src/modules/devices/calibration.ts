import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { Device } from '@/src/records/device';

/** A device's calendar can be a day ahead of the phone's. A later date shows a wrong clock. */
const TIME_ZONE_TOLERANCE_DAYS = 1;

/** Returns null when the check is in date, or when the device needs none. */
export function getCalibrationWarning(
  { lastCalibration, serviceIntervalDays }: Pick<Device, 'lastCalibration' | 'serviceIntervalDays'>,
  today: Date,
): 'overdue' | 'unknown' | null {
  if (serviceIntervalDays === null) return null;
  if (lastCalibration === null) return 'unknown';

  const elapsedDays = differenceInCalendarDays(today, parseISO(lastCalibration));
  if (elapsedDays < -TIME_ZONE_TOLERANCE_DAYS) return 'unknown';
  return elapsedDays > serviceIntervalDays ? 'overdue' : null;
}
