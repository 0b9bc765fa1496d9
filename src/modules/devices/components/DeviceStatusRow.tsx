import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CalibrationBanner } from '@/src/modules/devices/components/CalibrationBanner';
import { LowBatteryBanner } from '@/src/modules/devices/components/LowBatteryBanner';
import type { DeviceStatus } from '@/src/modules/devices/device-controller';
import { useAdapterState, useDevice } from '@/src/modules/devices/use-device';
import type { DeviceKind } from '@/src/records/device';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { PRESSED_OPACITY, sizes, spacing } from '@/src/shared/theme/tokens';
import { ActionPressable } from '@/src/shared/ui/ActionPressable';
import { Icon, type IconName } from '@/src/shared/ui/Icon';
import { Stack } from '@/src/shared/ui/Stack';
import { Typography } from '@/src/shared/ui/Typography';

const STATUS_ICONS: Record<DeviceStatus, IconName> = {
  unpaired: 'bluetooth',
  disconnected: 'bluetooth-disabled',
  connecting: 'bluetooth-searching',
  connected: 'bluetooth-connected',
};

export function DeviceStatusRow({ kind }: { kind: DeviceKind }): ReactElement {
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

  return (
    <Stack gap="none">
      <ActionPressable
        role="button"
        accessibilityHint={t('row.hint')}
        onPress={() => navigation.navigate('DevicePairing', { kind })}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <Icon
          name={STATUS_ICONS[status]}
          size="small"
          color={device ? 'primary' : 'textSecondary'}
        />
        <Typography variant="secondary" style={styles.text}>
          {getStatusText()}
        </Typography>
        {!device && (
          <Typography variant="label" color="primary">
            {status === 'unpaired' ? t('row.pair') : t('row.connect')}
          </Typography>
        )}
      </ActionPressable>
      <LowBatteryBanner kind={kind} />
      {device && <CalibrationBanner device={device} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
