import { assessForcedTrial } from '@/src/clinical/forced/assess-forced-trial';
import { measureForcedTrial } from '@/src/clinical/forced/measure-forced-trial';
import { ADULT_AGE_YEARS, buildMeasuredTrial } from '@/test/builders/trial-builder';
import {
  generateConstantFlow,
  generateHalfBreath,
  generatePause,
  generateSegment,
} from '@/test/fakes/signals/flow-segments';

/** PEF 8 L/s and 4 L, tapering to 0.05 L/s after 2.5 s. */
const TAPERED_BLOW = generateSegment(2.5, (fraction) => 8 * Math.exp(-5 * fraction));

/** Each step is a flow in L/s and its duration in seconds. */
function generateSteps(...steps: [number, number][]): number[] {
  return steps.flatMap(([flowLps, durationS]) => generateConstantFlow(flowLps, durationS));
}

/** Flow decays to 0.15 L/s at fetS. */
function generateProlongedBlow(fetS: number): number[] {
  return [
    ...generateSteps([2, 0.5]),
    ...generateSegment(fetS - 0.5, (fraction) => 0.4 * Math.exp(-fraction)),
  ];
}

function assessFlow(flowSamples: number[], ageYears = ADULT_AGE_YEARS) {
  return assessForcedTrial(flowSamples, measureForcedTrial(flowSamples)!, ageYears);
}

describe('volume limits', () => {
  const trial = buildMeasuredTrial({ fvcL: 3, fev1L: 2.4 });
  const cases = [
    { fvcL: 1.5, volumeL: 0.1, isFlagged: false },
    { fvcL: 1.5, volumeL: 0.101, isFlagged: true },
    { fvcL: 3.3, volumeL: 0.165, isFlagged: false },
    { fvcL: 3.3, volumeL: 0.166, isFlagged: true },
  ];

  it.each(cases)(
    'BEV $volumeL L with FVC $fvcL L is flagged: $isFlagged',
    ({ fvcL, volumeL, isFlagged }) => {
      const measurement = { ...trial, fvcL, bevL: volumeL, fivcL: null };

      const { errorCodes } = assessForcedTrial(trial.flowSamples, measurement, ADULT_AGE_YEARS);

      expect(errorCodes.includes('BEV')).toBe(isFlagged);
    },
  );

  it.each(cases)(
    'FIVC $volumeL L above FVC $fvcL L is flagged: $isFlagged',
    ({ fvcL, volumeL, isFlagged }) => {
      const measurement = { ...trial, fvcL, fivcL: fvcL + volumeL };

      const { errorCodes } = assessForcedTrial(trial.flowSamples, measurement, ADULT_AGE_YEARS);

      expect(errorCodes.includes('INCOMPLETE_INSPIRATION')).toBe(isFlagged);
    },
  );
});

describe('NO_PLATEAU', () => {
  it.each([
    ['24 mL in 1 s', false, generateSteps([0.024, 1])],
    ['25 mL in 1 s', true, generateSteps([0.025, 1])],
    ['zero flow for 1 s', false, generatePause(1)],
    ['a negative zero offset', false, generateSteps([-0.01, 1], [-2, 1])],
    ['no further samples', true, []],
    ['a pause after the inspiration', true, generateSteps([-2, 1], [0, 2])],
    ['a gentle start to the inspiration', true, generateSteps([0.03, 1], [-0.03, 0.5], [-2, 1])],
    ['a swing with no net volume', true, generateSteps([0.1, 0.5], [-0.1, 0.5], [0.1, 0.6])],
  ])('a blow followed by %s is flagged: %s', (_, isFlagged, ending) => {
    expect(assessFlow([...TAPERED_BLOW, ...ending]).errorCodes.includes('NO_PLATEAU')).toBe(
      isFlagged,
    );
  });

  it.each([
    [14.99, ['NO_PLATEAU']],
    [15, []],
  ])('FET %s s without a plateau gives %j', (fetS, expected) => {
    expect(assessFlow(generateProlongedBlow(fetS)).errorCodes).toEqual(expected);
  });
});

describe('EARLY_TERMINATION', () => {
  it.each([
    { firstL: 0.05, secondL: 0.05, isFlagged: false },
    { firstL: 0.051, secondL: 0.051, isFlagged: true },
    { firstL: 0.3, secondL: 0.15, isFlagged: false },
    { firstL: 0.299, secondL: 0.15, isFlagged: true },
  ])(
    'last windows of $firstL L and $secondL L are flagged: $isFlagged',
    ({ firstL, secondL, isFlagged }) => {
      // The last sample holds 30 mL, so the plateau begins exactly after the second window.
      const secondWindow = generateSteps([(secondL - 0.03) / 0.49, 0.49], [3, 0.01]);
      const flowSamples = [
        ...generateSteps([4, 0.8], [2 * firstL, 0.5]),
        ...secondWindow,
        ...generatePause(2),
      ];

      expect(assessFlow(flowSamples).errorCodes.includes('EARLY_TERMINATION')).toBe(isFlagged);
    },
  );

  it.each([
    { ageYears: 7.2, fvcL: 1.4 },
    { ageYears: 68, fvcL: 1.3 },
  ])('accepts $fvcL L that tapers within 1 s at age $ageYears', ({ ageYears, fvcL }) => {
    const flowSamples = generateSegment(3, (fraction) => 5 * fvcL * Math.exp(-15 * fraction));

    expect(assessFlow(flowSamples, ageYears).errorCodes).toEqual([]);
  });

  it('allows an abrupt stop after 15 s', () => {
    expect(assessFlow([...generateProlongedBlow(15.5), ...generatePause(2)]).errorCodes).toEqual(
      [],
    );
  });

  it('makes FEV1 unusable when an inspiration interrupts the first second', () => {
    const flowSamples = [...TAPERED_BLOW.slice(0, 60), ...generateHalfBreath(-2, 1)];

    expect(assessFlow(flowSamples).fev1Status).toBe('unusable');
  });
});

