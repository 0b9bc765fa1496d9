import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { findRecord } from '@/src/lib/database/record-rows';
import { outbox } from '@/src/lib/database/tables';
import { buildEqualTrials } from '@/test/builders/session-details-builder';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import { setStoreReadOnly } from '@/test/fakes/memory-store';
import { generateForcedFlow } from '@/test/fakes/signals/forced-flow';
import { advanceTime, pressButton, pressControl, pressTab } from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';
import {
  createPairedStore,
  recordThreeTrials,
  recordTrial,
  renderSpirometryTest,
} from '@/test/screens/support/spirometry';

const THREE_LITRE_BLOW = generateForcedFlow({ fvcL: 3, fev1L: 2.4 });
const UNDECIDED_TRIAL = buildForcedTrial({ accepted: null });

describe('session persistence', () => {
  it('keeps a trial on screen after a failed write, and stores it on retry', async () => {
    const { store, getTrials } = await renderSpirometryTest({
      simulator: { flowQueue: [THREE_LITRE_BLOW] },
    });
    setStoreReadOnly(store, true);
    await recordTrial();
    expect(screen.getByText('3.00 L')).toBeVisible();

    setStoreReadOnly(store, false);
    await pressButton('Retry');

    expect(getTrials()).toMatchObject([{ fvcL: expect.closeTo(3, 2) }]);
  });

  it('resumes at the undecided trial after a restart', async () => {
    const { store, unmount } = await renderSpirometryTest({
      simulator: { flowQueue: [THREE_LITRE_BLOW] },
    });
    await recordTrial();
    unmount();

    await renderApp({ store });
    await pressTab('Test');
    await pressButton('Resume the test of Marta Nowak');

    expect(screen.getByText('3.00 L')).toBeVisible();
    expect(screen.getByText('Accept and blow again')).toBeVisible();
  });

  it('keeps the route when the leave confirmation is cancelled', async () => {
    const { navigation } = await renderSpirometryTest({ trials: [buildForcedTrial()] });

    await act(async () => navigation.goBack());
    await pressButton('Stay');

    expect(navigation.getCurrentRoute()?.name).toBe('SpirometryTest');
  });

  it('keeps a session with trials open after leaving', async () => {
    const { navigation, getSession } = await renderSpirometryTest({ trials: [buildForcedTrial()] });

    await pressButton('Close');
    await pressButton('Leave');

    expect(navigation.getCurrentRoute()?.name).not.toBe('SpirometryTest');
    expect(getSession().status).toBe('in_progress');
  });

  it('deletes a session without trials, and queues no upload', async () => {
    const { store } = await renderSpirometryTest();

    await pressButton('Close');
    await pressButton('Leave');

    expect(findRecord(store.database, 'session', 'session-1')).toBeNull();
    expect(store.database.select().from(outbox).all()).toEqual([]);
  });
});

describe('the 2-hour limit', () => {
  const TWO_HOURS_MS = 2 * 60 * 60 * 1000;

  it.each([
    [TWO_HOURS_MS - 5000, true, 'in_progress'],
    [TWO_HOURS_MS + 1, false, 'completed'],
  ])(
    '%d ms after the last trial starts a stream: %s, with status %s',
    async (delayMs, isStreaming, status) => {
      const { deviceLink, getSession } = await renderSpirometryTest({
        trials: [buildForcedTrial()],
      });
      jest.setSystemTime(Date.now() + delayMs);

      await pressButton('Start trial 2');

      expect(deviceLink.isStreaming('spirometer')).toBe(isStreaming);
      expect(getSession().status).toBe(status);
    },
  );

  it('completes an expired session with its trials at launch', async () => {
    const { store, unmount, getSession } = await renderSpirometryTest({
      trials: buildEqualTrials({}, 2),
    });
    unmount();
    jest.setSystemTime(Date.now() + TWO_HOURS_MS + 1);

    await renderApp({ store });

    expect(getSession()).toMatchObject({ status: 'completed', grade: 'B' });
  });

  it('deletes an expired session without trials while its screen is open', async () => {
    const { store } = await renderSpirometryTest();
    jest.setSystemTime(Date.now() + TWO_HOURS_MS);

    await advanceTime(60_000);

    expect(findRecord(store.database, 'session', 'session-1')).toBeNull();
    expect(screen.getByText(/closes by itself 2 hours/)).toBeVisible();
  });
});

describe('ending a test', () => {
  it.each([
    ['Accept trial 3', 'Finish', 'A'],
    ['Reject trial 3', 'Finish anyway', 'B'],
  ])(
    'requires a decision on an undecided trial: "%s" and "%s" give grade %s',
    async (decision, confirmation, grade) => {
      const { getSession } = await renderSpirometryTest({
        trials: [...buildEqualTrials({}, 2), UNDECIDED_TRIAL],
      });

      await pressButton('End test');
      await pressButton(decision);
      await pressButton(confirmation);

      expect(getSession()).toMatchObject({ status: 'completed', grade });
    },
  );

  it('requires a confirmation to finish below grade A', async () => {
    const { getSession } = await renderSpirometryTest({
      trials: [...buildEqualTrials({ accepted: false }, 7), UNDECIDED_TRIAL],
    });

    await pressButton('Accept and finish');

    expect(screen.getByText(/does not meet the standard/)).toBeVisible();
    expect(getSession().status).toBe('in_progress');
  });
});

describe('consecutive sessions', () => {
  it('leave the number of store and app state listeners unchanged', async () => {
    const store = await createPairedStore();
    const storeListeners = new Set<unknown>();
    const subscribe: typeof store.subscribe = (listener) => {
      const unsubscribe = store.subscribe(listener);
      storeListeners.add(unsubscribe);
      return () => {
        storeListeners.delete(unsubscribe);
        unsubscribe();
      };
    };
    await renderApp({ store: { ...store, subscribe } });
    await pressTab('Test');
    await pressButton(/^Choose a patient/);
    await pressButton(/^Marta Nowak/);
    await pressControl('radio', 'Peak flow');

    const listenerCounts = [];
    for (let sessionCount = 0; sessionCount < 2; sessionCount++) {
      await pressButton('Continue');
      await recordThreeTrials();
      await pressButton('Back');
      const { results } = jest.mocked(AppState.addEventListener).mock;
      const appStateListeners = results.filter(({ value }) => value.remove.mock.calls.length === 0);
      listenerCounts.push(storeListeners.size + appStateListeners.length);
    }

    expect(listenerCounts[1]).toBe(listenerCounts[0]);
  });
});
