import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { AdapterState } from '@/src/lib/bluetooth/device-link';
import { useServices } from '@/src/shared/services/services';
import { Button } from '@/src/shared/ui/Button';
import { EmptyState } from '@/src/shared/ui/EmptyState';

type BluetoothUnavailableProps = { adapterState: Exclude<AdapterState, 'ready'> };

export function BluetoothUnavailable({ adapterState }: BluetoothUnavailableProps): ReactElement {
  const { t } = useTranslation('devices');
  const { openSystemSettings } = useServices();
  const isDenied = adapterState === 'permission_denied';
  const message =
    isDenied && Platform.OS === 'android'
      ? t('access.permission_denied.androidMessage')
      : t(`access.${adapterState}.message`);

  return (
    <EmptyState
      icon="bluetooth-disabled"
      tone="warning"
      title={t(`access.${adapterState}.title`)}
      message={message}
    >
      {isDenied && <Button label={t('access.openSettings')} onPress={openSystemSettings} />}
    </EmptyState>
  );
}
