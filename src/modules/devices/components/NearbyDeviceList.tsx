import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DiscoveredDevice } from '@/src/lib/bluetooth/device-link';
import { getSignalStrength } from '@/src/modules/devices/device-levels';
import { Button } from '@/src/shared/ui/Button';
import { ListRow } from '@/src/shared/ui/ListRow';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

type NearbyDeviceListProps = {
  devices: DiscoveredDevice[];
  onConnect: (device: DiscoveredDevice) => void;
};

export function NearbyDeviceList({ devices, onConnect }: NearbyDeviceListProps): ReactElement {
  const { t } = useTranslation('devices');

  return (
    <Stack gap="none">
      <Typography variant="overline">{t('scan.nearby')}</Typography>
      {devices.map((device) => {
        const name = device.name ?? t('unnamed');
        const strength = t(`signal.${getSignalStrength(device.rssiDbm)}`);
        return (
          <ListRow
            key={device.id}
            title={name}
            subtitle={t('scan.signal', { strength })}
            trailing={
              <Button
                variant="secondary"
                label={t('scan.connect')}
                aria-label={t('scan.connectTo', { name })}
                onPress={() => onConnect(device)}
              />
            }
          />
        );
      })}
    </Stack>
  );
}
