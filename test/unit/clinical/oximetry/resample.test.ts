import fc from 'fast-check';

import { createResampler } from '@/src/clinical/oximetry/resample';
import { buildOximetrySamples } from '@/test/builders/oximetry-builder';

type Notification = [receivedAtMs: number, spo2Percent: number];

function resampleSpo2(notifications: Notification[], durationS: number) {
  const resampler = createResampler(0);
  for (const [receivedAtMs, spo2Percent] of notifications) {
    resampler.pushSample({ receivedAtMs, sample: buildOximetrySamples(1, { spo2Percent })[0] });
  }
  return resampler.takeSamples(durationS * 1000).map(({ spo2Percent }) => spo2Percent);
}

/** A null value is a lost notification. */
function buildNotifications(rateHz: number, spo2Values: (number | null)[]): Notification[] {
  return spo2Values.flatMap<Notification>((spo2Percent, index) =>
    spo2Percent === null ? [] : [[(index * 1000) / rateHz, spo2Percent]],
  );
}

it('keeps the last reading of each second at 4 Hz', () => {
  const notifications = buildNotifications(4, [90, 91, 92, 93, 94, 95, 96]);

  expect(resampleSpo2(notifications, 2)).toEqual([92, 96]);
});

it('keeps a reading below 70% that a later one in the same second would replace', () => {
  expect(resampleSpo2(buildNotifications(4, [71, 69, 71]), 1)).toEqual([69]);
});

it('counts each reading for 2 s at 0.5 Hz, once the rate is known', () => {
  const notifications = buildNotifications(0.5, [95, 89, 93]);

  expect(resampleSpo2(notifications, 6)).toEqual([95, null, 89, 89, 93, 93]);
});

it('returns a missing second for a lost notification at 1 Hz', () => {
  const notifications = buildNotifications(1, [96, 95, 89, null, 94]);

  expect(resampleSpo2(notifications, 5)).toEqual([96, 95, 89, null, 94]);
});

it('returns 2 missing seconds for a lost notification at 0.5 Hz', () => {
  const notifications = buildNotifications(0.5, [96, 89, null, 94]);

  expect(resampleSpo2(notifications, 8).slice(2)).toEqual([89, 89, null, null, 94, 94]);
});

it('never counts one reading for more than 4 s', () => {
  const values = resampleSpo2(buildNotifications(0.1, [96, 89]), 20);

  expect(values.filter((value) => value === 89)).toHaveLength(4);
});

it('returns missing seconds without any notification', () => {
  expect(resampleSpo2([], 2)).toEqual([null, null]);
});

it('keeps every reading of a 1 Hz device with up to 450 ms of jitter exactly once', () => {
  const jitters = fc.array(fc.integer({ min: -450, max: 450 }), { minLength: 30, maxLength: 30 });
  const expectedValues = Array.from({ length: 30 }, (_, index) => 70 + index);

  fc.assert(
    fc.property(jitters, (jittersMs) => {
      const notifications = jittersMs.map<Notification>((jitterMs, index) => [
        index * 1000 + jitterMs,
        expectedValues[index],
      ]);
      expect(resampleSpo2(notifications, 30)).toEqual(expectedValues);
    }),
    { seed: 1822 },
  );
});

it('returns no missing second when a jittery 1 Hz device drifts across the boundary of a second', () => {
  const jitters = fc.array(fc.integer({ min: -100, max: 100 }), { minLength: 300, maxLength: 300 });

  fc.assert(
    fc.property(jitters, (jittersMs) => {
      const notifications = jittersMs.map<Notification>((jitterMs, index) => [
        index * 1005 + jitterMs,
        96,
      ]);
      expect(resampleSpo2(notifications, 300)).not.toContain(null);
    }),
    { seed: 1822, numRuns: 20 },
  );
});
