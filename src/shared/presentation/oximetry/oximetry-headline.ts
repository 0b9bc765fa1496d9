import {
  getOximetryContext,
  type OximetryEvaluation,
} from '@/src/clinical/oximetry/evaluate-oximetry';
import { isRecordingTooShort, type SignalQuality } from '@/src/clinical/oximetry/signal-quality';
import type { OximetryContext } from '@/src/records/oximetry';
import type { Session } from '@/src/records/session';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { BadgeModel, HeadlineModel } from '@/src/shared/presentation/display-models';
import { formatOximetryConclusion } from '@/src/shared/presentation/oximetry/oximetry-conclusion';
import { formatOxygenSupply } from '@/src/shared/presentation/oximetry/oximetry-format';
import { buildOximetrySentences } from '@/src/shared/presentation/oximetry/oximetry-sentences';
import type { Tone } from '@/src/shared/theme/tokens';

const translate = getTranslator('oximetry');

const SIGNAL_TONES: Record<SignalQuality['level'], Tone> = {
  good: 'success',
  limited: 'warning',
  insufficient: 'danger',
};

function formatSignalQuality(signalQuality: SignalQuality): string {
  if (isRecordingTooShort(signalQuality)) return translate('signal.tooShort');
  const { level, goodSignalPercent } = signalQuality;
  // Rounding down keeps 79.6% from reading as the 80% that a good signal needs.
  return translate(`signal.${level}`, { percent: Math.floor(goodSignalPercent) });
}

function buildBadges(
  { signalQuality, heartRateFlag }: OximetryEvaluation,
  context: OximetryContext,
): BadgeModel[] {
  const badges: BadgeModel[] = [
    { label: formatSignalQuality(signalQuality), tone: SIGNAL_TONES[signalQuality.level] },
    { label: formatOxygenSupply(context), tone: 'neutral' },
  ];
  if (heartRateFlag) {
    badges.unshift({ label: translate(`heartRateFlag.${heartRateFlag}`), tone: 'danger' });
  }
  if (context.partialReason) badges.push({ label: translate('partial'), tone: 'warning' });
  return badges;
}

/** The title is the stored conclusion. The sentences and badges describe the samples. */
export function buildOximetryHeadline(
  session: Session,
  evaluation: OximetryEvaluation,
): HeadlineModel {
  const context = getOximetryContext(session);
  return {
    title: formatOximetryConclusion(session),
    sentences: buildOximetrySentences(evaluation, context),
    badges: buildBadges(evaluation, context),
    grade: null,
  };
}
