import {
  calculateActualWaitMin,
  getWaitDeadline,
  isBdTestExpired,
  isWaitComplete,
} from '@/src/clinical/bronchodilator/wait';
import { isWithinWithholdingTime } from '@/src/clinical/bronchodilator/withholding';
import { buildBdTest } from '@/test/builders/bd-test-builder';

const DOSED_AT = '2026-06-01T09:05:00.000Z';
const NEXT_DAY = new Date('2026-06-02T12:00:00Z');
const bdTest = buildBdTest({
  startedAt: '2026-06-01T09:00:00.000Z',
  dosedAt: DOSED_AT,
  waitMin: 15,
});

describe('the wait', () => {
  it('runs from the dose time', () => {
    expect(getWaitDeadline(bdTest)).toEqual(new Date('2026-06-01T09:20:00Z'));
  });

  it.each([
    ['2026-06-01T09:19:59.999Z', false],
    ['2026-06-01T09:20:00.000Z', true],
  ])('is complete at %s: %s', (instant, expected) => {
    expect(isWaitComplete(bdTest, new Date(instant))).toBe(expected);
  });

  it('is never complete without a dose', () => {
    expect(isWaitComplete({ ...bdTest, dosedAt: null }, NEXT_DAY)).toBe(false);
  });

  it('is measured to the start of the post session', () => {
    expect(calculateActualWaitMin(DOSED_AT, new Date('2026-06-01T09:19:30Z'))).toBe(14.5);
  });

  it('is not negative after the clock is set back', () => {
    expect(calculateActualWaitMin(DOSED_AT, new Date('2026-06-01T09:00:00Z'))).toBe(0);
  });
});

describe('expiry', () => {
  it.each([
    ['2026-06-01T21:04:59.999Z', false],
    ['2026-06-01T21:05:00.000Z', true],
  ])('has happened at %s: %s', (instant, expected) => {
    expect(isBdTestExpired(bdTest, new Date(instant))).toBe(expected);
  });

  it('counts from the start of a test without a dose', () => {
    expect(isBdTestExpired({ ...bdTest, dosedAt: null }, new Date('2026-06-01T21:00:00Z'))).toBe(
      true,
    );
  });

  it.each([{ postId: 'post-1' }, { closedAt: DOSED_AT }])('does not apply with %j', (overrides) => {
    expect(isBdTestExpired({ ...bdTest, ...overrides }, NEXT_DAY)).toBe(false);
  });
});

describe('withholding times', () => {
  it.each([
    ['saba', 4],
    ['sama', 12],
    ['laba', 24],
    ['ultra_laba', 36],
    ['lama', 36],
  ] as const)('end for %s at %d h', (lastBronchodilator, limitHours) => {
    const outcomes = [limitHours - 0.5, limitHours].map((hoursSinceBronchodilator) =>
      isWithinWithholdingTime({ lastBronchodilator, hoursSinceBronchodilator }),
    );

    expect(outcomes).toEqual([true, false]);
  });
});
