import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { buildPhoneComparisonTable } from '@/src/shared/presentation/bronchodilator/comparison-table';
import { presentComparison } from '@/src/shared/presentation/bronchodilator/present-comparison';
import { calculateTableLayout } from '@/src/shared/ui/results/table-layout';
import { buildExactComparison, MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import { getCellTexts, getValuesByLabel } from '@/test/unit/presentation/model-text';

/** Predicted FEV1 is 3.00 L, and the baseline is 2.00 L. */
function buildModel(...parameters: Parameters<typeof buildExactComparison>) {
  return presentComparison(buildExactComparison(...parameters), DEFAULT_UNITS);
}

describe('a positive comparison', () => {
  const model = buildModel({}, { fev1L: 2.4 });

  it('leads with both findings, the deciding figure and the verdict', () => {
    expect(model.headline).toMatchObject({
      title: 'Mild obstruction; significant response',
      sentences: [
        'FEV1 rose by 13.3% of predicted; the limit is 10%.',
        'Obstruction resolved after salbutamol.',
      ],
      badges: [
        { label: 'Positive response' },
        { label: 'Pre A' },
        { label: 'Post A' },
        { label: '400 µg · 16 min' },
      ],
    });
  });

  // ECSC predicts 4.30 x 1.70 - 0.029 x 60 - 2.49 = 3.08 L, with a standard deviation of 0.51 L.
  it('tabulates the reference values, both sessions and the change', () => {
    const { table } = buildModel(
      {},
      { fev1L: 2.4 },
      { patient: { ...MAN_AGED_60, heightCm: 170 }, refSet: 'ERS' },
    );

    expect(getCellTexts(table, 'FEV1')?.join(' ')).toBe(
      '3.08 2.24 2.00↓ −2.12 65 2.40 −1.33 78 +0.40 +13.0',
    );
  });

  it('marks a low ratio', () => {
    expect(getCellTexts(model.table, 'FEV1/FVC')).toContain('0.57↓');
  });

  it('highlights only the figure of the response', () => {
    const cells = model.table.rows.flatMap((row) => row.cells);

    expect(cells.filter(({ emphasis }) => emphasis === 'highlight')).toEqual([
      { text: '+13.3', emphasis: 'highlight' },
    ]);
  });

  it('states the GINA and GOLD criteria', () => {
    expect(getValuesByLabel(model.guidelineRows)).toEqual({
      'GINA (ATS/ERS 2005)':
        'Met: FEV1 changed by +20.0% of baseline and +0.40 L; the criterion is at least 12% and 0.20 L.',
      GOLD: 'If COPD is diagnosed, the GOLD grade is 1: post FEV1/FVC 0.69 is below 0.70, and FEV1 is 80% of predicted.',
    });
  });

  it('lists the grades and FET of each session', () => {
    expect(model.qualityRows[1]).toEqual({
      label: 'Post-bronchodilator',
      value: 'FEV1 grade A · FVC grade A · FET 6.0 s',
    });
  });
});

describe('the interpretation', () => {
  it.each([
    ['Moderate obstruction; no significant response', buildModel({ fev1L: 1.6 }, { fev1L: 1.7 })],
    ['Mild obstruction after the dose; no significant response', buildModel({ fev1L: 2.8 }, {})],
    ['Mild obstruction; response not assessed', buildModel({}, { errorCodes: ['BEV'] })],
    ['Mild obstruction; test in progress', buildModel({}, {}, { postTrials: null })],
  ])('has the title "%s"', (expected, { headline }) => {
    expect(headline.title).toBe(expected);
  });

  it('does not call persistent obstruction with a normal FEV1 a normal variant', () => {
    const { sentences } = buildModel({}, { fev1L: 2.4, fvcL: 4 }).headline;

    expect(sentences.slice(1)).toEqual(['Mild obstruction persists after salbutamol.']);
  });

  it('does not rule out obstruction from post blows that stop early', () => {
    const { sentences } = buildModel(
      {},
      { fev1L: 2.1, fvcL: 2.74, errorCodes: ['EARLY_TERMINATION'] },
    ).headline;

    expect(sentences.slice(1)).toEqual(['After salbutamol: low FEV1, obstruction not ruled out.']);
  });

  it("states the children's criterion when it is met despite a negative verdict", () => {
    const patient = { ...MAN_AGED_60, dob: '2012-01-01' };

    expect(buildModel({}, { fev1L: 2.25 }, { patient }).headline.sentences).toContain(
      'The children’s criterion, 12% of baseline, is met.',
    );
  });

  it('shows a stored verdict that the current rules would not give', () => {
    const comparison = buildExactComparison({}, { fev1L: 2.4 });
    const bdTest = { ...comparison.bdTest, verdict: 'negative' as const };

    expect(
      presentComparison({ ...comparison, bdTest }, DEFAULT_UNITS).headline.badges[0].label,
    ).toBe('Negative response');
  });
});

describe('the phone tables', () => {
  it.each([
    ['L', 1.3],
    ['mL', 1.3],
  ] as const)(
    'fit the 302 pt card of a 360 pt window in %s at font scale %d',
    (volume, fontScale) => {
      const comparison = buildExactComparison({}, { fev1L: 2.4 });
      const tables = (['main', 'flows'] as const).map((group) =>
        buildPhoneComparisonTable(comparison, { ...DEFAULT_UNITS, volume }, group),
      );

      const widths = tables.map((table) => calculateTableLayout(table, 302, fontScale).width);

      expect(widths).toEqual([302, 302]);
    },
  );

  it.each([
    ['main', false],
    ['flows', true],
  ] as const)('cites the PEF equations under the %s table: %p', (group, isCited) => {
    const { footnote } = buildPhoneComparisonTable(
      buildExactComparison({}, {}),
      DEFAULT_UNITS,
      group,
    );

    expect(footnote?.includes('*ECSC 1993')).toBe(isCited);
  });
});

describe('other comparisons', () => {
  it.each([
    ['FEV1 rose by 10.04% of predicted; the limit is 10%.', buildModel({}, { fev1L: 2.301 })],
    [
      'FEV1 fell by 5.0% of predicted and FVC did not change; a response is a rise of more than 10%.',
      buildModel({}, { fev1L: 1.85 }),
    ],
    [
      'There is no completed post-bronchodilator session.',
      buildModel({}, {}, { postTrials: null, bdTest: { closedAt: '2026-06-01T09:30:00.000Z' } }),
    ],
    [
      'The pre-bronchodilator session is graded F, so there is no valid baseline.',
      buildModel({ errorCodes: ['BEV'] }, {}),
    ],
  ])('explains the verdict with "%s"', (expected, { headline }) => {
    expect(headline.sentences[0]).toBe(expected);
  });

  it('shows a fall as a danger', () => {
    expect(buildModel({}, { fev1L: 1.6 }).notices).toEqual([
      { text: expect.stringMatching(/^FEV1 fell by 13.3% of predicted/), tone: 'danger' },
    ]);
  });

  it('lists an override with the actual wait', () => {
    const { doseRows } = buildModel(
      {},
      {},
      { firstPostTrialMin: 8, bdTest: { overrideReason: 'Transport waiting' } },
    );

    expect(getValuesByLabel(doseRows)).toMatchObject({
      'Planned wait': '15 min',
      'Actual wait': '8 min',
      'Reason for override': 'Transport waiting',
    });
  });

  it('keeps a typed reason as text', () => {
    const overrideReason = '$t(title) {{reason}} $& <b>';

    expect(
      buildModel({}, {}, { firstPostTrialMin: 8, bdTest: { overrideReason } }).notices[0].text,
    ).toContain(overrideReason);
  });

  it('does not show the preset as given when no dose was recorded', () => {
    const { doseRows } = buildModel({}, {}, { postTrials: null, bdTest: { dosedAt: null } });

    expect(doseRows).toEqual([{ label: 'Drug', value: 'No dose recorded' }]);
  });

  it('shows a notice of both sessions once', () => {
    const { notices } = buildModel(
      {},
      {},
      { refSet: 'ERS', patient: { ...MAN_AGED_60, dob: '1950-01-01' } },
    );

    expect(notices).toMatchObject([
      { text: expect.stringMatching(/^ERS\/ECSC .* GLI-2012 was used/) },
    ]);
  });

  it('names the session of any other notice', () => {
    const postTrials = [2, 1.82].map((fev1L) => buildForcedTrial({ fev1L }));

    expect(buildModel({}, {}, { postTrials }).notices[0].text).toMatch(
      /^Post-bronchodilator: FEV1 is not repeatable/,
    );
  });
});
