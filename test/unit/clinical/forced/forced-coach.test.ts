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
} from '@/test/fakes/signals/flow-segments';
import { generateForcedFlow } from '@/test/fakes/signals/forced-flow';
import { listPrompts, replayThroughCoach } from '@/test/fakes/signals/replay-through-coach';

const ADULT_FLOW = generateForcedFlow({ fvcL: 4.5, fev1L: 3.6, noiseLps: 0.02 });
/** 4 L at a PEF of 8 L/s, without either inspiration. */
const EXPIRATION = generateSegment(4, (fraction) => 8 * Math.exp(-8 * fraction));
/** In obstruction, a relaxed expiration peaks at once and decays, like a small blow. */
const OBSTRUCTED_TIDAL_BREATH = [
  ...generateHalfBreath(-0.6, 1),
  ...generateSegment(3.5, (fraction) => Math.exp(-5.8 * fraction)),
];

function runCoach(flowSamples: number[]) {
  const coach = createForcedCoach();
  const states = replayThroughCoach(coach, flowSamples);
  const trial = analyzeForcedTrial(coach.getFlowSamples(), ADULT_AGE_YEARS);
  return {
    states,
    finalState: coach.getState(),
    trial,
    sampleCount: coach.getFlowSamples().length,
  };
}

describe('createForcedCoach', () => {
  it.each([0, 3])('prompts each step once after %s tidal breaths', (tidalBreathCount) => {
    const { states } = runCoach(generateForcedFlow({ fvcL: 3, fev1L: 2.2, tidalBreathCount }));

    expect(listPrompts(states)).toEqual([
      'breathe',
      'inhaleFully',
      'blastOut',
      'keepGoing',
      'inhaleAgain',
      'done',
    ]);
  });

  it.each([
    [0, 0.79, 'inhaleFully'],
    [0, 0.81, 'blastOut'],
    [0.4, 0.59, 'inhaleFully'],
    [0.4, 0.61, 'blastOut'],
    [1.6, 1.99, 'inhaleFully'],
    [1.6, 2.01, 'blastOut'],
  ])('after %s L out and %s L in prompts %s', (exhaledL, inhaledL, expected) => {
    const flowSamples = [
      ...generateHalfBreath(exhaledL, 2),
      ...generateHalfBreath(-inhaledL, 1),
      ...generatePause(0.2),
    ];

    expect(runCoach(flowSamples).finalState.prompt).toBe(expected);
  });

  it('asks for the blast when a small inspiration is held', () => {
    const flowSamples = [...generateHalfBreath(-0.4, 1), ...generatePause(0.64)];

    expect(runCoach(flowSamples).finalState.prompt).toBe('blastOut');
  });

  it('starts the blow at the same sample as the analysis', () => {
    const { finalState, trial } = runCoach([...OBSTRUCTED_TIDAL_BREATH, ...ADULT_FLOW]);

    expect(finalState.blowStartIndex).toBe(trial?.expirationStartIndex);
  });

  it('reports the volume and duration of the blow so far', () => {
    expect(runCoach(EXPIRATION.slice(0, 200)).finalState).toMatchObject({
      exhaledVolumeL: expect.closeTo(4 * (1 - Math.exp(-4)), 2),
      elapsedS: 2,
    });
  });

  it('never moves the plateau meter backwards', () => {
    const values = runCoach(ADULT_FLOW).states.map(({ plateauProgress }) => plateauProgress);

    expect(values).toEqual([...values].sort((left, right) => left - right));
  });

  it('leaves the meter under half full while 0.47 L came out in the last second', () => {
    const { finalState } = runCoach([...generateHalfBreath(-4, 1.6), ...EXPIRATION.slice(0, 200)]);

    expect(finalState.plateauProgress).toBeCloseTo(0.4, 1);
  });

  it('does not fill the meter without a plateau', () => {
    const { finalState } = runCoach(generateForcedFlow({ fvcL: 4, fev1L: 3, fault: 'NO_PLATEAU' }));

    expect(finalState.plateauProgress).toBeLessThan(1);
  });

  it.each([
    [14.9, 'keepGoing'],
    [15.1, 'inhaleAgain'],
  ])('after %s s without a plateau prompts %s', (durationS, expected) => {
    const flowSamples = [...EXPIRATION.slice(0, 200), ...generateConstantFlow(0.1, durationS - 2)];

    expect(runCoach(flowSamples).finalState.prompt).toBe(expected);
  });

  it.each([
    [2, false],
    [4.1, true],
  ])('after a blow and %s s of zero flow has finished: %s', (durationS, expected) => {
    expect(runCoach([...EXPIRATION, ...generatePause(durationS)]).finalState.isFinished).toBe(
      expected,
    );
  });

  it.each([0.015, -0.015])('finishes despite a zero offset of %s L/s', (offsetLps) => {
    const flowSamples = [...EXPIRATION, ...generateConstantFlow(offsetLps, 11)];

    expect(runCoach(flowSamples).finalState.isFinished).toBe(true);
  });

  it('captures a blow that resumes after a 3 s pause', () => {
    const flowSamples = [...EXPIRATION.slice(0, 50), ...generatePause(3), ...EXPIRATION.slice(50)];

    expect(runCoach(flowSamples).trial?.fvcL).toBeCloseTo(4, 2);
  });

  it.each([
    ['brisk deep breaths', generateTidalBreaths(4, 2, 1.4)],
    ['one brisk deep breath', generateTidalBreaths(1, 2.5, 1.4)],
    ['brisk deep breaths and a rest', [...generateTidalBreaths(3, 2, 1.4), ...generatePause(12)]],
    ['quiet breaths and a rest', [...generateTidalBreaths(3, 0.5), ...generatePause(12)]],
    ['panting', generateTidalBreaths(8, 0.4, 0.6)],
    ['obstructed tidal breaths', Array(4).fill(OBSTRUCTED_TIDAL_BREATH).flat()],
    ['a cough', generateHalfBreath(0.6, 0.2)],
    ['sensor drift', generateConstantFlow(0.015, 20)],
  ])('waits for the blow after %s', (_, earlierSamples) => {
    expect(runCoach([...earlierSamples, ...ADULT_FLOW]).trial?.fvcL).toBeCloseTo(4.5, 2);
  });

  it('waits through a 6 s hesitation', () => {
    const flowSamples = [...generateHalfBreath(-3, 1.5), ...generatePause(6), ...EXPIRATION];

    expect(runCoach(flowSamples).trial?.fvcL).toBeCloseTo(4, 2);
  });

  it('stops at the sample limit without a blow', () => {
    expect(runCoach(generateTidalBreaths(40, 0.5))).toMatchObject({
      sampleCount: MAX_FLOW_SAMPLE_COUNT,
      finalState: { isFinished: true, blowStartIndex: null },
    });
  });

  it('ignores samples after it has finished', () => {
    const coach = createForcedCoach();
    replayThroughCoach(coach, ADULT_FLOW);
    const sampleCount = coach.getFlowSamples().length;

    coach.pushSamples(EXPIRATION);

    expect(coach.getFlowSamples()).toHaveLength(sampleCount);
  });
});
