import { analyzeForcedTrial } from '@/src/clinical/forced/analyze-forced-trial';
import { analyzePeakFlowTrial } from '@/src/clinical/peak-flow/analyze-peak-flow-trial';
import { createPeakFlowCoach } from '@/src/clinical/peak-flow/peak-flow-coach';
import {
  PEAK_FLOW_BLOW_COUNT,
  summarizePeakFlowTrials,
} from '@/src/clinical/peak-flow/summarize-peak-flow-trials';
import { createFlowVolumePlot } from '@/src/modules/spirometry/live/live-plots';
import { estimateExpectedValues } from '@/src/modules/spirometry/manoeuvres/expected-values';
import type {
  ManoeuvreDefinition,
  ReviewChart,
  SessionProgress,
  TestState,
  TrialReviewModel,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import type { PeakFlowTrial } from '@/src/records/peak-flow-trial';
import { MAX_TRIAL_COUNT } from '@/src/records/trial-fields';
import { buildFlowVolumeChart } from '@/src/shared/charts/flow-volume-chart';
import { formatQuantity } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { describePeakFlowSpread } from '@/src/shared/presentation/spirometry/spirometry-notices';
import { buildTrialTable } from '@/src/shared/presentation/spirometry/trial-table';

const REVIEW_CHART_HEIGHT = 220;

const t = getTranslator('peakFlow');

/** Draws trial as a forced blow. The summary omits FEV1 and FVC, which a short blow does not give. */
function createCharts(trial: PeakFlowTrial, { session, units }: TestState): ReviewChart[] {
  const analysis = analyzeForcedTrial(trial.flowSamples, session.demographics.ageYears);
  if (!analysis) return [];
  const buildChart: ReviewChart['buildChart'] = (width) => ({
    ...buildFlowVolumeChart({
      width,
      maxHeight: REVIEW_CHART_HEIGHT,
      units: { ...units, flow: units.peakFlow },
      series: [{ trial: { ...trial, ...analysis }, style: 'current' }],
    }),
    summary: t('chartSummary', { value: formatQuantity(trial.pefLps, units.peakFlow) }),
  });
  return [{ label: t('peakFlow'), buildChart }];
}

function reviewTrial(trial: PeakFlowTrial, state: TestState<PeakFlowTrial>): TrialReviewModel {
  const { session, trials, units } = state;
  const tableTrials = trials.map((entry) => (entry.id === trial.id ? trial : entry));
  return {
    messages: [{ tone: 'success', title: t('recorded') }],
    charts: createCharts(trial, state),
    tiles: [
      {
        label: t('peakFlow'),
        value: formatQuantity(trial.pefLps, units.peakFlow),
        tone: 'primary',
      },
    ],
    table: buildTrialTable({ session, trials: tableTrials, results: [] }, units),
  };
}

function assessProgress({ trials, units }: TestState<PeakFlowTrial>): SessionProgress {
  const summary = summarizePeakFlowTrials(trials);
  const count = trials.filter(({ accepted }) => accepted).length;
  const isFlagged = count >= PEAK_FLOW_BLOW_COUNT && summary?.isVariable === true;
  const excludedCount = trials.filter(({ accepted }) => accepted === false).length;
  const requiredCount = Math.max(
    trials.length + (isFlagged ? 1 : 0),
    PEAK_FLOW_BLOW_COUNT + excludedCount,
  );
  return {
    title: t(count > PEAK_FLOW_BLOW_COUNT ? 'countOverRequired' : 'countOfRequired', {
      acceptableCount: count,
      requiredCount: PEAK_FLOW_BLOW_COUNT,
    }),
    fraction: count / PEAK_FLOW_BLOW_COUNT,
    findings: summary
      ? [
          t('best', { value: formatQuantity(summary.pefLps, units.peakFlow) }),
          ...describePeakFlowSpread(summary, units),
        ]
      : [],
    requests: isFlagged ? [t('anotherBlow')] : [],
    isComplete: count >= PEAK_FLOW_BLOW_COUNT && !isFlagged,
    trialLimit: Math.min(MAX_TRIAL_COUNT, requiredCount),
  };
}

export const PEAK_FLOW_MANOEUVRE: ManoeuvreDefinition<PeakFlowTrial> = {
  kind: 'peak',
  hasPlateauMeter: false,
  hasIncentive: false,
  readouts: ['peakFlow'],
  createCoach: createPeakFlowCoach,
  analyzeTrial: analyzePeakFlowTrial,
  createLivePlots: (state) => [
    createFlowVolumePlot({
      ...estimateExpectedValues(state),
      series: [],
      units: { ...state.units, flow: state.units.peakFlow },
    }),
  ],
  assessQuality: () => 'acceptable',
  reviewTrial,
  assessProgress,
};
