import type { DeviceLevels } from '@/src/lib/bluetooth/device-link';
import type { GattClient } from '@/src/lib/bluetooth/gatt-client';
import { logError } from '@/src/lib/error-log/error-log';
import { DEVICE_TEXT_MAX_LENGTH, type Device } from '@/src/records/device';

const BATTERY_SERVICE_UUID = '0000180f-0000-1000-8000-00805f9b34fb';
const BATTERY_LEVEL_UUID = '00002a19-0000-1000-8000-00805f9b34fb';
const INFORMATION_SERVICE_UUID = '0000180a-0000-1000-8000-00805f9b34fb';
const SERIAL_UUID = '00002a25-0000-1000-8000-00805f9b34fb';
const FIRMWARE_UUID = '00002a26-0000-1000-8000-00805f9b34fb';

type DeviceIdentity = Pick<Device, 'id' | 'name' | 'serial' | 'firmware'>;

/** Firmware often sends a whole fixed-size buffer, so the text ends at the first NUL. */
export function cleanDeviceText(text: string): string | null {
  return text.split('\0')[0].trim().slice(0, DEVICE_TEXT_MAX_LENGTH) || null;
}

function parseBatteryPercent(packet: DataView): number | null {
  return packet.byteLength > 0 && packet.getUint8(0) <= 100 ? packet.getUint8(0) : null;
}

function handleReadError(error: unknown): null {
  logError('bluetooth.read', error);
  return null;
}

/** Returns null when the device lacks the characteristic or the read fails. */
function readOptionalValue(
  client: GattClient,
  serviceUuid: string,
  uuid: string,
): Promise<DataView | null> {
  return client
    .discoverCharacteristics(serviceUuid)
    .then((uuids) => (uuids.includes(uuid) ? client.read(serviceUuid, uuid) : null))
    .catch(handleReadError);
}

export async function readIdentity(client: GattClient): Promise<DeviceIdentity> {
  const [serial, firmware] = await Promise.all(
    [SERIAL_UUID, FIRMWARE_UUID].map(async (uuid) => {
      const packet = await readOptionalValue(client, INFORMATION_SERVICE_UUID, uuid);
      return packet && cleanDeviceText(new TextDecoder().decode(packet));
    }),
  );
  return { id: client.deviceId, name: client.deviceName, serial, firmware };
}

export async function readLevels(client: GattClient): Promise<DeviceLevels> {
  const [batteryPacket, rssiDbm] = await Promise.all([
    readOptionalValue(client, BATTERY_SERVICE_UUID, BATTERY_LEVEL_UUID),
    client.readRssiDbm().catch(handleReadError),
  ]);
  return { batteryPercent: batteryPacket && parseBatteryPercent(batteryPacket), rssiDbm };
}
