import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StrictMode } from 'react';

import { App } from '@/app/App';
import { saveStoredAccount } from '@/src/modules/auth/stored-account';
import { saveRegionConfirmation } from '@/src/modules/region/region-confirmation';
import { listInProgressSessions } from '@/src/modules/sessions/sessions-repository';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildForcedTrial } from '@/test/builders/trial-builder';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { openSqlJsDatabase } from '@/test/fakes/sql-js';
import { advanceTime, pressButton } from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';
import { createPairedStore, renderSpirometryTest } from '@/test/screens/support/spirometry';
import { takeLoggedDefects } from '@/test/setup/fail-on-logged-defect';

// WebAssembly compiles in real time, which fake timers do not wait for.
beforeAll(() => openSqlJsDatabase());

describe('a second tap', () => {
  const FOOTER_POSITION = { pageX: 195, pageY: 800 };
  let timestamp = 0;

  /** Presses a button with a touch that starts delayMs after the previous one. */
  async function tapButton(name: string, delayMs = 5000, position = FOOTER_POSITION) {
    timestamp += delayMs;
    const button = screen.getByRole('button', { name });
    fireEvent(button, 'pressIn', { nativeEvent: { ...position, timestamp } });
    await pressButton(name);
  }

  async function renderTestTab() {
    const patient = buildPatient();
    const app = await renderApp({ store: await createPairedStore(patient) });
    await act(async () =>
      app.navigation.navigate('Tabs', { screen: 'TestTab', params: { patientId: patient.id } }),
    );
    await advanceTime(100);
    return app;
  }

  it.each([
    ['is ignored at the same position after 399 ms', 399, FOOTER_POSITION, 0],
    ['counts at the same position after 400 ms', 400, FOOTER_POSITION, 1],
    ['counts at once at another position', 100, { pageX: 300, pageY: 800 }, 1],
  ])("on the next screen's button %s", async (_, delayMs, position, expectedSessionCount) => {
    const { store } = await renderTestTab();
    await tapButton('Continue');

    await tapButton('None apply, continue', delayMs, position);

    expect(listInProgressSessions(store.database)).toHaveLength(expectedSessionCount);
  });

  it('does not cancel the trial that the first tap started', async () => {
    await renderSpirometryTest({ trials: [buildForcedTrial({ accepted: null })] });
    await tapButton('Accept and blow again');

    await tapButton('Cancel trial', 150);

    expect(screen.getByText('Cancel trial')).toBeOnTheScreen();
  });

  it.each([
    ['is ignored after 150 ms', 150, 'PatientList'],
    ['counts after 400 ms', 400, 'SettingsTab'],
  ])('on the tab under a closed screen %s', async (_, delayMs, expectedRouteName) => {
    const { navigation } = await renderApp({ route: { name: 'PatientForm' } });
    await tapButton('Close');

    await tapButton('Settings', delayMs);
    await advanceTime(100);

    expect(navigation.getCurrentRoute()?.name).toBe(expectedRouteName);
  });

  it('is ignored on a screen that is being left', async () => {
    const { navigation } = await renderApp({ route: { name: 'Instructions' } });
    await act(async () => navigation.navigate('Support'));
    const backButton = screen.getByRole('button', { name: 'Back' });

    await act(async () => {
      fireEvent.press(backButton);
      fireEvent.press(backButton);
    });

    expect(navigation.getCurrentRoute()?.name).toBe('Instructions');
  });
});

describe('after a render error', () => {
  let services: FakeServices;

  /** Launches the app with a service that throws during rendering, then repairs the service. */
  async function launchWithRenderError() {
    // React logs every error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    const networkSpy = jest.spyOn(services.network, 'isOnline').mockImplementation(() => {
      throw new Error('Simulated render error');
    });
    render(<App services={services} />, { wrapper: StrictMode });
    await screen.findByText('Something went wrong');
    expect(takeLoggedDefects()).not.toEqual([]);
    networkSpy.mockRestore();
    consoleSpy.mockRestore();
  }

  beforeEach(async () => {
    services = createFakeServices();
    await saveRegionConfirmation(services.secureStorage);
  });

  it('the recovery screen leads back to sign-in', async () => {
    await launchWithRenderError();

    await pressButton('Back to Patients');

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });

  it('the recovery screen leads a signed-in clinician back to the patient list', async () => {
    const account = { uid: 'uid-1', email: 'nurse@clinic.example', signUpProfile: null };
    await saveStoredAccount(services.secureStorage, account);
    await launchWithRenderError();

    await pressButton('Back to Patients');

    expect(await screen.findByRole('heading', { name: 'Patients' })).toBeOnTheScreen();
  });
});
