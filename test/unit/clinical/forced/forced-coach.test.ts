import { analyzeForcedTrial } from '@/src/clinical/forced/analyze-forced-trial';
import { createForcedCoach } from '@/src/clinical/forced/forced-coach';
import { MAX_FLOW_SAMPLE_COUNT } from '@/src/records/trial-fields';
import { ADULT_AGE_YEARS } from '@/test/builders/trial-builder';
import {
  generateConstantFlow,
  generateHalfBreath,
  generatePause,
  generateSegment,
  generateTidalBreaths,
  prependBaseline,
} from '@/test/fakes/signals/flow-segments';
import { generateForcedFlow } from '@/test/fakes/signals/forced-flow';
import { listPrompts, replayThroughCoach } from '@/test/fakes/signals/replay-through-coach';

const ALL_PROMPTS = [
  'holdStill',
  'breathe',
  'inhaleFully',
  'blastOut',
  'keepGoing',
  'inhaleAgain',
  'done',
];
const ADULT_FLOW = generateForcedFlow({ fvcL: 4.5, fev1L: 3.6, noiseLps: 0.02 });
const TIDAL_BREATHS = generateTidalBreaths(3, 0.5);
/** 4 L at a PEF of 8 L/s, without either inspiration. */
const EXPIRATION = generateSegment(4, (fraction) => 8 * Math.exp(-8 * fraction));
/** In obstruction, a relaxed expiration peaks at once and decays, like a small blow. */
const OBSTRUCTED_TIDAL_BREATH = [
  ...generateHalfBreath(-0.6, 1),
  ...generateSegment(3.5, (fraction) => Math.exp(-5.8 * fraction)),
];
const DEEP_SIGH = [...TIDAL_BREATHS, ...generateTidalBreaths(1, 2.2, 5)];

function runCoach(flowSamples: number[], expectedFvcL = 4) {
  const coach = createForcedCoach({ expectedFvcL });
  const states = replayThroughCoach(coach, prependBaseline(flowSamples));
  const trial = analyzeForcedTrial(coach.getFlowSamples(), ADULT_AGE_YEARS);
  return { coach, states, finalState: coach.getState(), trial };
}

describe('prompts before the blow', () => {
  it.each([0, 3])('occur once each after %s tidal breaths', (tidalBreathCount) => {
    const { states } = runCoach(generateForcedFlow({ fvcL: 4, fev1L: 3, tidalBreathCount }));

    expect(listPrompts(states)).toEqual(ALL_PROMPTS);
  });

  it.each([0.2, 1.2])('occur once each with a wobble of %s L/s at full inflation', (flowLps) => {
    const wobble = generateSegment(1, (fraction) => flowLps * Math.sin(6 * Math.PI * fraction));

    const { states } = runCoach([
      ...generateHalfBreath(-3, 1.5),
      ...wobble,
      ...EXPIRATION,
      ...generatePause(5),
    ]);

    expect(listPrompts(states)).toEqual(ALL_PROMPTS);
    expect(states.at(-1)?.expiration?.exhaledVolumeL).toBeCloseTo(4, 1);
  });

  it.each([
    { vtL: 0.5, inhaledL: 1.65, holdS: 0.1, expected: 'blastOut' },
    { vtL: 0.5, inhaledL: 1.55, holdS: 0.1, expected: 'inhaleFully' },
    { vtL: 1.2, inhaledL: 1.65, holdS: 0.1, expected: 'inhaleFully' },
    { vtL: 0.5, inhaledL: 0.85, holdS: 0.5, expected: 'blastOut' },
    { vtL: 0.5, inhaledL: 0.7, holdS: 1, expected: 'inhaleFully' },
    { vtL: 0.5, inhaledL: 0.7, holdS: 1.6, expected: 'blastOut' },
    { vtL: 0.5, inhaledL: 0.55, holdS: 5, expected: 'inhaleFully' },
  ])(
    'end on $expected for $inhaledL L held for $holdS s after breaths of $vtL L',
    ({ vtL, inhaledL, holdS, expected }) => {
      const flowSamples = [
        ...generateTidalBreaths(3, vtL),
        ...generateHalfBreath(-inhaledL, 1),
        ...generatePause(holdS),
      ];

      expect(runCoach(flowSamples).finalState.prompt).toBe(expected);
    },
  );

  it('restart when blastOut is followed by a relaxed expiration', () => {
    const { states } = runCoach([...DEEP_SIGH, ...ADULT_FLOW]);

    expect(listPrompts(states)).toEqual([...ALL_PROMPTS.slice(0, 4), ...ALL_PROMPTS.slice(1)]);
  });
});

