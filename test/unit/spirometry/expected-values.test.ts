import { estimateExpectedValues } from '@/src/modules/spirometry/manoeuvres/expected-values';
import { findLastFvcL } from '@/src/modules/spirometry/trials-repository';
import type { ForcedTrial } from '@/src/records/forced-trial';
import { EMPTY_SUMMARY } from '@/src/records/session';
import { DEFAULT_UNITS } from '@/src/shared/format/units';
import { buildSession } from '@/test/builders/session-builder';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import { createMemoryStore } from '@/test/fakes/memory-store';

/** GLI-2012, for a woman of 58.4 years and 166 cm. */
const PREDICTED_FVC_L = 3.37;

it.each<[Partial<ForcedTrial>[], number | null, number]>([
  [[{ fvcL: 2 }, { fvcL: 2.2 }], 2.8, 2.2],
  [[{ fvcL: 8, errorCodes: ['ZERO_FLOW'] }], 2.8, 2.8],
  [[{ fvcL: 0.5, accepted: false }], 2.8, 2.8],
  [[], null, PREDICTED_FVC_L],
])('with trials %j and lastFvcL %s expects an FVC of %s L', (overrides, lastFvcL, expected) => {
  const state = {
    session: buildSession({ demographics: { ...buildSession().demographics, ageYears: 58.4 } }),
    trials: overrides.map(buildForcedTrial),
    baselineTrial: null,
    lastFvcL,
    units: DEFAULT_UNITS,
  };

  expect(estimateExpectedValues(state).expectedVolumeL).toBeCloseTo(expected, 2);
});

it('selects lastFvcL from the latest supervised session that has an FVC', async () => {
  const store = await createMemoryStore();
  const history = [{ fvcL: 3 }, { fvcL: 2.8 }, { fvcL: 1, isSupervised: false }, { fvcL: null }];
  store.runTransaction((writer) =>
    history.forEach(({ fvcL, isSupervised = true }, index) =>
      writer.saveRecord(
        'session',
        buildSession({
          id: `session-${index}`,
          startedAt: `2026-06-0${index + 1}T09:00:00.000Z`,
          isSupervised,
          summary: { ...EMPTY_SUMMARY, fvcL },
        }),
      ),
    ),
  );

  expect(findLastFvcL(store.database, buildSession().patientId)).toBe(2.8);
});
