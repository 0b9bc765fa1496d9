import { endOfDay } from 'date-fns/endOfDay';
import { and, desc, eq, lte, type SQL } from 'drizzle-orm';

import { assessCalibration, type Calibration } from '@/src/clinical/calibration/calibration-state';
import type { Database } from '@/src/lib/database/database-driver';
import { calibrationChecks } from '@/src/lib/database/tables';
import type { CalibrationCheck } from '@/src/records/calibration-check';
import type { Device } from '@/src/records/device';
import { toCalendarDate } from '@/src/shared/format/dates';

/** The value that the checks of device store as deviceSerial. */
export function getCheckSerial({ serial, id }: Device): string {
  return serial ?? id;
}

function selectChecks(database: Database, conditions: SQL[], limit: number): CalibrationCheck[] {
  return database
    .select({ record: calibrationChecks.record })
    .from(calibrationChecks)
    .where(and(...conditions))
    .orderBy(desc(calibrationChecks.checkedAt))
    .limit(limit)
    .all()
    .map((row) => row.record);
}

/** Newest first. */
export function listChecks(
  database: Database,
  deviceSerial: string,
  limit: number,
): CalibrationCheck[] {
  return selectChecks(database, [eq(calibrationChecks.deviceSerial, deviceSerial)], limit);
}

export function findCalibration(database: Database, device: Device, now: Date): Calibration {
  const conditions = [
    eq(calibrationChecks.deviceSerial, getCheckSerial(device)),
    // A check that a wrong clock dated in the future would otherwise stay the latest.
    lte(calibrationChecks.checkedAt, endOfDay(now).toISOString()),
  ];
  const latest = selectChecks(database, conditions, 1).at(0);
  const latestPassed = selectChecks(
    database,
    [...conditions, eq(calibrationChecks.isPassed, true)],
    1,
  ).at(0);
  const history = {
    ...device,
    lastPassedOn: latestPassed ? toCalendarDate(latestPassed.checkedAt) : null,
    failedOn: latest && !latest.isPassed ? toCalendarDate(latest.checkedAt) : null,
  };
  return assessCalibration(history, toCalendarDate(now));
}
