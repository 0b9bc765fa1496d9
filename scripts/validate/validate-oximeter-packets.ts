import { readFileSync } from 'node:fs';
import path from 'node:path';

import { checkVendorPackets } from '@/scripts/validate/validate-vendor-packets';
import type { ValidationCheck } from '@/scripts/validate/validation-check';
import { parseContinuousMeasurement, parseSfloat } from '@/src/lib/bluetooth/oximeters/plx-decoder';

type DecodedFields = Record<string, number | string | null | undefined>;
type PacketCase = { name: string; format: string; hex: string; expected: DecodedFields };

/** Returns the decoded values under the field names of oximeter_packets.json. */
function decodePacket({ format, hex }: PacketCase): DecodedFields {
  const packet = new DataView(Uint8Array.from(Buffer.from(hex, 'hex')).buffer);
  if (format === 'sfloat') return { value: parseSfloat(packet, 0) };
  if (format !== 'plx_continuous') return { error: `unsupported format ${format}` };

  const measurement = parseContinuousMeasurement(packet);
  if (!measurement) return { error: 'truncated' };
  return {
    spo2: measurement.normal.spo2Percent,
    pulse_rate: measurement.normal.heartRateBpm,
    spo2_fast: measurement.fast?.spo2Percent,
    pulse_rate_fast: measurement.fast?.heartRateBpm,
    spo2_slow: measurement.slow?.spo2Percent,
    pulse_rate_slow: measurement.slow?.heartRateBpm,
    measurement_status: measurement.measurementStatus,
    sensor_status: measurement.sensorStatus,
    pulse_amplitude_index: measurement.pulseAmplitudeIndexPercent,
  };
}

function findMismatches(packetCase: PacketCase): string[] {
  const actual = decodePacket(packetCase);
  return Object.entries(packetCase.expected)
    .filter(([field, expected]) => actual[field] !== expected)
    .map(
      ([field, expected]) =>
        `${packetCase.name}.${field}: expected ${expected}, received ${actual[field]}`,
    );
}

export function validateOximeterPackets(directory: string): ValidationCheck[] {
  const fileText = readFileSync(path.join(directory, 'oximeter_packets.json'), 'utf8');
  const cases = JSON.parse(fileText) as PacketCase[];
  return [
    {
      label: 'Oximeter packets',
      summary: `${cases.length} packets, compared exactly`,
      failures: cases.length > 0 ? cases.flatMap(findMismatches) : ['no cases found'],
    },
    checkVendorPackets(directory),
  ];
}
