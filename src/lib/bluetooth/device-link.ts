import type { Device, DeviceKind } from '@/src/records/device';

/** Ends a subscription. It is idempotent, and no listener is called after it. */
export type Unsubscribe = () => void;

export type AdapterState = 'ready' | 'permission_denied' | 'powered_off' | 'unsupported';

export type DiscoveredDevice = Pick<Device, 'id' | 'kind' | 'name'> & { rssiDbm: number | null };

export type ScanFailure = 'location_off' | 'scan_failed';

export type Manoeuvre = 'forced' | 'slow' | 'peak';

/** Why a flow stream ended. The trial in progress must be discarded. */
export type FlowFailure =
  | 'disconnected'
  | 'packet_lost'
  | 'malformed_packet'
  | 'invalid_sample'
  | 'saturated'
  | 'overrun'
  | 'sensor_fault'
  | 'zero_offset_invalid'
  | 'flow_while_zeroing'
  | 'unsupported_command'
  | 'command_failed'
  | 'timeout';

export type FlowListener = {
  /** The next consecutive samples: BTPS flow at 100 Hz, expiration positive. */
  onSamples: (flowSamplesLps: number[]) => void;
  /** Called at most once, after the stream has stopped. */
  onFailure: (failure: FlowFailure) => void;
};

/** Values are as the device sent them: the caller checks their range. */
export type OximeterReading = {
  spo2Percent: number | null;
  heartRateBpm: number | null;
  perfusionIndexPercent: number | null;
  signalState: 'ok' | 'poor_perfusion' | 'finger_out' | 'device_flag';
};

export type OximetryListener = {
  /** Called at the device's own rate, which may be above or below 1 Hz. */
  onReading: (reading: OximeterReading) => void;
  /** Called at most once, after the stream has stopped. */
  onDisconnect: () => void;
};

/** The values that change while a device is connected. Null when one cannot be read. */
export type DeviceLevels = { batteryPercent: number | null; rssiDbm: number | null };

export type DeviceConnection = {
  device: Device;
  /** Never rejects. */
  readLevels: () => Promise<DeviceLevels>;
  /** Never rejects. Running streams report the disconnect to their listeners. */
  disconnect: () => Promise<void>;
};

export type SpirometerConnection = DeviceConnection & {
  /** Zeroes the sensor, then streams until it is stopped or fails. One stream runs at a time. */
  startFlowStream: (manoeuvre: Manoeuvre, listener: FlowListener) => Unsubscribe;
};

export type OximeterConnection = DeviceConnection & {
  startOximetryStream: (listener: OximetryListener) => Unsubscribe;
};

export type ConnectionByKind = { spirometer: SpirometerConnection; oximeter: OximeterConnection };

export type ConnectionFailure =
  'unreachable' | 'pairing_failed' | 'unsupported_profile' | 'not_btps' | 'spot_check_only';

export class DeviceConnectionError extends Error {
  readonly failure: ConnectionFailure;

  constructor(failure: ConnectionFailure, options?: ErrorOptions) {
    super(`Device connection failed: ${failure}`, options);
    this.failure = failure;
  }
}

/** On iOS the first call of any method can show the permission prompt, so call none at launch. */
export type DeviceLink = {
  /** Asks for the permission if the system still allows a prompt. */
  requestAccess: () => Promise<AdapterState>;
  /** Reads the state without asking again for a denied permission. */
  getAdapterState: () => Promise<AdapterState>;
  /** Reports each later change. */
  watchAdapterState: (onChange: (state: AdapterState) => void) => Unsubscribe;
  /** Scans for both kinds and replaces any running scan. A device may be reported repeatedly. */
  startScan: (
    onDevice: (device: DiscoveredDevice) => void,
    onFailure: (failure: ScanFailure) => void,
  ) => Unsubscribe;
  /** Rejects with DeviceConnectionError. onConnectionLost is not called after disconnect(). */
  connect: <Kind extends DeviceKind>(
    kind: Kind,
    deviceId: string,
    onConnectionLost: () => void,
  ) => Promise<ConnectionByKind[Kind]>;
};
