import { createSignalFinding, isInFirstSecond } from '@/src/clinical/forced/findings';
import { REVERSAL_THRESHOLD_L } from '@/src/clinical/signal/breath-phases';
import {
  COMPLETE_EXPIRATION_MS,
  findPlateauIndex,
  hasFlowTapered,
} from '@/src/clinical/signal/plateau';
import type { FlowSignal } from '@/src/clinical/signal/samples';
import { toMilliseconds, toSeconds } from '@/src/clinical/signal/units';
import type { Finding, ForcedMeasurement } from '@/src/records/forced-trial';

/** A smaller reverse flow is within what a plateau allows, such as a sensor's zero offset. */
const INSPIRATION_ONSET_FLOW_LPS = -0.025;

/** The last sample before the next inspiration, or the last of the recording. */
function findLastHoldIndex(
  { flowSamples, volumesL }: FlowSignal,
  expirationEndIndex: number,
): number {
  const reversalVolumeL = volumesL[expirationEndIndex] - REVERSAL_THRESHOLD_L;
  let index = expirationEndIndex;
  while (index < volumesL.length - 1 && volumesL[index] > reversalVolumeL) index++;
  while (index > expirationEndIndex && flowSamples[index] <= INSPIRATION_ONSET_FLOW_LPS) index--;
  return index;
}

/** Returns the NO_PLATEAU and EARLY_TERMINATION findings of a blow. */
export function assessEndOfExpiration(
  signal: FlowSignal,
  { expirationStartIndex, expirationEndIndex, timeZeroS, pefLps }: ForcedMeasurement,
): Finding[] {
  const { flowSamples, volumesL } = signal;
  const peakIndex = flowSamples.indexOf(pefLps, expirationStartIndex);
  const lastHoldIndex = findLastHoldIndex(signal, expirationEndIndex);
  const plateauIndex = findPlateauIndex(volumesL, peakIndex, lastHoldIndex);
  const stopIndex = plateauIndex ?? expirationEndIndex;
  const stopTimeS = toSeconds(stopIndex) - timeZeroS;
  if (toMilliseconds(stopTimeS) >= COMPLETE_EXPIRATION_MS) return [];

  const isEarly = !hasFlowTapered(volumesL, peakIndex, stopIndex);
  const earlyTermination = createSignalFinding('EARLY_TERMINATION', stopTimeS);
  if (plateauIndex !== null) return isEarly ? [earlyTermination] : [];

  // NO_PLATEAU alone leaves FEV1 acceptable, which is wrong for a blow cut off before 1 s.
  const noPlateau = createSignalFinding('NO_PLATEAU', stopTimeS);
  return isEarly && isInFirstSecond(stopTimeS) ? [noPlateau, earlyTermination] : [noPlateau];
}
