import type { OximeterReading } from '@/src/lib/bluetooth/device-link';
import type { OximeterDecoder } from '@/src/lib/bluetooth/oximeters/open-oximeter';
import { getValueInRange } from '@/src/lib/bluetooth/oximeters/value-range';

const MIN_PACKET_LENGTH = 10;
const INVALID_HEART_RATE = 511;

const WEAK_SIGNAL_FLAG = 1 << 1;
const SEARCHING_FLAG = 1 << 3;
const FINGER_POSITIONED_FLAG = 1 << 4;
const LOW_BATTERY_FLAG = 1 << 5;

function getSignalState(status: number): OximeterReading['signalState'] {
  if (!(status & FINGER_POSITIONED_FLAG)) return 'finger_out';
  if (status & WEAK_SIGNAL_FLAG) return 'poor_perfusion';
  return status & SEARCHING_FLAG ? 'device_flag' : 'ok';
}

/** Each notification is one big-endian packet that starts with its length and has no checksum. */
export function createNoninDecoder(onBatteryState?: (isLow: boolean) => void): OximeterDecoder {
  return (packet) => {
    if (packet.byteLength < MIN_PACKET_LENGTH) return [];
    const declaredLength = packet.getUint8(0);
    if (declaredLength < MIN_PACKET_LENGTH || declaredLength > packet.byteLength) return [];

    const status = packet.getUint8(1);
    onBatteryState?.((status & LOW_BATTERY_FLAG) !== 0);
    return [
      {
        spo2Percent: getValueInRange(packet.getUint8(7), 1, 100),
        heartRateBpm: getValueInRange(packet.getUint16(8), 1, INVALID_HEART_RATE - 1),
        perfusionIndexPercent: getValueInRange(packet.getUint16(3) / 100, 0.01, 100),
        signalState: getSignalState(status),
      },
    ];
  };
}
