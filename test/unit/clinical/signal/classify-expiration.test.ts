import { classifyExpiration } from '@/src/clinical/signal/classify-expiration';

const TIDAL_FEATURES = {
  exhaledVolumeL: 1,
  peakFlowLps: 1,
  riseVolumeL: 0.5,
  /** Exhaled in the 10 s after the peak. */
  descentVolumeL: 20,
  plateauProgress: 0,
  followsDeepInspiration: false,
};

function classifyFeatures(overrides: Partial<typeof TIDAL_FEATURES>) {
  const features = { ...TIDAL_FEATURES, ...overrides };
  const { exhaledVolumeL, peakFlowLps, riseVolumeL, descentVolumeL, plateauProgress } = features;
  const expiration = {
    phaseIndex: 0,
    onsetIndex: 0,
    peakIndex: 50,
    peakFlowLps,
    riseVolumeL,
    lastGain: { index: 1050, volumeL: riseVolumeL + descentVolumeL },
    lastIndex: 1050,
    progress: { blowStartIndex: 0, exhaledVolumeL, elapsedS: 10.5, plateauProgress },
  };
  return classifyExpiration(expiration, features.followsDeepInspiration);
}

describe('classifyExpiration', () => {
  it.each([
    [{ followsDeepInspiration: true, exhaledVolumeL: 0.15 }, 'possible'],
    [{ followsDeepInspiration: true, exhaledVolumeL: 0.149 }, null],
    [{ followsDeepInspiration: true, peakFlowLps: 0.25 }, 'possible'],
    [{ followsDeepInspiration: true, peakFlowLps: 0.249 }, null],
    [{ peakFlowLps: 3 }, 'possible'],
    [{ peakFlowLps: 2.999 }, null],
    [{ riseVolumeL: 0.15 }, 'possible'],
    [{ riseVolumeL: 0.151 }, null],
    [{ plateauProgress: 1, descentVolumeL: 5 }, 'possible'],
    [{ plateauProgress: 1, descentVolumeL: 5.01 }, null],
    [{ descentVolumeL: 2.19 }, 'certain'],
    [{ descentVolumeL: 2.21 }, null],
    [{ riseVolumeL: 0.15, peakFlowLps: 3 }, 'certain'],
    [{ riseVolumeL: 0.15, plateauProgress: 1, followsDeepInspiration: true }, 'certain'],
  ])('classifies an expiration with %j as %s', (overrides, expected) => {
    expect(classifyFeatures(overrides)).toBe(expected);
  });
});
