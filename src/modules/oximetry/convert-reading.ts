import { classifySample, getSpo2Percent } from '@/src/clinical/oximetry/classify-sample';
import type { OximeterReading } from '@/src/lib/bluetooth/device-link';
import type { OximetrySample } from '@/src/records/oximetry';

const SIGNAL_STATUSES: Record<OximeterReading['signalState'], OximetrySample['signalStatus']> = {
  ok: 'ok',
  poor_perfusion: 'poor_perfusion',
  finger_out: 'device_flag',
  wrong_mode: 'device_flag',
  device_flag: 'device_flag',
};

/** Checks a device's reading. Without a usable SpO2, the sample stores only the reason. */
export function convertReading(reading: OximeterReading): OximetrySample {
  const { spo2Percent, heartRateBpm, signalState } = reading;
  const sample = { spo2Percent, heartRateBpm, signalStatus: SIGNAL_STATUSES[signalState] };
  const classification = classifySample(sample);
  if (classification.status !== 'excluded' || getSpo2Percent(sample) !== null) return sample;
  return { spo2Percent: null, heartRateBpm: null, signalStatus: classification.reason };
}
