import { parsePlxReading, parseSfloat } from '@/src/lib/bluetooth/oximeters/plx-decoder';
import {
  parseConfiguration,
  parseControlResponse,
  parseFlowPacket,
} from '@/src/lib/bluetooth/spirometer-profile';
import { createPacketView } from '@/test/fakes/device/fake-peripherals';

describe('parseSfloat', () => {
  it.each([
    ['64 00', 100],
    ['e8 f3', 100],
    ['cd f3', 97.3],
    ['0c 10', 120],
    ['23 e0', 0.35],
    ['ff 0f', -1],
    ['fd 07', 2045],
    ['03 08', -2045],
    ['ff f7', 204.7],
  ])('reads %s as %d', (hex, expected) => {
    expect(parseSfloat(createPacketView(hex), 0)).toBe(expected);
  });

  it.each(['fe 07', 'ff 07', '00 08', '01 08', '02 08'])('reads %s as no value', (hex) => {
    expect(parseSfloat(createPacketView(hex), 0)).toBeNull();
  });
});

describe('parsePlxReading', () => {
  it.each([
    ['no optional field', '00 6100 4800', null],
    ['only the pulse amplitude', '10 6100 4800 2af0', 4.2],
    ['the slow pair', '12 6100 4800 5000 5100 2af0', 4.2],
    ['every optional field', '1f 6100 4800 5000 5100 5200 5300 2000 000000 2af0', 4.2],
    ['trailing bytes', '00 6100 4800 ffff', null],
  ])('reads a packet with %s', (_, hex, perfusionIndexPercent) => {
    expect(parsePlxReading(createPacketView(hex))).toEqual({
      spo2Percent: 97,
      heartRateBpm: 72,
      perfusionIndexPercent,
      signalState: 'ok',
    });
  });

  it.each([
    ['no status bit', '0000 000000', 'ok'],
    ['ongoing, validated and fully qualified data', 'a001 000000', 'ok'],
    ['display update and signal analysis', '0000 010200', 'ok'],
    ['low perfusion', '0000 200000', 'poor_perfusion'],
    ['a sensor off the finger', '0000 000800', 'finger_out'],
    ['a sensor off the finger with low perfusion', '0000 200800', 'finger_out'],
    ['an erratic signal', '0000 400000', 'device_flag'],
    ['a disconnected sensor', '0000 008000', 'device_flag'],
    ['an early estimate', '4000 000000', 'device_flag'],
    ['demonstration data', '0004 000000', 'device_flag'],
  ])('classifies %s (%s) as %s', (_, statusHex, expected) => {
    const reading = parsePlxReading(createPacketView(`0c 6100 4800 ${statusHex}`));

    expect(reading?.signalState).toBe(expected);
  });

  it.each(['', '00 6100 48', '08 6100 4800 2000', '11 6100 4800 5000 5100'])(
    'rejects the truncated packet "%s"',
    (hex) => {
      expect(parsePlxReading(createPacketView(hex))).toBeNull();
    },
  );
});

describe('parseFlowPacket', () => {
  it('reads little-endian signed samples in L/s', () => {
    const packet = createPacketView('0801 07 00 0000 0100 ffff e803 18fc 3421 ff7f 0180');

    expect(parseFlowPacket(packet)).toEqual({
      firstSampleIndex: 264,
      streamId: 7,
      flowSamplesLps: [0, 0.001, -0.001, 1, -1, 8.5, 32.767, -32.767],
      failure: null,
    });
  });

  it.each([0, 19, 21])('rejects a packet of %d bytes', (byteCount) => {
    expect(parseFlowPacket(createPacketView('00'.repeat(byteCount)))).toBeNull();
  });
});

describe('parseControlResponse', () => {
  it.each([
    ['80 01 01', { opcode: 1, failure: null }],
    ['80 03 04', { opcode: 3, failure: 'flow_while_zeroing' }],
    ['80 03 03', { opcode: 3, failure: 'command_failed' }],
    ['81 01 01', null],
    ['80 01', null],
  ])('reads %s as %j', (hex, expected) => {
    expect(parseControlResponse(createPacketView(hex))).toEqual(expected);
  });
});

describe('parseConfiguration', () => {
  it.each([
    ['a calibration date', 'ea07 03 09', '2026-03-09'],
    ['zeros as never calibrated', '0000 00 00', null],
    ['30 February as never calibrated', 'ea07 02 1e', null],
  ])('reads %s', (_, dateHex, lastCalibration) => {
    expect(parseConfiguration(createPacketView(`01 64 01 ${dateHex} 6d01`))).toEqual({
      lastCalibration,
      serviceIntervalDays: 365,
    });
  });

  it.each([
    ['profile version 2', '02 64 01 ea07 03 09 6d01', 'unsupported_profile'],
    ['a sample rate of 200 Hz', '01 c8 01 ea07 03 09 6d01', 'unsupported_profile'],
    ['a short value', '01 64 01', 'unsupported_profile'],
    ['flow without the BTPS correction', '01 64 00 ea07 03 09 6d01', 'not_btps'],
  ])('rejects %s', (_, hex, expectedFailure) => {
    expect(() => parseConfiguration(createPacketView(hex))).toThrow(expectedFailure);
  });
});
