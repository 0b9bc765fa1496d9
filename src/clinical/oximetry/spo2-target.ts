import type { OximetryContext } from '@/src/records/oximetry';
import type { Spo2Target } from '@/src/records/patient';

export const SPO2_TARGET_RANGES: Record<Spo2Target, { minPercent: number; maxPercent: number }> = {
  '94-98': { minPercent: 94, maxPercent: 98 },
  '88-92': { minPercent: 88, maxPercent: 92 },
};

export type TargetFlag = 'below_target' | 'above_target';

/** A value above the target is flagged only on oxygen, where the flow can be reduced. */
export function getTargetFlag(
  spo2Percent: number,
  context: Pick<OximetryContext, 'spo2Target' | 'oxygenFlowLpm'>,
): TargetFlag | null {
  const { minPercent, maxPercent } = SPO2_TARGET_RANGES[context.spo2Target];
  if (spo2Percent < minPercent) return 'below_target';
  return spo2Percent > maxPercent && context.oxygenFlowLpm !== null ? 'above_target' : null;
}
