import { selectInitialTrend } from '@/src/clinical/trend/trend-defaults';
import type { Session } from '@/src/records/session';
import { buildGradedSession, buildSummarySession } from '@/test/builders/summary-session-builder';

const NOW = new Date(2027, 0, 7, 12);

function buildTest(date: string, overrides: Partial<Session> = {}) {
  return buildSummarySession(date, { fev1L: 2.4, fvcL: 3.5 }, overrides);
}

function selectPeriod(sessions: Session[]) {
  return selectInitialTrend({ sessions, diagnoses: [], refSet: 'GLI' }, NOW).period;
}

describe('selectInitialTrend', () => {
  it.each([
    ['ipf', 'FVC'],
    ['other_ild', 'FVC'],
    ['neuromuscular', 'FVC'],
    ['cystic_fibrosis', 'FEV1'],
  ] as const)('selects for %s the parameter %s', (diagnosis, parameter) => {
    expect(
      selectInitialTrend({ sessions: [], diagnoses: [diagnosis], refSet: 'GLI' }, NOW),
    ).toMatchObject({
      parameter,
    });
  });

  it.each([
    [[], '6m'],
    [['2027-01-05', '2020-01-01', '2026-07-07'], '6m'],
    [['2027-01-05', '2026-07-06'], '1y'],
    [['2027-01-05', '2026-01-06'], 'all'],
    [['2025-01-05'], 'all'],
  ])('selects for clinic tests on %j the period %s', (dates, expectedPeriod) => {
    expect(selectPeriod(dates.map((date) => buildTest(date)))).toBe(expectedPeriod);
  });

  it('extends the period to the baseline of an excessive fall', () => {
    const sessions = [
      buildGradedSession('2026-02-01', { fev1L: 3 }),
      buildGradedSession('2026-10-01', { fev1L: 2.4 }),
      buildGradedSession('2027-01-05', { fev1L: 2.3 }),
    ];

    expect(selectPeriod(sessions)).toBe('1y');
  });

  it.each<Partial<Session>>([{ isSupervised: false }, { type: 'bd_post' }])(
    'does not count a session with %j as a clinic test',
    (overrides) => {
      const sessions = [
        buildTest('2026-02-01'),
        buildTest('2027-01-04'),
        buildTest('2027-01-05', overrides),
      ];

      expect(selectPeriod(sessions)).toBe('1y');
    },
  );
});
