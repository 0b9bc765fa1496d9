import { analyzeSlowTrial } from '@/src/clinical/slow/analyze-slow-trial';
import { assessVcRepeatability, findSlowFault } from '@/src/clinical/slow/assess-slow-trials';
import { summarizeSlowTrials } from '@/src/clinical/slow/summarize-slow-trials';
import { findTidalBaseline } from '@/src/clinical/slow/tidal-baseline';
import { buildSlowTrial } from '@/test/builders/trial-builder';
import {
  generatePause,
  generatePhases,
  generateTidalBreaths,
} from '@/test/fakes/signals/flow-segments';
import { generateSlowFlow } from '@/test/fakes/signals/slow-flow';

const VOLUMES = { vcL: 4, icL: 2.8, vtL: 0.5 };
const EXPECTED_VOLUMES = {
  vcL: expect.closeTo(4, 2),
  icL: expect.closeTo(2.8, 2),
  vtL: expect.closeTo(0.5, 2),
};

describe('analyzeSlowTrial', () => {
  it('measures an expiratory manoeuvre', () => {
    expect(analyzeSlowTrial(generateSlowFlow({ ...VOLUMES, noiseLps: 0.02 }))).toMatchObject(
      EXPECTED_VOLUMES,
    );
  });

  it('excludes a sigh from VT', () => {
    const flowSamples = generatePhases(-0.5, 0.5, -0.5, 0.5, -1.5, 1.5, -0.5, 0.5, -2.8, 4);

    expect(analyzeSlowTrial(flowSamples)).toMatchObject(EXPECTED_VOLUMES);
  });

  it('measures an inspiratory manoeuvre', () => {
    const flowSamples = [...generateTidalBreaths(3, 0.5), ...generatePhases(-0.5, 1.7, -4, 2.8)];

    expect(analyzeSlowTrial(flowSamples)).toMatchObject(EXPECTED_VOLUMES);
  });

  it.each([
    [2, { ...EXPECTED_VOLUMES, icL: null, vtL: null }],
    [3, EXPECTED_VOLUMES],
  ])('needs three tidal breaths for IC and VT: %s breaths', (tidalBreathCount, expected) => {
    expect(analyzeSlowTrial(generateSlowFlow({ ...VOLUMES, tidalBreathCount }))).toMatchObject(
      expected,
    );
  });

  it.each([
    [0.749, false],
    [0.751, true],
  ])('a %s L breath after 0.5 L breaths is a manoeuvre: %s', (volumeL, expected) => {
    const flowSamples = [...generateTidalBreaths(3, 0.5), ...generatePhases(-0.6, volumeL)];

    expect(analyzeSlowTrial(flowSamples) !== null).toBe(expected);
  });

  it.each([
    ['zero flow', generatePause(5)],
    ['tidal breathing alone', generateTidalBreaths(10, 0.5)],
  ])('returns null for %s', (_, flowSamples) => {
    expect(analyzeSlowTrial(flowSamples)).toBeNull();
  });
});

describe('findTidalBaseline', () => {
  it.each([
    [0.075, true],
    [0.076, false],
  ])('0.5 L breaths that end %s L apart are stable: %s', (differenceL, isStable) => {
    const breaths = [0, differenceL, 0].map((endVolumeL) => ({ vtL: 0.5, endVolumeL }));

    expect(findTidalBaseline(breaths) !== null).toBe(isStable);
  });
});

describe('summarizeSlowTrials', () => {
  it('derives ERV and IRV from the largest VC and the mean IC and VT', () => {
    const trials = [
      buildSlowTrial({ vcL: 4, icL: 2.5, vtL: 0.25 }),
      buildSlowTrial({ vcL: 4.1, icL: 3, vtL: 0.75 }),
      buildSlowTrial({ vcL: 4.25, icL: null, vtL: null }),
    ];

    expect(summarizeSlowTrials(trials)).toMatchObject({
      vcL: 4.25,
      icL: 2.75,
      vtL: 0.5,
      ervL: 1.5,
      irvL: 2.25,
    });
  });

  it.each([
    ['ervL', { vcL: 3, icL: 3.1 }],
    ['irvL', { icL: 0.5, vtL: 0.6 }],
  ] as const)('omits a negative %s', (field, overrides) => {
    expect(summarizeSlowTrials([buildSlowTrial(overrides)])?.[field]).toBeNull();
  });

  it('excludes an unacceptable trial from the mean IC', () => {
    const trials = [buildSlowTrial({ vcL: 4, icL: 2.5 }), buildSlowTrial({ vcL: 1.7, icL: 1.44 })];

    expect(summarizeSlowTrials(trials)?.icL).toBe(2.5);
  });

  it('returns null without an accepted trial', () => {
    expect(summarizeSlowTrials([buildSlowTrial({ accepted: false })])).toBeNull();
  });
});

describe('findSlowFault', () => {
  it.each([
    [{ vcL: 3.2 }, null],
    [{ vcL: 3.199 }, 'smallVc'],
    [{ hasPassedRestingLevel: false }, 'incompleteExpiration'],
  ])('for %j beside a VC of 4 L returns %s', (overrides, expected) => {
    expect(findSlowFault(buildSlowTrial(overrides), [buildSlowTrial({ vcL: 4 })])).toBe(expected);
  });
});

describe('assessVcRepeatability', () => {
  it.each([
    [[4, 3.85], true],
    [[4, 3.849], false],
    [[1.2, 1.08], true],
    [[1.2, 1.079], false],
  ])('for VCs of %j L sets isRepeatable to %s', (vcsL, expected) => {
    const trials = vcsL.map((vcL) => buildSlowTrial({ vcL }));

    expect(assessVcRepeatability(trials)?.isRepeatable).toBe(expected);
  });
});
