import { act, screen } from '@testing-library/react-native';

import { createBleDeviceLink } from '@/src/lib/bluetooth/ble-device-link';
import { buildPatient } from '@/test/builders/patient-builder';
import { buildSession } from '@/test/builders/session-builder';
import { createFakeBleManager } from '@/test/fakes/device/fake-ble-manager';
import {
  buildSpirometerPeripheral,
  encodeFlowPacket,
  type FakePeripheral,
  UUIDS,
} from '@/test/fakes/device/fake-peripherals';
import {
  buildBerryMedModel,
  buildNoninModel,
  buildPc60Model,
  buildPlxModel,
  type OximeterModel,
  splitNotifications,
} from '@/test/fakes/device/oximeter-peripherals';
import { createFakeServices } from '@/test/fakes/fake-services';
import { generateForcedFlow } from '@/test/fakes/signals/forced-flow';
import { advanceTime, pressButton, pressControl } from '@/test/screens/support/actions';
import { SETUP_ROUTE } from '@/test/screens/support/oximetry';
import { renderApp } from '@/test/screens/support/render-app';

const mockOnLiveScreenCommit = jest.fn();

// The live screen calls this hook, so an effect in it runs after each of that screen's commits.
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () => jest.requireActual('react').useEffect(mockOnLiveScreenCommit),
}));

/** Pairs peripheral from its advertisement, through the production link. */
async function renderPairedApp(
  peripheral: FakePeripheral,
  options: Parameters<typeof renderApp>[0],
) {
  const bluetooth = createFakeBleManager([peripheral]);
  const services = createFakeServices();
  Object.assign(services, { deviceLink: createBleDeviceLink(() => bluetooth.manager) });
  await renderApp({
    services,
    seed: (writer) => writer.saveRecord('patient', buildPatient()),
    ...options,
  });
  await pressButton(/not paired/);
  act(bluetooth.sendAdvertisements);
  await pressButton(/^Connect to/);
  await pressButton('Back to the test');
  return bluetooth;
}

async function startSpotCheck({ peripheral, measurementUuid, encodeSecond }: OximeterModel) {
  const bluetooth = await renderPairedApp(peripheral, { route: SETUP_ROUTE });
  await pressControl('radio', '30 s');
  await pressButton('Start');

  /** Returns one function for each notification, which sends it and waits for the next. */
  return function planNotifications(durationS: number, spo2Percent: number) {
    const notifications = encodeSecond(spo2Percent, 128);
    const steps = notifications.map((bytes) => () => {
      bluetooth.sendNotification(peripheral.id, measurementUuid, bytes);
      jest.advanceTimersByTime(1000 / notifications.length);
    });
    return Array.from({ length: durationS }, () => steps).flat();
  };
}

it.each([
  ['standard oximeter', buildPlxModel],
  ['PC-60FW', buildPc60Model],
  ['Nonin', buildNoninModel],
  ['BerryMed', buildBerryMedModel],
])('a %s produces a result from its advertisement and bytes', async (_, buildModel) => {
  const planNotifications = await startSpotCheck(buildModel());
  const steps = [
    ...planNotifications(15, 97),
    ...planNotifications(8, 84),
    ...planNotifications(14, 97),
  ];

  await act(async () => steps.forEach((sendNotification) => sendNotification()));

  expect(screen.getByText(/for 8 s; the lowest value was 84%/)).toBeVisible();
});

it('a spirometer produces a result from its advertisement and bytes', async () => {
  const peripheral = buildSpirometerPeripheral();
  const session = buildSession({ status: 'in_progress', startedAt: new Date().toISOString() });
  const bluetooth = await renderPairedApp(peripheral, {
    route: { name: 'SpirometryTest', params: { sessionId: session.id } },
    seed(writer) {
      writer.saveRecord('patient', buildPatient());
      writer.saveRecord('session', session);
    },
  });
  const blowSamples = generateForcedFlow({ fvcL: 3.5, fev1L: 2.8 });
  const flowsMlps = [...Array(150).fill(0), ...blowSamples, ...Array(600).fill(0)].map((flowLps) =>
    Math.round(1000 * flowLps),
  );

  for (const buttonName of [/^Start trial/, 'Accept and blow again', 'Accept and blow again']) {
    await pressButton(buttonName);
    const [, streamId] = peripheral.commands.at(-1)!;
    await act(async () =>
      splitNotifications(flowsMlps, 8).forEach((flowSamplesMlps, index) => {
        const packet = encodeFlowPacket({ streamId, firstSampleIndex: 8 * index, flowSamplesMlps });
        bluetooth.sendNotification(peripheral.id, UUIDS.flow, packet);
      }),
    );
  }
  await pressButton('Accept and finish');

  expect(screen.getAllByText('2.80')[0]).toBeVisible();
  expect(screen.getByText('FEV1 grade A')).toBeVisible();
});

it('renders the live screen once per second at 100 packets per second', async () => {
  const planNotifications = await startSpotCheck(buildBerryMedModel());
  act(() => planNotifications(7, 97).forEach((sendNotification) => sendNotification()));
  mockOnLiveScreenCommit.mockClear();

  planNotifications(3, 96).forEach((sendNotification) => act(sendNotification));

  expect(mockOnLiveScreenCommit).toHaveBeenCalledTimes(3);
});

it('shows instructions for a PC-60FW in spot-check mode', async () => {
  const planNotifications = await startSpotCheck(buildPc60Model({ mode: 1 }));

  act(() => planNotifications(10, 97).forEach((sendNotification) => sendNotification()));

  expect(screen.getByText(/set Mode to Continuous/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start now' })).toBeDisabled();
});

it('reports a cancelled pairing dialog of a remembered oximeter, without a retry', async () => {
  const { peripheral } = buildNoninModel();
  const bluetooth = await renderPairedApp(peripheral, { route: SETUP_ROUTE });
  const connectToDevice = jest.spyOn(bluetooth.manager, 'connectToDevice');
  peripheral.pairingRefusal = 'monitor_error';

  act(() => bluetooth.dropConnection(peripheral.id));
  await advanceTime(20_000);
  await pressButton(/Oximeter · Pairing did not finish/);
  await advanceTime(20_000);

  expect(connectToDevice).toHaveBeenCalledTimes(1);
});
