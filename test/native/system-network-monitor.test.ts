import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { createSystemNetworkMonitor } from '@/src/lib/network/system-network-monitor';
import { createSystemError } from '@/test/fakes/system-error';
import { advanceTime, changeAppState } from '@/test/screens/support/actions';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function mockState(isConnected: boolean) {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });
}

function emitState(isConnected: boolean) {
  jest.mocked(addNetworkStateListener).mock.lastCall?.[0]({ isConnected });
}

async function startMonitor() {
  const monitor = createSystemNetworkMonitor();
  await advanceTime(0);
  return monitor;
}

beforeAll(() => void jest.useFakeTimers());

it('reports offline after a launch without a network', async () => {
  mockState(false);

  expect((await startMonitor()).isOnline()).toBe(false);
});

it('follows a network event', async () => {
  mockState(true);
  const monitor = await startMonitor();

  emitState(false);

  expect(monitor.isOnline()).toBe(false);
});

it('ignores a read that finishes after a newer event', async () => {
  mockState(false);
  const monitor = createSystemNetworkMonitor();

  emitState(true);
  await advanceTime(0);

  expect(monitor.isOnline()).toBe(true);
});

it('reads the state again when the app returns to the foreground', async () => {
  mockState(false);
  const monitor = await startMonitor();
  mockState(true);

  await changeAppState('active');

  expect(monitor.isOnline()).toBe(true);
});

it('reports online when the state cannot be read, so that sync still runs', async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValue(createSystemError('ERR_NETWORK_ACCESS'));

  expect((await startMonitor()).isOnline()).toBe(true);
});
