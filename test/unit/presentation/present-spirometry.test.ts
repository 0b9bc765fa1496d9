import type { ForcedTrial } from '@/src/records/forced-trial';
import type { Session } from '@/src/records/session';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { buildSessionRows } from '@/src/shared/presentation/session/session-rows';
import { presentSpirometry } from '@/src/shared/presentation/spirometry/present-spirometry';
import { buildStatusTiles } from '@/src/shared/presentation/spirometry/trial-messages';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildPreTestCheck } from '@/test/builders/pre-test-check-builder';
import {
  buildEqualTrials,
  buildForcedDetails,
  buildPeakFlowDetails,
  buildSlowDetails,
} from '@/test/builders/session-details-builder';
import { buildForcedTrial, buildSlowTrial } from '@/test/builders/trial-builder';
import { getCellTexts, getValuesByLabel } from '@/test/unit/presentation/model-text';

const OBSTRUCTED_TRIALS = buildEqualTrials({
  fev1L: 1.78,
  fvcL: 3.12,
  pefLps: 5.1,
  fef2575Lps: 0.86,
});

/** The patient is a Caucasian woman of 58.4 years and 166 cm. */
function presentForced(
  trials: ForcedTrial[],
  overrides: Partial<Session> = {},
  units = DEFAULT_UNITS,
) {
  const session = { startedAt: '2027-01-05T12:00:00.000Z', ...overrides };
  return presentSpirometry(buildForcedDetails({ session, trials }), units);
}

describe('the headline', () => {
  it('names the pattern, its reason and the grades', () => {
    expect(presentForced(OBSTRUCTED_TRIALS).headline).toEqual({
      title: 'Mild obstruction',
      sentences: ['FEV1/FVC and FEV1 are below the lower limit of normal.'],
      badges: [
        { label: 'FEV1 grade A', tone: 'success' },
        { label: 'FVC grade A', tone: 'success' },
      ],
      grade: 'A',
    });
  });

  it('shows a stored pattern that the current rules would not give', () => {
    const details = buildForcedDetails({ trials: OBSTRUCTED_TRIALS });
    const session = { ...details.session, interpretation: 'normal' };

    expect(presentSpirometry({ ...details, session }, DEFAULT_UNITS).headline.title).toBe(
      'Within normal limits',
    );
  });

  it.each([
    ['forced', buildForcedDetails],
    ['slow', buildSlowDetails],
  ])('asks to check the details of a %s test with a height of 70 cm', (_, buildDetails) => {
    const details = buildDetails({ patient: buildPatient({ heightCm: 70, weightKg: 170 }) });

    expect(presentSpirometry(details, DEFAULT_UNITS).headline.sentences).toEqual([
      expect.stringContaining('Check the patient’s details'),
    ]);
  });

  it('asks for caution at a low grade', () => {
    expect(presentForced([buildForcedTrial()]).headline.sentences).toContain(
      'Quality grade E: interpret with caution.',
    );
  });

  it('names no pattern at grade F', () => {
    expect(presentForced(buildEqualTrials({ errorCodes: ['BEV'] })).headline.title).toBe(
      'No interpretation',
    );
  });

  it('explains an FEV1 above FVC, and does not call it restriction', () => {
    const trials = [
      ...buildEqualTrials({ fev1L: 2.6, fvcL: 3.2, errorCodes: ['NO_PLATEAU'] }),
      ...buildEqualTrials({ fev1L: 1.8, fvcL: 2.2 }),
    ];

    expect(presentForced(trials).headline).toMatchObject({
      title: 'No interpretation',
      sentences: [expect.stringContaining('FVC is therefore underestimated')],
    });
  });

  it('formats a peak flow in L/min', () => {
    expect(presentSpirometry(buildPeakFlowDetails(), DEFAULT_UNITS).headline.title).toBe(
      'PEF 390 L/min',
    );
  });

  it('has the title "No result" for a slow session without an accepted trial', () => {
    expect(presentSpirometry(buildSlowDetails({ trials: [] }), DEFAULT_UNITS).headline.title).toBe(
      'No result',
    );
  });
});

