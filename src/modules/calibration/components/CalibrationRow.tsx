import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findCalibration } from '@/src/modules/calibration/checks-repository';
import { StatusRow } from '@/src/modules/devices/components/StatusRow';
import type { CalibrationState } from '@/src/records/calibration-check';
import type { Device } from '@/src/records/device';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import type { Tone } from '@/src/shared/theme/tokens';
import type { IconName } from '@/src/shared/ui/Icon';
import { useNow } from '@/src/shared/ui/use-now';

const STATE_DISPLAYS: Record<CalibrationState, { icon: IconName; tone: Tone }> = {
  failed: { icon: 'error-outline', tone: 'danger' },
  overdue: { icon: 'warning-amber', tone: 'warning' },
  unknown: { icon: 'warning-amber', tone: 'warning' },
  not_checked_today: { icon: 'radio-button-unchecked', tone: 'neutral' },
  checked_today: { icon: 'check-circle-outline', tone: 'primary' },
};

export function CalibrationRow({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation('calibration');
  const navigation = useNavigation<RootNavigation>();
  const { calibrationState } = useLocalQuery(findCalibration, device, useNow());

  return (
    <StatusRow
      {...STATE_DISPLAYS[calibrationState]}
      text={t(`state.${calibrationState}`)}
      actionLabel={calibrationState === 'checked_today' ? null : t('row.action')}
      hint={t('row.hint')}
      onPress={() => navigation.navigate('CalibrationCheck')}
    />
  );
}
