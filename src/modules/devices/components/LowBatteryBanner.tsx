import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasLowBattery } from '@/src/modules/devices/device-levels';
import { useDeviceState } from '@/src/modules/devices/use-device';
import type { DeviceKind } from '@/src/records/device';
import { Banner } from '@/src/shared/ui/Banner';

export function LowBatteryBanner({ kind }: { kind: DeviceKind }): ReactElement | null {
  const { t } = useTranslation('devices');
  const { levels } = useDeviceState(kind);
  if (!hasLowBattery(levels)) return null;

  return <Banner tone="warning" icon="battery-alert" message={t(`lowBattery.${kind}`)} />;
}
