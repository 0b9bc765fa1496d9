import fc from 'fast-check';

import { getOximetrySamples } from '@/src/clinical/oximetry/evaluate-oximetry';
import { type Statistics, summarizeOximetry } from '@/src/clinical/oximetry/summarize-oximetry';
import { presentLiveReading } from '@/src/modules/oximetry/present-live-reading';
import { oximetryTrialSchema } from '@/src/records/oximetry';
import { buildSpo2Chart } from '@/src/shared/charts/oximetry-charts';
import { presentOximetry } from '@/src/shared/presentation/oximetry/present-oximetry';
import { buildOximetryContext } from '@/test/builders/oximetry-builder';
import { createMemoryStore } from '@/test/fakes/memory-store';
import { createRecorderFixture } from '@/test/unit/oximetry/recorder-fixture';

const context = buildOximetryContext();
const anyBytes = fc.uint8Array({ maxLength: 24, size: 'max' });
/** Uniform bytes are almost never a valid reading, so these packets lie around the valid ranges. */
const plausibleBytes = fc
  .tuple(fc.integer({ min: 60, max: 104 }), fc.integer({ min: 20, max: 255 }))
  .map(([spo2Percent, heartRateBpm]) => Uint8Array.of(0, spo2Percent, 0, heartRateBpm, 0));
const packetSequence = fc.array(
  fc.record({ bytes: fc.oneof(anyBytes, plausibleBytes), delayMs: fc.nat(1500) }),
  { maxLength: 80, size: 'max' },
);

function expectWithinRange(statistics: Statistics | null, lowerLimit: number, upperLimit: number) {
  if (statistics === null) return;
  expect(statistics.min).toBeGreaterThanOrEqual(lowerLimit);
  expect(statistics.mean).toBeGreaterThanOrEqual(statistics.min);
  expect(statistics.max).toBeGreaterThanOrEqual(statistics.mean);
  expect(statistics.max).toBeLessThanOrEqual(upperLimit);
}

afterEach(() => jest.useRealTimers());

it('converts any byte sequence into a complete recording with statistics in range', async () => {
  const store = await createMemoryStore();
  jest.useFakeTimers();
  let validDurationS = 0;

  await fc.assert(
    fc.asyncProperty(packetSequence, async (packets) => {
      const { recorder, sendPacket, findDetails, detachOximeter } =
        await createRecorderFixture(store);
      recorder.startCountdown();
      const liveModels = packets.map(({ bytes, delayMs }) => {
        sendPacket(bytes, delayMs);
        return presentLiveReading(recorder.state.getState().liveReading, context);
      });
      jest.advanceTimersByTime(31_000);
      detachOximeter();

      const details = findDetails()!;
      const samples = getOximetrySamples([oximetryTrialSchema.parse(details.trials[0])]);
      const summary = summarizeOximetry(samples);
      const chart = buildSpo2Chart({ width: 332, height: 190, samples, context });
      validDurationS += summary.validDurationS;
      expect(summary.totalDurationS).toBe(30);
      expectWithinRange(summary.spo2Percent, 70, 100);
      expectWithinRange(summary.heartRateBpm, 25, 250);
      expect(JSON.stringify([liveModels, presentOximetry(details), chart])).not.toMatch(
        /NaN|Infinity/,
      );
    }),
    { seed: 1822, numRuns: 50 },
  );
  expect(validDurationS).toBeGreaterThan(150);
});
