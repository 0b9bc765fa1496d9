import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCheckOutcome } from '@/src/clinical/calibration/syringe-check';
import type { SpirometerConnection } from '@/src/lib/bluetooth/device-link';
import { useAccount } from '@/src/modules/auth/account-context';
import { getCheckSerial } from '@/src/modules/calibration/checks-repository';
import { CheckPreparation } from '@/src/modules/calibration/components/CheckPreparation';
import { CheckResult } from '@/src/modules/calibration/components/CheckResult';
import { LiveCheckView } from '@/src/modules/calibration/components/LiveCheckView';
import type { CheckFailure } from '@/src/modules/calibration/use-syringe-stream';
import { ConnectionRow } from '@/src/modules/devices/components/ConnectionRow';
import { LowBatteryBanner } from '@/src/modules/devices/components/LowBatteryBanner';
import { useDevice } from '@/src/modules/devices/use-device';
import type { CalibrationCheck, CheckStroke } from '@/src/records/calibration-check';
import type { Device } from '@/src/records/device';
import { playHaptic } from '@/src/shared/feedback/haptics';
import type { RootScreenProps } from '@/src/shared/navigation/routes';
import { useStore } from '@/src/shared/store/store-context';
import { useLocalWrite } from '@/src/shared/store/use-local-write';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { DiscardGuard } from '@/src/shared/ui/DiscardGuard';
import { EmptyState } from '@/src/shared/ui/EmptyState';
import { ScreenLayout } from '@/src/shared/ui/ScreenLayout';
import { useDiscardGuard } from '@/src/shared/ui/use-discard-guard';

type CheckStatus =
  | { name: 'ready'; failure: CheckFailure | null }
  | { name: 'running'; connection: SpirometerConnection }
  | { name: 'unsupported' }
  | { name: 'finished'; check: CalibrationCheck };

export function CalibrationCheckScreen({
  navigation,
}: RootScreenProps<'CalibrationCheck'>): ReactElement {
  const { t } = useTranslation(['calibration', 'devices']);
  const store = useStore();
  const { uid } = useAccount();
  const { connection, device } = useDevice('spirometer');
  const { commitWrite, writeError } = useLocalWrite();
  const guard = useDiscardGuard(writeError !== undefined);
  const [status, setStatus] = useState<CheckStatus>({ name: 'ready', failure: null });

  function saveCheck(check: CalibrationCheck): void {
    commitWrite((writer) => writer.saveRecord('calibrationCheck', check));
  }

  function endCheck(
    checkedDevice: Device,
    strokes: CheckStroke[],
    failure: CheckFailure | null,
  ): void {
    if (failure === 'unsupported_command') return setStatus({ name: 'unsupported' });
    const outcome = getCheckOutcome(strokes);
    if (outcome === 'incomplete') return setStatus({ name: 'ready', failure });

    const check = {
      id: store.createId(),
      ownerId: uid,
      deviceSerial: getCheckSerial(checkedDevice),
      checkedAt: new Date().toISOString(),
      strokes,
      isPassed: outcome === 'passed',
    };
    saveCheck(check);
    playHaptic(check.isPassed ? 'success' : 'error');
    setStatus({ name: 'finished', check });
  }

  function renderMainButton(): ReactElement {
    const check = status.name === 'finished' ? status.check : null;
    if (check && writeError)
      return <Button label={t('retrySave')} onPress={() => saveCheck(check)} />;
    if (check?.isPassed || status.name === 'unsupported') {
      return <Button label={t('devices:done')} onPress={navigation.goBack} />;
    }
    return (
      <Button
        label={check ? t('checkAgain') : t('start')}
        isDisabled={!connection}
        onPress={() => connection && setStatus({ name: 'running', connection })}
      />
    );
  }

  if (status.name === 'running') {
    return (
      <LiveCheckView
        connection={status.connection}
        onEnd={(strokes, failure) => endCheck(status.connection.device, strokes, failure)}
      />
    );
  }
  return (
    <ScreenLayout
      gutter="narrow"
      title={t('title')}
      subtitle={device?.serial ? t('devices:details.serial', { serial: device.serial }) : undefined}
      action={
        device && (
          <Button
            variant="link"
            label={t('log.action')}
            onPress={() =>
              navigation.navigate('CalibrationLog', { deviceSerial: getCheckSerial(device) })
            }
          />
        )
      }
      footer={renderMainButton()}
    >
      {!connection && <ConnectionRow kind="spirometer" />}
      <LowBatteryBanner kind="spirometer" />
      {writeError ? <Banner tone="danger" message={writeError} /> : null}
      {status.name === 'ready' && <CheckPreparation failure={status.failure} />}
      {status.name === 'finished' && <CheckResult check={status.check} />}
      {status.name === 'unsupported' && (
        <EmptyState
          icon="info-outline"
          tone="info"
          title={t('unsupported.title')}
          message={t('unsupported.message')}
        />
      )}
      <DiscardGuard guard={guard} />
    </ScreenLayout>
  );
}
