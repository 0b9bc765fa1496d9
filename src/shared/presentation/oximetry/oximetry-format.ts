import { SPO2_MIN_VALID_PERCENT } from '@/src/clinical/oximetry/classify-sample';
import {
  LOW_HEART_RATE_MAX_BPM,
  NORMAL_HEART_RATE_MAX_BPM,
} from '@/src/clinical/oximetry/resting-heart-rate';
import { DESATURATION_FALL_POINTS } from '@/src/clinical/oximetry/sit-to-stand';
import { SPO2_TARGET_RANGES } from '@/src/clinical/oximetry/spo2-target';
import type { OximetryContext } from '@/src/records/oximetry';
import type { Spo2Target } from '@/src/records/patient';
import { MISSING_VALUE } from '@/src/shared/format/numbers';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { formatNearLimits } from '@/src/shared/presentation/format-near-limits';

const translate = getTranslator('oximetry');

/** The limits that a result or the live screen reports on, other than the target. */
const REPORTED_LIMITS_PERCENT = [80, 85, 88, 90];

/**
 * "95%"; "93.6%" next to a limit; "< 70%" below the valid range. A median such as 95.5% keeps its
 * decimal, so that baseline minus nadir equals the fall.
 */
export function formatSpo2(spo2Percent: number | null, spo2Target: Spo2Target): string {
  if (spo2Percent === null) return MISSING_VALUE;
  if (spo2Percent < SPO2_MIN_VALID_PERCENT) return translate('belowRange');
  const { minPercent, maxPercent } = SPO2_TARGET_RANGES[spo2Target];
  const limits = { lower: [minPercent, ...REPORTED_LIMITS_PERCENT], upper: [maxPercent] };
  return `${formatNearLimits(spo2Percent, spo2Percent % 1 === 0.5 ? 1 : 0, limits)}%`;
}

export function formatHeartRate(heartRateBpm: number | null): string {
  if (heartRateBpm === null) return MISSING_VALUE;
  const limits = { upper: [LOW_HEART_RATE_MAX_BPM, NORMAL_HEART_RATE_MAX_BPM] };
  return translate('heartRate', { value: formatNearLimits(heartRateBpm, 0, limits) });
}

export function formatSpo2Target(spo2Target: Spo2Target): string {
  return translate('targetRange', SPO2_TARGET_RANGES[spo2Target]);
}

export function formatOxygenSupply({
  oxygenFlowLpm,
}: Pick<OximetryContext, 'oxygenFlowLpm'>): string {
  return oxygenFlowLpm === null ? translate('roomAir') : translate('oxygen', { oxygenFlowLpm });
}

/** "7" or "6.5". */
export function formatFallValue(fallPoints: number): string {
  const decimalCount = Number.isInteger(fallPoints) ? 0 : 1;
  return formatNearLimits(fallPoints, decimalCount, { lower: [DESATURATION_FALL_POINTS] });
}

export function formatFallPoints(fallPoints: number): string {
  return translate('points', { count: Number(formatFallValue(fallPoints)) });
}

/** "20 s", "2 min" or "1 min 56 s". */
export function formatDuration(durationS: number): string {
  const minutes = Math.floor(durationS / 60);
  const seconds = durationS % 60;
  if (minutes === 0) return translate('duration.seconds', { seconds });
  if (seconds === 0) return translate('duration.minutes', { minutes });
  return translate('duration.minutesAndSeconds', { minutes, seconds });
}
