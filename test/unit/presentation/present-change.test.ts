import { compareWithEarlierTests, type TestHistory } from '@/src/clinical/trend/compare-tests';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { formatChangeLine, presentChanges } from '@/src/shared/presentation/trend/present-change';
import { buildGradedSession } from '@/test/builders/summary-session-builder';

const EARLIER = buildGradedSession('2026-01-05', { fev1L: 2.5, fvcL: 3.1 });
const CURRENT = buildGradedSession('2027-01-05', { fev1L: 2.3, fvcL: 2.72 });
// ECSC 1993 predicts an FVC of 2.971 L and then 2.945 L, and an FEV1 that falls by 0.025 L.
const HISTORY: TestHistory = { sessions: [EARLIER, CURRENT], diagnoses: ['ipf'], refSet: 'ERS' };

describe('presentChanges', () => {
  it('tabulates both values and the change in mL and percent', () => {
    const [{ title, table }] = presentChanges([CURRENT], HISTORY, DEFAULT_UNITS).tables;

    expect(title).toBe('Change since 5 Jan 2026');
    expect(table.rows.map(({ label, cells }) => [label, ...cells.map(({ text }) => text)])).toEqual(
      [
        ['FEV1', '2.50', '2.30', '−200', '−8.0'],
        ['FVC', '3.10', '2.72', '−380', '−12.3'],
      ],
    );
  });

  it('names the criterion of each row', () => {
    const [{ table }] = presentChanges([CURRENT], HISTORY, DEFAULT_UNITS).tables;

    expect(table.rows.map(({ note }) => note)).toEqual([
      'Within expected variation: lower limit 2.10 L (ATS: a 15% fall plus ageing).',
      'Fall beyond expected variation: −12.0 points of % predicted, fibrosis limit −5 within 15 months.',
    ]);
  });

  it('reports an excessive fall as a warning', () => {
    expect(presentChanges([CURRENT], HISTORY, DEFAULT_UNITS).notice).toEqual({
      tone: 'warning',
      text: 'FVC change −380\u00a0mL (−12.3%) from 5 Jan 2026 to 5 Jan 2027. Fall beyond expected variation.',
    });
  });

  it('explains why a home test is not compared', () => {
    const { notice } = presentChanges(
      [{ ...CURRENT, isSupervised: false }],
      HISTORY,
      DEFAULT_UNITS,
    );

    expect(notice?.text).toMatch(/^Not compared with earlier tests/);
  });

  it.each([
    ['a first test', EARLIER],
    ['a peak flow test', buildGradedSession('2027-01-06', { pefLps: 6 }, { type: 'peak' })],
  ])('returns an empty model for %s', (_, session) => {
    expect(presentChanges([session], HISTORY, DEFAULT_UNITS)).toEqual({ notice: null, tables: [] });
  });
});

describe('formatChangeLine', () => {
  it("returns only the figures of an adult's rise", () => {
    const [change] = compareWithEarlierTests(
      [buildGradedSession('2026-06-01', { fev1L: 3 })],
      HISTORY,
    );

    expect(formatChangeLine(change, DEFAULT_UNITS)).toBe(
      'FEV1 since 5 Jan 2026: 2.50 to 3.00 L, +500 mL (+20.0%).',
    );
  });
});
