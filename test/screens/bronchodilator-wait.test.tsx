import { screen } from '@testing-library/react-native';

import { buildEqualTrials } from '@/test/builders/session-details-builder';
import { setStoreReadOnly } from '@/test/fakes/memory-store';
import {
  changeAppState,
  pressButton,
  pressControl,
  pressTab,
  typeText,
  writeRecords,
} from '@/test/screens/support/actions';
import {
  advanceClock,
  renderOpenBdTest,
  startPostTest,
} from '@/test/screens/support/bronchodilator';
import { renderApp } from '@/test/screens/support/render-app';

beforeEach(() => jest.setSystemTime(new Date('2026-06-01T09:12:00')));

describe('the dose', () => {
  it.each([
    ['is graded B', buildEqualTrials({}, 2)],
    ['has 8 trials', buildEqualTrials({ accepted: false }, 8)],
  ])('offers no more blows when the pre session %s', async (_, preTrials) => {
    await renderOpenBdTest(null, { preTrials });

    expect(screen.getByRole('button', { name: 'Start the wait' })).toBeVisible();
    expect(screen.queryByText('Add more blows')).toBeNull();
  });

  it('starts a 30 min wait for the ipratropium preset', async () => {
    await renderOpenBdTest(null);

    await pressControl('radio', 'Ipratropium');
    await pressButton('Start the wait');

    expect(screen.getByText('Ipratropium 160 µg at 09:12')).toBeVisible();
    expect(screen.getByText('30:00')).toBeVisible();
  });

  it('counts the wait of a typed drug from its typed time', async () => {
    await renderOpenBdTest(null);

    await pressControl('radio', 'Other');
    await typeText('Drug name', 'terbutaline');
    await typeText('Total dose', '500');
    await typeText('Dose time', '9.08');
    await pressButton('Start the wait');

    expect(screen.getByText('Terbutaline 500 µg at 09:08')).toBeVisible();
    expect(screen.getByText('11:00')).toBeVisible();
  });

  it.each([
    ['Total dose', '0', 'Enter a value from 1 to 10000 µg.'],
    ['Wait', '', 'Enter a value from 10 to 30 min.'],
  ])('refuses %s "%s" and keeps the pre session', async (label, text, expectedError) => {
    await renderOpenBdTest(null);

    await typeText(label, text);
    await pressButton('Start the wait');

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(screen.getByText('FEV1 1.78 L · FVC 3.12 L')).toBeVisible();
  });

  it('keeps the typed dose when the write fails', async () => {
    const { store } = await renderOpenBdTest(null);
    await typeText('Total dose', '200');
    setStoreReadOnly(store, true);

    await pressButton('Start the wait');

    expect(screen.getByText(/could not be saved/)).toBeVisible();
    expect(screen.getByLabelText('Total dose')).toHaveDisplayValue('200');
  });
});

describe('the wait', () => {
  it('blocks the post session until the timer ends', async () => {
    await renderOpenBdTest(14);
    expect(screen.queryByText('Start post test')).toBeNull();

    await advanceClock(1);

    expect(screen.getByRole('button', { name: 'Start post test' })).toBeVisible();
  });

  it('refuses an override without a reason', async () => {
    const { getBdTest } = await renderOpenBdTest(5);

    await pressButton('Start early');
    await pressButton('Confirm and start');

    expect(screen.getByText('Enter the reason for starting early.')).toBeVisible();
    expect(getBdTest().postId).toBeNull();
  });

  it("confirms the patient's identity before the post session exists", async () => {
    const { getBdTest } = await renderOpenBdTest(15);

    await pressButton('Start post test');

    expect(screen.getByText('Born 12 Aug 1968 · ID 40217')).toBeVisible();
    expect(getBdTest().postId).toBeNull();
  });

  it.each([
    [4, '9:00'],
    [13, 'Ready'],
  ])('after a restart %d min later shows "%s" on the Test tab', async (elapsedMin, expected) => {
    const { store, unmount } = await renderOpenBdTest(2);
    unmount();
    await advanceClock(elapsedMin);

    await renderApp({ store });
    await pressTab('Test, 1 waiting');

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('identifies a waiting patient by date of birth and ID', async () => {
    await renderOpenBdTest(5);

    await pressButton('Test another patient');
    await pressTab('Test, 1 waiting');

    expect(screen.getByText('Born 12 Aug 1968 · ID 40217')).toBeVisible();
  });

  it.each(['Forced', 'Bronchodilator'])('opens from Continue with the type %s', async (type) => {
    await renderOpenBdTest(5);
    await pressButton('Test another patient');
    await pressButton(/^Marta Nowak/);
    await pressButton('New test');

    await pressControl('radio', type);
    await pressButton('Continue');

    expect(screen.getByText('Time until the post test')).toBeVisible();
  });

  it('ends without a post session as incomplete', async () => {
    await renderOpenBdTest(5);

    await pressButton('End without a post test');
    await pressButton('End test');

    expect(screen.getByText('There is no completed post-bronchodilator session.')).toBeVisible();
  });

  it('closes as incomplete when the app returns 12 hours after the dose', async () => {
    await renderOpenBdTest(0);

    await advanceClock(12 * 60);
    await changeAppState('active');

    expect(screen.getByText('Incomplete test')).toBeVisible();
  });

  it('shows the deleted state after its patient is deleted', async () => {
    const { store } = await renderOpenBdTest(5);

    await writeRecords(store, (writer) => writer.deleteRecord('patient', 'patient-1'));

    expect(screen.getByText('This test has been deleted')).toBeVisible();
  });
});

describe('the notification', () => {
  it("is due at the end of the wait, without the patient's name", async () => {
    const { services } = await renderOpenBdTest(null);

    await pressButton('Start the wait');

    expect(services.notifications.listScheduled()).toEqual([
      {
        id: 'bd-test-1',
        title: 'Bronchodilator wait is over',
        body: 'The patient dosed at 09:12 is ready for the post test.',
        triggerAtMs: Date.parse('2026-06-01T09:27:00'),
      },
    ]);
  });

  it('follows a corrected wait', async () => {
    const { services } = await renderOpenBdTest(0);

    await pressButton(/Correct the dose or wait/);
    await typeText('Wait', '20');
    await pressButton('Save');

    expect(services.notifications.listScheduled()).toMatchObject([
      { triggerAtMs: Date.parse('2026-06-01T09:32:00') },
    ]);
  });

  it('is removed when the post session starts', async () => {
    const { services } = await renderOpenBdTest(15);

    await startPostTest();

    expect(services.notifications.listScheduled()).toEqual([]);
  });

  it('is cancelled when the patient is deleted', async () => {
    const { services, store } = await renderOpenBdTest(5);

    await writeRecords(store, (writer) => writer.deleteRecord('patient', 'patient-1'));

    expect(services.notifications.listScheduled()).toEqual([]);
  });
});
