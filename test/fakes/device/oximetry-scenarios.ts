import { scaleLinear } from 'd3-scale';

import type { OximeterReading } from '@/src/lib/bluetooth/device-link';

export type OximetryScenario =
  | 'normal'
  | 'hypoxaemia'
  | 'exertional_desaturation'
  | 'severe_desaturation'
  | 'brief_dip'
  | 'bradycardia'
  | 'wrong_mode'
  | 'below_range'
  | 'poor_perfusion'
  | 'finger_removed'
  | 'disconnect';

/** One value for each second; null is a missing value. */
export type OximetryRecording = { spo2Samples: (number | null)[]; pulseSamples: (number | null)[] };

const FINGER_OUT_READING: OximeterReading = {
  spo2Percent: null,
  heartRateBpm: null,
  perfusionIndexPercent: null,
  signalState: 'finger_out',
};

/** A recording starts after 5 s of signal, so the exercise runs from second 35 to second 95. */
const getExertionalSpo2Percent = scaleLinear([42, 100, 108, 170], [96, 87, 87, 96]).clamp(true);
const getSevereExertionalSpo2Percent = scaleLinear([38, 68, 80, 150], [96, 77, 77, 95]).clamp(true);
const getExertionalHeartRateBpm = scaleLinear([35, 95, 190], [76, 122, 80]).clamp(true);

/** The signal is good at first, so that a recording starts by itself and then shows gaps. */
function isDuringDropout(elapsedS: number): boolean {
  const cycleTimeS = elapsedS % 30;
  return cycleTimeS >= 14 && cycleTimeS < 22;
}

function createReading(
  meanSpo2Percent: number,
  meanHeartRateBpm: number,
  elapsedS: number,
): OximeterReading {
  const variation = (Math.sin(elapsedS / 2.3) + Math.sin(elapsedS / 5.9)) / 2;
  return {
    spo2Percent: Math.round(meanSpo2Percent + 0.9 * variation),
    heartRateBpm: Math.round(meanHeartRateBpm - 2 * variation + Math.sin(elapsedS / 1.3)),
    perfusionIndexPercent: Math.round(42 + 6 * variation) / 10,
    signalState: 'ok',
  };
}

export function getScenarioReading(scenario: OximetryScenario, elapsedS: number): OximeterReading {
  const normalReading = createReading(97, 72, elapsedS);
  switch (scenario) {
    case 'normal':
    case 'disconnect':
      return normalReading;
    case 'hypoxaemia':
      return createReading(87, 94, elapsedS);
    case 'below_range':
      return createReading(66, 112, elapsedS);
    case 'exertional_desaturation':
      return createReading(
        getExertionalSpo2Percent(elapsedS),
        getExertionalHeartRateBpm(elapsedS),
        elapsedS,
      );
    case 'severe_desaturation':
      return createReading(
        getSevereExertionalSpo2Percent(elapsedS),
        getExertionalHeartRateBpm(elapsedS),
        elapsedS,
      );
    case 'brief_dip':
      return elapsedS >= 14 && elapsedS < 22
        ? { ...normalReading, spo2Percent: 72 }
        : normalReading;
    case 'bradycardia':
      return { ...normalReading, heartRateBpm: 30 };
    case 'wrong_mode':
      return { ...FINGER_OUT_READING, signalState: 'wrong_mode' };
    case 'poor_perfusion':
      if (!isDuringDropout(elapsedS)) return normalReading;
      return {
        ...createReading(84, 58, elapsedS),
        perfusionIndexPercent: 0.2,
        signalState: 'poor_perfusion',
      };
    case 'finger_removed':
      return isDuringDropout(elapsedS) ? FINGER_OUT_READING : normalReading;
  }
}

/** The finger is out once the recording has ended. */
export function getRecordedReading(
  { spo2Samples, pulseSamples }: OximetryRecording,
  elapsedS: number,
): OximeterReading {
  const index = Math.floor(elapsedS);
  if (index >= spo2Samples.length) return FINGER_OUT_READING;
  return {
    spo2Percent: spo2Samples[index],
    heartRateBpm: pulseSamples[index],
    perfusionIndexPercent: null,
    signalState: 'ok',
  };
}
