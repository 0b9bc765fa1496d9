import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { presentComparison } from '@/src/shared/presentation/bronchodilator/present-comparison';
import { buildExactComparison, MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import { getCellTexts, getValuesByLabel } from '@/test/unit/presentation/model-text';

/** Predicted FEV1 is 3.00 L, and the baseline is 2.00 L. */
function buildModel(...parameters: Parameters<typeof buildExactComparison>) {
  return presentComparison(buildExactComparison(...parameters), DEFAULT_UNITS);
}

describe('a positive comparison', () => {
  const model = buildModel({}, { fev1L: 2.4 });

  it('leads with the verdict and the figure that decided it', () => {
    expect(model.headline).toMatchObject({
      title: 'Positive response',
      sentences: [
        'FEV1 rose by 13.3% of predicted; the limit is 10%.',
        'Obstruction resolved after salbutamol.',
      ],
      badges: [{ label: 'Pre A' }, { label: 'Post A' }, { label: '400 µg · 16 min' }],
    });
  });

  it.each([
    ['FEV1', ['2.00', '2.40', '+0.40', '+13.3']],
    ['FVC', ['3.50', '3.50', '0.00', '0.0']],
    ['FEV1/FVC', ['0.57', '0.69', '+0.11', '–']],
    ['FET', ['6.0', '6.0', '0.0', '–']],
    ['FEV1 grade', ['A', 'A', '–', '–']],
  ])('tabulates %s', (label, expected) => {
    expect(getCellTexts(model.table, label)).toEqual(expected);
  });

  it('highlights only the figure of the response', () => {
    const cells = model.table.rows.flatMap((row) => row.cells);

    expect(cells.filter(({ emphasis }) => emphasis)).toEqual([
      { text: '+13.3', emphasis: 'highlight' },
    ]);
  });

  it('states the GINA and GOLD criteria', () => {
    expect(getValuesByLabel(model.guidelineRows)).toEqual({
      'GINA (ATS/ERS 2005)':
        'Met: FEV1 changed by +20.0% of baseline and +0.40 L; the criterion is at least 12% and 0.20 L.',
      GOLD: 'Post FEV1/FVC 0.69 is below 0.70; FEV1 is 80% of predicted, grade 1.',
    });
  });

  it('interprets both sessions', () => {
    expect(getValuesByLabel(model.interpretationRows)).toEqual({
      'Pre-bronchodilator': expect.stringMatching(/^Mild obstruction\./),
      'Post-bronchodilator': expect.stringMatching(/^Within normal limits\./),
    });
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
      buildModel({}, {}, { postTrials: null }),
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
      { bdTest: { actualWaitMin: 8, overrideReason: 'Transport waiting' } },
    );

    expect(getValuesByLabel(doseRows)).toMatchObject({
      'Planned wait': '15 min',
      'Actual wait': '8 min',
      'Reason for override': 'Transport waiting',
    });
  });

  it('keeps a typed reason as text', () => {
    const overrideReason = '$t(title) {{reason}} $& <b>';

    expect(buildModel({}, {}, { bdTest: { overrideReason } }).notices[0].text).toContain(
      overrideReason,
    );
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
      { text: 'ERS/ECSC covers ages 18–70 only, so GLI-2012 was used.' },
    ]);
  });

  it('names the session of any other notice', () => {
    const postTrials = [2, 1.82].map((fev1L) => buildForcedTrial({ fev1L }));

    expect(buildModel({}, {}, { postTrials }).notices[0].text).toMatch(
      /^Post-bronchodilator: FEV1 is not repeatable/,
    );
  });
});
