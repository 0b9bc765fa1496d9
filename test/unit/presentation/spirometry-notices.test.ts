import type { ForcedTrial } from '@/src/records/forced-trial';
import type { SessionDetails } from '@/src/records/session-details';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { buildSpirometryNotices } from '@/src/shared/presentation/spirometry/spirometry-notices';
import { buildPatient } from '@/test/builders/patient-builder';
import {
  buildEqualTrials,
  buildForcedDetails,
  buildPeakFlowDetails,
  buildSlowDetails,
} from '@/test/builders/session-details-builder';
import {
  buildForcedTrial,
  buildPeakFlowTrial,
  buildSlowTrial,
} from '@/test/builders/trial-builder';

type ForcedOptions = Parameters<typeof buildForcedDetails>[0];

function getNoticeTexts(details: SessionDetails) {
  return buildSpirometryNotices(details, DEFAULT_UNITS).map(({ text }) => text);
}

describe('notices of a forced session', () => {
  it('returns no notice for three acceptable trials', () => {
    expect(getNoticeTexts(buildForcedDetails())).toEqual([]);
  });

  it('omits a plateau waiver that changes no trial', () => {
    expect(getNoticeTexts(buildForcedDetails({ session: { isPlateauWaived: true } }))).toEqual([]);
  });

  it.each<[string, ForcedOptions]>([
    [
      'to the 70th birthday, so GLI-2012 was used',
      { patient: buildPatient({ dob: '1950-01-01' }), session: { refSet: 'ERS' } },
    ],
    [
      'heights of 145–180 cm only',
      { patient: buildPatient({ heightCm: 185 }), session: { refSet: 'ERS' } },
    ],
    ['No predicted values', { patient: buildPatient({ dob: '1930-01-01' }) }],
    [
      'FVC may be underestimated',
      {
        session: { isPlateauWaived: true },
        trials: buildEqualTrials({ errorCodes: ['NO_PLATEAU'] }),
      },
    ],
    [
      'dismissed by the clinician: Cough in the first second (trial 1)',
      {
        trials: [
          buildForcedTrial({
            findings: [{ code: 'COUGH', timeS: 0.5, source: 'signal', isDismissed: true }],
          }),
        ],
      },
    ],
    [
      'FVC is not repeatable: the two largest values differ by 0.151 L; the limit is 0.15 L',
      { trials: [3.5, 3.349].map((fvcL) => buildForcedTrial({ fvcL })) },
    ],
    ['Unsupervised home test', { session: { isSupervised: false } }],
    ['abandoned', { session: { status: 'abandoned' } }],
  ])('returns a notice containing "%s"', (expected, options) => {
    expect(getNoticeTexts(buildForcedDetails(options))).toEqual([
      expect.stringContaining(expected),
    ]);
  });
});

describe('notices of an excluded forced trial', () => {
  it.each<[Partial<ForcedTrial>, string[]]>([
    [{ fvcL: 3.65 }, []],
    [{ fvcL: 3.93, errorCodes: ['LEAK'] }, []],
    [
      { fvcL: 3.93, errorCodes: ['COUGH'] },
      [
        'Trial 2 is excluded but has an acceptable FVC of 3.93 L, so the reported FVC may be too low.',
      ],
    ],
  ])('for %j beside a reported FVC of 3.50 L are %j', (overrides, expected) => {
    const trials = [
      buildForcedTrial(),
      buildForcedTrial({ index: 2, accepted: false, ...overrides }),
    ];

    expect(getNoticeTexts(buildForcedDetails({ trials }))).toEqual(expected);
  });
});

describe('notices of a slow session', () => {
  it('flags two VCs that differ by more than 0.150 L', () => {
    const trials = [4, 3.7].map((vcL) => buildSlowTrial({ vcL }));

    expect(getNoticeTexts(buildSlowDetails({ trials }))).toEqual([
      expect.stringContaining('VC is not repeatable'),
    ]);
  });

  it('returns the VC-only notice without a tidal baseline', () => {
    const trials = [4, 4].map((vcL) => buildSlowTrial({ vcL, icL: null, vtL: null }));

    expect(getNoticeTexts(buildSlowDetails({ trials }))).toEqual([
      expect.stringContaining('only VC is reported'),
    ]);
  });

  it('returns the GLI 2021 ancestry notice for ethnicity se_asian', () => {
    const patient = buildPatient({ ethnicity: 'se_asian' });

    expect(getNoticeTexts(buildSlowDetails({ patient }))).toEqual([
      expect.stringContaining('European ancestry'),
    ]);
  });
});

describe('notices of a peak flow session', () => {
  it.each([
    [[400, 380, 360], []],
    [
      [400, 350, 340],
      ['The highest blows, trials 1, 2 and 3, differ by 60 L/min, more than 40 L/min.'],
    ],
    [
      [400, 390, 359.7],
      [
        'The highest blows, trials 1, 2 and 3, differ by 40.3 L/min, more than 40 L/min. The best two agree.',
      ],
    ],
    [
      [400, 250, 350, 340],
      ['The highest blows, trials 1, 3 and 4, differ by 60 L/min, more than 40 L/min.'],
    ],
    [[400], ['Only 1 blow was accepted; the result should be the best of 3.']],
  ])('returns the expected notices for PEFs of %j L/min', (flowsLpm, expected) => {
    const trials = flowsLpm.map((flowLpm, offset) =>
      buildPeakFlowTrial({ index: offset + 1, pefLps: flowLpm / 60 }),
    );

    expect(getNoticeTexts(buildPeakFlowDetails({ trials }))).toEqual(expected);
  });
});
