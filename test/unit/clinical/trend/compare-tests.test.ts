import {
  compareWithEarlierTests,
  findLatestChange,
  type TestHistory,
} from '@/src/clinical/trend/compare-tests';
import type { Session } from '@/src/records/session';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildGradedSession } from '@/test/builders/summary-session-builder';

const EARLIER_VALUES = { fev1L: 2.5, fvcL: 3.1 };
const CURRENT_VALUES = { fev1L: 2.3, fvcL: 2.72 };
const CURRENT = buildGradedSession('2027-01-05', CURRENT_VALUES);

function buildEarlier(date: string, overrides: Partial<Session> = {}) {
  return buildGradedSession(date, EARLIER_VALUES, overrides);
}

function buildHistory(sessions: Session[], overrides: Partial<TestHistory> = {}): TestHistory {
  return { sessions, diagnoses: [], refSet: 'GLI', ...overrides };
}

function listBaselines(earlierSessions: Session[], current = CURRENT) {
  return compareWithEarlierTests([current], buildHistory([...earlierSessions, current])).map(
    ({ parameter, baseline, earlier }) =>
      `${parameter} ${baseline} ${earlierSessions.find(({ startedAt }) => startedAt === earlier.startedAt)?.id}`,
  );
}

describe('compareWithEarlierTests', () => {
  it('calculates the change in mL and percent', () => {
    const [fev1] = compareWithEarlierTests([CURRENT], buildHistory([buildEarlier('2026-02-01')]));

    expect(fev1).toMatchObject({ changeMl: -200, changePercent: expect.closeTo(-8) });
  });

  it('selects the previous test and the one nearest a year earlier', () => {
    const dates = ['2025-12-20', '2026-10-01', '2024-01-05', '2026-02-01', '2027-02-01'];

    expect(listBaselines(dates.map((date) => buildEarlier(date)))).toEqual([
      'FEV1 previous 2026-10-01',
      'FEV1 year 2025-12-20',
      'FVC previous 2026-10-01',
      'FVC year 2025-12-20',
    ]);
  });

  it('selects the baseline of each parameter by its own grade', () => {
    const sessions = [
      buildEarlier('2026-02-01', { fev1Grade: 'D' }),
      buildEarlier('2026-10-01', { fev1Grade: 'C', fvcGrade: 'U' }),
    ];

    expect(listBaselines(sessions)).toEqual([
      'FEV1 previous 2026-10-01',
      'FVC previous 2026-02-01',
    ]);
  });

  describe.each<Partial<Session>>([
    { isSupervised: false },
    { status: 'abandoned' },
    { type: 'bd_post' },
    { priorDose: { drug: 'Salbutamol', doseMcg: 400, dosedAt: '2026-02-01T09:00:00.000Z' } },
    { fev1Grade: 'D', fvcGrade: 'E' },
  ])('with %j', (overrides) => {
    it('excludes an earlier test', () => {
      expect(listBaselines([buildEarlier('2026-02-01', overrides)])).toEqual([]);
    });

    it('does not compare the current test', () => {
      expect(listBaselines([buildEarlier('2026-02-01')], { ...CURRENT, ...overrides })).toEqual([]);
    });
  });

  it.each([
    ['bd_pre', 'forced'],
    ['bd_post', 'bd_post'],
  ] as const)('compares an earlier %s session with a %s session', (earlierType, type) => {
    const earlier = buildEarlier('2026-02-01', { type: earlierType });

    expect(listBaselines([earlier], { ...CURRENT, type })).toHaveLength(2);
  });

  it.each([
    ['ipf', 'fall'],
    ['other_ild', 'fall'],
    ['neuromuscular', undefined],
  ] as const)('classifies a 12 percent loss of FVC with %s as %s', (diagnosis, expectedOutcome) => {
    const history = buildHistory([buildEarlier('2026-02-01')], { diagnoses: [diagnosis] });

    const [, fvc] = compareWithEarlierTests([CURRENT], history);

    expect(fvc.criterion?.outcome).toBe(expectedOutcome);
  });

  it('predicts both tests with the current reference set', () => {
    const history = buildHistory([buildEarlier('2023-01-05')], { refSet: 'ERS' });

    const [fev1] = compareWithEarlierTests([CURRENT], history);

    // ECSC 1993 predicts a loss of 0.025 L a year for a woman: 0.85 × 2.5 − 4 × 0.025.
    expect(fev1.criterion).toMatchObject({ limitL: 2.025 });
  });

  it('returns figures only when the equations do not cover a test', () => {
    const patient = buildPatient({ dob: '1931-06-01' });
    const earlier = buildGradedSession('2026-02-01', EARLIER_VALUES, {}, patient);
    const current = buildGradedSession('2027-01-05', CURRENT_VALUES, {}, patient);

    const [fev1] = compareWithEarlierTests([current], buildHistory([earlier]));

    expect(fev1).toMatchObject({ changeMl: -200, criterion: null });
  });
});

describe('findLatestChange', () => {
  it.each([
    ['copd', 'FEV1'],
    ['neuromuscular', 'FVC'],
  ] as const)('reports for %s the change in %s', (diagnosis, parameter) => {
    const history = buildHistory([CURRENT, buildEarlier('2026-02-01')], { diagnoses: [diagnosis] });

    expect(findLatestChange(history)).toMatchObject({ parameter });
  });

  it('prefers an excessive fall over the year to a small change since the previous test', () => {
    const yearEarlier = buildGradedSession('2026-01-05', { fev1L: 3 });

    const change = findLatestChange(
      buildHistory([yearEarlier, buildEarlier('2026-10-01'), CURRENT]),
    );

    expect(change).toMatchObject({ baseline: 'year', changeMl: -700 });
  });

  it('skips a later test that is not comparable', () => {
    const lowGrade = buildGradedSession('2027-01-06', { fev1L: 2.5 }, { fev1Grade: 'E' });

    const change = findLatestChange(buildHistory([buildEarlier('2026-02-01'), CURRENT, lowGrade]));

    expect(change?.current.startedAt).toBe(CURRENT.startedAt);
  });

  it('reports the excessive fall of a pre session whose post session is within its limit', () => {
    const sessions = [
      buildGradedSession('2026-01-01', { fev1L: 2.5 }, { type: 'bd_pre', bdPairId: 'first' }),
      buildGradedSession('2026-01-02', { fev1L: 2.6 }, { type: 'bd_post', bdPairId: 'first' }),
      buildGradedSession('2027-01-01', { fev1L: 1.9 }, { type: 'bd_pre', bdPairId: 'second' }),
      buildGradedSession('2027-01-02', { fev1L: 2.5 }, { type: 'bd_post', bdPairId: 'second' }),
    ];

    expect(findLatestChange(buildHistory(sessions))).toMatchObject({ changeMl: -600 });
  });

  it('returns null for a single test', () => {
    expect(findLatestChange(buildHistory([CURRENT]))).toBeNull();
  });
});
