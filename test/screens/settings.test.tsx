import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildPatient } from '@/test/builders/patient-builder';
import { setStoreReadOnly } from '@/test/fakes/memory-store';
import { advanceTime, pressButton, pressControl, pressTab } from '@/test/screens/support/actions';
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
  it('gives a new result the predicted value of the chosen reference set', async () => {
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
