import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { CALIBRATION_STATES, type CalibrationState } from '@/src/records/calibration-check';
import type { Device } from '@/src/records/device';
import type { Session } from '@/src/records/session';

/** A device's calendar can be a day ahead of the phone's. A later date is ignored. */
const TIME_ZONE_TOLERANCE_DAYS = 1;

/** Each date is YYYY-MM-DD. */
type CalibrationHistory = Pick<Device, 'lastCalibration' | 'serviceIntervalDays'> & {
  lastPassedOn: string | null;
  /** Null unless the latest syringe check failed. */
  failedOn: string | null;
};

export type Calibration = {
  calibrationState: CalibrationState;
  /** The later of the device's own date and the last passed check. */
  deviceLastCalibration: string | null;
};

function countElapsedDays(date: string, today: string): number {
  return differenceInCalendarDays(parseISO(today), parseISO(date));
}

function selectState(
  lastDate: string | null,
  { failedOn, serviceIntervalDays }: CalibrationHistory,
  today: string,
): CalibrationState {
  // A later date comes from the device, and shows that it was serviced after the failure.
  if (failedOn !== null && (lastDate === null || lastDate <= failedOn)) return 'failed';
  if (lastDate === null) return serviceIntervalDays === null ? 'not_checked_today' : 'unknown';

  const elapsedDays = countElapsedDays(lastDate, today);
  if (elapsedDays <= 0) return 'checked_today';
  return elapsedDays > (serviceIntervalDays ?? Infinity) ? 'overdue' : 'not_checked_today';
}

export function assessCalibration(history: CalibrationHistory, today: string): Calibration {
  const plausibleDates = [history.lastCalibration, history.lastPassedOn].filter(
    (date) => date !== null && countElapsedDays(date, today) >= -TIME_ZONE_TOLERANCE_DAYS,
  );
  const lastDate = plausibleDates.sort().at(-1) ?? null;
  return {
    calibrationState: selectState(lastDate, history, today),
    deviceLastCalibration: lastDate,
  };
}

/** A session keeps the worst state and the oldest date among its trials. */
export function mergeCalibration(
  earlier: Pick<Session, keyof Calibration>,
  current: Calibration,
): Calibration {
  const states = [earlier.calibrationState, current.calibrationState];
  const dates = [earlier.deviceLastCalibration, current.deviceLastCalibration];
  return {
    calibrationState: CALIBRATION_STATES.filter((state) => states.includes(state))[0],
    deviceLastCalibration: dates.includes(null) ? null : dates.sort()[0],
  };
}
