import * as fc from 'fast-check';

import { analyzeForcedTrial } from '@/src/clinical/forced/analyze-forced-trial';
import { createForcedCoach } from '@/src/clinical/forced/forced-coach';
import { measureForcedTrial } from '@/src/clinical/forced/measure-forced-trial';
import { analyzePeakFlowTrial } from '@/src/clinical/peak-flow/analyze-peak-flow-trial';
import { createPeakFlowCoach } from '@/src/clinical/peak-flow/peak-flow-coach';
import type { CoachState } from '@/src/clinical/signal/coach';
import { analyzeSlowTrial } from '@/src/clinical/slow/analyze-slow-trial';
import { createSlowCoach } from '@/src/clinical/slow/slow-coach';
import { trialSchema } from '@/src/records/trial';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import {
  generateConstantFlow,
  generateHalfBreath,
  generatePause,
} from '@/test/fakes/signals/flow-segments';
import { replayThroughCoach } from '@/test/fakes/signals/replay-through-coach';

const RUN_PARAMETERS = { seed: 20190801, numRuns: 200 };

const flowArbitrary = fc.oneof(
  fc.integer({ min: -32767, max: 32767 }).map((flowMlps) => flowMlps / 1000),
  fc.double({ min: -32, max: 32, noNaN: true }),
);
const durationArbitrary = fc.integer({ min: 30, max: 300 }).map((sampleCount) => sampleCount / 100);
const volumeArbitrary = fc.integer({ min: -5000, max: 5000 }).map((volumeMl) => volumeMl / 1000);
const segmentArbitrary = fc.oneof(
  fc.array(flowArbitrary, { maxLength: 50, size: 'max' }),
  fc.array(flowArbitrary, { maxLength: 3 }),
  durationArbitrary.map(generatePause),
  fc.tuple(flowArbitrary, durationArbitrary).map((values) => generateConstantFlow(...values)),
  fc.tuple(volumeArbitrary, durationArbitrary).map((values) => generateHalfBreath(...values)),
);
const signalArbitrary = fc
  .array(segmentArbitrary, { maxLength: 12 })
  .map((segments) => segments.flat());

function isStateValid({ expiration }: CoachState): boolean {
  if (!expiration) return true;
  const { exhaledVolumeL, firstIndex, lastIndex, plateauProgress } = expiration;
  return (
    exhaledVolumeL >= 0 && lastIndex >= firstIndex && plateauProgress >= 0 && plateauProgress <= 1
  );
}

describe('any signal that a device can send', () => {
  it.each([
    ['forced', analyzeForcedTrial],
    ['slow', analyzeSlowTrial],
    ['peak flow', analyzePeakFlowTrial],
  ])('returns no %s trial or one that passes the record schema', (_, analyzeTrial) => {
    fc.assert(
      fc.property(signalArbitrary, fc.integer({ min: 3, max: 95 }), (flowSamples, ageYears) => {
        const analysis = analyzeTrial(flowSamples, ageYears);

        expect(trialSchema.safeParse({ ...buildForcedTrial(), ...analysis }).error).toBeUndefined();
      }),
      RUN_PARAMETERS,
    );
  });

  it('never gives an FEV1 above FVC', () => {
    fc.assert(
      fc.property(signalArbitrary, (flowSamples) => {
        const measurement = measureForcedTrial(flowSamples);
        fc.pre(measurement !== null);

        expect(measurement.fev1L).toBeLessThanOrEqual(measurement.fvcL + 1e-9);
      }),
      RUN_PARAMETERS,
    );
  });

  it.each([
    ['forced', createForcedCoach],
    ['slow', createSlowCoach],
    ['peak flow', createPeakFlowCoach],
  ])('keeps every state of the %s coach in range', (_, createCoach) => {
    fc.assert(
      fc.property(signalArbitrary, (flowSamples) => {
        const states = replayThroughCoach(createCoach({ expectedFvcL: 4 }), flowSamples);

        expect(states.filter((state) => !isStateValid(state))).toEqual([]);
      }),
      RUN_PARAMETERS,
    );
  });
});
