import { act, screen } from '@testing-library/react-native';

import { rememberFakeDevices } from '@/test/fakes/device/remember-fake-devices';
import type { SimulatorSettings } from '@/test/fakes/device/simulator-settings';
import { createFakeServices } from '@/test/fakes/fake-services';
import { advanceTime, changeAppState, pressButton } from '@/test/screens/support/actions';
import { renderApp } from '@/test/screens/support/render-app';

const PAIRING_ROUTE = { name: 'DevicePairing', params: { kind: 'spirometer' } } as const;

async function openPairing(settings: Partial<SimulatorSettings> = {}) {
  const services = createFakeServices();
  services.deviceLink.updateSettings(settings);
  const app = await renderApp({ services, route: PAIRING_ROUTE });
  return { ...app, deviceLink: services.deviceLink };
}

async function pairSpirometer(settings: Partial<SimulatorSettings> = {}) {
  const app = await openPairing(settings);
  await pressButton('Connect to Simulated spirometer');
  return app;
}

describe('Bluetooth access', () => {
  it('acceptance check 11: a denied permission shows an explanation and a settings link', async () => {
    const { services } = await openPairing({ adapterState: 'permission_denied' });

    await pressButton('Open settings');

    expect(screen.getByText(/uses Bluetooth to read your spirometer/)).toBeOnTheScreen();
    expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('starts a scan on return from settings, although Android reports no change', async () => {
    const services = createFakeServices();
    services.deviceLink.updateSettings({ adapterState: 'permission_denied' });
    jest.spyOn(services.deviceLink, 'watchAdapterState').mockReturnValue(jest.fn());
    await renderApp({ services, route: PAIRING_ROUTE });

    services.deviceLink.updateSettings({ adapterState: 'ready' });
    await changeAppState('active');

    expect(screen.getByText('Simulated spirometer')).toBeOnTheScreen();
  });

  it('starts a scan when Bluetooth is turned on', async () => {
    const { deviceLink } = await openPairing({ adapterState: 'powered_off' });
    expect(screen.getByText(/Turn on Bluetooth/)).toBeOnTheScreen();

    await act(async () => deviceLink.updateSettings({ adapterState: 'ready' }));

    expect(screen.getByText('Simulated spirometer')).toBeOnTheScreen();
  });

  it('does not use Bluetooth at launch, even with remembered devices', async () => {
    const { store, services, unmount } = await renderApp();
    unmount();
    rememberFakeDevices(store);
    const spies = (
      ['requestAccess', 'getAdapterState', 'watchAdapterState', 'connect'] as const
    ).map((method) => jest.spyOn(services.deviceLink, method));

    await renderApp({ store, services });
    await changeAppState('active');

    spies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
  });
});

describe('pairing', () => {
  it('shows the signal, battery and serial of a connected device', async () => {
    await pairSpirometer();

    expect(screen.getByText('Strong')).toBeOnTheScreen();
    expect(screen.getByText('82%')).toBeOnTheScreen();
    expect(screen.getByText(/SIM-S-0001/)).toBeOnTheScreen();
  });

  it('connects an oximeter alongside the spirometer', async () => {
    await pairSpirometer();

    await pressButton('Connect to Simulated oximeter');

    expect(screen.getAllByText('Connected')).toHaveLength(2);
  });

  it('warns of an overdue calibration check', async () => {
    await pairSpirometer({ isCalibrationOverdue: true });

    expect(screen.getByText('Calibration check overdue')).toBeOnTheScreen();
  });

  it('finds a device in a second scan after an empty one', async () => {
    const { deviceLink } = await openPairing({ areDevicesInRange: false });
    await advanceTime(10_000);
    deviceLink.updateSettings({ areDevicesInRange: true });
    expect(screen.getByText(/No spirometer found/)).toBeOnTheScreen();

    await pressButton('Search again');

    expect(screen.getByText('Simulated spirometer')).toBeOnTheScreen();
  });

  it('shows the reason for rejecting a spot-check oximeter', async () => {
    await openPairing({ connectionFailure: 'spot_check_only' });

    await pressButton('Connect to Simulated oximeter');

    expect(screen.getByText(/sends single readings only/)).toBeOnTheScreen();
  });

  it('navigates back to the screen that opened it', async () => {
    await pairSpirometer();

    await pressButton('Back to the test');

    expect(screen.queryByText('Device pairing')).not.toBeOnTheScreen();
  });
});

describe('a paired device', () => {
  it('reconnects after a restart without a tap', async () => {
    const { store, unmount } = await pairSpirometer();
    unmount();

    await renderApp({ store, route: PAIRING_ROUTE });

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('reconnects automatically when it returns to range', async () => {
    const { deviceLink } = await pairSpirometer();
    await act(async () => deviceLink.updateSettings({ areDevicesInRange: false }));
    await advanceTime(10_000);
    expect(screen.getByText('Could not connect')).toBeOnTheScreen();

    deviceLink.updateSettings({ areDevicesInRange: true });
    await advanceTime(3000);

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  it('stays unpaired after Forget and a restart', async () => {
    const { store, unmount } = await pairSpirometer();
    await pressButton('Forget this spirometer');
    await pressButton('Forget');
    unmount();

    await renderApp({ store, route: PAIRING_ROUTE });

    expect(screen.getAllByText('Not paired')).toHaveLength(2);
  });

  it('disconnects when the signed-in app unmounts', async () => {
    const { deviceLink, unmount } = await pairSpirometer();

    unmount();

    expect(deviceLink.isConnected('spirometer')).toBe(false);
  });
});
