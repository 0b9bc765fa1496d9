import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { BluetoothUnavailable } from '@/src/modules/devices/components/BluetoothUnavailable';
import { DeviceCardList } from '@/src/modules/devices/components/DeviceCardList';
import { useDevices } from '@/src/modules/devices/DevicesProvider';
import { useAdapterState, useDevice } from '@/src/modules/devices/use-device';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { Button } from '@/src/shared/ui/Button';
import { LoadingState } from '@/src/shared/ui/LoadingState';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';

export function DevicePairingScreen({
  navigation,
  route,
}: RootScreenProps<'DevicePairing'>): ReactElement {
  const { t } = useTranslation('devices');
  const { adapter } = useDevices();
  const adapterState = useAdapterState();
  const requiredKind = route.params?.kind ?? 'spirometer';
  const { status } = useDevice(requiredKind);

  useEffect(() => {
    void adapter.requestAccess();
  }, [adapter]);

  return (
    <ScreenLayout
      header="back"
      title={t('title')}
      footer={
        <Button
          variant={status === 'connected' ? 'primary' : 'secondary'}
          label={route.params ? t('backToTest') : t('done')}
          onPress={navigation.goBack}
        />
      }
    >
      {adapterState === null && <LoadingState />}
      {adapterState === 'ready' && <DeviceCardList firstKind={requiredKind} />}
      {adapterState !== null && adapterState !== 'ready' && (
        <BluetoothUnavailable adapterState={adapterState} />
      )}
    </ScreenLayout>
  );
}
