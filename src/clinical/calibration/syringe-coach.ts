import {
  measureStroke,
  PISTON_MOVING_FLOW_LPS,
  type SyringeStroke,
} from '@/src/clinical/calibration/measure-syringe-strokes';
import {
  addStroke,
  calculateErrorPercent,
  type CheckProgress,
  ERROR_LIMIT_PERCENT,
} from '@/src/clinical/calibration/syringe-check';
import {
  createBreathTracker,
  getPhaseVolumeL,
  trackBreaths,
} from '@/src/clinical/signal/breath-phases';
import { toSeconds } from '@/src/clinical/signal/units';
import { createZeroCorrector } from '@/src/clinical/signal/zero-baseline';
import type { CheckStroke } from '@/src/records/calibration-check';

const FULL_STROKE_PAUSE_S = 0.5;
/** A stroke with too little volume may only have paused, so it ends later. */
const SHORT_STROKE_PAUSE_S = 2.5;
const IDLE_TIMEOUT_S = 30;

const OPPOSITE_DIRECTIONS = { inspiration: 'expiration', expiration: 'inspiration' } as const;

/** direction is that of the stroke in progress or, between strokes, of the next one. */
export type CheckStep = CheckProgress & Pick<CheckStroke, 'direction'>;

type SyringeFrame = { step: CheckStep; volumeL: number; flowLps: number; hasTimedOut: boolean };

function getEndPauseS({ volumeL }: SyringeStroke): number {
  const isShort = calculateErrorPercent(volumeL) < -ERROR_LIMIT_PERCENT;
  return isShort ? SHORT_STROKE_PAUSE_S : FULL_STROKE_PAUSE_S;
}

/** Returns a function from each raw packet of a stream, baseline included, to the check's state. */
export function createSyringeCoach(): (rawSamples: readonly number[]) => SyringeFrame {
  const correctSamples = createZeroCorrector();
  const tracker = createBreathTracker();
  const flowSamples: number[] = [];
  /** Covers the first closedPhaseCount phases. The last phase can continue after a pause. */
  let progress: CheckProgress = { strokes: [], speedFault: null };
  let closedPhaseCount = 0;
  let idleSampleCount = 0;

  function appendSamples(samples: number[]): void {
    for (const flowLps of samples) {
      flowSamples.push(flowLps);
      idleSampleCount = Math.abs(flowLps) > PISTON_MOVING_FLOW_LPS ? 0 : idleSampleCount + 1;
    }
    trackBreaths(tracker, samples);
    while (closedPhaseCount < tracker.phases.length - 1) {
      const stroke = measureStroke(flowSamples, tracker.phases[closedPhaseCount++]);
      if (stroke) progress = addStroke(progress, stroke);
    }
  }

  function assessLastPhase(): Pick<SyringeFrame, 'step' | 'volumeL'> {
    const phase = tracker.phases.at(-1);
    if (!phase) return { step: { ...progress, direction: 'inspiration' }, volumeL: 0 };

    const stroke = measureStroke(flowSamples, phase);
    if (stroke && toSeconds(idleSampleCount) >= getEndPauseS(stroke)) {
      const direction = OPPOSITE_DIRECTIONS[stroke.direction];
      return { step: { ...addStroke(progress, stroke), direction }, volumeL: 0 };
    }
    const volumeL = stroke?.volumeL ?? getPhaseVolumeL(phase);
    return { step: { ...progress, direction: phase.direction }, volumeL };
  }

  return (rawSamples) => {
    appendSamples(correctSamples(rawSamples));
    return {
      ...assessLastPhase(),
      flowLps: Math.abs(flowSamples.at(-1) ?? 0),
      hasTimedOut: toSeconds(idleSampleCount) >= IDLE_TIMEOUT_S,
    };
  };
}
