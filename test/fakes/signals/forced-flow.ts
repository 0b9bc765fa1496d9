import type { ErrorCode, WarningCode } from '@/src/records/forced-trial';
import { FLOW_SAMPLE_RATE_HZ } from '@/src/records/trial-fields';
import { type BlowModel, fitBlowModel, generateBlow } from '@/test/fakes/signals/blow-model';
import {
  applySensorNoise,
  generateConstantFlow,
  generateHalfBreath,
  generatePause,
  generateSegment,
  generateTidalBreaths,
  type NoiseOptions,
  sumVolumeL,
} from '@/test/fakes/signals/flow-segments';
import { generateIrregularBreathing } from '@/test/fakes/signals/irregular-breathing';

export type ForcedFault = ErrorCode | WarningCode;

export type ForcedFlowOptions = NoiseOptions & {
  fvcL: number;
  fev1L: number;
  /** Defaults to a typical value for fev1L and FEV1/FVC. */
  pefLps?: number;
  /**
   * As in a patient, EARLY_TERMINATION and GLOTTIC_CLOSURE lower the measured volumes, and
   * OBSTRUCTED_MOUTHPIECE and SUBMAXIMAL_EFFORT lower PEF and FEV1.
   */
  fault?: ForcedFault;
  bevL?: number;
  /** Breaths before the full inspiration. Defaults to 0. */
  tidalBreathCount?: number;
  /** Irregular tidal breaths, and a flow that wobbles around zero at full inflation. */
  isIrregular?: boolean;
};

const COUGH_START_INDEX = 50;
const COUGH_RELEASE_INDEX = 58;

/** PEF falls less than FEV1 in obstruction, which gives the spike before the scooped descent. */
function estimatePefLps(fvcL: number, fev1L: number): number {
  const ratio = fev1L / fvcL;
  return fev1L * (2.1 + 2 * Math.max(0, 0.8 - ratio) + 4 * Math.max(0, ratio - 0.85));
}

function createBlowModel({ fvcL, fev1L, pefLps, fault, bevL }: ForcedFlowOptions): BlowModel {
  const initialModel = {
    fvcL,
    pefLps: pefLps ?? estimatePefLps(fvcL, fev1L),
    riseDurationS: fault === 'SLOW_RISE' ? 0.27 : 0.09,
    leadVolumeL: 0,
    convexity: 1,
    minFlowLps: fault === 'NO_PLATEAU' ? 0.12 : 0.04,
    maxFlowLps: Infinity,
  };
  const faultBevL = fault === 'BEV' ? Math.max(0.15, 0.08 * fvcL) : undefined;
  return fitBlowModel(initialModel, fev1L, bevL ?? faultBevL);
}

/** Interrupts the flow for 80 ms and releases the withheld volume as a spike. */
function addCough(blow: number[]): number[] {
  const withheldL = sumVolumeL(blow.slice(COUGH_START_INDEX, COUGH_RELEASE_INDEX));
  const spike = generateHalfBreath(withheldL, 0.2);
  return blow.map((flowLps, index) => {
    if (index < COUGH_START_INDEX) return flowLps;
    return index < COUGH_RELEASE_INDEX ? 0 : flowLps + (spike[index - COUGH_RELEASE_INDEX] ?? 0);
  });
}

/** The flow fades over 0.4 s, which is too gradual for a glottic closure. */
function stopAtVolume(blow: number[], volumeL: number): number[] {
  let stopIndex = 0;
  for (let exhaledL = 0; exhaledL < volumeL; stopIndex++) {
    exhaledL += blow[stopIndex] / FLOW_SAMPLE_RATE_HZ;
  }
  const fade = generateSegment(0.4, (fraction) => blow[stopIndex] * (1 - fraction) ** 2);
  return [...blow.slice(0, stopIndex), ...fade];
}

function stopAtFlow(blow: number[], stopFlowLps: number): number[] {
  return blow.slice(0, blow.findLastIndex((flowLps) => flowLps >= stopFlowLps) + 1);
}

function generateExpiration(model: BlowModel, fault: ForcedFault | undefined): number[] {
  const { fvcL, pefLps } = model;
  switch (fault) {
    case 'COUGH':
      return addCough(generateBlow(model));
    case 'EARLY_TERMINATION':
      return stopAtVolume(generateBlow(model), 0.75 * fvcL);
    case 'GLOTTIC_CLOSURE':
      return stopAtFlow(generateBlow(model), Math.max(0.4, 0.14 * pefLps));
    case 'OBSTRUCTED_MOUTHPIECE':
      return generateBlow({ ...model, maxFlowLps: 0.4 * pefLps });
    case 'SUBMAXIMAL_EFFORT':
      return generateBlow({ ...model, pefLps: Math.max(0.85 * pefLps - 0.7, 0.4 * pefLps) });
    default:
      return generateBlow(model);
  }
}

/** The plateau and the last inspiration. */
function generateEnding(exhaledL: number, fault: ForcedFault | undefined): number[] {
  if (fault === 'ZERO_FLOW') return generateConstantFlow(0.06, 8);
  const plateau = generatePause(fault === 'NO_PLATEAU' ? 0 : 1.2);
  const leak = fault === 'LEAK' ? generateConstantFlow(-0.12, 1.8) : [];
  const excessL = fault === 'INCOMPLETE_INSPIRATION' ? Math.max(0.2, 0.12 * exhaledL) : 0;
  const inhaledL = exhaledL + sumVolumeL(leak) + excessL;
  return [...plateau, ...leak, ...generateHalfBreath(-inhaledL, 1.4), ...generatePause(1.2)];
}

/** 100 Hz flow in L/s: tidal breaths, a full inspiration, the blow, a plateau, an inspiration. */
export function generateForcedFlow(options: ForcedFlowOptions): number[] {
  const { fvcL, fault, tidalBreathCount = 0, isIrregular = false, seed = 1 } = options;
  const expiration = generateExpiration(createBlowModel(options), fault);
  const vtL = 0.1 + 0.11 * fvcL;
  const wobbleLps = isIrregular ? 0.04 * fvcL : 0;
  const flowSamples = [
    ...generatePause(0.3),
    ...(isIrregular
      ? generateIrregularBreathing(tidalBreathCount, vtL, seed)
      : generateTidalBreaths(tidalBreathCount, vtL)),
    ...generateHalfBreath(-0.7 * fvcL, 1.4),
    ...generateSegment(0.5, (fraction) => wobbleLps * Math.sin(4 * Math.PI * fraction)),
    ...generatePause(fault === 'HESITATION' ? 2.1 : 0),
    ...expiration,
    ...generateEnding(sumVolumeL(expiration), fault),
  ];
  return applySensorNoise(flowSamples, options);
}
