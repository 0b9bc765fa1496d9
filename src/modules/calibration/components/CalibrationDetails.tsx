import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findCalibration } from '@/src/modules/calibration/checks-repository';
import type { Device } from '@/src/records/device';
import { formatCalendarDate } from '@/src/shared/format/dates';
import type { RootNavigation } from '@/src/shared/navigation/routes';
import { useLocalQuery } from '@/src/shared/store/use-local-query';
import { Banner } from '@/src/shared/ui/Banner';
import { Button } from '@/src/shared/ui/Button';
import { useNow } from '@/src/shared/ui/use-now';
import { ValueTile } from '@/src/shared/ui/ValueTile';

/** The calibration part of a spirometer's card on the pairing screen. */
export function CalibrationDetails({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation('calibration');
  const navigation = useNavigation<RootNavigation>();
  const { calibrationState: state, deviceLastCalibration } = useLocalQuery(
    findCalibration,
    device,
    useNow(),
  );
  const date = deviceLastCalibration && formatCalendarDate(deviceLastCalibration);
  const hasWarning = state === 'failed' || state === 'overdue' || state === 'unknown';

  return (
    <>
      {hasWarning && (
        <Banner
          tone={state === 'failed' ? 'danger' : 'warning'}
          title={t(`state.${state}`)}
          message={t(`warning.${state}`, { date })}
        />
      )}
      {!hasWarning && date !== null && <ValueTile label={t('lastCheck')} value={date} />}
      <Button
        variant="secondary"
        label={t('open')}
        onPress={() => navigation.navigate('CalibrationCheck')}
      />
    </>
  );
}
