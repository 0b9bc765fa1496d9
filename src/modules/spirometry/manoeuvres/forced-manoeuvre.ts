import { analyzeForcedTrial } from '@/src/clinical/forced/analyze-forced-trial';
import { hasUsableValue } from '@/src/clinical/forced/findings';
import { createForcedCoach } from '@/src/clinical/forced/forced-coach';
import { GRADE_A_TRIAL_COUNT, gradeSession } from '@/src/clinical/forced/grade-session';
import { applyPlateauWaiver, canWaivePlateau } from '@/src/clinical/forced/plateau-waiver';
import {
  getNextBlowGuidance,
  getStopAdvice,
  countAcceptableTrials,
} from '@/src/clinical/forced/session-guidance';
import { getTrialWarnings } from '@/src/clinical/forced/trial-warnings';
import {
  createForcedLivePlots,
  createForcedReviewCharts,
} from '@/src/modules/spirometry/manoeuvres/forced-charts';
import type {
  ManoeuvreDefinition,
  ReviewMessage,
  SessionProgress,
  TestState,
  TrialQuality,
  TrialReviewModel,
} from '@/src/modules/spirometry/manoeuvres/manoeuvre-definition';
import type { ErrorCode, ForcedTrial, WarningCode } from '@/src/records/forced-trial';
import { MAX_TRIAL_COUNT } from '@/src/records/trial-fields';
import { formatQuantity } from '@/src/shared/format/units';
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
  return { ...describeTrialCode(code), tone, advice: `advice.${code}`, badges };
}

function assessQuality(trial: ForcedTrial): TrialQuality {
  if (trial.fev1Status === 'acceptable' && trial.fvcStatus === 'acceptable') return 'acceptable';
  return hasUsableValue(trial) ? 'faulty' : 'unusable';
}

function buildStatusMessages(trial: ForcedTrial): ReviewMessage[] {
  const quality = assessQuality(trial);
  if (quality === 'acceptable') return [{ tone: 'success', title: t('review.acceptable') }];
  const tone = quality === 'faulty' ? 'warning' : 'danger';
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

function assessProgress({ session, trials, units }: TestState<ForcedTrial>): SessionProgress {
  const { isPlateauWaived } = session;
  const { ageYears } = session.demographics;
  const { grade, fev1Grade, fvcGrade } = gradeSession(trials, ageYears, isPlateauWaived);
  const guidance = getNextBlowGuidance(trials, ageYears, isPlateauWaived);
  const hasFev1Fallen = getStopAdvice(trials, ageYears, isPlateauWaived) === 'FEV1_FALL';
  const count = countAcceptableTrials(trials, ageYears, isPlateauWaived);
  const gaps = guidance.filter((entry) => entry.code !== 'MORE_ACCEPTABLE_TRIALS');

  const findings: string[] = gaps.map(({ code, differenceL }) =>
    t(`progress.${code}.finding`, { difference: formatQuantity(differenceL, units.volume) }),
  );
  if (fev1Grade !== fvcGrade)
    findings.unshift(t('progress.parameterGrades', { fev1Grade, fvcGrade }));
  return {
    title: t(
      count > GRADE_A_TRIAL_COUNT ? 'progress.countOverRequired' : 'progress.countOfRequired',
      {
        acceptableCount: count,
        requiredCount: GRADE_A_TRIAL_COUNT,
      },
    ),
    fraction: count / GRADE_A_TRIAL_COUNT,
    findings,
    requests: gaps.map(({ code, minimumL }) =>
      t(`progress.${code}.request`, { minimum: formatQuantity(minimumL, units.volume) }),
    ),
    isComplete: guidance.length === 0,
    trialLimit: MAX_TRIAL_COUNT,
    grade,
    safetyWarning: hasFev1Fallen ? t('progress.fev1Fall') : undefined,
    isPlateauWaiverOffered: isPlateauWaived || canWaivePlateau(trials, ageYears),
  };
}

export const FORCED_MANOEUVRE: ManoeuvreDefinition<ForcedTrial> = {
  kind: 'forced',
  hasPlateauMeter: true,
  hasIncentive: true,
  readouts: ['exhaled', 'time'],
  createCoach: createForcedCoach,
  analyzeTrial: analyzeForcedTrial,
  createLivePlots: createForcedLivePlots,
  assessQuality,
  reviewTrial,
  assessProgress,
};
