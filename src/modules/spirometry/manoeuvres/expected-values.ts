import { calculateReferenceValues } from '@/src/clinical/reference/calculate-reference-values';
import { selectEquationSet } from '@/src/clinical/reference/select-equation-set';
import type { TestState } from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import type { Session } from '@/src/records/session';
import { filterTrialsByKind } from '@/src/records/trial';

const FALLBACK_FVC_L = 3;
/** No equation gives PEF at every age. In health, PEF in L/s is about twice FVC in L. */
const PEF_LPS_PER_FVC_L = 1.8;

export type ExpectedValues = { expectedVolumeL: number; expectedFlowLps: number };

export function getPredictedFvcL({ refSet, demographics }: Session): number | null {
  const { equationSet } = selectEquationSet(refSet, demographics);
  return (
    calculateReferenceValues({ ...demographics, equationSet, parameter: 'FVC' })?.predicted ?? null
  );
}

/** The session's largest values so far, else the patient's last FVC, else the predicted FVC. */
export function estimateExpectedValues({ session, trials, lastFvcL }: TestState): ExpectedValues {
  const measuredTrials = filterTrialsByKind(trials, 'forced').filter(
    ({ accepted, fvcStatus }) => accepted !== false && fvcStatus !== 'unusable',
  );
  if (measuredTrials.length > 0) {
    return {
      expectedVolumeL: Math.max(...measuredTrials.map(({ fvcL }) => fvcL)),
      expectedFlowLps: Math.max(...measuredTrials.map(({ pefLps }) => pefLps)),
    };
  }
  const expectedVolumeL = lastFvcL ?? getPredictedFvcL(session) ?? FALLBACK_FVC_L;
  return { expectedVolumeL, expectedFlowLps: PEF_LPS_PER_FVC_L * expectedVolumeL };
}
