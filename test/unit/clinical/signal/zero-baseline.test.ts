import { createZeroCorrector, findBaselineFault } from '@/src/clinical/signal/zero-baseline';
import {
  addSensorError,
  generateConstantFlow,
  generateHalfBreath,
  generatePause,
  generateSegment,
} from '@/test/fakes/signals/flow-segments';

describe('findBaselineFault', () => {
  it.each([
    [0.1, null],
    [-0.1, null],
    [0.101, 'baseline_offset'],
    [-0.101, 'baseline_offset'],
  ])('for a steady %s L/s returns %s', (flowLps, expected) => {
    expect(findBaselineFault(generateConstantFlow(flowLps, 1))).toBe(expected);
  });

  it('accepts sensor noise of 15 mL/s', () => {
    const flowSamples = addSensorError(generatePause(1), {
      offsetLps: 0.05,
      noiseSdLps: 0.015,
      seed: 1,
    });

    expect(findBaselineFault(flowSamples)).toBeNull();
  });

  it.each([
    ['a breath', generateHalfBreath(0.3, 1)],
    [
      'a movement with a mean of zero',
      generateSegment(1, (fraction) => 0.08 * Math.sin(4 * Math.PI * fraction)),
    ],
  ])('returns baseline_unsteady for %s', (_, flowSamples) => {
    expect(findBaselineFault(flowSamples)).toBe('baseline_unsteady');
  });
});

describe('createZeroCorrector', () => {
  it('subtracts the offset from the baseline and from later samples', () => {
    const correctSamples = createZeroCorrector();

    const flowSamples = [
      generateConstantFlow(0.03, 0.6),
      generateConstantFlow(0.03, 0.4),
      [2.03],
    ].flatMap(correctSamples);

    expect(flowSamples).toEqual([...generatePause(1), 2]);
  });

  it('subtracts nothing after a baseline with a fault', () => {
    const correctSamples = createZeroCorrector();
    correctSamples(generateHalfBreath(0.08, 1));

    expect(correctSamples([2])).toEqual([2]);
  });
});
