import { assessForcedTrial } from '@/src/clinical/forced/assess-forced-trial';
import { measureForcedTrial } from '@/src/clinical/forced/measure-forced-trial';
import { createStoredSamples, type TrialAnalysis } from '@/src/clinical/signal/samples';
import type { ForcedTrial } from '@/src/records/forced-trial';

/** Measures and assesses a recording. Returns null without an expiration. */
export function analyzeForcedTrial(
  flowSamples: readonly number[],
  ageYears: number,
): TrialAnalysis<ForcedTrial> | null {
  const measurement = measureForcedTrial(flowSamples);
  if (!measurement) return null;
  return {
    kind: 'forced',
    ...createStoredSamples(flowSamples),
    ...measurement,
    ...assessForcedTrial(flowSamples, measurement, ageYears),
  };
}
