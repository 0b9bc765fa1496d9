import type { ReactElement } from 'react';

import { CalibrationRow } from '@/src/modules/calibration/components/CalibrationRow';
import { ConnectionRow } from '@/src/modules/devices/components/ConnectionRow';
import { LowBatteryBanner } from '@/src/modules/devices/components/LowBatteryBanner';
import { useDeviceState } from '@/src/modules/devices/use-device';
import type { DeviceKind } from '@/src/records/device';
import { Stack } from '@/src/shared/ui/Stack';

/** What a clinician checks before a test: the connection, the calibration and the battery. */
export function DeviceStatusRow({ kind }: { kind: DeviceKind }): ReactElement {
  const device = useDeviceState(kind).connection?.device;

  return (
    <Stack gap="none">
      <ConnectionRow kind={kind} />
      {device?.kind === 'spirometer' && <CalibrationRow device={device} />}
      <LowBatteryBanner kind={kind} />
    </Stack>
  );
}
