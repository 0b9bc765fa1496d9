import type { TrialAnalysis } from '@/src/clinical/signal/samples';
import type { ForcedTrial } from '@/src/records/forced-trial';
import type { PeakFlowTrial } from '@/src/records/peak-flow-trial';
import type { SlowTrial } from '@/src/records/slow-trial';

export type FlowTrial = ForcedTrial | SlowTrial | PeakFlowTrial;

export type FlowTrialAnalysis =
  TrialAnalysis<ForcedTrial> | TrialAnalysis<SlowTrial> | TrialAnalysis<PeakFlowTrial>;

export type TrialDecision = 'accept' | 'reject' | 'repeat';

export function getDecisionFields(
  decision: TrialDecision,
): Pick<FlowTrial, 'accepted' | 'isRepeated'> {
  return { accepted: decision === 'accept', isRepeated: decision === 'repeat' };
}
