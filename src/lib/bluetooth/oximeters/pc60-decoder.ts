import type { OximeterReading } from '@/src/lib/bluetooth/device-link';
import type { OximeterDecoder } from '@/src/lib/bluetooth/oximeters/open-oximeter';
import { createPc60FrameReader, type Pc60Frame } from '@/src/lib/bluetooth/oximeters/pc60-frames';
import { getValueInRange } from '@/src/lib/bluetooth/oximeters/value-range';

const READING_LAYOUT = { group: 0x0f, type: 0x01, dataLength: 6 };
const MODE_LAYOUT = { group: 0x0f, type: 0x21, dataLength: 4 };
const BATTERY_LAYOUT = { group: 0xf0, type: 0x03, dataLength: 1 };

const CONTINUOUS_MODE = 2;
const LOWEST_BATTERY_LEVEL = 0;

const PROBE_OFF_FLAG = 0x02;
const LOW_PERFUSION_FLAG = 0x20;
/** Disconnected, searching for a pulse, probe fault and motion. */
const FAULT_MASK = 0x01 | 0x04 | 0x08 | 0x10;

type Pc60Listener = {
  onMode?: (isContinuous: boolean) => void;
  onBatteryState?: (isLow: boolean) => void;
};

function hasLayout({ group, type, data }: Pc60Frame, layout: typeof READING_LAYOUT): boolean {
  return group === layout.group && type === layout.type && data.length === layout.dataLength;
}

function getSignalState(status: number): OximeterReading['signalState'] {
  if (status & PROBE_OFF_FLAG) return 'finger_out';
  if (status & LOW_PERFUSION_FLAG) return 'poor_perfusion';
  return status & FAULT_MASK ? 'device_flag' : 'ok';
}

/** 0 marks an invalid value, even when the status is 0. */
function parseReading(data: number[]): OximeterReading {
  const [spo2Percent, heartRateLowByte, heartRateHighByte, perfusionIndex, status] = data;
  return {
    spo2Percent: getValueInRange(spo2Percent, 1, 100),
    heartRateBpm: getValueInRange((heartRateHighByte << 8) | heartRateLowByte, 1, 511),
    perfusionIndexPercent: perfusionIndex === 0 ? null : perfusionIndex / 10,
    signalState: getSignalState(status),
  };
}

/** Decodes the readings of every mode. The caller decides which mode it accepts. */
export function createPc60Decoder({ onMode, onBatteryState }: Pc60Listener = {}): OximeterDecoder {
  const readFrames = createPc60FrameReader();

  return (notification) => {
    const readings: OximeterReading[] = [];
    for (const frame of readFrames(notification)) {
      const [firstByte] = frame.data;
      if (hasLayout(frame, READING_LAYOUT)) readings.push(parseReading(frame.data));
      if (hasLayout(frame, MODE_LAYOUT)) onMode?.(firstByte === CONTINUOUS_MODE);
      if (hasLayout(frame, BATTERY_LAYOUT)) onBatteryState?.(firstByte === LOWEST_BATTERY_LEVEL);
    }
    return readings;
  };
}
