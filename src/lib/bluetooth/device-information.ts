import type { DeviceLevels } from '@/src/lib/bluetooth/device-link';
import type { GattClient } from '@/src/lib/bluetooth/gatt-client';
import { DEVICE_TEXT_MAX_LENGTH, type Device } from '@/src/records/device';

const BATTERY_SERVICE_UUID = '0000180f-0000-1000-8000-00805f9b34fb';
const BATTERY_LEVEL_UUID = '00002a19-0000-1000-8000-00805f9b34fb';
const INFORMATION_SERVICE_UUID = '0000180a-0000-1000-8000-00805f9b34fb';
const SERIAL_UUID = '00002a25-0000-1000-8000-00805f9b34fb';
const FIRMWARE_UUID = '00002a26-0000-1000-8000-00805f9b34fb';

type DeviceIdentity = Pick<Device, 'id' | 'name' | 'serial' | 'firmware'>;

/** Firmware often sends a whole fixed-size buffer, so the text ends at the first NUL. */
function parseText(packet: DataView): string | null {
  const [text] = new TextDecoder().decode(packet).split('\0');
  return text.trim().slice(0, DEVICE_TEXT_MAX_LENGTH) || null;
}

function parseBatteryPercent(packet: DataView): number | null {
  return packet.byteLength > 0 && packet.getUint8(0) <= 100 ? packet.getUint8(0) : null;
}

/** Every field of the Device Information service is optional, so a failed read gives null. */
export async function readIdentity(client: GattClient): Promise<DeviceIdentity> {
  const [serial, firmware] = await Promise.all(
    [SERIAL_UUID, FIRMWARE_UUID].map((uuid) =>
      client.read(INFORMATION_SERVICE_UUID, uuid).then(parseText, () => null),
    ),
  );
  return { id: client.deviceId, name: client.deviceName, serial, firmware };
}

export async function readLevels(client: GattClient): Promise<DeviceLevels> {
  const [batteryPercent, rssiDbm] = await Promise.all([
    client.read(BATTERY_SERVICE_UUID, BATTERY_LEVEL_UUID).then(parseBatteryPercent, () => null),
    client.readRssiDbm().catch(() => null),
  ]);
  return { batteryPercent, rssiDbm };
}