describe('COUGH', () => {
  it('ignores a dip before time zero', () => {
    const blow = generateSegment(3, (fraction) => 5 * Math.exp(-5 * fraction));

    const { errorCodes } = assessFlow([
      ...generateSteps([0.7, 0.08], [0.25, 0.06]),
      ...blow,
      ...generatePause(2),
    ]);

    expect(errorCodes).toEqual([]);
  });

  it.each([
    { pefLps: 4, dipLps: 1, regainLps: 0.5, isFlagged: true },
    { pefLps: 4, dipLps: 1.001, regainLps: 0.5, isFlagged: false },
    { pefLps: 4, dipLps: 1, regainLps: 0.499, isFlagged: false },
    { pefLps: 8, dipLps: 1, regainLps: 0.8, isFlagged: true },
    { pefLps: 8, dipLps: 1, regainLps: 0.799, isFlagged: false },
  ])(
    'a dip from 2 to $dipLps L/s that regains $regainLps at PEF $pefLps is flagged: $isFlagged',
    ({ pefLps, dipLps, regainLps, isFlagged }) => {
      const flowSamples = generateSteps(
        [pefLps, 0.1],
        [2, 0.4],
        [dipLps, 0.1],
        [dipLps + regainLps, 1],
      );

      expect(assessFlow(flowSamples).errorCodes.includes('COUGH')).toBe(isFlagged);
    },
  );

  it.each([
    [0.95, true],
    [1.05, false],
  ])('a dip at %s s is flagged: %s', (timeS, isFlagged) => {
    const flowSamples = generateSteps([3, timeS], [0.5, 0.1], [2, 0.3]);

    expect(assessFlow(flowSamples).errorCodes.includes('COUGH')).toBe(isFlagged);
  });

  it.each([
    [0.15, true],
    [0.25, false],
  ])('a recovery of 0.5 L/s over %s s is flagged: %s', (durationS, isFlagged) => {
    const recovery = generateSegment(durationS, (fraction) => 1 + 0.5 * fraction);
    const flowSamples = [
      ...generateSteps([3, 0.3], [1, 0.05]),
      ...recovery,
      ...generateSteps([1.5, 1]),
    ];

    expect(assessFlow(flowSamples).errorCodes.includes('COUGH')).toBe(isFlagged);
  });
});

describe('GLOTTIC_CLOSURE', () => {
  it.each([
    { pefLps: 2, flowLps: 0.3, holdS: 0.3, isFlagged: true },
    { pefLps: 2, flowLps: 0.299, holdS: 0.3, isFlagged: false },
    { pefLps: 2, flowLps: 0.3, holdS: 0.29, isFlagged: false },
    { pefLps: 8, flowLps: 0.8, holdS: 0.3, isFlagged: true },
    { pefLps: 8, flowLps: 0.799, holdS: 0.3, isFlagged: false },
  ])(
    'a $holdS s stop from $flowLps L/s at PEF $pefLps is flagged: $isFlagged',
    ({ pefLps, flowLps, holdS, isFlagged }) => {
      const flowSamples = generateSteps([pefLps, 0.2], [flowLps, 1.2], [0, holdS], [0.2, 1]);

      expect(assessFlow(flowSamples).errorCodes.includes('GLOTTIC_CLOSURE')).toBe(isFlagged);
    },
  );

  it.each([
    [0.08, true],
    [0.12, false],
  ])('a fall from 0.3 L/s over %s s is flagged: %s', (durationS, isFlagged) => {
    const fall = generateSegment(durationS, (fraction) => 0.3 * (1 - fraction));
    const flowSamples = [...generateSteps([2, 0.2], [0.3, 1.2]), ...fall, ...generatePause(1)];

    expect(assessFlow(flowSamples).errorCodes.includes('GLOTTIC_CLOSURE')).toBe(isFlagged);
  });
});

describe('LEAK', () => {
  it.each([
    { flowLps: -0.1, durationS: 1, isFlagged: false },
    { flowLps: -0.101, durationS: 1, isFlagged: true },
    { flowLps: -0.2, durationS: 0.95, isFlagged: false },
    { flowLps: -0.299, durationS: 1, isFlagged: true },
    { flowLps: -0.3, durationS: 1, isFlagged: false },
  ])(
    '$flowLps L/s for $durationS s after a plateau is flagged: $isFlagged',
    ({ flowLps, durationS, isFlagged }) => {
      const flowSamples = [...TAPERED_BLOW, ...generateSteps([0, 1], [flowLps, durationS], [0, 1])];

      expect(assessFlow(flowSamples).errorCodes.includes('LEAK')).toBe(isFlagged);
    },
  );
});

describe('ZERO_FLOW', () => {
  it.each([
    ['a constant 10 mL/s', true, generateSteps([0.01, 7])],
    ['a constant 9 mL/s', false, generateSteps([0.009, 7])],
    ['a constant flow and an inspiration', true, generateSteps([0.03, 8], [-2, 2])],
    ['a constant 0.5 L/s, as in a fixed upper airway obstruction', false, generateSteps([0.5, 7])],
    [
      'a decay with a time constant of 15 s',
      false,
      generateSegment(30, (fraction) => 0.1 * Math.exp(-2 * fraction)),
    ],
  ])('a blow followed by %s is flagged: %s', (_, isFlagged, ending) => {
    expect(assessFlow([...TAPERED_BLOW, ...ending]).errorCodes.includes('ZERO_FLOW')).toBe(
      isFlagged,
    );
  });
});
