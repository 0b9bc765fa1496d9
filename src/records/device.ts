export const DEVICE_KINDS = ['spirometer', 'oximeter'] as const;

/** The limit of a session's deviceSerial. */
export const DEVICE_TEXT_MAX_LENGTH = 64;

export type DeviceKind = (typeof DEVICE_KINDS)[number];

/** What a device reports when it connects. A field that it does not report is null. */
export type Device = {
  /** The MAC address on Android; on iOS, a UUID that is valid on this phone only. */
  id: string;
  kind: DeviceKind;
  name: string | null;
  serial: string | null;
  firmware: string | null;
  /** YYYY-MM-DD. */
  lastCalibration: string | null;
  serviceIntervalDays: number | null;
};
