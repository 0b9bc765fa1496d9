import {
  findCoughIndex,
  findGlotticClosureIndex,
  findLeakIndex,
} from '@/src/clinical/forced/detect-artefacts';
import { assessEndOfExpiration } from '@/src/clinical/forced/end-of-expiration';
import {
  assessFindings,
  createSignalFinding,
  type ForcedAssessment,
} from '@/src/clinical/forced/findings';
import { exceedsVolumeLimit } from '@/src/clinical/forced/limits';
import { smoothFlow } from '@/src/clinical/signal/samples';
import { toSeconds } from '@/src/clinical/signal/units';
import type { Finding, ForcedMeasurement } from '@/src/records/forced-trial';

const ARTEFACT_DETECTORS = [
  { code: 'COUGH', findIndex: findCoughIndex },
  { code: 'GLOTTIC_CLOSURE', findIndex: findGlotticClosureIndex },
  { code: 'LEAK', findIndex: findLeakIndex },
] as const;

function findArtefacts(flowSamples: readonly number[], measurement: ForcedMeasurement): Finding[] {
  const meanFlows = smoothFlow(flowSamples);
  return ARTEFACT_DETECTORS.flatMap(({ code, findIndex }) => {
    const index = findIndex(meanFlows, measurement);
    if (index === null) return [];
    return [createSignalFinding(code, toSeconds(index) - measurement.timeZeroS)];
  });
}

/** Applies the ATS/ERS 2019 acceptability criteria to the measurement of flowSamples. */
export function assessForcedTrial(
  flowSamples: readonly number[],
  measurement: ForcedMeasurement,
  ageYears: number,
): ForcedAssessment {
  const { bevL, fvcL, fivcL } = measurement;
  const findings: Finding[] = [];
  if (exceedsVolumeLimit(bevL, fvcL)) findings.push(createSignalFinding('BEV', 0));
  findings.push(...assessEndOfExpiration(flowSamples, measurement, ageYears));
  findings.push(...findArtefacts(flowSamples, measurement));
  if (fivcL !== null && exceedsVolumeLimit(fivcL - fvcL, fvcL)) {
    findings.push(createSignalFinding('INCOMPLETE_INSPIRATION', null));
  }
  return assessFindings(findings);
}
