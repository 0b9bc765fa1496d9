import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import type { BleManager, State } from 'react-native-ble-plx';

import type { AdapterState, Unsubscribe } from '@/src/lib/bluetooth/device-link';

const NEARBY_DEVICES_MIN_API_LEVEL = 31;

/** Null marks a transient state. iOS reports Unknown until its permission prompt is answered. */
const ADAPTER_STATES: Record<`${State}`, AdapterState | null> = {
  Unknown: null,
  Resetting: null,
  Unsupported: 'unsupported',
  Unauthorized: 'permission_denied',
  PoweredOff: 'powered_off',
  PoweredOn: 'ready',
};

function getAndroidPermissions(apiLevel: number): Permission[] {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return apiLevel >= NEARBY_DEVICES_MIN_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

/** On Android, the manager's state does not reflect a denied permission. */
async function isAndroidPermissionMissing(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const grants = await Promise.all(
    getAndroidPermissions(Platform.Version).map((name) => PermissionsAndroid.check(name)),
  );
  return grants.includes(false);
}

/** iOS has no such call: it prompts when the manager is created. */
export async function requestAndroidPermissions(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await PermissionsAndroid.requestMultiple(getAndroidPermissions(Platform.Version));
}

export function watchAdapterState(
  manager: BleManager,
  onChange: (state: AdapterState) => void,
  { emitCurrentState = false } = {},
): Unsubscribe {
  let isActive = true;
  const subscription = manager.onStateChange(async (managerState) => {
    const isDenied = await isAndroidPermissionMissing();
    const state = isDenied ? 'permission_denied' : ADAPTER_STATES[managerState];
    if (isActive && state) onChange(state);
  }, emitCurrentState);

  return () => {
    isActive = false;
    subscription.remove();
  };
}

/** Waits for the first state that is not transient. */
export function readAdapterState(manager: BleManager): Promise<AdapterState> {
  return new Promise((resolve) => {
    const stopWatching = watchAdapterState(
      manager,
      (state) => {
        stopWatching();
        resolve(state);
      },
      { emitCurrentState: true },
    );
  });
}
