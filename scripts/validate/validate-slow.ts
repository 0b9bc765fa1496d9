import path from 'node:path';

import { readJsonLines } from '@/scripts/validate/read-rows';
import { checkTolerance, type ValidationCheck } from '@/scripts/validate/validation-check';
import { findBreathPhases, getPhaseVolumeL } from '@/src/clinical/signal/breath-phases';
import { calculateRange, integrateFlow } from '@/src/clinical/signal/samples';
import { analyzeSlowTrial } from '@/src/clinical/slow/analyze-slow-trial';
import { segmentSlowTrial } from '@/src/clinical/slow/segment-slow-trial';
import { createSlowCoach } from '@/src/clinical/slow/slow-coach';
import { DEEP_BREATH_TO_VT_RATIO, STABLE_BREATH_COUNT } from '@/src/clinical/slow/tidal-baseline';
import { prependBaseline } from '@/test/fakes/signals/flow-segments';
import { replayThroughCoach } from '@/test/fakes/signals/replay-through-coach';

type SlowRecording = { id: string; flowSamples: number[] };

const VC_TOLERANCE_L = 0.001;

function checkSegmentation({ id, flowSamples }: SlowRecording): ValidationCheck {
  const tidalBreaths = segmentSlowTrial(flowSamples)?.tidalBreaths ?? [];
  const minVcL = DEEP_BREATH_TO_VT_RATIO * Math.max(...tidalBreaths.map(({ vtL }) => vtL));
  const manoeuvreCount = findBreathPhases(flowSamples).filter(
    (phase) => phase.direction === 'expiration' && getPhaseVolumeL(phase) >= minVcL,
  ).length;
  const isSegmented = tidalBreaths.length >= STABLE_BREATH_COUNT && manoeuvreCount === 1;
  return {
    label: `Segmentation of ${id}`,
    summary: `${tidalBreaths.length} tidal breaths before ${manoeuvreCount} VC manoeuvre`,
    failures: isSegmented ? [] : [`expected ${STABLE_BREATH_COUNT} or more breaths and 1 VC`],
  };
}

/** Returns no samples when the trial does not end by itself. */
function captureWithCoach(flowSamples: number[]): readonly number[] {
  const coach = createSlowCoach();
  replayThroughCoach(coach, prependBaseline(flowSamples));
  return coach.getState().isFinished ? coach.getFlowSamples() : [];
}

/** The coach must wait through sighs for the VC of the whole recording, in either order. */
function checkHumanRecording({ id, flowSamples }: SlowRecording): ValidationCheck {
  const trial = analyzeSlowTrial(captureWithCoach(flowSamples));
  const expected = Math.max(...findBreathPhases(flowSamples).map(getPhaseVolumeL));
  const { failures } = checkTolerance(id, [{ id, actual: trial?.vcL, expected }], VC_TOLERANCE_L);
  const [vc, ic, vt] = [trial?.vcL, trial?.icL, trial?.vtL].map(
    (volumeL) => volumeL?.toFixed(2) ?? 'none',
  );
  return {
    label: `${id} through the coach`,
    summary: `VC ${vc}, IC ${ic}, VT ${vt}`,
    failures: trial?.hasPassedRestingLevel ? failures : ['expected an acceptable trial'],
  };
}

export function validateSlow(directory: string): ValidationCheck[] {
  const recordings = readJsonLines<SlowRecording>(path.join(directory, 'slow_recording.jsonl'));
  // The recording is uncalibrated, so VC is compared with the span of its own volume trace.
  const vcCases = recordings.map(({ id, flowSamples }) => ({
    id,
    actual: analyzeSlowTrial(captureWithCoach(flowSamples))?.vcL,
    expected: calculateRange(integrateFlow(flowSamples)),
  }));
  const humanRecordings = readJsonLines<SlowRecording & { kind: string }>(
    path.join(directory, 'human_recordings.jsonl'),
  ).filter(({ kind }) => kind === 'slow');
  return [
    ...recordings.map(checkSegmentation),
    checkTolerance('VC through the live coach', vcCases, VC_TOLERANCE_L),
    ...humanRecordings.map(checkHumanRecording),
  ];
}
