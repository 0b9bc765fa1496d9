import { analyzeSlowTrial } from '@/src/clinical/slow/analyze-slow-trial';
import { createSlowCoach } from '@/src/clinical/slow/slow-coach';
import { summarizeSlowTrials } from '@/src/clinical/slow/summarize-slow-trials';
import { hasFault } from '@/src/modules/spirometry/flow-trial';
import { createSpirogramPlot } from '@/src/modules/spirometry/live/live-plots';
import { EXPIRATION_READOUTS } from '@/src/modules/spirometry/live/live-readouts';
import { estimateExpectedValues } from '@/src/modules/spirometry/manoeuvres/expected-values';
import type {
  ManoeuvreDefinition,
  ReviewMessage,
  SessionProgress,
  TestState,
  TrialReviewModel,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import type { ResultParam } from '@/src/records/result';
import type { SlowTrial } from '@/src/records/slow-trial';
import { MAX_TRIAL_COUNT } from '@/src/records/trial-fields';
import { buildSpirogramChart } from '@/src/shared/charts/volume-time-chart';
import { formatQuantity, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { TileModel } from '@/src/shared/presentation/display-models';
import { getParamLabel } from '@/src/shared/presentation/labels';

/** ATS/ERS 2019 asks for at least three VC manoeuvres. */
const REQUIRED_TRIAL_COUNT = 3;
const REVIEW_CHART_HEIGHT = 220;

const t = getTranslator('slow');

function buildVolumeTile(param: ResultParam, volumeL: number | null, units: Units): TileModel {
  return {
    label: getParamLabel(param),
    value: formatQuantity(volumeL, units.volume),
    tone: 'primary',
  };
}

function reviewTrial(trial: SlowTrial, { units }: TestState<SlowTrial>): TrialReviewModel {
  const { volumeSamples, vcL, icL, vtL } = trial;
  const message: ReviewMessage = hasFault(trial)
    ? { tone: 'warning', title: t('noBaseline.title'), message: t('noBaseline.message') }
    : { tone: 'success', title: t('complete.title'), message: t('complete.message') };
  return {
    messages: [message],
    charts: [
      {
        label: t('chart'),
        buildChart: (width) =>
          buildSpirogramChart({ width, height: REVIEW_CHART_HEIGHT, units, volumeSamples }),
      },
    ],
    tiles: [
      buildVolumeTile('VC', vcL, units),
      buildVolumeTile('IC', icL, units),
      buildVolumeTile('VT', vtL, units),
    ],
  };
}

function assessProgress({ trials, units }: TestState<SlowTrial>): SessionProgress {
  const summary = summarizeSlowTrials(trials);
  const acceptedCount = trials.filter(({ accepted }) => accepted).length;
  const missingCount = Math.max(0, REQUIRED_TRIAL_COUNT - acceptedCount);
  return {
    title: summary
      ? t('largestVc', { value: formatQuantity(summary.vcL, units.volume) })
      : t('noValue'),
    sentences: [t('missingTrials', { count: missingCount })],
    isComplete: missingCount === 0,
    trialLimit: MAX_TRIAL_COUNT,
  };
}

export const SLOW_MANOEUVRE: ManoeuvreDefinition<SlowTrial> = {
  kind: 'slow',
  instruction: t('instruction'),
  hasPlateauMeter: true,
  readouts: EXPIRATION_READOUTS,
  createCoach: createSlowCoach,
  analyzeTrial: analyzeSlowTrial,
  createLivePlots: ({ session, units }) => [
    createSpirogramPlot({ ...estimateExpectedValues(session), units }),
  ],
  reviewTrial,
  assessProgress,
};
