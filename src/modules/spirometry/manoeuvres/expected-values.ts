import { calculateReferenceValues } from '@/src/clinical/reference/calculate-reference-values';
import { selectEquationSet } from '@/src/clinical/reference/select-equation-set';
import type { Session } from '@/src/records/session';

const FALLBACK_FVC_L = 3;
/** No equation gives PEF at every age. In health, PEF in L/s is about twice FVC in L. */
const PEF_LPS_PER_FVC_L = 2;

type ExpectedValues = { expectedVolumeL: number; expectedFlowLps: number };

export function getPredictedFvcL({ refSet, demographics }: Session): number | null {
  const { equationSet } = selectEquationSet(refSet, demographics);
  return (
    calculateReferenceValues({ ...demographics, equationSet, parameter: 'FVC' })?.predicted ?? null
  );
}

/** Rough values that only size the axes before a blow. */
export function estimateExpectedValues(session: Session): ExpectedValues {
  const expectedVolumeL = getPredictedFvcL(session) ?? FALLBACK_FVC_L;
  return { expectedVolumeL, expectedFlowLps: PEF_LPS_PER_FVC_L * expectedVolumeL };
}
