import type { TrialAnalysis } from '@/src/clinical/signal/samples';
import type { ForcedTrial } from '@/src/records/forced-trial';
import type { PeakFlowTrial } from '@/src/records/peak-flow-trial';
import type { SlowTrial } from '@/src/records/slow-trial';

export type FlowTrial = ForcedTrial | SlowTrial | PeakFlowTrial;

export type FlowTrialAnalysis =
  TrialAnalysis<ForcedTrial> | TrialAnalysis<SlowTrial> | TrialAnalysis<PeakFlowTrial>;

export type TrialDecision = 'accept' | 'reject' | 'repeat';

/** Whether some of the trial's values are missing or not acceptable. */
export function hasFault(trial: FlowTrial): boolean {
  if (trial.kind === 'forced') return trial.errorCodes.length > 0;
  return trial.kind === 'slow' && trial.icL === null;
}

export function hasUsableValue(trial: FlowTrial): boolean {
  return (
    trial.kind !== 'forced' || trial.fev1Status !== 'unusable' || trial.fvcStatus !== 'unusable'
  );
}
