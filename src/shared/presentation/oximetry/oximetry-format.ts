import { SPO2_MIN_VALID_PERCENT } from '@/src/clinical/oximetry/classify-sample';
import { DESATURATION_FALL_POINTS } from '@/src/clinical/oximetry/sit-to-stand';
import { SPO2_TARGET_RANGES } from '@/src/clinical/oximetry/spo2-target';
import type { OximetryContext } from '@/src/records/oximetry';
import type { Spo2Target } from '@/src/records/patient';
import { formatDecimal, MISSING_VALUE } from '@/src/shared/format/numbers';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { formatNearLimits } from '@/src/shared/presentation/format-near-limits';

const translate = getTranslator('oximetry');

const TIME_BELOW_LIMITS_PERCENT = [88, 90];

/** "95%"; "93.6%" next to a limit that the result reports on; "< 70%" below the valid range. */
export function formatSpo2(spo2Percent: number | null, spo2Target: Spo2Target): string {
  if (spo2Percent === null) return MISSING_VALUE;
  if (spo2Percent < SPO2_MIN_VALID_PERCENT) return translate('belowRange');
  const { minPercent, maxPercent } = SPO2_TARGET_RANGES[spo2Target];
  return `${formatNearLimits(spo2Percent, 0, { lower: [minPercent, ...TIME_BELOW_LIMITS_PERCENT], upper: [maxPercent] })}%`;
}

export function formatSpo2Target(spo2Target: Spo2Target): string {
  return translate('targetRange', SPO2_TARGET_RANGES[spo2Target]);
}

export function formatOxygenSupply({
  oxygenFlowLpm,
}: Pick<OximetryContext, 'oxygenFlowLpm'>): string {
  return oxygenFlowLpm === null ? translate('roomAir') : translate('oxygen', { oxygenFlowLpm });
}

export function formatFallPoints(fallPoints: number): string {
  const points = formatNearLimits(fallPoints, 1, { lower: [DESATURATION_FALL_POINTS] });
  return translate('points', { count: Number(points) });
}

/** Keeps the decimal of a median such as 95.5%, so that baseline minus nadir equals the fall. */
export function formatSitToStandSpo2(spo2Percent: number | null): string {
  if (spo2Percent === null) return MISSING_VALUE;
  if (spo2Percent < SPO2_MIN_VALID_PERCENT) return translate('belowRange');
  return `${formatDecimal(spo2Percent, Number.isInteger(spo2Percent) ? 0 : 1)}%`;
}

/** "20 s", "2 min" or "1 min 56 s". */
export function formatDuration(durationS: number): string {
  const minutes = Math.floor(durationS / 60);
  const seconds = durationS % 60;
  if (minutes === 0) return translate('duration.seconds', { seconds });
  if (seconds === 0) return translate('duration.minutes', { minutes });
  return translate('duration.minutesAndSeconds', { minutes, seconds });
}
