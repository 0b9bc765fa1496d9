import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceCard } from '@/src/modules/devices/components/DeviceCard';
import { useDeviceScan } from '@/src/modules/devices/use-device-scan';
import { DEVICE_KINDS, type DeviceKind } from '@/src/records/device';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Stack } from '@/src/shared/ui/Stack';

/** It starts a scan, so render it only while the adapter is ready. */
export function DeviceCardList({ firstKind }: { firstKind: DeviceKind }): ReactElement {
  const { t } = useTranslation('devices');
  const scan = useDeviceScan();
  const isScanning = scan.status === 'scanning';
  const kinds = [firstKind, ...DEVICE_KINDS.filter((kind) => kind !== firstKind)];

  return (
    <Stack gap="medium">
      {(scan.status === 'location_off' || scan.status === 'scan_failed') && (
        <Banner tone="warning" message={t(`scan.${scan.status}`)} />
      )}
      {kinds.map((kind) => (
        <DeviceCard key={kind} kind={kind} scan={scan} />
      ))}
      <Button
        variant="secondary"
        icon="refresh"
        label={isScanning ? t('scan.searching') : t('scan.searchAgain')}
        isBusy={isScanning}
        onPress={scan.restartScan}
      />
    </Stack>
  );
}
