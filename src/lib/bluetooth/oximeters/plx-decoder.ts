import type { OximeterReading } from '@/src/lib/bluetooth/device-link';

/** +INFINITY, NaN, NRes, a reserved value and -INFINITY. */
const SFLOAT_SPECIAL_RANGE = { min: 0x07fe, max: 0x0802 };

const MANDATORY_LENGTH = 5;
/** Indexed by bit number in the flags byte, which is also the order of the fields. */
const OPTIONAL_FIELD_LENGTHS = [4, 4, 2, 3, 2];

const LOW_PERFUSION_FLAG = 1 << 5;
const FINGER_OUT_FLAG = 1 << 11;
const SENSOR_EXCLUSION_MASK = 0xfdfe;
/** Real devices omit the "validated" and "fully qualified" bits, so neither is required. */
const MEASUREMENT_EXCLUSION_MASK = 0xfe40;

type ValuePair = Pick<OximeterReading, 'spo2Percent' | 'heartRateBpm'>;

type ContinuousMeasurement = {
  normal: ValuePair;
  fast: ValuePair | null;
  slow: ValuePair | null;
  measurementStatus: number | null;
  sensorStatus: number | null;
  pulseAmplitudeIndexPercent: number | null;
};

/** IEEE 11073-20601 SFLOAT: a 4-bit signed base-10 exponent above a 12-bit signed mantissa. */
export function parseSfloat(packet: DataView, offset: number): number | null {
  const bits = packet.getUint16(offset, true);
  if (bits >= SFLOAT_SPECIAL_RANGE.min && bits <= SFLOAT_SPECIAL_RANGE.max) return null;

  // Shifting a field to the top of 32 bits and back extends its sign.
  const exponent = (bits << 16) >> 28;
  const mantissa = (bits << 20) >> 20;
  // Division gives the nearest double: 101 / 10 is 10.1, whereas 101 * 0.1 is not.
  return exponent < 0 ? mantissa / 10 ** -exponent : mantissa * 10 ** exponent;
}

function parseValuePair(packet: DataView, offset: number): ValuePair {
  return {
    spo2Percent: parseSfloat(packet, offset),
    heartRateBpm: parseSfloat(packet, offset + 2),
  };
}

/** Returns a view of each optional field (null when absent), or null for a truncated packet. */
function splitOptionalFields(packet: DataView): (DataView | null)[] | null {
  if (packet.byteLength < MANDATORY_LENGTH) return null;

  const fields: (DataView | null)[] = [];
  let offset = MANDATORY_LENGTH;
  for (const [bitIndex, length] of OPTIONAL_FIELD_LENGTHS.entries()) {
    if (packet.getUint8(0) & (1 << bitIndex)) {
      if (offset + length > packet.byteLength) return null;
      fields.push(new DataView(packet.buffer, packet.byteOffset + offset, length));
      offset += length;
    } else {
      fields.push(null);
    }
  }
  return fields;
}

/** Parses PLX Continuous Measurement. Returns null when it is shorter than its flags declare. */
export function parseContinuousMeasurement(packet: DataView): ContinuousMeasurement | null {
  const fields = splitOptionalFields(packet);
  if (!fields) return null;

  const [fast, slow, measurementStatus, sensorStatus, pulseAmplitudeIndex] = fields;
  return {
    normal: parseValuePair(packet, 1),
    fast: fast && parseValuePair(fast, 0),
    slow: slow && parseValuePair(slow, 0),
    measurementStatus: measurementStatus && measurementStatus.getUint16(0, true),
    sensorStatus:
      sensorStatus && sensorStatus.getUint16(0, true) + (sensorStatus.getUint8(2) << 16),
    pulseAmplitudeIndexPercent: pulseAmplitudeIndex && parseSfloat(pulseAmplitudeIndex, 0),
  };
}

function getSignalState(measurement: ContinuousMeasurement): OximeterReading['signalState'] {
  const sensorStatus = measurement.sensorStatus ?? 0;
  const measurementStatus = measurement.measurementStatus ?? 0;
  if (sensorStatus & FINGER_OUT_FLAG) return 'finger_out';
  if (sensorStatus & LOW_PERFUSION_FLAG) return 'poor_perfusion';
  if (sensorStatus & SENSOR_EXCLUSION_MASK) return 'device_flag';
  if (measurementStatus & MEASUREMENT_EXCLUSION_MASK) return 'device_flag';
  return 'ok';
}

/** Returns null for a truncated packet. */
export function parsePlxReading(packet: DataView): OximeterReading | null {
  const measurement = parseContinuousMeasurement(packet);
  if (!measurement) return null;

  return {
    ...measurement.normal,
    perfusionIndexPercent: measurement.pulseAmplitudeIndexPercent,
    signalState: getSignalState(measurement),
  };
}
