import type { BleManager, Device } from 'react-native-ble-plx';

import { DeviceConnectionError } from '@/src/lib/bluetooth/device-link';
import { logError } from '@/src/lib/error-log/error-log';

/** Without a timeout, iOS waits for an absent device indefinitely. */
const MANUAL_TIMEOUT_MS = 10_000;
/** The longest that a remembered device which is switched off delays the other one. */
const AUTOMATIC_TIMEOUT_MS = 5000;

type Attempt = { deviceId: string; isAutomatic: boolean; isCancelled: boolean };

type ConnectionQueue = {
  /** An attempt that is not automatic first cancels the automatic ones. */
  connectPeripheral: (deviceId: string, isAutomatic: boolean) => Promise<void>;
  cancelAutomaticAttempts: () => void;
};

/**
 * Runs one connection attempt at a time. On Android, attempts and scans share one native queue,
 * and the timeout of an attempt includes its time in that queue.
 */
export function createConnectionQueue(getManager: () => BleManager): ConnectionQueue {
  const pendingAttempts = new Set<Attempt>();
  let runningAttempt: Attempt | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function runAttempt(attempt: Attempt): Promise<void> {
    if (attempt.isCancelled) throw new DeviceConnectionError('cancelled');

    runningAttempt = attempt;
    const timeout = attempt.isAutomatic ? AUTOMATIC_TIMEOUT_MS : MANUAL_TIMEOUT_MS;
    const [result] = await Promise.allSettled([
      getManager().connectToDevice(attempt.deviceId, { timeout }),
    ]);
    runningAttempt = null;
    pendingAttempts.delete(attempt);

    if (attempt.isCancelled) throw new DeviceConnectionError('cancelled');
    if (result.status === 'rejected') {
      throw new DeviceConnectionError('unreachable', { cause: result.reason });
    }
  }

  function cancelAttempt(attempt: Attempt): void {
    attempt.isCancelled = true;
    pendingAttempts.delete(attempt);
    if (attempt !== runningAttempt) return;

    const cancelConnection = (): Promise<Device> =>
      getManager().cancelDeviceConnection(attempt.deviceId);
    // On Android, connectToDevice awaits isDeviceConnected first, and a cancellation then rejects.
    cancelConnection()
      .catch(cancelConnection)
      .catch((error) => logError('bluetooth.cancelAttempt', error));
  }

  function cancelAutomaticAttempts(): void {
    [...pendingAttempts].filter(({ isAutomatic }) => isAutomatic).forEach(cancelAttempt);
  }

  return {
    cancelAutomaticAttempts,
    connectPeripheral(deviceId, isAutomatic) {
      if (!isAutomatic) cancelAutomaticAttempts();
      const attempt = { deviceId, isAutomatic, isCancelled: false };
      pendingAttempts.add(attempt);
      const outcome = queueTail.then(() => runAttempt(attempt));
      queueTail = Promise.allSettled([outcome]);
      return outcome;
    },
  };
}
