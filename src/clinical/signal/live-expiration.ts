import { advanceProgress, type BlowProgress, NO_BLOW } from '@/src/clinical/signal/blow-progress';
import type { LiveRecording } from '@/src/clinical/signal/live-recording';
import { PLATEAU_LIMIT_ML, PLATEAU_SAMPLE_COUNT } from '@/src/clinical/signal/plateau';
import { findOnsetIndex } from '@/src/clinical/signal/samples';
import { toMillilitres } from '@/src/clinical/signal/units';

export type LiveExpiration = {
  phaseIndex: number;
  onsetIndex: number;
  peakIndex: number;
  peakFlowLps: number;
  /** The volume exhaled before peakIndex. */
  riseVolumeL: number;
  /** Where volume last gained 25 mL within 1 s: the end of the descent, without a later pause. */
  lastGain: { index: number; volumeL: number };
  /** The last sample that these fields include. */
  lastIndex: number;
  progress: BlowProgress;
};

function createExpiration({ phases, flowSamples }: LiveRecording): LiveExpiration {
  const phaseIndex = phases.length - 1;
  const onsetIndex = findOnsetIndex(flowSamples, phases[phaseIndex].detectedIndex);
  return {
    phaseIndex,
    onsetIndex,
    peakIndex: onsetIndex,
    peakFlowLps: 0,
    riseVolumeL: 0,
    lastGain: { index: onsetIndex, volumeL: 0 },
    lastIndex: onsetIndex,
    progress: NO_BLOW,
  };
}

/** Returns the latest expiration of recording, reading only the samples that previous lacks. */
export function trackExpiration(
  recording: LiveRecording,
  previous: LiveExpiration | null,
): LiveExpiration | null {
  const { phases, flowSamples, volumeSamples, sampleCount } = recording;
  if (phases.at(-1)?.direction !== 'expiration') return previous;

  const isContinued = previous?.phaseIndex === phases.length - 1;
  const expiration = isContinued ? { ...previous } : createExpiration(recording);
  const { onsetIndex } = expiration;
  const onsetVolumeL = onsetIndex < 0 ? 0 : volumeSamples[onsetIndex];
  for (let index = expiration.lastIndex + 1; index < sampleCount; index++) {
    const volumeL = volumeSamples[index] - onsetVolumeL;
    if (flowSamples[index] > expiration.peakFlowLps) {
      expiration.peakIndex = index;
      expiration.peakFlowLps = flowSamples[index];
      expiration.riseVolumeL = volumeL;
      expiration.lastGain = { index, volumeL };
    } else if (
      index - expiration.lastGain.index <= PLATEAU_SAMPLE_COUNT &&
      toMillilitres(volumeL - expiration.lastGain.volumeL) >= PLATEAU_LIMIT_ML
    ) {
      expiration.lastGain = { index, volumeL };
    }
  }
  expiration.lastIndex = sampleCount - 1;
  expiration.progress = advanceProgress(recording, expiration.progress, onsetIndex, onsetVolumeL);
  return expiration;
}
