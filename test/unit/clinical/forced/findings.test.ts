import {
  assessFindings,
  createSignalFinding,
  setFaultMarked,
  setFindingDismissed,
} from '@/src/clinical/forced/findings';
import { getTrialWarnings } from '@/src/clinical/forced/trial-warnings';
import { buildForcedTrial } from '@/test/builders/trial-builder';

describe('assessFindings', () => {
  it.each([
    ['BEV', 0, 'unusable', 'unusable'],
    ['NO_PLATEAU', 4, 'acceptable', 'usable'],
    ['EARLY_TERMINATION', 0.999, 'unusable', 'unusable'],
    ['EARLY_TERMINATION', 1, 'acceptable', 'usable'],
    ['COUGH', 0.5, 'unusable', 'acceptable'],
    ['GLOTTIC_CLOSURE', 0.999, 'unusable', 'unusable'],
    ['GLOTTIC_CLOSURE', 1, 'acceptable', 'usable'],
    ['LEAK', 5, 'usable', 'usable'],
    ['OBSTRUCTED_MOUTHPIECE', null, 'usable', 'usable'],
    ['INCOMPLETE_INSPIRATION', null, 'usable', 'usable'],
  ] as const)('%s at %s s makes FEV1 %s and FVC %s', (code, timeS, fev1Status, fvcStatus) => {
    expect(assessFindings([createSignalFinding(code, timeS)])).toMatchObject({
      fev1Status,
      fvcStatus,
    });
  });

  it('selects the worst status of each value', () => {
    const findings = [createSignalFinding('COUGH', 0.5), createSignalFinding('NO_PLATEAU', 4)];

    expect(assessFindings(findings)).toMatchObject({ fev1Status: 'unusable', fvcStatus: 'usable' });
  });
});

describe('setFindingDismissed', () => {
  const trial = buildForcedTrial({ errorCodes: ['COUGH'] });

  it('clears the code and its status but keeps the finding', () => {
    expect(setFindingDismissed(trial, 'COUGH', true)).toMatchObject({
      errorCodes: [],
      fev1Status: 'acceptable',
      findings: [{ code: 'COUGH', isDismissed: true }],
    });
  });

  it('is reversible', () => {
    expect(setFindingDismissed(setFindingDismissed(trial, 'COUGH', true), 'COUGH', false)).toEqual(
      trial,
    );
  });

  it.each(['BEV', 'NO_PLATEAU', 'INCOMPLETE_INSPIRATION'] as const)('cannot dismiss %s', (code) => {
    expect(
      setFindingDismissed(buildForcedTrial({ errorCodes: [code] }), code, true).errorCodes,
    ).toEqual([code]);
  });
});

describe('setFaultMarked', () => {
  it('makes both values usable', () => {
    expect(setFaultMarked(buildForcedTrial(), 'OBSTRUCTED_MOUTHPIECE', true)).toMatchObject({
      errorCodes: ['OBSTRUCTED_MOUTHPIECE'],
      fev1Status: 'usable',
      fvcStatus: 'usable',
    });
  });

  it('adds one finding when marked twice', () => {
    const marked = setFaultMarked(buildForcedTrial(), 'LEAK', true);

    expect(setFaultMarked(marked, 'LEAK', true).findings).toHaveLength(1);
  });

  it('keeps a detected leak when the mark is removed', () => {
    const trial = buildForcedTrial({ errorCodes: ['LEAK'] });

    expect(setFaultMarked(setFaultMarked(trial, 'LEAK', true), 'LEAK', false)).toEqual(trial);
  });
});

describe('getTrialWarnings', () => {
  it.each([
    [{ riseTimeS: 0.15 }, []],
    [{ riseTimeS: 0.151 }, ['SLOW_RISE']],
    [{ hesitationTimeS: 2 }, []],
    [{ hesitationTimeS: 2.001 }, ['HESITATION']],
  ])('%j gives %j', (overrides, expected) => {
    expect(getTrialWarnings(buildForcedTrial(overrides), [])).toEqual(expected);
  });

  it.each([
    [4.33, 5, []],
    [4.329, 5, ['SUBMAXIMAL_EFFORT']],
    [9, 10, []],
    [8.999, 10, ['SUBMAXIMAL_EFFORT']],
  ])('PEF %s L/s with a best of %s gives %j', (pefLps, bestPefLps, expected) => {
    const bestTrial = buildForcedTrial({ pefLps: bestPefLps });

    expect(getTrialWarnings(buildForcedTrial({ pefLps }), [bestTrial])).toEqual(expected);
  });

  it('does not compare PEF with a cough or a rejected trial', () => {
    const otherTrials = [
      buildForcedTrial({ pefLps: 10, errorCodes: ['COUGH'] }),
      buildForcedTrial({ pefLps: 10, accepted: false }),
    ];

    expect(getTrialWarnings(buildForcedTrial({ pefLps: 7 }), otherTrials)).toEqual([]);
  });
});
