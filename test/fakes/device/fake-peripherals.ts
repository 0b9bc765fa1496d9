/** Characteristic values by UUID. Null marks a characteristic that cannot be read. */
type Characteristics = Record<string, number[] | null>;

export type FakePeripheral = {
  id: string;
  name: string;
  rssi: number;
  advertisedUuids: string[] | null;
  services: Record<string, Characteristics>;
  /** Sent as soon as a subscription succeeds. */
  firstNotifications?: number[][];
  /** How the system reports a cancelled pairing dialog to a subscription. */
  pairingRefusal?: 'monitor_error' | 'disconnect';
  /** Returns the indication that answers the write, if any. */
  handleWrite?: (bytes: number[]) => number[] | null;
};

/** Written out here, not imported, so that a mistyped UUID in the app fails a test. */
export const UUIDS = {
  flow: 'a2af0002-82b2-4034-8c48-a0867e5e55c3',
  configuration: 'a2af0004-82b2-4034-8c48-a0867e5e55c3',
  controlPoint: 'a2af0005-82b2-4034-8c48-a0867e5e55c3',
  plxService: '00001822-0000-1000-8000-00805f9b34fb',
  batteryService: '0000180f-0000-1000-8000-00805f9b34fb',
  informationService: '0000180a-0000-1000-8000-00805f9b34fb',
  spotCheck: '00002a5e-0000-1000-8000-00805f9b34fb',
  continuousMeasurement: '00002a5f-0000-1000-8000-00805f9b34fb',
  battery: '00002a19-0000-1000-8000-00805f9b34fb',
  serial: '00002a25-0000-1000-8000-00805f9b34fb',
  firmware: '00002a26-0000-1000-8000-00805f9b34fb',
};

/** Spaces in hex are ignored. */
export function parseHex(hex: string): number[] {
  return [...Buffer.from(hex.replaceAll(' ', ''), 'hex')];
}

export function createPacketView(hex: string): DataView {
  return new DataView(Uint8Array.from(parseHex(hex)).buffer);
}

export function encodeFlowPacket({
  firstSampleIndex = 0,
  streamId = 1,
  flags = 0,
  flowSamplesMlps = Array<number>(8).fill(1000),
}): number[] {
  const packet = Buffer.alloc(20);
  packet.writeUInt16LE(firstSampleIndex % 0x10000, 0);
  packet.writeUInt8(streamId, 2);
  packet.writeUInt8(flags, 3);
  flowSamplesMlps.forEach((flowMlps, index) => packet.writeInt16LE(flowMlps, 4 + 2 * index));
  return [...packet];
}

export function buildSpirometerPeripheral(
  values: Characteristics = {},
  otherServices: FakePeripheral['services'] = {},
) {
  const serviceUuid = 'a2af0001-82b2-4034-8c48-a0867e5e55c3';
  const commands: number[][] = [];
  /** Null leaves a command unanswered. */
  const resultsByOpcode: Record<number, number | null> = { 1: 1, 2: 1, 3: 1, 4: 1 };
  return {
    id: 'spirometer-1',
    name: 'Flow 100',
    rssi: -58,
    advertisedUuids: [serviceUuid],
    services: {
      [serviceUuid]: {
        [UUIDS.flow]: null,
        [UUIDS.controlPoint]: null,
        [UUIDS.configuration]: parseHex('01 64 01 ea07 03 09 6d01'),
        ...values,
      },
      ...otherServices,
    },
    commands,
    resultsByOpcode,
    handleWrite(command: number[]) {
      commands.push(command);
      const result = resultsByOpcode[command[0]];
      return result === null ? null : [0x80, command[0], result];
    },
  };
}

export function buildOximeterPeripheral(
  values: Characteristics = { [UUIDS.continuousMeasurement]: null },
): FakePeripheral {
  return {
    id: 'oximeter-1',
    name: 'Pulse 200',
    rssi: -71,
    advertisedUuids: [UUIDS.plxService],
    services: { [UUIDS.plxService]: values },
    firstNotifications: [parseHex('00 6100 4800')],
  };
}
