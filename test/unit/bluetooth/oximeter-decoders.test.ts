import fc from 'fast-check';

import { createBerryMedDecoder } from '@/src/lib/bluetooth/oximeters/berrymed-decoder';
import { createNoninDecoder } from '@/src/lib/bluetooth/oximeters/nonin-decoder';
import type { OximeterDecoder } from '@/src/lib/bluetooth/oximeters/open-oximeter';
import { createPc60Decoder } from '@/src/lib/bluetooth/oximeters/pc60-decoder';
import { parseHex } from '@/test/fakes/device/fake-peripherals';
import {
  encodePc60Frame,
  encodePc60Reading,
  splitNotifications,
} from '@/test/fakes/device/oximeter-peripherals';

const PROPERTY_OPTIONS = { seed: 1822, numRuns: 500 };

function decodeAll(decode: OximeterDecoder, ...notifications: number[][]) {
  return notifications.flatMap((bytes) => decode(new DataView(Uint8Array.from(bytes).buffer)));
}

describe('the PC-60FW decoder', () => {
  const valuePairs = fc.array(
    fc.tuple(fc.integer({ min: 1, max: 100 }), fc.integer({ min: 1, max: 511 })),
    { minLength: 1, maxLength: 6 },
  );
  const waveformFrame = encodePc60Frame(0x0f, 0x02, [0x30, 0xaa, 0x55, 0x0f, 0x08]);

  function decodeValuePairs(...notifications: number[][]) {
    return decodeAll(createPc60Decoder(), ...notifications).map((reading) => [
      reading.spo2Percent,
      reading.heartRateBpm,
    ]);
  }

  it('decodes a reading', () => {
    expect(decodeAll(createPc60Decoder(), encodePc60Reading(97, 300))).toEqual([
      { spo2Percent: 97, heartRateBpm: 300, perfusionIndexPercent: 4.2, signalState: 'ok' },
    ]);
  });

  it('decodes zeros as null although the status is 0', () => {
    expect(
      decodeAll(createPc60Decoder(), encodePc60Frame(0x0f, 0x01, [0, 0, 0, 0, 0, 0xc0])),
    ).toMatchObject([{ spo2Percent: null, heartRateBpm: null, perfusionIndexPercent: null }]);
  });

  it.each([
    [0x02, 'finger_out'],
    [0x20, 'poor_perfusion'],
    [0x04, 'device_flag'],
    [0x08, 'device_flag'],
  ])('decodes status %d as %s', (status, signalState) => {
    expect(decodeAll(createPc60Decoder(), encodePc60Reading(97, 64, status))).toMatchObject([
      { signalState },
    ]);
  });

  it.each([
    ['a truncated frame', encodePc60Reading(90, 48).slice(0, 7)],
    ['a header that declares 255 bytes', parseHex('aa55 0f ff')],
  ])('decodes the frame that follows %s', (_, prefix) => {
    expect(decodeValuePairs([...prefix, ...encodePc60Reading(97, 64)])).toEqual([[97, 64]]);
  });

  it('decodes every reading of a stream that is split at any byte', () => {
    fc.assert(
      fc.property(
        valuePairs,
        fc.nat(140),
        fc.integer({ min: 1, max: 20 }),
        (pairs, splitIndex, length) => {
          const bytes = pairs.flatMap((pair) => [...waveformFrame, ...encodePc60Reading(...pair)]);
          const notifications = [
            bytes.slice(0, splitIndex),
            ...splitNotifications(bytes.slice(splitIndex), length),
          ];

          expect(decodeValuePairs(...notifications)).toEqual(pairs);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('drops only the reading that has a corrupted data byte', () => {
    const dataOffsets = fc.integer({ min: 5, max: 10 });
    const errorMasks = fc.integer({ min: 1, max: 255 });

    fc.assert(
      fc.property(
        valuePairs,
        fc.nat(),
        dataOffsets,
        errorMasks,
        (pairs, index, offset, errorMask) => {
          const corruptedIndex = index % pairs.length;
          const frames = pairs.map((pair) => encodePc60Reading(...pair));
          frames[corruptedIndex][offset] ^= errorMask;

          expect(decodeValuePairs(...frames)).toEqual(pairs.toSpliced(corruptedIndex, 1));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('decodes every reading when garbage without a sync word separates the frames', () => {
    const garbageBytes = fc
      .array(fc.oneof(fc.nat(255), fc.constantFrom(0xaa, 0x55)), { maxLength: 40 })
      .filter((bytes) => !Buffer.from(bytes).includes(Buffer.of(0xaa, 0x55)));

    fc.assert(
      fc.property(valuePairs, garbageBytes, (pairs, garbage) => {
        const bytes = pairs.flatMap((pair) => [...garbage, ...encodePc60Reading(...pair)]);

        expect(decodeValuePairs(...splitNotifications(bytes))).toEqual(pairs);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('the Nonin decoder', () => {
  it.each([
    [
      'big-endian values',
      '0a 10 1c 01a4 0007 61 012c',
      { spo2Percent: 97, heartRateBpm: 300, perfusionIndexPercent: 4.2, signalState: 'ok' },
    ],
    ['a longer packet', '0c 10 1c 01a4 0007 61 0048 0000', { spo2Percent: 97 }],
    [
      'the invalid markers',
      '0a 10 1c 0000 0007 7f 01ff',
      { spo2Percent: null, heartRateBpm: null },
    ],
    ['no finger', '0a 00 1c 01a4 0007 61 0048', { signalState: 'finger_out' }],
    ['a weak signal', '0a 12 1c 01a4 0007 61 0048', { signalState: 'poor_perfusion' }],
    ['a pulse search', '0a 18 1c 01a4 0007 61 0048', { signalState: 'device_flag' }],
  ])('decodes %s', (_, hex, expected) => {
    expect(decodeAll(createNoninDecoder(), parseHex(hex))).toMatchObject([expected]);
  });

  it.each(['0a 10 1c 01a4 0007 61 00', '09 10 1c 01a4 0007 61 0048', '0b 10 1c 01a4 0007 61 0048'])(
    'drops %s, whose length is wrong',
    (hex) => {
      expect(decodeAll(createNoninDecoder(), parseHex(hex))).toEqual([]);
    },
  );
});

describe('the BerryMed decoder', () => {
  it.each([
    [
      'a reading',
      '85 32 07 48 61',
      { spo2Percent: 97, heartRateBpm: 72, perfusionIndexPercent: null, signalState: 'ok' },
    ],
    ['bit 7 of the heart rate', '85 32 47 0c 61', { heartRateBpm: 140 }],
    ['the invalid markers', '8f 00 40 7f 7f', { spo2Percent: null, heartRateBpm: null }],
    ['no finger', '85 32 17 48 61', { signalState: 'finger_out' }],
    ['an unplugged probe', 'a5 32 07 48 61', { signalState: 'finger_out' }],
    ['a pulse search', '85 32 27 48 61', { signalState: 'device_flag' }],
    ['no signal', '95 32 07 48 61', { signalState: 'device_flag' }],
    ['the packet after a truncated one', '48 50 85 32 07 85 32 07 48 61', { spo2Percent: 97 }],
  ])('decodes %s', (_, hex, expected) => {
    expect(decodeAll(createBerryMedDecoder(), parseHex(hex))).toMatchObject([expected]);
  });

  it('reassembles a packet that spans notifications', () => {
    expect(
      decodeAll(createBerryMedDecoder(), parseHex('85 32'), parseHex('07 48 61')),
    ).toMatchObject([{ spo2Percent: 97 }]);
  });

  it('decodes no value from a packet of the newer protocol', () => {
    expect(decodeAll(createBerryMedDecoder(), parseHex('ffaa 85 00 02 61 48 48'))).toEqual([]);
  });
});

it.each([
  ['PC-60FW', createPc60Decoder],
  ['Nonin', createNoninDecoder],
  ['BerryMed', createBerryMedDecoder],
])('the %s decoder neither throws nor exceeds 100%% on any bytes', (_, createDecoder) => {
  const byte = fc.oneof(fc.nat(255), fc.constantFrom(0xaa, 0x55, 0x0f, 0x08, 0x0a));

  fc.assert(
    fc.property(fc.array(fc.array(byte, { maxLength: 40, size: 'max' })), (notifications) => {
      const readings = decodeAll(createDecoder(), ...notifications);

      expect(readings.filter(({ spo2Percent }) => spo2Percent! > 100)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
