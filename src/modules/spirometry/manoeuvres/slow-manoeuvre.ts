import { analyzeSlowTrial } from '@/src/clinical/slow/analyze-slow-trial';
import {
  assessVcRepeatability,
  findSlowFault,
  REQUIRED_SLOW_TRIAL_COUNT,
  selectAcceptableSlowTrials,
  type SlowFault,
} from '@/src/clinical/slow/assess-slow-trials';
import { createSlowCoach } from '@/src/clinical/slow/slow-coach';
import { createSpirogramPlot } from '@/src/modules/spirometry/live/live-plots';
import { estimateExpectedValues } from '@/src/modules/spirometry/manoeuvres/expected-values';
import type {
  ManoeuvreDefinition,
  ReviewMessage,
  SessionProgress,
  TestState,
  TrialQuality,
  TrialReviewModel,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import type { ResultParam } from '@/src/records/result';
import type { SlowTrial } from '@/src/records/slow-trial';
import { MAX_TRIAL_COUNT } from '@/src/records/trial-fields';
import { buildSpirogramChart } from '@/src/shared/charts/volume-time-chart';
import type { PhraseKey } from '@/src/shared/feedback/patient-language';
import { formatQuantity, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { TileModel } from '@/src/shared/presentation/display-models';
import { getParamLabel } from '@/src/shared/presentation/labels';
import { describeRepeatability } from '@/src/shared/presentation/spirometry/spirometry-notices';

const REVIEW_CHART_HEIGHT = 220;
const FAULT_ADVICE: Record<SlowFault, PhraseKey> = {
  incompleteExpiration: 'advice.EARLY_TERMINATION',
  smallVc: 'advice.smallVc',
};

const t = getTranslator('slow');

function assessQuality(trial: SlowTrial, trials: readonly SlowTrial[]): TrialQuality {
  if (findSlowFault(trial, trials)) return 'unusable';
  return trial.icL === null ? 'faulty' : 'acceptable';
}

function buildMessage(trial: SlowTrial, fault: SlowFault | null): ReviewMessage {
  if (fault) {
    const advice = FAULT_ADVICE[fault];
    return {
      tone: 'danger',
      title: t(`${fault}.title`),
      explanation: t(`${fault}.explanation`),
      advice,
      badges: [t('unacceptable')],
    };
  }
  if (trial.icL !== null) return { tone: 'success', title: t('complete') };
  return {
    tone: 'warning',
    title: t('noBaseline.title'),
    explanation: t('noBaseline.explanation'),
    advice: 'advice.unstableBreathing',
  };
}

function buildTiles({ vcL, icL, vtL }: SlowTrial, hasFault: boolean, units: Units): TileModel[] {
  const volumes: [ResultParam, number | null][] = [
    ['VC', vcL],
    ['IC', icL],
    ['VT', vtL],
  ];
  return volumes.map(([param, volumeL]) => ({
    label: getParamLabel(param),
    value: formatQuantity(volumeL, units.volume),
    tone: hasFault ? 'neutral' : 'primary',
  }));
}

function reviewTrial(trial: SlowTrial, { trials, units }: TestState<SlowTrial>): TrialReviewModel {
  const { volumeSamples } = trial;
  const fault = findSlowFault(trial, trials);
  return {
    messages: [buildMessage(trial, fault)],
    charts: [
      {
        label: t('chart'),
        buildChart: (width) =>
          buildSpirogramChart({ width, height: REVIEW_CHART_HEIGHT, units, volumeSamples }),
      },
    ],
    tiles: buildTiles(trial, fault !== null, units),
  };
}

function assessProgress({ trials, units }: TestState<SlowTrial>): SessionProgress {
  const acceptableTrials = selectAcceptableSlowTrials(trials);
  const count = acceptableTrials.length;
  const repeatabilityTexts = describeRepeatability('VC', assessVcRepeatability(trials), units);
  const isRepeatable = repeatabilityTexts.length === 0;
  const value = formatQuantity(acceptableTrials.at(0)?.vcL ?? null, units.volume);
  return {
    title: t(count > REQUIRED_SLOW_TRIAL_COUNT ? 'countOverRequired' : 'countOfRequired', {
      acceptableCount: count,
      requiredCount: REQUIRED_SLOW_TRIAL_COUNT,
    }),
    fraction: count / REQUIRED_SLOW_TRIAL_COUNT,
    findings: count > 0 ? [t('largestVc', { value }), ...repeatabilityTexts] : [],
    requests: isRepeatable ? [] : [t('anotherTrial')],
    isComplete: count >= REQUIRED_SLOW_TRIAL_COUNT && isRepeatable,
    trialLimit: MAX_TRIAL_COUNT,
  };
}

export const SLOW_MANOEUVRE: ManoeuvreDefinition<SlowTrial> = {
  kind: 'slow',
  hasPlateauMeter: true,
  hasIncentive: false,
  readouts: ['exhaled', 'time'],
  createCoach: createSlowCoach,
  analyzeTrial: analyzeSlowTrial,
  createLivePlots: (state) => [
    createSpirogramPlot({ ...estimateExpectedValues(state), units: state.units }),
  ],
  assessQuality,
  reviewTrial,
  assessProgress,
};
