import type { LungFunction, TargetGrade } from '@/dev/seed/sample-types';
import type { ForcedTrial } from '@/src/records/forced-trial';
import type { OximetrySample } from '@/src/records/oximetry';
import type { Trial } from '@/src/records/trial';
import {
  buildMeasuredPeakFlowTrial,
  buildMeasuredSlowTrial,
  buildMeasuredTrial,
} from '@/test/builders/trial-builder';
import { getScenarioReading, type OximetryScenario } from '@/test/fakes/device/oximetry-scenarios';
import type { ForcedFault } from '@/test/fakes/signals/forced-flow';

/** A faultless blow is given by how far its FVC falls short of the best one, in L. */
type Blow = number | ForcedFault;

const NOISE_LPS = 0.02;
const FAULTY_BLOW_DEFICIT_L = 0.08;
const EFFORT_SCALES = [0.98, 1, 0.97];

const BLOWS_BY_GRADE: Record<TargetGrade, Blow[]> = {
  A: [0.07, 0, 0.04],
  B: [0, 'EARLY_TERMINATION', 0.06],
  C: ['BEV', 0.18, 0],
  D: [0, 'GLOTTIC_CLOSURE', 0.23],
  E: ['BEV', 0, 'COUGH'],
  F: ['COUGH', 'BEV'],
};

export function scaleLungFunction(
  { fev1L, fvcL, pefLps }: LungFunction,
  scale: number,
): LungFunction {
  return { fev1L: fev1L * scale, fvcL: fvcL * scale, pefLps: pefLps * scale };
}

export function simulateForcedTrials(
  lungFunction: LungFunction,
  targetGrade: TargetGrade = 'A',
): ForcedTrial[] {
  return BLOWS_BY_GRADE[targetGrade].map((blow, seed) => {
    const [deficitL, fault] = typeof blow === 'number' ? [blow] : [FAULTY_BLOW_DEFICIT_L, blow];
    const blowValues = scaleLungFunction(lungFunction, 1 - deficitL / lungFunction.fvcL);
    return buildMeasuredTrial({ ...blowValues, fault, noiseLps: NOISE_LPS, seed });
  });
}

export function simulateSlowTrials({ fvcL }: LungFunction): Trial[] {
  return EFFORT_SCALES.map((scale) => buildMeasuredSlowTrial({ vcL: fvcL * scale }));
}

export function simulatePeakFlowTrials({ pefLps }: LungFunction): Trial[] {
  return EFFORT_SCALES.map((scale) => buildMeasuredPeakFlowTrial({ pefLps: pefLps * scale }));
}

export function simulateOximetrySamples(
  scenario: OximetryScenario,
  durationS: number,
): OximetrySample[] {
  return Array.from({ length: durationS }, (_, elapsedS) => {
    const { spo2Percent, heartRateBpm, signalState } = getScenarioReading(scenario, elapsedS);
    return {
      spo2Percent,
      heartRateBpm,
      signalStatus: signalState === 'ok' ? 'ok' : 'poor_perfusion',
    };
  });
}
