import type { LocalStore } from '@/src/lib/database/local-store';
import { rememberedDevicesPreference } from '@/src/modules/devices/remembered-devices';
import { FAKE_OXIMETER } from '@/test/fakes/device/fake-oximeter';
import { FAKE_SPIROMETER } from '@/test/fakes/device/fake-spirometer';

/** Call before rendering. Both devices then connect as soon as a screen needs them. */
export function rememberFakeDevices(store: LocalStore): void {
  store.runTransaction((writer) =>
    writer.savePreference(rememberedDevicesPreference, {
      spirometer: FAKE_SPIROMETER,
      oximeter: FAKE_OXIMETER,
    }),
  );
}
