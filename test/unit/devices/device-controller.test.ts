import { createDeviceController } from '@/src/modules/devices/device-controller';
import { rememberedDevicesPreference } from '@/src/modules/devices/remembered-devices';
import { createFakeDeviceLink } from '@/test/fakes/device/fake-device-link';
import { FAKE_SPIROMETER } from '@/test/fakes/device/fake-spirometer';
import { createMemoryStore, setStoreReadOnly } from '@/test/fakes/memory-store';

async function createFixture() {
  const link = createFakeDeviceLink();
  const store = await createMemoryStore();
  const createController = () => createDeviceController('spirometer', link, store);
  return { link, store, controller: createController(), createController };
}

it('reconnects a paired device after a restart', async () => {
  const { controller, createController } = await createFixture();
  await controller.connect(FAKE_SPIROMETER);
  const restartedController = createController();

  await restartedController.reconnect();

  expect(restartedController.getState().status).toBe('connected');
});

it('does not remember a device that was refused', async () => {
  const { link, controller } = await createFixture();
  link.updateSettings({ connectionFailure: 'not_btps' });

  await controller.connect(FAKE_SPIROMETER);

  expect(controller.getState()).toMatchObject({ status: 'unpaired', failure: 'not_btps' });
});

it('keeps the remembered device when its replacement fails to connect', async () => {
  const { link, controller } = await createFixture();
  await controller.connect(FAKE_SPIROMETER);
  link.updateSettings({ connectionFailure: 'pairing_failed' });

  await controller.connect({ ...FAKE_SPIROMETER, id: 'other-spirometer' });

  expect(controller.getState().target?.id).toBe(FAKE_SPIROMETER.id);
});

it('reuses a pending attempt on the same device', async () => {
  const { link, controller } = await createFixture();
  const connectSpy = jest.spyOn(link, 'connect');

  await Promise.all([controller.connect(FAKE_SPIROMETER), controller.connect(FAKE_SPIROMETER)]);

  expect(connectSpy).toHaveBeenCalledTimes(1);
  expect(controller.getState().status).toBe('connected');
});

it('closes a connection that completes after the device was forgotten', async () => {
  const { link, controller } = await createFixture();

  const attempt = controller.connect(FAKE_SPIROMETER);
  controller.forgetDevice();
  await attempt;

  expect(link.isConnected('spirometer')).toBe(false);
  expect(controller.getState().status).toBe('unpaired');
});

it('stays connected and reports the failure when the device cannot be remembered', async () => {
  const { store, controller } = await createFixture();
  setStoreReadOnly(store, true);

  await controller.connect(FAKE_SPIROMETER);

  expect(controller.getState()).toMatchObject({ status: 'connected', hasWriteFailed: true });
});

it('assigns a driver to each device that release 1.0.0 paired', () => {
  const device = { id: 'AA:BB', name: null };

  expect(
    rememberedDevicesPreference.schema.parse({ spirometer: device, oximeter: device }),
  ).toMatchObject({
    spirometer: { driverId: 'spirolume' },
    oximeter: { driverId: 'plx' },
  });
});
