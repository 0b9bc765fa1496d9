import { analyzePeakFlowTrial } from '@/src/clinical/peak-flow/analyze-peak-flow-trial';
import { createPeakFlowCoach } from '@/src/clinical/peak-flow/peak-flow-coach';
import {
  PEAK_FLOW_BLOW_COUNT,
  PEAK_FLOW_VARIATION_LIMIT_LPM,
  summarizePeakFlowTrials,
} from '@/src/clinical/peak-flow/summarize-peak-flow-trials';
import { createFlowVolumePlot } from '@/src/modules/spirometry/live/live-plots';
import type { LiveFrame } from '@/src/modules/spirometry/live/trial-recorder';
import { estimateExpectedValues } from '@/src/modules/spirometry/manoeuvres/expected-values';
import type {
  ManoeuvreDefinition,
  SessionProgress,
  TestState,
  TrialReviewModel,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import type { PeakFlowTrial } from '@/src/records/peak-flow-trial';
import { MAX_TRIAL_COUNT } from '@/src/records/trial-fields';
import { findRange } from '@/src/shared/charts/scale';
import { formatQuantity, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { buildTrialTable } from '@/src/shared/presentation/spirometry/trial-table';

const VARIATION_LIMIT_LPS = PEAK_FLOW_VARIATION_LIMIT_LPM / 60;

const t = getTranslator('peakFlow');

function formatLivePeakFlow({ flowSamples, expiration }: LiveFrame, units: Units): string {
  const { max } = findRange(flowSamples.slice(expiration.firstIndex, expiration.lastIndex + 1));
  return formatQuantity(max, units.peakFlow);
}

function reviewTrial(
  trial: PeakFlowTrial,
  { session, trials, units }: TestState<PeakFlowTrial>,
): TrialReviewModel {
  const tableTrials = trials.map((entry) => (entry.id === trial.id ? trial : entry));
  return {
    messages: [{ tone: 'success', title: t('recorded.title'), message: t('recorded.message') }],
    charts: [],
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
  const missingCount = summary?.missingBlowCount ?? PEAK_FLOW_BLOW_COUNT;
  const sentences: string[] = [t('missingBlows', { count: missingCount })];
  if (summary?.isVariable) {
    const difference = formatQuantity(summary.rangeLps, units.peakFlow);
    sentences.push(
      t('variable', { difference, limit: formatQuantity(VARIATION_LIMIT_LPS, units.peakFlow) }),
    );
  }
  const excludedCount = trials.filter(({ accepted }) => accepted === false).length;
  const requiredCount = Math.max(trials.length, PEAK_FLOW_BLOW_COUNT + excludedCount);
  return {
    title: summary
      ? t('best', { value: formatQuantity(summary.pefLps, units.peakFlow) })
      : t('noValue'),
    sentences,
    isComplete: missingCount === 0,
    trialLimit: Math.min(MAX_TRIAL_COUNT, requiredCount),
  };
}

export const PEAK_FLOW_MANOEUVRE: ManoeuvreDefinition<PeakFlowTrial> = {
  kind: 'peak',
  instruction: t('instruction'),
  hasPlateauMeter: false,
  readouts: [{ label: t('peakFlow'), formatValue: formatLivePeakFlow }],
  createCoach: createPeakFlowCoach,
  analyzeTrial: analyzePeakFlowTrial,
  createLivePlots: ({ session, units }) => [
    createFlowVolumePlot({
      ...estimateExpectedValues(session),
      series: [],
      units: { ...units, flow: units.peakFlow },
    }),
  ],
  reviewTrial,
  assessProgress,
};