describe('the parameter table', () => {
  const { parameterTable } = presentForced(OBSTRUCTED_TRIALS);

  it.each([
    ['FVC', ['3.12', '3.37', '2.57', '−0.51', '92']],
    ['FEV1', ['1.78↓', '2.66', '2.02', '−2.25', '67']],
    ['FEV1/FVC', ['0.57↓', '0.79', '0.68', '−2.85', '72']],
    ['PEF*', ['5.10', '6.27', '4.79', '−1.30', '81']],
    ['FEF25-75', ['0.86↓', '2.41', '1.26', '−2.38', '36']],
  ])('shows best, predicted, LLN, z and percent of predicted for %s', (label, expected) => {
    expect(getCellTexts(parameterTable, label)).toEqual(expected);
  });

  it.each([
    ['GLI', 'GLI-2012 · female · 58.4 y · 166 cm · *ECSC 1993'],
    ['ERS', 'ECSC 1993 · female · 58.4 y · 166 cm'],
  ] as const)('names the equations used under %s', (refSet, expected) => {
    expect(presentForced(OBSTRUCTED_TRIALS, { refSet }).parameterTable.footnote).toBe(expected);
  });

  it('applies the units setting', () => {
    const { rows } = presentForced(
      OBSTRUCTED_TRIALS,
      {},
      { volume: 'mL', flow: 'L/min', peakFlow: 'L/s' },
    ).parameterTable;

    expect(rows.map(({ cells, unit }) => [cells[0].text, unit])).toEqual([
      ['3120', 'mL'],
      ['1780↓', 'mL'],
      ['0.57↓', null],
      ['306', 'L/min'],
      ['52↓', 'L/min'],
    ]);
  });

  // The ECSC LLN is 3.95 x 1.66 - 0.025 x 58.4 - 2.60 - 1.645 x 0.38 = 1.8719 L.
  it('adds a decimal when a low value would look equal to its LLN', () => {
    const model = presentForced(buildEqualTrials({ fev1L: 1.868 }), { refSet: 'ERS' });

    expect(getCellTexts(model.parameterTable, 'FEV1')?.slice(0, 3)).toEqual([
      '1.868↓',
      '2.50',
      '1.872',
    ]);
  });

  it('shows dashes for a parameter without an equation', () => {
    const model = presentSpirometry(
      buildSlowDetails({ trials: [buildSlowTrial({ vtL: 0.5 })] }),
      DEFAULT_UNITS,
    );

    expect(getCellTexts(model.parameterTable, 'VT')).toEqual(['0.50', '–', '–', '–', '–']);
  });
});

describe('trials', () => {
  it('lists the decision, statuses, error codes and warnings of each', () => {
    const { trialTable } = presentForced([
      buildForcedTrial(),
      buildForcedTrial({ errorCodes: ['NO_PLATEAU'], accepted: false }),
      buildForcedTrial({ riseTimeS: 0.2, accepted: false, isRepeated: true }),
    ]);

    expect(trialTable.rows.map(({ note }) => note)).toEqual([
      'Accepted · Best trial · Acceptable',
      'Rejected · Unacceptable: FEV1 acceptable, FVC usable only · No plateau',
      'Repeated · Acceptable · Slow rise to peak flow',
    ]);
  });

  it('pairs each value with its status', () => {
    const trial = buildForcedTrial({ fev1L: 1.76, fvcL: 2.62, errorCodes: ['EARLY_TERMINATION'] });

    expect(buildStatusTiles(trial, DEFAULT_UNITS)).toEqual([
      { value: '1.76 L', label: 'FEV1 · acceptable', tone: 'success' },
      { value: '2.62 L', label: 'FVC · usable only', tone: 'warning' },
    ]);
  });

  it('selects the further parameters from the best trial', () => {
    const trials = [
      buildForcedTrial({ fvcL: 3.4, fetS: 5 }),
      buildForcedTrial({ fvcL: 3.5, fetS: 7 }),
    ];

    expect(
      getValuesByLabel(presentForced(trials).furtherParameterRows)['Forced expiratory time'],
    ).toBe('7.0 s');
  });
});

describe('other sections', () => {
  it('describes a z-score bar in words', () => {
    expect(presentForced(OBSTRUCTED_TRIALS).zScoreRows[1].accessibilityLabel).toBe(
      'FEV1: z-score −2.25, below the lower limit of normal.',
    );
  });

  it.each([
    [null, 'Not recorded'],
    [[], 'None apply'],
    [['aneurysm' as const, 'haemoptysis' as const], 'Aneurysm; Haemoptysis'],
  ])('shows the contraindications %j as "%s"', (contraindications, expected) => {
    const preTestCheck = buildPreTestCheck({ contraindications });

    const { preTestRows } = presentForced(OBSTRUCTED_TRIALS, { preTestCheck });

    expect(getValuesByLabel(preTestRows)['Relative contraindications']).toBe(expected);
  });

  it('lists the demographics, device and reference set of the test', () => {
    const { session } = buildForcedDetails({ session: { deviceLastCalibration: '2026-03-04' } });

    expect(getValuesByLabel(buildSessionRows(session))).toMatchObject({
      'Patient at the test': 'female · 57.8 y · 166 cm · 71 kg',
      'Device serial': 'SPL-0001',
      'Last calibration check': '4 Mar 2026',
      'Reference set': 'GLI-2012 · Caucasian',
    });
  });
});
