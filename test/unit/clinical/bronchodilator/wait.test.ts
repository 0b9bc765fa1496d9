import {
  applyExpiry,
  getWaitDeadline,
  isWaitComplete,
  measureActualWait,
} from '@/src/clinical/bronchodilator/wait';
import { buildBdTest } from '@/test/builders/bd-test-builder';
import { buildEqualTrials, buildForcedDetails } from '@/test/builders/session-details-builder';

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

  it('is not negative after the clock is set back', () => {
    const post = buildForcedDetails({ trials: buildEqualTrials() });

    expect(measureActualWait(bdTest, post)?.firstBlowMin).toBe(0);
  });
});

describe('applyExpiry', () => {
  it.each([
    ['2026-06-01T21:04:59.999Z', null],
    ['2026-06-01T21:05:00.000Z', '2026-06-01T21:05:00.000Z'],
  ])('at %s sets closedAt to %s', (instant, expected) => {
    expect(applyExpiry(bdTest, new Date(instant)).closedAt).toBe(expected);
  });

  it('counts from the start of a test without a dose', () => {
    expect(applyExpiry({ ...bdTest, dosedAt: null }, NEXT_DAY).closedAt).toBe(
      '2026-06-01T21:00:00.000Z',
    );
  });

  it('keeps the post session of a closed test', () => {
    expect(applyExpiry({ ...bdTest, postId: 'post-1', closedAt: DOSED_AT }, NEXT_DAY).postId).toBe(
      'post-1',
    );
  });
});
