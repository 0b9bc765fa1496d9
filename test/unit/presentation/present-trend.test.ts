import type { TrendQuery } from '@/src/clinical/trend/build-trend';
import type { Session } from '@/src/records/session';
import { buildTrendChart } from '@/src/shared/charts/trend-chart';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { describeTrendPoint, presentTrend } from '@/src/shared/presentation/trend/present-trend';
import { chartColors } from '@/src/shared/theme/tokens';
import { MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildSummarySession } from '@/test/builders/summary-session-builder';
import { getPrimitives } from '@/test/unit/charts/chart-queries';

const QUERY: TrendQuery = {
  parameter: 'FEV1',
  period: 'all',
  includesHomeTests: true,
  refSet: 'GLI',
  now: new Date(2026, 7, 15),
};
const SUMMARY = { fev1L: 1.5, pefLps: 6 };
const SESSION_AT_17 = buildSummarySession('1983-06-01', SUMMARY, {}, MAN_AGED_60);
const SESSION_AT_60 = buildSummarySession('2026-06-01', SUMMARY, {}, MAN_AGED_60);

function buildModel(sessions: Session[], query: Partial<TrendQuery> = {}) {
  return presentTrend(sessions, { ...QUERY, ...query }, DEFAULT_UNITS);
}

describe('presentTrend', () => {
  it.each([
    [{ refSet: 'GLI_GLOBAL' }, 'GLI Global 2022'],
    [{ parameter: 'PEF' }, 'ECSC 1993'],
  ] as const)('names the reference set of %j', (query, expectedLabel) => {
    expect(buildModel([SESSION_AT_60], query).referenceLabel).toBe(expectedLabel);
  });

  it.each([
    [{ refSet: 'ERS' }, /the whole trend uses GLI-2012/],
    [{ parameter: 'PEF' }, /no normal range where ECSC 1993 does not cover/],
    [{ period: '1m' }, /No FEV1 results in this period/],
  ] as const)('explains the limit of %j', (query, expectedNotice) => {
    expect(buildModel([SESSION_AT_17, SESSION_AT_60], query).notices).toEqual([
      expect.stringMatching(expectedNotice),
    ]);
  });

  it.each(['peak', 'forced'] as const)('shows the PEF of %s sessions in L/min', (type) => {
    expect(buildModel([{ ...SESSION_AT_60, type }], { parameter: 'PEF' }).unit).toBe('L/min');
  });

  it('suggests showing home tests when hiding them leaves no result', () => {
    const model = buildModel([{ ...SESSION_AT_60, isSupervised: false }], {
      includesHomeTests: false,
    });

    expect(model).toMatchObject({
      hasHomeTests: true,
      notices: [expect.stringMatching(/Show home tests/)],
    });
  });

  it('extends the time axis to a session dated after now', () => {
    const { timeRangeMs } = buildModel([SESSION_AT_60], {
      now: new Date(2026, 4, 1),
      period: '1m',
    });

    expect(timeRangeMs.max).toBe(Date.parse(SESSION_AT_60.startedAt));
  });

  it('starts the normal range at the first point that the equations cover', () => {
    const model = buildModel([SESSION_AT_17, SESSION_AT_60], { parameter: 'PEF' });

    const chart = buildTrendChart({ ...model, width: 330, height: 190 });

    const band = getPrimitives(chart, 'path').find(({ fill }) => fill === chartColors.normal);
    expect(parseFloat(band!.d.slice(1))).toBeCloseTo(chart.points[1].x, 0);
  });
});

describe('describeTrendPoint', () => {
  it('describes each flag of the marker', () => {
    const { points } = buildModel([{ ...SESSION_AT_60, fev1Grade: 'D', isSupervised: false }]);

    expect(describeTrendPoint(points[0], 'mL')).toEqual({
      title: '1500 mL · 50% predicted',
      subtitle: '1 Jun 2026 · grade D · below normal · unsupervised',
    });
  });
});
