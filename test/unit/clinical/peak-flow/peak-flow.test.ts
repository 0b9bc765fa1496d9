import { analyzePeakFlowTrial } from '@/src/clinical/peak-flow/analyze-peak-flow-trial';
import { createPeakFlowCoach } from '@/src/clinical/peak-flow/peak-flow-coach';
import { summarizePeakFlowTrials } from '@/src/clinical/peak-flow/summarize-peak-flow-trials';
import { buildPeakFlowTrial } from '@/test/builders/trial-builder';
import {
  generatePause,
  generateTidalBreaths,
  prependBaseline,
} from '@/test/fakes/signals/flow-segments';
import { generatePeakFlow } from '@/test/fakes/signals/peak-flow';
import { listPrompts, replayThroughCoach } from '@/test/fakes/signals/replay-through-coach';

function summarizeBlows(pefsLpm: number[]) {
  return summarizePeakFlowTrials(
    pefsLpm.map((pefLpm) => buildPeakFlowTrial({ pefLps: pefLpm / 60 })),
  );
}

describe('analyzePeakFlowTrial', () => {
  it('selects the largest sample as PEF', () => {
    expect(analyzePeakFlowTrial(generatePeakFlow({ pefLps: 8.25 }))?.pefLps).toBe(8.25);
  });

  it('returns null without an expiration', () => {
    expect(analyzePeakFlowTrial(generatePause(5))).toBeNull();
  });
});

describe('summarizePeakFlowTrials', () => {
  it('reports the highest PEF', () => {
    expect(summarizeBlows([450, 480, 460])?.pefLps).toBe(8);
  });

  it.each([
    [[480, 470, 440], { isVariable: false, areBestTwoRepeatable: true }],
    [[480, 440, 439.9], { isVariable: true, areBestTwoRepeatable: true }],
    [[480, 439.9, 430], { isVariable: true, areBestTwoRepeatable: false }],
    [[300, 480, 470, 460], { isVariable: false, missingBlowCount: 0 }],
    [[480], { areBestTwoRepeatable: false, missingBlowCount: 2 }],
  ])('blows of %j L/min give %j', (pefsLpm, expected) => {
    expect(summarizeBlows(pefsLpm)).toMatchObject(expected);
  });

  it('returns null without an accepted blow', () => {
    expect(summarizePeakFlowTrials([buildPeakFlowTrial({ accepted: null })])).toBeNull();
  });
});

describe('createPeakFlowCoach', () => {
  it('finishes after the blow without a last inspiration', () => {
    const states = replayThroughCoach(
      createPeakFlowCoach({ expectedFvcL: 4 }),
      prependBaseline(generatePeakFlow({ pefLps: 8 })),
    );

    expect(listPrompts(states)).toEqual(['holdStill', 'inhaleFully', 'blastOut', 'done']);
  });

  it('captures a weak blow after tidal breaths', () => {
    const coach = createPeakFlowCoach({ expectedFvcL: 2 });

    replayThroughCoach(coach, [
      ...prependBaseline(generateTidalBreaths(3, 0.2)),
      ...generatePeakFlow({ pefLps: 1 }),
    ]);

    expect(coach.getState().isFinished).toBe(true);
    expect(analyzePeakFlowTrial(coach.getFlowSamples())?.pefLps).toBe(1);
  });
});
