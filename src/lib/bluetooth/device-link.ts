import type { Device, DeviceKind } from '@/src/records/device';

/** Ends a subscription. It is idempotent, and no listener is called after it. */
export type Unsubscribe = () => void;

export type AdapterState = 'ready' | 'permission_denied' | 'powered_off' | 'unsupported';

/** Everything that connecting needs, so a paired device reconnects without a scan. */
export type DeviceReference = Pick<Device, 'id' | 'name'> & { driverId: string };

export type DiscoveredDevice = DeviceReference & { kind: DeviceKind; rssiDbm: number | null };

export type ScanFailure = 'location_off' | 'scan_failed';

/** 'syringe' is a calibration check, which is measured without the BTPS correction. */
export type Manoeuvre = 'forced' | 'slow' | 'peak' | 'syringe';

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
  signalState: 'ok' | 'poor_perfusion' | 'finger_out' | 'wrong_mode' | 'device_flag';
};

export type OximetryListener = {
  /** Called at the device's own rate, which may be above or below 1 Hz. */
  onReading: (reading: OximeterReading) => void;
  /** Called at most once, after the stream has stopped. */
  onDisconnect: () => void;
};

/** The values that change while a device is connected. Null when one cannot be read. */
export type DeviceLevels = {
  batteryPercent: number | null;
  /** From a device that reports a battery state in place of a percentage. */
  isBatteryLow?: boolean;
  rssiDbm: number | null;
};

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
  | 'unreachable'
  | 'pairing_failed'
  | 'no_readings'
  | 'unsupported_profile'
  | 'not_btps'
  | 'spot_check_only';

export class DeviceConnectionError extends Error {
  /** 'cancelled': a scan or a manual attempt took precedence over an automatic attempt. */
  readonly code: ConnectionFailure | 'cancelled';

  constructor(code: DeviceConnectionError['code'], options?: ErrorOptions) {
    super(`Device connection failed: ${code}`, options);
    this.code = code;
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
  /** Replaces any running scan and cancels automatic attempts. It may report a device repeatedly. */
  startScan: (
    onDevice: (device: DiscoveredDevice) => void,
    onFailure: (failure: ScanFailure) => void,
  ) => Unsubscribe;
  /** Rejects with DeviceConnectionError. onConnectionLost is not called after disconnect(). */
  connect: <Kind extends DeviceKind>(
    kind: Kind,
    target: DeviceReference,
    onConnectionLost: () => void,
    options?: { isAutomatic: boolean },
  ) => Promise<ConnectionByKind[Kind]>;
};
