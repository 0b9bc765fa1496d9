import { analyzeForcedTrial } from '@/src/clinical/forced/analyze-forced-trial';
import { createForcedCoach } from '@/src/clinical/forced/forced-coach';
import { gradeSession } from '@/src/clinical/forced/grade-session';
import { applyPlateauWaiver, canWaivePlateau } from '@/src/clinical/forced/plateau-waiver';
import {
  getNextBlowGuidance,
  getStopAdvice,
  type NextBlowGuidance,
} from '@/src/clinical/forced/session-guidance';
import { getTrialWarnings } from '@/src/clinical/forced/trial-warnings';
import { hasUsableValue } from '@/src/modules/spirometry/flow-trial';
import { EXPIRATION_READOUTS } from '@/src/modules/spirometry/live/live-readouts';
import {
  createForcedLivePlots,
  createForcedReviewCharts,
} from '@/src/modules/spirometry/manoeuvres/forced-charts';
import type {
  ManoeuvreDefinition,
  ReviewMessage,
  SessionProgress,
  TestState,
  TrialReviewModel,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import type { ErrorCode, ForcedTrial, WarningCode } from '@/src/records/forced-trial';
import { MAX_TRIAL_COUNT } from '@/src/records/trial-fields';
import { formatQuantity, type Units } from '@/src/shared/format/units';
import { getTranslator } from '@/src/shared/i18n/i18n';
import {
  buildStatusTiles,
  describeTrialCode,
} from '@/src/shared/presentation/spirometry/trial-messages';
import type { Tone } from '@/src/shared/theme/tokens';

const t = getTranslator('spirometry');

function buildCodeMessage(
  code: ErrorCode | WarningCode,
  tone: Tone,
  badges?: string[],
): ReviewMessage {
  const { title, coaching } = describeTrialCode(code);
  return { tone, title, message: t('review.coaching', { coaching }), badges };
}

function buildStatusMessages(trial: ForcedTrial): ReviewMessage[] {
  if (trial.fev1Status === 'acceptable' && trial.fvcStatus === 'acceptable') {
    return [
      {
        tone: 'success',
        title: t('review.acceptableTitle'),
        message: t('review.acceptableMessage'),
      },
    ];
  }
  const tone = hasUsableValue(trial) ? 'warning' : 'danger';
  return trial.errorCodes.map((code, index) =>
    buildCodeMessage(code, tone, index === 0 ? [t('review.unacceptable'), code] : [code]),
  );
}

function reviewTrial(trial: ForcedTrial, state: TestState<ForcedTrial>): TrialReviewModel {
  const { session, trials, units } = state;
  const effectiveTrials = applyPlateauWaiver(
    trials,
    session.demographics.ageYears,
    session.isPlateauWaived,
  );
  const effectiveTrial = effectiveTrials.find(({ id }) => id === trial.id) ?? trial;
  const warnings = getTrialWarnings(trial, trials).map((code) => buildCodeMessage(code, 'info'));
  return {
    messages: [...buildStatusMessages(effectiveTrial), ...warnings],
    charts: createForcedReviewCharts(trial, state),
    tiles: buildStatusTiles(effectiveTrial, units),
  };
}

function formatGuidance(guidance: NextBlowGuidance, { volume: unit }: Units): string {
  if (guidance.code === 'MORE_ACCEPTABLE_TRIALS') {
    return t('progress.MORE_ACCEPTABLE_TRIALS', { count: guidance.trialCount });
  }
  return t(`progress.${guidance.code}`, {
    difference: formatQuantity(guidance.differenceL, unit),
    minimum: formatQuantity(guidance.minimumL, unit),
  });
}

function assessProgress({ session, trials, units }: TestState<ForcedTrial>): SessionProgress {
  const { isPlateauWaived } = session;
  const { ageYears } = session.demographics;
  const { grade, fev1Grade, fvcGrade } = gradeSession(trials, ageYears, isPlateauWaived);
  const guidance = getNextBlowGuidance(trials, ageYears, isPlateauWaived);
  const hasFev1Fallen = getStopAdvice(trials, ageYears, isPlateauWaived) === 'FEV1_FALL';
  const isComplete = guidance.length === 0;

  const sentences = guidance.map((entry) => formatGuidance(entry, units));
  if (isComplete) sentences.push(t('progress.qualityMet'));
  if (fev1Grade !== fvcGrade)
    sentences.unshift(t('progress.parameterGrades', { fev1Grade, fvcGrade }));
  return {
    title: t('progress.grade', { grade }),
    sentences,
    isComplete,
    trialLimit: MAX_TRIAL_COUNT,
    grade,
    safetyWarning: hasFev1Fallen ? t('progress.fev1Fall') : undefined,
    isPlateauWaiverOffered: isPlateauWaived || canWaivePlateau(trials, ageYears),
  };
}

export const FORCED_MANOEUVRE: ManoeuvreDefinition<ForcedTrial> = {
  kind: 'forced',
  instruction: t('ready.forced'),
  hasPlateauMeter: true,
  readouts: EXPIRATION_READOUTS,
  createCoach: createForcedCoach,
  analyzeTrial: analyzeForcedTrial,
  createLivePlots: createForcedLivePlots,
  reviewTrial,
  assessProgress,
};
