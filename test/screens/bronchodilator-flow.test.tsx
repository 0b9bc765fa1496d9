import { act, screen } from '@testing-library/react-native';

import { findComparison } from '@/src/modules/sessions/session-pairs';
import { MAN_AGED_60 } from '@/test/builders/bd-test-builder';
import { buildMeasuredTrials } from '@/test/builders/session-details-builder';
import { storeBdTest, storeOpenBdTest } from '@/test/builders/stored-bd-test';
import type { FakeServices } from '@/test/fakes/fake-services';
import { generateForcedFlow } from '@/test/fakes/signals/forced-flow';
import { pressButton, pressControl, pressTab, typeText } from '@/test/screens/support/actions';
import {
  advanceClock,
  renderOpenBdTest,
  startPostTest,
} from '@/test/screens/support/bronchodilator';
import { renderApp } from '@/test/screens/support/render-app';
import {
  createPairedStore,
  recordThreeTrials,
  recordTrial,
} from '@/test/screens/support/spirometry';

beforeEach(() => jest.setSystemTime(new Date('2026-06-01T09:00:00')));

function queueBlows({ deviceLink }: FakeServices, fev1L: number) {
  const flowSamples = generateForcedFlow({ fev1L, fvcL: 3.5 });
  deviceLink.updateSettings({ flowQueue: [flowSamples, flowSamples, flowSamples] });
}

async function recordSession(services: FakeServices, fev1L: number) {
  queueBlows(services, fev1L);
  await recordThreeTrials();
}

it('acceptance check 6: FEV1 from 2.00 to 2.40 L is 13.3% of a predicted 3.00 L and positive', async () => {
  const { services } = await renderApp({ store: await createPairedStore(MAN_AGED_60) });
  await pressButton(/Luca Ferri/);
  await pressButton('New test');
  await pressControl('radio', 'Bronchodilator');
  await pressButton('Continue');
  await pressButton('None apply, continue');

  await recordSession(services, 2);
  await pressButton('Start the wait');
  await advanceClock(15);
  await startPostTest();
  await recordSession(services, 2.4);

  expect(screen.getByText('Positive response')).toBeVisible();
  expect(screen.getByText(/^FEV1 rose by 13\.3% of predicted/)).toBeVisible();
  expect(screen.getByLabelText(/^Change, FEV1 L \+0\.40/)).toBeVisible();
});

it('improves a grade E pre session with more blows before the dose', async () => {
  const { services } = await renderOpenBdTest(null, { preTrials: buildMeasuredTrials(2, 3.5, 1) });
  queueBlows(services, 2);

  await pressButton('Add more blows');
  await recordTrial();
  await recordTrial('Accept and blow again');
  await pressButton('Accept and finish');

  expect(screen.getByText('FEV1 grade A')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start the wait' })).toBeVisible();
});

it('shows an override with its reason and the actual wait on the comparison', async () => {
  const { services } = await renderOpenBdTest(6);

  await pressButton('Start early');
  await typeText('Reason', 'Transport is waiting');
  await pressButton('Confirm and start');
  await recordSession(services, 2.4);

  expect(
    screen.getByText(/may not have had its full effect.*Reason: Transport is waiting/),
  ).toBeVisible();
  expect(screen.getByText('400 µg · 6 min')).toBeVisible();
});

it('stores each post session under its own patient when two waits overlap', async () => {
  const { services, store } = await renderApp({
    store: await createPairedStore(),
    seed(writer) {
      const patient = { ...MAN_AGED_60, id: 'patient-2', patientIdNo: '39105' };
      storeOpenBdTest(writer, 20, { bdTest: { id: 'first' } });
      storeOpenBdTest(writer, 16, { bdTest: { id: 'second' }, patient });
    },
  });
  await pressTab('Test, 2 waiting');

  for (const [name, fev1L] of [[/Luca Ferri/, 2.6] as const, [/Marta Nowak/, 1.8] as const]) {
    await pressButton(name);
    await startPostTest();
    await recordSession(services, fev1L);
    await pressButton('Back');
  }

  const posts = ['first', 'second'].map((id) => findComparison(store.database, id)!.post!);
  expect(posts.map(({ session }) => session.patientId)).toEqual(['patient-1', 'patient-2']);
  expect(posts.map(({ trials }) => trials)).toMatchObject(
    [1.8, 2.6].map((fev1L) => Array(3).fill({ fev1L: expect.closeTo(fev1L, 2) })),
  );
});

describe('Comparison', () => {
  const route = { name: 'BronchodilatorTest', params: { bdTestId: 'bd-test-1' } } as const;

  it('overlays the pre and post curves', async () => {
    await renderApp({ route, seed: storeBdTest });

    expect(
      screen.getByLabelText(/^Flow-volume chart.*Pre: .*FEV1 1\.78 L.*Post: .*FEV1 2\.11 L/),
    ).toBeVisible();
  });

  it('shows the GINA and GOLD criteria', async () => {
    await renderApp({ route, seed: storeBdTest });

    expect(screen.getByText(/^Met: FEV1 changed by \+18\.5% of baseline/)).toBeVisible();
    expect(screen.getByText(/post FEV1\/FVC 0\.65 is below 0\.70/)).toBeVisible();
  });

  it("shows its comment on the post session's result", async () => {
    await renderApp({ route, seed: storeBdTest });
    await typeText('Comment', 'Used a spacer');

    await pressButton(/Post test result/);

    expect(screen.getByText('Post-bronchodilator spirometry')).toBeVisible();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Used a spacer');
  });

  it('shows the stored verdict while the post trials are not on the phone', async () => {
    const { services } = await renderApp({
      route,
      seed: (writer) =>
        writer.deleteLocalCopy('sessionResults', storeBdTest(writer).bdTest.postId!),
    });

    await act(async () => services.network.setOnline(false));

    expect(screen.getByText('Positive')).toBeVisible();
    expect(screen.queryByText('Incomplete test')).toBeNull();
  });

  it('corrects the drug, dose and time', async () => {
    await renderApp({
      route,
      seed: (writer) =>
        storeBdTest(writer, { bdTest: { startedAt: new Date('2026-06-01T08:00').toISOString() } }),
    });

    await pressButton('Correct details');
    await pressControl('radio', 'Ipratropium');
    await typeText('Total dose', '80');
    await typeText('Dose time', '8.04');
    await pressButton('Save correction');

    expect(screen.getByText('80 µg · 17 min')).toBeVisible();
    expect(screen.getByText(/Drug: Salbutamol → Ipratropium/)).toBeVisible();
  });

  it('deletes both sessions with the test', async () => {
    await renderApp({ route, seed: storeBdTest });

    await pressButton('Delete test');
    await pressButton('Delete');
    await pressButton(/Marta Nowak/);

    expect(screen.getByText(/^No sessions yet/)).toBeVisible();
  });
});
