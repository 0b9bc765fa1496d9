import type { OximeterReading } from '@/src/lib/bluetooth/device-link';
import type { OximeterDecoder } from '@/src/lib/bluetooth/oximeters/open-oximeter';
import { getValueInRange } from '@/src/lib/bluetooth/oximeters/value-range';

const PACKET_LENGTH = 5;
/** Set in the first byte of a packet, and in no other. */
const SYNC_BIT = 0x80;
/** Starts a packet of the maker's newer protocol. BCI never has two sync bits in succession. */
const OTHER_PROTOCOL_HEADER = 0xffaa;

// Flags in byte 0.
const NO_SIGNAL_FLAG = 1 << 4;
const PROBE_UNPLUGGED_FLAG = 1 << 5;
// Flags in byte 2.
const NO_FINGER_FLAG = 1 << 4;
const SEARCHING_FLAG = 1 << 5;
const HEART_RATE_HIGH_BIT = 1 << 6;

function getSignalState(packet: Uint8Array): OximeterReading['signalState'] {
  if (packet[0] & PROBE_UNPLUGGED_FLAG || packet[2] & NO_FINGER_FLAG) return 'finger_out';
  return packet[0] & NO_SIGNAL_FLAG || packet[2] & SEARCHING_FLAG ? 'device_flag' : 'ok';
}

/** The invalid markers are an SpO2 of 127 and a heart rate of 255. */
function parsePacket(packet: Uint8Array): OximeterReading {
  return {
    spo2Percent: getValueInRange(packet[4], 35, 100),
    heartRateBpm: getValueInRange(((packet[2] & HEART_RATE_HIGH_BIT) << 1) | packet[3], 25, 250),
    perfusionIndexPercent: null,
    signalState: getSignalState(packet),
  };
}

/** Decodes the BCI protocol, whose packets can span notifications and have no checksum. */
export function createBerryMedDecoder(onOtherProtocol?: () => void): OximeterDecoder {
  const packet = new Uint8Array(PACKET_LENGTH);
  let byteCount = 0;

  return (notification) => {
    const { byteLength } = notification;
    const readings: OximeterReading[] = [];
    if (byteLength >= 2 && notification.getUint16(0) === OTHER_PROTOCOL_HEADER) {
      byteCount = 0;
      onOtherProtocol?.();
      return readings;
    }
    for (let offset = 0; offset < byteLength; offset++) {
      const byte = notification.getUint8(offset);
      if (byte & SYNC_BIT) byteCount = 0;
      else if (byteCount === 0) continue;

      packet[byteCount] = byte;
      byteCount = (byteCount + 1) % PACKET_LENGTH;
      if (byteCount === 0) readings.push(parsePacket(packet));
    }
    return readings;
  };
}
