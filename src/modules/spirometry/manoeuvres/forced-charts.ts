import {
  createFlowVolumePlot,
  createVolumeTimePlot,
  type LivePlot,
} from '@/src/modules/spirometry/live/live-plots';
import {
  estimateExpectedValues,
  getPredictedFvcL,
} from '@/src/modules/spirometry/manoeuvres/expected-values';
import type {
  ReviewChart,
  TestState,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import type { ErrorCode, ForcedTrial } from '@/src/records/forced-trial';
import { buildFlowVolumeChart } from '@/src/shared/charts/flow-volume-chart';
import type { ForcedSeries } from '@/src/shared/charts/forced-series';
import { buildVolumeTimeChart } from '@/src/shared/charts/volume-time-chart';
import { getTranslator } from '@/src/shared/i18n/i18n';

/** At 2 L/s per litre, an adult's curve is about as high as it is wide. */
const FLOW_VOLUME_HEIGHT = 280;
const FULL_LOOP_HEIGHT = 400;
const VOLUME_TIME_HEIGHT = 200;
/** The end of a blow is a few pixels of the flow-volume curve and most of the volume-time curve. */
const END_OF_BLOW_CODES: ErrorCode[] = ['NO_PLATEAU', 'EARLY_TERMINATION', 'LEAK', 'ZERO_FLOW'];

const t = getTranslator('spirometry');

function buildBackgroundSeries(
  { trials, baselineTrial }: TestState<ForcedTrial>,
  foregroundTrialId?: string,
): ForcedSeries[] {
  const series = trials
    .filter(({ id, accepted }) => accepted && id !== foregroundTrialId)
    .map((trial): ForcedSeries => ({ trial, style: baselineTrial ? 'earlierPost' : 'earlier' }));
  if (baselineTrial)
    series.push({ trial: baselineTrial, style: 'current', label: t('live.bestPre') });
  return series;
}

export function createForcedLivePlots(state: TestState<ForcedTrial>): LivePlot[] {
  const { session, units } = state;
  const options = {
    ...estimateExpectedValues(state),
    units,
    series: buildBackgroundSeries(state),
  };
  return [
    createFlowVolumePlot(options),
    createVolumeTimePlot({ ...options, predictedFvcL: getPredictedFvcL(session) }),
  ];
}

export function createForcedReviewCharts(
  trial: ForcedTrial,
  state: TestState<ForcedTrial>,
): ReviewChart[] {
  const { session, units, baselineTrial } = state;
  const hasInspiratoryLimb = trial.errorCodes.includes('INCOMPLETE_INSPIRATION');
  const foreground: ForcedSeries = baselineTrial
    ? { trial, style: 'post', label: t('live.post') }
    : { trial, style: 'current' };
  const series = [
    ...buildBackgroundSeries(state, trial.id),
    { ...foreground, hasFaultMarkers: true },
  ];
  return [
    {
      label: t('review.flowVolume'),
      buildChart: (width) =>
        buildFlowVolumeChart({
          width,
          maxHeight: hasInspiratoryLimb ? FULL_LOOP_HEIGHT : FLOW_VOLUME_HEIGHT,
          units,
          series,
          hasInspiratoryLimb,
        }),
    },
    {
      label: t('review.volumeTime'),
      isPreferred: END_OF_BLOW_CODES.includes(trial.errorCodes[0]),
      buildChart: (width) =>
        buildVolumeTimeChart({
          width,
          height: VOLUME_TIME_HEIGHT,
          units,
          series,
          predictedFvcL: getPredictedFvcL(session),
        }),
    },
  ];
}
