import {
  getOximetryContext,
  getStoredFinding,
  type OximetryFinding,
} from '@/src/clinical/oximetry/evaluate-oximetry';
import { LOW_READING_LIMITS_PERCENT } from '@/src/clinical/oximetry/low-reading';
import { getHeartRateFlag } from '@/src/clinical/oximetry/resting-heart-rate';
import type { Session } from '@/src/records/session';
import { getTranslator } from '@/src/shared/i18n/i18n';
import type { KeyValueModel } from '@/src/shared/presentation/display-models';
import { getParamLabel } from '@/src/shared/presentation/labels';
import {
  formatDuration,
  formatHeartRate,
  formatSpo2,
} from '@/src/shared/presentation/oximetry/oximetry-format';
import type { Tone } from '@/src/shared/theme/tokens';

const translate = getTranslator('oximetry');

type Figure = 'minimum' | 'resting' | 'change';

/** figure is the SpO2 value that a list shows beside the finding. */
const FINDING_DISPLAYS: Record<OximetryFinding, { figure?: Figure; tone: Tone }> = {
  severe_hypoxaemia: { figure: 'minimum', tone: 'danger' },
  desaturation: { figure: 'change', tone: 'danger' },
  below_range_readings: { figure: 'minimum', tone: 'danger' },
  low_reading: { figure: 'minimum', tone: 'danger' },
  low_heart_rate: { figure: 'resting', tone: 'warning' },
  high_heart_rate: { figure: 'resting', tone: 'warning' },
  below_target: { figure: 'resting', tone: 'warning' },
  above_target: { figure: 'resting', tone: 'warning' },
  insufficient_signal: { tone: 'neutral' },
  exertion_inconclusive: { tone: 'neutral' },
  no_desaturation: { figure: 'change', tone: 'primary' },
  above_target_on_air: { figure: 'resting', tone: 'primary' },
  target_met: { figure: 'resting', tone: 'primary' },
};

/** Sessions of algorithm version 1 have a minimum and a mean, but no baseline or nadir. */
function formatFigures(session: Session): Record<Figure, string> {
  const { spo2Target } = getOximetryContext(session);
  const { spo2MinPercent, spo2MeanPercent, spo2BaselinePercent, spo2NadirPercent } =
    session.summary;
  const restingPercent = spo2BaselinePercent ?? spo2MeanPercent;
  const minimum = session.summary.hasSpo2BelowRange
    ? translate('belowRange')
    : formatSpo2(spo2MinPercent, spo2Target);
  const resting = restingPercent === null ? '' : formatSpo2(restingPercent, spo2Target);
  const change =
    spo2NadirPercent === null
      ? minimum
      : translate('list.change', { from: resting, to: formatSpo2(spo2NadirPercent, spo2Target) });
  return { minimum, resting, change };
}

/** True when the stored finding is about a low SpO2 value, not about a mean or the signal. */
export function hasLowSpo2Finding(session: Session): boolean {
  const finding = getStoredFinding(session);
  return finding !== null && FINDING_DISPLAYS[finding].tone === 'danger';
}

function getLowLimitPercent(session: Session): number {
  return LOW_READING_LIMITS_PERCENT[getOximetryContext(session).spo2Target];
}

function hasLowMinimum(session: Session): boolean {
  return (session.summary.spo2MinPercent ?? Infinity) < getLowLimitPercent(session);
}

/** The stored conclusion. It needs no samples. */
export function formatOximetryConclusion(session: Session): string {
  return translate(`finding.${getStoredFinding(session) ?? 'none'}`, {
    ...formatFigures(session),
    heartRate: formatHeartRate(session.summary.restingHeartRateBpm),
  });
}

export function getOximetryTone(session: Session): Tone {
  if (hasLowMinimum(session) && !hasLowSpo2Finding(session)) return 'warning';
  const finding = getStoredFinding(session);
  return finding ? FINDING_DISPLAYS[finding].tone : 'primary';
}

function listHeartRateValues({ summary, demographics }: Session): KeyValueModel[] {
  const flag = getHeartRateFlag(summary.restingHeartRateBpm, demographics.ageYears);
  const value = formatHeartRate(summary.restingHeartRateBpm);
  return flag ? [{ label: translate(`heartRateFlag.${flag}`), value }] : [];
}

function listLowDurationValues(session: Session): KeyValueModel[] {
  const { spo2LowDurationS } = session.summary;
  const label = translate('list.timeBelow', { limitPercent: getLowLimitPercent(session) });
  return spo2LowDurationS === null ? [] : [{ label, value: formatDuration(spo2LowDurationS) }];
}

/** The values of a history row, the most serious first. */
export function buildOximetryListValues(session: Session): KeyValueModel[] {
  const finding = getStoredFinding(session);
  const figures = formatFigures(session);
  const minimum = { label: getParamLabel('SPO2_MIN'), value: figures.minimum };
  if (finding === null) return [minimum];

  const { figure } = FINDING_DISPLAYS[finding];
  const conclusion = {
    label: translate(`list.finding.${finding}`),
    value: figure ? figures[figure] : '',
  };
  const heartRates = listHeartRateValues(session);
  if (hasLowSpo2Finding(session)) {
    return [conclusion, ...listLowDurationValues(session), ...heartRates];
  }
  if (hasLowMinimum(session)) return [minimum, ...heartRates, conclusion];
  if (session.summary.spo2MinPercent !== null) return [...heartRates, conclusion, minimum];
  // Algorithm version 1 stored no minimum with an insufficient signal, however low it was.
  return session.algorithmVersion === 1
    ? [conclusion, { ...minimum, value: translate('list.seeResult') }]
    : [...heartRates, conclusion];
}
