import fc from 'fast-check';

import { ERROR_CODES } from '@/src/records/forced-trial';
import { ETHNICITIES, SEXES, SPO2_TARGETS } from '@/src/records/patient';
import { resultSchema } from '@/src/records/result';
import { REF_SETS, sessionSchema } from '@/src/records/session';
import type { SessionDetails } from '@/src/records/session-details';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { presentComparison } from '@/src/shared/presentation/bronchodilator/present-comparison';
import { presentOximetry } from '@/src/shared/presentation/oximetry/present-oximetry';
import { presentSpirometry } from '@/src/shared/presentation/spirometry/present-spirometry';
import { buildComparison } from '@/test/builders/bd-test-builder';
import { buildOximetrySamples, buildSpo2Trace } from '@/test/builders/oximetry-builder';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildOximetryDetails } from '@/test/builders/session-details-builder';
import { buildForcedTrial } from '@/test/builders/trial-builder';

const PROPERTY_OPTIONS = { seed: 2022, numRuns: 300 };
const BROKEN_TEXT_PATTERN = /NaN|Infinity|undefined|\{\{/;

const patientArbitrary = fc
  .record({
    sex: fc.constantFrom(...SEXES),
    ethnicity: fc.constantFrom(...ETHNICITIES),
    dob: fc.integer({ min: 1925, max: 2023 }).map((year) => `${year}-02-10`),
    heightCm: fc.integer({ min: 50, max: 250 }),
  })
  .map(buildPatient);

const volumeArbitrary = fc.integer({ min: 100, max: 9000 }).map((volumeMl) => volumeMl / 1000);

const trialsArbitrary = fc.array(
  fc
    .record({
      fev1L: volumeArbitrary,
      fvcL: volumeArbitrary,
      fetS: fc.integer({ min: 1, max: 15 }),
      accepted: fc.constantFrom(true, true, false, null),
      errorCodes: fc.subarray([...ERROR_CODES], { maxLength: 1 }),
    })
    .map(buildForcedTrial),
  { maxLength: 8 },
);

const sampleArbitrary = fc.record({
  spo2Percent: fc.oneof(
    { arbitrary: fc.integer({ min: 60, max: 101 }), weight: 6 },
    fc.option(fc.double()),
  ),
  heartRateBpm: fc.oneof(
    { arbitrary: fc.integer({ min: 24, max: 251 }), weight: 6 },
    fc.option(fc.double()),
  ),
  signalStatus: fc.constantFrom('ok', 'ok', 'ok', 'ok', 'poor_perfusion'),
});

const recordingArbitrary = fc.record({
  samples: fc
    .array(fc.tuple(fc.integer({ min: 1, max: 29 }), sampleArbitrary), { maxLength: 10 })
    .map((segments) => segments.flatMap((segment) => buildOximetrySamples(...segment))),
  context: fc.record({
    protocol: fc.constantFrom('spot_check', 'sit_to_stand'),
    spo2Target: fc.constantFrom(...SPO2_TARGETS),
    oxygenFlowLpm: fc.constantFrom(null, 2),
  }),
});

/** The schemas reject NaN and infinite numbers. */
function expectValidRecords({ session, results }: SessionDetails) {
  expect(sessionSchema.safeParse(session).error).toBeUndefined();
  expect(resultSchema.array().safeParse(results).error).toBeUndefined();
}

describe('any pair of forced sessions', () => {
  it('returns valid records and complete text', () => {
    const optionsArbitrary = fc.record({
      patient: patientArbitrary,
      refSet: fc.constantFrom(...REF_SETS),
      preTrials: trialsArbitrary,
      postTrials: fc.option(trialsArbitrary),
    });
    const property = fc.property(optionsArbitrary, (options) => {
      const comparison = buildComparison(options);
      const models = [
        presentSpirometry(comparison.pre, DEFAULT_UNITS),
        presentComparison(comparison, DEFAULT_UNITS),
      ];

      expectValidRecords(comparison.pre);
      expect(JSON.stringify(models)).not.toMatch(BROKEN_TEXT_PATTERN);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('any oximetry recording', () => {
  it('returns valid records and complete text', () => {
    const property = fc.property(recordingArbitrary, (recording) => {
      const details = buildOximetryDetails(recording);

      expectValidRecords(details);
      expect(JSON.stringify(presentOximetry(details))).not.toMatch(BROKEN_TEXT_PATTERN);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns only results inside the valid ranges', () => {
    const property = fc.property(recordingArbitrary, (recording) => {
      const outOfRangeResults = buildOximetryDetails(recording).results.filter(({ unit, value }) =>
        unit === 'bpm' ? value < 25 || value > 250 : value < 70 || value > 100,
      );

      expect(outOfRangeResults).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('states a reading below 70% in its headline', () => {
    const property = fc.property(recordingArbitrary, ({ samples, context }) => {
      const details = buildOximetryDetails({
        context,
        samples: [...samples, ...buildSpo2Trace([1, 66])],
      });

      expect(presentOximetry(details).headline.sentences[0]).toContain('below 70%');
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
