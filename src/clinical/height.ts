import { addYears } from 'date-fns/addYears';
import { daysInYear } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { calculateAgeYears } from '@/src/clinical/age';
import { toLocalNoon } from '@/src/clinical/calendar-date';
import type { Patient } from '@/src/records/patient';

// Every limit in this file is a heuristic. They detect typing errors, not abnormal growth.
const GROWTH_END_AGE_YEARS = 20;
const MEASUREMENT_TOLERANCE_CM = 5;
const MAX_GROWTH_CM_PER_YEAR = 12;
const MAX_LOSS_CM_PER_YEAR = 0.5;

export type HeightMeasurement = { dob: string; heightCm: number; measuredAt: Date };

export function isGrowing(ageYears: number): boolean {
  return ageYears < GROWTH_END_AGE_YEARS;
}

/** Height is confirmed at each visit while the patient may still grow, and yearly after that. */
export function isHeightDue({ dob, heightConfirmedOn }: Patient, date: Date): boolean {
  const confirmedAt = toLocalNoon(heightConfirmedOn);
  return isGrowing(calculateAgeYears(dob, date))
    ? differenceInCalendarDays(date, confirmedAt) > 0
    : differenceInCalendarDays(date, addYears(confirmedAt, 1)) >= 0;
}

/** The range widens linearly from 82-115 cm at age 3 to 138-210 cm at age 16. */
export function isHeightPlausible(heightCm: number, ageYears: number): boolean {
  const minHeightCm = Math.min(138, 68.5 + 4.5 * ageYears);
  const maxHeightCm = Math.min(210, 92.5 + 7.5 * ageYears);
  return heightCm >= minHeightCm && heightCm <= maxHeightCm;
}

export function getRecordedHeight({
  dob,
  heightCm,
  heightConfirmedOn,
}: Patient): HeightMeasurement {
  return { dob, heightCm, measuredAt: toLocalNoon(heightConfirmedOn) };
}

/** Whether growth, ageing and measurement error cannot explain both measurements, in either order. */
export function isHeightJump(first: HeightMeasurement, second: HeightMeasurement): boolean {
  const [earlier, later] =
    first.measuredAt <= second.measuredAt ? [first, second] : [second, first];
  const intervalYears = differenceInCalendarDays(later.measuredAt, earlier.measuredAt) / daysInYear;
  const remainingGrowthYears =
    GROWTH_END_AGE_YEARS - calculateAgeYears(second.dob, earlier.measuredAt);
  const growthYears = Math.max(0, Math.min(intervalYears, remainingGrowthYears));
  const changeCm = later.heightCm - earlier.heightCm;
  const allowanceCm =
    changeCm > 0 ? MAX_GROWTH_CM_PER_YEAR * growthYears : MAX_LOSS_CM_PER_YEAR * intervalYears;
  return Math.abs(changeCm) > MEASUREMENT_TOLERANCE_CM + allowanceCm;
}
