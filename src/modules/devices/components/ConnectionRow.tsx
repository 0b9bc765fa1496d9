import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusRow } from '@/src/modules/devices/components/StatusRow';
import type { DeviceStatus } from '@/src/modules/devices/device-controller';
import { useAdapterState, useDevice } from '@/src/modules/devices/use-device';
import type { DeviceKind } from '@/src/records/device';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import type { IconName } from '@/src/shared/ui/Icon';

const STATUS_ICONS: Record<DeviceStatus, IconName> = {
  unpaired: 'bluetooth',
  disconnected: 'bluetooth-disabled',
  connecting: 'bluetooth-searching',
  connected: 'bluetooth-connected',
};

export function ConnectionRow({ kind }: { kind: DeviceKind }): ReactElement {
  const { t } = useTranslation('devices');
  const navigation = useNavigation<RootNavigation>();
  const adapterState = useAdapterState();
  const { status, device, levels, failure } = useDevice(kind);

  function getStatusText(): string {
    if (adapterState && adapterState !== 'ready') return t(`access.${adapterState}.title`);
    if (failure && failure !== 'unreachable') {
      return t('row.failure', {
        kind: t(`kinds.${kind}`),
        reason: t(`connectionFailure.${failure}.title`),
      });
    }
    const statusText = t(`row.${status}`, { kind: t(`kinds.${kind}`) });
    if (levels.batteryPercent === null) return statusText;
    return t('row.withBattery', { status: statusText, batteryPercent: levels.batteryPercent });
  }

  const actionLabel = status === 'unpaired' ? t('row.pair') : t('row.connect');
  return (
    <StatusRow
      icon={STATUS_ICONS[status]}
      tone={device ? 'primary' : 'neutral'}
      text={getStatusText()}
      actionLabel={device ? null : actionLabel}
      hint={t('row.hint')}
      onPress={() => navigation.navigate('DevicePairing', { kind })}
    />
  );
}
