import { findBlowOnsetIndex } from '@/src/clinical/signal/find-blow';
import { getRecentFlowLps, type LiveRecording } from '@/src/clinical/signal/live-recording';
import {
  COMPLETE_EXPIRATION_MS,
  findPlateauIndex,
  hasFlowTapered,
  PLATEAU_LIMIT_L,
  PLATEAU_SAMPLE_COUNT,
} from '@/src/clinical/signal/plateau';
import { toMilliseconds, toSeconds } from '@/src/clinical/signal/units';

/** The expiration that is being coached. */
export type LiveExpiration = {
  phaseIndex: number;
  /** The samples that these fields cover. Both indexes are included. */
  firstIndex: number;
  lastIndex: number;
  exhaledVolumeL: number;
  peakFlowLps: number;
  /** From 0 to 1, and never falling. It is 1 only after a plateau or 15 s. */
  plateauProgress: number;
  /** The plateau followed a tapering flow, or the expiration has lasted 15 s. */
  isComplete: boolean;
};

const MAX_PROGRESS_WITHOUT_PLATEAU = 0.95;

/** Flow decays about exponentially, so a logarithmic scale advances at a steady rate. */
function estimatePlateauProgress(recording: LiveRecording, exhaledVolumeL: number): number {
  const lastSecondL = Math.max(getRecentFlowLps(recording, 1), PLATEAU_LIMIT_L);
  if (exhaledVolumeL <= lastSecondL) return 0;
  const fraction =
    Math.log(exhaledVolumeL / lastSecondL) / Math.log(exhaledVolumeL / PLATEAU_LIMIT_L);
  return MAX_PROGRESS_WITHOUT_PLATEAU * fraction;
}

function assessEnd(
  recording: LiveRecording,
  previous: LiveExpiration,
): Pick<LiveExpiration, 'plateauProgress' | 'isComplete'> {
  const { volumeSamples, phases, sampleCount } = recording;
  const { peakIndex } = phases[previous.phaseIndex];
  const firstIndex = Math.max(peakIndex, previous.lastIndex - PLATEAU_SAMPLE_COUNT);
  const plateauIndex = findPlateauIndex(volumeSamples, firstIndex, sampleCount - 1);
  if (plateauIndex !== null) {
    return {
      plateauProgress: 1,
      isComplete: hasFlowTapered(volumeSamples, peakIndex, plateauIndex),
    };
  }
  // The duration counts from peak flow, which is later than time zero.
  const durationS = toSeconds(sampleCount - 1 - peakIndex);
  const timeProgress = Math.min(1, toMilliseconds(durationS) / COMPLETE_EXPIRATION_MS);
  // Until 1 s, the last second includes the inspiration, which would cancel the volume exhaled.
  const estimate = durationS < 1 ? 0 : estimatePlateauProgress(recording, previous.exhaledVolumeL);
  return {
    plateauProgress: Math.max(previous.plateauProgress, timeProgress, estimate),
    isComplete: timeProgress === 1,
  };
}

/** Extends previous with the new samples of recording, until the next inspiration starts. */
export function advanceExpiration(
  recording: LiveRecording,
  previous: LiveExpiration,
): LiveExpiration {
  const { phases, volumeSamples, sampleCount } = recording;
  if (previous.phaseIndex !== phases.length - 1) return previous;
  const { end, peakFlowLps } = phases[previous.phaseIndex];
  return {
    ...previous,
    ...(previous.plateauProgress < 1 && assessEnd(recording, previous)),
    lastIndex: sampleCount - 1,
    exhaledVolumeL: Math.max(0, end.volumeL - volumeSamples[previous.firstIndex]),
    peakFlowLps,
  };
}

/** The last phase of recording must be an expiration. */
export function startExpiration(recording: LiveRecording): LiveExpiration {
  const { flowSamples, phases } = recording;
  const phaseIndex = phases.length - 1;
  const firstIndex = Math.max(0, findBlowOnsetIndex(flowSamples, phases, phaseIndex));
  return advanceExpiration(recording, {
    phaseIndex,
    firstIndex,
    lastIndex: firstIndex,
    exhaledVolumeL: 0,
    peakFlowLps: 0,
    plateauProgress: 0,
    isComplete: false,
  });
}
