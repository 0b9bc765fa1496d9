import { ALGORITHM_VERSION } from '@/src/clinical/session/create-session';
import { evaluateSession } from '@/src/clinical/session/evaluate-session';
import { findResult } from '@/src/records/result';
import { EMPTY_SUMMARY } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import { MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildSpo2Trace } from '@/test/builders/oximetry-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import {
  buildEqualTrials,
  buildForcedDetails,
  buildOximetryDetails,
  buildPeakFlowDetails,
  buildSlowDetails,
} from '@/test/builders/session-details-builder';
import {
  buildForcedTrial,
  buildPeakFlowTrial,
  buildSlowTrial,
} from '@/test/builders/trial-builder';

function getValues({ results }: SessionDetails) {
  return Object.fromEntries(results.map(({ param, value }) => [param, value]));
}

describe('a forced session', () => {
  const trials = [3.5, 3.45, 3.4].map((fvcL) => buildForcedTrial({ fvcL, fev1L: 1.5 }));
  const details = buildForcedDetails({ patient: MAN_AGED_60, trials });

  it('has one result for each reported value', () => {
    expect(getValues(details)).toEqual({
      FVC: 3.5,
      FEV1: 1.5,
      FEV1FVC: 1.5 / 3.5,
      PEF: 7,
      FEF2575: 2.7,
    });
  });

  it('stores its grades, equation set, pattern and summary', () => {
    expect(details.session).toMatchObject({
      grade: 'A',
      fev1Grade: 'A',
      fvcGrade: 'A',
      equationSet: 'gli_2012',
      interpretation: 'obstruction_moderate',
      summary: { fev1L: 1.5, fev1PctPred: expect.closeTo(50, 1), fvcL: 3.5, pefLps: 7 },
    });
  });

  it('calculates predicted PEF from ECSC under GLI', () => {
    expect(findResult(details.results, 'PEF')?.predicted).toBeCloseTo(
      6.14 * 1.64 - 0.043 * 60 + 0.15,
      6,
    );
  });

  it('orders its trials by index', () => {
    const evaluated = evaluateSession(details.session, [...details.trials].reverse());

    expect(evaluated.trials.map(({ index }) => index)).toEqual([1, 2, 3]);
  });

  it('records the version of the algorithm that evaluated it', () => {
    const { session } = evaluateSession(
      { ...details.session, algorithmVersion: 999 },
      details.trials,
    );

    expect(session.algorithmVersion).toBe(ALGORITHM_VERSION);
  });

  it('keeps no earlier value once every trial is rejected', () => {
    const rejectedTrials = trials.map((trial) => ({ ...trial, accepted: false }));

    expect(evaluateSession(details.session, rejectedTrials)).toMatchObject({
      session: { grade: 'F', interpretation: null, summary: EMPTY_SUMMARY },
      results: [],
    });
  });

  it.each([
    [false, 'U'],
    [true, 'A'],
  ])('with no plateau and isPlateauWaived %s is graded %s', (isPlateauWaived, expected) => {
    const { session } = buildForcedDetails({
      session: { isPlateauWaived },
      trials: buildEqualTrials({ errorCodes: ['NO_PLATEAU'] }),
    });

    expect(session.grade).toBe(expected);
  });

  it('stores both the selected and the applied set after a fallback', () => {
    const { session } = buildForcedDetails({
      patient: buildPatient({ dob: '1950-01-01' }),
      session: { refSet: 'ERS' },
      trials,
    });

    expect(session).toMatchObject({ refSet: 'ERS', equationSet: 'gli_2012' });
  });

  it('reports FEV0.75 before the 7th birthday', () => {
    const patient = buildPatient({ dob: '2021-01-01', heightCm: 112 });

    expect(getValues(buildForcedDetails({ patient, trials })).FEV075).toBe(2.5);
  });

  it('keeps the measured values of a patient over 95', () => {
    const { session } = buildForcedDetails({
      patient: buildPatient({ dob: '1930-01-01' }),
      trials,
    });

    expect(session.summary).toMatchObject({ fev1L: 1.5, fev1PctPred: null, fev1Z: null });
  });
});

describe('a slow session', () => {
  const trials = [buildSlowTrial({ vcL: 4, icL: 3, vtL: 0.5 })];

  it('has five volumes', () => {
    expect(getValues(buildSlowDetails({ trials }))).toEqual({
      VC: 4,
      IC: 3,
      ERV: 1,
      IRV: 2.5,
      VT: 0.5,
    });
  });

  it('uses GLI 2021 under ERS', () => {
    expect(buildSlowDetails({ trials, session: { refSet: 'ERS' } }).session.equationSet).toBe(
      'gli_2021_volumes',
    );
  });
});

describe('a peak flow session', () => {
  it('stores its best blow without a grade', () => {
    const { session } = buildPeakFlowDetails({
      trials: [6, 6.5, 6.2].map((pefLps) => buildPeakFlowTrial({ pefLps })),
    });

    expect(session).toMatchObject({ grade: null, summary: { pefLps: 6.5 } });
  });
});

describe('an oximetry session', () => {
  it('has the minimum and mean SpO2 and the mean heart rate', () => {
    expect(
      getValues(buildOximetryDetails({ samples: buildSpo2Trace([30, 94], [30, 96]) })),
    ).toEqual({ SPO2_MIN: 94, SPO2_MEAN: 95, HR_MEAN: 72 });
  });

  it('stores a flag in place of the minimum after a reading below 70%', () => {
    const { session } = buildOximetryDetails({ samples: buildSpo2Trace([50, 96], [10, 66]) });

    expect(session.summary).toMatchObject({ spo2MinPercent: null, hasSpo2BelowRange: true });
  });

  it('has no results with an insufficient signal', () => {
    expect(buildOximetryDetails({ samples: buildSpo2Trace([10, 96]) }).results).toEqual([]);
  });
});
