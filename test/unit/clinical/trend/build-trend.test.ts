import { buildTrend, type TrendQuery } from '@/src/clinical/trend/build-trend';
import type { Session } from '@/src/records/session';
import { MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildSummarySession } from '@/test/builders/summary-session-builder';

const QUERY: TrendQuery = {
  parameter: 'FEV1',
  period: 'all',
  includesHomeTests: true,
  refSet: 'GLI',
  now: new Date(2026, 7, 15, 18),
};

function buildTest(date: string, overrides: Partial<Session> = {}, patient = MAN_AGED_60) {
  return buildSummarySession(date, { fev1L: 2.4, fvcL: 3.5, pefLps: 7 }, overrides, patient);
}

function getResults(sessions: Session[], query: Partial<TrendQuery> = {}) {
  return buildTrend(sessions, { ...QUERY, ...query }).results;
}

describe('the results of a trend', () => {
  it('are ordered by date', () => {
    const results = getResults([buildTest('2026-07-01'), buildTest('2026-06-01')]);

    expect(results.map(({ id }) => id)).toEqual(['2026-06-01', '2026-07-01']);
  });

  it.each([
    ['FEV1', 2.4],
    ['FVC', 3.5],
    ['PEF', 7],
  ] as const)('take %s from the summary', (parameter, expectedValue) => {
    expect(getResults([buildTest('2026-06-01')], { parameter })[0].value).toBe(expectedValue);
  });

  it.each(['abandoned', 'in_progress'] as const)('omit a session that is %s', (status) => {
    expect(getResults([buildTest('2026-06-01', { status })])).toEqual([]);
  });

  it('omit home tests unless includesHomeTests is set', () => {
    const sessions = [buildTest('2026-06-01'), buildTest('2026-07-01', { isSupervised: false })];

    expect(getResults(sessions, { includesHomeTests: false })).toMatchObject([
      { id: '2026-06-01' },
    ]);
  });

  it('omit a session without the parameter', () => {
    expect(getResults([buildSummarySession('2026-06-01', { pefLps: 6 })])).toEqual([]);
  });

  it.each([
    ['1m', '2026-07-15', '2026-07-14'],
    ['6m', '2026-02-15', '2026-02-14'],
    ['1y', '2025-08-15', '2025-08-14'],
  ] as const)('start period %s on %s', (period, firstDate, previousDate) => {
    const results = getResults([buildTest(previousDate), buildTest(firstDate)], { period });

    expect(results.map(({ id }) => id)).toEqual([firstDate]);
  });

  it.each([
    [{ type: 'bd_post' }, { isPostBronchodilator: true }],
    [{ isSupervised: false }, { isUnsupervised: true }],
    [{ fev1Grade: 'D' }, { isLowGrade: true }],
    [{ fev1Grade: 'C', fvcGrade: 'E', grade: 'E' }, { isLowGrade: false }],
  ] as const)('mark the FEV1 of %j as %j', (overrides, expectedFlags) => {
    expect(getResults([buildTest('2026-06-01', overrides)])[0]).toMatchObject(expectedFlags);
  });
});

describe('the reference values of a trend', () => {
  it('use the selected set for a session recorded under another', () => {
    const [result] = getResults([buildTest('2026-06-01', { refSet: 'ERS' })]);

    expect(result.pctPred).toBeCloseTo((100 * 2.4) / 3, 0);
  });

  it('use ECSC 1993 when it covers every session', () => {
    const [result] = getResults([buildTest('2026-06-01')], { refSet: 'ERS' });

    expect(result.lln).toBeCloseTo(4.3 * 1.64 - 0.029 * 60 - 2.49 - 1.645 * 0.51);
  });

  it('all fall back to GLI-2012 when ECSC 1993 does not cover one session', () => {
    const sessions = [buildTest('2026-06-01'), buildTest('1983-06-01')];

    expect(buildTrend(sessions, { ...QUERY, refSet: 'ERS' })).toMatchObject({
      results: getResults(sessions),
      equationSet: 'gli_2012',
      isFallback: true,
    });
  });

  it('use ECSC 1993 for PEF, which GLI lacks', () => {
    const [result] = getResults([buildTest('2026-06-01')], { parameter: 'PEF' });

    expect(result.lln).toBeCloseTo(6.14 * 1.64 - 0.043 * 60 + 0.15 - 1.645 * 1.21);
  });

  it('are absent past age 95, where the value is still plotted', () => {
    const session = buildTest('2026-06-01', {}, { ...MAN_AGED_60, dob: '1929-01-01' });

    expect(getResults([session])).toMatchObject([{ value: 2.4, lln: null, pctPred: null }]);
  });
});
