import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Database } from '@/src/lib/database/database-driver';
import { findCalibration } from '@/src/modules/calibration/checks-repository';
import { useDeviceState } from '@/src/modules/devices/use-device';
import type { Device } from '@/src/records/device';
import type { Session } from '@/src/records/session';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { ConfirmDialog } from '@/src/shared/ui/ConfirmDialog';
import { useNow } from '@/src/shared/ui/use-now';

function hasFailedCheck(database: Database, device: Device | undefined, now: Date): boolean {
  return (
    device !== undefined && findCalibration(database, device, now).calibrationState === 'failed'
  );
}

/** Asks once per session before it uses a spirometer whose latest check failed. */
export function FailedCheckDialog({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation('calibration');
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const { connection } = useDeviceState('spirometer');
  const isFailed = useLocalQuery(hasFailedCheck, connection?.device, useNow());
  const [isConfirmed, setIsConfirmed] = useState(session.calibrationState === 'failed');

  return (
    <ConfirmDialog
      isVisible={isFailed && isFocused && !isConfirmed}
      title={t('failedDialog.title')}
      message={t('failedDialog.message')}
      confirmLabel={t('checkAgain')}
      alternative={{ label: t('failedDialog.testAnyway'), onPress: () => setIsConfirmed(true) }}
      onConfirm={() => navigation.navigate('CalibrationCheck')}
      onCancel={navigation.goBack}
    />
  );
}
