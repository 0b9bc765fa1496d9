import { analyzeForcedTrial } from '@/src/clinical/forced/analyze-forced-trial';
import { analyzePeakFlowTrial } from '@/src/clinical/peak-flow/analyze-peak-flow-trial';
import { analyzeSlowTrial } from '@/src/clinical/slow/analyze-slow-trial';
import { ERROR_CODES } from '@/src/records/forced-trial';
import { createFakeDeviceLink } from '@/test/fakes/device/fake-device-link';
import {
  generatePatientFlow,
  LUNG_MODELS,
  type Lungs,
} from '@/test/fakes/device/simulated-patient';
import type { SimulatorSettings } from '@/test/fakes/device/simulator-settings';
import { recordFlow, recordOximetry } from '@/test/fakes/device/stream-recorders';
import type { ForcedFault } from '@/test/fakes/signals/forced-flow';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

function connectSpirometer(settings: Partial<SimulatorSettings> = {}) {
  return createFakeDeviceLink(settings).connect('spirometer', 'any', jest.fn());
}

async function recordScenario(settings: Partial<SimulatorSettings>, durationS: number) {
  const connection = await createFakeDeviceLink(settings).connect('oximeter', 'any', jest.fn());
  const stream = recordOximetry(connection);
  jest.advanceTimersByTime(durationS * 1000);
  return stream;
}

function analyzeBlow(lungs: Lungs, seed: number, fault?: ForcedFault) {
  const flowSamplesLps = generatePatientFlow({ lungs, manoeuvre: 'forced', seed, fault });
  return analyzeForcedTrial(flowSamplesLps, lungs === 'child' ? 8 : 50)!;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(Object.keys(LUNG_MODELS) as Lungs[])('the simulated patient: %s', (lungs) => {
  it('generates no error code unless a fault is set', () => {
    expect(SEEDS.flatMap((seed) => analyzeBlow(lungs, seed).errorCodes)).toEqual([]);
  });

  it('varies between trials, within the repeatability limit', () => {
    const fvcsL = SEEDS.map((seed) => analyzeBlow(lungs, seed).fvcL);

    const rangeL = Math.max(...fvcsL) - Math.min(...fvcsL);

    expect(rangeL).toBeGreaterThan(0.01);
    expect(rangeL).toBeLessThan(0.15);
  });

  it('produces the error code of each fault that can be detected', () => {
    const faults = ERROR_CODES.filter((code) => code !== 'OBSTRUCTED_MOUTHPIECE');

    const errorCodeLists = faults.map((fault) => analyzeBlow(lungs, 1, fault).errorCodes);

    expect(errorCodeLists).toEqual(faults.map((fault) => expect.arrayContaining([fault])));
  });
});

describe('the simulated spirometer', () => {
  it('plays 1 s of baseline, a queued recording and zero flow, all with the offset', async () => {
    const trial = recordFlow(
      await connectSpirometer({ flowQueue: [[0.5, 2, -1]], zeroOffsetLps: 0.25 }),
    );

    jest.advanceTimersByTime(1040);

    expect(trial.flowSamplesLps).toEqual([...Array(100).fill(0.25), 0.75, 2.25, -0.75, 0.25]);
  });

  it.each([
    [1, 200],
    [20, 4000],
  ] as const)('at %dx sends %d samples in 2 s', async (flowSpeed, expectedCount) => {
    const trial = recordFlow(await connectSpirometer({ flowSpeed }));

    jest.advanceTimersByTime(2000);

    expect(trial.flowSamplesLps).toHaveLength(expectedCount);
  });

  it('performs a slow manoeuvre with a tidal baseline', async () => {
    const trial = recordFlow(await connectSpirometer({ zeroOffsetLps: 0 }), 'slow');

    jest.advanceTimersByTime(40_000);

    expect(analyzeSlowTrial(trial.flowSamplesLps)?.vtL).toBeCloseTo(0.6, 1);
  });

  it('performs a peak flow blow, without tidal breaths', async () => {
    const trial = recordFlow(await connectSpirometer(), 'peak');

    jest.advanceTimersByTime(4000);

    expect(analyzePeakFlowTrial(trial.flowSamplesLps)?.pefLps).toBeCloseTo(8.4, 0);
  });

  it.each([
    ['lost_packet', ['packet_lost'], []],
    ['disconnect', ['disconnected'], ['disconnected']],
  ] as const)('reports %s as %j, and %j in the next trial', async (nextFault, ...expected) => {
    const connection = await connectSpirometer({ nextFault, flowSpeed: 20 });

    const firstTrial = recordFlow(connection);
    jest.advanceTimersByTime(2000);
    const secondTrial = recordFlow(connection);
    jest.advanceTimersByTime(2000);

    expect([firstTrial.failures, secondTrial.failures]).toEqual(expected);
  });
});

describe('the simulated oximeter', () => {
  it.each([
    [0.5, 5],
    [4, 40],
  ])('at %d Hz sends %d readings in 10 s', async (oximetryRateHz, expectedCount) => {
    expect((await recordScenario({ oximetryRateHz }, 10)).readings).toHaveLength(expectedCount);
  });

  it('desaturates during the exercise of a sit-to-stand test, then recovers', async () => {
    const { readings } = await recordScenario({ oximetryScenario: 'exertional_desaturation' }, 215);

    expect(readings[34].spo2Percent).toBeGreaterThanOrEqual(95);
    expect(readings[94].spo2Percent).toBeLessThan(90);
    expect(readings[214].spo2Percent).toBeGreaterThanOrEqual(95);
  });

  it('plays a queued recording, then reports the finger out', async () => {
    const oximetryQueue = [{ spo2Samples: [93.5, null], pulseSamples: [61, 62] }];

    expect((await recordScenario({ oximetryQueue }, 3)).readings).toMatchObject([
      { spo2Percent: 93.5, heartRateBpm: 61 },
      { spo2Percent: null, heartRateBpm: 62 },
      { signalState: 'finger_out' },
    ]);
  });

  it('disconnects after 25 s in the disconnect scenario', async () => {
    const stream = await recordScenario({ oximetryScenario: 'disconnect' }, 60);

    expect(stream.readings).toHaveLength(25);
    expect(stream.onDisconnect).toHaveBeenCalledTimes(1);
  });
});
