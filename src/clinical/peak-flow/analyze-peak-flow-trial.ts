import { findBlow } from '@/src/clinical/signal/find-blow';
import { createStoredSamples, type TrialAnalysis } from '@/src/clinical/signal/samples';
import type { PeakFlowTrial } from '@/src/records/peak-flow-trial';

/** PEF is the largest sample of the blow. Returns null without an expiration. */
export function analyzePeakFlowTrial(
  flowSamples: readonly number[],
): TrialAnalysis<PeakFlowTrial> | null {
  const blow = findBlow(flowSamples);
  if (!blow) return null;
  return { kind: 'peak', ...createStoredSamples(flowSamples), pefLps: flowSamples[blow.peakIndex] };
}
