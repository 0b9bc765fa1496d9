import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';

import type { BdTest } from '@/src/records/bd-test';
import type { SessionDetails } from '@/src/records/session-details';
import { filterTrialsByKind } from '@/src/records/trial';

const EXPIRY_HOURS = 12;

type WaitFields = Pick<BdTest, 'dosedAt' | 'waitMin'>;

/** Unrounded minutes from the dose to the first and the last accepted post trial. */
export type ActualWait = { firstBlowMin: number; lastBlowMin: number };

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

/** Returns null without a dose or without an accepted post trial. */
export function measureActualWait({ dosedAt }: BdTest, post: SessionDetails): ActualWait | null {
  const acceptedTrials = filterTrialsByKind(post.trials, 'forced').filter(
    ({ accepted }) => accepted,
  );
  if (dosedAt === null || acceptedTrials.length === 0) return null;
  const waitsMin = acceptedTrials.map(({ recordedAt }) =>
    Math.max(0, differenceInMilliseconds(recordedAt, dosedAt) / millisecondsInMinute),
  );
  return { firstBlowMin: Math.min(...waitsMin), lastBlowMin: Math.max(...waitsMin) };
}

/**
 * Returns bdTest as it is shown at now: an open test counts as closed 12 hours after its dose, or
 * after its start if it has no dose. Only the phone that started the test stores the outcome.
 */
export function applyExpiry(bdTest: BdTest, now: Date): BdTest {
  const deadline = addHours(bdTest.dosedAt ?? bdTest.startedAt, EXPIRY_HOURS);
  if (bdTest.closedAt !== null || now < deadline) return bdTest;
  return { ...bdTest, postId: null, closedAt: deadline.toISOString() };
}

export function isBdTestInProgress(bdTest: BdTest, now: Date): boolean {
  return applyExpiry(bdTest, now).closedAt === null;
}