describe('recognition of the blow', () => {
  const nonBlows: [string, number[]][] = [
    ['one breath and a pause', [...generateTidalBreaths(1, 0.5), ...generatePause(5)]],
    ['quiet breaths and a pause', [...TIDAL_BREATHS, ...generatePause(12)]],
    ['deep tidal breaths', generateTidalBreaths(4, 1.5, 2.5)],
    ['panting', generateTidalBreaths(8, 0.4, 0.6)],
    ['obstructed tidal breaths', Array(4).fill(OBSTRUCTED_TIDAL_BREATH).flat()],
    ['a deep sigh and a pause', [...DEEP_SIGH, ...generatePause(5)]],
    ['a throat clearing', [...generateHalfBreath(0.6, 0.2), ...generatePause(5)]],
    [
      'a throat clearing that extends a tidal expiration',
      [...TIDAL_BREATHS, ...generateHalfBreath(0.6, 0.2), ...generatePause(5)],
    ],
    [
      'a relaxed full expiration',
      [
        ...TIDAL_BREATHS,
        ...generateHalfBreath(-0.5, 1),
        ...generateSegment(5, (fraction) => 1.5 * Math.exp(-4 * fraction)),
        ...generatePause(1),
      ],
    ],
    ['sensor drift', generateConstantFlow(0.015, 20)],
  ];

  it.each(nonBlows)('finds no blow in %s', (_, flowSamples) => {
    expect(runCoach(flowSamples).finalState).toMatchObject({
      hasManoeuvre: false,
      isFinished: false,
    });
  });

  it.each(nonBlows)('captures the blow after %s', (_, earlierSamples) => {
    expect(runCoach([...earlierSamples, ...ADULT_FLOW]).trial?.fvcL).toBeCloseTo(4.5, 2);
  });

  it('prompts keepGoing within 0.5 s of a flat-topped blow', () => {
    const rise = generateSegment(0.5, (fraction) => 2.2 * Math.min(1, 1.5 * fraction));

    expect(runCoach([...generateHalfBreath(-2.1, 1.4), ...rise], 3).finalState.prompt).toBe(
      'keepGoing',
    );
  });

  it('excludes a tidal expiration from a blow that was inhaled away from the mouthpiece', () => {
    const { trial } = runCoach([
      ...TIDAL_BREATHS,
      ...generatePause(3),
      ...EXPIRATION,
      ...generatePause(5),
    ]);

    expect(trial).toMatchObject({ fvcL: expect.closeTo(4, 2), errorCodes: [] });
  });

  it('starts the blow at the same sample as the analysis', () => {
    const { finalState, trial } = runCoach([...OBSTRUCTED_TIDAL_BREATH, ...ADULT_FLOW]);

    expect(finalState.expiration?.firstIndex).toBe(trial?.expirationStartIndex);
  });

  it('captures a blow after a 6 s hesitation', () => {
    const flowSamples = [...generateHalfBreath(-3, 1.5), ...generatePause(6), ...EXPIRATION];

    expect(runCoach(flowSamples).trial?.fvcL).toBeCloseTo(4, 2);
  });
});

describe('progress of the blow', () => {
  it('reports the volume exhaled so far', () => {
    const { expiration } = runCoach(EXPIRATION.slice(0, 200)).finalState;

    expect(expiration?.exhaledVolumeL).toBeCloseTo(4 * (1 - Math.exp(-4)), 2);
  });

  it('never decreases plateauProgress', () => {
    const values = runCoach(ADULT_FLOW).states.map(
      ({ expiration }) => expiration?.plateauProgress ?? 0,
    );

    expect(values).toEqual([...values].sort((left, right) => left - right));
  });

  it.each([
    [undefined, true],
    ['NO_PLATEAU', false],
    ['EARLY_TERMINATION', false],
  ] as const)('with fault %s sets isComplete to %s', (fault, expected) => {
    const { finalState } = runCoach(generateForcedFlow({ fvcL: 4, fev1L: 3, fault }));

    expect(finalState.expiration?.isComplete).toBe(expected);
  });

  it.each([
    [14.9, 'keepGoing'],
    [15.1, 'inhaleAgain'],
  ])('after %s s without a plateau prompts %s', (durationS, expected) => {
    const tail = generateSegment(durationS - 2, (fraction) => 0.15 * Math.exp(-fraction));

    expect(runCoach([...EXPIRATION.slice(0, 200), ...tail]).finalState.prompt).toBe(expected);
  });
});

describe('end of the trial', () => {
  it.each([
    [2, false],
    [4.1, true],
  ])('after a blow and %s s of zero flow sets isFinished to %s', (durationS, expected) => {
    expect(runCoach([...EXPIRATION, ...generatePause(durationS)]).finalState.isFinished).toBe(
      expected,
    );
  });

  it.each([0.015, 0.03, 0.15, -0.015, -0.03, -0.15])(
    'finishes with ZERO_FLOW when a constant %s L/s follows the blow',
    (offsetLps) => {
      expect(runCoach([...EXPIRATION, ...generateConstantFlow(offsetLps, 7)])).toMatchObject({
        finalState: { isFinished: true },
        trial: {
          errorCodes: expect.arrayContaining(['ZERO_FLOW']),
          fev1Status: 'unusable',
          fvcStatus: 'unusable',
        },
      });
    },
  );

  it('captures a blow that resumes after a 3 s pause', () => {
    const flowSamples = [...EXPIRATION.slice(0, 50), ...generatePause(3), ...EXPIRATION.slice(50)];

    expect(runCoach(flowSamples).trial?.fvcL).toBeCloseTo(4, 2);
  });

  it('finishes at MAX_FLOW_SAMPLE_COUNT without a blow', () => {
    const { coach, finalState } = runCoach(generateTidalBreaths(40, 0.5));

    expect(finalState).toMatchObject({ isFinished: true, hasManoeuvre: false });
    expect(coach.getFlowSamples()).toHaveLength(MAX_FLOW_SAMPLE_COUNT);
  });

  it('ignores later samples', () => {
    const { coach } = runCoach(ADULT_FLOW);
    const sampleCount = coach.getFlowSamples().length;

    coach.pushSamples(EXPIRATION);

    expect(coach.getFlowSamples()).toHaveLength(sampleCount);
  });
});
