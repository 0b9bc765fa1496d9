import { fireEvent, screen, within } from '@testing-library/react-native';

import {
  insertSupportRequest,
  listRecentSupportRequests,
} from '@/src/modules/support/support-repository';
import { buildPatient, OWNER_ID } from '@/test/builders/patient-builder';
import { createFakeServices } from '@/test/fakes/fake-services';
import { setStoreReadOnly } from '@/test/fakes/memory-store';
import {
  advanceTime,
  pressButton,
  pressButtonTwice,
  pressControl,
  pressTab,
  typeText,
} from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';
import { createPairedStore, recordTrial } from '@/test/screens/support/spirometry';

async function openSettings() {
  jest.setSystemTime(new Date(2026, 5, 1, 9));
  const patient = buildPatient({ sex: 'F', dob: '1976-06-01', heightCm: 160 });
  const app = await renderApp({ store: await createPairedStore(patient) });
  await pressTab('Settings');
  return app;
}

async function selectVolumeUnit(name: string) {
  fireEvent.press(within(screen.getByLabelText('Volume')).getByRole('radio', { name }));
  await advanceTime(0);
}

async function recordOneTrialTest() {
  await pressTab('Patients');
  for (const name of [/^Marta Nowak/, 'New test', 'Continue', 'None apply, continue']) {
    await pressButton(name);
  }
  await recordTrial();
  for (const name of ['End test', 'Accept trial 1', 'Finish anyway']) await pressButton(name);
}

describe('the Settings tab', () => {
  it('calculates a new result with the chosen reference set', async () => {
    await openSettings();

    await pressControl('radio', 'ERS/ECSC');
    await recordOneTrialTest();

    // ECSC 1993 for women: 3.95 x 1.60 m - 0.025 x 50 years - 2.60 = 2.47 L.
    expect(screen.getByLabelText(/^FEV1 \(L\), .*Pred 2\.47,/)).toBeOnTheScreen();
  });

  it('shows a new result in the chosen volume unit', async () => {
    await openSettings();

    await selectVolumeUnit('mL');
    await recordOneTrialTest();

    expect(screen.getByLabelText(/^FEV1 \(mL\), Best \d{4}\b/)).toBeOnTheScreen();
  });

  it('keeps the stored reference set selected after a failed save', async () => {
    const { store } = await openSettings();
    setStoreReadOnly(store, true);

    await pressControl('radio', 'ERS/ECSC');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen.getByRole('radio', { name: 'GLI-2012' })).toBeChecked();
  });
});

describe('the support form', () => {
  const route = { name: 'Support' } as const;

  async function renderFilledForm(services = createFakeServices()) {
    const app = await renderApp({ route, services });
    await typeText('Subject', 'Pairing');
    await typeText('Message', 'The spirometer is not listed.');
    return app;
  }

  it('shows the response time', async () => {
    await renderApp({ route });

    expect(screen.getByText(/We answer within 48 hours/)).toBeVisible();
  });

  it('queues one request after a double tap', async () => {
    const { store } = await renderFilledForm();

    await pressButtonTwice('Send message');

    expect(listRecentSupportRequests(store.database)).toMatchObject([
      { subject: 'Pairing', sendState: 'queued' },
    ]);
  });

  it.each([
    [true, 'sync.pull | FirebaseError'],
    [false, null],
  ])('with the error log selected: %s stores errorLog %j', async (isSelected, errorLog) => {
    const services = createFakeServices();
    await services.secureStorage.setItem('error-log', 'sync.pull | FirebaseError');
    const { store } = await renderFilledForm(services);
    if (isSelected) await pressControl('checkbox', /error log/);

    await pressButton('Send message');

    expect(listRecentSupportRequests(store.database)).toMatchObject([{ errorLog }]);
  });

  it('refuses a blank message', async () => {
    await renderFilledForm();
    await typeText('Message', '  ');

    await pressButton('Send message');

    expect(screen.getByText('Describe the problem or question.')).toBeVisible();
  });

  it('keeps the text when saving fails', async () => {
    const { store } = await renderFilledForm();
    setStoreReadOnly(store, true);

    await pressButton('Send message');

    expect(screen.getByText(/could not be saved/)).toBeVisible();
    expect(screen.getByDisplayValue('The spirometer is not listed.')).toBeVisible();
  });

  it('refuses an eleventh request in one day', async () => {
    await renderApp({
      route,
      seed(writer) {
        const fields = { ownerId: OWNER_ID, subject: 'Pairing', message: 'Help' };
        for (let index = 0; index < 10; index += 1) {
          insertSupportRequest(writer, { ...fields, id: `request-${index}` });
        }
      },
    });

    expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
  });
});
