import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceDetails } from '@/src/modules/devices/components/DeviceDetails';
import { ForgetDeviceButton } from '@/src/modules/devices/components/ForgetDeviceButton';
import { NearbyDeviceList } from '@/src/modules/devices/components/NearbyDeviceList';
import type { DeviceStatus } from '@/src/modules/devices/device-controller';
import { useDevices } from '@/src/modules/devices/DevicesProvider';
import { useDevice } from '@/src/modules/devices/use-device';
import type { DeviceScan } from '@/src/modules/devices/use-device-scan';
import type { DeviceKind } from '@/src/records/device';
import type { Tone } from '@/src/shared/theme/tokens';
import { Badge } from '@/src/shared/ui/Badge';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { Card } from '@/src/shared/ui/Card';
import type { IconName } from '@/src/shared/ui/Icon';
import { IconSquare } from '@/src/shared/ui/IconSquare';
import { Row } from '@/src/shared/ui/Row';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

const KIND_ICONS: Record<DeviceKind, IconName> = { spirometer: 'air', oximeter: 'monitor-heart' };

const STATUS_TONES: Record<DeviceStatus, Tone> = {
  unpaired: 'neutral',
  disconnected: 'warning',
  connecting: 'info',
  connected: 'success',
};

export function DeviceCard({ kind, scan }: { kind: DeviceKind; scan: DeviceScan }): ReactElement {
  const { t } = useTranslation('devices');
  const { connect } = useDevices().controllers[kind];
  const { status, target, device, levels, failure, hasWriteFailed } = useDevice(kind);
  const nearbyDevices = scan.devices.filter(
    (candidate) => candidate.kind === kind && candidate.id !== target?.id,
  );
  const hintKey = scan.status === 'finished' ? 'nothingFound' : 'instructions';

  return (
    <Card gap="compact">
      <Row gap="compact" align="center">
        <IconSquare icon={KIND_ICONS[kind]} size="large" />
        <Stack gap="none" flex={1}>
          <Row gap="tiny" align="center" justify="space-between" isWrapping>
            <Typography variant="cardTitle" role="heading">
              {t(`kinds.${kind}`)}
            </Typography>
            <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
          </Row>
          {target && <Typography variant="secondary">{target.name ?? t('unnamed')}</Typography>}
        </Stack>
      </Row>

      {device && <DeviceDetails device={device} levels={levels} />}
      {failure && (
        <Banner
          tone="danger"
          title={t(`connectionFailure.${failure}.title`)}
          message={t(`connectionFailure.${failure}.message`)}
        />
      )}
      {hasWriteFailed && <Banner tone="danger" message={t('writeFailed')} />}
      {target && !device && (
        <Button
          variant="secondary"
          label={status === 'connecting' ? t('status.connecting') : t('reconnect')}
          isBusy={status === 'connecting'}
          onPress={() => connect(target)}
        />
      )}
      {status === 'connecting' && !failure && (
        <Typography variant="secondary">{t(`connectingHint.${kind}`)}</Typography>
      )}
      {target && <ForgetDeviceButton kind={kind} />}

      {nearbyDevices.length > 0 && <NearbyDeviceList devices={nearbyDevices} onConnect={connect} />}
      {!target && nearbyDevices.length === 0 && (
        <Typography variant="secondary">{t(`scan.${hintKey}.${kind}`)}</Typography>
      )}
    </Card>
  );
}
