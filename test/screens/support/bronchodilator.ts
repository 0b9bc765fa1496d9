import { getRecord } from '@/src/lib/database/record-rows';
import { storeOpenBdTest, type StoredBdTestOptions } from '@/test/builders/stored-bd-test';
import { advanceTime, pressButton } from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';
import { createPairedStore } from '@/test/screens/support/spirometry';

/** Opens a test that was dosed elapsedMin ago, or that awaits its dose when elapsedMin is null. */
export async function renderOpenBdTest(elapsedMin: number | null, options?: StoredBdTestOptions) {
  const store = await createPairedStore();
  const { bdTest } = store.runTransaction((writer) => storeOpenBdTest(writer, elapsedMin, options));
  const route = { name: 'BronchodilatorTest', params: { bdTestId: bdTest.id } } as const;
  const app = await renderApp({ store, route });
  return { ...app, getBdTest: () => getRecord(store.database, 'bdTest', bdTest.id) };
}

/** Moves the clock and runs only the last second of timers, as a return from the background does. */
export async function advanceClock(durationMin: number) {
  jest.setSystemTime(Date.now() + durationMin * 60_000 - 1000);
  await advanceTime(1000);
}

export async function startPostTest() {
  await pressButton('Start post test');
  await pressButton('Confirm and start');
}
