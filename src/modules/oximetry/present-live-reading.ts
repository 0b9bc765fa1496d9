import {
  classifySample,
  getReading,
  getSpo2Percent,
  SPO2_MIN_VALID_PERCENT,
} from '@/src/clinical/oximetry/classify-sample';
import { LOW_READING_LIMITS_PERCENT } from '@/src/clinical/oximetry/low-reading';
import { getTargetFlag } from '@/src/clinical/oximetry/spo2-target';
import type { OximeterReading } from '@/src/lib/bluetooth/device-link';
import { convertReading } from '@/src/modules/oximetry/convert-reading';
import type { OximetryContext } from '@/src/records/oximetry';
import { formatDecimal } from '@/src/shared/format/numbers';
import { getTranslator } from '@/src/shared/i18n/i18n';
import { formatSpo2 } from '@/src/shared/presentation/oximetry/oximetry-format';
import type { Tone } from '@/src/shared/theme/tokens';

const translate = getTranslator('oximetry');

const STATUS_TONES = {
  good: 'success',
  below_target: 'warning',
  above_target: 'warning',
  low: 'danger',
  below_range: 'danger',
  wrong_mode: 'warning',
  finger_out: 'info',
  poor_perfusion: 'info',
  device_flag: 'info',
  out_of_range: 'warning',
  missing: 'info',
  no_data: 'neutral',
} satisfies Record<string, Tone>;

/** A value is null when the oximeter gives none that can be trusted. */
type LiveReadingModel = {
  spo2: string | null;
  heartRate: string | null;
  perfusionIndex: string | null;
  message: string;
  tone: Tone;
};

function getLiveStatus(
  reading: OximeterReading | null,
  context: OximetryContext,
): keyof typeof STATUS_TONES {
  if (reading === null) return 'no_data';
  const { signalState } = reading;
  if (signalState === 'finger_out' || signalState === 'wrong_mode') return signalState;
  const sample = convertReading(reading);
  const spo2Percent = getSpo2Percent(sample) ?? Infinity;
  if (spo2Percent < SPO2_MIN_VALID_PERCENT) return 'below_range';
  if (spo2Percent < LOW_READING_LIMITS_PERCENT[context.spo2Target]) return 'low';
  const classification = classifySample(sample);
  if (classification.status === 'excluded') return classification.reason;
  return getTargetFlag(spo2Percent, context) ?? 'good';
}

function formatPerfusionIndex(indexPercent: number | null): string | null {
  if (indexPercent === null || indexPercent < 0 || indexPercent > 100) return null;
  return `${formatDecimal(indexPercent, 1)}%`;
}

export function presentLiveReading(
  reading: OximeterReading | null,
  context: OximetryContext,
): LiveReadingModel {
  const sample = reading && convertReading(reading);
  const spo2Percent = sample && getSpo2Percent(sample);
  const values = sample && getReading(sample);
  const status = getLiveStatus(reading, context);
  return {
    spo2: spo2Percent === null ? null : formatSpo2(spo2Percent, context.spo2Target),
    heartRate: values && formatDecimal(values.heartRateBpm, 0),
    perfusionIndex: reading && formatPerfusionIndex(reading.perfusionIndexPercent),
    message: translate(`liveStatus.${status}`, {
      limitPercent: LOW_READING_LIMITS_PERCENT[context.spo2Target],
    }),
    tone: STATUS_TONES[status],
  };
}
