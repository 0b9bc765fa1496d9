import { isUsableBaseline } from '@/src/clinical/bronchodilator/create-bd-test';
import type { Session } from '@/src/records/session';
import { buildEqualTrials, buildForcedDetails } from '@/test/builders/session-details-builder';

describe('isUsableBaseline for a last trial at 09:03', () => {
  it.each<[Partial<Session>, string, boolean]>([
    [{}, '11:03', true],
    [{}, '11:04', false],
    [{ isSupervised: false }, '09:10', false],
    [{ status: 'abandoned' }, '09:10', false],
    [{ type: 'bd_post' }, '09:10', false],
  ])('with %j at %s is %s', (session, time, expected) => {
    const details = buildForcedDetails({ session, trials: buildEqualTrials() });

    expect(isUsableBaseline(details, new Date(`2026-06-01T${time}Z`))).toBe(expected);
  });
});
