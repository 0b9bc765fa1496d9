import { analyzeForcedTrial } from '@/src/clinical/forced/analyze-forced-trial';
import type { ForcedTrial } from '@/src/records/forced-trial';
import { ADULT_AGE_YEARS, buildForcedTrial } from '@/test/builders/trial-builder';
import { generatePause } from '@/test/fakes/signals/flow-segments';

export type ForcedRecording = {
  id: string;
  flowSamples: number[];
  expected: Record<string, number>;
};

/** A device keeps sending zero flow after the patient has left the mouthpiece. */
export function appendZeroFlow(recording: ForcedRecording): ForcedRecording {
  return { ...recording, flowSamples: [...recording.flowSamples, ...generatePause(12)] };
}

export function analyzeRecording({ id, flowSamples }: ForcedRecording): ForcedTrial {
  const analysis = analyzeForcedTrial(flowSamples, ADULT_AGE_YEARS);
  if (!analysis) throw new RangeError(`no expiration found in flowSamples of ${id}`);
  return buildForcedTrial({ id, ...analysis });
}
