import {
  findCoughIndex,
  findGlotticClosureIndex,
  findLeakIndex,
  findZeroOffsetIndex,
} from '@/src/clinical/forced/detect-artefacts';
import { assessEndOfExpiration } from '@/src/clinical/forced/end-of-expiration';
import {
  assessFindings,
  createSignalFinding,
  type ForcedAssessment,
} from '@/src/clinical/forced/findings';
import { exceedsVolumeLimit } from '@/src/clinical/forced/limits';
import { type FlowSignal, integrateFlow } from '@/src/clinical/signal/samples';
import { toSeconds } from '@/src/clinical/signal/units';
import type { Finding, ForcedMeasurement } from '@/src/records/forced-trial';

const ARTEFACT_DETECTORS = [
  { code: 'COUGH', findIndex: findCoughIndex },
  { code: 'GLOTTIC_CLOSURE', findIndex: findGlotticClosureIndex },
  { code: 'LEAK', findIndex: findLeakIndex },
  { code: 'ZERO_FLOW', findIndex: findZeroOffsetIndex },
] as const;

function findArtefacts(signal: FlowSignal, measurement: ForcedMeasurement): Finding[] {
  return ARTEFACT_DETECTORS.flatMap(({ code, findIndex }) => {
    const index = findIndex(signal, measurement);
    if (index === null) return [];
    return [createSignalFinding(code, toSeconds(index) - measurement.timeZeroS)];
  });
}

/**
 * Applies the ATS/ERS 2019 acceptability criteria to the measurement of flowSamples. They are the
 * same at every age.
 */
export function assessForcedTrial(
  flowSamples: readonly number[],
  measurement: ForcedMeasurement,
  _ageYears?: number,
): ForcedAssessment {
  const { bevL, fvcL, fivcL } = measurement;
  const signal = { flowSamples, volumesL: integrateFlow(flowSamples) };
  const findings: Finding[] = [];
  if (exceedsVolumeLimit(bevL, fvcL)) findings.push(createSignalFinding('BEV', 0));
  findings.push(...assessEndOfExpiration(signal, measurement));
  findings.push(...findArtefacts(signal, measurement));
  if (fivcL !== null && exceedsVolumeLimit(fivcL - fvcL, fvcL)) {
    findings.push(createSignalFinding('INCOMPLETE_INSPIRATION', null));
  }
  return assessFindings(findings);
}
