import { DeviceConnectionError, type FlowFailure } from '@/src/lib/bluetooth/device-link';
import type { Device } from '@/src/records/device';
import { calendarDateSchema } from '@/src/records/fields';
import { FLOW_SAMPLE_RATE_HZ } from '@/src/records/trial-fields';

export const SPIROMETER_SERVICE_UUID = 'a2af0001-82b2-4034-8c48-a0867e5e55c3';
export const FLOW_UUID = 'a2af0002-82b2-4034-8c48-a0867e5e55c3';
export const CONFIGURATION_UUID = 'a2af0004-82b2-4034-8c48-a0867e5e55c3';
export const CONTROL_POINT_UUID = 'a2af0005-82b2-4034-8c48-a0867e5e55c3';

export const OPCODES = {
  start: 0x01,
  stop: 0x02,
  zero: 0x03,
  startUncorrected: 0x04,
  response: 0x80,
};

const PROFILE_VERSION = 1;
const CONFIGURATION_LENGTH = 9;
const BTPS_FLAG = 0x01;

const CONTROL_RESPONSE_LENGTH = 3;
const RESULT_SUCCESS = 1;
const RESULT_UNSUPPORTED = 2;
const RESULT_FLOW_WHILE_ZEROING = 4;

const FLOW_PACKET_LENGTH = 20;
const FLOW_HEADER_LENGTH = 4;
const INVALID_SAMPLE = -32768;
/** Indexed by bit number in the flags byte. */
const FLAG_FAILURES = ['saturated', 'overrun', 'sensor_fault', 'zero_offset_invalid'] as const;

type FlowPacket = {
  firstSampleIndex: number;
  streamId: number;
  flowSamplesLps: number[];
  /** When it is not null, flowSamplesLps must not be used. */
  failure: FlowFailure | null;
};

type ControlResponse = { opcode: number; failure: FlowFailure | null };
type Calibration = Pick<Device, 'lastCalibration' | 'serviceIntervalDays'>;

/** Returns null when the packet has the wrong length. */
export function parseFlowPacket(packet: DataView): FlowPacket | null {
  if (packet.byteLength !== FLOW_PACKET_LENGTH) return null;

  const flowSamplesMlps: number[] = [];
  for (let offset = FLOW_HEADER_LENGTH; offset < FLOW_PACKET_LENGTH; offset += 2) {
    flowSamplesMlps.push(packet.getInt16(offset, true));
  }
  const flags = packet.getUint8(3);
  const flagFailure = FLAG_FAILURES.find((_, bitIndex) => flags & (1 << bitIndex));
  return {
    firstSampleIndex: packet.getUint16(0, true),
    streamId: packet.getUint8(2),
    flowSamplesLps: flowSamplesMlps.map((flowMlps) => flowMlps / 1000),
    failure: flagFailure ?? (flowSamplesMlps.includes(INVALID_SAMPLE) ? 'invalid_sample' : null),
  };
}

/** Returns null when the packet is not a response. */
export function parseControlResponse(packet: DataView): ControlResponse | null {
  if (packet.byteLength !== CONTROL_RESPONSE_LENGTH) return null;
  if (packet.getUint8(0) !== OPCODES.response) return null;

  const opcode = packet.getUint8(1);
  const result = packet.getUint8(2);
  if (result === RESULT_SUCCESS) return { opcode, failure: null };
  if (result === RESULT_UNSUPPORTED) return { opcode, failure: 'unsupported_command' };
  if (result === RESULT_FLOW_WHILE_ZEROING) return { opcode, failure: 'flow_while_zeroing' };
  return { opcode, failure: 'command_failed' };
}

/** Throws DeviceConnectionError for a device whose samples would be measured wrongly. */
export function parseConfiguration(packet: DataView): Calibration {
  const isSupported =
    packet.byteLength === CONFIGURATION_LENGTH &&
    packet.getUint8(0) === PROFILE_VERSION &&
    packet.getUint8(1) === FLOW_SAMPLE_RATE_HZ;
  if (!isSupported) throw new DeviceConnectionError('unsupported_profile');
  if (!(packet.getUint8(2) & BTPS_FLAG)) throw new DeviceConnectionError('not_btps');

  const dateText = [packet.getUint16(3, true), packet.getUint8(5), packet.getUint8(6)]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
  return {
    // Zeros mean never calibrated. An impossible date is no evidence of a calibration either.
    lastCalibration: calendarDateSchema.safeParse(dateText).data ?? null,
    serviceIntervalDays: packet.getUint16(7, true),
  };
}
