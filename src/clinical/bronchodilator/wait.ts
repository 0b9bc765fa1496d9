import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import type { BdTest } from '@/src/records/bd-test';

const EXPIRY_HOURS = 12;

type WaitFields = Pick<BdTest, 'dosedAt' | 'waitMin'>;

/** Returns null before the dose. Uses elapsed time, so a daylight saving change has no effect. */
export function getWaitDeadline({ dosedAt, waitMin }: WaitFields): Date | null {
  return dosedAt === null ? null : addMinutes(dosedAt, waitMin);
}

/** Returns the whole wait before the dose, and 0 from the deadline. */
export function getRemainingWaitMs(bdTest: WaitFields, now: Date): number {
  const deadline = getWaitDeadline(bdTest) ?? addMinutes(now, bdTest.waitMin);
  return Math.max(0, differenceInMilliseconds(deadline, now));
}

export function isWaitComplete(bdTest: WaitFields, now: Date): boolean {
  return getRemainingWaitMs(bdTest, now) === 0;
}

/** The unrounded value of BdTest.actualWaitMin. */
export function calculateActualWaitMin(dosedAt: string, postStartedAt: Date): number {
  return Math.max(0, differenceInMilliseconds(postStartedAt, dosedAt) / millisecondsInMinute);
}

/** 12 hours after the dose, or after the start of a test that has no dose. */
export function getExpiryDeadline(bdTest: Pick<BdTest, 'dosedAt' | 'startedAt'>): Date {
  return addHours(bdTest.dosedAt ?? bdTest.startedAt, EXPIRY_HOURS);
}

/** True for an open test without a post session that must now close as incomplete. */
export function isBdTestExpired(bdTest: BdTest, now: Date): boolean {
  return bdTest.closedAt === null && bdTest.postId === null && now >= getExpiryDeadline(bdTest);
}
