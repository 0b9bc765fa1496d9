import { FLOW_SAMPLE_RATE_HZ } from '@/src/records/trial-fields';
import {
  generateConstantFlow,
  generateSegment,
  sumVolumeL,
} from '@/test/fakes/signals/flow-segments';

export type BlowModel = {
  fvcL: number;
  pefLps: number;
  riseDurationS: number;
  /** Volume that escapes before the blast; it raises BEV. */
  leadVolumeL: number;
  /** Shape of the flow-volume descent: near 0 scooped, near 1 straight, above 1 convex. */
  convexity: number;
  /** Flow never tapers below this value until FVC is reached. */
  minFlowLps: number;
  maxFlowLps: number;
};

const LEAD_FLOW_FRACTION_OF_PEF = 0.08;
/** Even the slowest lungs empty with a decaying flow. */
const MAX_TIME_CONSTANT_S = 12;
const MIN_CONVEXITY = 0.02;
const MAX_CONVEXITY = 2.2;
const BISECTION_STEP_COUNT = 16;
const BEV_CORRECTION_COUNT = 5;
const FEV1_TOLERANCE_L = 0.005;

/** Generates the expiration alone, from the onset of flow to FVC. */
export function generateBlow(model: BlowModel): number[] {
  const { fvcL, pefLps, convexity, leadVolumeL, minFlowLps, maxFlowLps } = model;
  const leadFlowLps = LEAD_FLOW_FRACTION_OF_PEF * pefLps;
  const initialFlowLps = leadVolumeL > 0 ? leadFlowLps : 0;
  const riseLps = Math.min(pefLps, maxFlowLps) - initialFlowLps;
  const flowSamples = [
    ...generateConstantFlow(leadFlowLps, leadVolumeL / leadFlowLps),
    ...generateSegment(
      model.riseDurationS,
      (fraction) => initialFlowLps + riseLps * Math.sin((Math.PI / 2) * fraction) ** 2,
    ),
  ];

  const descentVolumeL = fvcL - sumVolumeL(flowSamples);
  let remainingL = descentVolumeL;
  while (remainingL > 0) {
    const fraction = remainingL / descentVolumeL;
    const shape = convexity * fraction ** 0.8 + (1 - convexity) * fraction ** (1 + 1 / convexity);
    const flowLps = Math.min(
      Math.max(pefLps * shape, minFlowLps + remainingL / MAX_TIME_CONSTANT_S),
      maxFlowLps,
    );
    flowSamples.push(Math.min(flowLps, remainingL * FLOW_SAMPLE_RATE_HZ));
    remainingL -= flowLps / FLOW_SAMPLE_RATE_HZ;
  }
  return flowSamples;
}

/** A back-extrapolation that shares no code with the analysis that these signals test. */
function measureBlow(model: BlowModel): { fev1L: number; bevL: number } {
  const flowSamples = generateBlow(model);
  const getVolumeL = (position: number): number =>
    sumVolumeL(flowSamples.slice(0, Math.floor(position))) +
    ((position % 1) * (flowSamples[Math.floor(position)] ?? 0)) / FLOW_SAMPLE_RATE_HZ;
  const peakIndex = flowSamples.indexOf(Math.max(...flowSamples));
  const slopes = Array.from(
    { length: peakIndex + 1 },
    (_, index) => sumVolumeL(flowSamples.slice(index, index + 8)) / 8,
  );
  const steepestIndex = slopes.indexOf(Math.max(...slopes));
  const zeroPosition = steepestIndex - getVolumeL(steepestIndex) / slopes[steepestIndex];
  return { fev1L: getVolumeL(zeroPosition + FLOW_SAMPLE_RATE_HZ), bevL: getVolumeL(zeroPosition) };
}

function fitConvexity(model: BlowModel, fev1L: number): BlowModel {
  let lowerBound = MIN_CONVEXITY;
  let upperBound = MAX_CONVEXITY;
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const convexity = (lowerBound + upperBound) / 2;
    if (measureBlow({ ...model, convexity }).fev1L < fev1L) lowerBound = convexity;
    else upperBound = convexity;
  }
  return { ...model, convexity: upperBound };
}

/** Sets convexity to give fev1L and, when bevL is given, leadVolumeL to give bevL. */
export function fitBlowModel(initialModel: BlowModel, fev1L: number, bevL?: number): BlowModel {
  let model = fitConvexity(initialModel, fev1L);
  for (let step = 0; bevL !== undefined && step < BEV_CORRECTION_COUNT; step++) {
    const leadVolumeL = Math.max(0, model.leadVolumeL + bevL - measureBlow(model).bevL);
    model = fitConvexity({ ...model, leadVolumeL }, fev1L);
  }
  if (Math.abs(measureBlow(model).fev1L - fev1L) > FEV1_TOLERANCE_L) {
    throw new RangeError(
      `fev1L ${fev1L} is unreachable with fvcL ${model.fvcL} and pefLps ${model.pefLps}`,
    );
  }
  return model;
}
