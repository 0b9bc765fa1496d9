import fc from 'fast-check';

import type { Manoeuvre } from '@/src/lib/bluetooth/device-link';
import { connectPeripheral } from '@/test/fakes/device/connect-peripheral';
import { createFakeBleManager } from '@/test/fakes/device/fake-ble-manager';
import {
  buildSpirometerPeripheral,
  encodeFlowPacket,
  UUIDS,
} from '@/test/fakes/device/fake-peripherals';
import { recordFlow } from '@/test/fakes/device/stream-recorders';

const START = 1;
const STOP = 2;
const ZERO = 3;
const START_UNCORRECTED = 4;

async function connectSpirometer() {
  const peripheral = buildSpirometerPeripheral();
  const bluetooth = createFakeBleManager([peripheral]);
  const connection = await connectPeripheral(bluetooth, 'spirometer', peripheral);
  return {
    peripheral,
    dropConnection: () => bluetooth.dropConnection(peripheral.id),
    sendPacket: (bytes: Iterable<number>) =>
      bluetooth.sendNotification(peripheral.id, UUIDS.flow, bytes),
    async startTrial(manoeuvre?: Manoeuvre) {
      const trial = recordFlow(connection, manoeuvre);
      await jest.advanceTimersByTimeAsync(0);
      return trial;
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('commands', () => {
  it('zeroes the sensor before each trial and assigns each trial a new streamId', async () => {
    const { peripheral, startTrial } = await connectSpirometer();

    (await startTrial()).stopStream();
    await startTrial();

    expect(peripheral.commands).toEqual([[ZERO], [START, 1], [STOP], [ZERO], [START, 2]]);
  });

  it('starts a syringe stream without the BTPS correction', async () => {
    const { peripheral, startTrial } = await connectSpirometer();

    await startTrial('syringe');

    expect(peripheral.commands).toEqual([[ZERO], [START_UNCORRECTED, 1]]);
  });

  it('starts a trial after the syringe command was answered as unsupported', async () => {
    const { peripheral, startTrial } = await connectSpirometer();
    peripheral.resultsByOpcode[START_UNCORRECTED] = 2;

    const check = await startTrial('syringe');
    const trial = await startTrial();

    expect([check.failures, trial.failures]).toEqual([['unsupported_command'], []]);
  });

  it('never starts a trial that was stopped while the sensor was zeroing', async () => {
    const { peripheral, startTrial } = await connectSpirometer();
    peripheral.resultsByOpcode[ZERO] = null;

    (await startTrial()).stopStream();
    await jest.advanceTimersByTimeAsync(5000);

    expect(peripheral.commands).toEqual([[ZERO], [STOP]]);
  });

  it.each([
    ['flow while zeroing', ZERO, 4, 'flow_while_zeroing'],
    ['a busy device', START, 3, 'command_failed'],
    ['an unanswered zero command', ZERO, null, 'timeout'],
    ['an unanswered start command', START, null, 'timeout'],
  ])('reports %s', async (_, opcode, result, expectedFailure) => {
    const { peripheral, startTrial } = await connectSpirometer();
    peripheral.resultsByOpcode[opcode] = result;

    const trial = await startTrial();
    await jest.advanceTimersByTimeAsync(5000);

    expect(trial.failures).toEqual([expectedFailure]);
  });

  it('reports a trial that starts after a disconnect', async () => {
    const { dropConnection, startTrial } = await connectSpirometer();

    dropConnection();

    expect((await startTrial()).failures).toEqual(['disconnected']);
  });
});

describe('packets', () => {
  it('keeps packets that arrive before the response to start', async () => {
    const { peripheral, sendPacket, startTrial } = await connectSpirometer();
    peripheral.resultsByOpcode[START] = null;
    const trial = await startTrial();

    sendPacket(encodeFlowPacket({}));

    expect(trial.flowSamplesLps).toEqual([1, 1, 1, 1, 1, 1, 1, 1]);
  });

  it('ignores a late, faulty packet of the previous trial', async () => {
    const { sendPacket, startTrial } = await connectSpirometer();
    await startTrial();
    const secondTrial = await startTrial();

    sendPacket(encodeFlowPacket({ streamId: 1, flags: 0x01 }));

    expect(secondTrial).toMatchObject({ flowSamplesLps: [], failures: [] });
  });

  it('continues when the sample index wraps', async () => {
    const { sendPacket, startTrial } = await connectSpirometer();
    const trial = await startTrial();

    for (let firstSampleIndex = 0; firstSampleIndex < 66_000; firstSampleIndex += 8) {
      sendPacket(encodeFlowPacket({ firstSampleIndex }));
    }

    expect(trial.flowSamplesLps).toHaveLength(66_000);
  });

  it.each([
    ['saturated', encodeFlowPacket({ flags: 0x01 })],
    ['overrun', encodeFlowPacket({ flags: 0x02 })],
    ['sensor_fault', encodeFlowPacket({ flags: 0x04 })],
    ['zero_offset_invalid', encodeFlowPacket({ flags: 0x08 })],
    ['invalid_sample', encodeFlowPacket({ flowSamplesMlps: [0, 0, -32768] })],
    ['malformed_packet', encodeFlowPacket({}).slice(0, 19)],
    ['packet_lost', encodeFlowPacket({ firstSampleIndex: 65_528 })],
  ])('ends the stream with %s and emits no further samples', async (expectedFailure, packet) => {
    const { sendPacket, startTrial } = await connectSpirometer();
    const trial = await startTrial();

    sendPacket(packet);
    sendPacket(encodeFlowPacket({}));
    await jest.advanceTimersByTimeAsync(5000);

    expect(trial).toMatchObject({ flowSamplesLps: [], failures: [expectedFailure] });
  });

  it.each([
    [999, []],
    [1000, ['timeout']],
  ])('after %d ms without a packet reports %j', async (elapsedMs, expectedFailures) => {
    const { sendPacket, startTrial } = await connectSpirometer();
    const trial = await startTrial();
    jest.advanceTimersByTime(900);
    sendPacket(encodeFlowPacket({}));

    jest.advanceTimersByTime(elapsedMs);

    expect(trial.failures).toEqual(expectedFailures);
  });

  it('times out when only duplicates arrive', async () => {
    const { sendPacket, startTrial } = await connectSpirometer();
    const trial = await startTrial();

    for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 80) {
      sendPacket(encodeFlowPacket({}));
      jest.advanceTimersByTime(80);
    }

    expect(trial.failures).toEqual(['timeout']);
  });

  it('calls no listener after the stream is stopped', async () => {
    const { dropConnection, sendPacket, startTrial } = await connectSpirometer();
    const trial = await startTrial();

    trial.stopStream();
    sendPacket(encodeFlowPacket({}));
    dropConnection();
    await jest.advanceTimersByTimeAsync(5000);

    expect(trial).toMatchObject({ flowSamplesLps: [], failures: [] });
  });

  it('decodes any bytes into storable samples or one failure, without throwing', async () => {
    const packetWithValidHeader = fc
      .uint8Array({ minLength: 16, maxLength: 16 })
      .map((sampleBytes) => Uint8Array.from([0, 0, 1, 0, ...sampleBytes]));
    const packetList = fc.array(
      fc.oneof(packetWithValidHeader, fc.uint8Array({ maxLength: 24, size: 'max' })),
    );

    await fc.assert(
      fc.asyncProperty(packetList, async (packets) => {
        const { sendPacket, startTrial } = await connectSpirometer();
        const trial = await startTrial();

        packets.forEach(sendPacket);

        expect(trial.failures.length).toBeLessThanOrEqual(1);
        expect(trial.flowSamplesLps.every((flowLps) => Math.abs(flowLps) <= 32.767)).toBe(true);
      }),
      { seed: 1822, numRuns: 200 },
    );
  });
});
