import { createForcedCoach } from '@/src/clinical/forced/forced-coach';
import { measureForcedTrial } from '@/src/clinical/forced/measure-forced-trial';
import { getTrialWarnings } from '@/src/clinical/forced/trial-warnings';
import { ERROR_CODES, WARNING_CODES } from '@/src/records/forced-trial';
import { buildMeasuredTrial } from '@/test/builders/trial-builder';
import { generatePause, prependBaseline } from '@/test/fakes/signals/flow-segments';
import { replayThroughCoach } from '@/test/fakes/signals/replay-through-coach';

const DETECTABLE_CODES = ERROR_CODES.filter((code) => code !== 'OBSTRUCTED_MOUTHPIECE');

describe.each([
  { name: 'normal lungs', fvcL: 3.45, fev1L: 2.8 },
  { name: 'obstruction', fvcL: 3.5, fev1L: 2 },
  { name: 'severe obstruction', fvcL: 2.5, fev1L: 0.8 },
  { name: 'restriction', fvcL: 2.2, fev1L: 1.95 },
  { name: 'a young child', fvcL: 1.1, fev1L: 1.02, ageYears: 5 },
])('a noisy generated blow for $name', (lungs) => {
  const flowOptions = { ...lungs, noiseLps: 0.02, tidalBreathCount: 2 };
  const faultlessTrial = buildMeasuredTrial(flowOptions);

  it.each(['fvcL', 'fev1L'] as const)('has a measured %s equal to the generated one', (field) => {
    expect(faultlessTrial[field]).toBeCloseTo(lungs[field], 2);
  });

  it('has no error code or warning without a fault', () => {
    expect([...faultlessTrial.errorCodes, ...getTrialWarnings(faultlessTrial, [])]).toEqual([]);
  });

  it.each(DETECTABLE_CODES)('gets the error code %s for that fault', (fault) => {
    expect(buildMeasuredTrial({ ...flowOptions, fault }).errorCodes).toContain(fault);
  });

  it.each(WARNING_CODES)('gets the warning %s for that fault', (fault) => {
    const trial = buildMeasuredTrial({ ...flowOptions, fault });

    expect(getTrialWarnings(trial, [faultlessTrial])).toEqual([fault]);
  });
});

describe.each([
  { name: 'an adult', fvcL: 4.5, fev1L: 3.6, tidalBreathCount: 2 },
  { name: 'a PEF of 1 L/s', fvcL: 1.6, fev1L: 0.5, pefLps: 1, tidalBreathCount: 2 },
  { name: 'a small child', fvcL: 0.6, fev1L: 0.57, tidalBreathCount: 0 },
])('the live coach with $name', (lungs) => {
  it.each([undefined, ...ERROR_CODES.filter((code) => code !== 'ZERO_FLOW'), ...WARNING_CODES])(
    'finishes with the whole blow for fault %s',
    (fault) => {
      const { flowSamples, fvcL, fev1L } = buildMeasuredTrial({ ...lungs, fault, noiseLps: 0.02 });
      const coach = createForcedCoach({ expectedFvcL: lungs.fvcL });

      replayThroughCoach(coach, prependBaseline([...flowSamples, ...generatePause(5)]));

      expect(coach.getState().isFinished).toBe(true);
      expect(measureForcedTrial(coach.getFlowSamples())).toMatchObject({
        fvcL,
        fev1L: expect.closeTo(fev1L, 6),
      });
    },
  );
});

it('flags a requested BEV of 0.25 L with an FVC of 3.0 L', () => {
  expect(buildMeasuredTrial({ fvcL: 3, fev1L: 2.4, bevL: 0.25 })).toMatchObject({
    bevL: expect.closeTo(0.25, 2),
    fvcL: expect.closeTo(3, 2),
    errorCodes: ['BEV'],
  });
});
