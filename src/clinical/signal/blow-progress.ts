import {
  getRecentFlowLps,
  hasBeenStill,
  type LiveRecording,
} from '@/src/clinical/signal/live-recording';
import { PLATEAU_LIMIT_ML } from '@/src/clinical/signal/plateau';
import { toSeconds } from '@/src/clinical/signal/units';

export type BlowProgress = {
  /**
   * The index in the recording at which the blow starts, or null before one. It moves, or returns
   * to null, when a tidal breath was mistaken for the blow.
   */
  blowStartIndex: number | null;
  exhaledVolumeL: number;
  /** The duration of the blow so far. */
  elapsedS: number;
  /** From 0 to 1. It is 1 only once the expiration is complete. */
  plateauProgress: number;
};

export const NO_BLOW: BlowProgress = {
  blowStartIndex: null,
  exhaledVolumeL: 0,
  elapsedS: 0,
  plateauProgress: 0,
};
const MAX_INCOMPLETE_PROGRESS = 0.95;

/** Flow decays about exponentially, so a logarithmic scale fills the meter at a steady rate. */
function estimatePlateauProgress(recording: LiveRecording, exhaledVolumeL: number): number {
  if (hasBeenStill(recording, 1)) return 1;
  const limitL = PLATEAU_LIMIT_ML / 1000;
  const lastSecondL = Math.max(getRecentFlowLps(recording, 1), limitL);
  if (exhaledVolumeL <= lastSecondL) return 0;
  const fraction = Math.log(exhaledVolumeL / lastSecondL) / Math.log(exhaledVolumeL / limitL);
  return MAX_INCOMPLETE_PROGRESS * fraction;
}

/** The progress of the running expiration that follows onsetIndex. It never falls. */
export function advanceProgress(
  recording: LiveRecording,
  previous: BlowProgress,
  onsetIndex: number,
  onsetVolumeL: number,
): BlowProgress {
  const exhaledVolumeL = Math.max(previous.exhaledVolumeL, recording.volumeL - onsetVolumeL);
  const elapsedS = toSeconds(recording.sampleCount - 1 - onsetIndex);
  // Until 1 s, the last second includes the breath in, which would cancel the volume exhaled.
  const estimate = elapsedS < 1 ? 0 : estimatePlateauProgress(recording, exhaledVolumeL);
  return {
    blowStartIndex: Math.max(0, onsetIndex),
    exhaledVolumeL,
    elapsedS,
    plateauProgress: Math.max(previous.plateauProgress, estimate),
  };
}
