import { readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import type { ValidationCheck } from '@/scripts/validate/validation-check';
import { cleanDeviceText } from '@/src/lib/bluetooth/device-information';
import { findAdvertisedDriver } from '@/src/lib/bluetooth/drivers';
import { createPc60Decoder } from '@/src/lib/bluetooth/oximeters/pc60-decoder';
import { createPc60FrameReader } from '@/src/lib/bluetooth/oximeters/pc60-frames';
import { createPacketView } from '@/test/fakes/device/fake-peripherals';

const COMPLETE_NAME_TYPE = 0x09;

type DecodedFields = Record<string, unknown>;
type PacketCase = {
  id: string;
  packetType: string;
  hex: string | string[];
  expected: DecodedFields;
};

function decodeNotifications(hexStrings: string[]): DecodedFields {
  const notifications = hexStrings.map(createPacketView);
  return {
    validFrameCount: notifications.flatMap(createPc60FrameReader()).length,
    readings: notifications
      .flatMap(createPc60Decoder())
      .map(({ spo2Percent, heartRateBpm, perfusionIndexPercent }) => ({
        spo2Percent,
        heartRateBpm,
        perfusionIndexPercent,
      })),
  };
}

/** Each structure of advertising data is a length, a type and a value. The system parses these. */
function readCompleteName(bytes: Buffer): string {
  if (bytes.length === 0) return '';
  const endOffset = 1 + bytes[0];
  if (bytes[1] === COMPLETE_NAME_TYPE) return bytes.toString('utf8', 2, endOffset);
  return readCompleteName(bytes.subarray(endOffset));
}

/** localName is null unless a driver matches it. */
function decodeAdvertisement(hexStrings: string[]): DecodedFields {
  const name = cleanDeviceText(readCompleteName(Buffer.from(hexStrings.join(''), 'hex'))) ?? '';
  return { localName: findAdvertisedDriver({ name, serviceUuids: [] }) ? name : null };
}

function findMismatches({ id, packetType, hex, expected }: PacketCase): string[] {
  const decode = packetType === 'advertisement' ? decodeAdvertisement : decodeNotifications;
  return Object.entries(decode([hex].flat()))
    .filter(([field, actual]) => !isDeepStrictEqual(actual, expected[field]))
    .map(
      ([field, actual]) =>
        `${id}.${field}: expected ${JSON.stringify(expected[field])}, received ${JSON.stringify(actual)}`,
    );
}

export function checkVendorPackets(directory: string): ValidationCheck {
  const fileText = readFileSync(path.join(directory, 'vendor_oximeter_packets.json'), 'utf8');
  const cases = JSON.parse(fileText) as PacketCase[];
  return {
    label: 'PC-60FW and BerryMed captures',
    summary: `${cases.length} captures, compared exactly`,
    failures: cases.length > 0 ? cases.flatMap(findMismatches) : ['no cases found'],
  };
}
