import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceLevels } from '@/src/lib/bluetooth/device-link';
import { CalibrationDetails } from '@/src/modules/calibration/components/CalibrationDetails';
import { getSignalStrength, hasLowBattery } from '@/src/modules/devices/device-levels';
import type { Device } from '@/src/records/device';
import { SEPARATOR } from '@/src/shared/presentation/labels';
import { Columns } from '@/src/shared/ui/Columns';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';
import { ValueTile } from '@/src/shared/ui/ValueTile';

const TILE_MIN_WIDTH = 120;

type DeviceDetailsProps = { device: Device; levels: DeviceLevels };

export function DeviceDetails({ device, levels }: DeviceDetailsProps): ReactElement {
  const { t } = useTranslation('devices');
  const { serial, firmware } = device;
  const { batteryPercent, rssiDbm } = levels;
  const signalStrength = getSignalStrength(rssiDbm);
  const isBatteryLow = hasLowBattery(levels);
  const batteryStateText = t(isBatteryLow ? 'details.replaceBattery' : 'details.batteryOk');
  const batteryText = levels.isBatteryLow === undefined ? t('details.unknown') : batteryStateText;
  const identityText = [
    serial && t('details.serial', { serial }),
    firmware && t('details.firmware', { firmware }),
  ]
    .filter(Boolean)
    .join(SEPARATOR);

  return (
    <Stack gap="small">
      <Columns minColumnWidth={TILE_MIN_WIDTH}>
        <ValueTile
          label={t('details.signal')}
          value={t(`signal.${signalStrength}`)}
          tone={signalStrength === 'weak' ? 'warning' : 'primary'}
        />
        <ValueTile
          label={isBatteryLow ? t('details.lowBattery') : t('details.battery')}
          value={
            batteryPercent === null ? batteryText : t('details.percent', { value: batteryPercent })
          }
          tone={isBatteryLow ? 'warning' : 'primary'}
        />
      </Columns>
      {device.kind === 'spirometer' && <CalibrationDetails device={device} />}
      {identityText ? <Typography variant="secondary">{identityText}</Typography> : null}
    </Stack>
  );
}
