import { analyzeSlowTrial } from '@/src/clinical/slow/analyze-slow-trial';
import { createSlowCoach } from '@/src/clinical/slow/slow-coach';
import {
  generatePause,
  generatePhases,
  generateTidalBreaths,
  prependBaseline,
} from '@/test/fakes/signals/flow-segments';
import { listPrompts, replayThroughCoach } from '@/test/fakes/signals/replay-through-coach';
import { generateSlowFlow } from '@/test/fakes/signals/slow-flow';

const VOLUMES = { vcL: 4, icL: 2.5, vtL: 0.5 };
const EXPECTED_TRIAL = {
  vcL: expect.closeTo(4, 2),
  icL: expect.closeTo(2.5, 2),
  vtL: expect.closeTo(0.5, 2),
  hasPassedRestingLevel: true,
};
const TIDAL_BREATHS = generateTidalBreaths(4, 0.5);

function runCoach(flowSamples: number[]) {
  const coach = createSlowCoach();
  const prompts = listPrompts(replayThroughCoach(coach, prependBaseline(flowSamples)));
  return { prompts, trial: analyzeSlowTrial(coach.getFlowSamples()) };
}

describe('in then out', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'prompts each step once with irregular breathing of seed %d',
    (seed) => {
      const { prompts } = runCoach(
        generateSlowFlow({ ...VOLUMES, isIrregular: true, noiseLps: 0.02, seed }),
      );

      expect(prompts).toEqual([
        'holdStill',
        'breathe',
        'inhaleFully',
        'exhaleSlowly',
        'breatheAgain',
        'done',
      ]);
    },
  );

  it.each([
    ['a sigh', generatePhases(-1.5, 1.6)],
    ['a sigh with a pause after it', [...generatePhases(-1.5, 1.55), ...generatePause(1.5)]],
    [
      'a sigh that overshoots, with a pause after it',
      [...generatePhases(-1.5, 1.65), ...generatePause(1.5)],
    ],
    ['a sigh that overshoots by half of VT', generatePhases(-1.2, 1.45)],
    [
      'a sigh with a breath hold',
      [...generatePhases(-1.5), ...generatePause(0.6), ...generatePhases(1.5)],
    ],
  ])('captures the manoeuvre after %s', (_, sigh) => {
    const { trial } = runCoach([...TIDAL_BREATHS, ...sigh, ...generateSlowFlow(VOLUMES)]);

    expect(trial).toMatchObject(EXPECTED_TRIAL);
  });

  it('captures the manoeuvre after irregular first breaths', () => {
    const { trial } = runCoach([
      ...generatePhases(-0.3, 0.3, -0.6, 0.9),
      ...generateSlowFlow(VOLUMES),
    ]);

    expect(trial).toMatchObject(EXPECTED_TRIAL);
  });

  it('finishes with an unacceptable trial when flow stops half-way', () => {
    const { prompts, trial } = runCoach([
      ...TIDAL_BREATHS,
      ...generatePhases(-2.5, 1.8),
      ...generatePause(5),
    ]);

    expect(prompts.at(-1)).toBe('done');
    expect(trial?.hasPassedRestingLevel).toBe(false);
  });
});

describe('out then in', () => {
  const flowSamples = [
    ...TIDAL_BREATHS,
    ...generatePhases(-0.5, 2),
    ...generatePause(1.2),
    ...generatePhases(-4),
    ...generatePause(0.6),
  ];

  it.each([
    ['breathing resumes', generatePhases(2.5, -0.5)],
    ['flow stops', generatePause(5)],
  ])('prompts each step once when %s', (_, ending) => {
    expect(runCoach([...flowSamples, ...ending]).prompts.slice(3)).toEqual([
      'exhaleSlowly',
      'inhaleAgain',
      'breatheAgain',
      'done',
    ]);
  });

  it('finishes after a single tidal breath', () => {
    const lastBreathIndex = (3 / 4) * TIDAL_BREATHS.length;

    const { prompts } = runCoach([...flowSamples.slice(lastBreathIndex), ...generatePause(5)]);

    expect(prompts.at(-1)).toBe('done');
  });

  it('measures the same volumes', () => {
    expect(runCoach(flowSamples).trial).toMatchObject(EXPECTED_TRIAL);
  });
});

it.each([
  [9, 'breathe'],
  [10, 'inhaleFully'],
])('after %s breaths with a drifting baseline prompts %s', (breathCount, expected) => {
  const flowSamples = generatePhases(...Array(breathCount).fill([-0.6, 0.5]).flat(), -0.3);

  expect(runCoach(flowSamples).prompts.at(-1)).toBe(expected);
});
